import type { AddressChain, DerivedAddress } from '../../domain/descriptor/types';
import type { Finding } from '../../domain/privacy/types';
import type { Block, Outpoint, Utxo, WalletTransaction } from '../../domain/transaction/types';
import type { Balance } from '../../domain/wallet/types';

export interface StoredAddress extends DerivedAddress {
  /** The Electrum status of the stored history, or null without history. */
  readonly status: string | null;
  /** True once a verified history was seen, even if its transactions were dropped since. */
  readonly wasUsed: boolean;
}

export interface RawTransaction {
  readonly txid: string;
  readonly rawHex: string;
}

/** Work that a later sync can reuse. It changes nothing that screens show. */
export interface SyncCheckpoint {
  /** Each chain's stored addresses must stay contiguous from index 0. */
  readonly derivedAddresses: readonly DerivedAddress[];
  readonly usedAddresses: readonly DerivedAddress[];
  readonly rawTransactions: readonly RawTransaction[];
}

export interface AddressUpdate extends DerivedAddress {
  readonly status: string | null;
  readonly receiveCount: number;
  readonly balance: Balance;
  readonly utxos: readonly Utxo[];
  readonly findings: readonly Finding[];
}

export interface TransactionUpdate extends WalletTransaction {
  readonly findings: readonly Finding[];
}

/** The difference between the stored state of a wallet and the server's. */
export interface WalletUpdate {
  readonly syncedAt: number;
  readonly genesisHash: string;
  readonly tip: Block;
  readonly addressCounts: Readonly<Record<AddressChain, number>>;
  readonly derivedAddresses: readonly DerivedAddress[];
  readonly addresses: readonly AddressUpdate[];
  readonly transactions: readonly TransactionUpdate[];
  readonly removedTxids: readonly string[];
  readonly blocks: readonly Block[];
}

export interface SyncRepository {
  /** Every derived address of the chain, watched or not, in index order. */
  loadAddresses(walletId: string, chain: AddressChain): Promise<StoredAddress[]>;
  loadTxids(walletId: string): Promise<Set<string>>;
  loadTxidsOfAddresses(walletId: string, addresses: readonly string[]): Promise<string[]>;
  loadTxidsAboveHeight(walletId: string, height: number): Promise<string[]>;
  /** Omits txids that are not stored. */
  loadTransactions(walletId: string, txids: readonly string[]): Promise<WalletTransaction[]>;
  /** Returns the stored transactions that spend one of `outpoints`. */
  loadSpenderTxids(walletId: string, outpoints: readonly Outpoint[]): Promise<string[]>;
  /** In height order. */
  loadBlocks(walletId: string): Promise<Block[]>;
  loadCheckpointTransactions(walletId: string): Promise<RawTransaction[]>;
  saveCheckpoint(walletId: string, checkpoint: SyncCheckpoint): Promise<void>;
  /** Applies `update` in one database transaction. */
  commitUpdate(walletId: string, update: WalletUpdate): Promise<void>;
}
