import { AppError } from '../errors/AppError';
import { assertNoSecret } from '../import/detectSecret';
import type { NoteTarget } from './types';

export const MAX_NOTE_LENGTH = 200;

/** Returns `text` trimmed and with LF line endings. */
export function normalizeNote(text: string): string {
  return text.replace(/\r\n?/g, '\n').trim();
}

/** Counts the code points that would be stored. */
export function countNoteCharacters(text: string): number {
  return Array.from(normalizeNote(text)).length;
}

export function truncateNote(text: string): string {
  return Array.from(normalizeNote(text)).slice(0, MAX_NOTE_LENGTH).join('').trimEnd();
}

/** Returns the note as it is stored, or null for blank text, which deletes the note. */
export function parseNote(text: string): string | null {
  assertNoSecret(text, 'free_text');
  const length = countNoteCharacters(text);
  if (length > MAX_NOTE_LENGTH) {
    throw new AppError(
      'note_too_long',
      `note length must be at most ${MAX_NOTE_LENGTH}, received ${length}`,
    );
  }
  return length === 0 ? null : normalizeNote(text);
}

/** Returns a string that is equal for equal targets. */
export function formatNoteKey({ walletId, refType, refId }: NoteTarget): string {
  return `${walletId}/${refType}/${refId}`;
}
