/** A transaction with at least one input of the wallet, pending or mined. */
export interface SpendingTransaction {
  readonly inputCount: number;
  readonly ownInputCount: number;
  /** The wallet's addresses that it spends from or pays to. */
  readonly ownAddresses: readonly string[];
}

/** Partitions a wallet's addresses by what observers can likely link (a disjoint-set forest). */
export class AddressClusters {
  /** An address without an entry is the root of its cluster. */
  private readonly parentByAddress = new Map<string, string>();

  /** A transaction with a foreign input, such as a coinjoin or a payjoin, merges nothing. */
  addTransaction({ inputCount, ownInputCount, ownAddresses }: SpendingTransaction): void {
    const [firstAddress] = ownAddresses;
    if (ownInputCount !== inputCount || firstAddress === undefined) {
      return;
    }
    const root = this.findRoot(firstAddress);
    for (const address of ownAddresses) {
      const otherRoot = this.findRoot(address);
      if (otherRoot !== root) {
        this.parentByAddress.set(otherRoot, root);
      }
    }
  }

  /** Returns the same address for all members of one cluster. */
  findRoot(address: string): string {
    const path: string[] = [];
    let root = address;
    let parent = this.parentByAddress.get(root);
    while (parent !== undefined) {
      path.push(root);
      root = parent;
      parent = this.parentByAddress.get(root);
    }
    // Path compression keeps later lookups short.
    for (const member of path) {
      this.parentByAddress.set(member, root);
    }
    return root;
  }
}
