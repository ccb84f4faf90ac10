import type { ReactElement } from 'react';
import {
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { DISABLED_OPACITY, PRESSED_OPACITY } from '../../../shared/theme/layout';
import { useTheme } from '../../hooks/useTheme';

interface TouchableProps extends Omit<PressableProps, 'style' | 'disabled'> {
  readonly style?: StyleProp<ViewStyle>;
  readonly isDisabled?: boolean;
  /** Ignores presses without looking disabled. */
  readonly isBusy?: boolean;
  readonly disabledStyle?: StyleProp<ViewStyle>;
  /** "highlight" fills the background, for rows. "fade" lowers the opacity. */
  readonly feedback?: 'fade' | 'highlight';
}

/** A `Pressable` with the button role and the app's pressed and disabled states. */
export function Touchable({
  style,
  isDisabled = false,
  isBusy = false,
  disabledStyle = styles.disabled,
  feedback = 'fade',
  ...props
}: TouchableProps): ReactElement {
  const { colors } = useTheme();
  const pressedStyle =
    feedback === 'fade' ? styles.pressed : { backgroundColor: colors.surfaceElevated };
  return (
    <Pressable
      accessibilityRole="button"
      disabled={isDisabled || isBusy}
      aria-busy={isBusy}
      style={({ pressed }) => [style, pressed && pressedStyle, isDisabled && disabledStyle]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  pressed: { opacity: PRESSED_OPACITY },
  disabled: { opacity: DISABLED_OPACITY },
});
