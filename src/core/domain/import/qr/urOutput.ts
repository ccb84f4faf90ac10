import { toHex } from '@exodus/bytes/hex.js';
import type { CBORType } from '@levischuck/tiny-cbor';
import { fillKeyPlaceholders } from '../descriptorTemplate';
import {
  createStructureError,
  getTag,
  readArray,
  readBytes,
  readMap,
  readOptionalText,
  readUint32,
  removeTag,
} from './cbor';
import { formatUrKey } from './urKey';

// Tags and map keys of BCR-2020-010 and BCR-2023-010.
const OUTPUT_TAG = 308;
const FUNCTION_NAMES = new Map<number | null, string>([
  [400, 'sh'],
  [401, 'wsh'],
  [402, 'pk'],
  [403, 'pkh'],
  [404, 'wpkh'],
  [405, 'combo'],
  [406, 'multi'],
  [407, 'sortedmulti'],
  [408, 'raw'],
  [409, 'tr'],
  [410, 'cosigner'],
]);
const MULTISIG_FIELDS = { threshold: 1, keys: 2 } as const;
export const DESCRIPTOR_FIELDS = { source: 1, keys: 2, name: 3, note: 4 } as const;

function formatOperands(name: string, content: CBORType, masterFingerprint: number): string {
  if (name === 'raw') {
    return toHex(readBytes(content));
  }
  if (name !== 'multi' && name !== 'sortedmulti') {
    return formatScript(content, masterFingerprint);
  }
  const fields = readMap(content);
  // The account's fingerprint is that of one signer, not of every key.
  const keys = readArray(fields.get(MULTISIG_FIELDS.keys)).map(key => formatUrKey(key, 0));
  return [readUint32(fields.get(MULTISIG_FIELDS.threshold)), ...keys].join(',');
}

/** The older form: one tag for each function. */
function formatScript(item: CBORType, masterFingerprint: number): string {
  const name = FUNCTION_NAMES.get(getTag(item));
  return name === undefined
    ? formatUrKey(item, masterFingerprint)
    : `${name}(${formatOperands(name, removeTag(item), masterFingerprint)})`;
}

/** The newer form: descriptor text in which `@0`, `@1` and so on stand for keys. */
function formatTemplate(item: CBORType, masterFingerprint: number): string {
  const fields = readMap(item);
  const source = readOptionalText(fields.get(DESCRIPTOR_FIELDS.source));
  if (source === undefined) {
    throw createStructureError('an output descriptor with source text');
  }
  const keys = readArray(fields.get(DESCRIPTOR_FIELDS.keys)).map(key =>
    formatUrKey(key, masterFingerprint),
  );
  return keys.length === 0 ? source : fillKeyPlaceholders(source, keys);
}

/** Returns the descriptor text of a `crypto-output` or an `output-descriptor`, tagged or not. */
export function formatUrOutput(item: CBORType, masterFingerprint: number): string {
  const content = getTag(item) === OUTPUT_TAG ? removeTag(item) : item;
  return content instanceof Map
    ? formatTemplate(content, masterFingerprint)
    : formatScript(content, masterFingerprint);
}
