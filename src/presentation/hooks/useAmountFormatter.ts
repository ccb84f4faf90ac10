import { useMemo } from 'react';
import type { Network } from '../../core/domain/descriptor/types';
import {
  formatAmount,
  formatFeeRate,
  HIDDEN_AMOUNT,
  type AmountFormat,
} from '../../shared/format/amount';
import { usePreferences } from './usePreferences';

type AmountOptions = Partial<Omit<AmountFormat, 'network'>>;

/** While balances are hidden, both functions return "•••". */
interface AmountFormatter {
  readonly isHidden: boolean;
  /** Uses the preferred unit unless `options.unit` is set. */
  readonly formatAmount: (sats: number, network: Network, options?: AmountOptions) => string;
  readonly formatFeeRate: (satsPerVbyte: number) => string;
}

/** For amounts inside sentences, badges and accessibility labels. Elsewhere use `Amount`. */
export function useAmountFormatter(): AmountFormatter {
  const { unit, hideBalances } = usePreferences();
  return useMemo(
    () => ({
      isHidden: hideBalances,
      formatAmount: (sats, network, options = {}) =>
        hideBalances
          ? HIDDEN_AMOUNT
          : formatAmount(sats, { ...options, unit: options.unit ?? unit, network }),
      formatFeeRate: satsPerVbyte => (hideBalances ? HIDDEN_AMOUNT : formatFeeRate(satsPerVbyte)),
    }),
    [unit, hideBalances],
  );
}
