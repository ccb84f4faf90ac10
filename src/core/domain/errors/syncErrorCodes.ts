export type SyncErrorCode =
  | 'network_mismatch'
  | 'server_behind'
  | 'transaction_invalid'
  | 'history_invalid'
  | 'history_inconsistent'
  | 'history_incomplete'
  | 'address_limit_reached'
  | 'offline';
