import { schnorr } from '@noble/curves/secp256k1.js';
import { sha256 } from '@noble/hashes/sha2.js';
import { Script } from '@scure/btc-signer/script.js';
import { compareBytes, hash160 } from '@scure/btc-signer/utils.js';
import { addTweak, encodeXCoordinate, hasEvenY, type PublicNode } from './childKey';
import type { MultisigDescriptor, SingleKeyScriptType } from './types';

// These use `Script` and not the library's payment functions, which decompress every key again.

function wrapInP2sh(redeemScript: Uint8Array): Uint8Array {
  return Script.encode(['HASH160', hash160(redeemScript), 'EQUAL']);
}

function wrapInP2wsh(witnessScript: Uint8Array): Uint8Array {
  return Script.encode([0, sha256(witnessScript)]);
}

/** BIP-86: the internal key, with an even Y, is tweaked by its own hash. */
function computeTaprootOutputKey({ point }: PublicNode): Uint8Array {
  const tweak = schnorr.utils.taggedHash('TapTweak', encodeXCoordinate(point));
  return encodeXCoordinate(addTweak(hasEvenY(point) ? point : point.negate(), tweak));
}

export function buildSingleKeyScript(
  scriptType: SingleKeyScriptType,
  node: PublicNode,
): Uint8Array {
  switch (scriptType) {
    case 'p2pkh':
      return Script.encode(['DUP', 'HASH160', hash160(node.publicKey), 'EQUALVERIFY', 'CHECKSIG']);
    case 'p2wpkh':
      return Script.encode([0, hash160(node.publicKey)]);
    case 'p2sh-p2wpkh':
      return wrapInP2sh(buildSingleKeyScript('p2wpkh', node));
    case 'p2tr':
      return Script.encode([1, computeTaprootOutputKey(node)]);
  }
}

export function buildMultisigScript(
  { wrapper, threshold, isSorted }: MultisigDescriptor,
  nodes: readonly PublicNode[],
): Uint8Array {
  const publicKeys = nodes.map(node => node.publicKey);
  if (isSorted) {
    publicKeys.sort(compareBytes);
  }
  const script = Script.encode([threshold, ...publicKeys, publicKeys.length, 'CHECKMULTISIG']);
  switch (wrapper) {
    case 'sh':
      return wrapInP2sh(script);
    case 'wsh':
      return wrapInP2wsh(script);
    case 'sh-wsh':
      return wrapInP2sh(wrapInP2wsh(script));
  }
}
