import { AppError } from '../errors/AppError';
import { isHardened, MAX_PATH_LENGTH, parseChildNumber } from './derivationPath';
import { decodeExtendedPublicKey, type ExtendedPublicKey } from './extendedKey';
import type { KeyOrigin } from './types';

/** A BIP-380 key expression with a ranged extended public key. */
export interface KeyExpression {
  readonly origin: KeyOrigin | null;
  readonly key: ExtendedPublicKey;
  /**
   * The steps between the key and the wildcard, or null when the key has no suffix at all.
   * A step has one child number, or two when it is a BIP-389 multipath step.
   */
  readonly steps: readonly (readonly number[])[] | null;
}

const HEX_PUBLIC_KEY = /^(?:(?:0[23])?[0-9a-f]{64}|04[0-9a-f]{128})$/i;

export function isHexPublicKey(text: string): boolean {
  return HEX_PUBLIC_KEY.test(text);
}

function splitPath(text: string): [string, string[]] {
  const [head = '', ...steps] = text.split('/');
  if (steps.length > MAX_PATH_LENGTH) {
    throw new AppError('key_path_invalid', `path must have at most ${MAX_PATH_LENGTH} steps`);
  }
  return [head, steps];
}

function parseOrigin(text: string): KeyOrigin {
  const [fingerprint, steps] = splitPath(text);
  if (!/^[0-9a-f]{8}$/i.test(fingerprint)) {
    throw new AppError('key_path_invalid', 'origin fingerprint must be 8 hexadecimal digits');
  }
  return { fingerprint: fingerprint.toLowerCase(), path: steps.map(parseChildNumber) };
}

function parseStep(text: string): number[] {
  if (!text.startsWith('<') || !text.endsWith('>')) {
    return [parseChildNumber(text)];
  }
  const childNumbers = text.slice(1, -1).split(';').map(parseChildNumber);
  if (childNumbers.length < 2 || new Set(childNumbers).size < childNumbers.length) {
    throw new AppError('key_path_invalid', 'multipath step must have 2 or more distinct indexes');
  }
  return childNumbers;
}

function parseSuffix(stepTexts: readonly string[]): number[][] {
  // BIP-388 abbreviates the usual two chains as "/**".
  const texts = stepTexts.flatMap(text => (text === '**' ? ['<0;1>', '*'] : [text]));
  const wildcard = texts.slice(-1).find(text => /^\*[h']?$/.test(text));
  const steps = (wildcard === undefined ? texts : texts.slice(0, -1)).map(parseStep);

  if (steps.filter(step => step.length > 1).length > 1) {
    throw new AppError('key_path_invalid', 'key must have at most one multipath step');
  }
  if (steps.flat().some(isHardened) || (wildcard !== undefined && wildcard !== '*')) {
    throw new AppError('hardened_step_unsupported', 'steps after a public key must be unhardened');
  }
  if (wildcard === undefined) {
    throw new AppError('single_key_unsupported', 'path after the key must end in a wildcard');
  }
  if (steps.some(step => step.length > 2)) {
    throw new AppError('multipath_unsupported', 'multipath step must have exactly 2 indexes');
  }
  return steps;
}

export function parseKeyExpression(text: string): KeyExpression {
  const [, originText, keyAndSuffix] = /^(?:\[([^[\]]*)\])?([^[\]]*)$/.exec(text) ?? [];
  if (keyAndSuffix === undefined) {
    throw new AppError('key_path_invalid', 'key must have at most one origin, in square brackets');
  }
  const origin = originText === undefined ? null : parseOrigin(originText);
  const [keyText, stepTexts] = splitPath(keyAndSuffix);
  if (isHexPublicKey(keyText)) {
    throw new AppError('single_key_unsupported', 'key must be an extended public key');
  }
  const key = decodeExtendedPublicKey(keyText);
  return { origin, key, steps: stepTexts.length === 0 ? null : parseSuffix(stepTexts) };
}
