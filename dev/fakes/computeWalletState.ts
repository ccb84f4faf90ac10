import { computeScriptHash } from './chain/hashes';
import { decodeAddress } from './chain/scripts';
import { sumValues } from './chain/transactions';
import type { FakeOutput, FakeUtxo } from './chain/types';
import type { FakeChain } from './FakeChain';

export interface ExpectedTransaction {
  readonly txid: string;
  readonly blockHeight: number | null;
  readonly blockHash: string | null;
  readonly blockTime: number | null;
  readonly netSats: number;
  /** The whole fee, whoever paid it. Null for a coinbase transaction. */
  readonly feeSats: number | null;
  readonly vsize: number;
}

export interface ExpectedWalletState {
  readonly confirmedSats: number;
  readonly pendingSats: number;
  /** Sorted by txid, then by vout. */
  readonly utxos: readonly (FakeUtxo & { readonly address: string })[];
  /** Sorted by txid. */
  readonly transactions: readonly ExpectedTransaction[];
}

/** The true state, on `chain`, of the wallet that owns `addresses`. */
export function computeWalletState(
  chain: FakeChain,
  addresses: readonly string[],
): ExpectedWalletState {
  const addressesByScriptHash = new Map(
    addresses.map(address => [computeScriptHash(decodeAddress(address)), address]),
  );
  const utxos = [...addressesByScriptHash]
    .flatMap(([hash, address]) => chain.listUnspent(hash).map(utxo => ({ ...utxo, address })))
    .sort((a, b) => a.txid.localeCompare(b.txid) || a.vout - b.vout);
  const history = [...addressesByScriptHash.keys()].flatMap(hash => chain.getHistory(hash));
  const sumOwnOutputs = (outputs: readonly FakeOutput[]): number =>
    sumValues(outputs.filter(({ scriptHash }) => addressesByScriptHash.has(scriptHash)));

  return {
    confirmedSats: sumValues(utxos.filter(utxo => utxo.blockHeight !== null)),
    pendingSats: sumValues(utxos.filter(utxo => utxo.blockHeight === null)),
    utxos,
    transactions: [...new Set(history.map(entry => entry.txid))].sort().map(txid => {
      const { inputs, outputs, vsize } = chain.getTransaction(txid);
      const blockHeight = chain.getBlockHeight(txid);
      const block = blockHeight === null ? null : chain.getBlock(blockHeight);
      return {
        txid,
        blockHeight,
        blockHash: block?.hash ?? null,
        blockTime: block?.time ?? null,
        netSats: sumOwnOutputs(outputs) - sumOwnOutputs(inputs.map(i => chain.getOutput(i))),
        feeSats: chain.getFeeSats(txid),
        vsize,
      };
    }),
  };
}
