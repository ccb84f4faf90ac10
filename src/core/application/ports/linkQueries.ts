import type { SpendingTransaction } from '../../domain/privacy/AddressClusters';
import type { AddressNote, LinkUtxo } from '../../domain/privacy/linkCheck';

export interface LinkData {
  readonly transactions: readonly SpendingTransaction[];
  /** Largest first. */
  readonly utxos: readonly LinkUtxo[];
  readonly notes: readonly AddressNote[];
}

export interface LinkQueries {
  /** Reads one consistent state, also while a sync commits. */
  loadLinkData(walletId: string): Promise<LinkData>;
}
