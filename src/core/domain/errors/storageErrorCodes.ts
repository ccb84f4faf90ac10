export type StorageErrorCode =
  | 'key_store_failed'
  | 'encryption_unavailable'
  | 'database_unreadable'
  | 'database_too_new'
  | 'database_closed';
