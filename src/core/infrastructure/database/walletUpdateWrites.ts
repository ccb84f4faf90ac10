import type { SqlRow } from '../../application/ports/storage';
import type {
  AddressUpdate,
  TransactionUpdate,
  WalletUpdate,
} from '../../application/ports/syncRepository';
import type { DerivedAddress } from '../../domain/descriptor/types';
import { formatOutpoint } from '../../domain/transaction/outpoint';
import type { WalletTransaction } from '../../domain/transaction/types';
import { isOwn } from '../../domain/transaction/walletTransaction';
import type { SqlExecutor } from './Database';
import { lowerReuseReviews, rebuildDustFindings, replaceFindings } from './findingWrites';
import { IN_LIST, splitIntoChunks, toListParameter, upsertRows } from './sqlHelpers';

const ADDRESS_KEY = ['wallet_id', 'chain', 'address_index'];

/** Writes only the rows that differ. `executor` must be inside a transaction. */
export async function writeWalletUpdate(
  executor: SqlExecutor,
  walletId: string,
  update: WalletUpdate,
): Promise<void> {
  const { syncedAt } = update;
  await upsertAddresses(executor, walletId, update.derivedAddresses);
  for (const txids of splitIntoChunks(update.removedTxids)) {
    await executor.execute(`DELETE FROM transactions WHERE wallet_id = ? AND txid IN ${IN_LIST}`, [
      walletId,
      toListParameter(txids),
    ]);
    await replaceFindings(executor, walletId, txids, [], syncedAt);
  }
  for (const transactions of splitIntoChunks(update.transactions)) {
    await writeTransactions(executor, walletId, transactions, syncedAt);
  }
  for (const addresses of splitIntoChunks(update.addresses)) {
    await writeAddressStates(executor, walletId, addresses, syncedAt);
  }
  for (const blocks of splitIntoChunks(update.blocks)) {
    const rows = blocks.map(({ height, hash, time }) => ({
      wallet_id: walletId,
      height,
      hash,
      time,
    }));
    await upsertRows(executor, 'blocks', ['wallet_id', 'height'], rows);
  }
  if (update.addresses.length > 0) {
    await deleteUnreferencedBlocks(executor, walletId);
    await rebuildDustFindings(executor, syncedAt);
    await lowerReuseReviews(executor, walletId);
    await updateTotals(executor, walletId);
  }
  await executor.execute('DELETE FROM checkpoint_transactions WHERE wallet_id = ?', [walletId]);
  await markSynced(executor, walletId, update);
}

/** Inserts the addresses that are missing, and sets `extraColumns` on all of them. */
export async function upsertAddresses(
  executor: SqlExecutor,
  walletId: string,
  addresses: readonly DerivedAddress[],
  extraColumns: SqlRow = {},
): Promise<void> {
  for (const chunk of splitIntoChunks(addresses)) {
    const rows = chunk.map(address => ({ ...toAddressRow(walletId, address), ...extraColumns }));
    await upsertRows(executor, 'addresses', ADDRESS_KEY, rows);
  }
}

function toAddressRow(walletId: string, address: DerivedAddress): SqlRow {
  return {
    wallet_id: walletId,
    chain: address.chain,
    address_index: address.index,
    address: address.address,
    script: address.script,
    script_hash: address.scriptHash,
  };
}

async function writeTransactions(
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

async function writeAddressStates(
  executor: SqlExecutor,
  walletId: string,
  updates: readonly AddressUpdate[],
  syncedAt: number,
): Promise<void> {
  const addressRows = updates.map(update => ({
    ...toAddressRow(walletId, update),
    status: update.status,
    // An address changes only by gaining a history or by having had one.
    was_used: 1,
    receive_count: update.receiveCount,
    confirmed_sats: update.balance.confirmedSats,
    pending_sats: update.balance.pendingSats,
    pending_change_sats: update.balance.pendingChangeSats,
  }));
  await upsertRows(executor, 'addresses', ADDRESS_KEY, addressRows);

  const addresses = updates.map(update => update.address);
  const utxos = updates.flatMap(update => update.utxos);
  await executor.execute(
    `DELETE FROM utxos INDEXED BY utxos_by_address
     WHERE wallet_id = ? AND address IN ${IN_LIST} AND txid || ':' || vout NOT IN ${IN_LIST}`,
    [walletId, toListParameter(addresses), toListParameter(utxos.map(formatOutpoint))],
  );
  const utxoRows = utxos.map(utxo => ({
    wallet_id: walletId,
    txid: utxo.txid,
    vout: utxo.vout,
    address: utxo.address,
    value_sats: utxo.valueSats,
    block_height: utxo.blockHeight,
  }));
  await upsertRows(executor, 'utxos', ['wallet_id', 'txid', 'vout'], utxoRows);

  const findings = updates.flatMap(update => update.findings);
  await replaceFindings(executor, walletId, addresses, findings, syncedAt);
}

function deleteUnreferencedBlocks(executor: SqlExecutor, walletId: string): Promise<void> {
  return executor.execute(
    `DELETE FROM blocks
     WHERE wallet_id = ? AND height NOT IN (SELECT sort_height FROM transactions WHERE wallet_id = ?)`,
    [walletId, walletId],
  );
}

/** The totals are stored so that Home reads one row per wallet, whatever the wallet's size. */
function updateTotals(executor: SqlExecutor, walletId: string): Promise<void> {
  return executor.execute(
    `UPDATE wallets SET
       (confirmed_sats, pending_sats, pending_change_sats) = (
         SELECT SUM(confirmed_sats), SUM(pending_sats), SUM(pending_change_sats)
         FROM addresses WHERE wallet_id = wallets.id
       ),
       transaction_count = (SELECT COUNT(*) FROM transactions WHERE wallet_id = wallets.id),
       utxo_count = (SELECT COUNT(*) FROM utxos WHERE wallet_id = wallets.id)
     WHERE id = ?`,
    [walletId],
  );
}

function markSynced(executor: SqlExecutor, walletId: string, update: WalletUpdate): Promise<void> {
  const { syncedAt, genesisHash, tip, addressCounts } = update;
  return executor.execute(
    `UPDATE wallets SET sync_state = 'ok', sync_error = NULL, last_sync_at = ?, genesis_hash = ?,
       tip_height = ?, tip_hash = ?, receive_address_count = ?, change_address_count = ?
     WHERE id = ?`,
    [
      syncedAt,
      genesisHash,
      tip.height,
      tip.hash,
      addressCounts.receive,
      addressCounts.change,
      walletId,
    ],
  );
}
