// The alphabets and generator of BIP-380.
const INPUT_ALPHABET =
  '0123456789()[],\'/*abcdefgh@:$%{}IJKLMNOPQRSTUVWXYZ&+-.;<=>?!^_|~ijklmnopqrstuvwxyzABCDEFGH`#"\\ ';
const CHECKSUM_ALPHABET = 'qpzry9x8gf2tvdw0s3jn54khce6mua7l';
const GENERATOR = [0xf5dee51989n, 0xa9fdca3312n, 0x1bab10e32dn, 0x3706b1677an, 0x644d626ffdn];
const CHECKSUM_LENGTH = 8;

function appendSymbol(remainder: bigint, symbol: number): bigint {
  const topBits = Number(remainder >> 35n);
  return GENERATOR.reduce(
    (result, term, bitIndex) => ((topBits >> bitIndex) & 1 ? result ^ term : result),
    ((remainder & 0x7ffffffffn) << 5n) ^ BigInt(symbol),
  );
}

/** Each character gives its low 5 bits, and every three give one more symbol for their high bits. */
function expandToSymbols(characterCodes: readonly number[]): number[] {
  const symbols: number[] = [];
  for (let offset = 0; offset < characterCodes.length; offset += 3) {
    const group = characterCodes.slice(offset, offset + 3);
    symbols.push(...group.map(code => code & 31));
    symbols.push(group.reduce((symbol, code) => symbol * 3 + (code >> 5), 0));
  }
  return symbols;
}

/** Returns the BIP-380 checksum, or null when `body` has a character outside its alphabet. */
export function computeChecksum(body: string): string | null {
  const characterCodes = Array.from(body, character => INPUT_ALPHABET.indexOf(character));
  if (characterCodes.includes(-1)) {
    return null;
  }
  const padding = new Array<number>(CHECKSUM_LENGTH).fill(0);
  const remainder = expandToSymbols(characterCodes).concat(padding).reduce(appendSymbol, 1n) ^ 1n;
  return padding
    .map((_, index) => Number((remainder >> BigInt(5 * (CHECKSUM_LENGTH - 1 - index))) & 31n))
    .map(symbol => CHECKSUM_ALPHABET.charAt(symbol))
    .join('');
}

/** `checksum` is null when `text` has no "#". */
export function splitChecksum(text: string): { body: string; checksum: string | null } {
  const separatorIndex = text.indexOf('#');
  return separatorIndex === -1
    ? { body: text, checksum: null }
    : { body: text.slice(0, separatorIndex), checksum: text.slice(separatorIndex + 1) };
}
