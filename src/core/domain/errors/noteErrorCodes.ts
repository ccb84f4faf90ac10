export type NoteErrorCode =
  'note_too_long' | 'labels_empty' | 'labels_too_large' | 'labels_malformed';
