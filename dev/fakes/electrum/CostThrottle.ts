const SOFT_LIMIT = 1_000;
const HARD_LIMIT = 10_000;
const DECAY_PER_SECOND = 1;
const BYTES_PER_COST_UNIT = 5_000;
const ERROR_COST = 100;
const DEFAULT_COST = 0.1;
const MAX_CONCURRENCY = 10;
const MAX_DELAY_MS = 2_500;
const QUEUE_TIMEOUT_MS = 30_000;

const COSTS_BY_METHOD: Record<string, number> = {
  'blockchain.scripthash.subscribe': 0.3,
  'blockchain.scripthash.get_history': 0.45,
  'blockchain.scripthash.listunspent': 1,
  'blockchain.transaction.get': 1,
  'blockchain.transaction.get_merkle': 1.75,
  'blockchain.block.header': 0.25,
};

export type Admission = 'admitted' | 'timed_out' | 'over_hard_limit';

interface QueuedRequest {
  readonly queuedAtMs: number;
  readonly handle: (admission: Admission) => void;
}

/**
 * ElectrumX's default cost model for one session. Between the soft and the hard limit, each
 * request is delayed and fewer run at once, both in proportion to the cost.
 */
export class CostThrottle {
  private cost = 0;
  private lastDecayAtMs = Date.now();
  private readonly queue: QueuedRequest[] = [];
  private readonly timers = new Set<ReturnType<typeof setTimeout>>();

  /** Calls `handle` at once while the cost is below the soft limit. */
  scheduleRequest(handle: QueuedRequest['handle']): void {
    this.queue.push({ queuedAtMs: Date.now(), handle });
    this.startQueuedRequests();
  }

  chargeRequest(method: string, byteCount: number, isError: boolean): void {
    this.cost += COSTS_BY_METHOD[method] ?? DEFAULT_COST;
    this.cost += byteCount / BYTES_PER_COST_UNIT + (isError ? ERROR_COST : 0);
  }

  cancelRequests(): void {
    this.queue.length = 0;
    this.timers.forEach(clearTimeout);
  }

  private startQueuedRequests(): void {
    for (;;) {
      const load = this.computeLoad();
      const concurrency = Math.max(1, Math.ceil(MAX_CONCURRENCY * (1 - load)));
      const request = this.timers.size < concurrency ? this.queue.shift() : undefined;
      if (request === undefined) {
        return;
      }
      if (load >= 1) {
        request.handle('over_hard_limit');
      } else if (Date.now() - request.queuedAtMs > QUEUE_TIMEOUT_MS) {
        request.handle('timed_out');
      } else if (load <= 0) {
        request.handle('admitted');
      } else {
        this.delayRequest(request, load * MAX_DELAY_MS);
      }
    }
  }

  private delayRequest(request: QueuedRequest, delayMs: number): void {
    const timer = setTimeout(() => {
      this.timers.delete(timer);
      request.handle('admitted');
      this.startQueuedRequests();
    }, delayMs);
    this.timers.add(timer);
  }

  /** Returns 0 at the soft limit and 1 at the hard limit. */
  private computeLoad(): number {
    const elapsedSeconds = (Date.now() - this.lastDecayAtMs) / 1000;
    this.lastDecayAtMs = Date.now();
    this.cost = Math.max(0, this.cost - elapsedSeconds * DECAY_PER_SECOND);
    return (this.cost - SOFT_LIMIT) / (HARD_LIMIT - SOFT_LIMIT);
  }
}
