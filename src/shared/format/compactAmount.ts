import type { DisplayUnit } from '../../core/domain/preferences';

const SATS_PER_BTC = 100_000_000;
const SUFFIXES = ['', 'k', 'M', 'B', 'T'];

/** Rounds to `digitCount` significant digits, without a unit: "0.0327" in BTC or "3.27M" in sats. */
export function formatCompactAmount(
  sats: number,
  unit: DisplayUnit,
  digitCount: number = 3,
): string {
  const roundedSats = Number(sats.toPrecision(digitCount));
  if (unit === 'btc') {
    return (roundedSats / SATS_PER_BTC).toFixed(8).replace(/\.?0+$/, '');
  }
  const groupCount = Math.min(
    Math.floor((String(roundedSats).length - 1) / 3),
    SUFFIXES.length - 1,
  );
  return `${roundedSats / 1000 ** groupCount}${SUFFIXES[groupCount]}`;
}
