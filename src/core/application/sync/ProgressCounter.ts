import type { SyncProgress } from '../events';

type CountName = Exclude<keyof SyncProgress, 'phase'>;

export const INITIAL_PROGRESS: SyncProgress = {
  phase: 'connecting',
  checkedAddressCount: 0,
  totalAddressCount: 0,
  fetchedTransactionCount: 0,
  totalTransactionCount: 0,
};

/** Reports the progress of a sync until `signal` is aborted. */
export class ProgressCounter {
  private progress = INITIAL_PROGRESS;

  constructor(
    private readonly listener: (progress: SyncProgress) => void,
    private readonly signal: AbortSignal,
  ) {}

  setPhase(phase: SyncProgress['phase']): void {
    this.report({ ...this.progress, phase });
  }

  increment(countName: CountName, amount: number = 1): void {
    this.report({ ...this.progress, [countName]: this.progress[countName] + amount });
  }

  private report(progress: SyncProgress): void {
    this.progress = progress;
    if (!this.signal.aborted) {
      this.listener(progress);
    }
  }
}
