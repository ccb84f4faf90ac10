/** The power of ten that turns an amount into sats. The display units of testnet start with "t". */
const EXPONENTS_BY_UNIT = new Map<string, readonly number[]>([
  ['', [0, 8]],
  ...['₿', 'btc', 'tbtc', 'bitcoin'].map(unit => [unit, [8]] as const),
  ...['sat', 'tsat', 'satoshi'].map(unit => [unit, [0]] as const),
  ['mbtc', [5]],
  ['bit', [2]],
]);
const EXPONENTS_BY_MULTIPLIER = new Map([
  ['k', 3],
  ['m', 6],
]);

/** A sign, a unit, the number, a multiplier and a unit. */
const AMOUNT_PATTERN = /^[+\-−–]?([a-z₿]*)([\d.,]+)(k|m(?!btc))?([a-z₿]*)$/;
const INTEGER_PATTERN = /^(\d+|[1-9]\d{0,2}(,\d{3})+|[1-9]\d{0,2}(\.\d{3})+)$/;
const DECIMAL_PATTERN = /^(\d*|[1-9]\d{0,2}(?:[.,]\d{3})+)[.,](\d*)$/;

interface DecimalDigits {
  readonly integerDigits: string;
  readonly fractionDigits: string;
}

/**
 * Returns every positive number of sats that `text` can mean. Without a unit, "2" is 2 sats or
 * 2 BTC; a comma or a period is a group separator or the decimal separator. The sign is ignored.
 */
export function parseAmountQuery(text: string): number[] {
  const compactText = text
    .normalize('NFKC')
    .toLowerCase()
    .replace(/[\s'’_]/g, '');
  const [, leadingUnit = '', numberText = '', multiplier = '', trailingUnit = ''] =
    AMOUNT_PATTERN.exec(compactText) ?? [];
  const singularUnit = (leadingUnit + trailingUnit).replace(/(.)s$/, '$1');
  const multiplierExponent = EXPONENTS_BY_MULTIPLIER.get(multiplier) ?? 0;
  const amountsSats = (EXPONENTS_BY_UNIT.get(singularUnit) ?? []).flatMap(exponent =>
    parseDecimalDigits(numberText).map(digits =>
      scaleDigits(digits, exponent + multiplierExponent),
    ),
  );
  return [...new Set(amountsSats)].filter(sats => Number.isSafeInteger(sats) && sats > 0);
}

function parseDecimalDigits(numberText: string): DecimalDigits[] {
  const readings: DecimalDigits[] = [];
  if (INTEGER_PATTERN.test(numberText)) {
    readings.push({ integerDigits: removeSeparators(numberText), fractionDigits: '' });
  }
  const decimalMatch = DECIMAL_PATTERN.exec(numberText);
  if (decimalMatch) {
    const [, integerText = '', fractionDigits = ''] = decimalMatch;
    readings.push({ integerDigits: removeSeparators(integerText), fractionDigits });
  }
  return readings;
}

function removeSeparators(text: string): string {
  return text.replace(/[.,]/g, '');
}

/** Multiplies by 10^exponent without floating-point rounding. Returns NaN for a fraction of a sat. */
function scaleDigits({ integerDigits, fractionDigits }: DecimalDigits, exponent: number): number {
  return fractionDigits.length > exponent
    ? NaN
    : Number(integerDigits + fractionDigits.padEnd(exponent, '0'));
}
