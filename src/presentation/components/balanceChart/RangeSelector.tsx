import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { CHART_RANGES, type ChartRange } from '../../../core/domain/charts/balanceSeries';
import { MIN_TOUCH_SIZE, SPACING } from '../../../shared/theme/layout';
import { Badge } from '../base/Badge';
import { Text } from '../base/Text';
import { Touchable } from '../base/Touchable';

const RANGE_NAMES: Readonly<Record<ChartRange, string>> = {
  '1M': 'Last month',
  '6M': 'Last 6 months',
  '1Y': 'Last year',
  All: 'All time',
};

interface RangeSelectorProps {
  readonly range: ChartRange;
  readonly onChange: (range: ChartRange) => void;
}

export function RangeSelector({ range, onChange }: RangeSelectorProps): ReactElement {
  return (
    <View accessibilityRole="radiogroup" accessibilityLabel="Chart range" style={styles.row}>
      {CHART_RANGES.map(option => (
        <Touchable
          key={option}
          accessibilityRole="radio"
          accessibilityLabel={RANGE_NAMES[option]}
          aria-checked={option === range}
          onPress={() => onChange(option)}
          style={styles.option}
        >
          {option === range ? (
            <Badge label={option} tone="accent" />
          ) : (
            <Text variant="badge" tone="secondary">
              {option}
            </Text>
          )}
        </Touchable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', justifyContent: 'center', gap: SPACING.sm },
  option: {
    minWidth: MIN_TOUCH_SIZE,
    minHeight: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
