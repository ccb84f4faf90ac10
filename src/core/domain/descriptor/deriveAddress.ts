import { toHex } from '@exodus/bytes/hex.js';
import { computeScriptHash } from '../transaction/hashes';
import { encodeAddress } from './addressEncoding';
import { deriveChildNode, deriveNodeAtPath, type PublicNode } from './childKey';
import { isHardened } from './derivationPath';
import { buildMultisigScript, buildSingleKeyScript } from './outputScript';
import type { AddressChain, DerivedAddress, Descriptor, DescriptorKey } from './types';

export function listChains(descriptor: Descriptor): AddressChain[] {
  return descriptor.keys.every(key => key.changePath !== null)
    ? ['receive', 'change']
    : ['receive'];
}

function deriveChainNode(key: DescriptorKey, chain: AddressChain): PublicNode {
  const path = chain === 'receive' ? key.receivePath : key.changePath;
  if (path === null) {
    throw new RangeError('chain must be "receive" for a descriptor with no change chain');
  }
  return deriveNodeAtPath(key.extendedPublicKey, path);
}

function createScriptDeriver(
  descriptor: Descriptor,
  chain: AddressChain,
): (index: number) => Uint8Array {
  if (descriptor.scriptType === 'multi') {
    const chainNodes = descriptor.keys.map(key => deriveChainNode(key, chain));
    return index =>
      buildMultisigScript(
        descriptor,
        chainNodes.map(node => deriveChildNode(node, index)),
      );
  }
  const chainNode = deriveChainNode(descriptor.keys[0], chain);
  return index => buildSingleKeyScript(descriptor.scriptType, deriveChildNode(chainNode, index));
}

/** Derives the chain's nodes once, so that each address costs one step per key. */
export function createAddressDeriver(
  descriptor: Descriptor,
  chain: AddressChain,
): (index: number) => DerivedAddress {
  const deriveScript = createScriptDeriver(descriptor, chain);
  return index => {
    if (!Number.isInteger(index) || index < 0 || isHardened(index)) {
      throw new RangeError(`index must be an integer in 0..2^31-1, received ${index}`);
    }
    const scriptBytes = deriveScript(index);
    const script = toHex(scriptBytes);
    const address = encodeAddress(script, descriptor.network);
    if (address === null) {
      throw new Error(`script of type ${descriptor.scriptType} has no address encoding`);
    }
    return { chain, index, address, script, scriptHash: computeScriptHash(scriptBytes) };
  };
}

/** For several addresses of one chain, `createAddressDeriver` is at least twice as fast. */
export function deriveAddressAtIndex(
  descriptor: Descriptor,
  chain: AddressChain,
  index: number,
): DerivedAddress {
  return createAddressDeriver(descriptor, chain)(index);
}
