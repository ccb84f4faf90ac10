import type {
  Outpoint,
  Transaction,
  TransactionOutput,
  WalletInput,
  WalletOutput,
  WalletTransaction,
} from './types';

export interface WalletLookups {
  /** Returns the wallet's address with this scriptPubKey, or null. */
  findOwnAddress(script: string): string | null;
  /** Returns null when the transaction that created `outpoint` is not known. */
  findOutput(outpoint: Outpoint): TransactionOutput | null;
}

export function toWalletTransaction(
  transaction: Transaction,
  blockHeight: number | null,
  { findOwnAddress, findOutput }: WalletLookups,
): WalletTransaction {
  const inputs: WalletInput[] = transaction.inputs.map(input => {
    const previousOutput = input.previousOutput ?? findOutput(input.outpoint);
    const ownAddress = previousOutput === null ? null : findOwnAddress(previousOutput.script);
    return { outpoint: input.outpoint, previousOutput, ownAddress };
  });
  const outputs: WalletOutput[] = transaction.outputs.map(({ script, valueSats }) => ({
    script,
    valueSats,
    ownAddress: findOwnAddress(script),
  }));
  const { txid, vsize, isCoinbase } = transaction;
  return {
    txid,
    vsize,
    isCoinbase,
    inputs,
    outputs,
    blockHeight,
    netSats: computeNetSats(inputs, outputs),
    feeSats: computeFeeSats({ isCoinbase, inputs, outputs }),
  };
}

/** Returns null for a coinbase and while any input's previous output is unknown. */
export function computeFeeSats({
  isCoinbase,
  inputs,
  outputs,
}: Pick<Transaction, 'isCoinbase' | 'inputs' | 'outputs'>): number | null {
  const previousOutputs = inputs.flatMap(input => input.previousOutput ?? []);
  if (isCoinbase || previousOutputs.length < inputs.length) {
    return null;
  }
  return sumValues(previousOutputs) - sumValues(outputs);
}

/** Returns the distinct addresses of the wallet among `entries`. */
export function collectOwnAddresses(entries: readonly (WalletInput | WalletOutput)[]): Set<string> {
  return new Set(entries.flatMap(entry => entry.ownAddress ?? []));
}

export function isOwn(entry: { readonly ownAddress: string | null }): boolean {
  return entry.ownAddress !== null;
}

export function sumValues(outputs: readonly { readonly valueSats: number }[]): number {
  return outputs.reduce((total, output) => total + output.valueSats, 0);
}

function computeNetSats(inputs: readonly WalletInput[], outputs: readonly WalletOutput[]): number {
  const spentOutputs = inputs.filter(isOwn).flatMap(input => input.previousOutput ?? []);
  return sumValues(outputs.filter(isOwn)) - sumValues(spentOutputs);
}
