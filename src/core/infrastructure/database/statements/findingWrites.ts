import type { Finding } from '../../../domain/privacy/types';
import { MIN_NON_DUST_SATS, findReceivedDust } from '../../../domain/privacy/walletFindings';
import type { SqlExecutor } from '../Database';
import { IN_LIST, toListParameter, upsertRows } from '../sqlHelpers';
import { IN_ANY_WALLET, listWalletIds } from './walletSql';

interface SmallUtxoRow {
  txid: string;
  vout: number;
  valueSats: number;
  isFundedByWatchedWallet: number;
}

/** Makes `findings` the only findings on the addresses or transactions in `refIds`. */
export async function replaceFindings(
  executor: SqlExecutor,
  walletId: string,
  refIds: readonly string[],
  findings: readonly Finding[],
  createdAt: number,
): Promise<void> {
  await executor.execute(
    `DELETE FROM findings
     WHERE wallet_id = ? AND ref_id IN ${IN_LIST} AND kind || ':' || ref_id NOT IN ${IN_LIST}`,
    [
      walletId,
      toListParameter(refIds),
      toListParameter(findings.map(({ kind, refId }) => `${kind}:${refId}`)),
    ],
  );
  await upsertFindings(executor, walletId, findings, createdAt);
}

/** Findings about the source have a null `wallet_id`. */
export async function replaceSourceFindings(
  executor: SqlExecutor,
  findings: readonly Finding[],
  createdAt: number,
): Promise<void> {
  await executor.execute('DELETE FROM findings WHERE wallet_id IS NULL');
  await upsertFindings(executor, null, findings, createdAt);
}

/** Covers every wallet, because an output is not dust when another watched wallet paid it. */
export async function rebuildDustFindings(executor: SqlExecutor, createdAt: number): Promise<void> {
  for (const walletId of await listWalletIds(executor)) {
    const rows = await executor.query<SmallUtxoRow>(
      `SELECT txid, vout, value_sats AS valueSats, EXISTS (
         SELECT 1 FROM transactions
         WHERE ${IN_ANY_WALLET} AND txid = utxos.txid AND own_input_count > 0
       ) AS isFundedByWatchedWallet
       FROM utxos WHERE wallet_id = ? AND value_sats < ?`,
      [walletId, MIN_NON_DUST_SATS],
    );
    const findings = rows.flatMap(row =>
      findReceivedDust({ ...row, isFundedByWatchedWallet: row.isFundedByWatchedWallet === 1 }),
    );
    await executor.execute(
      `DELETE FROM findings
       WHERE kind = 'dust_received' AND wallet_id = ? AND ref_id NOT IN ${IN_LIST}`,
      [walletId, toListParameter(findings.map(finding => finding.refId))],
    );
    await upsertFindings(executor, walletId, findings, createdAt);
  }
}

/** After a payment is dropped, the next one must exceed the reviewed count and raise the finding. */
export function lowerReuseReviews(executor: SqlExecutor, walletId: string): Promise<void> {
  return executor.execute(
    `UPDATE finding_reviews AS r SET occurrence_count = a.receive_count
     FROM addresses AS a INDEXED BY addresses_by_address
     WHERE r.wallet_id = ? AND r.kind = 'address_reuse'
       AND a.wallet_id = r.wallet_id AND a.address = r.ref_id AND a.receive_count < r.occurrence_count`,
    [walletId],
  );
}

function upsertFindings(
  executor: SqlExecutor,
  walletId: string | null,
  findings: readonly Finding[],
  createdAt: number,
): Promise<void> {
  const rows = findings.map(finding => ({
    wallet_id: walletId,
    kind: finding.kind,
    severity: finding.severity,
    ref_type: finding.refType,
    ref_id: finding.refId,
    occurrence_count: finding.occurrenceCount,
    created_at: createdAt,
  }));
  return upsertRows(executor, 'findings', ['wallet_id', 'ref_id', 'kind'], rows, ['created_at']);
}
