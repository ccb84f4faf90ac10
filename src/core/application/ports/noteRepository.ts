import type { LabelRecord } from '../../domain/notes/bip329';
import type { MatchedLabel } from '../../domain/notes/labelImportPlan';
import type { Note, NoteTarget } from '../../domain/notes/types';

export interface NoteRepository {
  getNote(target: NoteTarget): Promise<string | null>;
  listNotes(walletId: string): Promise<Note[]>;
  countNotes(walletId: string): Promise<number>;
  /** Inserts or replaces `notes` in one database transaction. */
  saveNotes(notes: readonly Note[]): Promise<void>;
  deleteNote(target: NoteTarget): Promise<void>;
  /**
   * Returns the records that refer to a transaction, a watched address, an output or an input of
   * the wallet. Records of one type keep their order.
   */
  matchLabels(walletId: string, records: readonly LabelRecord[]): Promise<MatchedLabel[]>;
}
