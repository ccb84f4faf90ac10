import type { NoteErrorCode } from '../../core/domain/errors/noteErrorCodes';
import { MAX_NOTE_LENGTH } from '../../core/domain/notes/noteRules';
import type { ErrorTexts } from './errorText';

export const NOTE_ERROR_TEXTS: ErrorTexts<NoteErrorCode> = {
  note_too_long: { message: `A note can have up to ${MAX_NOTE_LENGTH} characters.` },
  labels_empty: {
    message: 'There is no text to read.',
    advice: 'Open the label file that your wallet exported, copy all of it, and paste again.',
  },
  labels_too_large: {
    message: 'This is more than 8 MB of labels.',
    advice: 'Nothing was changed. Split the file between two lines and paste one part at a time.',
  },
  labels_malformed: ({ lineNumber }) => ({
    message: `No label could be read, from line ${lineNumber} on.`,
    advice: 'Nothing was changed. Export the labels as BIP-329 (a .jsonl file), not as CSV.',
  }),
};
