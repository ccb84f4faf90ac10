export interface Outpoint {
  readonly txid: string;
  readonly vout: number;
}

export interface TransactionOutput {
  /** The scriptPubKey in hexadecimal. */
  readonly script: string;
  readonly valueSats: number;
}

export interface TransactionInput {
  readonly outpoint: Outpoint;
  /** Null until the transaction that created the output is known. */
  readonly previousOutput: TransactionOutput | null;
}

/** A decoded transaction. A coinbase transaction has no entry in `inputs`. */
export interface Transaction {
  readonly txid: string;
  readonly vsize: number;
  readonly isCoinbase: boolean;
  readonly inputs: readonly TransactionInput[];
  readonly outputs: readonly TransactionOutput[];
}

interface Ownership {
  /** The wallet's address that is spent from or paid, or null for anyone else's. */
  readonly ownAddress: string | null;
}

export type WalletInput = TransactionInput & Ownership;
export type WalletOutput = TransactionOutput & Ownership;

/** A transaction as one wallet sees it. */
export interface WalletTransaction extends Transaction {
  readonly inputs: readonly WalletInput[];
  readonly outputs: readonly WalletOutput[];
  /** Null while in the mempool. */
  readonly blockHeight: number | null;
  readonly netSats: number;
  /** The whole fee, whoever paid it. Null for a coinbase and while an input value is unknown. */
  readonly feeSats: number | null;
}

export interface Utxo extends Outpoint {
  readonly address: string;
  readonly valueSats: number;
  readonly blockHeight: number | null;
}

export interface HistoryEntry {
  readonly txid: string;
  /** The server's height: 0 and -1 both mean the mempool. */
  readonly height: number;
}

export interface BlockHeader {
  readonly height: number;
  readonly hash: string;
  readonly previousHash: string;
  /** Unix seconds. */
  readonly time: number;
}

export type Block = Omit<BlockHeader, 'previousHash'>;
