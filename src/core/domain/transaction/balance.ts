import type { Balance } from '../wallet/types';
import type { Utxo } from './types';
import { sumValues } from './walletTransaction';

/** `hasOwnInput` tells whether the wallet funded a transaction, which makes its outputs change. */
export function computeBalance(
  utxos: readonly Utxo[],
  hasOwnInput: (txid: string) => boolean,
): Balance {
  const pendingUtxos = utxos.filter(utxo => utxo.blockHeight === null);
  return {
    confirmedSats: sumValues(utxos.filter(utxo => utxo.blockHeight !== null)),
    pendingSats: sumValues(pendingUtxos),
    pendingChangeSats: sumValues(pendingUtxos.filter(utxo => hasOwnInput(utxo.txid))),
  };
}
