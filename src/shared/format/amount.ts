import type { Network } from '../../core/domain/descriptor/types';
import type { DisplayUnit } from '../../core/domain/preferences';
import { formatInteger } from './number';

export const HIDDEN_AMOUNT = '•••';

const MINUS_SIGN = '\u2212';
const NARROW_NO_BREAK_SPACE = '\u202F';
const BTC_DECIMAL_COUNT = 8;

const UNIT_NAMES: Readonly<Record<Network, Record<DisplayUnit, string>>> = {
  mainnet: { btc: 'BTC', sats: 'sats' },
  testnet: { btc: 'tBTC', sats: 'tsats' },
};

export interface AmountFormat {
  readonly unit: DisplayUnit;
  readonly network: Network;
  /** Puts "+" before a positive amount. A negative amount always has its sign. */
  readonly isSigned?: boolean;
  /** Defaults to true. */
  readonly showsUnit?: boolean;
}

interface AmountParts {
  readonly sign: string;
  /** Everything before the first digit that is not 0. */
  readonly leadingZeros: string;
  readonly significantDigits: string;
  readonly unitName: string;
}

/** Works on the decimal digits, so that no floating-point division can round the amount. */
function formatBtcDigits(absoluteSats: number): string {
  const digits = String(absoluteSats).padStart(BTC_DECIMAL_COUNT + 1, '0');
  const whole = Number(digits.slice(0, -BTC_DECIMAL_COUNT));
  const fractionGroups = [digits.slice(-8, -6), digits.slice(-6, -3), digits.slice(-3)];
  return `${formatInteger(whole)}.${fractionGroups.join(NARROW_NO_BREAK_SPACE)}`;
}

function getSign(sats: number, isSigned: boolean): string {
  if (sats < 0) {
    return MINUS_SIGN;
  }
  return isSigned && sats > 0 ? '+' : '';
}

export function splitAmount(sats: number, format: AmountFormat): AmountParts {
  const absoluteSats = Math.abs(sats);
  const digits =
    format.unit === 'btc' ? formatBtcDigits(absoluteSats) : formatInteger(absoluteSats);
  const significantIndex = sats === 0 ? digits.length : digits.search(/[1-9]/);
  return {
    sign: getSign(sats, format.isSigned ?? false),
    leadingZeros: digits.slice(0, significantIndex),
    significantDigits: digits.slice(significantIndex),
    unitName: UNIT_NAMES[format.network][format.unit],
  };
}

/** Returns "0.48 215 000 BTC" or "48,215,000 sats". Screens use `useAmountFormatter` instead. */
export function formatAmount(sats: number, format: AmountFormat): string {
  const { sign, leadingZeros, significantDigits, unitName } = splitAmount(sats, format);
  const signedDigits = sign + leadingZeros + significantDigits;
  return format.showsUnit === false ? signedDigits : `${signedDigits} ${unitName}`;
}

/** Returns "12.0 sat/vB". Below 1 sat/vB it keeps two decimals. */
export function formatFeeRate(satsPerVbyte: number): string {
  const [whole, fraction] = satsPerVbyte.toFixed(satsPerVbyte < 1 ? 2 : 1).split('.');
  return `${formatInteger(Number(whole))}.${fraction} sat/vB`;
}
