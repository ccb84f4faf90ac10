import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import type { UtxoOrder } from '../../../core/application/ports/utxoQueries';
import { formatCount } from '../../../shared/format/number';
import { SPACING } from '../../../shared/theme/layout';
import { Chip } from '../../components/base/Chip';
import { Text } from '../../components/base/Text';

/** A first tap sorts in descending order, and a second reverses it. */
const SORT_KEYS = [
  { label: 'Value', descending: 'largest', ascending: 'smallest' },
  { label: 'Age', descending: 'oldest', ascending: 'newest' },
] as const;

/** The count takes two lines before a chip moves to the next row. */
const MINIMUM_COUNT_WIDTH = 42;

interface UtxoSortBarProps {
  readonly utxoCount: number;
  readonly order: UtxoOrder;
  readonly onChangeOrder: (order: UtxoOrder) => void;
  readonly onCheckLinks: () => void;
}

export function UtxoSortBar({
  utxoCount,
  order,
  onChangeOrder,
  onCheckLinks,
}: UtxoSortBarProps): ReactElement {
  const { fontScale } = useWindowDimensions();
  return (
    <View style={styles.bar}>
      <Text
        variant="caption"
        tone="secondary"
        style={[styles.count, { flexBasis: MINIMUM_COUNT_WIDTH * fontScale }]}
      >
        {formatCount(utxoCount, 'UTXO')}
      </Text>
      {SORT_KEYS.map(({ label, descending, ascending }) => {
        const isSelected = order === descending || order === ascending;
        const arrow = order === descending ? 'arrow-down' : 'arrow-up';
        return (
          <Chip
            key={label}
            label={label}
            accessibilityLabel={`Sort by ${label.toLowerCase()}${isSelected ? `, ${order} first` : ''}`}
            icon={isSelected ? arrow : undefined}
            isSelected={isSelected}
            onPress={() => onChangeOrder(order === descending ? ascending : descending)}
          />
        );
      })}
      <Chip label="Check links" icon="link-variant" onPress={onCheckLinks} />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: 6,
    marginVertical: -SPACING.sm,
  },
  count: { flexGrow: 1 },
});
