import type { TransactionListItem } from '../../../application/ports/activityQueries';
import type { AddressListItem } from '../../../application/ports/addressQueries';
import type { SearchQueries } from '../../../application/ports/searchQueries';
import type { SqlValue } from '../../../application/ports/storage';
import type { UtxoListItem } from '../../../application/ports/utxoQueries';
import type { Note } from '../../../domain/notes/types';
import type { SearchQuery } from '../../../domain/search/searchQuery';
import type { Database } from '../Database';
import { IN_LIST, toListParameter } from '../sqlHelpers';
import {
  IS_WATCHED_ADDRESS,
  SELECT_ADDRESS_ITEMS,
  toAddressListItem,
  type AddressItemRow,
} from '../statements/addressItemSql';
import { SELECT_NOTES } from '../statements/noteSql';
import {
  toTransactionListItem,
  TRANSACTION_ITEM_COLUMNS,
  TRANSACTION_ITEM_JOINS,
  type TransactionItemRow,
} from '../statements/transactionItemSql';
import {
  toUtxoListItem,
  UTXO_ITEM_COLUMNS,
  UTXO_ITEM_JOINS,
  type UtxoItemRow,
} from '../statements/utxoItemSql';
import { IN_ANY_WALLET } from '../statements/walletSql';

/** A statement that selects keys. It is left out when one of its `parameters` is null. */
interface Criterion {
  readonly sql: string;
  readonly parameters: readonly SqlValue[];
}

export class SqlSearchQueries implements SearchQueries {
  constructor(private readonly database: Database) {}

  async searchTransactions(query: SearchQuery, limit: number): Promise<TransactionListItem[]> {
    const amounts = formatAmounts(query);
    const selectKeys = 'SELECT wallet_id, txid, sort_height FROM transactions';
    const rows = await this.selectMatches<TransactionItemRow>(
      matches => `SELECT ${TRANSACTION_ITEM_COLUMNS}
        FROM (${matches} ORDER BY sort_height DESC, txid LIMIT ?)
        CROSS JOIN transactions t USING (wallet_id, txid)
        ${TRANSACTION_ITEM_JOINS}
        ORDER BY t.sort_height DESC, t.txid`,
      [
        {
          sql: `${selectKeys} WHERE ${IN_ANY_WALLET} AND txid BETWEEN ? AND ?`,
          parameters: formatTxidRange(query),
        },
        {
          // The second amount is what the recipients got.
          sql: `${selectKeys} WHERE abs(net_sats) IN ${IN_LIST} OR -net_sats - fee_sats IN ${IN_LIST}`,
          parameters: [amounts, amounts],
        },
        {
          sql: `${selectKeys} WHERE own_input_count > 0 AND (wallet_id, txid) IN (
            SELECT wallet_id, txid FROM transaction_io
            WHERE script = ? AND side = 'out' AND own_address IS NULL)`,
          parameters: [query.script],
        },
      ],
      limit,
    );
    return rows.map(toTransactionListItem);
  }

  async searchUtxos(query: SearchQuery, limit: number): Promise<UtxoListItem[]> {
    const selectKeys = `SELECT wallet_id, txid, vout, value_sats FROM utxos WHERE ${IN_ANY_WALLET}`;
    const rows = await this.selectMatches<UtxoItemRow>(
      matches => `SELECT ${UTXO_ITEM_COLUMNS}
        FROM (${matches} ORDER BY value_sats DESC, txid, vout LIMIT ?)
        CROSS JOIN utxos u USING (wallet_id, txid, vout)
        ${UTXO_ITEM_JOINS}
        ORDER BY u.value_sats DESC, u.txid, u.vout`,
      [
        query.outpoint
          ? {
              sql: `${selectKeys} AND txid = ? AND vout = ?`,
              parameters: [query.outpoint.txid, query.outpoint.vout],
            }
          : { sql: `${selectKeys} AND txid BETWEEN ? AND ?`, parameters: formatTxidRange(query) },
        { sql: `${selectKeys} AND value_sats IN ${IN_LIST}`, parameters: [formatAmounts(query)] },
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
      JOIN (
        SELECT a.wallet_id, a.chain, a.address_index
        FROM wallets w
        CROSS JOIN addresses a INDEXED BY addresses_by_address ON a.wallet_id = w.id
        WHERE a.address LIKE ? AND ${IS_WATCHED_ADDRESS}
        ORDER BY a.address_index, a.chain DESC, w.created_at LIMIT ?) found
        ON found.wallet_id = a.wallet_id AND found.chain = a.chain
          AND found.address_index = a.address_index
      ORDER BY a.address_index, a.chain DESC, w.created_at`,
      [`%${addressPart}%`, limit],
    );
    return rows.map(toAddressListItem);
  }

  listAllNotes(): Promise<Note[]> {
    return this.database.query<Note>(SELECT_NOTES);
  }

  /** Selects the rows that meet any criterion. The statement's last parameter is `limit`. */
  private async selectMatches<Row>(
    buildStatement: (matches: string) => string,
    criteria: readonly Criterion[],
    limit: number,
  ): Promise<Row[]> {
    const activeCriteria = criteria.filter(criterion => !criterion.parameters.includes(null));
    if (activeCriteria.length === 0) {
      return [];
    }
    return this.database.query<Row>(
      buildStatement(activeCriteria.map(criterion => criterion.sql).join(' UNION ')),
      [...activeCriteria.flatMap(criterion => criterion.parameters), limit],
    );
  }
}

/** "g" sorts after every hexadecimal digit. */
function formatTxidRange({ txidPrefix }: SearchQuery): (string | null)[] {
  return [txidPrefix, txidPrefix && `${txidPrefix}g`];
}

function formatAmounts({ amountsSats }: SearchQuery): string | null {
  return amountsSats.length === 0 ? null : toListParameter(amountsSats);
}
