import type { Transaction, WalletTransaction } from '../../domain/transaction/types';
import { decodeVerifiedTransaction } from '../transaction/decodeVerifiedTransaction';
import type { SyncContext } from './SyncContext';

interface LocalIndex {
  readonly storedTxids: ReadonlySet<string>;
  readonly checkpointHexByTxid: ReadonlyMap<string, string>;
}

/** Provides each transaction once: from the database, else a checkpoint, else the server. */
export class TransactionLoader {
  private readonly storedTransactions = new Map<string, WalletTransaction>();
  private readonly newTransactions = new Map<string, Promise<Transaction>>();
  private localIndex: Promise<LocalIndex> | null = null;

  constructor(private readonly context: SyncContext) {}

  /** Returns the transactions in the order of `txids`. */
  async loadTransactions(txids: readonly string[]): Promise<Transaction[]> {
    const storedTransactions = await this.loadStoredTransactions(txids);
    const { checkpointHexByTxid } = await this.getLocalIndex();
    return this.context.scheduler.mapConcurrently(
      txids,
      txid =>
        storedTransactions.get(txid) ??
        this.loadNewTransaction(txid, checkpointHexByTxid.get(txid)),
    );
  }

  /** Returns every stored transaction loaded so far, which includes those among `txids`. */
  async loadStoredTransactions(
    txids: Iterable<string>,
  ): Promise<ReadonlyMap<string, WalletTransaction>> {
    const { repository, wallet, scheduler } = this.context;
    const { storedTxids } = await this.getLocalIndex();
    const missingTxids: string[] = [];
    await scheduler.forEach(txids, txid => {
      if (storedTxids.has(txid) && !this.storedTransactions.has(txid)) {
        missingTxids.push(txid);
      }
    });
    for (const transaction of await repository.loadTransactions(wallet.id, missingTxids)) {
      this.storedTransactions.set(transaction.txid, transaction);
    }
    return this.storedTransactions;
  }

  /** Loaded on first use, since a refresh without changes needs no transaction. */
  private getLocalIndex(): Promise<LocalIndex> {
    this.localIndex ??= this.loadLocalIndex();
    return this.localIndex;
  }

  private async loadLocalIndex(): Promise<LocalIndex> {
    const { repository, wallet } = this.context;
    const storedTxids = await repository.loadTxids(wallet.id);
    const checkpointTransactions = await repository.loadCheckpointTransactions(wallet.id);
    return {
      storedTxids,
      checkpointHexByTxid: new Map(
        checkpointTransactions.map(({ txid, rawHex }) => [txid, rawHex]),
      ),
    };
  }

  private loadNewTransaction(
    txid: string,
    checkpointHex: string | undefined,
  ): Promise<Transaction> {
    let transaction = this.newTransactions.get(txid);
    if (transaction === undefined) {
      transaction = this.decodeNewTransaction(txid, checkpointHex);
      this.newTransactions.set(txid, transaction);
    }
    return transaction;
  }

  private async decodeNewTransaction(
    txid: string,
    checkpointHex: string | undefined,
  ): Promise<Transaction> {
    const { source, signal, scheduler, checkpoint, progress } = this.context;
    progress.increment('totalTransactionCount');
    const rawHex = checkpointHex ?? (await source.getTx(txid, signal));
    const transaction = await decodeVerifiedTransaction(txid, rawHex, scheduler, signal);
    if (checkpointHex === undefined) {
      checkpoint.addRawTransaction({ txid, rawHex });
    }
    progress.increment('fetchedTransactionCount');
    return transaction;
  }
}
