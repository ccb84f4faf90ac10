export type NoteRefType = 'tx' | 'address' | 'utxo';

export interface NoteTarget {
  readonly walletId: string;
  readonly refType: NoteRefType;
  /** The txid, the address, or `txid:vout`. */
  readonly refId: string;
}

export interface Note extends NoteTarget {
  readonly text: string;
}
