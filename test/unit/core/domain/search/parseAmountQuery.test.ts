import { parseAmountQuery } from '../../../../../src/core/domain/search/parseAmountQuery';

describe('parseAmountQuery', () => {
  it.each([
    ['48,215,000 sats', [48_215_000]],
    ['48.215.000 SATS', [48_215_000]],
    ["48'215'000 tsats", [48_215_000]],
    ['0.48 215 000 BTC', [48_215_000]],
    ['0.48\u202f215\u202f000', [48_215_000]],
    ['−0.02 002 496 tBTC', [2_002_496]],
    ['+0,005', [500_000]],
    ['.5btc', [50_000_000]],
    ['₿0.1', [10_000_000]],
    ['0.29 btc', [29_000_000]],
    ['1,000.5 BTC', [100_050_000_000]],
    ['1.5k sats', [1_500]],
    ['1.5M sats', [1_500_000]],
    ['2 mBTC', [200_000]],
    ['100 bits', [10_000]],
    ['BTC 0.01', [1_000_000]],
    ['0,01 ₿', [1_000_000]],
    ['–５０００ sats', [5_000]],
    ['2', [2, 200_000_000]],
    ['21,000,000.00 000 000 BTC', [2_100_000_000_000_000]],
  ])('reads %s as %j', (text, expectedSats) => {
    expect(parseAmountQuery(text)).toEqual(expectedSats);
  });

  it.each(['', '0', '.', 'sats', '1.5 sats', '0.000000001', '1,2,3', '12 apples', '9'.repeat(40)])(
    'finds no amount in "%s"',
    text => {
      expect(parseAmountQuery(text)).toEqual([]);
    },
  );
});
