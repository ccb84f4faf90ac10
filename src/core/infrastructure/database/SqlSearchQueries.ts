import type { TransactionListItem } from '../../application/ports/activityQueries';
import type { AddressListItem } from '../../application/ports/addressQueries';
import type { SearchQueries } from '../../application/ports/searchQueries';
import type { UtxoListItem } from '../../application/ports/utxoQueries';
import type { Note } from '../../domain/notes/types';
import type { SearchQuery } from '../../domain/search/searchQuery';
import { formatOutpoint } from '../../domain/transaction/outpoint';
import {
  IS_WATCHED_ADDRESS,
  SELECT_ADDRESS_ITEMS,
  toAddressListItem,
  type AddressItemRow,
} from './addressItemSql';
import type { Database } from './Database';
import {
  toTransactionListItem,
  TRANSACTION_ITEM_COLUMNS,
  TRANSACTION_ITEM_JOINS,
  type TransactionItemRow,
} from './transactionItemSql';
import {
  toUtxoListItem,
  UTXO_ITEM_COLUMNS,
  UTXO_ITEM_JOINS,
  type UtxoItemRow,
} from './utxoItemSql';

/** A condition that is evaluated only when `value`, its one parameter, is not null. */
interface Criterion {
  readonly condition: string;
  readonly value: string | null;
}

const IN_AMOUNTS = 'IN (SELECT value FROM json_each(?))';

export class SqlSearchQueries implements SearchQueries {
  constructor(private readonly database: Database) {}

  async searchTransactions(query: SearchQuery, limit: number): Promise<TransactionListItem[]> {
    const amountsJson = formatAmounts(query);
    const rows = await this.selectMatches<TransactionItemRow>(
      conditions => `SELECT ${TRANSACTION_ITEM_COLUMNS}
        FROM (
          SELECT * FROM transactions t
          WHERE ${conditions} ORDER BY sort_height DESC, txid LIMIT ?) t
        ${TRANSACTION_ITEM_JOINS}
        ORDER BY t.sort_height DESC, t.txid`,
      [
        { condition: 'txid GLOB ?', value: formatTxidPattern(query) },
        { condition: `abs(net_sats) ${IN_AMOUNTS}`, value: amountsJson },
        { condition: `-net_sats - fee_sats ${IN_AMOUNTS}`, value: amountsJson },
        {
          condition: `own_input_count > 0 AND EXISTS (
            SELECT 1 FROM transaction_io io
            WHERE io.wallet_id = t.wallet_id AND io.txid = t.txid AND io.side = 'out'
              AND io.script = ?)`,
          value: query.script,
        },
      ],
      limit,
    );
    return rows.map(toTransactionListItem);
  }

  async searchUtxos(query: SearchQuery, limit: number): Promise<UtxoListItem[]> {
    const rows = await this.selectMatches<UtxoItemRow>(
      conditions => `SELECT ${UTXO_ITEM_COLUMNS}
        FROM (
          SELECT * FROM utxos WHERE ${conditions} ORDER BY value_sats DESC, txid, vout LIMIT ?) u
        ${UTXO_ITEM_JOINS}
        ORDER BY u.value_sats DESC, u.txid, u.vout`,
      [
        query.outpoint
          ? { condition: "txid || ':' || vout = ?", value: formatOutpoint(query.outpoint) }
          : { condition: 'txid GLOB ?', value: formatTxidPattern(query) },
        { condition: `value_sats ${IN_AMOUNTS}`, value: formatAmounts(query) },
      ],
      limit,
    );
    return rows.map(toUtxoListItem);
  }

  async searchAddresses({ addressPart }: SearchQuery, limit: number): Promise<AddressListItem[]> {
    if (addressPart === null) {
      return [];
    }
    const rows = await this.database.query<AddressItemRow>(
      `${SELECT_ADDRESS_ITEMS}
      WHERE a.wallet_id IN (SELECT id FROM wallets) AND a.address IN (
        SELECT a.address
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

  /** Selects the rows that meet any criterion. The statement's last parameter is `limit`. */
  private async selectMatches<Row>(
    buildStatement: (conditions: string) => string,
    criteria: readonly Criterion[],
    limit: number,
  ): Promise<Row[]> {
    const activeCriteria = criteria.filter(criterion => criterion.value !== null);
    if (activeCriteria.length === 0) {
      return [];
    }
    return this.database.query<Row>(
      buildStatement(activeCriteria.map(criterion => `(${criterion.condition})`).join(' OR ')),
      [...activeCriteria.map(criterion => criterion.value), limit],
    );
  }
}

function formatTxidPattern({ txidPrefix }: SearchQuery): string | null {
  return txidPrefix === null ? null : `${txidPrefix}*`;
}

function formatAmounts({ amountsSats }: SearchQuery): string | null {
  return amountsSats.length === 0 ? null : JSON.stringify(amountsSats);
}
