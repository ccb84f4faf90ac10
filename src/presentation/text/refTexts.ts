import type { NoteRefType, NoteTarget } from '../../core/domain/notes/types';
import { parseOutpoint } from '../../core/domain/transaction/outpoint';
import { elideAddress, elideOutpoint, elideTxid } from '../../shared/format/identifier';

export const REF_TYPE_NAMES: Readonly<Record<NoteRefType, string>> = {
  tx: 'Transaction',
  address: 'Address',
  utxo: 'UTXO',
};

/** Shortens the address, txid or outpoint that a note or a finding refers to. */
export function elideRef({ refType, refId }: Omit<NoteTarget, 'walletId'>): string {
  if (refType === 'utxo') {
    const { txid, vout } = parseOutpoint(refId);
    return elideOutpoint(txid, vout);
  }
  return refType === 'tx' ? elideTxid(refId) : elideAddress(refId);
}
