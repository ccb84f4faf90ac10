import type { ScaledSize } from 'react-native';
import { computeContentWidth } from '../../../shared/theme/layout';
import {
  MAX_CONTROL_FONT_SCALE,
  MAX_FONT_SCALE,
  TYPOGRAPHY,
} from '../../../shared/theme/typography';

// An amount must neither wrap nor be truncated, so its font size follows its estimated width.

/** Widths in em of Inter Bold's tabular figures and separators. */
const DIGIT_WIDTH = 0.65;
const SEPARATOR_WIDTH = 0.28;
/** The width of the smaller unit name, in em of the digits. */
const BALANCE_UNIT_WIDTH = 1.4;
const ROW_UNIT_WIDTH = 2.2;
/** The screen's edges, a card's padding and an icon tile. */
const ROW_INSET_WIDTH = 126;

function estimateWidthInEm(digits: string): number {
  const digitCount = digits.replace(/[\s.,]/g, '').length;
  return digitCount * DIGIT_WIDTH + (digits.length - digitCount) * SEPARATOR_WIDTH;
}

/** Returns the largest font size, with the font scale applied, at which a balance fits one line. */
export function computeBalanceFontSize(digits: string, { width, fontScale }: ScaledSize): number {
  const availableWidth = computeContentWidth(width);
  const fittingSize = availableWidth / (estimateWidthInEm(digits) + BALANCE_UNIT_WIDTH);
  const preferredSize = TYPOGRAPHY.balance.fontSize * Math.min(fontScale, MAX_CONTROL_FONT_SCALE);
  return Math.floor(Math.min(preferredSize, fittingSize));
}

/** Returns the largest font scale, at least 1, at which an amount fits the width of a list row. */
export function computeMaxRowFontScale(
  amount: { readonly digits: string; readonly showsUnit: boolean; readonly fontSize: number },
  { width }: ScaledSize,
): number {
  const widthInEm = estimateWidthInEm(amount.digits) + (amount.showsUnit ? ROW_UNIT_WIDTH : 0);
  const fittingScale = (width - ROW_INSET_WIDTH) / (widthInEm * amount.fontSize);
  return Math.max(1, Math.min(fittingScale, MAX_FONT_SCALE));
}
