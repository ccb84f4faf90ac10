import { HARDENED_OFFSET } from '@scure/bip32';
import { buildSingleKeyDescriptor } from '../descriptor/buildDescriptor';
import { MAX_PATH_LENGTH, parseChildNumber } from '../descriptor/derivationPath';
import { decodeExtendedPublicKey } from '../descriptor/extendedKey';
import type { KeyExpression } from '../descriptor/keyExpression';
import {
  SINGLE_KEY_SCRIPT_TYPES,
  type KeyOrigin,
  type SingleKeyScriptType,
} from '../descriptor/types';
import { AppError } from '../errors/AppError';
import type { ExportedWallet } from './exportedWallet';

/** What descriptors conventionally use for a master fingerprint that is not known. */
export const UNKNOWN_FINGERPRINT = '00000000';

const SCRIPT_TYPES_BY_PURPOSE = new Map<number, SingleKeyScriptType>([
  [44, 'p2pkh'],
  [49, 'p2sh-p2wpkh'],
  [84, 'p2wpkh'],
  [86, 'p2tr'],
]);
const MULTISIG_PURPOSES = [45, 48, 87];
/** SLIP-44: Bitcoin, and every test network. */
export const BITCOIN_COIN_TYPES = [0, 1];

/** Parses `m/84'/0'/0'` or `84h/0h/0h`. Returns null for other text, such as Caravan's "Unknown". */
export function parsePathField(text: string | null | undefined): number[] | null {
  const steps = (text ?? '').replace(/\s/g, '').toLowerCase().replace(/^m\//, '').split('/');
  const isPath = steps.length <= MAX_PATH_LENGTH && steps.every(step => /^\d+[h']?$/.test(step));
  return isPath ? steps.map(parseChildNumber) : null;
}

interface AccountKeyFields {
  readonly key: string;
  readonly fingerprint?: string | null;
  readonly path?: string | null;
}

/** Combines the fields in which an export states a key. The result has both standard chains. */
export function parseAccountKey({ key, fingerprint, path }: AccountKeyFields): KeyExpression {
  const originPath = parsePathField(path);
  const [knownFingerprint] = /^[0-9a-f]{8}$/.exec(fingerprint?.toLowerCase() ?? '') ?? [];
  return {
    origin: originPath && {
      fingerprint: knownFingerprint ?? UNKNOWN_FINGERPRINT,
      path: originPath,
    },
    key: decodeExtendedPublicKey(key.replace(/\s/g, '')),
    steps: null,
  };
}

/** Returns NaN when the origin has no such step. */
function getHardenedIndex(origin: KeyOrigin | null, stepIndex: number): number {
  return (origin?.path[stepIndex] ?? NaN) - HARDENED_OFFSET;
}

export function getPurposeScriptType(origin: KeyOrigin | null): SingleKeyScriptType | undefined {
  return SCRIPT_TYPES_BY_PURPOSE.get(getHardenedIndex(origin, 0));
}

/** Returns the type that the SLIP-132 prefix implies, else the origin's purpose, else all four. */
export function inferScriptTypes({ key, origin }: KeyExpression): readonly SingleKeyScriptType[] {
  const { prefixScript } = key;
  const hasMultisigPurpose = MULTISIG_PURPOSES.includes(getHardenedIndex(origin, 0));
  if (prefixScript === 'wsh' || prefixScript === 'sh-wsh' || hasMultisigPurpose) {
    throw new AppError('cosigner_only', 'key has a multisig prefix or purpose');
  }
  const purposeScriptType = getPurposeScriptType(origin);
  const coinType = getHardenedIndex(origin, 1);
  if (purposeScriptType && coinType >= 0 && !BITCOIN_COIN_TYPES.includes(coinType)) {
    throw new AppError('coin_unsupported', 'coin type of the origin must be 0 or 1');
  }
  const scriptType = prefixScript ?? purposeScriptType;
  return scriptType ? [scriptType] : SINGLE_KEY_SCRIPT_TYPES;
}

export function buildSingleKeyWallets(
  expression: KeyExpression,
  scriptTypes = inferScriptTypes(expression),
): ExportedWallet[] {
  return scriptTypes.map(scriptType => ({
    descriptor: buildSingleKeyDescriptor(scriptType, expression),
  }));
}
