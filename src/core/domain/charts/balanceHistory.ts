interface BlockPosition {
  readonly blockHeight: number;
  /** Unix seconds. */
  readonly blockTime: number;
}

export interface BlockNet extends BlockPosition {
  /** The sum of the net amounts of the wallet's transactions in the block. */
  readonly netSats: number;
}

export interface BalanceHistoryEntry extends BlockPosition {
  readonly balanceSats: number;
}

/** `blockNets` must be in height order. Entries of the same height become one running total. */
export function computeBalanceHistory(blockNets: readonly BlockNet[]): BalanceHistoryEntry[] {
  const history: BalanceHistoryEntry[] = [];
  let balanceSats = 0;
  for (const { blockHeight, blockTime, netSats } of blockNets) {
    balanceSats += netSats;
    if (history[history.length - 1]?.blockHeight === blockHeight) {
      history.pop();
    }
    history.push({ blockHeight, blockTime, balanceSats });
  }
  return history;
}

/** Adds the histories of wallets on one network. A transfer between two nets to its fee. */
export function mergeBalanceHistories(
  histories: readonly (readonly BalanceHistoryEntry[])[],
): readonly BalanceHistoryEntry[] {
  if (histories.length <= 1) {
    return histories[0] ?? [];
  }
  const blockNets = histories.flatMap(history =>
    history.map(({ blockHeight, blockTime, balanceSats }, index) => ({
      blockHeight,
      blockTime,
      netSats: balanceSats - (history[index - 1]?.balanceSats ?? 0),
    })),
  );
  return computeBalanceHistory(blockNets.sort((a, b) => a.blockHeight - b.blockHeight));
}
