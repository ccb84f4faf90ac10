import { useContext, type ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import type { Colors } from '../../../shared/theme/colors';
import { MIN_TOUCH_SIZE, RADIUS, SPACING } from '../../../shared/theme/layout';
import { MAX_CONTROL_FONT_SCALE } from '../../../shared/theme/typography';
import { useTheme } from '../../hooks/useTheme';
import { IsNarrowRowContext } from './ButtonRow';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

/** "secondary" has an outline. "plain" has none, for the action bar. */
type ButtonVariant = 'primary' | 'secondary' | 'plain' | 'destructive' | 'link';

interface ButtonProps {
  readonly label: string;
  readonly onPress: () => void;
  readonly variant?: ButtonVariant;
  readonly icon?: IconName;
  readonly isDisabled?: boolean;
  /** Shows a spinner and ignores presses. */
  readonly isLoading?: boolean;
  readonly accessibilityLabel?: string;
  readonly style?: StyleProp<ViewStyle>;
}

function getAppearance(variant: ButtonVariant, colors: Colors): [ViewStyle, string] {
  switch (variant) {
    case 'primary':
      return [{ backgroundColor: colors.text }, colors.background];
    case 'secondary':
      return [{ borderWidth: 1, borderColor: colors.border }, colors.text];
    case 'plain':
      return [{}, colors.text];
    case 'destructive':
      return [{ backgroundColor: colors.high }, colors.background];
    case 'link':
      return [styles.link, colors.accent];
  }
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  isDisabled = false,
  isLoading = false,
  accessibilityLabel = label,
  style,
}: ButtonProps): ReactElement {
  const [containerStyle, color] = getAppearance(variant, useTheme().colors);
  const isInNarrowRow = useContext(IsNarrowRowContext);
  const isLink = variant === 'link';
  return (
    <Touchable
      accessibilityLabel={accessibilityLabel}
      isBusy={isLoading}
      isDisabled={isDisabled}
      onPress={() => onPress()}
      style={[styles.button, containerStyle, style]}
    >
      {isLoading && <ActivityIndicator color={color} />}
      {!isLoading && !isInNarrowRow && icon !== undefined && (
        <Icon name={icon} size={isLink ? 16 : 20} color={color} />
      )}
      <Text
        variant={isLink ? 'captionStrong' : 'bodyStrong'}
        align="center"
        maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}
        style={[styles.label, { color }]}
      >
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.sm,
    paddingVertical: SPACING.xs,
    borderRadius: RADIUS.button,
  },
  link: {
    minHeight: MIN_TOUCH_SIZE,
    minWidth: MIN_TOUCH_SIZE,
    gap: SPACING.xs,
    paddingHorizontal: 0,
  },
  label: { flexShrink: 1 },
});
