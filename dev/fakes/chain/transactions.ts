import { Transaction } from 'bitcoinjs-lib';
import { computeScriptHash, computeSha256, fromDisplayHex, toDisplayHex } from './hashes';
import type { FakeOutpoint, FakeTransaction } from './types';

const REPLACEABLE_SEQUENCE = 0xfffffffd;

/** The byte counts of a typical signed input, by the prefix of the script that it spends. */
const INPUT_SIZES = [
  { scriptPrefix: '5120', scriptSig: 0, witness: [64] }, // P2TR key path
  { scriptPrefix: '0020', scriptSig: 0, witness: [0, 71, 71, 105] }, // P2WSH 2-of-3
  { scriptPrefix: 'a914', scriptSig: 23, witness: [71, 33] }, // P2SH-P2WPKH
  { scriptPrefix: '76a9', scriptSig: 106, witness: [] }, // P2PKH
];
const P2WPKH_INPUT_SIZE = { scriptSig: 0, witness: [71, 33] };

export interface TransactionParts {
  /** `script` is the scriptPubKey that the input spends. Empty for a coinbase transaction. */
  readonly inputs: readonly (FakeOutpoint & { readonly script: string })[];
  readonly outputs: readonly { readonly script: string; readonly valueSats: number }[];
  /** Makes the txids of otherwise equal transactions differ. */
  readonly locktime: number;
}

export function parseTransaction(rawHex: string): FakeTransaction {
  return toFakeTransaction(Transaction.fromBuffer(Buffer.from(rawHex, 'hex')), rawHex);
}

/** Signatures are filler bytes of a realistic size. */
export function buildTransaction({ inputs, outputs, locktime }: TransactionParts): FakeTransaction {
  const transaction = new Transaction();
  transaction.version = 2;
  transaction.locktime = locktime;
  transaction.ins = inputs.length === 0 ? [buildCoinbaseInput()] : inputs.map(buildSignedInput);
  transaction.outs = outputs.map(({ script, valueSats }) => ({
    script: Buffer.from(script, 'hex'),
    value: BigInt(valueSats),
  }));
  return toFakeTransaction(transaction, Buffer.from(transaction.toBuffer()).toString('hex'));
}

type Input = Transaction['ins'][number];

function buildSignedInput({ txid, vout, script }: TransactionParts['inputs'][number]): Input {
  const size =
    INPUT_SIZES.find(({ scriptPrefix }) => script.startsWith(scriptPrefix)) ?? P2WPKH_INPUT_SIZE;
  return {
    hash: fromDisplayHex(txid),
    index: vout,
    sequence: REPLACEABLE_SEQUENCE,
    script: Buffer.alloc(size.scriptSig, 1),
    witness: size.witness.map(byteCount => Buffer.alloc(byteCount, 1)),
  };
}

function buildCoinbaseInput(): Input {
  return {
    hash: Buffer.alloc(32),
    index: 0xffffffff,
    sequence: 0xffffffff,
    script: Buffer.alloc(8, 1),
    witness: [Buffer.alloc(32)],
  };
}

function toFakeTransaction(transaction: Transaction, rawHex: string): FakeTransaction {
  const spentInputs = transaction.isCoinbase() ? [] : transaction.ins;
  return {
    txid: transaction.getId(),
    rawHex,
    vsize: transaction.virtualSize(),
    inputs: spentInputs.map(({ hash, index }) => ({ txid: toDisplayHex(hash), vout: index })),
    outputs: transaction.outs.map(output => {
      const script = Buffer.from(output.script).toString('hex');
      return { script, scriptHash: computeScriptHash(script), valueSats: Number(output.value) };
    }),
  };
}

/** Returns a transaction whose output 0 pays `valueSats` to `script` from an unknown input. */
export function buildFundingTransaction(script: string, valueSats: number): FakeTransaction {
  const input = { txid: computeSha256(script).toString('hex'), vout: 0, script };
  return buildTransaction({ inputs: [input], outputs: [{ script, valueSats }], locktime: 0 });
}

export function sumValues(outputs: readonly { readonly valueSats: number }[]): number {
  return outputs.reduce((sum, { valueSats }) => sum + valueSats, 0);
}
