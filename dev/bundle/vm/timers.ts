/** Timers that respect `delayMs`. The VM's own `setTimeout` only appends to the task queue. */
const enqueueTask = globalThis.setTimeout;

const activeTimerIds = new Set<number>();
let lastTimerId = 0;

export function setTimeout(callback: () => void, delayMs = 0): number {
  const timerId = ++lastTimerId;
  const dueTimeMs = Date.now() + delayMs;

  function pollTimer(): void {
    if (!activeTimerIds.has(timerId)) {
      return;
    }
    if (Date.now() < dueTimeMs) {
      enqueueTask(pollTimer);
      return;
    }
    activeTimerIds.delete(timerId);
    callback();
  }

  activeTimerIds.add(timerId);
  enqueueTask(pollTimer);
  return timerId;
}

export function clearTimeout(timerId: number): void {
  activeTimerIds.delete(timerId);
}
