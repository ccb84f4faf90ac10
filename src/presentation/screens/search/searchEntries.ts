import type {
  SearchResults,
  SearchSection,
} from '../../../core/application/insights/SearchService';
import type { TransactionListItem } from '../../../core/application/ports/activityQueries';
import type { AddressListItem } from '../../../core/application/ports/addressQueries';
import type { UtxoListItem } from '../../../core/application/ports/utxoQueries';
import { formatNoteKey } from '../../../core/domain/notes/noteRules';
import type { Note } from '../../../core/domain/notes/types';
import { formatOutpoint } from '../../../core/domain/transaction/outpoint';
import type { CardSection } from '../../components/SectionListScreen';

export type SearchEntry = { readonly key: string } & (
  | { readonly type: 'note'; readonly item: Note }
  | { readonly type: 'address'; readonly item: AddressListItem }
  | { readonly type: 'transaction'; readonly item: TransactionListItem }
  | { readonly type: 'utxo'; readonly item: UtxoListItem }
  | { readonly type: 'more' }
);

export function buildSearchSections(results: SearchResults): CardSection<SearchEntry>[] {
  return [
    buildSection('Notes', results.notes, item => ({
      key: formatNoteKey(item),
      type: 'note',
      item,
    })),
    buildSection('Addresses', results.addresses, item => ({
      key: `${item.walletId}/${item.address}`,
      type: 'address',
      item,
    })),
    buildSection('Transactions', results.transactions, item => ({
      key: `${item.walletId}/${item.txid}`,
      type: 'transaction',
      item,
    })),
    buildSection('UTXOs', results.utxos, item => ({
      key: `${item.walletId}/${formatOutpoint(item)}`,
      type: 'utxo',
      item,
    })),
  ];
}

function buildSection<Item>(
  title: string,
  { items, hasMore }: SearchSection<Item>,
  createEntry: (item: Item) => SearchEntry,
): CardSection<SearchEntry> {
  const entries = items.map(createEntry);
  return { title, items: hasMore ? [...entries, { key: 'more', type: 'more' }] : entries };
}
