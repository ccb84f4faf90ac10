import type { BalanceHistoryEntry } from './balanceHistory';

export const CHART_RANGES = ['1M', '6M', '1Y', 'All'] as const;
export type ChartRange = (typeof CHART_RANGES)[number];

const DAY_SECONDS = 86_400;
const RANGE_DAY_COUNTS = { '1M': 30, '6M': 183, '1Y': 365 } as const;

/** The part of the "All" range that precedes the first block, so that the first step is visible. */
const LEADING_MARGIN_RATIO = 0.03;
/** The least time before the first step and after the last, so that neither is on an edge. */
const MINIMUM_MARGIN_SECONDS = 600;

export interface BalancePoint {
  /** Unix seconds. */
  readonly time: number;
  readonly balanceSats: number;
}

/** A step function: each point holds until the next. `points` includes `first` and `last`. */
export interface BalanceSeries {
  readonly points: readonly BalancePoint[];
  readonly first: BalancePoint;
  readonly last: BalancePoint;
  readonly minimumSats: number;
  readonly maximumSats: number;
}

/** Returns the part of `history` within `range`, which ends at `nowSeconds`. */
export function buildBalanceSeries(
  history: readonly BalanceHistoryEntry[],
  range: ChartRange,
  nowSeconds: number,
): BalanceSeries {
  const allPoints = toMonotonicPoints(history);
  const newest = allPoints[allPoints.length - 1];
  // A block time may be ahead of the device clock.
  const endTime = Math.max(nowSeconds, (newest?.time ?? 0) + MINIMUM_MARGIN_SECONDS);
  const startTime = computeStartTime(range, allPoints[0]?.time ?? endTime, endTime);

  const first = { time: startTime, balanceSats: getBalanceAtTime(allPoints, startTime) };
  const last = { time: endTime, balanceSats: newest?.balanceSats ?? 0 };
  const points = [first].concat(
    allPoints.filter(point => point.time > startTime),
    last,
  );
  return {
    points,
    first,
    last,
    minimumSats: points.reduce(selectLower).balanceSats,
    maximumSats: points.reduce(selectHigher).balanceSats,
  };
}

/** `points` must be in time order. Returns 0 before the first. */
export function getBalanceAtTime(points: readonly BalancePoint[], time: number): number {
  let low = 0;
  let high = points.length;
  while (low < high) {
    const middle = (low + high) >>> 1;
    if ((points[middle]?.time ?? time) <= time) {
      low = middle + 1;
    } else {
      high = middle;
    }
  }
  return points[low - 1]?.balanceSats ?? 0;
}

/**
 * Keeps the first point, and the lowest, highest and last point of each of `columnCount` equal
 * intervals, so that a short peak is still drawn.
 */
export function downsampleSeries(series: BalanceSeries, columnCount: number): BalancePoint[] {
  const { first, last, points } = series;
  const columns: BalancePoint[][] = Array.from({ length: columnCount }, () => []);
  for (const point of points.slice(1)) {
    const ratio = (point.time - first.time) / (last.time - first.time);
    columns[Math.min(columnCount - 1, Math.floor(ratio * columnCount))]?.push(point);
  }
  return [first, ...columns.flatMap(selectExtremes)];
}

function selectExtremes(column: readonly BalancePoint[]): BalancePoint[] {
  if (column.length === 0) {
    return [];
  }
  const extremes = [
    column.reduce(selectLower),
    column.reduce(selectHigher),
    column[column.length - 1],
  ];
  return column.filter(point => extremes.includes(point));
}

function selectLower(a: BalancePoint, b: BalancePoint): BalancePoint {
  return b.balanceSats < a.balanceSats ? b : a;
}

function selectHigher(a: BalancePoint, b: BalancePoint): BalancePoint {
  return b.balanceSats > a.balanceSats ? b : a;
}

/** Consensus allows a block's time to precede that of an earlier block. */
function toMonotonicPoints(history: readonly BalanceHistoryEntry[]): BalancePoint[] {
  let time = 0;
  return history.map(({ blockTime, balanceSats }) => {
    time = Math.max(time, blockTime);
    return { time, balanceSats };
  });
}

function computeStartTime(range: ChartRange, oldestTime: number, endTime: number): number {
  if (range !== 'All') {
    return endTime - RANGE_DAY_COUNTS[range] * DAY_SECONDS;
  }
  const marginSeconds = Math.round((endTime - oldestTime) * LEADING_MARGIN_RATIO);
  return oldestTime - Math.max(marginSeconds, MINIMUM_MARGIN_SECONDS);
}
