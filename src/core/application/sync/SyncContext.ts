import type { Wallet } from '../../domain/wallet/types';
import type { ChainSource } from '../ports/chainSource';
import type { SyncRepository } from '../ports/syncRepository';
import type { TaskScheduler } from '../TaskScheduler';
import type { CheckpointWriter } from './CheckpointWriter';
import type { ProgressCounter } from './ProgressCounter';

/** What the parts of one attempt to sync one wallet share. */
export interface SyncContext {
  readonly wallet: Wallet;
  readonly source: ChainSource;
  readonly repository: SyncRepository;
  readonly scheduler: TaskScheduler;
  readonly checkpoint: CheckpointWriter;
  readonly progress: ProgressCounter;
  /** Aborted when the attempt fails or is cancelled, so that its queued requests are not sent. */
  readonly signal: AbortSignal;
  /** Called by the server's notification that one of the wallet's addresses changed. */
  readonly onAddressChange: () => void;
  /** Kept across the retry, so that an address that failed the cross-check is checked again. */
  readonly crossCheckedScriptHashes: Set<string>;
}
