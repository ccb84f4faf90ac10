const MAX_WINDOW_SIZE = 500;
/** A fully throttled ElectrumX answers one request in 2.5 s, and fails any that waits for 30 s. */
const MIN_WINDOW_SIZE = 8;
/** Above the 1 s for which ElectrumX buffers its output, and above the jitter of a Tor circuit. */
const MAX_QUEUEING_DELAY_MS = 3000;
/** Per response, so a round trip of slow responses halves the window. */
const WINDOW_SIZE_STEP = 0.5;
const OVERLOAD_DIVISOR = 4;

/**
 * Decides how many requests may be in flight. It reacts to the delay above the fastest response,
 * which is time in the server's queue, so a slow but steady network keeps the full window.
 */
export class RequestWindow {
  private size: number;
  private minLatencyMs = Infinity;

  /** Starts at the size that `previousWindow` reached on an earlier connection. */
  constructor(previousWindow?: RequestWindow) {
    this.size = previousWindow?.size ?? MAX_WINDOW_SIZE;
  }

  hasCapacity(inFlightCount: number): boolean {
    return inFlightCount < this.size;
  }

  recordLatency(latencyMs: number): void {
    // The latency is negative when the device's clock was set back.
    this.minLatencyMs = Math.max(0, Math.min(this.minLatencyMs, latencyMs));
    this.size =
      latencyMs - this.minLatencyMs > MAX_QUEUEING_DELAY_MS
        ? Math.max(MIN_WINDOW_SIZE, this.size - WINDOW_SIZE_STEP)
        : Math.min(MAX_WINDOW_SIZE, this.size + WINDOW_SIZE_STEP);
  }

  /** A failure with few requests in flight, such as a lost ping, says nothing about the size. */
  recordOverload(inFlightCount: number): void {
    if (inFlightCount > MIN_WINDOW_SIZE) {
      this.size = Math.max(MIN_WINDOW_SIZE, Math.min(this.size, inFlightCount / OVERLOAD_DIVISOR));
    }
  }
}
