import type { NoteErrorCode } from '../../core/domain/errors/noteErrorCodes';
import type { ErrorTexts } from './errorText';

export const NOTE_ERROR_TEXTS: ErrorTexts<NoteErrorCode> = {
  note_too_long: { message: 'A note can have up to 200 characters.' },
};
