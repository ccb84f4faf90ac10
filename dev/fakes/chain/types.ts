export type ChainNetwork = 'mainnet' | 'regtest';

export interface FakeOutpoint {
  readonly txid: string;
  readonly vout: number;
}

export interface FakeOutput {
  /** The scriptPubKey in hexadecimal. */
  readonly script: string;
  readonly scriptHash: string;
  readonly valueSats: number;
}

export interface FakeTransaction {
  readonly txid: string;
  readonly rawHex: string;
  readonly vsize: number;
  /** Empty for a coinbase transaction. */
  readonly inputs: readonly FakeOutpoint[];
  readonly outputs: readonly FakeOutput[];
}

export interface FakeBlock {
  readonly height: number;
  readonly headerHex: string;
  readonly hash: string;
  readonly previousHash: string;
  /** Unix seconds. */
  readonly time: number;
  readonly txids: readonly string[];
}

export interface FakeUtxo extends FakeOutpoint {
  readonly valueSats: number;
  readonly blockHeight: number | null;
}

export interface FakeHistoryEntry {
  readonly txid: string;
  /** 0 in the mempool, and -1 in the mempool with an unconfirmed parent. */
  readonly height: number;
}

/** An output of the chain, or a new output of `foreignSats` that belongs to no sample wallet. */
export type InputTemplate = FakeOutpoint | { readonly foreignSats: number };

/** An output without `address` and `script` pays a new address outside every sample wallet. */
export interface OutputTemplate {
  readonly valueSats: number;
  readonly address?: string;
  readonly script?: string;
}

/** A chain recorded from Bitcoin Core, complete from genesis. */
export interface ChainSnapshot {
  readonly tipHeight: number;
  readonly blocks: readonly {
    readonly height: number;
    readonly headerHex: string;
    readonly transactions: readonly string[];
  }[];
  /** Parents precede children. */
  readonly mempool: readonly string[];
}

export interface ChainChange {
  readonly hasNewTip: boolean;
  /** Every script hash whose history may have changed. */
  readonly scriptHashes: ReadonlySet<string>;
}
