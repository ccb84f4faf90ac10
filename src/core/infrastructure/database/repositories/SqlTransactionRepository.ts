import type {
  OutputsByOutpoint,
  TransactionDetail,
  TransactionEntry,
  TransactionRepository,
} from '../../../application/ports/transactionRepository';
import { formatOutpoint } from '../../../domain/transaction/outpoint';
import type { Outpoint, Transaction, TransactionOutput } from '../../../domain/transaction/types';
import type { Database, SqlExecutor } from '../Database';
import { toListParameter } from '../sqlHelpers';
import { toTransactionInput, type InputRow } from '../statements/inputSql';
import {
  SELECT_TRANSACTION_ITEMS,
  toTransactionListItem,
  type TransactionItemRow,
} from '../statements/transactionItemSql';

type InputEntryRow = TransactionEntry & InputRow;
type OutputEntryRow = TransactionEntry & TransactionOutput;

const ENTRY_COLUMNS = `
  io.n AS "index", io.script, io.value_sats AS valueSats, io.own_address AS ownAddress,
  (SELECT w.label FROM wallets w
    CROSS JOIN transaction_io peer
      ON peer.wallet_id = w.id AND peer.txid = io.txid AND peer.side = io.side AND peer.n = io.n
    WHERE w.id <> io.wallet_id AND peer.own_address IS NOT NULL) AS peerLabel`;

const ENTRY_CLAUSES = `
  FROM transaction_io io WHERE io.wallet_id = ? AND io.txid = ? AND io.side = ? ORDER BY io.n`;

export class SqlTransactionRepository implements TransactionRepository {
  constructor(private readonly database: Database) {}

  findTransaction(walletId: string, txid: string): Promise<TransactionDetail | null> {
    // One database transaction, so that a sync cannot commit between the three reads.
    return this.database.runTransaction(executor =>
      readTransactionDetail(executor, walletId, txid),
    );
  }

  async findStoredOutputs(outpoints: readonly Outpoint[]): Promise<OutputsByOutpoint> {
    // An output is stored with its own transaction, or with an input that spends it.
    const rows = await this.database.query<Outpoint & TransactionOutput>(
      `WITH requested AS (
        SELECT w.id AS wallet_id, value ->> 'txid' AS txid, value ->> 'vout' AS vout
        FROM wallets w, json_each(?))
      SELECT r.txid, r.vout, io.script, io.value_sats AS valueSats
      FROM requested r CROSS JOIN transaction_io io
        ON io.wallet_id = r.wallet_id AND io.txid = r.txid AND io.side = 'out' AND io.n = r.vout
      UNION ALL
      SELECT r.txid, r.vout, io.script, io.value_sats
      FROM requested r CROSS JOIN transaction_io io INDEXED BY transaction_io_by_outpoint
        ON io.wallet_id = r.wallet_id AND io.previous_txid = r.txid AND io.previous_vout = r.vout
      WHERE io.value_sats IS NOT NULL`,
      [toListParameter(outpoints)],
    );
    return new Map(
      rows.map(row => [formatOutpoint(row), { script: row.script, valueSats: row.valueSats }]),
    );
  }

  savePreviousOutputs(
    walletId: string,
    { txid, inputs }: Transaction,
    feeSats: number | null,
  ): Promise<void> {
    const previousOutputs = toListParameter(inputs.map(input => input.previousOutput));
    return this.database.runTransaction(async executor => {
      await executor.execute(
        `UPDATE transaction_io
        SET script = previous.value ->> 'script', value_sats = previous.value ->> 'valueSats'
        FROM json_each(?) previous
        WHERE wallet_id = ? AND txid = ? AND side = 'in' AND n = previous.key
          AND previous.value IS NOT NULL`,
        [previousOutputs, walletId, txid],
      );
      await executor.execute(
        'UPDATE transactions SET fee_sats = COALESCE(?, fee_sats) WHERE wallet_id = ? AND txid = ?',
        [feeSats, walletId, txid],
      );
    });
  }
}

async function readTransactionDetail(
  executor: SqlExecutor,
  walletId: string,
  txid: string,
): Promise<TransactionDetail | null> {
  const [row] = await executor.query<TransactionItemRow>(
    `${SELECT_TRANSACTION_ITEMS} WHERE t.wallet_id = ? AND t.txid = ?`,
    [walletId, txid],
  );
  if (!row) {
    return null;
  }
  const inputRows = await executor.query<InputEntryRow>(
    `SELECT ${ENTRY_COLUMNS}, io.previous_txid AS previousTxid, io.previous_vout AS previousVout
    ${ENTRY_CLAUSES}`,
    [walletId, txid, 'in'],
  );
  const outputs = await executor.query<OutputEntryRow>(`SELECT ${ENTRY_COLUMNS} ${ENTRY_CLAUSES}`, [
    walletId,
    txid,
    'out',
  ]);
  return {
    ...toTransactionListItem(row),
    isCoinbase: row.isCoinbase === 1,
    inputs: inputRows.map(toInputEntry),
    outputs,
  };
}

function toInputEntry(row: InputEntryRow): TransactionDetail['inputs'][number] {
  const { index, script, valueSats, ownAddress, peerLabel } = row;
  return { index, script, valueSats, ownAddress, peerLabel, ...toTransactionInput(row) };
}
