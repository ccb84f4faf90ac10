import type { Emitter } from 'mitt';

export interface SyncProgress {
  readonly phase: 'connecting' | 'scanning' | 'saving';
  readonly checkedAddressCount: number;
  /** Grows as the scan finds used addresses. */
  readonly totalAddressCount: number;
  readonly fetchedTransactionCount: number;
  /** The transactions found so far that were not stored. */
  readonly totalTransactionCount: number;
}

export type AppEvents = Emitter<{
  /** Stored data changed, so whatever was read from the database is out of date. */
  dataChanged: undefined;
  /** `progress` is null when the wallet's sync has ended. */
  syncProgress: { readonly walletId: string; readonly progress: SyncProgress | null };
}>;
