import type {
  TransactionOutput,
  WalletInput,
  WalletOutput,
  WalletTransaction,
} from '../../../domain/transaction/types';
import type { SqlExecutor } from '../Database';
import { IN_LIST, toListParameter } from '../sqlHelpers';
import { toTransactionInput, type InputRow } from './inputSql';

interface TransactionRow {
  txid: string;
  blockHeight: number | null;
  netSats: number;
  feeSats: number | null;
  vsize: number;
  isCoinbase: number;
}

type IoRow = ((InputRow & { side: 'in' }) | (TransactionOutput & { side: 'out' })) & {
  txid: string;
  ownAddress: string | null;
};

/** Reads whole transactions with their inputs and outputs. Omits txids that are not stored. */
export async function readWalletTransactions(
  executor: SqlExecutor,
  walletId: string,
  txids: readonly string[],
): Promise<WalletTransaction[]> {
  const parameters = [walletId, toListParameter(txids)];
  const transactionRows = await executor.query<TransactionRow>(
    `SELECT txid, block_height AS blockHeight, net_sats AS netSats, fee_sats AS feeSats, vsize,
       is_coinbase AS isCoinbase
     FROM transactions WHERE wallet_id = ? AND txid IN ${IN_LIST}`,
    parameters,
  );
  const ioRows = await executor.query<IoRow>(
    `SELECT txid, side, previous_txid AS previousTxid, previous_vout AS previousVout, script,
       value_sats AS valueSats, own_address AS ownAddress
     FROM transaction_io WHERE wallet_id = ? AND txid IN ${IN_LIST} ORDER BY txid, side, n`,
    parameters,
  );
  const transactions = transactionRows.map(row => ({
    ...row,
    isCoinbase: row.isCoinbase === 1,
    inputs: [] as WalletInput[],
    outputs: [] as WalletOutput[],
  }));
  const transactionsByTxid = new Map(
    transactions.map(transaction => [transaction.txid, transaction]),
  );
  for (const row of ioRows) {
    const transaction = transactionsByTxid.get(row.txid);
    if (row.side === 'in') {
      transaction?.inputs.push({ ...toTransactionInput(row), ownAddress: row.ownAddress });
    } else {
      transaction?.outputs.push({
        script: row.script,
        valueSats: row.valueSats,
        ownAddress: row.ownAddress,
      });
    }
  }
  return transactions;
}
