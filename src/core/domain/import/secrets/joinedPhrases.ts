import { validateMnemonic } from '@scure/bip39';
import { MIN_LISTED_WORD_COUNT, MIN_PHRASE_LENGTH } from './phraseWords';
import { getChineseWordIndexes, selectWordIndexes, type WordIndex } from './wordlists';

const WORD_LENGTHS = [2, 3, 4, 5, 6, 7, 8, 9];
const JOINED_WORDS = /^\D{24,}$/;
const CHINESE_RUN = /[\u4e00-\u9fff]{11,}/g;

/**
 * The Chinese lists are the 2,048 most frequent characters in order of frequency, so a sentence
 * consists of listed characters too. Its mean index is near 300, and a phrase's near 1,024.
 */
const MIN_MEAN_INDEX = 700;
/** One sentence of 12 listed characters in 16 has a valid checksum by chance. */
const MIN_MEAN_INDEX_WITH_CHECKSUM = 450;
/** A short note can consist of rare characters, so a shorter run needs a valid checksum. */
const MIN_LENGTH_WITHOUT_CHECKSUM = 17;

function startsWithListedWords(letters: string, { indexes }: WordIndex): boolean {
  let wordOffsets = [0];
  for (let wordCount = 0; wordCount < MIN_PHRASE_LENGTH; wordCount++) {
    const endOffsets = wordOffsets.flatMap(offset =>
      WORD_LENGTHS.map(length => offset + length).filter(
        endOffset => endOffset <= letters.length && indexes.has(letters.slice(offset, endOffset)),
      ),
    );
    wordOffsets = [...new Set(endOffsets)];
  }
  return wordOffsets.length > 0;
}

function isChinesePhrase(run: string, { wordlist, indexes }: WordIndex): boolean {
  const characters = Array.from(run);
  const listedIndexes = characters.flatMap(character => indexes.get(character) ?? []);
  if (listedIndexes.length < Math.max(MIN_LISTED_WORD_COUNT, characters.length - 1)) {
    return false;
  }
  const meanIndex = listedIndexes.reduce((sum, index) => sum + index) / listedIndexes.length;
  return (
    (meanIndex >= MIN_MEAN_INDEX && characters.length >= MIN_LENGTH_WITHOUT_CHECKSUM) ||
    (meanIndex >= MIN_MEAN_INDEX_WITH_CHECKSUM && validateMnemonic(characters.join(' '), wordlist))
  );
}

/** True when `word` is a BIP-39 phrase that lost its line breaks or has no spaces. */
export function isJoinedPhrase(word: string): boolean {
  return (
    (JOINED_WORDS.test(word) &&
      selectWordIndexes([word]).some(wordIndex => startsWithListedWords(word, wordIndex))) ||
    (word.match(CHINESE_RUN) ?? []).some(run =>
      getChineseWordIndexes().some(wordIndex => isChinesePhrase(run, wordIndex)),
    )
  );
}
