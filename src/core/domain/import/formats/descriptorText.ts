import { computeChecksum, splitChecksum } from '../../descriptor/checksum';
import { parseDescriptor } from '../../descriptor/parseDescriptor';
import type { Descriptor } from '../../descriptor/types';
import { AppError } from '../../errors/AppError';
import { UNKNOWN_FINGERPRINT } from '../accountKey';
import { replaceChainPaths } from '../chainPaths';
import { parseEntries, type ExportedWallet } from '../exportedWallet';

/** A space may follow only the names that must not be lost, since a label can have parentheses. */
const FUNCTION_START = /\b(?:(?:sh|wsh|pkh|wpkh|tr)\s?|[a-z_]\w{0,19})\(/gi;
const KEY_MATERIAL = /[a-z]pub\w|[0-9a-z]{26}|@\d/i;
const CHECKSUM_SUFFIX = /^(?:\s?#(?:\n?[02-9ac-hj-np-z]){8}(?![0-9a-z])|#[0-9a-z#]*)/i;
const MAX_SUFFIX_LENGTH = 32;

/** Returns the index after the parenthesis that closes the one before `startIndex`, or -1. */
function findCallEnd(text: string, startIndex: number): number {
  let depth = 1;
  for (let index = startIndex; index < text.length; index++) {
    depth += Number(text[index] === '(') - Number(text[index] === ')');
    if (depth === 0) {
      return index + 1;
    }
  }
  return -1;
}

/**
 * Returns each outermost function call that holds a key, with its checksum and without white space.
 * An unknown function is returned too: skipping to the call inside it would give another wallet.
 */
export function findDescriptorTexts(text: string): string[] {
  const descriptorTexts: string[] = [];
  const pattern = new RegExp(FUNCTION_START);
  for (let match = pattern.exec(text); match !== null; match = pattern.exec(text)) {
    const closedCallEnd = findCallEnd(text, pattern.lastIndex);
    const callEnd = closedCallEnd === -1 ? text.length : closedCallEnd;
    const suffix = text.slice(callEnd, callEnd + MAX_SUFFIX_LENGTH);
    const [checksum = ''] = CHECKSUM_SUFFIX.exec(suffix) ?? [];
    const call = text.slice(match.index, callEnd);
    const isWholeText = call.length + checksum.length === text.length;
    if (isWholeText || KEY_MATERIAL.test(call)) {
      if (suffix.trimStart().startsWith(')')) {
        throw new AppError('descriptor_invalid', 'descriptor has an unmatched closing parenthesis');
      }
      descriptorTexts.push((call + checksum).replace(/\s/g, ''));
    }
    pattern.lastIndex = callEnd;
  }
  return descriptorTexts;
}

function replaceHardenedMarks(text: string, mark: 'h' | "'"): string {
  return text.replace(/([/<;](?:\d{1,10}|\*))[hH'](?=[/\],);>]|$)/g, `$1${mark}`);
}

/** Rewrites what wallets and keyboards produce but BIP-380 does not allow. */
export function normalizeDescriptorSyntax(text: string): string {
  return replaceHardenedMarks(text, 'h')
    .replace(/\b[a-z_]{2,13}\(/gi, functionStart => functionStart.toLowerCase())
    .replace(/(\[[0-9a-f]{8})\/m(?=[/\]])/gi, '$1')
    .replace(/\[m\//gi, `[${UNKNOWN_FINGERPRINT}/`)
    .replace(/\/\{(\d{1,10}),(\d{1,10})\}/g, '/<$1;$2>');
}

/**
 * Parses one result of `findDescriptorTexts`. The checksum may belong to either hardened mark,
 * because Trezor Suite and others change the mark for display and keep the checksum.
 */
export function parsePastedDescriptor(text: string): Descriptor {
  const { body, checksum } = splitChecksum(text);
  const normalizedBody = normalizeDescriptorSyntax(body);
  const spellings = [body, normalizedBody, replaceHardenedMarks(normalizedBody, "'")];
  const expectedChecksum = checksum?.toLowerCase();
  if (
    checksum !== null &&
    !spellings.some(spelling => computeChecksum(spelling) === expectedChecksum)
  ) {
    throw new AppError('checksum_mismatch', 'checksum matches no spelling of the descriptor');
  }
  return parseDescriptor(normalizedBody);
}

/** A bare `/*` is one chain in Bitcoin Core, and stands for both standard chains in Nunchuk. */
export function listPathReadings(descriptor: Descriptor): ExportedWallet[] {
  if (descriptor.keys.some(key => key.receivePath.length > 0)) {
    return [{ descriptor }];
  }
  const withBothChains = replaceChainPaths(descriptor, () => ({
    receivePath: [0],
    changePath: [1],
  }));
  return [{ descriptor }, { descriptor: withBothChains }];
}

/** Reads any text with descriptors in it: one, a receive and change pair, or Sparrow's file. */
export function parseDescriptorText(text: string): ExportedWallet[] {
  return parseEntries(findDescriptorTexts(text), descriptorText =>
    listPathReadings(parsePastedDescriptor(descriptorText)),
  );
}
