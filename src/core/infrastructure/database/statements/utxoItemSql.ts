import type { UtxoListItem } from '../../../application/ports/utxoQueries';
import type { Network } from '../../../domain/descriptor/types';
import { isDust } from '../../../domain/privacy/walletFindings';
import { countConfirmations, isImmatureCoinbase } from '../../../domain/transaction/confirmations';
import type { Utxo } from '../../../domain/transaction/types';
import { IS_REUSED_ADDRESS } from './addressItemSql';

export interface UtxoItemRow extends Utxo {
  readonly walletId: string;
  readonly walletLabel: string;
  readonly network: Network;
  readonly tipHeight: number;
  readonly isCoinbase: number;
  readonly isReused: number;
  readonly note: string | null;
}

export const UTXO_ITEM_COLUMNS = `
  u.wallet_id AS walletId, w.label AS walletLabel, w.network, w.tip_height AS tipHeight,
  u.txid, u.vout, u.address, u.value_sats AS valueSats, t.block_height AS blockHeight,
  t.is_coinbase AS isCoinbase, ${IS_REUSED_ADDRESS} AS isReused, n.text AS note`;

export const UTXO_ITEM_JOINS = `
  CROSS JOIN wallets w ON w.id = u.wallet_id
  CROSS JOIN transactions t ON t.wallet_id = u.wallet_id AND t.txid = u.txid
  CROSS JOIN addresses a ON a.wallet_id = u.wallet_id AND a.address = u.address
  LEFT JOIN notes n
    ON n.wallet_id = u.wallet_id AND n.ref_type = 'utxo' AND n.ref_id = u.txid || ':' || u.vout`;

export function toUtxoListItem(row: UtxoItemRow): UtxoListItem {
  const confirmationCount = countConfirmations(row.blockHeight, row.tipHeight);
  return {
    walletId: row.walletId,
    walletLabel: row.walletLabel,
    network: row.network,
    txid: row.txid,
    vout: row.vout,
    address: row.address,
    valueSats: row.valueSats,
    blockHeight: row.blockHeight,
    confirmationCount,
    isReused: row.isReused === 1,
    isDust: isDust(row.valueSats),
    isImmature: isImmatureCoinbase(row.isCoinbase === 1, confirmationCount),
    note: row.note,
  };
}
