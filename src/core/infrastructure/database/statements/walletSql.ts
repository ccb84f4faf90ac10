import type { SqlExecutor } from '../Database';

/** Indexes start with `wallet_id`, so a statement over all wallets still names them. */
export const IN_ANY_WALLET = 'wallet_id IN (SELECT id FROM wallets)';

export async function listWalletIds(executor: SqlExecutor): Promise<string[]> {
  const rows = await executor.query<{ id: string }>('SELECT id FROM wallets');
  return rows.map(row => row.id);
}

export function deleteCheckpointTransactions(
  executor: SqlExecutor,
  walletId: string,
): Promise<void> {
  return executor.execute('DELETE FROM checkpoint_transactions WHERE wallet_id = ?', [walletId]);
}
