import { fromHex, toHex } from '@exodus/bytes/hex.js';
import { RawOldTx, RawTx } from '@scure/btc-signer/script.js';
import { AppError } from '../errors/AppError';
import { computeDoubleSha256Hex } from './hashes';
import type { Transaction, TransactionInput } from './types';

const COINBASE_PREVIOUS_TXID = '0'.repeat(64);
const MAX_SUPPLY_SATS = 2_100_000_000_000_000;
const WITNESS_SCALE_FACTOR = 4;

/** Decodes what a server returned for `txid`, and rejects it unless it hashes to `txid`. */
export function decodeVerifiedTransaction(txid: string, rawHex: string): Transaction {
  const transaction = tryDecodeTransaction(rawHex);
  if (transaction?.txid !== txid || !hasValidTotal(transaction)) {
    throw new AppError(
      'transaction_invalid',
      `rawHex is not a valid transaction with txid ${txid}`,
    );
  }
  return transaction;
}

function tryDecodeTransaction(rawHex: string): Transaction | null {
  try {
    return decodeTransaction(fromHex(rawHex));
  } catch {
    return null;
  }
}

function decodeTransaction(bytes: Uint8Array): Transaction {
  const decoded = RawTx.decode(bytes);
  // BIP-141: the txid covers the serialization without witnesses.
  const strippedBytes = decoded.segwitFlag ? RawOldTx.encode(decoded) : bytes;
  const weight = strippedBytes.length * (WITNESS_SCALE_FACTOR - 1) + bytes.length;
  const inputs: TransactionInput[] = decoded.inputs.map(input => ({
    outpoint: { txid: toHex(input.txid), vout: input.index },
    previousOutput: null,
  }));
  const isCoinbase = inputs.length === 1 && inputs[0]?.outpoint.txid === COINBASE_PREVIOUS_TXID;
  return {
    txid: computeDoubleSha256Hex(strippedBytes),
    vsize: Math.ceil(weight / WITNESS_SCALE_FACTOR),
    isCoinbase,
    inputs: isCoinbase ? [] : inputs,
    outputs: decoded.outputs.map(output => ({
      script: toHex(output.script),
      valueSats: Number(output.amount),
    })),
  };
}

/** The consensus limit also keeps every amount an exact JavaScript integer. */
function hasValidTotal({ outputs }: Transaction): boolean {
  return outputs.reduce((total, output) => total + output.valueSats, 0) <= MAX_SUPPLY_SATS;
}
