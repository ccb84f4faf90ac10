import { fromHex, toHex } from '@exodus/bytes/hex.js';
import { bech32, bech32m } from '@scure/base';
import { OP, Script } from '@scure/btc-signer/script.js';
import { AppError } from '../errors/AppError';
import { decodeBase58Check, encodeBase58Check } from './base58check';
import type { Network } from './types';

export interface ParsedAddress {
  /** The scriptPubKey in hexadecimal. */
  readonly script: string;
  readonly network: Network;
  /** As `encodeAddress` spells it: lower case for bech32, and "tb1" for a regtest address. */
  readonly address: string;
}

const NETWORKS: readonly Network[] = ['mainnet', 'testnet'];
const BECH32_PREFIXES: Readonly<Record<Network, string>> = { mainnet: 'bc', testnet: 'tb' };
const REGTEST_BECH32_PREFIX = 'bcrt';

/** In hexadecimal: the script bytes around the 20-byte hash, and the address's version byte. */
const BASE58_TEMPLATES = [
  { prefix: '76a914', suffix: '88ac', versions: { mainnet: '00', testnet: '6f' } },
  { prefix: 'a914', suffix: '87', versions: { mainnet: '05', testnet: 'c4' } },
] as const;
const HASH_HEX_LENGTH = 40;

/** BIP-141: OP_0 with 20 or 32 bytes, or OP_1 to OP_16 with 2 to 40 bytes. */
const WITNESS_SCRIPT = /^(?:00(?:.{42}|.{66})|(?:5[1-9a-f]|60)(?:..){3,41})$/;
const MAX_WITNESS_VERSION = 16;

function selectBech32Variant(witnessVersion: number): typeof bech32 {
  return witnessVersion === 0 ? bech32 : bech32m;
}

function encodeWitnessAddress(scriptHex: string, network: Network): string | null {
  const script = fromHex(scriptHex);
  const [opcode = OP.OP_0, programLength] = script;
  const program = script.subarray(2);
  if (programLength !== program.length) {
    return null;
  }
  const version = opcode === OP.OP_0 ? 0 : opcode - OP.OP_1 + 1;
  const words = [version, ...bech32.toWords(program)];
  return selectBech32Variant(version).encode(BECH32_PREFIXES[network], words);
}

/** Returns null for a script that has no address: P2PK, bare multisig, OP_RETURN and others. */
export function encodeAddress(scriptHex: string, network: Network): string | null {
  if (WITNESS_SCRIPT.test(scriptHex)) {
    return encodeWitnessAddress(scriptHex, network);
  }
  for (const { prefix, suffix, versions } of BASE58_TEMPLATES) {
    const hash = scriptHex.slice(prefix.length, prefix.length + HASH_HEX_LENGTH);
    if (scriptHex === prefix + hash + suffix) {
      return encodeBase58Check(fromHex(versions[network] + hash));
    }
  }
  return null;
}

type DecodedAddress = Omit<ParsedAddress, 'address'>;

function decodeWitnessAddress(text: string): DecodedAddress | null {
  const lowerCaseText = text.toLowerCase();
  for (const variant of [bech32, bech32m]) {
    const { prefix, words = [] } = variant.decodeUnsafe(lowerCaseText) || {};
    const [version = 0, ...programWords] = words;
    const program = bech32.fromWordsUnsafe(programWords);
    const network =
      prefix === REGTEST_BECH32_PREFIX
        ? 'testnet'
        : NETWORKS.find(name => BECH32_PREFIXES[name] === prefix);
    const isValidVersion =
      version <= MAX_WITNESS_VERSION && variant === selectBech32Variant(version);
    if (network && program && isValidVersion) {
      return { script: toHex(Script.encode([version, program])), network };
    }
  }
  return null;
}

function decodeBase58Address(text: string): DecodedAddress | null {
  const payload = toHex(decodeBase58Check(text) ?? new Uint8Array());
  for (const { prefix, suffix, versions } of BASE58_TEMPLATES) {
    const network = NETWORKS.find(name => payload.startsWith(versions[name]));
    if (network) {
      return { script: prefix + payload.slice(2) + suffix, network };
    }
  }
  return null;
}

/** Like `parseAddress`, but returns null for invalid text. */
export function decodeAddress(text: string): ParsedAddress | null {
  const [addressText = ''] = text
    .replace(/[\s\u200b-\u200f"'“”‘’]/g, '')
    .replace(/^bitcoin:(?:\/\/)?/i, '')
    .split('?');
  const decoded = decodeWitnessAddress(addressText) ?? decodeBase58Address(addressText);
  const address = decoded && encodeAddress(decoded.script, decoded.network);
  return decoded && address ? { ...decoded, address } : null;
}

/** Accepts an address or a BIP-21 `bitcoin:` URI, also with quotes, spaces or line breaks. */
export function parseAddress(text: string): ParsedAddress {
  const parsed = decodeAddress(text);
  if (parsed === null) {
    throw new AppError('address_invalid', 'text must be a Base58Check, bech32 or bech32m address');
  }
  return parsed;
}
