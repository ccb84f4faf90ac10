import { buildMultisigDescriptor } from '../../descriptor/buildDescriptor';
import { parseKeyExpression, type KeyExpression } from '../../descriptor/keyExpression';
import type { MultisigWrapper } from '../../descriptor/types';
import { AppError } from '../../errors/AppError';
import { parseAccountKey } from '../accountKey';
import type { ExportedWallet } from '../exportedWallet';
import { normalizeDescriptorSyntax } from './descriptorText';
import { assertKeyCount, parseMultisigWrapper } from './multisigFields';

const POLICY = /^(\d{1,3})\D{1,5}(\d{1,3})\b/;
const NAME_LINE = /^name ?: ?(.+)$/im;
/** Applies to all later keys. BlueWallet writes it as a comment, for the next key alone. */
const DERIVATION_LINE = /^(# ?)?derivation ?: ?([^#]*)/i;
const SETTING_START = / (?=(?:name|policy|derivation|format|sorted|[0-9a-f]{8}):)/gi;
const KEY_LINE = /^(?:([0-9a-f]{8}) ?: ?)?((?:\[[^\]]*\])?([a-z]pub[0-9a-z]{8,})(?:\/\S*)?)/i;
/** A script type outside a comment and the name is what remains of a damaged "Format" line. */
const DAMAGED_FORMAT_LINE = /^(?!#|name).*\bp2w?sh\b/im;

/** Returns the lower-case value of a setting that affects addresses, so it must be unambiguous. */
function findSetting(text: string, name: 'policy' | 'format' | 'sorted'): string | undefined {
  const lines = text.matchAll(new RegExp(`^${name} ?: ?([^#"'\\n]*)`, 'gim'));
  const [value, otherValue] = new Set(
    Array.from(lines, ([, lineValue = '']) => lineValue.trim().toLowerCase()),
  );
  if (otherValue !== undefined) {
    throw new AppError('export_incomplete', `${name} must have one value`);
  }
  return value;
}

function parseKeys(text: string): KeyExpression[] {
  const keys: KeyExpression[] = [];
  let commonPath: string | undefined;
  let nextPath: string | undefined;
  // Wrapping can move a key to the line after its fingerprint.
  for (const line of text.replace(/^([0-9a-f]{8} ?:)\n/gim, '$1').split('\n')) {
    const [, commentMark, path] = DERIVATION_LINE.exec(line) ?? [];
    const [, fingerprint, expressionText = '', key] = KEY_LINE.exec(line) ?? [];
    if (path !== undefined) {
      nextPath = path;
      commonPath = commentMark ? commonPath : path;
    } else if (key !== undefined) {
      keys.push(
        expressionText === key
          ? parseAccountKey({ key, fingerprint, path: nextPath })
          : parseKeyExpression(normalizeDescriptorSyntax(expressionText)),
      );
      nextPath = commonPath;
    }
  }
  return keys;
}

/** Without a "Format" line the file means P2SH. A Ypub or Zpub contradicts that, so both count. */
function listWrappers(text: string, keys: readonly KeyExpression[]): MultisigWrapper[] {
  const format = findSetting(text, 'format');
  if (format !== undefined) {
    return [parseMultisigWrapper(format)];
  }
  if (DAMAGED_FORMAT_LINE.test(text)) {
    throw new AppError(
      'export_incomplete',
      'script type must be on a line that starts with Format',
    );
  }
  const prefixScript = keys[0]?.key.prefixScript;
  return prefixScript === 'wsh' || prefixScript === 'sh-wsh' ? [prefixScript, 'sh'] : ['sh'];
}

/** Jade writes "Sorted: False" for a multisig whose keys keep their order. */
function parseIsSorted(text: string): boolean {
  const value = findSetting(text, 'sorted') ?? 'true';
  if (value !== 'true' && value !== 'false') {
    throw new AppError('export_incomplete', 'sorted must be True or False');
  }
  return value === 'true';
}

/** Reads Coldcard's multisig setup file, which Passport, Keystone, Jade and BlueWallet write too. */
export function parseMultisigText(pastedText: string): ExportedWallet[] {
  // A one-line text field turns line breaks into spaces.
  const text = pastedText.includes('\n') ? pastedText : pastedText.replace(SETTING_START, '\n');
  const [, threshold, keyCount] = POLICY.exec(findSetting(text, 'policy') ?? '') ?? [];
  const keys = threshold === undefined ? [] : parseKeys(text);
  if (keys.length === 0) {
    return [];
  }
  assertKeyCount(keys.length, Number(keyCount));
  return listWrappers(text, keys).map(wrapper => ({
    descriptor: buildMultisigDescriptor(
      { wrapper, threshold: Number(threshold), isSorted: parseIsSorted(text) },
      keys,
    ),
    name: NAME_LINE.exec(text)?.[1],
  }));
}
