import type { Note } from '../../domain/notes/types';
import { matchesNoteText, parseSearchQuery } from '../../domain/search/searchQuery';
import type { TransactionListItem } from '../ports/activityQueries';
import type { AddressListItem } from '../ports/addressQueries';
import type { SearchQueries } from '../ports/searchQueries';
import type { UtxoListItem } from '../ports/utxoQueries';

export interface SearchSection<Item> {
  readonly items: readonly Item[];
  readonly hasMore: boolean;
}

export interface SearchResults {
  readonly notes: SearchSection<Note>;
  readonly addresses: SearchSection<AddressListItem>;
  readonly transactions: SearchSection<TransactionListItem>;
  readonly utxos: SearchSection<UtxoListItem>;
}

interface Dependencies {
  readonly searchQueries: SearchQueries;
}

export class SearchService {
  constructor(private readonly dependencies: Dependencies) {}

  /**
   * Returns up to `limit` items per section, or null for blank `text`.
   * Rejects with `secret_rejected`.
   */
  async searchWallets(text: string, limit: number): Promise<SearchResults | null> {
    const query = parseSearchQuery(text);
    if (query === null) {
      return null;
    }
    const { searchQueries } = this.dependencies;
    // The extra row tells whether a section has more.
    const [allNotes, addresses, transactions, utxos] = await Promise.all([
      searchQueries.listAllNotes(),
      searchQueries.searchAddresses(query, limit + 1),
      searchQueries.searchTransactions(query, limit + 1),
      searchQueries.searchUtxos(query, limit + 1),
    ]);
    const notes = allNotes.filter(note => matchesNoteText(query, note.text));
    return {
      notes: createSection(notes, limit),
      addresses: createSection(addresses, limit),
      transactions: createSection(transactions, limit),
      utxos: createSection(utxos, limit),
    };
  }
}

function createSection<Item>(items: readonly Item[], limit: number): SearchSection<Item> {
  return { items: items.slice(0, limit), hasMore: items.length > limit };
}
