import { FakeChain } from '../../../dev/fakes/FakeChain';
import {
  loadDecodedTransactions,
  loadExpectedState,
  loadScenarios,
  loadSnapshot,
  loadWallets,
} from '../../fixtures/regtest';
import { startServer } from '../../support/startServer';
import { SyncHarness } from '../../support/syncHarness';
import { setUpInsights } from './setUpInsights';

const decodedTransactions = loadDecodedTransactions();

function sortClusters(clusters) {
  return clusters.map(cluster => [...cluster].sort()).sort();
}

/** Merges address sets from Bitcoin Core's decoding, without the app's code. */
function computeExpectedClusters({ addresses, transactions, utxos }) {
  let addressSets = addresses.map(({ address }) => [address]);
  for (const { txid } of transactions.filter(transaction => transaction.allInputsMine)) {
    const { inputs, outputs } = decodedTransactions[txid];
    const isInvolved = set => [...inputs, ...outputs].some(io => set.includes(io.address));
    addressSets = [
      addressSets.filter(isInvolved).flat(),
      ...addressSets.filter(set => !isInvolved(set)),
    ];
  }
  return addressSets
    .map(set => utxos.filter(utxo => set.includes(utxo.address)))
    .filter(cluster => cluster.length > 0)
    .map(cluster => cluster.map(utxo => `${utxo.txid}:${utxo.vout}`));
}

/** The chain as it was when `txid` was mined, so that its outputs are unspent. */
function loadSnapshotUpTo(walletName, txid) {
  const { transactions } = loadExpectedState('confirmed').wallets[walletName];
  const { height } = transactions.find(transaction => transaction.txid === txid);
  const blocks = loadSnapshot('confirmed').blocks.filter(block => block.height <= height);
  return { tipHeight: height, blocks, mempool: [] };
}

async function startRegtest(snapshot) {
  const chain = FakeChain.fromSnapshot(snapshot);
  const harness = await SyncHarness.start(await startServer({ chain }));
  return async walletName => {
    const { descriptors } = loadWallets().find(wallet => wallet.name === walletName);
    const walletId = await harness.addWallet(descriptors.multipath, 40);
    await harness.syncOnce(walletId);
    return harness.services.linkCheck.getUtxoClusters(walletId);
  };
}

describe('UTXO clusters', () => {
  it("equal those computed from Bitcoin Core's data for every regtest wallet", async () => {
    const syncClusters = await startRegtest(loadSnapshot('mempool'));

    for (const [name, state] of Object.entries(loadExpectedState('mempool').wallets)) {
      expect(sortClusters(await syncClusters(name))).toEqual(
        sortClusters(computeExpectedClusters(state)),
      );
    }
  });

  it.each(['coinjoin', 'payjoin-send', 'payjoin-receive'])(
    'leave each output of the regtest %s on its own',
    async scenarioName => {
      const { txid, wallets } = loadScenarios().find(({ name }) => name === scenarioName);
      const syncClusters = await startRegtest(loadSnapshotUpTo(wallets[0], txid));

      const clusters = (await syncClusters(wallets[0])).filter(cluster =>
        cluster.some(outpoint => outpoint.startsWith(txid)),
      );

      expect(new Set(clusters.map(cluster => cluster.length))).toEqual(new Set([1]));
    },
  );

  it('carry the note of a spent output to its change', async () => {
    const { services, walletId, wallet, payReceiveIndex, spendPayments, syncOnce } =
      await setUpInsights();
    const txid = payReceiveIndex(0, 500_000);
    payReceiveIndex(1, 10_000);
    spendPayments([txid], [{ address: wallet.getAddress('change', 0), valueSats: 400_000 }]);
    await syncOnce();
    await services.notes.saveNote({ walletId, refType: 'utxo', refId: `${txid}:0` }, 'Exchange');

    expect(await services.linkCheck.loadClusters(walletId)).toMatchObject([
      { utxos: [{ valueSats: 400_000 }], notes: [{ text: 'Exchange' }] },
      { utxos: [{ valueSats: 10_000 }], notes: [] },
    ]);
  });
});
