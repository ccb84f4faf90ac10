/** Selects `Note`s. */
export const SELECT_NOTES =
  'SELECT wallet_id AS walletId, ref_type AS refType, ref_id AS refId, text FROM notes';
