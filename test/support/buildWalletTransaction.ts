import { toWalletTransaction } from '../../src/core/domain/transaction/walletTransaction';

/** `[owner, valueSats]`. An owner that starts with "own" is an address of the wallet. */
type Entry = [string, number];

/** A null input is foreign, with an unknown previous output. */
export function buildWalletTransaction(inputs: (Entry | null)[], outputs: Entry[]) {
  const toOutput = ([script, valueSats]: Entry) => ({ script, valueSats });
  return toWalletTransaction(
    {
      txid: 'txid',
      vsize: 141,
      isCoinbase: inputs.length === 0,
      inputs: inputs.map((_, vout) => ({
        outpoint: { txid: 'parent', vout },
        previousOutput: null,
      })),
      outputs: outputs.map(toOutput),
    },
    800_000,
    {
      findOwnAddress: script => (script.startsWith('own') ? script : null),
      findOutput: ({ vout }) => inputs[vout] && toOutput(inputs[vout]),
    },
  );
}
