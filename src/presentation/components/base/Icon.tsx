import {
  MaterialDesignIcons,
  type MaterialDesignIconsIconName,
} from '@react-native-vector-icons/material-design-icons/static';
import type { ReactElement } from 'react';
import type { Tone } from '../../../shared/theme/colors';
import { useTheme } from '../../hooks/useTheme';

export type IconName = MaterialDesignIconsIconName;

interface IconProps {
  readonly name: IconName;
  readonly size?: number;
  readonly tone?: Tone;
  /** Overrides `tone`. */
  readonly color?: string;
}

/** Decorative: screen readers skip it, so the control around it needs a label. */
export function Icon({ name, size = 20, tone = 'primary', color }: IconProps): ReactElement {
  const { tones } = useTheme();
  return <MaterialDesignIcons name={name} size={size} color={color ?? tones[tone]} aria-hidden />;
}
