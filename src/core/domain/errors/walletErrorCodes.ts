export type WalletErrorCode =
  | 'wallet_duplicate'
  | 'wallet_not_found'
  | 'label_invalid'
  | 'gap_limit_invalid'
  | 'script_type_fixed';
