import { sha256 } from '@noble/hashes/sha2.js';
import { utf8ToBytes } from '@noble/hashes/utils.js';
import { decodeBase58Check } from '../../descriptor/base58check';

/** The UR types that hold nothing but a secret. */
const SECRET_UR = /\bur:(?:crypto-)?(?:seed|bip39|sskr|prvkeys|prvkey-base)\//i;

/** Forms with a distinctive prefix. None needs a valid checksum or its full length. */
const PREFIXED_SECRETS: readonly RegExp[] = [
  // An extended private key: inside other characters, in groups, or with its case changed.
  /[xyzYZtuvUV]prv[0-9A][0-9A-Za-z]{3}/,
  /[xyzYZtuvUV]prv(?:[\s-]{0,4}[1-9A-HJ-NP-Za-km-z]){60}/,
  /\b[xyztuv]prv[0-9a-z]{20}/i,
  // BIP-38.
  /\b6P[0-9A-Za-z]{50,60}\b/,
  // codex32 (BIP-93), also in groups.
  /\bms1[02-9](?:[\s-]{0,4}[02-9ac-hj-np-z]){36}/i,
  /\bms1[02-9][0-9a-z]{40}/i,
  // Silent payment keys, and the descriptor that holds one.
  /\bt?sp(?:scan|spend)1[0-9a-z]{10}/i,
  /\bsp\((?:\[|[0-9A-Za-z]{20})/,
  SECRET_UR,
  // The secret fields of a wallet file, whose values may be encrypted.
  /"(?:xprv|seed|mnemonic|passphrase|EncryptedSecret)"\s{0,8}:\s{0,8}"[^"]/,
];

/** By chance, a PSBT or a signature has parts between "+" and "/" that look like a key. */
const LONG_BASE64 = /[0-9A-Za-z+/]{80,}/g;
const WIF_WITH_TYPING_ERRORS = /^[59KLc][0-9A-Za-z]{47,53}$/;
const WIF = /^(?:[59][1-9A-HJ-NP-Za-km-z]{50}|[KLc][1-9A-HJ-NP-Za-km-z]{51})$/;
/** The 52 or 51 characters from the start of a word, whatever breaks or spaces they have. */
const SPACED_WIF_CANDIDATE =
  /\b(?=([KLc](?:[\s-]{0,8}[1-9A-HJ-NP-Za-km-z]){51}|[59](?:[\s-]{0,8}[1-9A-HJ-NP-Za-km-z]){50}))/g;
const MINI_KEY = /^S[1-9A-HJ-NP-Za-km-z]{21,39}$/;
const RAW_HEX = /^(?:0x)?(?:(?:[0-9a-f]{8}){4,8}|[0-9a-f]{128})$/i;

const MAX_WORD_SHARE = 0.75;

function listTokens(text: string): string[] {
  return text.replace(LONG_BASE64, ' ').match(/[0-9A-Za-z]{22,}/g) ?? [];
}

/** Tells Base58 data from hexadecimal, a host name or a name such as "SparrowSavingsAccount2". */
function isRandomMixedCase(token: string): boolean {
  const wordLength = (token.match(/[A-Z]?[a-z]{3,}|[A-Z]{5,}/g) ?? []).join('').length;
  return /[a-z]/.test(token) && /.[A-Z]/.test(token) && wordLength < token.length * MAX_WORD_SHARE;
}

/** Joined words can imitate a key, so one that was split must have a valid checksum. */
function containsValidWif(text: string): boolean {
  return Array.from(text.matchAll(SPACED_WIF_CANDIDATE), ([, candidate = '']) =>
    candidate.replace(/[\s-]/g, ''),
  ).some(candidate => /.[A-Z]/.test(candidate) && decodeBase58Check(candidate) !== null);
}

function isMiniKey(token: string): boolean {
  // A mini key is valid when the hash of the key and "?" starts with a zero byte.
  return (
    MINI_KEY.test(token) && (isRandomMixedCase(token) || sha256(utf8ToBytes(`${token}?`))[0] === 0)
  );
}

function isPrivateKeyToken(token: string): boolean {
  return (WIF_WITH_TYPING_ERRORS.test(token) && isRandomMixedCase(token)) || isMiniKey(token);
}

export function isSecretUr(frame: string): boolean {
  return SECRET_UR.test(frame);
}

export function containsPrivateKey(text: string): boolean {
  return (
    PREFIXED_SECRETS.some(pattern => pattern.test(text)) ||
    listTokens(text).some(isPrivateKeyToken) ||
    containsValidWif(text)
  );
}

/** True when the whole of `text` is one key or seed. Outside key text, a txid would match. */
export function isBarePrivateKey(text: string): boolean {
  const compactText = text.replace(/[\s"'`“”‘’]/g, '');
  return RAW_HEX.test(compactText) || (WIF.test(compactText) && isRandomMixedCase(compactText));
}
