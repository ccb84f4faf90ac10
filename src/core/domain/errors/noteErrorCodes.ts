export type NoteErrorCode = 'note_too_long';
