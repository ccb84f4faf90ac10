import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Tone } from '../../../shared/theme/colors';
import { useTheme } from '../../hooks/useTheme';
import { Icon, type IconName } from './Icon';

interface IconTileProps {
  readonly icon?: IconName;
  /** Drawn in place of `icon`. */
  readonly children?: ReactNode;
  readonly tone?: Tone;
  readonly size?: number;
}

export function IconTile({
  icon,
  children,
  tone = 'accent',
  size = 40,
}: IconTileProps): ReactElement {
  const { tints } = useTheme();
  const shape = { width: size, height: size, borderRadius: size * 0.3 };
  return (
    <View style={[styles.tile, shape, { backgroundColor: tints[tone] }]}>
      {icon === undefined ? children : <Icon name={icon} size={size / 2} tone={tone} />}
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: 'center', justifyContent: 'center' },
});
