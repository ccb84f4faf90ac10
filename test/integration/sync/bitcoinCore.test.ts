import { readFileSync, writeFileSync } from 'node:fs';
import { PROFILE_NAMES } from '../../../dev/fakes/electrum/profiles';
import { FakeChain } from '../../../dev/fakes/FakeChain';
import {
  loadExpectedState,
  loadSnapshot,
  loadWallets,
  SNAPSHOT_NAMES,
} from '../../fixtures/regtest';
import { startServer } from '../../support/startServer';
import { SyncHarness } from '../../support/syncHarness';
import { createDatabasePath } from '../../support/temporaryFiles';
import { sortByOutpoint } from '../../support/walletStates';

const WALLETS = loadWallets();

async function addRegtestWallets(server, gapLimit) {
  const harness = await SyncHarness.start(server);
  const walletIds = [];
  for (const wallet of WALLETS) {
    walletIds.push(await harness.addWallet(wallet.descriptors.multipath, gapLimit));
  }
  return { harness, walletIds, gapLimit };
}

async function syncAllWallets({ services: { sync } }) {
  sync.allowConnections();
  await sync.syncAll();
  await sync.suspend();
}

async function expectSyncToEqualCore({ harness, walletIds, gapLimit }, snapshotName) {
  await syncAllWallets(harness);
  const { tipHeight, wallets } = loadExpectedState(snapshotName);
  for (const [index, { name }] of WALLETS.entries()) {
    const expected =
      gapLimit < wallets[name].minimumGapLimit ? wallets[name].withGapLimit20 : wallets[name];
    const state = await harness.readState(walletIds[index]);
    expect({ name, ...state }).toMatchObject({
      name,
      syncError: null,
      tipHeight,
      confirmedTotalSats: expected.confirmedTotalSats,
      pendingTotalSats: expected.pendingTotalSats,
    });
    expectUtxosToEqual(state.utxos, expected.utxos);
    expectTransactionsToEqual(state.transactions, expected.transactions);
    expectAddressesToEqual(state.addresses, expected.addresses);
  }
}

function expectUtxosToEqual(utxos, coreUtxos) {
  expect(sortByOutpoint(utxos)).toEqual(
    sortByOutpoint<any>(coreUtxos).map(({ txid, vout, valueSats, height }) => ({
      txid,
      vout,
      valueSats,
      blockHeight: height,
    })),
  );
}

function expectTransactionsToEqual(transactions, coreTransactions) {
  const unknownFeeTxids = transactions.filter(item => item.feeSats === null).map(item => item.txid);
  expect(sortByOutpoint(transactions)).toEqual(
    sortByOutpoint<any>(coreTransactions).map(core => ({
      txid: core.txid,
      blockHeight: core.height,
      blockHash: core.blockHash,
      blockTime: core.blockTime,
      confirmations: core.confirmations,
      netSats: core.netSats,
      // A fee may be unknown only when an input is foreign.
      feeSats: !core.allInputsMine && unknownFeeTxids.includes(core.txid) ? null : core.feeSats,
      vsize: core.vsize,
    })),
  );
}

function expectAddressesToEqual(addresses, coreAddresses) {
  const expected = coreAddresses.map(
    ({ chain, index, address, receivingOutputCount, balanceSats }) => ({
      chain,
      index,
      address,
      used: true,
      receiveCount: receivingOutputCount,
      balanceSats,
    }),
  );
  expect(new Set(addresses.filter(address => address.used))).toEqual(new Set(expected));
}

describe('the eight regtest wallets equal Bitcoin Core', () => {
  it.each(SNAPSHOT_NAMES)('after a first sync of snapshot %s', async snapshotName => {
    const server = await startServer({ chain: FakeChain.fromSnapshot(loadSnapshot(snapshotName)) });

    await expectSyncToEqualCore(await addRegtestWallets(server, 20), snapshotName);
  });

  describe.each([20, 200])('at gapLimit %i', gapLimit => {
    let walletIds;
    let emptyWalletsFile;

    // Deriving is most of the work, so every profile starts from one sync of an empty chain.
    beforeAll(async () => {
      const chain = new FakeChain({ network: 'regtest', tipHeight: 0 });
      const setup = await addRegtestWallets(await startServer({ chain }), gapLimit);
      await syncAllWallets(setup.harness);
      walletIds = setup.walletIds;
      emptyWalletsFile = readFileSync(setup.harness.databasePath);
    });

    it.each(PROFILE_NAMES)('through every snapshot on server profile %s', async profile => {
      const chain = FakeChain.fromSnapshot(loadSnapshot('confirmed'));
      const databasePath = createDatabasePath();
      writeFileSync(databasePath, emptyWalletsFile);
      const harness = await SyncHarness.start(await startServer({ chain, profile }), databasePath);

      for (const snapshotName of SNAPSHOT_NAMES) {
        chain.loadSnapshot(loadSnapshot(snapshotName));
        await expectSyncToEqualCore({ harness, walletIds, gapLimit }, snapshotName);
      }
    });
  });

  it('when the server splits its lines across writes', async () => {
    const chain = FakeChain.fromSnapshot(loadSnapshot('reorg'));
    const server = await startServer({ chain, splitsWrites: true });

    await expectSyncToEqualCore(await addRegtestWallets(server, 20), 'reorg');
  });
});
