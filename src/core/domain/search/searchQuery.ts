import { decodeAddress } from '../descriptor/addressEncoding';
import { assertNoSecret } from '../import/detectSecret';
import { removeAccents } from '../removeAccents';
import { parseOutpoint } from '../transaction/outpoint';
import type { Outpoint } from '../transaction/types';
import { parseAmountQuery } from './parseAmountQuery';

/** Every reading of the typed text. "1000" is a txid prefix, part of an address and an amount. */
export interface SearchQuery {
  /** The output of `foldText`. */
  readonly foldedText: string;
  readonly txidPrefix: string | null;
  readonly outpoint: Outpoint | null;
  /** Letters and digits only, to be compared without case. */
  readonly addressPart: string | null;
  /** The scriptPubKey of a complete address. */
  readonly script: string | null;
  readonly amountsSats: readonly number[];
}

const TXID_PREFIX_PATTERN = /^[0-9a-f]{4,64}$/;
const OUTPOINT_PATTERN = /^[0-9a-f]{64}:\d{1,10}$/;
const ADDRESS_PART_PATTERN = /^[0-9a-z]{4,90}$/;

/** Returns null for blank text. Throws `secret_rejected`. */
export function parseSearchQuery(text: string): SearchQuery | null {
  assertNoSecret(text, 'free_text');
  // Addresses are displayed in groups of four characters.
  const identifier = text.replace(/\s/g, '').toLowerCase();
  if (identifier === '') {
    return null;
  }
  const parsedAddress = decodeAddress(text);
  const outpoint = OUTPOINT_PATTERN.test(identifier) ? parseOutpoint(identifier) : null;
  return {
    foldedText: foldText(text),
    txidPrefix: TXID_PREFIX_PATTERN.test(identifier) ? identifier : (outpoint?.txid ?? null),
    outpoint,
    addressPart:
      parsedAddress?.address ?? (ADDRESS_PART_PATTERN.test(identifier) ? identifier : null),
    script: parsedAddress?.script ?? null,
    amountsSats: parseAmountQuery(text),
  };
}

export function matchesNoteText(query: SearchQuery, noteText: string): boolean {
  return foldText(noteText).includes(query.foldedText);
}

/**
 * Removes differences of case, spacing, accents and width. Upper case is used because lower
 * case depends on the position in a word (Greek sigma).
 */
function foldText(text: string): string {
  return removeAccents(text).toUpperCase().replace(/\s+/g, ' ').trim();
}
