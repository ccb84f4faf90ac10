import { secp256k1 } from '@noble/curves/secp256k1.js';
import { bytesToNumberBE, concatBytes, numberToBytesBE } from '@noble/curves/utils.js';
import { hmac } from '@noble/hashes/hmac.js';
import { sha512 } from '@noble/hashes/sha2.js';
import { decodeExtendedPublicKey } from './extendedKey';

const { Point } = secp256k1;
const SCALAR_LENGTH = 32;
const CHILD_NUMBER_LENGTH = 4;

export type CurvePoint = typeof Point.BASE;

/** A BIP-32 public node. It keeps the decompressed point, which `HDKey` recomputes per child. */
export interface PublicNode {
  readonly point: CurvePoint;
  /** The compressed encoding of `point`. */
  readonly publicKey: Uint8Array;
  readonly chainCode: Uint8Array;
}

/**
 * Returns `point + tweak * G`, normalized so that reading its coordinates needs no inversion.
 * Every input is public, so the variable-time multiplication leaks nothing.
 */
export function addTweak(point: CurvePoint, tweak: Uint8Array): CurvePoint {
  return Point.fromAffine(Point.BASE.multiplyUnsafe(bytesToNumberBE(tweak)).add(point).toAffine());
}

export function encodeXCoordinate(point: CurvePoint): Uint8Array {
  return numberToBytesBE(point.x, SCALAR_LENGTH);
}

export function hasEvenY(point: CurvePoint): boolean {
  return point.y % 2n === 0n;
}

/** BIP-32's CKDpub. `childNumber` must be unhardened. */
export function deriveChildNode(parent: PublicNode, childNumber: number): PublicNode {
  const message = concatBytes(parent.publicKey, numberToBytesBE(childNumber, CHILD_NUMBER_LENGTH));
  const digest = hmac(sha512, parent.chainCode, message);
  const point = addTweak(parent.point, digest.subarray(0, SCALAR_LENGTH));
  return {
    point,
    publicKey: concatBytes(Uint8Array.of(hasEvenY(point) ? 2 : 3), encodeXCoordinate(point)),
    chainCode: digest.subarray(SCALAR_LENGTH),
  };
}

export function deriveNodeAtPath(extendedPublicKey: string, path: readonly number[]): PublicNode {
  const { publicKey, chainCode } = decodeExtendedPublicKey(extendedPublicKey);
  return path.reduce(deriveChildNode, { point: Point.fromBytes(publicKey), publicKey, chainCode });
}
