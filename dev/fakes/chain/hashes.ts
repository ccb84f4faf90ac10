import { createHash } from 'node:crypto';
import type { FakeHistoryEntry } from './types';

export function computeSha256(data: Uint8Array | string): Buffer {
  return createHash('sha256').update(data).digest();
}

export function toDisplayHex(hash: Uint8Array): string {
  return Buffer.from(hash).reverse().toString('hex');
}

export function fromDisplayHex(hex: string): Buffer {
  return Buffer.from(hex, 'hex').reverse();
}

export function computeScriptHash(scriptHex: string): string {
  return toDisplayHex(computeSha256(Buffer.from(scriptHex, 'hex')));
}

/** The Electrum status of `history`, in the order given. */
export function computeStatus(history: readonly FakeHistoryEntry[]): string | null {
  const text = history.map(({ txid, height }) => `${txid}:${height}:`).join('');
  return history.length === 0 ? null : computeSha256(text).toString('hex');
}

/** Returns the merkle root of `txids`, and the siblings of the leaf at `position`, leaf first. */
export function computeMerkleProof(
  txids: readonly string[],
  position: number,
): { root: string; siblings: string[] } {
  const siblings: string[] = [];
  let level = txids;
  for (let index = position; level.length > 1; index >>= 1) {
    const nodes = level.length % 2 === 0 ? level : [...level, ...level.slice(-1)];
    siblings.push(nodes[index ^ 1] ?? '');
    level = Array.from({ length: nodes.length / 2 }, (_, pairIndex) => {
      const pair = nodes.slice(2 * pairIndex, 2 * pairIndex + 2).map(fromDisplayHex);
      return toDisplayHex(computeSha256(computeSha256(Buffer.concat(pair))));
    });
  }
  return { root: level[0] ?? '00'.repeat(32), siblings };
}
