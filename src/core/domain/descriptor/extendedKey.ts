import { secp256k1 } from '@noble/curves/secp256k1.js';
import { createView } from '@noble/hashes/utils.js';
import { AppError } from '../errors/AppError';
import { decodeBase58Check, encodeBase58Check } from './base58check';
import type { Network } from './types';

/** The script that a SLIP-132 prefix stands for. "wsh" and "sh-wsh" are multisig wrappers. */
export type PrefixScript = 'p2sh-p2wpkh' | 'p2wpkh' | 'sh-wsh' | 'wsh';

export interface ExtendedPublicKey {
  readonly network: Network;
  /** Null for xpub and tpub, which do not imply a script. */
  readonly prefixScript: PrefixScript | null;
  readonly depth: number;
  readonly parentFingerprint: number;
  readonly childNumber: number;
  readonly chainCode: Uint8Array;
  readonly publicKey: Uint8Array;
}

const BIP32_VERSIONS: Readonly<Record<Network, number>> = {
  mainnet: 0x0488b21e,
  testnet: 0x043587cf,
};

const SLIP132_VERSIONS = new Map<number, readonly [Network, PrefixScript | null]>([
  [BIP32_VERSIONS.mainnet, ['mainnet', null]], // xpub
  [0x049d7cb2, ['mainnet', 'p2sh-p2wpkh']], // ypub
  [0x04b24746, ['mainnet', 'p2wpkh']], // zpub
  [0x0295b43f, ['mainnet', 'sh-wsh']], // Ypub
  [0x02aa7ed3, ['mainnet', 'wsh']], // Zpub
  [BIP32_VERSIONS.testnet, ['testnet', null]], // tpub
  [0x044a5262, ['testnet', 'p2sh-p2wpkh']], // upub
  [0x045f1cf6, ['testnet', 'p2wpkh']], // vpub
  [0x024289ef, ['testnet', 'sh-wsh']], // Upub
  [0x02575483, ['testnet', 'wsh']], // Vpub
]);

// The serialization format of BIP-32.
const DEPTH_OFFSET = 4;
const PARENT_FINGERPRINT_OFFSET = 5;
const CHILD_NUMBER_OFFSET = 9;
const CHAIN_CODE_OFFSET = 13;
const KEY_DATA_OFFSET = 45;
const SERIALIZED_LENGTH = 78;

/** `payload` is a serialized extended key, whose version may claim that it is public. */
export function hasPrivateKeyData(payload: Uint8Array): boolean {
  return payload[KEY_DATA_OFFSET] === 0;
}

/** Accepts every SLIP-132 public prefix. */
export function decodeExtendedPublicKey(text: string): ExtendedPublicKey {
  const bytes = decodeBase58Check(text);
  if (bytes?.length !== SERIALIZED_LENGTH) {
    throw new AppError('key_invalid', `key must be ${SERIALIZED_LENGTH} bytes in Base58Check`);
  }
  const view = createView(bytes);
  const version = SLIP132_VERSIONS.get(view.getUint32(0));
  if (version === undefined) {
    throw new AppError('coin_unsupported', 'key version must be a SLIP-132 Bitcoin public version');
  }
  const publicKey = bytes.slice(KEY_DATA_OFFSET);
  if (!secp256k1.utils.isValidPublicKey(publicKey, true)) {
    throw new AppError('key_invalid', 'key data must be a compressed secp256k1 point');
  }
  const [network, prefixScript] = version;
  return {
    network,
    prefixScript,
    depth: view.getUint8(DEPTH_OFFSET),
    parentFingerprint: view.getUint32(PARENT_FINGERPRINT_OFFSET),
    childNumber: view.getUint32(CHILD_NUMBER_OFFSET),
    chainCode: bytes.slice(CHAIN_CODE_OFFSET, KEY_DATA_OFFSET),
    publicKey,
  };
}

/** Returns the key with the xpub or tpub prefix. */
export function encodeExtendedPublicKey(key: Omit<ExtendedPublicKey, 'prefixScript'>): string {
  const bytes = new Uint8Array(SERIALIZED_LENGTH);
  const view = createView(bytes);
  view.setUint32(0, BIP32_VERSIONS[key.network]);
  view.setUint8(DEPTH_OFFSET, key.depth);
  view.setUint32(PARENT_FINGERPRINT_OFFSET, key.parentFingerprint);
  view.setUint32(CHILD_NUMBER_OFFSET, key.childNumber);
  bytes.set(key.chainCode, CHAIN_CODE_OFFSET);
  bytes.set(key.publicKey, KEY_DATA_OFFSET);
  return encodeBase58Check(bytes);
}
