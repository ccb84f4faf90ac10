import type { ReactElement } from 'react';
import Svg, { Circle, Path } from 'react-native-svg';
import { useTheme } from '../../hooks/useTheme';

const SATOSHI_SIGN = 'M15.5 18h17M15.5 24h17M15.5 30h17M24 11v2M24 35v2';

/** The ring with the satoshi sign. */
export function Logo({ size = 26 }: { readonly size?: number }): ReactElement {
  const { accent } = useTheme().colors;
  return (
    <Svg width={size} height={size} viewBox="0 0 48 48" fill="none" aria-hidden>
      <Circle cx={24} cy={24} r={21.5} stroke={accent} strokeWidth={3.5} />
      <Path d={SATOSHI_SIGN} stroke={accent} strokeWidth={3} strokeLinecap="round" />
    </Svg>
  );
}
