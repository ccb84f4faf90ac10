import type {
  ActivityFilter,
  ActivityQueries,
  TransactionListItem,
} from '../../../application/ports/activityQueries';
import type { PageRequest } from '../../../application/ports/page';
import type { SqlValue } from '../../../application/ports/storage';
import {
  computeBalanceHistory,
  type BalanceHistoryEntry,
} from '../../../domain/charts/balanceHistory';
import type { Database } from '../Database';
import {
  toTransactionListItem,
  TRANSACTION_ITEM_COLUMNS,
  TRANSACTION_ITEM_JOINS,
  type TransactionItemRow,
} from '../statements/transactionItemSql';
import { listWalletIds } from '../statements/walletSql';

/** The `sort_height` that the schema generates for a null `block_height`. */
const MEMPOOL_SORT_HEIGHT = 2147483647;

const FILTER_CONDITIONS: Readonly<Record<ActivityFilter, string>> = {
  all: 'TRUE',
  received: 't.net_sats > 0',
  outgoing: 't.net_sats < 0',
  pending: `t.sort_height = ${MEMPOOL_SORT_HEIGHT}`,
};

const NEWEST_FIRST = 'ORDER BY t.sort_height DESC, t.first_seen_at DESC, t.txid DESC';

export class SqlActivityQueries implements ActivityQueries {
  constructor(private readonly database: Database) {}

  listTransactions(
    walletId: string,
    filter: ActivityFilter,
    page: PageRequest,
  ): Promise<TransactionListItem[]> {
    return this.listPage(walletId, FILTER_CONDITIONS[filter], [], page);
  }

  listAddressTransactions(
    walletId: string,
    address: string,
    page: PageRequest,
  ): Promise<TransactionListItem[]> {
    const condition = `t.txid IN (SELECT txid FROM transaction_io
      INDEXED BY transaction_io_by_address WHERE wallet_id = ? AND own_address = ?)`;
    return this.listPage(walletId, condition, [walletId, address], page);
  }

  async listRecentTransactions(limit: number): Promise<TransactionListItem[]> {
    const walletIds = await listWalletIds(this.database);
    const pages = await Promise.all(
      walletIds.map(walletId => this.listTransactions(walletId, 'all', { offset: 0, limit })),
    );
    // Heights of different networks are not comparable, so times order the merged list.
    return pages
      .flat()
      .sort(
        (a, b) =>
          Number(b.blockHeight === null) - Number(a.blockHeight === null) || b.time - a.time,
      )
      .slice(0, limit);
  }

  async getBalanceHistory(walletId: string): Promise<BalanceHistoryEntry[]> {
    // One JSON value leaves the driver about twice as fast as a row per block.
    const [row] = await this.database.query<{ blocksJson: string }>(
      `SELECT json_group_array(json_array(height, time, net_sats) ORDER BY height) AS blocksJson
      FROM blocks WHERE wallet_id = ?`,
      [walletId],
    );
    const blocks = JSON.parse(row?.blocksJson ?? '[]') as [number, number, number][];
    return computeBalanceHistory(
      blocks.map(([blockHeight, blockTime, netSats]) => ({ blockHeight, blockTime, netSats })),
    );
  }

  /** Selects the page first, so that the joins run only for the rows that are returned. */
  private async listPage(
    walletId: string,
    condition: string,
    conditionParameters: readonly SqlValue[],
    { limit, offset }: PageRequest,
  ): Promise<TransactionListItem[]> {
    const rows = await this.database.query<TransactionItemRow>(
      `SELECT ${TRANSACTION_ITEM_COLUMNS}
      FROM (
        SELECT * FROM transactions t
        WHERE t.wallet_id = ? AND ${condition} ${NEWEST_FIRST} LIMIT ? OFFSET ?) t
      ${TRANSACTION_ITEM_JOINS} ${NEWEST_FIRST}`,
      [walletId, ...conditionParameters, limit, offset],
    );
    return rows.map(toTransactionListItem);
  }
}
