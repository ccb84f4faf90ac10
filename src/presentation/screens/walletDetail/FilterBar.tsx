import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { SPACING } from '../../../shared/theme/layout';
import { Chip } from '../../components/base/Chip';
import type { SegmentOption } from '../../components/base/SegmentedControl';

interface FilterBarProps<Value> {
  readonly options: readonly SegmentOption<Value>[];
  readonly value: Value;
  readonly onChange: (value: Value) => void;
  /** Drawn at the end of the bar. */
  readonly children?: ReactNode;
}

export function FilterBar<Value>({
  options,
  value,
  onChange,
  children,
}: FilterBarProps<Value>): ReactElement {
  return (
    <View style={styles.bar}>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        contentContainerStyle={styles.chips}
      >
        {options.map(option => (
          <Chip
            key={option.label}
            label={option.label}
            accessibilityLabel={`Show ${option.label.toLowerCase()}`}
            isSelected={option.value === value}
            onPress={() => onChange(option.value)}
          />
        ))}
      </ScrollView>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  // The chips' touch targets already add space above and below them.
  bar: { flexDirection: 'row', alignItems: 'center', marginVertical: -SPACING.sm },
  chips: { gap: 6 },
});
