import type { Descriptor, DescriptorKey } from '../descriptor/types';

type ChainPaths = Pick<DescriptorKey, 'receivePath' | 'changePath'>;

export function replaceChainPaths(
  descriptor: Descriptor,
  getPaths: (key: DescriptorKey, keyIndex: number) => ChainPaths,
): Descriptor {
  if (descriptor.scriptType === 'multi') {
    const keys = descriptor.keys.map((key, keyIndex) => ({ ...key, ...getPaths(key, keyIndex) }));
    return { ...descriptor, keys };
  }
  const [key] = descriptor.keys;
  return { ...descriptor, keys: [{ ...key, ...getPaths(key, 0) }] };
}

/** True when a descriptor can name both paths with one multipath step. */
export function differInOneStep(first: readonly number[], second: readonly number[]): boolean {
  return (
    first.length === second.length &&
    first.filter((step, stepIndex) => step !== second[stepIndex]).length === 1
  );
}

/** Equal for descriptors with the same script and keys, whatever their paths and origins. */
export function identifyKeySet(descriptor: Descriptor): string {
  const keys = descriptor.keys.map(key => key.extendedPublicKey);
  return descriptor.scriptType === 'multi'
    ? [descriptor.wrapper, descriptor.threshold, descriptor.isSorted, ...keys].join()
    : [descriptor.scriptType, ...keys].join();
}
