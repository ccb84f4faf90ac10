import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, type TextStyle } from 'react-native';
import type { Network } from '../../../core/domain/descriptor/types';
import type { DisplayUnit } from '../../../core/domain/preferences';
import { formatAmount, HIDDEN_AMOUNT, splitAmount } from '../../../shared/format/amount';
import type { Tone } from '../../../shared/theme/colors';
import { MAX_CONTENT_WIDTH, SPACING } from '../../../shared/theme/layout';
import { FONTS, MAX_CONTROL_FONT_SCALE, TYPOGRAPHY } from '../../../shared/theme/typography';
import { usePreferences } from '../../hooks/usePreferences';
import { Text } from './Text';
import { TextSpan } from './TextSpan';

/** Widths in em of Inter Bold's tabular figures and separators, and of the unit at its size. */
const DIGIT_WIDTH = 0.65;
const SEPARATOR_WIDTH = 0.28;
const UNIT_WIDTH = 1.2;
const UNIT_FONT_RATIO = 0.42;

interface AmountProps {
  readonly sats: number;
  readonly network: Network;
  readonly variant?: 'balance' | 'heading' | 'bodyStrong' | 'body' | 'caption' | 'captionStrong';
  /** Puts "+" before a positive amount. */
  readonly isSigned?: boolean;
  /** Defaults to true for the balance variant and for test networks. */
  readonly showsUnit?: boolean;
  /** Overrides the preferred unit. */
  readonly unit?: DisplayUnit;
  /** Leading zeros are muted only in the primary tone. */
  readonly tone?: Tone;
}

/** Returns the largest balance font size at which `text` fits on one line. */
function computeBalanceFontSize(text: string, windowWidth: number, fontScale: number): number {
  const digitCount = text.replace(/[\s.,]/g, '').length;
  const separatorCount = text.length - digitCount;
  const widthInEm = digitCount * DIGIT_WIDTH + separatorCount * SEPARATOR_WIDTH + UNIT_WIDTH;
  const availableWidth = Math.min(windowWidth, MAX_CONTENT_WIDTH) - 2 * SPACING.screen;
  const preferredSize = TYPOGRAPHY.balance.fontSize * Math.min(fontScale, MAX_CONTROL_FONT_SCALE);
  return Math.floor(Math.min(preferredSize, availableWidth / widthInEm));
}

/** An amount in the preferred unit, or "•••" while balances are hidden. */
export function Amount({
  sats,
  network,
  variant = 'bodyStrong',
  isSigned,
  showsUnit = variant === 'balance' || network === 'testnet',
  unit,
  tone = 'primary',
}: AmountProps): ReactElement {
  const preferences = usePreferences();
  const { width, fontScale } = useWindowDimensions();

  if (preferences.hideBalances) {
    return (
      <Text variant={variant} tone={tone} accessibilityLabel="Amount hidden">
        {HIDDEN_AMOUNT}
      </Text>
    );
  }

  const format = { unit: unit ?? preferences.unit, network, isSigned };
  const { sign, leadingZeros, significantDigits, unitName } = splitAmount(sats, format);
  const isBalance = variant === 'balance';
  const fontSize = computeBalanceFontSize(
    sign + leadingZeros + significantDigits,
    width,
    fontScale,
  );
  const balanceStyle: TextStyle = { fontSize, lineHeight: Math.round(fontSize * 1.16) };
  const balanceUnitStyle = [styles.balanceUnit, { fontSize: fontSize * UNIT_FONT_RATIO }];

  return (
    <Text
      variant={variant}
      tone={tone}
      accessibilityLabel={formatAmount(sats, format)}
      allowFontScaling={!isBalance}
      style={[styles.digits, isBalance && balanceStyle]}
    >
      {sign}
      <TextSpan tone={tone === 'primary' ? 'secondary' : tone}>{leadingZeros}</TextSpan>
      {significantDigits}
      {showsUnit && (
        <TextSpan tone="secondary" style={isBalance ? balanceUnitStyle : styles.unit}>
          {` ${unitName}`}
        </TextSpan>
      )}
    </Text>
  );
}

const styles = StyleSheet.create({
  digits: { flexShrink: 1, fontVariant: ['tabular-nums'] },
  unit: { fontFamily: FONTS.medium, fontSize: TYPOGRAPHY.badge.fontSize },
  balanceUnit: { fontFamily: FONTS.semiBold, letterSpacing: 0 },
});
