import type { ReactElement } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';
import type { Tone } from '../../../shared/theme/colors';
import { useTheme } from '../../hooks/useTheme';

interface TextSpanProps extends NativeTextProps {
  readonly tone: Tone;
}

/** A part of a `Text` in another tone. It inherits the font. */
export function TextSpan({ tone, style, ...props }: TextSpanProps): ReactElement {
  const { tones } = useTheme();
  return <NativeText style={[{ color: tones[tone] }, style]} {...props} />;
}
