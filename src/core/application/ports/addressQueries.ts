import type { AddressChain, Network } from '../../domain/descriptor/types';
import type { PageRequest } from './page';

export interface AddressListItem {
  readonly walletId: string;
  readonly walletLabel: string;
  readonly network: Network;
  readonly chain: AddressChain;
  readonly index: number;
  readonly address: string;
  /** False past the gap limit, where the server is not asked and nothing is known about use. */
  readonly isWatched: boolean;
  readonly isUsed: boolean;
  readonly isReused: boolean;
  /** The number of outputs that pay the address. */
  readonly receiveCount: number;
  readonly balanceSats: number;
  readonly note: string | null;
}

export interface AddressQueries {
  /** The watched addresses of `chain`, in index order. */
  listAddresses(
    walletId: string,
    chain: AddressChain,
    page: PageRequest,
  ): Promise<AddressListItem[]>;
  findAddress(walletId: string, address: string): Promise<AddressListItem | null>;
  /**
   * The watched address after the last one that ever had history. An earlier unused address may
   * have been given out already. Null before the first sync.
   */
  findNextUnusedAddress(walletId: string, chain: AddressChain): Promise<AddressListItem | null>;
}
