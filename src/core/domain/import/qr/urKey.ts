import { toHex } from '@exodus/bytes/hex.js';
import type { CBORType } from '@levischuck/tiny-cbor';
import { isHardened, parseChildNumber } from '../../descriptor/derivationPath';
import { encodeExtendedPublicKey } from '../../descriptor/extendedKey';
import { AppError } from '../../errors/AppError';
import { BITCOIN_COIN_TYPES } from '../accountKey';
import { createStructureError, getTag, readArray, readBytes, readMap, readUint32 } from './cbor';

// Tags and map keys of BCR-2020-007 and BCR-2020-008.
export const HD_KEY_TAG = 303;
export const EC_KEY_TAG = 306;
const ADDRESS_TAG = 307;
export const KEY_FIELDS = {
  isMaster: 1,
  isPrivate: 2,
  keyData: 3,
  chainCode: 4,
  coinInfo: 5,
  origin: 6,
  children: 7,
  parentFingerprint: 8,
  name: 9,
  note: 10,
} as const;
const PATH_FIELDS = { components: 1, sourceFingerprint: 2, depth: 3 } as const;
const COIN_FIELDS = { coinType: 1, network: 2 } as const;

export const KEY_DATA_LENGTH = 33;
const CHAIN_CODE_LENGTH = 32;
const MULTIPATH_COMPONENT_LENGTH = 4;

function formatStep(index: CBORType, isHardenedStep: CBORType): string {
  const isWildcard = Array.isArray(index) && index.length === 0;
  if (typeof isHardenedStep !== 'boolean' || (!isWildcard && isHardened(readUint32(index)))) {
    throw createStructureError('an index below 2^31 and a hardened flag');
  }
  return `${isWildcard ? '*' : readUint32(index)}${isHardenedStep ? 'h' : ''}`;
}

/** Components are flat `index, isHardened` pairs, except that `<a;b>` is one array of two pairs. */
function formatPathSteps(keyPath: CBORType): string[] {
  const components = readArray(readMap(keyPath).get(PATH_FIELDS.components));
  const steps: string[] = [];
  for (let offset = 0; offset < components.length; offset++) {
    const component = components[offset];
    if (Array.isArray(component) && component.length === MULTIPATH_COMPONENT_LENGTH) {
      const [receiveIndex, isReceiveHardened, changeIndex, isChangeHardened] = component;
      const receiveStep = formatStep(receiveIndex, isReceiveHardened);
      steps.push(`<${receiveStep};${formatStep(changeIndex, isChangeHardened)}>`);
    } else {
      offset++;
      steps.push(formatStep(component, components[offset]));
    }
  }
  return steps;
}

/** True when the coin type in the origin of an hdkey is Bitcoin's. */
export function isBitcoinAccountKey(item: CBORType): boolean {
  const [, coinStep] = formatPathSteps(readMap(item).get(KEY_FIELDS.origin));
  return BITCOIN_COIN_TYPES.some(coinType => coinStep === `${coinType}h`);
}

function formatHdKey(item: CBORType, masterFingerprint: number): string {
  const fields = readMap(item);
  const coinInfo = readMap(fields.get(KEY_FIELDS.coinInfo));
  if (!BITCOIN_COIN_TYPES.includes(readUint32(coinInfo.get(COIN_FIELDS.coinType) ?? 0))) {
    throw new AppError('coin_unsupported', 'hdkey coin type must be 0 or 1');
  }
  if (!fields.has(KEY_FIELDS.chainCode)) {
    throw new AppError('single_key_unsupported', 'hdkey must have a chain code');
  }
  const origin = readMap(fields.get(KEY_FIELDS.origin));
  const originSteps = formatPathSteps(origin);
  const parentFingerprint = readUint32(fields.get(KEY_FIELDS.parentFingerprint) ?? 0);
  // A key that has a parent is no master key, even when its origin is left out.
  const minDepth = Math.max(originSteps.length, parentFingerprint === 0 ? 0 : 1);
  const key = encodeExtendedPublicKey({
    network: readUint32(coinInfo.get(COIN_FIELDS.network) ?? 0) === 0 ? 'mainnet' : 'testnet',
    depth: Math.max(readUint32(origin.get(PATH_FIELDS.depth) ?? 0), minDepth),
    parentFingerprint,
    childNumber: parseChildNumber(originSteps[originSteps.length - 1] ?? '0'),
    chainCode: readBytes(fields.get(KEY_FIELDS.chainCode), CHAIN_CODE_LENGTH),
    publicKey: readBytes(fields.get(KEY_FIELDS.keyData), KEY_DATA_LENGTH),
  });
  const fingerprint = readUint32(origin.get(PATH_FIELDS.sourceFingerprint) ?? masterFingerprint);
  const originText = [fingerprint.toString(16).padStart(8, '0'), ...originSteps].join('/');
  const childSteps = formatPathSteps(fields.get(KEY_FIELDS.children));
  return (originSteps.length > 0 ? `[${originText}]` : '') + [key, ...childSteps].join('/');
}

/** Returns the BIP-380 key expression of a tagged key. `masterFingerprint` is 0 when unknown. */
export function formatUrKey(item: CBORType, masterFingerprint: number): string {
  switch (getTag(item)) {
    case HD_KEY_TAG:
      return formatHdKey(item, masterFingerprint);
    case EC_KEY_TAG:
      return toHex(readBytes(readMap(item).get(KEY_FIELDS.keyData)));
    case ADDRESS_TAG:
      throw new AppError('address_unsupported', 'UR item is an address');
    default:
      throw createStructureError('a tagged key');
  }
}
