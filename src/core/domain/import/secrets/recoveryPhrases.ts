import { validateMnemonic } from '@scure/bip39';
import {
  getChineseWordIndexes,
  getLatinWordIndexes,
  getSyllabicWordIndexes,
  normalizeWords,
  type WordIndex,
} from './wordlists';

export const PHRASE_LENGTHS: readonly number[] = [12, 15, 18, 21, 24];
const MIN_PHRASE_LENGTH = 12;
/** The shortest phrase with one word missing or misspelled. */
const MIN_LISTED_WORD_COUNT = MIN_PHRASE_LENGTH - 1;

/** Digits and letters: Latin to Greek Extended, kana, Chinese characters and Hangul. */
const TOKEN = /[0-9a-z\u00c0-\u1fff\u3041-\u30fa\u4e00-\u9fff\uac00-\ud7a3]+/g;
const LIST_NUMBER = /^\d{1,2}(?:st$|nd$|rd$|th$|(?=\D))|^\d+$/;
const CHINESE_CHARACTER = /[\u4e00-\u9fff]/g;
const CHINESE_RUN = /[\u4e00-\u9fff]{11,}/g;
const NON_LATIN_LETTER = /[\u3041-\ud7a3]/;
const PLAIN_WORD = /^\D{1,14}$/;
const CODE_SYNTAX = /[a-z]\(|[{}@<>=]/i;

/**
 * The Chinese lists are the 2,048 most frequent characters in order of frequency, so a sentence
 * consists of listed characters too. Its mean index is near 300, and a phrase's near 1,024.
 */
const MIN_CHINESE_MEAN_INDEX = 700;

/** Returns the words of normalized text, without punctuation and list numbers. */
function listWords(normalizedText: string): string[] {
  return (normalizedText.match(TOKEN) ?? [])
    .map(token => token.replace(LIST_NUMBER, ''))
    .filter(word => word !== '');
}

/** Counts within a sliding window, since ordinary text has many listed words, but not in a row. */
function hasListedWordRun(words: readonly string[], { indexes }: WordIndex): boolean {
  const isListed = words.map(word => indexes.has(word));
  let listedCount = 0;
  return isListed.some((isEntering, position) => {
    const isLeaving = position >= MIN_PHRASE_LENGTH && isListed[position - MIN_PHRASE_LENGTH];
    listedCount += Number(isEntering) - Number(isLeaving);
    return listedCount >= MIN_LISTED_WORD_COUNT;
  });
}

function containsSeparatedPhrase(normalizedText: string): boolean {
  const words = listWords(normalizedText);
  if (words.length < MIN_LISTED_WORD_COUNT) {
    return false;
  }
  const wordIndexes = NON_LATIN_LETTER.test(normalizedText)
    ? [...getLatinWordIndexes(), ...getSyllabicWordIndexes(), ...getChineseWordIndexes()]
    : getLatinWordIndexes();
  return wordIndexes.some(wordIndex => hasListedWordRun(words, wordIndex));
}

function isUnspacedChinesePhrase(run: string, { wordlist, indexes }: WordIndex): boolean {
  const characters = Array.from(run);
  const listedIndexes = characters.flatMap(character => indexes.get(character) ?? []);
  if (listedIndexes.length < Math.max(MIN_LISTED_WORD_COUNT, characters.length - 1)) {
    return false;
  }
  const meanIndex = listedIndexes.reduce((sum, index) => sum + index) / listedIndexes.length;
  return meanIndex >= MIN_CHINESE_MEAN_INDEX || validateMnemonic(characters.join(' '), wordlist);
}

/** Finds a BIP-39 phrase in any list. Electrum and aezeed phrases use the English list. */
export function containsRecoveryPhrase(text: string): boolean {
  const normalizedText = normalizeWords(text);
  return (
    containsSeparatedPhrase(normalizedText) ||
    (normalizedText.match(CHINESE_RUN) ?? []).some(run =>
      getChineseWordIndexes().some(wordIndex => isUnspacedChinesePhrase(run, wordIndex)),
    )
  );
}

/** True for nothing but 12 or more words, which covers SLIP-39 and old Electrum phrases. */
export function isOnlyWords(text: string): boolean {
  const words = listWords(normalizeWords(text).replace(CHINESE_CHARACTER, ' $& '));
  return (
    words.length >= MIN_PHRASE_LENGTH &&
    words.every(word => PLAIN_WORD.test(word)) &&
    !CODE_SYNTAX.test(text)
  );
}
