import type { ReactElement, ReactNode } from 'react';
import {
  StyleSheet,
  useWindowDimensions,
  View,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import type { Tone } from '../../../shared/theme/colors';
import { RADIUS, SPACING } from '../../../shared/theme/layout';
import { MAX_FONT_SCALE } from '../../../shared/theme/typography';
import { useTheme } from '../../hooks/useTheme';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

const ICON_SIZE = 13;

interface BadgeProps {
  readonly label: string;
  readonly tone?: Tone;
  readonly icon?: IconName;
  /** A drawing of about 12 points in place of `icon`. */
  readonly leading?: ReactNode;
  readonly style?: StyleProp<ViewStyle>;
}

export function Badge({
  label,
  tone = 'secondary',
  icon,
  leading,
  style,
}: BadgeProps): ReactElement {
  const { tints } = useTheme();
  const iconSize = ICON_SIZE * Math.min(useWindowDimensions().fontScale, MAX_FONT_SCALE);
  return (
    // The outer row keeps the pill at its content's width inside a column.
    <View style={[styles.container, style]}>
      <View style={[styles.pill, { backgroundColor: tints[tone] }]}>
        {icon === undefined ? leading : <Icon name={icon} size={iconSize} tone={tone} />}
        <Text variant="badge" tone={tone} style={styles.label}>
          {label}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flexDirection: 'row', maxWidth: '100%' },
  pill: {
    minWidth: 44,
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 5,
    paddingHorizontal: 9,
    paddingVertical: SPACING.xs,
    borderRadius: RADIUS.card,
  },
  label: { flexShrink: 1 },
});
