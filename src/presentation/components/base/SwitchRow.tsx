import { useEffect, useState, type ReactElement } from 'react';
import { Animated, StyleSheet, View } from 'react-native';
import { DISABLED_OPACITY, LIST_ROW_STYLE, RADIUS } from '../../../shared/theme/layout';
import { useTheme } from '../../hooks/useTheme';
import { Text } from './Text';
import { Touchable } from './Touchable';

const THUMB_TRAVEL = 18;
const THUMB_ANIMATION_MS = 140;

interface SwitchRowProps {
  readonly title: string;
  readonly subtitle?: string;
  readonly value: boolean;
  readonly onChange: (value: boolean) => void;
  readonly isDisabled?: boolean;
}

/** The whole row is the switch. When it is disabled, its text stays legible to say why. */
export function SwitchRow({
  title,
  subtitle,
  value,
  onChange,
  isDisabled = false,
}: SwitchRowProps): ReactElement {
  const { colors } = useTheme();
  const targetOffset = value ? THUMB_TRAVEL : 0;
  const [thumbOffset] = useState(() => new Animated.Value(targetOffset));

  useEffect(() => {
    Animated.timing(thumbOffset, {
      toValue: targetOffset,
      duration: THUMB_ANIMATION_MS,
      useNativeDriver: true,
    }).start();
  }, [thumbOffset, targetOffset]);

  const trackColor = value ? colors.accent : colors.border;
  const thumbColor = value ? colors.background : colors.textSecondary;
  return (
    <Touchable
      accessibilityRole="switch"
      accessibilityLabel={title}
      accessibilityHint={subtitle}
      aria-checked={value}
      feedback="highlight"
      isDisabled={isDisabled}
      disabledStyle={null}
      onPress={() => onChange(!value)}
      style={styles.row}
    >
      <View style={styles.texts}>
        <Text variant="bodyStrong" tone={isDisabled ? 'secondary' : 'primary'}>
          {title}
        </Text>
        {subtitle !== undefined && (
          <Text variant="caption" tone="secondary">
            {subtitle}
          </Text>
        )}
      </View>
      <View style={[styles.track, { backgroundColor: trackColor }, isDisabled && styles.disabled]}>
        <Animated.View
          style={[
            styles.thumb,
            { backgroundColor: thumbColor, transform: [{ translateX: thumbOffset }] },
          ]}
        />
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: LIST_ROW_STYLE,
  texts: { flex: 1, gap: 1 },
  track: { width: 46, padding: 3, borderRadius: RADIUS.pill },
  thumb: { width: 22, height: 22, borderRadius: RADIUS.pill },
  disabled: { opacity: DISABLED_OPACITY },
});
