import type { Clock } from './ports/deviceServices';

const TIME_SLICE_MS = 25;

/**
 * Runs CPU-bound tasks in order and yields to the event loop between time slices, so that touches
 * and rendering go on during long work. One instance serves the whole app.
 */
export class TaskScheduler {
  private lastTask: Promise<unknown> = Promise.resolve();
  private sliceStartMs = 0;

  constructor(private readonly clock: Clock) {}

  run<Result>(task: () => Result): Promise<Result> {
    const result = this.lastTask.then(() => this.yieldIfSliceEnded()).then(task);
    // The caller receives the rejection through `result`.
    this.lastTask = result.catch(() => undefined);
    return result;
  }

  async forEach<Item>(items: Iterable<Item>, task: (item: Item) => void): Promise<void> {
    for (const item of items) {
      if (this.hasSliceEnded()) {
        await this.run(() => task(item));
      } else {
        task(item);
      }
    }
  }

  /** Starts `task` for every item without waiting for earlier ones, and rejects with the first. */
  mapConcurrently<Item, Result>(
    items: Iterable<Item>,
    task: (item: Item) => Result | Promise<Result>,
  ): Promise<Result[]> {
    return new Promise((resolve, reject) => {
      const results: Promise<Result>[] = [];
      this.forEach(items, item => {
        const result = Promise.resolve(task(item));
        // A task can fail while later ones are still being started.
        result.catch(reject);
        results.push(result);
      })
        .then(() => Promise.all(results))
        .then(resolve, reject);
    });
  }

  private hasSliceEnded(): boolean {
    // The absolute value keeps a clock that was set back from producing an unbounded slice.
    return Math.abs(this.clock.now() - this.sliceStartMs) >= TIME_SLICE_MS;
  }

  private async yieldIfSliceEnded(): Promise<void> {
    if (this.hasSliceEnded()) {
      await new Promise<void>(resolve => setTimeout(resolve, 0));
      this.sliceStartMs = this.clock.now();
    }
  }
}
