import { CBORTag, type CBORType } from '@levischuck/tiny-cbor';
import { strFromU8 } from 'fflate';
import { AppError } from '../../errors/AppError';
import { assertNestingDepth } from '../limits';
import {
  decodeCbor,
  getTag,
  readArray,
  readBytes,
  readMap,
  readOptionalText,
  readUint32,
  removeTag,
} from './cbor';
import { decodeOrThrow } from './frameDecoder';
import {
  EC_KEY_TAG,
  formatUrKey,
  HD_KEY_TAG,
  isBitcoinAccountKey,
  KEY_DATA_LENGTH,
  KEY_FIELDS,
} from './urKey';
import { DESCRIPTOR_FIELDS, formatUrOutput } from './urOutput';

/** Seed, BIP-39 phrase and SSKR share. */
const SECRET_TAGS: readonly (number | null)[] = [300, 301, 309];
const ACCOUNT_FIELDS = { masterFingerprint: 1, entries: 2 } as const;

function isPrivateKey(item: CBORType): boolean {
  const tag = getTag(item);
  if (tag !== HD_KEY_TAG && tag !== EC_KEY_TAG) {
    return false;
  }
  const fields = readMap(item);
  const keyData = fields.get(KEY_FIELDS.keyData);
  return (
    fields.get(KEY_FIELDS.isPrivate) === true ||
    // A master key is private without the flag.
    fields.get(KEY_FIELDS.isMaster) === true ||
    (keyData instanceof Uint8Array && keyData.length === KEY_DATA_LENGTH && keyData[0] === 0)
  );
}

function listChildren(item: CBORType): CBORType[] {
  if (item instanceof CBORTag) {
    return [item.value];
  }
  if (item instanceof Map) {
    return [...item.values()];
  }
  return Array.isArray(item) ? item : [];
}

/** Also limits the nesting depth for the recursive functions that run after it. */
function assertNoPrivateItem(item: CBORType, depth: number): void {
  assertNestingDepth(depth);
  if (SECRET_TAGS.includes(getTag(item)) || isPrivateKey(item)) {
    throw new AppError('secret_rejected', 'UR must not contain a private key or a seed');
  }
  listChildren(item).forEach(child => assertNoPrivateItem(child, depth + 1));
}

/** Returns the name and note of a template, or of the one key inside a single-key output. */
function findAnnotations(item: CBORType): { label?: string; note?: string } {
  const content = removeTag(item);
  if (content instanceof CBORTag) {
    return findAnnotations(content);
  }
  const fieldKeys = getTag(item) === HD_KEY_TAG ? KEY_FIELDS : DESCRIPTOR_FIELDS;
  const fields = content instanceof Map ? content : new Map();
  return {
    label: readOptionalText(fields.get(fieldKeys.name)),
    note: readOptionalText(fields.get(fieldKeys.note)),
  };
}

/** A name needs a container, for which Specter's JSON is the simplest that the importer reads. */
function annotateDescriptor(descriptor: string, item: CBORType): string {
  const { label, note } = findAnnotations(item);
  return label || note ? JSON.stringify({ label, note, descriptor }) : descriptor;
}

function formatKey(item: CBORType): string {
  return annotateDescriptor(formatUrKey(item, 0), item);
}

function formatOutput(item: CBORType): string {
  return annotateDescriptor(formatUrOutput(item, 0), item);
}

function readAccount(item: CBORType): { masterFingerprint: number; entries: CBORType[] } {
  const fields = readMap(item);
  return {
    masterFingerprint: readUint32(fields.get(ACCOUNT_FIELDS.masterFingerprint) ?? 0),
    entries: readArray(fields.get(ACCOUNT_FIELDS.entries)),
  };
}

function formatAccount(item: CBORType): string {
  const { masterFingerprint, entries } = readAccount(item);
  return entries.map(output => formatUrOutput(output, masterFingerprint)).join('\n');
}

/** Keystone's list of account keys, for any number of coins. */
function formatMultiAccounts(item: CBORType): string {
  const { masterFingerprint, entries } = readAccount(item);
  const bitcoinKeys = entries.filter(isBitcoinAccountKey);
  if (bitcoinKeys.length === 0) {
    throw new AppError('coin_unsupported', 'UR must have a key with coin type 0 or 1');
  }
  // Keystone gives an account key the child path "*", and means both standard chains.
  return bitcoinKeys
    .map(key => formatUrKey(key, masterFingerprint).replace(/\/\*$/, ''))
    .join('\n');
}

interface UrType {
  /** The tag that the UR's type stands for: the top-level item does not repeat it. */
  readonly tag?: number;
  format(item: CBORType): string;
}

/** By name, without the "crypto-" prefix of the older names. */
const UR_TYPES = new Map<string, UrType>([
  ['bytes', { format: item => decodeOrThrow('UTF-8', () => strFromU8(readBytes(item))) }],
  ['hdkey', { tag: HD_KEY_TAG, format: formatKey }],
  ['eckey', { tag: EC_KEY_TAG, format: formatKey }],
  ['output', { format: formatOutput }],
  ['output-descriptor', { format: formatOutput }],
  ['account', { format: formatAccount }],
  ['account-descriptor', { format: formatAccount }],
  ['multi-accounts', { format: formatMultiAccounts }],
]);

/** Returns the function that turns a UR's CBOR into text that could have been pasted. */
export function selectPayloadDecoder(typeName: string): (cbor: Uint8Array) => string {
  const name = typeName.replace(/^crypto-/, '');
  if (name === 'psbt') {
    throw new AppError('psbt_unsupported', 'UR type is psbt');
  }
  if (name === 'address') {
    throw new AppError('address_unsupported', 'UR type is address');
  }
  const urType = UR_TYPES.get(name);
  if (urType === undefined) {
    throw new AppError('qr_unsupported', 'UR type must be bytes, a key, an output or an account');
  }
  return cbor => {
    const content = decodeCbor(cbor);
    const item = urType.tag === undefined ? content : new CBORTag(urType.tag, removeTag(content));
    assertNoPrivateItem(item, 0);
    return urType.format(item);
  };
}
