import type {
  FakeHistoryEntry,
  FakeOutpoint,
  FakeOutput,
  FakeTransaction,
  FakeUtxo,
} from './types';

interface BlockLocation {
  readonly height: number;
  readonly position: number;
}

/** The confirmed and mempool transactions, indexed as an Electrum server indexes them. */
export class TransactionIndex {
  /** In order of arrival, so parents precede children. */
  private mempool = new Set<string>();
  private readonly transactions = new Map<string, FakeTransaction>();
  private readonly locations = new Map<string, BlockLocation>();
  private readonly spendingTxids = new Map<string, string>();
  private readonly txidsByScriptHash = new Map<string, Set<string>>();
  private changedScriptHashes = new Set<string>();

  get mempoolTxids(): string[] {
    return [...this.mempool];
  }

  findTransaction(txid: string): FakeTransaction | null {
    return this.transactions.get(txid) ?? null;
  }

  getTransaction(txid: string): FakeTransaction {
    const transaction = this.findTransaction(txid);
    if (transaction === null) {
      throw new Error(`transaction ${txid} is not in the chain`);
    }
    return transaction;
  }

  getOutput({ txid, vout }: FakeOutpoint): FakeOutput {
    const output = this.getTransaction(txid).outputs[vout];
    if (output === undefined) {
      throw new Error(`transaction ${txid} has no output ${vout}`);
    }
    return output;
  }

  getBlockHeight(txid: string): number | null {
    return this.locations.get(txid)?.height ?? null;
  }

  findSpendingTxid(outpoint: FakeOutpoint): string | null {
    return this.spendingTxids.get(formatOutpoint(outpoint)) ?? null;
  }

  /** Confirmed entries in chain order, then mempool entries in order of arrival. */
  getHistory(scriptHash: string): FakeHistoryEntry[] {
    const txids = [...(this.txidsByScriptHash.get(scriptHash) ?? [])];
    const confirmed = txids
      .flatMap(txid => {
        const location = this.locations.get(txid);
        return location === undefined ? [] : [{ txid, ...location }];
      })
      .sort((a, b) => a.height - b.height || a.position - b.position)
      .map(({ txid, height }) => ({ txid, height }));
    const unconfirmed = txids
      .filter(txid => this.mempool.has(txid))
      .map(txid => ({ txid, height: this.hasUnconfirmedParent(txid) ? -1 : 0 }));
    return [...confirmed, ...unconfirmed];
  }

  /** Omits outputs that are spent in the mempool. */
  listUnspent(scriptHash: string): FakeUtxo[] {
    return this.getHistory(scriptHash).flatMap(({ txid }) =>
      this.getTransaction(txid).outputs.flatMap((output, vout) =>
        output.scriptHash === scriptHash && this.findSpendingTxid({ txid, vout }) === null
          ? [{ txid, vout, valueSats: output.valueSats, blockHeight: this.getBlockHeight(txid) }]
          : [],
      ),
    );
  }

  /** Adds a transaction that can be fetched and spent, but is in no block and in no history. */
  addFundingTransaction(transaction: FakeTransaction): void {
    this.transactions.set(transaction.txid, transaction);
  }

  addToMempool(transaction: FakeTransaction): void {
    const { txid } = transaction;
    this.transactions.set(txid, transaction);
    this.mempool.add(txid);
    transaction.inputs.forEach(input => this.spendingTxids.set(formatOutpoint(input), txid));
    for (const scriptHash of this.listScriptHashes(txid)) {
      const txids = this.txidsByScriptHash.get(scriptHash) ?? new Set();
      this.txidsByScriptHash.set(scriptHash, txids.add(txid));
    }
    this.markChanged([txid]);
  }

  /** Removes the descendants too. */
  removeFromMempool(txid: string): void {
    if (!this.mempool.has(txid)) {
      throw new Error(`transaction ${txid} is not in the mempool`);
    }
    const { inputs, outputs } = this.getTransaction(txid);
    for (const vout of outputs.keys()) {
      const childTxid = this.findSpendingTxid({ txid, vout });
      if (childTxid !== null) {
        this.removeFromMempool(childTxid);
      }
    }
    this.markChanged([txid]);
    this.listScriptHashes(txid).forEach(hash => this.txidsByScriptHash.get(hash)?.delete(txid));
    inputs.forEach(input => this.spendingTxids.delete(formatOutpoint(input)));
    this.mempool.delete(txid);
    this.transactions.delete(txid);
  }

  confirmTransactions(txids: readonly string[], height: number): void {
    // The whole mempool is marked because the height of a remaining child changes from -1 to 0.
    this.markChanged(this.mempool);
    txids.forEach((txid, position) => {
      if (this.hasUnconfirmedParent(txid) || !this.mempool.delete(txid)) {
        throw new Error(`transaction ${txid} is not in the mempool or has an unconfirmed parent`);
      }
      this.locations.set(txid, { height, position });
    });
  }

  returnToMempool(txids: readonly string[]): void {
    txids.forEach(txid => this.locations.delete(txid));
    this.mempool = new Set([...txids, ...this.mempool]);
    this.markChanged(this.mempool);
  }

  removeAllTransactions(): void {
    this.txidsByScriptHash.forEach((_, scriptHash) => this.changedScriptHashes.add(scriptHash));
    this.mempool.clear();
    this.transactions.clear();
    this.locations.clear();
    this.spendingTxids.clear();
    this.txidsByScriptHash.clear();
  }

  /** Returns the script hashes whose history may have changed since the last call. */
  takeChangedScriptHashes(): Set<string> {
    const scriptHashes = this.changedScriptHashes;
    this.changedScriptHashes = new Set();
    return scriptHashes;
  }

  private hasUnconfirmedParent(txid: string): boolean {
    return this.getTransaction(txid).inputs.some(input => this.mempool.has(input.txid));
  }

  private listScriptHashes(txid: string): string[] {
    const { inputs, outputs } = this.getTransaction(txid);
    return [...inputs.map(input => this.getOutput(input)), ...outputs].map(
      output => output.scriptHash,
    );
  }

  private markChanged(txids: Iterable<string>): void {
    for (const txid of txids) {
      this.listScriptHashes(txid).forEach(scriptHash => this.changedScriptHashes.add(scriptHash));
    }
  }
}

function formatOutpoint({ txid, vout }: FakeOutpoint): string {
  return `${txid}:${vout}`;
}
