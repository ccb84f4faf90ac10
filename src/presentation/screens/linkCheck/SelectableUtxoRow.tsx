import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Network } from '../../../core/domain/descriptor/types';
import type { LinkUtxo } from '../../../core/domain/privacy/linkCheck';
import { SPACING } from '../../../shared/theme/layout';
import { Icon } from '../../components/base/Icon';
import { Touchable } from '../../components/base/Touchable';
import { LinkUtxoSummary } from '../../components/LinkUtxoSummary';

interface SelectableUtxoRowProps {
  readonly utxo: LinkUtxo;
  readonly network: Network;
  readonly isSelected: boolean;
  readonly onPress: () => void;
}

export function SelectableUtxoRow({
  utxo,
  network,
  isSelected,
  onPress,
}: SelectableUtxoRowProps): ReactElement {
  return (
    <Touchable
      accessibilityRole="checkbox"
      aria-checked={isSelected}
      feedback="highlight"
      onPress={onPress}
      style={styles.row}
    >
      <Icon
        name={isSelected ? 'check-circle' : 'circle-outline'}
        size={24}
        tone={isSelected ? 'accent' : 'secondary'}
      />
      <View style={styles.summary}>
        <LinkUtxoSummary utxo={utxo} network={network} />
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
  },
  summary: { flex: 1 },
});
