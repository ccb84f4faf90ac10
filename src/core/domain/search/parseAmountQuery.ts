const BTC_DECIMAL_COUNT = 8;

const AMOUNT_PATTERN = /^[+\-−]?(₿)?([\d.,]+)(k)?(t?btc|bitcoins?|t?sats?|satoshis?)?$/;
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
  const match = AMOUNT_PATTERN.exec(text.toLowerCase().replace(/[\s'’_]/g, ''));
  if (!match) {
    return [];
  }
  const [, btcSymbol, numberText = '', thousandsSuffix, unit = btcSymbol] = match;
  const suffixExponent = thousandsSuffix ? 3 : 0;
  const amountsSats = listUnitExponents(unit).flatMap(exponent =>
    parseDecimalDigits(numberText).map(digits => scaleDigits(digits, exponent + suffixExponent)),
  );
  return [...new Set(amountsSats)].filter(sats => Number.isSafeInteger(sats) && sats > 0);
}

function listUnitExponents(unit: string | undefined): number[] {
  if (unit === undefined) {
    return [0, BTC_DECIMAL_COUNT];
  }
  return unit.includes('sat') ? [0] : [BTC_DECIMAL_COUNT];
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
