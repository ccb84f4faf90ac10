/** Concurrent tasks that one loop adds to and waits on. The first failure ends the wait. */
export class TaskGroup {
  private pendingCount = 0;
  private readonly errors: unknown[] = [];
  private resolveWait: (() => void) | null = null;

  /** True when every task has succeeded. */
  get isFinished(): boolean {
    return this.pendingCount === 0 && !this.hasFailed;
  }

  get hasFailed(): boolean {
    return this.errors.length > 0;
  }

  add(task: Promise<void>): void {
    this.pendingCount += 1;
    void task
      .catch(error => this.errors.push(error))
      .then(() => {
        this.pendingCount -= 1;
        this.signalProgress();
      });
  }

  signalProgress(): void {
    this.resolveWait?.();
  }

  /** Resolves when a task ends or signals progress, and rejects with the first failure. */
  async waitForProgress(): Promise<void> {
    if (!this.hasFailed) {
      await new Promise<void>(resolve => {
        this.resolveWait = resolve;
      });
    }
    if (this.hasFailed) {
      throw this.errors[0];
    }
  }
}
