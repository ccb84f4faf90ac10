import { isJoinedPhrase } from './joinedPhrases';
import {
  listWords,
  markFieldNames,
  MIN_LISTED_WORD_COUNT,
  MIN_PHRASE_LENGTH,
  removeRepeatedWords,
} from './phraseWords';
import { isEnglishWord, normalizeWords, selectWordIndexes, type WordIndex } from './wordlists';

/** The shortest SLIP-39 share, with one word missing. */
const MIN_SHARE_LENGTH = 19;
/** About half of the SLIP-39 words are English BIP-39 words. */
const MIN_LISTED_SHARE_WORD_COUNT = 3;
const SHARE_WORD = /^[a-z]{4,8}$/;
/** Frequent in prose, and not in the SLIP-39 list. */
const FUNCTION_WORD = /^(?:from|this|with|will|your|then|into|when|been|they|only|until|after)$/;

const CHINESE_CHARACTER = /[\u4e00-\u9fff]/g;
const PLAIN_WORD = /^\D{1,16}$/;
const CODE_SYNTAX = /[a-z]\(|[{}@<>=+]/i;
/** What follows a label such as the "seed:" of BlueWallet's multisig backup. */
const SEED_LINE = /\b(?:seed|mnemonic)["']? ?[:=]([^\n]*)/g;

/** Counts within a sliding window, since ordinary text has many listed words, but not in a row. */
function hasListedWordRun(words: readonly string[], { indexes }: WordIndex): boolean {
  const isListed = words.map(word => indexes.has(word));
  let listedCount = 0;
  return isListed.some((isEntering, index) => {
    const isLeaving = index >= MIN_PHRASE_LENGTH && isListed[index - MIN_PHRASE_LENGTH];
    listedCount += Number(isEntering) - Number(isLeaving);
    return listedCount >= MIN_LISTED_WORD_COUNT;
  });
}

/** Prose has short words between its long ones, and a SLIP-39 share has none. */
function hasShareWordRun(words: readonly string[]): boolean {
  let runLength = 0;
  let listedCount = 0;
  return words.some(word => {
    const isShareWord = SHARE_WORD.test(word) && !FUNCTION_WORD.test(word);
    runLength = isShareWord ? runLength + 1 : 0;
    listedCount = isShareWord ? listedCount + Number(isEnglishWord(word)) : 0;
    return runLength >= MIN_SHARE_LENGTH && listedCount >= MIN_LISTED_SHARE_WORD_COUNT;
  });
}

function containsSeparatedPhrase(words: readonly string[]): boolean {
  return (
    words.length >= MIN_LISTED_WORD_COUNT &&
    (selectWordIndexes(words).some(wordIndex => hasListedWordRun(words, wordIndex)) ||
      hasShareWordRun(words))
  );
}

/** Finds a BIP-39 phrase in any list, or a SLIP-39 share. Electrum and aezeed use English BIP-39. */
export function containsRecoveryPhrase(text: string): boolean {
  const words = listWords(markFieldNames(normalizeWords(text)));
  return (
    containsSeparatedPhrase(words) ||
    containsSeparatedPhrase(removeRepeatedWords(words)) ||
    words.some(isJoinedPhrase)
  );
}

/**
 * True for nothing but 12 or more words, or for 12 words after "seed:". This covers old Electrum
 * phrases and badly mistyped ones, and would match an ordinary note.
 */
export function containsUnlistedPhrase(text: string): boolean {
  const normalizedText = normalizeWords(text).replace(CHINESE_CHARACTER, ' $& ');
  const labelledPhrases = Array.from(normalizedText.matchAll(SEED_LINE), ([, line = '']) =>
    listWords(line).slice(0, MIN_PHRASE_LENGTH),
  );
  const allWords = CODE_SYNTAX.test(text) ? [] : listWords(normalizedText);
  return [allWords, ...labelledPhrases].some(
    words => words.length >= MIN_PHRASE_LENGTH && words.every(word => PLAIN_WORD.test(word)),
  );
}
