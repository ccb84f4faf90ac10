import type { TransactionListItem } from '../../../application/ports/activityQueries';
import type { Network } from '../../../domain/descriptor/types';
import {
  classifyTransaction,
  identifyFeePayer,
  type PeerShare,
} from '../../../domain/transaction/classifyTransaction';
import { countConfirmations, isImmatureCoinbase } from '../../../domain/transaction/confirmations';

export interface TransactionItemRow {
  readonly walletId: string;
  readonly walletLabel: string;
  readonly network: Network;
  readonly tipHeight: number;
  readonly txid: string;
  readonly blockHeight: number | null;
  readonly blockHash: string | null;
  readonly time: number;
  readonly netSats: number;
  readonly feeSats: number | null;
  readonly vsize: number;
  readonly isCoinbase: number;
  readonly inputCount: number;
  readonly ownInputCount: number;
  readonly note: string | null;
  /** A JSON array of `PeerShare`. */
  readonly peersJson: string;
}

/** CROSS JOIN fixes the join order, so that each peer is one primary key lookup. */
export const TRANSACTION_ITEM_COLUMNS = `
  t.wallet_id AS walletId, w.label AS walletLabel, w.network, w.tip_height AS tipHeight,
    t.txid, t.block_height AS blockHeight, b.hash AS blockHash,
    COALESCE(b.time * 1000, t.first_seen_at) AS time,
    t.net_sats AS netSats, t.fee_sats AS feeSats, t.vsize, t.is_coinbase AS isCoinbase,
    t.input_count AS inputCount, t.own_input_count AS ownInputCount, n.text AS note,
    (SELECT json_group_array(json_object(
        'walletLabel', peer_wallet.label,
        'netSats', peer.net_sats,
        'ownInputCount', peer.own_input_count))
      FROM wallets peer_wallet
      CROSS JOIN transactions peer ON peer.wallet_id = peer_wallet.id AND peer.txid = t.txid
      WHERE peer_wallet.id <> t.wallet_id) AS peersJson`;

export const TRANSACTION_ITEM_JOINS = `
  JOIN wallets w ON w.id = t.wallet_id
  LEFT JOIN blocks b ON b.wallet_id = t.wallet_id AND b.height = t.block_height
  LEFT JOIN notes n ON n.wallet_id = t.wallet_id AND n.ref_type = 'tx' AND n.ref_id = t.txid`;

/** Selects `TransactionItemRow`s. Append a WHERE clause on `t` (transactions). */
export const SELECT_TRANSACTION_ITEMS = `
  SELECT ${TRANSACTION_ITEM_COLUMNS} FROM transactions t ${TRANSACTION_ITEM_JOINS}`;

export function toTransactionListItem(row: TransactionItemRow): TransactionListItem {
  const totals = { ...row, isCoinbase: row.isCoinbase === 1 };
  const confirmationCount = countConfirmations(row.blockHeight, row.tipHeight);
  return {
    walletId: row.walletId,
    walletLabel: row.walletLabel,
    network: row.network,
    txid: row.txid,
    category: classifyTransaction(totals, JSON.parse(row.peersJson) as PeerShare[]),
    netSats: row.netSats,
    feeSats: row.feeSats,
    feePayer: identifyFeePayer(totals),
    blockHeight: row.blockHeight,
    confirmationCount,
    isImmature: isImmatureCoinbase(totals.isCoinbase, confirmationCount),
    blockHash: row.blockHash,
    vsize: row.vsize,
    time: row.time,
    note: row.note,
  };
}
