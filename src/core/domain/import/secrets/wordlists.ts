import { wordlist as czech } from '@scure/bip39/wordlists/czech.js';
import { wordlist as english } from '@scure/bip39/wordlists/english.js';
import { wordlist as french } from '@scure/bip39/wordlists/french.js';
import { wordlist as italian } from '@scure/bip39/wordlists/italian.js';
import { wordlist as japanese } from '@scure/bip39/wordlists/japanese.js';
import { wordlist as korean } from '@scure/bip39/wordlists/korean.js';
import { wordlist as portuguese } from '@scure/bip39/wordlists/portuguese.js';
import { wordlist as simplifiedChinese } from '@scure/bip39/wordlists/simplified-chinese.js';
import { wordlist as spanish } from '@scure/bip39/wordlists/spanish.js';
import { wordlist as traditionalChinese } from '@scure/bip39/wordlists/traditional-chinese.js';
import { removeAccents } from '../../removeAccents';

/** Metal backups keep only the first four letters, which identify a word in every list. */
const ABBREVIATION_LENGTH = 4;
const NON_LATIN_LETTER = /[\u3041-\ud7a3]/;

export interface WordIndex {
  readonly wordlist: string[];
  /** The position in `wordlist` of each normalized word and abbreviation. */
  readonly indexes: ReadonlyMap<string, number>;
}

/** Removes case, Latin accents and width variants. Kana and Hangul stay composed. */
export function normalizeWords(text: string): string {
  return removeAccents(text).toLowerCase();
}

function buildWordIndex(wordlist: string[]): WordIndex {
  const indexes = new Map<string, number>();
  normalizeWords(wordlist.join(' '))
    .split(' ')
    .forEach((word, index) =>
      indexes.set(word, index).set(word.slice(0, ABBREVIATION_LENGTH), index),
    );
  return { wordlist, indexes };
}

function createLazyIndexes(listWordlists: () => string[][]): () => readonly WordIndex[] {
  let wordIndexes: WordIndex[] | undefined;
  return () => (wordIndexes ??= listWordlists().map(buildWordIndex));
}

const getLatinWordIndexes = createLazyIndexes(() => [
  english,
  spanish,
  french,
  italian,
  portuguese,
  czech,
]);
const getSyllabicWordIndexes = createLazyIndexes(() => [japanese, korean]);
export const getChineseWordIndexes = createLazyIndexes(() => [
  simplifiedChinese,
  traditionalChinese,
]);

/** Returns the lists that `words` can belong to, so that the others need not be built. */
export function selectWordIndexes(words: readonly string[]): readonly WordIndex[] {
  return words.some(word => NON_LATIN_LETTER.test(word))
    ? [...getLatinWordIndexes(), ...getSyllabicWordIndexes(), ...getChineseWordIndexes()]
    : getLatinWordIndexes();
}

export function isEnglishWord(word: string): boolean {
  return getLatinWordIndexes().some(
    ({ wordlist, indexes }) => wordlist === english && indexes.has(word),
  );
}
