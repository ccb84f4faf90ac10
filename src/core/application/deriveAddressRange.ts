import type { DerivedAddress } from '../domain/descriptor/types';
import type { TaskScheduler } from './TaskScheduler';

/** Derives `startIndex` up to but excluding `endIndex`, one scheduler task per address. */
export function deriveAddressRange(
  scheduler: TaskScheduler,
  deriveAddress: (index: number) => DerivedAddress,
  startIndex: number,
  endIndex: number,
): Promise<DerivedAddress[]> {
  return Promise.all(
    Array.from({ length: endIndex - startIndex }, (_, offset) =>
      scheduler.run(() => deriveAddress(startIndex + offset)),
    ),
  );
}
