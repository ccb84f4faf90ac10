import { AppError } from '../../domain/errors/AppError';
import { assertSameNetwork } from '../../domain/transaction/blockHeader';
import { formatOutpoint } from '../../domain/transaction/outpoint';
import type { Outpoint, Transaction, TransactionOutput } from '../../domain/transaction/types';
import { computeFeeSats } from '../../domain/transaction/walletTransaction';
import type { AppEvents } from '../events';
import type {
  OutputsByOutpoint,
  TransactionDetail,
  TransactionRepository,
} from '../ports/transactionRepository';
import type { WalletRepository } from '../ports/walletRepository';
import type { ConnectionPool } from '../sync/ConnectionPool';
import type { TaskScheduler } from '../TaskScheduler';
import { decodeVerifiedTransaction } from './decodeVerifiedTransaction';

interface Dependencies {
  readonly transactionRepository: TransactionRepository;
  readonly walletRepository: Pick<WalletRepository, 'getWallet'>;
  readonly connectionPool: Pick<ConnectionPool, 'getConnection'>;
  readonly scheduler: TaskScheduler;
  readonly events: AppEvents;
}

export class TransactionService {
  constructor(private readonly dependencies: Dependencies) {}

  /** Reads stored data only. Returns null for a transaction that was replaced or dropped. */
  findTransaction(walletId: string, txid: string): Promise<TransactionDetail | null> {
    return this.dependencies.transactionRepository.findTransaction(walletId, txid);
  }

  /**
   * Stores the unknown input values and the fee. The server is asked only for the parents that no
   * wallet has stored. After a failure the values found so far are kept, so a retry asks for less.
   */
  async resolveInputs(walletId: string, txid: string, signal: AbortSignal): Promise<void> {
    const transaction = await this.findTransaction(walletId, txid);
    const outpoints = transaction ? listUnresolvedOutpoints(transaction) : [];
    if (!transaction || outpoints.length === 0) {
      return;
    }
    const outputs = new Map(
      await this.dependencies.transactionRepository.findStoredOutputs(outpoints),
    );
    const missingOutpoints = outpoints.filter(outpoint => !outputs.has(formatOutpoint(outpoint)));
    try {
      if (missingOutpoints.length > 0) {
        await this.fetchOutputs(walletId, missingOutpoints, outputs, signal);
      }
    } finally {
      await this.saveOutputs(walletId, transaction, outputs);
    }
  }

  /** Adds to `outputs`. Rejects with the first failure, after every request has ended. */
  private async fetchOutputs(
    walletId: string,
    outpoints: readonly Outpoint[],
    outputs: Map<string, TransactionOutput>,
    signal: AbortSignal,
  ): Promise<void> {
    const { walletRepository, connectionPool, scheduler } = this.dependencies;
    const wallet = await walletRepository.getWallet(walletId);
    const source = await connectionPool.getConnection(walletId);
    assertSameNetwork(source.genesisHash, wallet.network);
    const parentTxids = [...new Set(outpoints.map(outpoint => outpoint.txid))];
    const requests = parentTxids.map(async parentTxid => {
      const rawHex = await source.getTx(parentTxid, signal);
      const parent = await decodeVerifiedTransaction(parentTxid, rawHex, scheduler, signal);
      for (const outpoint of outpoints.filter(({ txid }) => txid === parentTxid)) {
        outputs.set(formatOutpoint(outpoint), getOutput(parent, outpoint.vout));
      }
    });
    await Promise.allSettled(requests);
    await Promise.all(requests);
  }

  private async saveOutputs(
    walletId: string,
    transaction: Transaction,
    outputs: OutputsByOutpoint,
  ): Promise<void> {
    if (outputs.size === 0) {
      return;
    }
    const inputs = transaction.inputs.map(({ outpoint, previousOutput }) => ({
      outpoint,
      previousOutput: previousOutput ?? outputs.get(formatOutpoint(outpoint)) ?? null,
    }));
    const resolved = { ...transaction, inputs };
    const { transactionRepository, events } = this.dependencies;
    await transactionRepository.savePreviousOutputs(walletId, resolved, computeFeeSats(resolved));
    events.emit('dataChanged');
  }
}

/** Empty for a coinbase transaction, which has no inputs. */
function listUnresolvedOutpoints({ inputs }: Transaction): Outpoint[] {
  return inputs.filter(input => input.previousOutput === null).map(input => input.outpoint);
}

function getOutput(parent: Transaction, vout: number): TransactionOutput {
  const output = parent.outputs[vout];
  if (!output) {
    throw new AppError(
      'transaction_invalid',
      `vout must be below the parent's output count ${parent.outputs.length}, received ${vout}`,
    );
  }
  return output;
}
