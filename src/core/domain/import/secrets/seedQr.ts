import { PHRASE_LENGTHS } from './phraseWords';

const DIGIT_GROUPS = /\b\d{4}(?:[\s,-]{0,4}\d{4}){11,23}\b/g;
const MAX_WORD_INDEX = 2047;

// eslint-disable-next-line no-control-regex -- Control characters are what marks binary data.
const BINARY_CHARACTER = /[\x00-\x08\x0e-\x1f\x7f-\x9f\ufffd]/;
const MIN_COMPACT_LENGTH = 8;
const MAX_COMPACT_LENGTH = 32;

/** A SeedQR holds four digits for each word's index. */
export function containsSeedQrDigits(text: string): boolean {
  return (text.match(DIGIT_GROUPS) ?? []).some(digits => {
    const wordIndexes = (digits.match(/\d{4}/g) ?? []).map(Number);
    return (
      PHRASE_LENGTHS.includes(wordIndexes.length) &&
      wordIndexes.every(wordIndex => wordIndex <= MAX_WORD_INDEX)
    );
  });
}

/** A CompactSeedQR holds 16 or 32 raw bytes, which a scanner decodes into as many characters or fewer. */
export function isCompactSeedQr(text: string): boolean {
  return (
    text.length >= MIN_COMPACT_LENGTH &&
    text.trim().length <= MAX_COMPACT_LENGTH &&
    BINARY_CHARACTER.test(text)
  );
}
