export const PHRASE_LENGTHS: readonly number[] = [12, 15, 18, 21, 24];
export const MIN_PHRASE_LENGTH = 12;
/** The shortest phrase with one word missing or misspelled. */
export const MIN_LISTED_WORD_COUNT = MIN_PHRASE_LENGTH - 1;

/** Digits and letters: Latin to Greek Extended, kana, Chinese characters and Hangul. */
const TOKEN = /[0-9a-z\u00c0-\u1fff\u3041-\u30fa\u4e00-\u9fff\uac00-\ud7a3]+/g;
const LEADING_LIST_NUMBER = /^\d{1,2}(?:st$|nd$|rd$|th$|(?=\D))|^\d+$/;
const TRAILING_LIST_NUMBER = /^(\D+)\d{1,2}$/;
const FIELD_NAME = /(["'])([a-z_]{1,40})\d{0,2}\\?\1 ?:/g;

/** Returns the words of normalized text, without punctuation and list numbers. */
export function listWords(normalizedText: string): string[] {
  return (normalizedText.match(TOKEN) ?? [])
    .map(token => token.replace(LEADING_LIST_NUMBER, '').replace(TRAILING_LIST_NUMBER, '$1'))
    .filter(word => word !== '');
}

/** JSON field names such as "type" and "label" are listed words. A suffix makes them unlisted. */
export function markFieldNames(normalizedText: string): string {
  return normalizedText.replace(FIELD_NAME, ' $2field ');
}

/** Removes words that can stand before each word of a phrase: "Word 1:", a tag or a field name. */
export function removeRepeatedWords(words: readonly string[]): string[] {
  const counts = new Map<string, number>();
  words.forEach(word => counts.set(word, (counts.get(word) ?? 0) + 1));
  return words.filter(word => (counts.get(word) ?? 0) < MIN_LISTED_WORD_COUNT);
}
