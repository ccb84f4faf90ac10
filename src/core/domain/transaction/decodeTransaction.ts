import { fromHex, toHex } from '@exodus/bytes/hex.js';
import { concatBytes } from '@noble/hashes/utils.js';
import { RawTx, RawWitness } from '@scure/btc-signer/script.js';
import { AppError } from '../errors/AppError';
import { computeDoubleSha256Hex } from './hashes';
import type { Transaction, TransactionInput } from './types';
import { sumValues } from './walletTransaction';

const COINBASE_PREVIOUS_TXID = '0'.repeat(64);
const MAX_SUPPLY_SATS = 2_100_000_000_000_000;
const WITNESS_SCALE_FACTOR = 4;
const VERSION_BYTE_COUNT = 4;
const SEGWIT_FLAG_BYTE_COUNT = 2;
const LOCK_TIME_BYTE_COUNT = 4;

/** Only `verifyTransaction` turns it into a `Transaction`. */
export interface UnverifiedTransaction {
  readonly content: Omit<Transaction, 'txid'>;
  /** BIP-141: the txid covers the serialization without witnesses. */
  readonly strippedBytes: Uint8Array;
}

export function decodeTransaction(rawHex: string): UnverifiedTransaction {
  try {
    return decodeBytes(fromHex(rawHex));
  } catch {
    throw new AppError('transaction_invalid', 'rawHex is not a serialized transaction');
  }
}

/** Rejects what a server returned for `txid` unless it hashes to `txid`. */
export function verifyTransaction(
  txid: string,
  { content, strippedBytes }: UnverifiedTransaction,
): Transaction {
  const transaction = { txid, ...content };
  if (computeDoubleSha256Hex(strippedBytes) !== txid || !hasValidTotal(transaction)) {
    throw new AppError('transaction_invalid', `expected a valid transaction with txid ${txid}`);
  }
  return transaction;
}

function decodeBytes(bytes: Uint8Array): UnverifiedTransaction {
  const decoded = RawTx.decode(bytes);
  const strippedBytes = decoded.witnesses ? stripWitnesses(bytes, decoded.witnesses) : bytes;
  const weight = strippedBytes.length * (WITNESS_SCALE_FACTOR - 1) + bytes.length;
  const inputs: TransactionInput[] = decoded.inputs.map(input => ({
    outpoint: { txid: toHex(input.txid), vout: input.index },
    previousOutput: null,
  }));
  const isCoinbase = inputs.length === 1 && inputs[0]?.outpoint.txid === COINBASE_PREVIOUS_TXID;
  const content = {
    vsize: Math.ceil(weight / WITNESS_SCALE_FACTOR),
    isCoinbase,
    inputs: isCoinbase ? [] : inputs,
    outputs: decoded.outputs.map(output => ({
      script: toHex(output.script),
      valueSats: Number(output.amount),
    })),
  };
  return { content, strippedBytes };
}

/** BIP-144 puts a flag after the version, and the witnesses before the lock time. */
function stripWitnesses(bytes: Uint8Array, witnesses: readonly Uint8Array[][]): Uint8Array {
  const lockTimeOffset = bytes.length - LOCK_TIME_BYTE_COUNT;
  const witnessByteCount = witnesses.reduce(
    (count, witness) => count + RawWitness.encode(witness).length,
    0,
  );
  return concatBytes(
    bytes.subarray(0, VERSION_BYTE_COUNT),
    bytes.subarray(VERSION_BYTE_COUNT + SEGWIT_FLAG_BYTE_COUNT, lockTimeOffset - witnessByteCount),
    bytes.subarray(lockTimeOffset),
  );
}

/** The consensus limit also keeps every amount an exact JavaScript integer. */
function hasValidTotal({ outputs }: Transaction): boolean {
  return sumValues(outputs) <= MAX_SUPPLY_SATS;
}
