const HOUR_MS = 3_600_000;

/** A gap of two hours between blocks does occur, and header times are inexact. */
const STALE_TIP_HOURS = 3;

/**
 * Returns the tip's age in whole hours when the server seems to be behind, and otherwise null.
 * `tipTime` is in Unix seconds, and `observedAt` in Unix milliseconds.
 */
export function computeStaleTipHours(tipTime: number, observedAt: number): number | null {
  const ageHours = Math.floor((observedAt - tipTime * 1000) / HOUR_MS);
  return ageHours >= STALE_TIP_HOURS ? ageHours : null;
}
