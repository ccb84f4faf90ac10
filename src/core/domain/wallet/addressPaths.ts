import type { AddressChain, Descriptor } from '../descriptor/types';

export interface AddressPath {
  /** BIP-32 child numbers. */
  readonly steps: readonly number[];
  /** False for a key without an origin, where `steps` start at the extended public key. */
  readonly isFromMaster: boolean;
}

/** Returns the derivation path of an address under each key of `descriptor`. */
export function listAddressPaths(
  descriptor: Descriptor,
  chain: AddressChain,
  index: number,
): AddressPath[] {
  return descriptor.keys.map(({ origin, receivePath, changePath }) => {
    const chainSteps = chain === 'receive' ? receivePath : (changePath ?? []);
    return {
      steps: [...(origin?.path ?? []), ...chainSteps, index],
      isFromMaster: origin !== null,
    };
  });
}
