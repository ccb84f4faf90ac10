import type { Outpoint } from './types';

/** Returns `txid:vout`, the form that notes and findings refer to. */
export function formatOutpoint({ txid, vout }: Outpoint): string {
  return `${txid}:${vout}`;
}

/** The inverse of `formatOutpoint`. */
export function parseOutpoint(text: string): Outpoint {
  const separatorIndex = text.indexOf(':');
  return { txid: text.slice(0, separatorIndex), vout: Number(text.slice(separatorIndex + 1)) };
}
