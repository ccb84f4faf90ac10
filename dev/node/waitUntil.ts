import { setTimeout as delay } from 'node:timers/promises';

/** Polls `condition` until its result is truthy, and rejects after `timeoutMs`. */
export async function waitUntil(
  condition: () => unknown,
  { timeoutMs = 20_000, intervalMs = 5 } = {},
): Promise<void> {
  const deadlineMs = Date.now() + timeoutMs;
  while (!(await condition())) {
    if (Date.now() > deadlineMs) {
      throw new Error(`condition was not met within ${timeoutMs} ms: ${condition}`);
    }
    await delay(intervalMs);
  }
}
