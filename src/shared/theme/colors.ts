/** The meaning of a coloured text, icon or badge. */
export type Tone = 'primary' | 'secondary' | 'accent' | 'success' | 'info' | 'warn' | 'high';

/** Opaque colours are `#RRGGBB`, translucent ones `#RRGGBBAA`. */
export interface Colors {
  readonly background: string;
  readonly surface: string;
  readonly surfaceElevated: string;
  readonly border: string;
  /** Also the fill of the primary button, whose label is `background`. */
  readonly text: string;
  readonly textSecondary: string;
  readonly accent: string;
  readonly success: string;
  readonly info: string;
  readonly warn: string;
  readonly high: string;
}

export interface Theme {
  readonly isDark: boolean;
  readonly colors: Colors;
  /** The foreground colour of each tone. */
  readonly tones: Readonly<Record<Tone, string>>;
  /** The translucent fill behind each tone's foreground. */
  readonly tints: Readonly<Record<Tone, string>>;
}

const TINT_OPACITY = 0.12;

/** The amber of the mark. Use it for fills only: on a light surface it fails text contrast. */
export const BRAND_AMBER = '#F2B632';

/** `color` is `#RRGGBB` and `opacity` is in 0..1. */
export function applyOpacity(color: string, opacity: number): string {
  const alpha = Math.round(opacity * 255);
  return color + alpha.toString(16).padStart(2, '0');
}

function createTheme(isDark: boolean, colors: Colors): Theme {
  const { text, textSecondary, accent, success, info, warn, high } = colors;
  return {
    isDark,
    colors,
    tones: { primary: text, secondary: textSecondary, accent, success, info, warn, high },
    tints: {
      primary: applyOpacity(text, TINT_OPACITY),
      secondary: applyOpacity(textSecondary, TINT_OPACITY),
      accent: applyOpacity(accent, TINT_OPACITY),
      success: applyOpacity(success, TINT_OPACITY),
      info: applyOpacity(info, TINT_OPACITY),
      warn: applyOpacity(warn, TINT_OPACITY),
      high: applyOpacity(high, TINT_OPACITY),
    },
  };
}

export const DARK_THEME: Theme = createTheme(true, {
  background: '#09090A',
  surface: '#141416',
  surfaceElevated: '#1E1E21',
  border: applyOpacity('#FFFFFF', 0.09),
  text: '#F4F4F2',
  textSecondary: '#9D9DA5',
  accent: BRAND_AMBER,
  success: '#45D18E',
  info: '#7DB2FF',
  warn: '#FF9F45',
  high: '#FF7070',
});

export const LIGHT_THEME: Theme = createTheme(false, {
  background: '#F7F7F5',
  surface: '#FFFFFF',
  surfaceElevated: '#EDEDEA',
  border: applyOpacity('#000000', 0.09),
  text: '#131315',
  textSecondary: '#62626A',
  accent: '#845C00',
  success: '#0A7045',
  info: '#1F5BBF',
  warn: '#9E4700',
  high: '#B92424',
});
