import type {
  Outpoint,
  Transaction,
  TransactionOutput,
  WalletInput,
  WalletOutput,
} from '../../domain/transaction/types';
import type { TransactionListItem } from './activityQueries';

/** An input or an output. For an input, `script` and `valueSats` are null while unknown. */
export interface TransactionEntry {
  readonly index: number;
  /** The output that an input spends. */
  readonly outpoint?: Outpoint;
  readonly script: string | null;
  readonly valueSats: number | null;
  readonly ownAddress: string | null;
  /** The label of another watched wallet that owns the entry. */
  readonly peerLabel: string | null;
}

export interface TransactionDetail extends TransactionListItem, Transaction {
  readonly inputs: readonly (WalletInput & TransactionEntry)[];
  readonly outputs: readonly (WalletOutput & TransactionEntry)[];
}

/** Outputs by `txid:vout`. */
export type OutputsByOutpoint = ReadonlyMap<string, TransactionOutput>;

export interface TransactionRepository {
  findTransaction(walletId: string, txid: string): Promise<TransactionDetail | null>;
  /** Looks in the transactions of every wallet, and omits the outpoints that none has. */
  findStoredOutputs(outpoints: readonly Outpoint[]): Promise<OutputsByOutpoint>;
  /** Stores the known previous outputs of `transaction`, and `feeSats` unless it is null. */
  savePreviousOutputs(
    walletId: string,
    transaction: Transaction,
    feeSats: number | null,
  ): Promise<void>;
}
