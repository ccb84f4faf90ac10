import type { Clock } from '../ports/deviceServices';

const RETRY_DELAYS_MS = [2_000, 5_000, 10_000, 20_000, 40_000, 60_000];
/** A failure this long after the previous one starts the delays from the beginning. */
const RETRY_RESET_MS = 300_000;
/** The running sync, the requested one and a follow-up. A server can notify without end. */
const MAX_AWAITED_SYNC_COUNT = 3;

/** Runs one wallet's syncs one at a time. Requests during a sync add up to one further sync. */
export class SyncLoop {
  private isRunning = false;
  private currentSync: Promise<void> = Promise.resolve();
  private abortController = new AbortController();
  private isRequested = false;
  private retryTimer: ReturnType<typeof setTimeout> | null = null;
  private retryCount = 0;
  private lastFailureAt = 0;

  /** `runSync` must not reject. */
  constructor(
    private readonly runSync: (signal: AbortSignal) => Promise<void>,
    private readonly clock: Clock,
  ) {}

  /** Resolves after a sync that started no earlier than this call. */
  async requestSync(): Promise<void> {
    this.isRequested = true;
    if (!this.isRunning) {
      void this.runWhileRequested();
    }
    for (let count = 0; this.isRunning && count < MAX_AWAITED_SYNC_COUNT; count += 1) {
      await this.currentSync;
    }
  }

  /** Schedules a sync with backoff. After the last delay it waits for `resetRetries`. */
  scheduleRetry(): void {
    if (this.retryTimer !== null) {
      return;
    }
    if (this.clock.now() - this.lastFailureAt > RETRY_RESET_MS) {
      this.retryCount = 0;
    }
    this.lastFailureAt = this.clock.now();
    const delayMs = RETRY_DELAYS_MS[this.retryCount];
    if (delayMs !== undefined) {
      this.retryCount += 1;
      this.retryTimer = setTimeout(() => this.requestSync(), delayMs);
    }
  }

  cancelRetry(): void {
    if (this.retryTimer !== null) {
      clearTimeout(this.retryTimer);
      this.retryTimer = null;
    }
  }

  resetRetries(): void {
    this.retryCount = 0;
  }

  /** Aborts the running sync, and resolves when it can no longer write to the database. */
  stop(): Promise<void> {
    this.isRequested = false;
    this.cancelRetry();
    this.abortController.abort();
    return this.currentSync;
  }

  private async runWhileRequested(): Promise<void> {
    this.isRunning = true;
    while (this.isRequested) {
      this.isRequested = false;
      this.cancelRetry();
      this.abortController = new AbortController();
      this.currentSync = this.runSync(this.abortController.signal);
      await this.currentSync;
    }
    this.isRunning = false;
  }
}
