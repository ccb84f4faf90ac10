import type { ReactElement } from 'react';
import Svg, { Circle } from 'react-native-svg';
import type { Tone } from '../../../shared/theme/colors';
import { useTheme } from '../../hooks/useTheme';

const RING = { cx: 12, cy: 12, r: 9.5, strokeWidth: 5, fill: 'none' } as const;
const CIRCUMFERENCE = 2 * Math.PI * RING.r;

interface ProgressRingProps {
  /** In 0..1. */
  readonly fraction: number;
  readonly size?: number;
  readonly tone?: Tone;
}

/** Decorative: the text beside it states the progress. */
export function ProgressRing({
  fraction,
  size = 12,
  tone = 'accent',
}: ProgressRingProps): ReactElement {
  const color = useTheme().tones[tone];
  return (
    <Svg width={size} height={size} viewBox="0 0 24 24" aria-hidden>
      <Circle {...RING} stroke={color} strokeOpacity={0.2} />
      <Circle
        {...RING}
        stroke={color}
        strokeDasharray={[CIRCUMFERENCE * fraction, CIRCUMFERENCE]}
        transform="rotate(-90 12 12)"
      />
    </Svg>
  );
}
