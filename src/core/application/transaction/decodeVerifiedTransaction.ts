import { decodeTransaction, verifyTransaction } from '../../domain/transaction/decodeTransaction';
import type { Transaction } from '../../domain/transaction/types';
import { assertNotAborted } from '../abort';
import type { TaskScheduler } from '../TaskScheduler';

/** Two tasks, because for a large transaction on Hermes each step alone outlasts a time slice. */
export async function decodeVerifiedTransaction(
  txid: string,
  rawHex: string,
  scheduler: TaskScheduler,
  signal: AbortSignal,
): Promise<Transaction> {
  const unverified = await scheduler.run(() => {
    assertNotAborted(signal);
    return decodeTransaction(rawHex);
  });
  return scheduler.run(() => verifyTransaction(txid, unverified));
}
