import type { UnspentOutput } from '../../application/ports/chainSource';
import { decodeBlockHeader } from '../../domain/transaction/blockHeader';
import type { BlockHeader, HistoryEntry } from '../../domain/transaction/types';
import { createMalformedError } from './electrumErrors';
import { isRecord } from './isRecord';

// These checks run on Hermes for every entry of every history, so they use no schema library.

const HASH_HEX_LENGTH = 64;
const HEADER_HEX_LENGTH = 160;
/** Consensus reads a lock time from this value on as a timestamp, so no height reaches it. */
const HEIGHT_LIMIT = 500_000_000;
const OUTPUT_INDEX_LIMIT = 2 ** 32;
const NON_HEX_DIGIT = /[^0-9a-f]/;

function isHex(value: unknown, length: number): value is string {
  return typeof value === 'string' && value.length === length && !NON_HEX_DIGIT.test(value);
}

function isIntegerInRange(value: unknown, min: number, limit: number): value is number {
  return typeof value === 'number' && Number.isInteger(value) && value >= min && value < limit;
}

function parseList<Entry>(result: unknown, parseEntry: (entry: unknown) => Entry): Entry[] {
  if (!Array.isArray(result)) {
    throw createMalformedError('an array');
  }
  return result.map(parseEntry);
}

export function assertVersionResult(result: unknown): void {
  if (!Array.isArray(result) || typeof result[1] !== 'string') {
    throw createMalformedError('[software, protocol_version]');
  }
}

export function parseHeader(result: unknown, height: number): BlockHeader {
  if (!isHex(result, HEADER_HEX_LENGTH)) {
    throw createMalformedError(`an 80-byte header at height ${height}`);
  }
  return decodeBlockHeader(result, height);
}

export function parseTip(result: unknown): BlockHeader {
  if (!isRecord(result) || !isIntegerInRange(result.height, 0, HEIGHT_LIMIT)) {
    throw createMalformedError('{ height, hex }');
  }
  return parseHeader(result.hex, result.height);
}

export function parseStatus(result: unknown): string | null {
  if (result !== null && !isHex(result, HASH_HEX_LENGTH)) {
    throw createMalformedError('a status hash or null');
  }
  return result;
}

export function parseHistory(result: unknown): HistoryEntry[] {
  return parseList(result, entry => {
    if (
      !isRecord(entry) ||
      !isHex(entry.tx_hash, HASH_HEX_LENGTH) ||
      !isIntegerInRange(entry.height, -1, HEIGHT_LIMIT)
    ) {
      throw createMalformedError('{ tx_hash, height }');
    }
    return { txid: entry.tx_hash, height: entry.height };
  });
}

export function parseUnspentOutputs(result: unknown): UnspentOutput[] {
  return parseList(result, entry => {
    if (
      !isRecord(entry) ||
      !isHex(entry.tx_hash, HASH_HEX_LENGTH) ||
      !isIntegerInRange(entry.tx_pos, 0, OUTPUT_INDEX_LIMIT) ||
      !isIntegerInRange(entry.value, 0, Number.MAX_SAFE_INTEGER)
    ) {
      throw createMalformedError('{ tx_hash, tx_pos, value }');
    }
    return { txid: entry.tx_hash, vout: entry.tx_pos, valueSats: entry.value };
  });
}

/** The digits are checked when the transaction is decoded and compared with its txid. */
export function parseRawTransaction(result: unknown): string {
  if (typeof result !== 'string' || result === '') {
    throw createMalformedError('a raw transaction');
  }
  return result;
}
