import type { UtxoTotals } from '../../domain/charts/utxoMap';
import type { Network } from '../../domain/descriptor/types';
import type { Outpoint, Utxo } from '../../domain/transaction/types';
import type { PageRequest } from './page';

export interface UtxoListItem extends Utxo {
  readonly walletId: string;
  readonly walletLabel: string;
  readonly network: Network;
  readonly confirmationCount: number;
  /** Its address was paid more than once. */
  readonly isReused: boolean;
  readonly isDust: boolean;
  readonly isImmature: boolean;
  readonly note: string | null;
}

export interface UtxoDetail extends UtxoListItem {
  /** Null while the output is unspent. */
  readonly spenderTxid: string | null;
}

export type UtxoFilter = 'all' | 'reused' | 'dust' | 'noted';
export type UtxoOrder = 'largest' | 'smallest' | 'newest' | 'oldest';

export interface UtxoSelection {
  readonly filter: UtxoFilter;
  readonly order: UtxoOrder;
}

export interface UtxoQueries {
  listUtxos(walletId: string, selection: UtxoSelection, page: PageRequest): Promise<UtxoListItem[]>;
  getUtxoTotals(walletId: string, filter: UtxoFilter): Promise<UtxoTotals>;
  /** Also finds a spent output. Null when its transaction is not in the wallet's history. */
  findUtxo(walletId: string, outpoint: Outpoint): Promise<UtxoDetail | null>;
}
