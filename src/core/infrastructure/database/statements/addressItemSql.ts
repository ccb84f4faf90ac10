import type { AddressListItem } from '../../../application/ports/addressQueries';

type FlagName = 'isWatched' | 'isUsed' | 'isReused';
export type AddressItemRow = Omit<AddressListItem, FlagName> & Readonly<Record<FlagName, number>>;

/** Conditions on `a` (addresses) and `w` (wallets). */
export const IS_REUSED_ADDRESS = 'a.receive_count > 1';
export const IS_WATCHED_ADDRESS = `a.address_index <
  CASE a.chain WHEN 'receive' THEN w.receive_address_count ELSE w.change_address_count END`;

/** Selects `AddressItemRow`s. Append a WHERE clause on `a`, `w` or `n` (notes). */
export const SELECT_ADDRESS_ITEMS = `
  SELECT a.wallet_id AS walletId, w.label AS walletLabel, w.network, a.chain,
    a.address_index AS "index", a.address, ${IS_WATCHED_ADDRESS} AS isWatched, a.is_used AS isUsed,
    ${IS_REUSED_ADDRESS} AS isReused, a.receive_count AS receiveCount,
    a.balance_sats AS balanceSats, n.text AS note
  FROM addresses a
  JOIN wallets w ON w.id = a.wallet_id
  LEFT JOIN notes n
    ON n.wallet_id = a.wallet_id AND n.ref_type = 'address' AND n.ref_id = a.address`;

export function toAddressListItem(row: AddressItemRow): AddressListItem {
  return {
    ...row,
    isWatched: row.isWatched === 1,
    isUsed: row.isUsed === 1,
    isReused: row.isReused === 1,
  };
}
