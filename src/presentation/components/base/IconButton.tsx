import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import type { Tone } from '../../../shared/theme/colors';
import { MIN_TOUCH_SIZE } from '../../../shared/theme/layout';
import { useTheme } from '../../hooks/useTheme';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

interface IconButtonProps {
  readonly icon: IconName;
  /** Read by screen readers. */
  readonly label: string;
  readonly onPress: () => void;
  readonly tone?: Tone;
  readonly size?: number;
  readonly isDisabled?: boolean;
  readonly isLoading?: boolean;
}

export function IconButton({
  icon,
  label,
  onPress,
  tone = 'primary',
  size = 24,
  isDisabled = false,
  isLoading = false,
}: IconButtonProps): ReactElement {
  const { tones } = useTheme();
  return (
    <Touchable
      accessibilityLabel={label}
      isBusy={isLoading}
      isDisabled={isDisabled}
      onPress={() => onPress()}
      style={styles.button}
    >
      {isLoading ? (
        <ActivityIndicator color={tones[tone]} />
      ) : (
        <Icon name={icon} size={size} tone={tone} />
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
