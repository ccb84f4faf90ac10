import type { DerivedAddress } from '../../domain/descriptor/types';
import { AppError } from '../../domain/errors/AppError';
import {
  findAddressReuse,
  findMergedInputs,
  findRoundPayment,
} from '../../domain/privacy/walletFindings';
import { computeBalance } from '../../domain/transaction/balance';
import {
  assertListingsAgree,
  recordSpends,
  type HistoryListing,
} from '../../domain/transaction/consistency';
import type { Outpoint, Transaction } from '../../domain/transaction/types';
import {
  collectOwnAddresses,
  isOwn,
  toWalletTransaction,
  type WalletLookups,
} from '../../domain/transaction/walletTransaction';
import type { AddressUpdate, TransactionUpdate, WalletUpdate } from '../ports/syncRepository';
import type { ChangedAddress } from './AddressChecker';
import type { SyncContext } from './SyncContext';
import type { TransactionLoader } from './TransactionLoader';

export type WalletChanges = Pick<WalletUpdate, 'addresses' | 'transactions' | 'removedTxids'>;

export interface WalletScan {
  readonly scannedAddresses: readonly DerivedAddress[];
  readonly changedAddresses: readonly ChangedAddress[];
  readonly tipHeight: number;
}

/** A transaction that a changed address lists now or listed before. */
interface AffectedTransaction {
  readonly transaction: Transaction;
  /** Empty when no address lists the transaction any more. */
  readonly listings: HistoryListing[];
}

type AffectedTransactions = ReadonlyMap<string, AffectedTransaction>;

/**
 * Recomputes the changed addresses and the transactions that touch them, and checks them against
 * the rest of the stored wallet. Nothing else can have changed, so nothing else is loaded.
 */
export async function computeWalletChanges(
  context: SyncContext,
  loader: TransactionLoader,
  scan: WalletScan,
): Promise<WalletChanges> {
  const affected = await collectAffectedTransactions(context, loader, scan.changedAddresses);
  await assertUnaffectedBelowTip(context, affected, scan.tipHeight);
  if (affected.size === 0) {
    return { addresses: [], transactions: [], removedTxids: [] };
  }
  const outpoints = await collectOutpointsWithoutConflict(context, affected);
  const lookups = await createLookups(context, loader, affected, outpoints, scan.scannedAddresses);

  const transactions: TransactionUpdate[] = [];
  const removedTxids: string[] = [];
  const ownFundedTxids = new Set<string>();
  await context.scheduler.forEach(affected.values(), ({ transaction, listings }) => {
    const [firstListing] = listings;
    if (firstListing === undefined) {
      removedTxids.push(transaction.txid);
      return;
    }
    const updated = toWalletTransaction(transaction, firstListing.blockHeight, lookups);
    assertListingsAgree(updated, listings);
    transactions.push({
      ...updated,
      findings: [...findMergedInputs(updated), ...findRoundPayment(updated)],
    });
    if (updated.inputs.some(isOwn)) {
      ownFundedTxids.add(updated.txid);
    }
  });

  const addresses: AddressUpdate[] = [];
  await context.scheduler.forEach(
    scan.changedAddresses,
    ({ address, status, receiveCount, utxos }) => {
      const balance = computeBalance(utxos, txid => ownFundedTxids.has(txid));
      const findings = findAddressReuse(address.address, receiveCount);
      addresses.push({ ...address, status, receiveCount, utxos, balance, findings });
    },
  );
  return { addresses, transactions, removedTxids };
}

async function collectAffectedTransactions(
  { repository, wallet, scheduler }: SyncContext,
  loader: TransactionLoader,
  changedAddresses: readonly ChangedAddress[],
): Promise<AffectedTransactions> {
  const affected = new Map<string, AffectedTransaction>();
  if (changedAddresses.length === 0) {
    return affected;
  }
  const getListings = (transaction: Transaction): HistoryListing[] => {
    const entry = affected.get(transaction.txid) ?? { transaction, listings: [] };
    affected.set(transaction.txid, entry);
    return entry.listings;
  };

  const changed = new Set<string>();
  await scheduler.forEach(changedAddresses, ({ address: { address }, items }) => {
    changed.add(address);
    items.forEach(item =>
      getListings(item.transaction).push({ address, blockHeight: item.blockHeight }),
    );
  });

  // An unchanged address still lists its stored transactions at their stored heights.
  const previousTxids = await repository.loadTxidsOfAddresses(wallet.id, Array.from(changed));
  const storedTransactions = await loader.loadStoredTransactions(new Set(previousTxids));
  await scheduler.forEach(storedTransactions.values(), stored => {
    const listings = getListings(stored);
    for (const address of collectOwnAddresses([...stored.inputs, ...stored.outputs])) {
      if (!changed.has(address)) {
        listings.push({ address, blockHeight: stored.blockHeight });
      }
    }
  });
  return affected;
}

/** After a reorg to a shorter chain, the tip notification can precede those of the addresses. */
async function assertUnaffectedBelowTip(
  { repository, wallet }: SyncContext,
  affected: AffectedTransactions,
  tipHeight: number,
): Promise<void> {
  const txids = await repository.loadTxidsAboveHeight(wallet.id, tipHeight);
  const txid = txids.find(candidate => !affected.has(candidate));
  if (txid !== undefined) {
    throw new AppError('history_inconsistent', `txid ${txid} is above tipHeight ${tipHeight}`);
  }
}

/** Returns the outpoints that the remaining transactions spend, and rejects a double spend. */
async function collectOutpointsWithoutConflict(
  { repository, wallet, scheduler }: SyncContext,
  affected: AffectedTransactions,
): Promise<Outpoint[]> {
  const spentOutpoints = new Set<string>();
  const outpoints: Outpoint[] = [];
  await scheduler.forEach(affected.values(), ({ transaction, listings }) => {
    if (listings.length > 0) {
      recordSpends(spentOutpoints, transaction);
      transaction.inputs.forEach(input => outpoints.push(input.outpoint));
    }
  });
  const spenderTxids = await repository.loadSpenderTxids(wallet.id, outpoints);
  const conflictingTxid = spenderTxids.find(txid => !affected.has(txid));
  if (conflictingTxid !== undefined) {
    throw new AppError(
      'history_inconsistent',
      `a new transaction conflicts with txid ${conflictingTxid}`,
    );
  }
  return outpoints;
}

async function createLookups(
  { scheduler }: SyncContext,
  loader: TransactionLoader,
  affected: AffectedTransactions,
  spentOutpoints: readonly Outpoint[],
  addresses: readonly DerivedAddress[],
): Promise<WalletLookups> {
  const addressesByScript = new Map<string, string>();
  await scheduler.forEach(addresses, ({ script, address }) =>
    addressesByScript.set(script, address),
  );
  const storedParents = await loader.loadStoredTransactions(
    new Set(spentOutpoints.map(outpoint => outpoint.txid)),
  );
  return {
    findOwnAddress: script => addressesByScript.get(script) ?? null,
    findOutput: ({ txid, vout }) =>
      (affected.get(txid)?.transaction ?? storedParents.get(txid))?.outputs[vout] ?? null,
  };
}
