import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import type { Network } from '../../../core/domain/descriptor/types';
import type { DisplayUnit } from '../../../core/domain/preferences';
import { formatAmount, HIDDEN_AMOUNT, splitAmount } from '../../../shared/format/amount';
import type { Tone } from '../../../shared/theme/colors';
import { FONTS, MAX_CONTROL_FONT_SCALE, TYPOGRAPHY } from '../../../shared/theme/typography';
import { usePreferences } from '../../hooks/usePreferences';
import { computeBalanceFontSize, computeMaxRowFontScale } from './amountSize';
import { Text } from './Text';
import { TextSpan } from './TextSpan';

const BALANCE_LINE_HEIGHT_RATIO = TYPOGRAPHY.balance.lineHeight / TYPOGRAPHY.balance.fontSize;
const BALANCE_UNIT_SIZE_RATIO = 0.42;
const SMALL_UNIT_FONT_SIZE = 12;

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
  const windowSize = useWindowDimensions();

  if (preferences.hideBalances) {
    return (
      <Text
        variant={variant}
        tone={tone}
        accessibilityLabel="Amount hidden"
        maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}
      >
        {HIDDEN_AMOUNT}
      </Text>
    );
  }

  const format = { unit: unit ?? preferences.unit, network, isSigned };
  const { sign, leadingZeros, significantDigits, unitName } = splitAmount(sats, format);
  const digits = sign + leadingZeros + significantDigits;
  const isBalance = variant === 'balance';
  const fontSize = isBalance
    ? computeBalanceFontSize(digits, windowSize)
    : TYPOGRAPHY[variant].fontSize;
  const unitFontSize = Math.max(fontSize * BALANCE_UNIT_SIZE_RATIO, SMALL_UNIT_FONT_SIZE);

  return (
    <Text
      variant={variant}
      tone={tone}
      accessibilityLabel={formatAmount(sats, format)}
      allowFontScaling={!isBalance}
      maxFontSizeMultiplier={computeMaxRowFontScale({ digits, showsUnit, fontSize }, windowSize)}
      style={[
        styles.digits,
        isBalance && { fontSize, lineHeight: Math.round(fontSize * BALANCE_LINE_HEIGHT_RATIO) },
      ]}
    >
      {sign}
      <TextSpan tone={tone === 'primary' ? 'secondary' : tone}>{leadingZeros}</TextSpan>
      {significantDigits}
      {showsUnit && (
        <TextSpan tone="secondary" style={[styles.unit, { fontSize: unitFontSize }]}>
          {` ${unitName}`}
        </TextSpan>
      )}
    </Text>
  );
}

const styles = StyleSheet.create({
  digits: { flexShrink: 1, fontVariant: ['tabular-nums'] },
  unit: { fontFamily: FONTS.medium, letterSpacing: 0 },
});
