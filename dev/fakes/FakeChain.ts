import { BLOCK_INTERVAL_SECONDS, BlockStore, parseBlock } from './chain/BlockStore';
import { createForeignScript, decodeAddress } from './chain/scripts';
import { TransactionIndex } from './chain/TransactionIndex';
import {
  buildFundingTransaction,
  buildTransaction,
  parseTransaction,
  sumValues,
} from './chain/transactions';
import type {
  ChainChange,
  ChainNetwork,
  ChainSnapshot,
  FakeBlock,
  FakeHistoryEntry,
  FakeOutpoint,
  FakeOutput,
  FakeTransaction,
  FakeUtxo,
  InputTemplate,
  OutputTemplate,
} from './chain/types';

/** `mineToHeight` stores this many linked blocks at most, and skips the heights below them. */
const MAX_LINKED_BLOCK_COUNT = 30;
const PAYER_CHANGE_SATS = 1_234_567;
const PAYER_FEE_SATS = 1_410;

export interface FakeChainOptions {
  /** Defaults to "mainnet". */
  readonly network?: ChainNetwork;
  /** Defaults to 800,000. */
  readonly tipHeight?: number;
  /** Unix seconds. Defaults to ten block intervals before now. */
  readonly tipTime?: number;
}

export interface BlockOptions {
  /** Defaults to the next height. */
  readonly height?: number;
  /** Unix seconds. Defaults to ten minutes per block after the tip. */
  readonly time?: number;
  /** The mempool transactions to confirm, parents first. Defaults to all. */
  readonly txids?: readonly string[];
  /** Adds a coinbase transaction with this output, as the block's `txids[0]`. */
  readonly coinbase?: OutputTemplate;
}

export interface ReorgOptions {
  /** The number of blocks to replace. Defaults to 1. */
  readonly depth?: number;
  /** Defaults to `depth`, which keeps the tip height. */
  readonly newBlockCount?: number;
  /** Transactions that leave the chain, with their descendants. */
  readonly droppedTxids?: readonly string[];
  /** Whether the first new block confirms the mempool. Defaults to true. */
  readonly confirmsMempool?: boolean;
}

/** A blockchain and mempool in memory. It shares no code with the app. */
export class FakeChain {
  private blocks: BlockStore;
  private readonly index = new TransactionIndex();
  private readonly listeners = new Set<(change: ChainChange) => void>();
  private isChanging = false;
  /** Makes foreign scripts and txids unique, and equal from run to run. */
  private nextSerialNumber = 0;

  constructor({ network = 'mainnet', tipHeight = 800_000, tipTime }: FakeChainOptions = {}) {
    const time = tipTime ?? Math.floor(Date.now() / 1000) - 10 * BLOCK_INTERVAL_SECONDS;
    this.blocks = new BlockStore(network, { height: tipHeight, time });
    this.mineToHeight(tipHeight, time);
  }

  static fromSnapshot(snapshot: ChainSnapshot): FakeChain {
    const chain = new FakeChain({ network: 'regtest', tipHeight: 0 });
    chain.loadSnapshot(snapshot);
    return chain;
  }

  get tip(): FakeBlock {
    return this.blocks.tip;
  }

  get genesisHash(): string {
    return this.getBlock(0).hash;
  }

  get mempoolTxids(): string[] {
    return this.index.mempoolTxids;
  }

  getBlock(height: number): FakeBlock {
    return this.blocks.getBlock(height);
  }

  /** Returns null for a transaction that is unknown, replaced or dropped. */
  findTransaction(txid: string): FakeTransaction | null {
    return this.index.findTransaction(txid);
  }

  getTransaction(txid: string): FakeTransaction {
    return this.index.getTransaction(txid);
  }

  getOutput(outpoint: FakeOutpoint): FakeOutput {
    return this.index.getOutput(outpoint);
  }

  /** Returns null for a mempool transaction. */
  getBlockHeight(txid: string): number | null {
    return this.index.getBlockHeight(txid);
  }

  /** Returns null for a coinbase transaction. */
  getFeeSats(txid: string): number | null {
    const { inputs, outputs } = this.getTransaction(txid);
    const spentOutputs = inputs.map(input => this.getOutput(input));
    return inputs.length === 0 ? null : sumValues(spentOutputs) - sumValues(outputs);
  }

  getHistory(scriptHash: string): FakeHistoryEntry[] {
    return this.index.getHistory(scriptHash);
  }

  listUnspent(scriptHash: string): FakeUtxo[] {
    return this.index.listUnspent(scriptHash);
  }

  /** Returns a function that unsubscribes. */
  subscribe(listener: (change: ChainChange) => void): () => void {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  }

  /** Runs `operation`, then notifies the subscribers once of all that it changed. */
  applyChanges<Result>(operation: () => Result): Result {
    if (this.isChanging) {
      return operation();
    }
    const previousTipHash = this.tip.hash;
    this.isChanging = true;
    try {
      return operation();
    } finally {
      this.isChanging = false;
      const hasNewTip = this.tip.hash !== previousTipHash;
      const scriptHashes = this.index.takeChangedScriptHashes();
      [...this.listeners].forEach(listener => listener({ hasNewTip, scriptHashes }));
    }
  }

  /** Replaces the whole chain and mempool. */
  loadSnapshot(snapshot: ChainSnapshot): void {
    this.applyChanges(() => {
      this.blocks = new BlockStore('regtest', this.tip);
      this.index.removeAllTransactions();
      for (const { height, headerHex, transactions } of snapshot.blocks) {
        const txids = transactions.map(rawHex => this.addRawTransaction(rawHex));
        this.index.confirmTransactions(txids, height);
        this.blocks.addBlock(parseBlock(height, headerHex, txids));
      }
      snapshot.mempool.forEach(rawHex => this.addRawTransaction(rawHex));
    });
  }

  /** Adds a mempool transaction from a foreign input. Output 0 is the payment. Returns the txid. */
  payAddress(address: string, valueSats: number): string {
    return this.addTransaction(
      [{ foreignSats: valueSats + PAYER_CHANGE_SATS + PAYER_FEE_SATS }],
      [{ address, valueSats }, { valueSats: PAYER_CHANGE_SATS }],
    );
  }

  /**
   * Adds a mempool transaction and returns its txid. Inputs and outputs keep their order, and
   * their difference is the fee. Mempool transactions that spend the same inputs are evicted.
   */
  addTransaction(inputs: readonly InputTemplate[], outputs: readonly OutputTemplate[]): string {
    return this.applyChanges(() => {
      const spentOutputs = inputs.map(input => this.resolveInput(input));
      if (inputs.length === 0 || sumValues(spentOutputs) < sumValues(outputs)) {
        throw new RangeError(
          `inputs of ${sumValues(spentOutputs)} sats cannot pay ${sumValues(outputs)} sats`,
        );
      }
      for (const outpoint of spentOutputs) {
        const conflictingTxid = this.index.findSpendingTxid(outpoint);
        if (conflictingTxid !== null) {
          this.index.removeFromMempool(conflictingTxid);
        }
      }
      return this.buildMempoolTransaction(spentOutputs, outputs);
    });
  }

  /** Spends the inputs of the mempool transaction `txid` again. Returns the new txid. */
  replaceTransaction(txid: string, outputs: readonly OutputTemplate[]): string {
    return this.addTransaction(this.getTransaction(txid).inputs, outputs);
  }

  /** Evicts a mempool transaction and its descendants. */
  dropTransaction(txid: string): void {
    this.applyChanges(() => this.index.removeFromMempool(txid));
  }

  mineBlock(options: BlockOptions = {}): FakeBlock {
    return this.applyChanges(() => {
      const { height = this.tip.height + 1, coinbase } = options;
      const time = options.time ?? this.estimateBlockTime(height);
      if (height - this.tip.height <= MAX_LINKED_BLOCK_COUNT) {
        this.mineToHeight(height - 1, time - BLOCK_INTERVAL_SECONDS);
      }
      const txids = [...(options.txids ?? this.mempoolTxids)];
      if (coinbase !== undefined) {
        txids.unshift(this.buildMempoolTransaction([], [coinbase]));
      }
      return this.addBlock(height, time, txids);
    });
  }

  /** The first block confirms the mempool, and the others are empty. */
  mineBlocks(blockCount: number): void {
    this.applyChanges(() => {
      const tipHeight = this.tip.height + blockCount;
      this.mineBlock();
      this.mineToHeight(tipHeight);
    });
  }

  /** Adds empty blocks up to `tipHeight`. The mempool stays unconfirmed. */
  mineToHeight(tipHeight: number, tipTime = this.estimateBlockTime(tipHeight)): void {
    this.applyChanges(() => {
      const firstHeight = Math.max(this.tip.height, tipHeight - MAX_LINKED_BLOCK_COUNT) + 1;
      for (let height = firstHeight; height <= tipHeight; height += 1) {
        this.addBlock(height, tipTime - (tipHeight - height) * BLOCK_INTERVAL_SECONDS, []);
      }
    });
  }

  /** Removes blocks from the tip. Their transactions return to the mempool, except coinbases. */
  disconnectBlocks(blockCount: number): void {
    this.applyChanges(() => {
      for (let removedCount = 0; removedCount < blockCount; removedCount += 1) {
        const { txids } = this.blocks.removeTip();
        this.index.returnToMempool(txids);
        txids
          .filter(txid => this.getTransaction(txid).inputs.length === 0)
          .forEach(txid => this.index.removeFromMempool(txid));
      }
    });
  }

  /** Replaces blocks at the tip with ones that have other hashes and times. */
  reorganize(options: ReorgOptions = {}): void {
    const { depth = 1, newBlockCount = depth, droppedTxids = [], confirmsMempool = true } = options;
    this.applyChanges(() => {
      const firstReplacedBlock = this.getBlock(this.tip.height - depth + 1);
      this.disconnectBlocks(depth);
      for (const txid of droppedTxids) {
        // An earlier entry may have removed this one as its descendant.
        if (this.findTransaction(txid) !== null) {
          this.dropTransaction(txid);
        }
      }
      this.mineBlock({
        time: firstReplacedBlock.time + 1,
        txids: confirmsMempool ? this.mempoolTxids : [],
      });
      this.mineToHeight(firstReplacedBlock.height + newBlockCount - 1);
    });
  }

  private estimateBlockTime(height: number): number {
    return this.tip.time + (height - this.tip.height) * BLOCK_INTERVAL_SECONDS;
  }

  private addBlock(height: number, time: number, txids: readonly string[]): FakeBlock {
    const block = this.blocks.buildNextBlock(height, time, txids);
    if (txids.length > 0) {
      this.index.confirmTransactions(txids, height);
    }
    this.blocks.addBlock(block);
    return block;
  }

  private addRawTransaction(rawHex: string): string {
    const transaction = parseTransaction(rawHex);
    this.index.addToMempool(transaction);
    return transaction.txid;
  }

  private buildMempoolTransaction(
    inputs: readonly (FakeOutpoint & FakeOutput)[],
    outputs: readonly OutputTemplate[],
  ): string {
    const transaction = buildTransaction({
      inputs,
      outputs: outputs.map(output => ({ ...output, script: this.resolveScript(output) })),
      locktime: this.nextSerialNumber++,
    });
    this.index.addToMempool(transaction);
    return transaction.txid;
  }

  private resolveInput(input: InputTemplate): FakeOutpoint & FakeOutput {
    if ('txid' in input) {
      return { txid: input.txid, vout: input.vout, ...this.getOutput(input) };
    }
    const parent = buildFundingTransaction(this.resolveScript({}), input.foreignSats);
    this.index.addFundingTransaction(parent);
    return this.resolveInput({ txid: parent.txid, vout: 0 });
  }

  private resolveScript({ address, script }: Partial<OutputTemplate>): string {
    return address === undefined
      ? (script ?? createForeignScript(`foreign script ${this.nextSerialNumber++}`))
      : decodeAddress(address);
  }
}
