import type { TransactionListItem } from '../../application/ports/activityQueries';
import type { AddressListItem } from '../../application/ports/addressQueries';
import type { SearchQueries } from '../../application/ports/searchQueries';
import type { UtxoListItem } from '../../application/ports/utxoQueries';
import type { Note } from '../../domain/notes/types';
import type { SearchQuery } from '../../domain/search/searchQuery';
import {
  IS_WATCHED_ADDRESS,
  SELECT_ADDRESS_ITEMS,
  toAddressListItem,
  type AddressItemRow,
} from './addressItemSql';
import type { Database } from './Database';
import {
  SELECT_TRANSACTION_ITEMS,
  toTransactionListItem,
  type TransactionItemRow,
} from './transactionItemSql';
import { SELECT_UTXO_ITEMS, toUtxoListItem, type UtxoItemRow } from './utxoItemSql';

// In the statements below, ?1 is the txid prefix and ?2 a JSON array of amounts. Each branch of a
// UNION reads no row when its parameter is null or empty.

/** Lets an index that starts with wallet_id serve a search across wallets. */
const IN_ANY_WALLET = 'wallet_id IN (SELECT id FROM wallets)';
/** "g" sorts after every hexadecimal digit. */
const HAS_TXID_PREFIX = "txid >= ?1 AND txid < ?1 || 'g'";
const AMOUNTS = '(SELECT value FROM json_each(?2))';

export class SqlSearchQueries implements SearchQueries {
  constructor(private readonly database: Database) {}

  async searchTransactions(query: SearchQuery, limit: number): Promise<TransactionListItem[]> {
    const rows = await this.database.query<TransactionItemRow>(
      `${SELECT_TRANSACTION_ITEMS}
      WHERE (t.wallet_id, t.txid) IN (
        SELECT wallet_id, txid FROM (
          SELECT wallet_id, txid, sort_height FROM transactions
          WHERE ${IN_ANY_WALLET} AND ${HAS_TXID_PREFIX}
          UNION
          SELECT wallet_id, txid, sort_height FROM transactions
          WHERE ?2 <> '[]' AND (abs(net_sats) IN ${AMOUNTS} OR -net_sats - fee_sats IN ${AMOUNTS})
          UNION
          SELECT wallet_id, txid, sort_height FROM transactions spend
          WHERE ?3 IS NOT NULL AND own_input_count > 0 AND EXISTS (
            SELECT 1 FROM transaction_io io
            WHERE io.wallet_id = spend.wallet_id AND io.txid = spend.txid AND io.side = 'out'
              AND io.script = ?3)
        ) ORDER BY sort_height DESC, txid LIMIT ?4)
      ORDER BY t.sort_height DESC, t.txid`,
      [query.txidPrefix, JSON.stringify(query.amountsSats), query.script, limit],
    );
    return rows.map(toTransactionListItem);
  }

  async searchUtxos(query: SearchQuery, limit: number): Promise<UtxoListItem[]> {
    const rows = await this.database.query<UtxoItemRow>(
      `${SELECT_UTXO_ITEMS}
      WHERE (u.wallet_id, u.txid, u.vout) IN (
        SELECT wallet_id, txid, vout FROM (
          SELECT wallet_id, txid, vout, value_sats FROM utxos
          WHERE ${IN_ANY_WALLET} AND ${HAS_TXID_PREFIX} AND vout = COALESCE(?3, vout)
          UNION
          SELECT wallet_id, txid, vout, value_sats FROM utxos
          WHERE ${IN_ANY_WALLET} AND value_sats IN ${AMOUNTS}
        ) ORDER BY value_sats DESC, txid, vout LIMIT ?4)
      ORDER BY u.value_sats DESC, u.txid, u.vout`,
      [query.txidPrefix, JSON.stringify(query.amountsSats), query.outpoint?.vout ?? null, limit],
    );
    return rows.map(toUtxoListItem);
  }

  async searchAddresses({ addressPart }: SearchQuery, limit: number): Promise<AddressListItem[]> {
    if (addressPart === null) {
      return [];
    }
    const rows = await this.database.query<AddressItemRow>(
      `${SELECT_ADDRESS_ITEMS}
      WHERE (a.wallet_id, a.chain, a.address_index) IN (
        SELECT a.wallet_id, a.chain, a.address_index
        FROM wallets w
        CROSS JOIN addresses a INDEXED BY addresses_by_address ON a.wallet_id = w.id
        WHERE a.address LIKE '%' || ? || '%' AND ${IS_WATCHED_ADDRESS}
        ORDER BY a.address_index, a.chain DESC, w.created_at LIMIT ?)
      ORDER BY a.address_index, a.chain DESC, w.created_at`,
      [addressPart, limit],
    );
    return rows.map(toAddressListItem);
  }

  listAllNotes(): Promise<Note[]> {
    return this.database.query<Note>(
      'SELECT wallet_id AS walletId, ref_type AS refType, ref_id AS refId, text FROM notes',
    );
  }
}
