import type { ViewStyle } from 'react-native';

export const SPACING = { xs: 4, sm: 8, md: 12, lg: 16, screen: 20, xl: 28 } as const;

export const RADIUS = { input: 12, button: 14, card: 16, actionBar: 22, pill: 999 } as const;

export const MIN_TOUCH_SIZE = 44;
export const MAX_CONTENT_WIDTH = 640;

export const PRESSED_OPACITY = 0.6;
export const DISABLED_OPACITY = 0.35;

/** The layout of one row in a card or a sheet. */
export const LIST_ROW_STYLE = {
  minHeight: 52,
  flexDirection: 'row',
  alignItems: 'center',
  gap: SPACING.md,
  paddingHorizontal: SPACING.lg,
  paddingVertical: SPACING.md,
} as const satisfies ViewStyle;

/** Returns the width of a screen's content, inside its horizontal padding. */
export function computeContentWidth(windowWidth: number): number {
  return Math.min(windowWidth, MAX_CONTENT_WIDTH) - 2 * SPACING.screen;
}
