import type { SqlRow } from '../../../application/ports/storage';
import type { AddressUpdate } from '../../../application/ports/syncRepository';
import type { DerivedAddress } from '../../../domain/descriptor/types';
import { formatOutpoint } from '../../../domain/transaction/outpoint';
import type { SqlExecutor } from '../Database';
import { IN_LIST, splitIntoChunks, toListParameter, upsertRows } from '../sqlHelpers';
import { replaceFindings } from './findingWrites';

const ADDRESS_KEY = ['wallet_id', 'chain', 'address_index'];

/** Inserts the addresses that are missing, and sets `extraColumns` on all of them. */
export async function upsertAddresses(
  executor: SqlExecutor,
  walletId: string,
  addresses: readonly DerivedAddress[],
  extraColumns: SqlRow = {},
): Promise<void> {
  for (const chunk of splitIntoChunks(addresses)) {
    const rows = chunk.map(address => ({ ...toAddressRow(walletId, address), ...extraColumns }));
    await upsertRows(executor, 'addresses', ADDRESS_KEY, rows);
  }
}

export async function writeAddressStates(
  executor: SqlExecutor,
  walletId: string,
  updates: readonly AddressUpdate[],
  syncedAt: number,
): Promise<void> {
  const addressRows = updates.map(update => ({
    ...toAddressRow(walletId, update),
    status: update.status,
    // An address changes only by gaining a history or by having had one.
    was_used: 1,
    receive_count: update.receiveCount,
    confirmed_sats: update.balance.confirmedSats,
    pending_sats: update.balance.pendingSats,
    pending_change_sats: update.balance.pendingChangeSats,
  }));
  await upsertRows(executor, 'addresses', ADDRESS_KEY, addressRows);

  const addresses = updates.map(update => update.address);
  const utxos = updates.flatMap(update => update.utxos);
  await executor.execute(
    `DELETE FROM utxos INDEXED BY utxos_by_address
     WHERE wallet_id = ? AND address IN ${IN_LIST} AND txid || ':' || vout NOT IN ${IN_LIST}`,
    [walletId, toListParameter(addresses), toListParameter(utxos.map(formatOutpoint))],
  );
  const utxoRows = utxos.map(utxo => ({
    wallet_id: walletId,
    txid: utxo.txid,
    vout: utxo.vout,
    address: utxo.address,
    value_sats: utxo.valueSats,
    block_height: utxo.blockHeight,
  }));
  await upsertRows(executor, 'utxos', ['wallet_id', 'txid', 'vout'], utxoRows);

  const findings = updates.flatMap(update => update.findings);
  await replaceFindings(executor, walletId, addresses, findings, syncedAt);
}

function toAddressRow(walletId: string, address: DerivedAddress): SqlRow {
  return {
    wallet_id: walletId,
    chain: address.chain,
    address_index: address.index,
    address: address.address,
    script: address.script,
    script_hash: address.scriptHash,
  };
}
