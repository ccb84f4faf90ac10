import type { Note } from '../../domain/notes/types';
import type { SearchQuery } from '../../domain/search/searchQuery';
import type { TransactionListItem } from './activityQueries';
import type { AddressListItem } from './addressQueries';
import type { UtxoListItem } from './utxoQueries';

/** Every method covers all wallets. */
export interface SearchQueries {
  /** By txid, net amount, amount paid without the fee, or the complete address of a payee. */
  searchTransactions(query: SearchQuery, limit: number): Promise<TransactionListItem[]>;
  /** By txid, outpoint or value. */
  searchUtxos(query: SearchQuery, limit: number): Promise<UtxoListItem[]>;
  /** Watched addresses only. */
  searchAddresses(query: SearchQuery, limit: number): Promise<AddressListItem[]>;
  /** Notes are matched in TypeScript, because SQLite folds the case of ASCII letters only. */
  listAllNotes(): Promise<Note[]>;
}
