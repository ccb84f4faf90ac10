export type FindingKind =
  | 'address_reuse'
  | 'direct_public_source'
  | 'plain_connection'
  | 'round_payment'
  | 'merged_inputs'
  | 'dust_received';

export type Severity = 'info' | 'warn' | 'high';
export type FindingRefType = 'address' | 'tx' | 'utxo' | 'source';

export interface Finding {
  readonly kind: FindingKind;
  readonly severity: Severity;
  readonly refType: FindingRefType;
  /** The address, the txid, `txid:vout`, or "source". */
  readonly refId: string;
  /**
   * Payments for `address_reuse`, addresses for `merged_inputs`, otherwise 1. A review covers a
   * finding up to this count, so a further payment raises it again.
   */
  readonly occurrenceCount: number;
}
