import {
  BENCHMARK_WALLETS,
  loadBenchmarkSnapshot,
} from '../../../dev/benchmarks/data/benchmarkData';
import { countRoundTrips } from '../../../dev/fakes/electrum/countRoundTrips';
import { FakeChain } from '../../../dev/fakes/FakeChain';
import { waitUntil } from '../../../dev/node/waitUntil';
import {
  GET_HEADER,
  GET_HISTORY,
  GET_TRANSACTION,
  LIST_UNSPENT,
  SUBSCRIBE,
} from '../../support/electrumMethods';
import { startServer } from '../../support/startServer';
import { setUpWallet, SyncHarness } from '../../support/syncHarness';

/** `server.version`, then the genesis header and the tip together. */
const HANDSHAKE_ROUND_TRIP_COUNT = 2;
const benchmarkChain = FakeChain.fromSnapshot(loadBenchmarkSnapshot());

async function setUpBenchmarkWallet(name) {
  const wallet = BENCHMARK_WALLETS.find(candidate => candidate.name === name);
  const server = await startServer({ chain: benchmarkChain });
  const harness = await SyncHarness.start(server);
  const walletId = await harness.addWallet(wallet.slip132);
  const countSyncRoundTrips = async () =>
    (await countRoundTrips(server, () => harness.syncLive(walletId))) - HANDSHAKE_ROUND_TRIP_COUNT;
  return { wallet, server, harness, walletId, countSyncRoundTrips };
}

describe.each([
  { name: 'wpkh-100', maxFirstSyncCount: 6, maxRefreshCount: 2 },
  { name: 'wpkh-2000', maxFirstSyncCount: 77, maxRefreshCount: 6 },
])('benchmark wallet $name', ({ name, maxFirstSyncCount, maxRefreshCount }) => {
  it(`reaches Bitcoin Core's totals in at most ${maxFirstSyncCount} round trips`, async () => {
    const { wallet, harness, walletId, countSyncRoundTrips } = await setUpBenchmarkWallet(name);

    expect(await countSyncRoundTrips()).toBeLessThanOrEqual(maxFirstSyncCount);
    expect(await harness.services.wallets.getWallet(walletId)).toMatchObject({
      confirmedSats: wallet.confirmedTotalSats,
      transactionCount: wallet.transactionCount,
      utxoCount: wallet.utxoCount,
    });
  });

  it(`refreshes with statuses alone in at most ${maxRefreshCount} round trips`, async () => {
    const { server, harness, walletId, countSyncRoundTrips } = await setUpBenchmarkWallet(name);
    await harness.syncLive(walletId);
    await harness.restart();
    server.clearRequests();

    expect(await countSyncRoundTrips()).toBeLessThanOrEqual(maxRefreshCount);
    expect(harness.listRequested(GET_HISTORY, LIST_UNSPENT, GET_TRANSACTION)).toEqual([]);
    expect(harness.listRequested(GET_HEADER)).toEqual([0]);
  });
});

it('requests each transaction once and cross-checks 20 addresses', async () => {
  const { wallet, server, harness, walletId } = await setUpBenchmarkWallet('wpkh-100');

  await harness.syncLive(walletId);

  expect(server.getRequests(GET_TRANSACTION)).toHaveLength(wallet.transactionCount);
  expect(server.getRequests(LIST_UNSPENT)).toHaveLength(20);
});

describe('one new payment while connected', () => {
  async function setUpLiveWallet() {
    const setup = await setUpWallet();
    const { chain, server, harness, walletId, payReceiveIndex } = setup;
    Array.from({ length: 30 }, (_, index) => payReceiveIndex(index, 10_000));
    chain.mineBlock();
    await harness.syncLive(walletId);
    server.clearRequests();
    const receivePayment = async () => {
      payReceiveIndex(30, 50_000);
      await waitUntil(
        async () => (await harness.services.wallets.getWallet(walletId)).pendingSats === 50_000,
      );
    };
    return { ...setup, receivePayment };
  }

  it('queries only that address and the one that the window gains', async () => {
    const { wallet, harness, receivePayment } = await setUpLiveWallet();

    await receivePayment();

    expect(new Set(harness.listRequested(SUBSCRIBE, GET_HISTORY, LIST_UNSPENT))).toEqual(
      new Set([wallet.getScriptHash('receive', 30), wallet.getScriptHash('receive', 50)]),
    );
  });

  it('is stored after 2 round trips', async () => {
    const { server, receivePayment } = await setUpLiveWallet();

    expect(await countRoundTrips(server, receivePayment)).toBe(2);
  });

  it('writes only the rows that changed', async () => {
    const { harness, receivePayment } = await setUpLiveWallet();
    const countChanges = async () =>
      (await harness.sql.execute('SELECT total_changes() AS count', []))[0].count as number;
    const countBefore = await countChanges();

    await receivePayment();

    // The transaction, its 3 inputs and outputs, 1 UTXO, 2 addresses, and the wallet row twice.
    expect((await countChanges()) - countBefore).toBe(9);
  });
});
