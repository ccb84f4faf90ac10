import { createHmac } from 'node:crypto';
import { secp256k1 } from '@noble/curves/secp256k1.js';
import type { HDKey } from '@scure/bip32';
import { crypto as bitcoinCrypto } from 'bitcoinjs-lib';

const { Point } = secp256k1;
/** A copy of the generator, so that its table does not speed up the app's code in a benchmark. */
const GENERATOR = Point.fromAffine(Point.BASE.toAffine()).precompute(8);

/** BIP-32 public derivation, about three times as fast as `HDKey.deriveChild`. */
export function createChildKeyDeriver(parent: HDKey): (index: number) => Uint8Array {
  const { publicKey, chainCode } = parent;
  if (publicKey === null || chainCode === null) {
    throw new Error('parent must have a publicKey and a chainCode');
  }
  const parentPoint = Point.fromBytes(publicKey);
  return index => {
    const indexBytes = Buffer.alloc(4);
    indexBytes.writeUInt32BE(index);
    const digest = createHmac('sha512', chainCode).update(publicKey).update(indexBytes).digest();
    return addTweak(parentPoint, digest.subarray(0, 32));
  };
}

/** The x-only output key of BIP-86, which commits to no script tree. */
export function computeTaprootOutputKey(publicKey: Uint8Array): Uint8Array {
  const internalKey = publicKey.subarray(1);
  const evenPoint = Point.fromBytes(Uint8Array.of(0x02, ...internalKey));
  return addTweak(evenPoint, bitcoinCrypto.taggedHash('TapTweak', internalKey)).subarray(1);
}

function addTweak(point: typeof GENERATOR, tweak: Uint8Array): Uint8Array {
  const scalar = BigInt(`0x${Buffer.from(tweak).toString('hex')}`);
  return GENERATOR.multiplyUnsafe(scalar).add(point).toBytes(true);
}
