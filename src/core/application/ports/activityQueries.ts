import type { BalanceHistoryEntry } from '../../domain/charts/balanceHistory';
import type { Network } from '../../domain/descriptor/types';
import type { FeePayer, TransactionCategory } from '../../domain/transaction/classifyTransaction';
import type { PageRequest } from './page';

export interface TransactionListItem {
  readonly walletId: string;
  readonly walletLabel: string;
  readonly network: Network;
  readonly txid: string;
  readonly category: TransactionCategory;
  readonly netSats: number;
  /** The whole fee, whoever paid it. Null for a coinbase and while an input value is unknown. */
  readonly feeSats: number | null;
  readonly feePayer: FeePayer;
  readonly blockHeight: number | null;
  readonly blockHash: string | null;
  readonly vsize: number;
  readonly confirmationCount: number;
  readonly isImmature: boolean;
  /** Unix milliseconds: the block's time, or when a pending transaction was first seen. */
  readonly time: number;
  readonly note: string | null;
}

/** "received" raised the balance, and "outgoing" lowered it. */
export type ActivityFilter = 'all' | 'received' | 'outgoing' | 'pending';

/** Every list has pending transactions first, then the newest. */
export interface ActivityQueries {
  listTransactions(
    walletId: string,
    filter: ActivityFilter,
    page: PageRequest,
  ): Promise<TransactionListItem[]>;
  /** The transactions that pay `address` or spend from it. */
  listAddressTransactions(
    walletId: string,
    address: string,
    page: PageRequest,
  ): Promise<TransactionListItem[]>;
  /** Across all wallets. Reads at most `limit` rows of each. */
  listRecentTransactions(limit: number): Promise<TransactionListItem[]>;
  /** One running total per block with a wallet transaction, oldest first. */
  getBalanceHistory(walletId: string): Promise<BalanceHistoryEntry[]>;
}
