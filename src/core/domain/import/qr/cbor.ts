import { CBORTag, decodeCBOR, type CBORType } from '@levischuck/tiny-cbor';
import { AppError } from '../../errors/AppError';
import { decodeOrThrow } from './frameDecoder';

export type CborMap = Map<string | number, CBORType>;

/** The newer name of a registry type has the older one's tag plus this offset. */
const NEWER_TAG_OFFSET = 40_000;

export function decodeCbor(bytes: Uint8Array): CBORType {
  // The decoder refuses subclasses such as Buffer.
  return decodeOrThrow('CBOR', () => decodeCBOR(Uint8Array.from(bytes)));
}

export function createStructureError(expected: string): AppError {
  return new AppError('qr_invalid', `CBOR item must be ${expected}`);
}

/** Returns the older of the item's two possible tags, or null when it has none. */
export function getTag(item: CBORType): number | null {
  return item instanceof CBORTag ? Number(item.tag) % NEWER_TAG_OFFSET : null;
}

export function removeTag(item: CBORType): CBORType {
  return item instanceof CBORTag ? item.value : item;
}

/** Accepts a tagged or an untagged map, and reads an absent one as empty. */
export function readMap(item: CBORType): CborMap {
  const value = removeTag(item) ?? new Map();
  if (!(value instanceof Map)) {
    throw createStructureError('a map');
  }
  return value;
}

/** Reads an absent array as empty. */
export function readArray(item: CBORType = []): CBORType[] {
  if (!Array.isArray(item)) {
    throw createStructureError('an array');
  }
  return item;
}

export function readBytes(item: CBORType, length?: number): Uint8Array {
  if (!(item instanceof Uint8Array) || item.length !== (length ?? item.length)) {
    throw createStructureError(`a byte string of length ${length ?? 'any'}`);
  }
  return item;
}

export function readUint32(item: CBORType): number {
  if (typeof item !== 'number' || item !== item >>> 0) {
    throw createStructureError('an unsigned 32-bit integer');
  }
  return item;
}

export function readOptionalText(item: CBORType): string | undefined {
  return typeof item === 'string' && item !== '' ? item : undefined;
}
