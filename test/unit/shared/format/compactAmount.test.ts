import { formatCompactAmount } from '../../../../src/shared/format/compactAmount';

describe('formatCompactAmount', () => {
  it.each([
    [0, '0', '0'],
    [546, '0.00000546', '546'],
    [999_600, '0.01', '1M'],
    [3_265_308, '0.0327', '3.27M'],
    [1_000_000_000, '10', '1B'],
    [2_100_000_000_000_000, '21000000', '2100T'],
  ])('formats %i sats', (sats, expectedBtc, expectedSats) => {
    expect(formatCompactAmount(sats, 'btc')).toBe(expectedBtc);
    expect(formatCompactAmount(sats, 'sats')).toBe(expectedSats);
  });
});
