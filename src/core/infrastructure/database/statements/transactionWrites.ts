import type { SqlRow } from '../../../application/ports/storage';
import type { TransactionUpdate } from '../../../application/ports/syncRepository';
import type { WalletTransaction } from '../../../domain/transaction/types';
import { isOwn } from '../../../domain/transaction/walletTransaction';
import type { SqlExecutor } from '../Database';
import { upsertRows } from '../sqlHelpers';
import { replaceFindings } from './findingWrites';

export async function writeTransactions(
  executor: SqlExecutor,
  walletId: string,
  transactions: readonly TransactionUpdate[],
  syncedAt: number,
): Promise<void> {
  const rows = transactions.map(transaction => ({
    wallet_id: walletId,
    txid: transaction.txid,
    block_height: transaction.blockHeight,
    net_sats: transaction.netSats,
    fee_sats: transaction.feeSats,
    vsize: transaction.vsize,
    is_coinbase: Number(transaction.isCoinbase),
    input_count: transaction.inputs.length,
    own_input_count: transaction.inputs.filter(isOwn).length,
    output_count: transaction.outputs.length,
    own_output_count: transaction.outputs.filter(isOwn).length,
    first_seen_at: syncedAt,
  }));
  await upsertRows(executor, 'transactions', ['wallet_id', 'txid'], rows, ['first_seen_at']);
  await upsertRows(
    executor,
    'transaction_io',
    ['wallet_id', 'txid', 'side', 'n'],
    generateIoRows(walletId, transactions),
  );
  await replaceFindings(
    executor,
    walletId,
    transactions.map(transaction => transaction.txid),
    transactions.flatMap(transaction => transaction.findings),
    syncedAt,
  );
}

function* generateIoRows(
  walletId: string,
  transactions: readonly WalletTransaction[],
): Generator<SqlRow> {
  for (const { txid, inputs, outputs } of transactions) {
    yield* inputs.map((input, n) => ({
      wallet_id: walletId,
      txid,
      side: 'in',
      n,
      previous_txid: input.outpoint.txid,
      previous_vout: input.outpoint.vout,
      script: input.previousOutput?.script ?? null,
      value_sats: input.previousOutput?.valueSats ?? null,
      own_address: input.ownAddress,
    }));
    yield* outputs.map((output, n) => ({
      wallet_id: walletId,
      txid,
      side: 'out',
      n,
      previous_txid: null,
      previous_vout: null,
      script: output.script,
      value_sats: output.valueSats,
      own_address: output.ownAddress,
    }));
  }
}
