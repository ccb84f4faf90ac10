import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { join } from 'node:path';
import { createOwnSource } from '../../../dev/fakes/createOwnSource';
import { waitUntil } from '../../../dev/node/waitUntil';
import { GET_TRANSACTION, SUBSCRIBE } from '../../support/electrumMethods';
import { startServer } from '../../support/startServer';
import { setUpWallet } from '../../support/syncHarness';
import { expectStateToMatchChain, omitSyncOutcome } from '../../support/walletStates';

/** A synced wallet with a note, and a spend and a payment that it has not seen yet. */
async function setUpChangedWallet() {
  const setup = await setUpWallet();
  const { chain, wallet, harness, walletId, payReceiveIndex, syncOnce } = setup;
  const txid = payReceiveIndex(0, 50_000);
  chain.mineBlock();
  const stateBefore = await syncOnce();
  const noteTarget = { walletId, refType: 'utxo', refId: `${txid}:0` } as const;
  await harness.services.notes.saveNote(noteTarget, 'Rent');
  chain.addTransaction(
    [{ txid, vout: 0 }],
    [{ address: wallet.getAddress('change', 0), valueSats: 49_000 }],
  );
  chain.mineBlocks(3);
  payReceiveIndex(1, 70_000);
  setup.server.clearRequests();

  async function expectOldStateThenRecovery() {
    expect(omitSyncOutcome(await harness.readState(walletId))).toEqual(
      omitSyncOutcome(stateBefore),
    );
    setup.server.interceptRequest = () => undefined;
    expectStateToMatchChain(await syncOnce(), chain, wallet);
    expect(await harness.services.notes.getNote(noteTarget)).toBe('Rent');
  }
  return { ...setup, expectOldStateThenRecovery };
}

it('keeps the old state after a disconnect at any request index, and then syncs', async () => {
  const reference = await setUpChangedWallet();
  await reference.syncOnce();
  const requestCount = reference.server.requests.length;
  expect(requestCount).toBeGreaterThan(50);

  for (let failingIndex = 0; failingIndex < requestCount; failingIndex += 1) {
    const { server, harness, walletId, syncOnce, expectOldStateThenRecovery } =
      await setUpChangedWallet();
    server.interceptRequest = ({ index }) =>
      index === failingIndex ? { action: 'disconnect' } : undefined;

    await syncOnce();

    expect(await harness.getErrorCode(walletId)).toBe('connection_closed');
    await expectOldStateThenRecovery();
  }
});

it('keeps the old state when the process is killed during the commit, and then syncs', async () => {
  const { harness, walletId, expectOldStateThenRecovery } = await setUpChangedWallet();
  const script = join(__dirname, '../../support/killDuringCommit.ts');

  const child = spawn(
    process.execPath,
    ['--import', 'tsx', script, harness.databasePath, walletId],
    { stdio: 'inherit' },
  );
  const [, signal] = await once(child, 'exit');
  await harness.restart();

  expect(signal).toBe('SIGKILL');
  await expectOldStateThenRecovery();
});

it('resumes from its downloads after a disconnect at transaction 700 of 1500', async () => {
  const { chain, server, harness, payReceiveIndex, syncOnce } = await setUpWallet();
  Array.from({ length: 1_500 }, (_, index) => payReceiveIndex(Math.floor(index / 5), 2_000));
  chain.mineBlock();
  let transactionRequestCount = 0;
  server.interceptRequest = ({ method }) =>
    method === GET_TRANSACTION && ++transactionRequestCount === 700
      ? { action: 'disconnect' }
      : undefined;
  expect(await syncOnce()).toMatchObject({ syncState: 'error', confirmedTotalSats: 0 });

  await harness.restart();
  server.clearRequests();

  expect(await syncOnce()).toMatchObject({ syncState: 'ok', confirmedTotalSats: 3_000_000 });
  // Up to 500 requests were in flight at the disconnect.
  expect(server.getRequests(GET_TRANSACTION).length).toBeLessThanOrEqual(1_300);
});

describe('during a sync', () => {
  async function startStalledSync() {
    const setup = await setUpChangedWallet();
    let releaseResponses;
    const until = new Promise(resolve => (releaseResponses = resolve));
    setup.server.interceptRequest = ({ method }) =>
      method === GET_TRANSACTION ? { action: 'stall', until } : undefined;
    const sync = setup.harness.syncLive(setup.walletId);
    await waitUntil(() => setup.server.getRequests(GET_TRANSACTION).length > 0);
    return { ...setup, sync, releaseResponses };
  }

  it('deleting the wallet leaves no rows and no connection', async () => {
    const { server, harness, walletId, sync, releaseResponses } = await startStalledSync();

    await harness.services.wallets.deleteWallet(walletId);
    releaseResponses();
    await sync;
    await waitUntil(() => server.openConnectionCount === 0);

    expect(new Set(Object.values(await harness.countWalletRows(walletId)))).toEqual(new Set([0]));
  });

  it('suspending closes the connection and stores no error', async () => {
    const { server, harness, walletId, expectOldStateThenRecovery } = await startStalledSync();

    await harness.services.sync.suspend();
    await waitUntil(() => server.openConnectionCount === 0);

    expect(await harness.getErrorCode(walletId)).toBeUndefined();
    await expectOldStateThenRecovery();
  });

  it('saving another source closes the old connection and syncs from the new server', async () => {
    const { chain, wallet, server, harness, walletId } = await startStalledSync();
    const newServer = await startServer({ chain });

    await harness.services.source.saveSource(createOwnSource(newServer.endpoint));
    await waitUntil(
      () => server.openConnectionCount === 0 && newServer.getRequests(SUBSCRIBE).length > 0,
    );

    expectStateToMatchChain(await harness.syncOnce(walletId), chain, wallet);
  });
});
