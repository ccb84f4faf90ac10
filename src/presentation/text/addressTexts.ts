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
  return item.receiveCount === 1
    ? 'Received once'
    : `Received ${formatInteger(item.receiveCount)} times`;
}
