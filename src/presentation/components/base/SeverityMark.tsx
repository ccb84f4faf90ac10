import type { ReactElement } from 'react';
import Svg, { Path } from 'react-native-svg';
import type { Severity } from '../../../core/domain/privacy/types';
import { useTheme } from '../../hooks/useTheme';

const SIZE = 20;

/** Each severity has its own outline, so that colour is not the only signal. */
const SHAPES: Readonly<Record<Severity, string>> = {
  info: 'M12 2a10 10 0 1 0 0 20 10 10 0 0 0 0-20zM11 7h2v2h-2zM11 11h2v6h-2z',
  warn: 'M12 2 1 21h22zM11 9h2v5h-2zM11 16h2v2h-2z',
  high: 'M7.9 2 2 7.9v8.2L7.9 22h8.2l5.9-5.9V7.9L16.1 2zM11 7h2v6h-2zM11 15h2v2h-2z',
};

/** Decorative: the row around it names the severity for screen readers. */
export function SeverityMark({ severity }: { readonly severity: Severity }): ReactElement {
  const { tones } = useTheme();
  return (
    <Svg width={SIZE} height={SIZE} viewBox="0 0 24 24" aria-hidden>
      <Path d={SHAPES[severity]} fill={tones[severity]} fillRule="evenodd" />
    </Svg>
  );
}
