import type { AddressChain } from '../../core/domain/descriptor/types';
import { formatInteger } from '../../shared/format/number';

export const CHAIN_NAMES: Readonly<Record<AddressChain, string>> = {
  receive: 'Receive',
  change: 'Change',
};

export function describeAddressUse(item: {
  readonly isWatched: boolean;
  readonly isUsed: boolean;
  readonly receiveCount: number;
}): string {
  if (!item.isWatched) {
    return 'Not watched';
  }
  if (!item.isUsed) {
    return 'Unused';
  }
  return `Received ${formatTimes(item.receiveCount)}`;
}

/** Returns "once", "twice" or "3 times". */
export function formatTimes(count: number): string {
  if (count === 1) {
    return 'once';
  }
  return count === 2 ? 'twice' : `${formatInteger(count)} times`;
}
