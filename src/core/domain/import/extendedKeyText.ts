import { decodeBase58Check } from '../descriptor/base58check';

/**
 * A public prefix and the other 107 characters, with any white space between them. The lookahead
 * keeps the word "xpub" in a label from starting a match that overlaps the key after it.
 */
const SPACED_PUBLIC_KEY =
  /[xyzYZtuvUV]\s{0,40}p\s{0,40}u\s{0,40}b(?=\s{0,40}[5-9D-F])(?:\s{0,40}[1-9A-HJ-NP-Za-km-z]){107}/g;

/**
 * Replaces each extended key that has a public prefix and a valid checksum, also one that is
 * wrapped over lines or written in groups. `replace` receives the key without white space.
 */
export function replaceExtendedKeys(
  text: string,
  replace: (key: string, payload: Uint8Array) => string,
): string {
  return text.replace(SPACED_PUBLIC_KEY, match => {
    const key = match.replace(/\s/g, '');
    const payload = decodeBase58Check(key);
    return payload === null ? match : replace(key, payload);
  });
}
