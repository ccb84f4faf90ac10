import { HARDENED_OFFSET } from '@scure/bip32';
import { AppError } from '../errors/AppError';

/** BIP-32 stores the depth in one byte. */
export const MAX_PATH_LENGTH = 255;

export function isHardened(childNumber: number): boolean {
  return childNumber >= HARDENED_OFFSET;
}

/** Parses one step of a path, such as `0`, `84h` or `84'`. */
export function parseChildNumber(text: string): number {
  const [, digits, hardenedMark] = /^(\d{1,10})([h']?)$/.exec(text) ?? [];
  if (digits === undefined || Number(digits) >= HARDENED_OFFSET) {
    throw new AppError('key_path_invalid', "path step must be an index below 2^31, then h or '");
  }
  return Number(digits) + (hardenedMark ? HARDENED_OFFSET : 0);
}

export function formatChildNumber(childNumber: number): string {
  return isHardened(childNumber) ? `${childNumber - HARDENED_OFFSET}h` : `${childNumber}`;
}
