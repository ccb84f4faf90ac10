import fc from 'fast-check';
import { formatAmount, formatFeeRate, splitAmount } from '../../../../src/shared/format/amount';

const MAX_SATS = 2_100_000_000_000_000;
const BTC = { unit: 'btc', network: 'mainnet' } as const;
const SATS = { unit: 'sats', network: 'mainnet' } as const;

function formatWithPlainSpaces(sats, format) {
  return formatAmount(sats, format).replaceAll('\u202F', ' ');
}

describe('formatAmount', () => {
  it.each([
    [0, '0.00 000 000 BTC', '0 sats'],
    [1, '0.00 000 001 BTC', '1 sats'],
    [48_215_000, '0.48 215 000 BTC', '48,215,000 sats'],
    [100_000_000, '1.00 000 000 BTC', '100,000,000 sats'],
    [2_099_999_997_690_001, '20,999,999.97 690 001 BTC', '2,099,999,997,690,001 sats'],
    [-2_002_496, '−0.02 002 496 BTC', '−2,002,496 sats'],
  ])('formats %d sats as %s or %s', (sats, expectedBtc, expectedSats) => {
    expect(formatWithPlainSpaces(sats, BTC)).toBe(expectedBtc);
    expect(formatWithPlainSpaces(sats, SATS)).toBe(expectedSats);
  });

  it('separates the BTC digit groups with a space that does not break', () => {
    expect(formatAmount(48_215_000, BTC)).toBe('0.48\u202F215\u202F000 BTC');
  });

  it.each([
    [546, '+546 sats'],
    [0, '0 sats'],
    [-0, '0 sats'],
    [-546, '−546 sats'],
  ])('signs %d sats as %s', (sats, expectedText) => {
    expect(formatAmount(sats, { ...SATS, isSigned: true })).toBe(expectedText);
  });

  it('names the units of test networks tBTC and tsats', () => {
    expect(formatWithPlainSpaces(5, { unit: 'btc', network: 'testnet' })).toBe('0.00 000 005 tBTC');
    expect(formatAmount(5, { unit: 'sats', network: 'testnet' })).toBe('5 tsats');
  });

  it('omits the unit when showsUnit is false', () => {
    expect(formatAmount(1000, { ...SATS, showsUnit: false })).toBe('1,000');
  });

  it.each([BTC, SATS])('keeps every digit of any amount in $unit', format => {
    fc.assert(
      fc.property(fc.integer({ min: -MAX_SATS, max: MAX_SATS }), sats => {
        const digits = formatAmount(sats, format)
          .replace('−', '-')
          .replace(/[^-\d]/g, '');

        expect(BigInt(digits)).toBe(BigInt(sats));
      }),
      { seed: 21, numRuns: 500 },
    );
  });
});

describe('splitAmount', () => {
  it.each([
    [187_118, '0.00\u202F', '187\u202F118'],
    [2_002_496, '0.0', '2\u202F002\u202F496'],
    [100_000_000, '', '1.00\u202F000\u202F000'],
    [0, '0.00\u202F000\u202F000', ''],
  ])('separates the leading zeros of %d sats', (sats, leadingZeros, significantDigits) => {
    expect(splitAmount(sats, BTC)).toMatchObject({ leadingZeros, significantDigits });
  });
});

describe('formatFeeRate', () => {
  it.each([
    [12, '12.0 sat/vB'],
    [0.104, '0.10 sat/vB'],
    [1234.56, '1,234.6 sat/vB'],
  ])('formats %d as %s', (satsPerVbyte, expectedText) => {
    expect(formatFeeRate(satsPerVbyte)).toBe(expectedText);
  });
});
