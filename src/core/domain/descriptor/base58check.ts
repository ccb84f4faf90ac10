import { sha256 } from '@noble/hashes/sha2.js';
import { createBase58check } from '@scure/base';

const base58check = createBase58check(sha256);

/** Decoding takes quadratic time, and nothing in Bitcoin is longer than an extended key. */
const MAX_TEXT_LENGTH = 112;

export function encodeBase58Check(payload: Uint8Array): string {
  return base58check.encode(payload);
}

/** Returns null for an invalid character or checksum. The library's errors can quote `text`. */
export function decodeBase58Check(text: string): Uint8Array | null {
  if (text.length > MAX_TEXT_LENGTH) {
    return null;
  }
  try {
    return base58check.decode(text);
  } catch {
    return null;
  }
}
