import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { MIN_TOUCH_SIZE, SPACING } from '../../../shared/theme/layout';
import { Badge } from './Badge';
import type { IconName } from './Icon';
import { Touchable } from './Touchable';

interface ChipProps {
  readonly label: string;
  readonly onPress: () => void;
  readonly isSelected?: boolean;
  readonly icon?: IconName;
  readonly accessibilityLabel?: string;
}

/** A filter or sort option. The touch target is 10 points taller than the pill on each side. */
export function Chip({
  label,
  onPress,
  isSelected = false,
  icon,
  accessibilityLabel = label,
}: ChipProps): ReactElement {
  return (
    <Touchable
      accessibilityLabel={accessibilityLabel}
      aria-selected={isSelected}
      onPress={() => onPress()}
      style={styles.chip}
    >
      <Badge label={label} icon={icon} tone={isSelected ? 'accent' : 'secondary'} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  chip: {
    minHeight: MIN_TOUCH_SIZE,
    minWidth: MIN_TOUCH_SIZE,
    maxWidth: '100%',
    paddingVertical: SPACING.xs,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
