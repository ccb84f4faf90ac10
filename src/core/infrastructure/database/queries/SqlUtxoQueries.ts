import type { PageRequest } from '../../../application/ports/page';
import type {
  UtxoDetail,
  UtxoFilter,
  UtxoListItem,
  UtxoOrder,
  UtxoQueries,
  UtxoSelection,
} from '../../../application/ports/utxoQueries';
import type { UtxoTotals } from '../../../domain/charts/utxoMap';
import { MIN_NON_DUST_SATS } from '../../../domain/privacy/walletFindings';
import type { Outpoint } from '../../../domain/transaction/types';
import type { Database } from '../Database';
import { IS_REUSED_ADDRESS } from '../statements/addressItemSql';
import {
  toUtxoListItem,
  UTXO_ITEM_COLUMNS,
  UTXO_ITEM_JOINS,
  type UtxoItemRow,
} from '../statements/utxoItemSql';

/** Takes the wallet's id twice. SQLite evaluates only the tables that a condition names. */
const FILTER_TABLES = `WITH
  reused_addresses AS (
    SELECT a.address FROM addresses a WHERE a.wallet_id = ? AND ${IS_REUSED_ADDRESS}),
  noted_outpoints AS (SELECT ref_id FROM notes WHERE wallet_id = ? AND ref_type = 'utxo')`;

const FILTER_CONDITIONS: Readonly<Record<UtxoFilter, string>> = {
  all: 'TRUE',
  reused: 'u.address IN reused_addresses',
  dust: `u.value_sats < ${MIN_NON_DUST_SATS}`,
  noted: "u.txid || ':' || u.vout IN noted_outpoints",
};

const ORDER_TERMS: Readonly<Record<UtxoOrder, string>> = {
  largest: 'u.value_sats DESC, u.txid DESC, u.vout DESC',
  smallest: 'u.value_sats, u.txid, u.vout',
  newest: 'u.sort_height DESC, u.txid DESC, u.vout DESC',
  oldest: 'u.sort_height, u.txid, u.vout',
};

const EMPTY_TOTALS: UtxoTotals = { utxoCount: 0, valueSats: 0, reusedCount: 0, dustCount: 0 };

export class SqlUtxoQueries implements UtxoQueries {
  constructor(private readonly database: Database) {}

  async listUtxos(
    walletId: string,
    { filter, order }: UtxoSelection,
    { limit, offset }: PageRequest,
  ): Promise<UtxoListItem[]> {
    // The page is selected first, so that the joins run only for the returned rows.
    const rows = await this.database.query<UtxoItemRow>(
      `${FILTER_TABLES}
      SELECT ${UTXO_ITEM_COLUMNS}
      FROM (
        SELECT * FROM utxos u
        WHERE u.wallet_id = ? AND ${FILTER_CONDITIONS[filter]}
        ORDER BY ${ORDER_TERMS[order]} LIMIT ? OFFSET ?) u
      ${UTXO_ITEM_JOINS} ORDER BY ${ORDER_TERMS[order]}`,
      [walletId, walletId, walletId, limit, offset],
    );
    return rows.map(toUtxoListItem);
  }

  async getUtxoTotals(walletId: string, filter: UtxoFilter): Promise<UtxoTotals> {
    const [totals] = await this.database.query<UtxoTotals>(
      `${FILTER_TABLES}
      SELECT COUNT(*) AS utxoCount, COALESCE(SUM(u.value_sats), 0) AS valueSats,
        COUNT(*) FILTER (WHERE ${FILTER_CONDITIONS.reused}) AS reusedCount,
        COUNT(*) FILTER (WHERE ${FILTER_CONDITIONS.dust}) AS dustCount
      FROM utxos u WHERE u.wallet_id = ? AND ${FILTER_CONDITIONS[filter]}`,
      [walletId, walletId, walletId],
    );
    return totals ?? EMPTY_TOTALS;
  }

  async findUtxo(walletId: string, { txid, vout }: Outpoint): Promise<UtxoDetail | null> {
    const [row] = await this.database.query<UtxoItemRow & { spenderTxid: string | null }>(
      `SELECT ${UTXO_ITEM_COLUMNS},
        (SELECT txid FROM transaction_io INDEXED BY transaction_io_by_outpoint
          WHERE wallet_id = u.wallet_id AND previous_txid = u.txid AND previous_vout = u.vout
        ) AS spenderTxid
      FROM (
        SELECT wallet_id, txid, n AS vout, own_address AS address, value_sats FROM transaction_io
        WHERE wallet_id = ? AND txid = ? AND side = 'out' AND n = ?) u
      ${UTXO_ITEM_JOINS}`,
      [walletId, txid, vout],
    );
    return row ? { ...toUtxoListItem(row), spenderTxid: row.spenderTxid } : null;
  }
}
