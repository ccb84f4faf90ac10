import { sha256 } from '@noble/hashes/sha2.js';
import { utf8ToBytes } from '@noble/hashes/utils.js';
import { decodeBase58Check } from '../../descriptor/base58check';
import { hasPrivateKeyData } from '../../descriptor/extendedKey';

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
  /\bsp\((?:\[|[0-9a-z]{20})/i,
  SECRET_UR,
  // The secret fields of a wallet file, whose values may be encrypted.
  /"(?:xprv|seed|mnemonic|passphrase|EncryptedSecret)"\s{0,8}:\s{0,8}"[^"]/,
  // Hexadecimal is a secret when its label says so.
  /(?:seed|entropy|priv(?:ate)?[ _-]?key)(?:[ _-]?hex)?["']?\s{0,8}[:=]\s{0,8}["']?(?:0x)?[0-9a-f]{32}/i,
  /-BEGIN [A-Z ]{0,20}PRIVATE KEY-/,
];

/** By chance, a PSBT or a signature has parts between "+" and "/" that look like a key. */
const LONG_BASE64 = /[0-9A-Za-z+/]{80,}/g;
const WRAPPED_PSBT = /\bcHNidP8[0-9A-Za-z+/\s]+/g;
const WIF_WITH_TYPING_ERRORS = /^[59KLc][0-9A-Za-z]{47,53}$/;
const WIF_IN_ANY_CASE = /^(?:5[hjk]|9[1-3]|k[w-z]|l[1-5]|c[m-w])[0-9a-z]{49,50}$/i;
const TRUNCATED_WIF = /^(?:5[HJK]|9[1-3]|K[w-z]|L[1-5]|c[M-W])[0-9A-Za-z]{24,55}$/;
/** The 52 or 51 characters from the start of a word, whatever breaks or spaces they have. */
const SPACED_WIF_CANDIDATE =
  /\b(?=5\s?[HJK]|9\s?[1-3]|K\s?[w-z]|L\s?[1-5]|c\s?[M-W])(?=([KLc](?:[\s-]{0,8}[1-9A-HJ-NP-Za-km-z]){51}|[59](?:[\s-]{0,8}[1-9A-HJ-NP-Za-km-z]){50}))/g;
const MINI_KEY = /^S[1-9A-HJ-NP-Za-km-z]{21,39}$/;
/** The lengths of entropy and of a seed, and a private key with one digit lost or doubled. */
const RAW_HEX = /^(?:0x)?(?:(?:[0-9a-f]{8}){4,8}|[0-9a-f]{63,65}|[0-9a-f]{128})$/i;
const MISTYPED_SEED_QR = /^\d{44,100}$/;
const SEPARATORS = /[\s"'`“”‘’-]|:(?=[0-9a-f]{2}\b)/gi;

const EXTENDED_KEY_LENGTH = 111;
const EXTENDED_KEY_TOKEN = /\b[0-9A-Za-z]{111}\b/g;
const PRIVATE_PREFIXES = Array.from('xyzYZtuvUV', letter => `${letter}prv`);

const MAX_WORD_SHARE = 0.75;

function listTokens(text: string): string[] {
  return (
    text
      .replace(WRAPPED_PSBT, ' ')
      .replace(LONG_BASE64, ' ')
      .match(/[0-9A-Za-z]{22,}/g) ?? []
  );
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

/** True for a key with a valid checksum and any version, such as another coin's. */
function isExtendedPrivateKey(token: string): boolean {
  const payload = decodeBase58Check(token);
  return payload !== null && hasPrivateKeyData(payload);
}

/** The checksum shows which prefix a key had before it was mistyped, cut off or edited to "xpub". */
function isPrivateKeyWithAlteredPrefix(text: string): boolean {
  return PRIVATE_PREFIXES.some(prefix =>
    isExtendedPrivateKey(prefix + text.slice(prefix.length - EXTENDED_KEY_LENGTH)),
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
    (text.match(EXTENDED_KEY_TOKEN) ?? []).some(isExtendedPrivateKey) ||
    containsValidWif(text)
  );
}

/**
 * True when the whole of `text` is one key or seed, however it is grouped or damaged. Outside key
 * text, a txid or an order number would match.
 */
export function isBarePrivateKey(text: string): boolean {
  const compactText = text.replace(SEPARATORS, '');
  return (
    RAW_HEX.test(compactText) ||
    MISTYPED_SEED_QR.test(compactText) ||
    WIF_IN_ANY_CASE.test(text.trim()) ||
    (TRUNCATED_WIF.test(compactText) && isRandomMixedCase(compactText)) ||
    isPrivateKeyWithAlteredPrefix(compactText) ||
    containsPrivateKey(compactText)
  );
}
