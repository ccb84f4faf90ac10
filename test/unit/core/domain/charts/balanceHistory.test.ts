import fc from 'fast-check';
import {
  computeBalanceHistory,
  mergeBalanceHistories,
} from '../../../../../src/core/domain/charts/balanceHistory';
import {
  buildBalanceSeries,
  downsampleSeries,
  getBalanceAtTime,
} from '../../../../../src/core/domain/charts/balanceSeries';

const DAY = 86_400;
const NOW = 1_000 * DAY;

/** Each entry is [blockHeight, netSats]. Block N is mined on day N. */
function buildHistory(entries) {
  return computeBalanceHistory(
    entries.map(([blockHeight, netSats]) => ({
      blockHeight,
      blockTime: blockHeight * DAY,
      netSats,
    })),
  );
}

const listBalances = points => points.map(point => point.balanceSats);

describe('computeBalanceHistory', () => {
  it('returns one running total per block', () => {
    const history = buildHistory([
      [1, 100],
      [2, 50],
      [2, -30],
      [5, -120],
    ]);

    expect(history).toEqual([
      { blockHeight: 1, blockTime: DAY, balanceSats: 100 },
      { blockHeight: 2, blockTime: 2 * DAY, balanceSats: 120 },
      { blockHeight: 5, blockTime: 5 * DAY, balanceSats: 0 },
    ]);
  });
});

describe('mergeBalanceHistories', () => {
  it('changes by the fee alone at a transfer between two wallets', () => {
    const sender = buildHistory([
      [1, 1_000],
      [3, -610],
    ]);
    const recipient = buildHistory([
      [2, 50],
      [3, 600],
    ]);

    expect(listBalances(mergeBalanceHistories([recipient, sender]))).toEqual([1_000, 1_050, 1_040]);
  });

  it('returns no entries for no wallets', () => {
    expect(mergeBalanceHistories([])).toEqual([]);
  });
});

describe('buildBalanceSeries', () => {
  const history = buildHistory([
    [100, 500],
    [900, 200],
    [990, -100],
  ]);

  it.each([
    ['1M', [700, 600, 600]],
    ['6M', [500, 700, 600, 600]],
    ['All', [0, 500, 700, 600, 600]],
  ])('starts the %s range with the balance held at that time', (range, expectedBalances) => {
    expect(listBalances(buildBalanceSeries(history, range, NOW).points)).toEqual(expectedBalances);
  });

  it('is constant in a range without transactions', () => {
    const series = buildBalanceSeries(buildHistory([[100, 500]]), '1Y', NOW);

    expect(series.points).toEqual([
      { time: NOW - 365 * DAY, balanceSats: 500 },
      { time: NOW, balanceSats: 500 },
    ]);
  });

  it('ends just after the newest block when the device clock is behind it', () => {
    expect(buildBalanceSeries(history, 'All', 950 * DAY).last).toEqual({
      time: 990 * DAY + 600,
      balanceSats: 600,
    });
  });

  it('keeps height order when a block time precedes that of an earlier block', () => {
    const reversedTimes = [
      { blockHeight: 1, blockTime: NOW - 100, balanceSats: 10 },
      { blockHeight: 2, blockTime: NOW - 200, balanceSats: 3 },
    ];

    const { points } = buildBalanceSeries(reversedTimes, 'All', NOW);

    expect([NOW - 150, NOW - 100].map(time => getBalanceAtTime(points, time))).toEqual([0, 3]);
  });
});

describe('downsampleSeries', () => {
  it('keeps both ends and both extremes in at most three points per column', () => {
    const nets = fc.array(fc.integer({ min: -1e6, max: 1e6 }), { maxLength: 900, size: 'max' });

    fc.assert(
      fc.property(nets, values => {
        const history = buildHistory(values.map((netSats, index) => [index + 1, netSats]));
        const series = buildBalanceSeries(history, 'All', NOW);

        const points = downsampleSeries(series, 20);

        expect(points.length).toBeLessThanOrEqual(61);
        expect([points[0], points.at(-1)]).toEqual([series.first, series.last]);
        expect(Math.min(...listBalances(points))).toBe(series.minimumSats);
        expect(Math.max(...listBalances(points))).toBe(series.maximumSats);
      }),
      { seed: 1, numRuns: 40 },
    );
  });
});
