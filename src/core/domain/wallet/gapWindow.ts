/** The highest address indexes of one chain with history, or -1 when there is none. */
export interface ChainUsage {
  readonly lastUsedIndex: number;
  /** Includes addresses whose transactions were dropped since. */
  readonly lastEverUsedIndex: number;
}

/**
 * Returns how many addresses of a chain are watched: `gapLimit` past the last used one, and every
 * address once seen with history, so that a lower limit or a dropped transaction hides no funds.
 */
export function countWatchedAddresses(usage: ChainUsage, gapLimit: number): number {
  return Math.max(usage.lastUsedIndex + gapLimit, usage.lastEverUsedIndex) + 1;
}
