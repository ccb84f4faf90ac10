import type { NoteRepository } from '../../../application/ports/noteRepository';
import { LABEL_TYPES, type LabelRecord, type LabelType } from '../../../domain/notes/bip329';
import type { MatchedLabel } from '../../../domain/notes/labelImportPlan';
import type { Note, NoteTarget } from '../../../domain/notes/types';
import type { Database } from '../Database';
import { toListParameter, upsertRows } from '../sqlHelpers';
import { IS_WATCHED_ADDRESS } from '../statements/addressItemSql';
import { SELECT_NOTES } from '../statements/noteSql';

const JOIN_OWN_IO = `
  CROSS JOIN transaction_io io ON io.wallet_id = ? AND io.txid = substr(refs.value, 1, 64)
    AND io.n = CAST(substr(refs.value, 66) AS INTEGER) AND io.own_address IS NOT NULL`;

/** The parameters are a JSON array of refs and the wallet's id. `refIndex` indexes the array. */
const MATCH_STATEMENTS: Readonly<Record<LabelType, string>> = {
  tx: `SELECT refs.key AS refIndex, 'tx' AS refType, t.txid AS refId
    FROM json_each(?) refs
    CROSS JOIN transactions t ON t.wallet_id = ? AND t.txid = refs.value`,
  addr: `SELECT refs.key AS refIndex, 'address' AS refType, a.address AS refId
    FROM json_each(?) refs
    CROSS JOIN addresses a ON a.wallet_id = ? AND a.address = refs.value
    CROSS JOIN wallets w ON w.id = a.wallet_id
    WHERE ${IS_WATCHED_ADDRESS}`,
  output: `SELECT refs.key AS refIndex, 'utxo' AS refType, refs.value AS refId
    FROM json_each(?) refs ${JOIN_OWN_IO} AND io.side = 'out'`,
  input: `SELECT refs.key AS refIndex, 'utxo' AS refType,
      io.previous_txid || ':' || io.previous_vout AS refId
    FROM json_each(?) refs ${JOIN_OWN_IO} AND io.side = 'in'`,
};

const TARGET_CONDITION = 'wallet_id = ? AND ref_type = ? AND ref_id = ?';

export class SqlNoteRepository implements NoteRepository {
  constructor(private readonly database: Database) {}

  async getNote({ walletId, refType, refId }: NoteTarget): Promise<string | null> {
    const [row] = await this.database.query<{ text: string }>(
      `SELECT text FROM notes WHERE ${TARGET_CONDITION}`,
      [walletId, refType, refId],
    );
    return row?.text ?? null;
  }

  listNotes(walletId: string): Promise<Note[]> {
    return this.database.query<Note>(
      `${SELECT_NOTES} WHERE wallet_id = ? ORDER BY ref_type, ref_id`,
      [walletId],
    );
  }

  async countNotes(walletId: string): Promise<number> {
    const [row] = await this.database.query<{ noteCount: number }>(
      'SELECT COUNT(*) AS noteCount FROM notes WHERE wallet_id = ?',
      [walletId],
    );
    return row?.noteCount ?? 0;
  }

  saveNotes(notes: readonly Note[]): Promise<void> {
    const rows = notes.map(({ walletId, refType, refId, text }) => ({
      wallet_id: walletId,
      ref_type: refType,
      ref_id: refId,
      text,
    }));
    return this.database.runTransaction(executor =>
      upsertRows(executor, 'notes', ['wallet_id', 'ref_type', 'ref_id'], rows),
    );
  }

  deleteNote({ walletId, refType, refId }: NoteTarget): Promise<void> {
    return this.database.execute(`DELETE FROM notes WHERE ${TARGET_CONDITION}`, [
      walletId,
      refType,
      refId,
    ]);
  }

  async matchLabels(walletId: string, records: readonly LabelRecord[]): Promise<MatchedLabel[]> {
    const matchesByType = await Promise.all(
      LABEL_TYPES.map(type => this.matchLabelsOfType(walletId, type, records)),
    );
    return matchesByType.flat();
  }

  private async matchLabelsOfType(
    walletId: string,
    type: LabelType,
    records: readonly LabelRecord[],
  ): Promise<MatchedLabel[]> {
    const recordsOfType = records.filter(record => record.type === type);
    const rows = await this.database.query<Omit<NoteTarget, 'walletId'> & { refIndex: number }>(
      `${MATCH_STATEMENTS[type]} ORDER BY refIndex`,
      [toListParameter(recordsOfType.map(record => record.ref)), walletId],
    );
    return rows.flatMap(({ refIndex, refType, refId }) => {
      const record = recordsOfType[refIndex];
      return record ? [{ record, target: { walletId, refType, refId } }] : [];
    });
  }
}
