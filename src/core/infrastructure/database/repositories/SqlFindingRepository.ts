import type {
  FindingGroup,
  FindingGroupKey,
  FindingItem,
  FindingRepository,
} from '../../../application/ports/findingRepository';
import type { PageRequest } from '../../../application/ports/page';
import type { FindingKind } from '../../../domain/privacy/types';
import type { Database } from '../Database';
import { IS_REUSED_ADDRESS } from '../statements/addressItemSql';

type GroupRow = Omit<FindingGroup, 'isReviewed'> & { readonly isReviewed: number };
type FindingFlag = 'isReviewed' | 'hasForeignInputs' | 'isOnReusedAddress';
type FindingRow = Omit<FindingItem, FindingFlag> & Readonly<Record<FindingFlag, number>>;

const IS_REVIEWED = `EXISTS (
  SELECT 1 FROM finding_reviews r
  WHERE r.wallet_id = f.wallet_id AND r.kind = f.kind AND r.ref_id = f.ref_id
    AND r.occurrence_count >= f.occurrence_count
)`;

// A ref_id of type tx or utxo starts with the 64 digits of the txid; ":vout" follows for a UTXO.
const SELECT_FINDINGS = `
  SELECT f.wallet_id AS walletId, f.kind, f.severity, f.ref_type AS refType, f.ref_id AS refId,
    f.occurrence_count AS occurrenceCount,
    ${IS_REVIEWED} AS isReviewed,
    COALESCE(t.own_input_count < t.input_count, 0) AS hasForeignInputs,
    (SELECT time FROM blocks WHERE wallet_id = t.wallet_id AND height = t.block_height)
      AS blockTime,
    f.ref_type = 'utxo' AND EXISTS (
      SELECT 1 FROM utxos u
      CROSS JOIN addresses a ON a.wallet_id = u.wallet_id AND a.address = u.address
      WHERE u.wallet_id = t.wallet_id AND u.txid = t.txid
        AND u.vout = CAST(substr(f.ref_id, 66) AS INTEGER) AND ${IS_REUSED_ADDRESS}
    ) AS isOnReusedAddress
  FROM findings f
  LEFT JOIN transactions t ON t.wallet_id = f.wallet_id AND t.txid = substr(f.ref_id, 1, 64)`;

export class SqlFindingRepository implements FindingRepository {
  constructor(private readonly database: Database) {}

  async listGroups(): Promise<FindingGroup[]> {
    const rows = await this.database.query<GroupRow>(
      `SELECT f.wallet_id AS walletId, f.kind, f.severity, ${IS_REVIEWED} AS isReviewed,
        COUNT(*) AS findingCount
      FROM findings f
      GROUP BY f.kind, f.wallet_id, isReviewed`,
    );
    return rows.map(row => ({ ...row, isReviewed: row.isReviewed === 1 }));
  }

  async listFindings(group: FindingGroupKey, page: PageRequest): Promise<FindingItem[]> {
    const rows = await this.database.query<FindingRow>(
      `${SELECT_FINDINGS}
      WHERE f.kind = ? AND f.wallet_id IS ? AND ${IS_REVIEWED} = ?
      ORDER BY t.sort_height DESC, f.occurrence_count DESC, f.ref_id
      LIMIT ? OFFSET ?`,
      [group.kind, group.walletId, Number(group.isReviewed), page.limit, page.offset],
    );
    return rows.map(toFindingItem);
  }

  async listFindingsOfRef(walletId: string, refId: string): Promise<FindingItem[]> {
    const rows = await this.database.query<FindingRow>(
      `${SELECT_FINDINGS} WHERE f.wallet_id = ? AND f.ref_id = ? ORDER BY f.kind`,
      [walletId, refId],
    );
    return rows.map(toFindingItem);
  }

  saveReviews(walletId: string, kind: FindingKind, refId: string | null): Promise<void> {
    return this.database.execute(
      `INSERT OR REPLACE INTO finding_reviews (wallet_id, kind, ref_id, occurrence_count)
      SELECT wallet_id, kind, ref_id, occurrence_count FROM findings
      WHERE wallet_id = ? AND kind = ? AND ref_id = COALESCE(?, ref_id)`,
      [walletId, kind, refId],
    );
  }

  deleteReviews(walletId: string, kind: FindingKind, refId: string | null): Promise<void> {
    return this.database.execute(
      'DELETE FROM finding_reviews WHERE wallet_id = ? AND kind = ? AND ref_id = COALESCE(?, ref_id)',
      [walletId, kind, refId],
    );
  }
}

function toFindingItem(row: FindingRow): FindingItem {
  return {
    ...row,
    isReviewed: row.isReviewed === 1,
    hasForeignInputs: row.hasForeignInputs === 1,
    isOnReusedAddress: row.isOnReusedAddress === 1,
  };
}
