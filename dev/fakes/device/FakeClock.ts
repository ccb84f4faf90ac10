import type { Clock } from '../../../src/core/application/ports/deviceServices';

/** Runs at the speed of the system clock, with an adjustable offset. */
export class FakeClock implements Clock {
  private offsetMs = 0;

  now(): number {
    return Date.now() + this.offsetMs;
  }

  setTime(unixMs: number): void {
    this.offsetMs = unixMs - Date.now();
  }

  advanceTime(durationMs: number): void {
    this.offsetMs += durationMs;
  }
}
