import type { DerivedAddress } from '../../domain/descriptor/types';
import { AppError, hasErrorCode } from '../../domain/errors/AppError';
import { AddressLedger } from '../../domain/transaction/AddressLedger';
import { assertUtxosAgree } from '../../domain/transaction/consistency';
import { getBlockHeight, StatusHasher } from '../../domain/transaction/history';
import type { HistoryEntry, Transaction, Utxo } from '../../domain/transaction/types';
import type { UnspentOutput } from '../ports/chainSource';
import type { BlockTracker } from './BlockTracker';
import type { SyncContext } from './SyncContext';
import type { TransactionLoader } from './TransactionLoader';

const MAX_CROSS_CHECK_COUNT = 20;

export interface StatusResult {
  readonly status: string | null;
  /** Present when the status had to be computed from the history. */
  readonly history?: readonly HistoryEntry[];
}

export interface HistoryItem {
  readonly transaction: Transaction;
  readonly blockHeight: number | null;
}

/** The verified state of an address whose status differs from the stored one. */
export interface ChangedAddress {
  readonly address: DerivedAddress;
  readonly status: string | null;
  readonly items: readonly HistoryItem[];
  readonly receiveCount: number;
  readonly utxos: readonly Utxo[];
}

/** Asks the server about one address at a time, and verifies its answers. */
export class AddressChecker {
  constructor(
    private readonly context: SyncContext,
    private readonly transactionLoader: TransactionLoader,
    private readonly blockTracker: BlockTracker,
  ) {}

  /** Subscribes, or falls back to the history when the server takes no more subscriptions. */
  async fetchStatus({ scriptHash }: DerivedAddress): Promise<StatusResult> {
    const { source, signal, onAddressChange } = this.context;
    try {
      return { status: await source.subscribeScriptHash(scriptHash, onAddressChange, signal) };
    } catch (error) {
      if (!hasErrorCode(error, 'subscription_refused')) {
        throw error;
      }
      const history = await source.getHistory(scriptHash, signal);
      return { status: await this.computeStatus(history), history };
    }
  }

  /** A status that became null is verified too: Fulcrum reports null for a history past its limit. */
  async fetchChangedAddress(
    address: DerivedAddress,
    statusResult: StatusResult,
  ): Promise<ChangedAddress> {
    const [changedAddress, listedUtxos] = await Promise.all([
      this.fetchVerifiedHistory(address, statusResult),
      this.fetchCrossCheck(address, statusResult),
    ]);
    if (listedUtxos !== null) {
      await this.context.scheduler.run(() => assertUtxosAgree(changedAddress.utxos, listedUtxos));
    }
    return changedAddress;
  }

  private async fetchVerifiedHistory(
    address: DerivedAddress,
    { status, history: knownHistory }: StatusResult,
  ): Promise<ChangedAddress> {
    const { source, signal, scheduler } = this.context;
    const history = knownHistory ?? (await source.getHistory(address.scriptHash, signal));
    if (status !== null && history.length === 0) {
      throw new AppError(
        'history_incomplete',
        `${address.chain} address ${address.index} has a status but an empty history`,
      );
    }
    const blockHeights = history.map(getBlockHeight);
    const [transactions] = await Promise.all([
      this.transactionLoader.loadTransactions(history.map(entry => entry.txid)),
      scheduler.mapConcurrently(new Set(blockHeights), height =>
        height === null ? undefined : this.blockTracker.requireBlock(height),
      ),
    ]);
    const items = transactions.map((transaction, index) => ({
      transaction,
      blockHeight: blockHeights[index] ?? null,
    }));
    const ledger = new AddressLedger(address);
    await scheduler.forEach(items, item => ledger.addOutputs(item.transaction, item.blockHeight));
    await scheduler.forEach(items, item => ledger.addSpends(item.transaction));
    return {
      address,
      // The history can be newer than the announced status, and the stored status must describe it.
      status: knownHistory === undefined ? await this.computeStatus(history) : status,
      items,
      receiveCount: ledger.receiveCount,
      utxos: ledger.listUtxos(),
    };
  }

  /** Returns null for an address that is not cross-checked. */
  private async fetchCrossCheck(
    { scriptHash }: DerivedAddress,
    { status }: StatusResult,
  ): Promise<UnspentOutput[] | null> {
    const { source, signal, crossCheckedScriptHashes } = this.context;
    if (crossCheckedScriptHashes.size < MAX_CROSS_CHECK_COUNT) {
      crossCheckedScriptHashes.add(scriptHash);
    }
    if (!crossCheckedScriptHashes.has(scriptHash)) {
      return null;
    }
    try {
      return await source.listUnspent(scriptHash, signal);
    } catch (error) {
      // Servers limit UTXOs apart from history, so the history can still be complete.
      if (status !== null && hasErrorCode(error, 'history_too_large')) {
        return null;
      }
      throw error;
    }
  }

  private async computeStatus(history: readonly HistoryEntry[]): Promise<string | null> {
    const hasher = new StatusHasher();
    await this.context.scheduler.forEach(history, entry => hasher.addEntry(entry));
    return hasher.computeStatus();
  }
}
