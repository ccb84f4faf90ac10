import type { ReactElement } from 'react';
import Svg, { Circle, Path } from 'react-native-svg';
import { useTheme } from '../../hooks/useTheme';

const SATOSHI_SIGN = 'M18.75 21h18.5M18.75 28h18.5M18.75 35h18.5M28 13.5v2.25M28 40.25v2.25';

/** The ring with the satoshi sign, as on the launcher icon. */
export function Logo({ size = 26 }: { readonly size?: number }): ReactElement {
  const { accent } = useTheme().colors;
  return (
    <Svg width={size} height={size} viewBox="2 2 52 52" fill="none" aria-hidden>
      <Circle cx={28} cy={28} r={23.25} stroke={accent} strokeWidth={4.25} />
      <Path d={SATOSHI_SIGN} stroke={accent} strokeWidth={3.5} strokeLinecap="round" />
    </Svg>
  );
}
