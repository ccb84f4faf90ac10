import type { ReactElement } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';
import type { Tone } from '../../../shared/theme/colors';
import { MAX_FONT_SCALE, TYPOGRAPHY, type TextVariant } from '../../../shared/theme/typography';
import { useTheme } from '../../hooks/useTheme';

interface TextProps extends NativeTextProps {
  readonly variant?: TextVariant;
  /** Defaults to "secondary" for the label variant, and to "primary" otherwise. */
  readonly tone?: Tone;
  readonly align?: 'left' | 'center' | 'right';
}

export function Text({ variant = 'body', tone, align, style, ...props }: TextProps): ReactElement {
  const { tones } = useTheme();
  const color = tones[tone ?? (variant === 'label' ? 'secondary' : 'primary')];
  return (
    <NativeText
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      style={[TYPOGRAPHY[variant], { color, textAlign: align }, style]}
      {...props}
    />
  );
}
