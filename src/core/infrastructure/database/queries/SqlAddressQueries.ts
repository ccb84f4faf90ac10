import type { AddressListItem, AddressQueries } from '../../../application/ports/addressQueries';
import type { PageRequest } from '../../../application/ports/page';
import type { SqlValue } from '../../../application/ports/storage';
import type { AddressChain } from '../../../domain/descriptor/types';
import type { Database } from '../Database';
import {
  IS_WATCHED_ADDRESS,
  SELECT_ADDRESS_ITEMS,
  toAddressListItem,
  type AddressItemRow,
} from '../statements/addressItemSql';

export class SqlAddressQueries implements AddressQueries {
  constructor(private readonly database: Database) {}

  listAddresses(
    walletId: string,
    chain: AddressChain,
    { limit, offset }: PageRequest,
  ): Promise<AddressListItem[]> {
    // A chain's indexes are contiguous from 0, so the offset is the first index.
    return this.selectItems(
      `a.wallet_id = ? AND a.chain = ? AND a.address_index >= ? AND ${IS_WATCHED_ADDRESS}
      ORDER BY a.address_index LIMIT ?`,
      [walletId, chain, offset, limit],
    );
  }

  async findAddress(walletId: string, address: string): Promise<AddressListItem | null> {
    const [item] = await this.selectItems('a.wallet_id = ? AND a.address = ?', [walletId, address]);
    return item ?? null;
  }

  async findNextUnusedAddress(
    walletId: string,
    chain: AddressChain,
  ): Promise<AddressListItem | null> {
    const [lastUsed] = await this.database.query<{ addressIndex: number }>(
      `SELECT address_index AS addressIndex FROM addresses
      WHERE wallet_id = ? AND chain = ? AND (is_used OR was_used)
      ORDER BY address_index DESC LIMIT 1`,
      [walletId, chain],
    );
    const offset = lastUsed ? lastUsed.addressIndex + 1 : 0;
    const [item] = await this.listAddresses(walletId, chain, { offset, limit: 1 });
    return item ?? null;
  }

  private async selectItems(
    clauses: string,
    parameters: readonly SqlValue[],
  ): Promise<AddressListItem[]> {
    const rows = await this.database.query<AddressItemRow>(
      `${SELECT_ADDRESS_ITEMS} WHERE ${clauses}`,
      parameters,
    );
    return rows.map(toAddressListItem);
  }
}
