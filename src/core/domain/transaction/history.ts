import { toHex } from '@exodus/bytes/hex.js';
import { sha256 } from '@noble/hashes/sha2.js';
import { utf8ToBytes } from '@noble/hashes/utils.js';
import type { HistoryEntry } from './types';

/** Returns null for the mempool, which servers report as height 0 or -1. */
export function getBlockHeight({ height }: HistoryEntry): number | null {
  return height > 0 ? height : null;
}

/** Computes the Electrum status of a history one entry at a time, in the server's order. */
export class StatusHasher {
  private readonly hash = sha256.create();
  private isEmpty = true;

  addEntry({ txid, height }: HistoryEntry): void {
    this.hash.update(utf8ToBytes(`${txid}:${height}:`));
    this.isEmpty = false;
  }

  /** Returns null for an empty history. */
  computeStatus(): string | null {
    return this.isEmpty ? null : toHex(this.hash.digest());
  }
}
