import { sha256 } from '@noble/hashes/sha2.js';
import { bytesToHex } from '@noble/hashes/utils.js';

/** Txids, block hashes and Electrum script hashes are displayed with their bytes reversed. */
export function toDisplayHex(hash: Uint8Array): string {
  return bytesToHex(Uint8Array.from(hash).reverse());
}

/** Returns the double SHA-256 of `bytes` in display order: a txid or a block hash. */
export function computeIdentifier(bytes: Uint8Array): string {
  return toDisplayHex(sha256(sha256(bytes)));
}

export function computeScriptHash(script: Uint8Array): string {
  return toDisplayHex(sha256(script));
}
