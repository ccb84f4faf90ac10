import type { Network, ScriptType } from '../descriptor/types';
import type { ErrorRecord } from '../errors/AppError';

export type WalletKind = 'descriptor' | 'xpub';

/** "syncing" exists in memory only, so that a terminated process cannot leave it stored. */
export type SyncState = 'idle' | 'syncing' | 'ok' | 'error';

export interface Balance {
  readonly confirmedSats: number;
  readonly pendingSats: number;
  /** The part of `pendingSats` that comes from the wallet's own transactions. */
  readonly pendingChangeSats: number;
}

/** A wallet with the totals of its last successful sync. Times are Unix milliseconds. */
export interface Wallet extends Balance {
  readonly id: string;
  readonly label: string;
  readonly kind: WalletKind;
  readonly keyText: string;
  /** The output of `formatDescriptor`, which `parseDescriptor` reads back. */
  readonly descriptorText: string;
  readonly scriptType: ScriptType;
  /** Null unless `scriptType` is "multi". */
  readonly threshold: number | null;
  readonly keyCount: number;
  readonly network: Network;
  readonly gapLimit: number;
  readonly createdAt: number;
  readonly lastSyncAt: number | null;
  readonly syncState: SyncState;
  readonly syncError: ErrorRecord | null;
  /** The chain and tip of the last sync. Confirmations are counted from `tipHeight`. */
  readonly genesisHash: string | null;
  readonly tipHeight: number | null;
  readonly tipHash: string | null;
  readonly transactionCount: number;
  readonly utxoCount: number;
  /** Addresses with a lower index are watched. Stored addresses past it are only a cache. */
  readonly receiveAddressCount: number;
  readonly changeAddressCount: number;
}
