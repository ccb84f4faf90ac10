import { toHex } from '@exodus/bytes/hex.js';
import { sha256 } from '@noble/hashes/sha2.js';

/** Txids, block hashes and Electrum script hashes are displayed with their bytes reversed. */
export function toDisplayHex(hash: Uint8Array): string {
  return toHex(Uint8Array.from(hash).reverse());
}

/** Returns the double SHA-256 of `bytes` in display order: a txid or a block hash. */
export function computeDoubleSha256Hex(bytes: Uint8Array): string {
  return toDisplayHex(sha256(sha256(bytes)));
}

export function computeScriptHash(script: Uint8Array): string {
  return toDisplayHex(sha256(script));
}
