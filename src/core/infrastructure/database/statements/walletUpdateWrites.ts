import type { WalletUpdate } from '../../../application/ports/syncRepository';
import type { SqlExecutor } from '../Database';
import { IN_LIST, splitIntoChunks, toListParameter, upsertRows } from '../sqlHelpers';
import { upsertAddresses, writeAddressStates } from './addressWrites';
import { lowerReuseReviews, rebuildDustFindings, replaceFindings } from './findingWrites';
import { writeTransactions } from './transactionWrites';
import { deleteCheckpointTransactions } from './walletSql';

/** Writes only the rows that differ. `executor` must be inside a transaction. */
export async function writeWalletUpdate(
  executor: SqlExecutor,
  walletId: string,
  update: WalletUpdate,
): Promise<void> {
  const { syncedAt } = update;
  // First, so that the new rows reuse the freed pages and the file does not keep them.
  await deleteCheckpointTransactions(executor, walletId);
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
    await updateBlockNets(executor, walletId);
    await rebuildDustFindings(executor, syncedAt);
    await lowerReuseReviews(executor, walletId);
    await updateTotals(executor, walletId);
  }
  await markSynced(executor, walletId, update);
}

function deleteUnreferencedBlocks(executor: SqlExecutor, walletId: string): Promise<void> {
  return executor.execute(
    `DELETE FROM blocks
     WHERE wallet_id = ? AND height NOT IN (SELECT sort_height FROM transactions WHERE wallet_id = ?)`,
    [walletId, walletId],
  );
}

/** The nets are stored so that the balance chart reads no transaction. */
function updateBlockNets(executor: SqlExecutor, walletId: string): Promise<void> {
  return executor.execute(
    `UPDATE blocks SET net_sats = totals.net_sats
     FROM (
       SELECT sort_height, SUM(net_sats) AS net_sats FROM transactions
       WHERE wallet_id = ? GROUP BY sort_height) AS totals
     WHERE wallet_id = ? AND height = totals.sort_height AND blocks.net_sats <> totals.net_sats`,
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
