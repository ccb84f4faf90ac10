import { isHardened } from '../../descriptor/derivationPath';
import { encodeExtendedPublicKey } from '../../descriptor/extendedKey';
import { parseKeyExpression, type KeyExpression } from '../../descriptor/keyExpression';
import { AppError } from '../../errors/AppError';
import {
  buildSingleKeyWallets,
  getPurposeScriptType,
  parsePathField,
  UNKNOWN_FINGERPRINT,
} from '../accountKey';
import type { ExportedWallet } from '../exportedWallet';
import { listPathReadings, normalizeDescriptorSyntax } from './descriptorText';

const BRACKETED_TEXT = /\[[0-9a-z]{1,12}(?:\/[^[\]]{0,200})?\]\s?/;
/** Also a mistyped key, and Litecoin's, so that the error can name the cause. */
const KEY_LIKE_WORD = /\b(?:[a-z]pub|[lm]tub)[0-9a-z]{16,}/;
const SUFFIX_STEP = /\n?\/\n?(?:\*\*?[h']?|\d+[h']?|<[\dh';]*>|\{[\d,]*\})/;
const KEY_EXPRESSION = new RegExp(
  `(${BRACKETED_TEXT.source})?(${KEY_LIKE_WORD.source})((?:${SUFFIX_STEP.source}){0,256})(\\s?\\))?`,
  'gi',
);
const ORIGIN_START = /^\[(?:[0-9a-f]{8}\]|[0-9a-z]+\/)/i;
/** The end of an origin directly before a key, at the start of text that lost its beginning. */
const TRUNCATED_ORIGIN = /^[^[\n]{0,200}\/\d+[h']?\][a-z]pub/i;
const DERIVATION_PATH = /\b(?:m|\d{1,10}[h'])(?:\/\d{1,10}[h']?){1,8}/gi;

interface FoundKey {
  readonly expression: KeyExpression;
  readonly keyText: string;
}

/** Returns the path that the text states next to the key, as in "Derivation: m/84'/0'/0'". */
function findStatedPath(text: string, { key }: KeyExpression): number[] | null {
  const [pathText, otherPathText] = new Set(text.match(DERIVATION_PATH));
  const path = otherPathText === undefined ? parsePathField(pathText) : null;
  // The path of an address continues below the key.
  const isKeyPath =
    path?.[key.depth - 1] === key.childNumber && !path.slice(key.depth).some(isHardened);
  return isKeyPath ? path.slice(0, key.depth) : null;
}

function findKeys(text: string): FoundKey[] {
  if (TRUNCATED_ORIGIN.test(text)) {
    throw new AppError('key_path_invalid', 'origin must start with "[" and a fingerprint');
  }
  return Array.from(text.matchAll(KEY_EXPRESSION), match => {
    const [, bracketedText = '', keyText = '', suffix = '', closingParenthesis] = match;
    if (closingParenthesis && (suffix !== '' || ORIGIN_START.test(bracketedText))) {
      throw new AppError('descriptor_invalid', 'descriptor has no opening function');
    }
    // Other text in square brackets is a label.
    const originText = ORIGIN_START.test(bracketedText) ? bracketedText : '';
    const expressionText = (originText + keyText + suffix).replace(/\s/g, '');
    return { expression: parseKeyExpression(normalizeDescriptorSyntax(expressionText)), keyText };
  });
}

/** An export may show a key twice, and as both xpub and zpub. The prefix with a type is kept. */
function removeDuplicateKeys(keys: readonly FoundKey[]): FoundKey[] {
  const keysByText = new Map(keys.map(found => [found.keyText, found]));
  const typedKeys = keys.filter(({ expression }) => expression.key.prefixScript !== null);
  for (const { expression } of typedKeys) {
    keysByText.delete(encodeExtendedPublicKey(expression.key));
  }
  return [...keysByText.values()];
}

function buildWallets({ expression, keyText }: FoundKey): ExportedWallet[] {
  const isBare = expression.origin === null && expression.steps === null;
  return buildSingleKeyWallets(expression).flatMap(({ descriptor }) =>
    isBare ? [{ descriptor, bareKey: keyText }] : listPathReadings(descriptor),
  );
}

function withStatedPath(found: FoundKey, text: string): FoundKey {
  const path = findStatedPath(text, found.expression);
  const origin = found.expression.origin ?? (path && { fingerprint: UNKNOWN_FINGERPRINT, path });
  return { ...found, expression: { ...found.expression, origin } };
}

function hasSingleSignaturePrefix({ expression }: FoundKey): boolean {
  const { prefixScript } = expression.key;
  return prefixScript === 'p2wpkh' || prefixScript === 'p2sh-p2wpkh';
}

/** The cosigners of a multisig can have single-signature paths too, but not one master key. */
function areAccountsOfOneSigner(keys: readonly FoundKey[]): boolean {
  const origins = keys.map(({ expression }) => expression.origin);
  const [fingerprint, otherFingerprint] = new Set(origins.map(origin => origin?.fingerprint));
  return (
    fingerprint !== UNKNOWN_FINGERPRINT &&
    otherFingerprint === undefined &&
    origins.every(getPurposeScriptType)
  );
}

/** Reads a bare extended public key or `[fingerprint/path]key`, with any label around it. */
export function parseKeyText(text: string): ExportedWallet[] {
  const keys = removeDuplicateKeys(findKeys(text));
  if (keys.length > 1 && !keys.every(hasSingleSignaturePrefix) && !areAccountsOfOneSigner(keys)) {
    throw new AppError('multisig_policy_missing', `text has ${keys.length} keys and no policy`);
  }
  return keys.flatMap(key => buildWallets(keys.length === 1 ? withStatedPath(key, text) : key));
}
