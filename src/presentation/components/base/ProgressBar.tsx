import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Tone } from '../../../shared/theme/colors';
import { RADIUS } from '../../../shared/theme/layout';
import { useTheme } from '../../hooks/useTheme';

interface ProgressBarProps {
  /** Clamped to 0..1. */
  readonly fraction: number;
  /** Read by screen readers. */
  readonly label: string;
  readonly tone?: Tone;
}

export function ProgressBar({ fraction, label, tone = 'accent' }: ProgressBarProps): ReactElement {
  const { tones, tints } = useTheme();
  const percent = fraction > 0 ? Math.round(Math.min(fraction, 1) * 100) : 0;
  return (
    <View
      accessible
      accessibilityRole="progressbar"
      accessibilityLabel={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={[styles.track, { backgroundColor: tints[tone] }]}
    >
      <View style={[styles.fill, { width: `${percent}%`, backgroundColor: tones[tone] }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  track: { alignSelf: 'stretch', borderRadius: RADIUS.pill },
  fill: { height: 4, borderRadius: RADIUS.pill },
});
