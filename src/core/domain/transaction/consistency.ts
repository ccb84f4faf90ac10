import { AppError } from '../errors/AppError';
import { formatOutpoint } from './outpoint';
import type { Outpoint, Transaction, WalletTransaction } from './types';
import { collectOwnAddresses } from './walletTransaction';

/** The statement, by the history of `address`, that a transaction exists at `blockHeight`. */
export interface HistoryListing {
  readonly address: string;
  readonly blockHeight: number | null;
}

type ValuedOutpoint = Outpoint & { readonly valueSats: number };

/** Every address that a transaction touches must list it, and all at the same height. */
export function assertListingsAgree(
  transaction: WalletTransaction,
  listings: readonly HistoryListing[],
): void {
  const { txid, blockHeight, inputs, outputs } = transaction;
  if (listings.some(listing => listing.blockHeight !== blockHeight)) {
    throw new AppError('history_inconsistent', `histories list txid ${txid} at different heights`);
  }
  const listingAddresses = new Set(listings.map(listing => listing.address));
  for (const address of collectOwnAddresses([...inputs, ...outputs])) {
    if (!listingAddresses.has(address)) {
      throw new AppError('history_incomplete', `a history omits txid ${txid}, which touches it`);
    }
  }
}

/** Compares the UTXOs computed from an address's history with the server's own list. */
export function assertUtxosAgree(
  computedUtxos: readonly ValuedOutpoint[],
  listedUtxos: readonly ValuedOutpoint[],
): void {
  const computedValues = new Map(computedUtxos.map(utxo => [formatOutpoint(utxo), utxo.valueSats]));
  for (const utxo of listedUtxos) {
    const outpoint = formatOutpoint(utxo);
    const computedSats = computedValues.get(outpoint);
    if (computedSats !== utxo.valueSats) {
      throw new AppError(
        computedSats === undefined ? 'history_incomplete' : 'history_inconsistent',
        `listunspent has ${outpoint}, which the history does not confirm`,
      );
    }
  }
  if (computedUtxos.length !== listedUtxos.length) {
    throw new AppError(
      'history_inconsistent',
      `the history gives ${computedUtxos.length} UTXOs, listunspent ${listedUtxos.length}`,
    );
  }
}

/** Records the inputs of `transaction` in `spentOutpoints`, and throws on a double spend. */
export function recordSpends(spentOutpoints: Set<string>, { inputs }: Transaction): void {
  for (const input of inputs) {
    const outpoint = formatOutpoint(input.outpoint);
    if (spentOutpoints.has(outpoint)) {
      throw new AppError('history_inconsistent', `two transactions spend ${outpoint}`);
    }
    spentOutpoints.add(outpoint);
  }
}
