import type { ReactElement } from 'react';
import {
  StyleSheet,
  useWindowDimensions,
  View,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { MIN_TOUCH_SIZE, RADIUS } from '../../../shared/theme/layout';
import { MAX_CONTROL_FONT_SCALE } from '../../../shared/theme/typography';
import { useTheme } from '../../hooks/useTheme';
import { Text } from './Text';
import { Touchable } from './Touchable';

export interface SegmentOption<Value> {
  readonly value: Value;
  readonly label: string;
}

interface SegmentedControlProps<Value> {
  /** Names the group for screen readers. */
  readonly label: string;
  readonly options: readonly SegmentOption<Value>[];
  readonly value: Value;
  readonly onChange: (value: Value) => void;
  /** "tab" switches content, "radio" sets a value. */
  readonly optionRole?: 'tab' | 'radio';
  readonly style?: StyleProp<ViewStyle>;
}

export function SegmentedControl<Value>({
  label,
  options,
  value,
  onChange,
  optionRole = 'radio',
  style,
}: SegmentedControlProps<Value>): ReactElement {
  const { colors } = useTheme();
  // Enlarged labels fit only when each segment is as wide as its text needs.
  const hasEqualWidths = useWindowDimensions().fontScale <= 1;
  const isTabList = optionRole === 'tab';
  return (
    <View
      accessibilityRole={isTabList ? 'tablist' : 'radiogroup'}
      accessibilityLabel={label}
      style={[styles.track, { backgroundColor: colors.surface, borderColor: colors.border }, style]}
    >
      {options.map(option => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.label}
            accessibilityRole={optionRole}
            accessibilityLabel={option.label}
            aria-selected={isTabList ? isSelected : undefined}
            aria-checked={isTabList ? undefined : isSelected}
            onPress={() => onChange(option.value)}
            style={[styles.segment, hasEqualWidths && styles.equalSegment]}
          >
            <View style={[styles.thumb, isSelected && { backgroundColor: colors.text }]}>
              <Text
                variant="captionStrong"
                align="center"
                maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}
                style={[
                  styles.label,
                  { color: isSelected ? colors.background : colors.textSecondary },
                ]}
              >
                {option.label}
              </Text>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  track: { flexDirection: 'row', borderWidth: 1, borderRadius: RADIUS.button },
  segment: { flexGrow: 1, flexShrink: 1, minHeight: MIN_TOUCH_SIZE, padding: 3 },
  equalSegment: { flexBasis: 0 },
  thumb: { flexGrow: 1, justifyContent: 'center', paddingHorizontal: 2, borderRadius: 10 },
  label: { fontSize: 14 },
});
