import { type WalletState } from '../../dev/cli/readWalletState';
import { computeWalletState } from '../../dev/fakes/computeWalletState';
import { FakeChain } from '../../dev/fakes/FakeChain';
import { SampleWallet } from '../../dev/fakes/SampleWallet';

export function sortByOutpoint<Item extends { txid: string; vout?: number }>(
  items: readonly Item[],
) {
  return [...items].sort((a, b) => a.txid.localeCompare(b.txid) || (a.vout ?? 0) - (b.vout ?? 0));
}

/** The net amounts, the UTXOs and the address balances must each add up to the balance. */
export function expectTotalsToAgree(state: WalletState) {
  const totalSats = state.confirmedTotalSats + state.pendingTotalSats;
  expect(sumNumbers(state.transactions.map(transaction => transaction.netSats))).toBe(totalSats);
  expect(sumNumbers(state.utxos.map(utxo => utxo.valueSats))).toBe(totalSats);
  expect(sumNumbers(state.addresses.map(address => address.balanceSats))).toBe(totalSats);
}

/** Compares with the fake chain's own account of the wallet. */
export function expectStateToMatchChain(
  state: WalletState,
  chain: FakeChain,
  wallet: SampleWallet,
) {
  const expected = computeWalletState(chain, wallet.derivedAddresses);
  expect(state).toMatchObject({
    syncError: null,
    tipHeight: chain.tip.height,
    confirmedTotalSats: expected.confirmedSats,
    pendingTotalSats: expected.pendingSats,
  });
  expect(sortByOutpoint(state.utxos)).toEqual(
    expected.utxos.map(utxo => ({ ...utxo, address: undefined })),
  );
  expect(sortByOutpoint(state.transactions)).toMatchObject(
    expected.transactions.map(({ txid, blockHeight, blockHash, blockTime, netSats, vsize }) => ({
      txid,
      blockHeight,
      blockHash,
      blockTime,
      netSats,
      vsize,
    })),
  );
}

/** The state without the outcome of the last sync. */
export function omitSyncOutcome(state: WalletState) {
  return { ...state, syncState: undefined, syncError: undefined };
}

function sumNumbers(values: number[]) {
  return values.reduce((total, value) => total + value, 0);
}
