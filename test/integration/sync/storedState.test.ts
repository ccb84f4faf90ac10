import { SUBSCRIBE } from '../../support/electrumMethods';
import { setUpWallet } from '../../support/syncHarness';
import { omitSyncOutcome } from '../../support/walletStates';

it('keeps the stored state when the server is more than 6 blocks behind', async () => {
  const { chain, payReceiveIndex, syncOnce } = await setUpWallet();
  payReceiveIndex(0, 50_000);
  chain.mineBlocks(7);
  const stateBefore = await syncOnce();

  chain.disconnectBlocks(7);

  expect(omitSyncOutcome(await syncOnce())).toEqual(omitSyncOutcome(stateBefore));
});

it('accepts a lower tip for one sync only', async () => {
  const { chain, harness, walletId, syncOnce } = await setUpWallet();
  chain.mineBlocks(20);
  await syncOnce();
  chain.disconnectBlocks(10);
  harness.services.sync.allowConnections();
  await harness.services.sync.acceptServerTip(walletId);
  await harness.services.sync.suspend();

  chain.disconnectBlocks(10);
  await syncOnce();

  expect(await harness.getErrorCode(walletId)).toBe('server_behind');
});

it('keeps watching an address past the gap after all of its history was dropped', async () => {
  const { chain, payReceiveIndex, syncOnce } = await setUpWallet();
  const txids = [19, 39].map(index => payReceiveIndex(index, 1_000));
  await syncOnce();
  txids.forEach(txid => chain.dropTransaction(txid));
  await syncOnce();

  payReceiveIndex(39, 50_000);

  expect((await syncOnce()).pendingTotalSats).toBe(50_000);
});

it('requests fresh statuses when a transaction arrives between two subscriptions', async () => {
  const { chain, wallet, server, syncOnce } = await setUpWallet();
  chain.addTransaction(
    [{ foreignSats: 9_000 }],
    [0, 1].map(index => ({ address: wallet.getAddress('receive', index), valueSats: 4_000 })),
  );
  const staleScriptHashes = new Set([wallet.getScriptHash('receive', 0)]);
  server.interceptRequest = ({ method, params }) =>
    method === SUBSCRIBE && staleScriptHashes.delete(params[0])
      ? { action: 'alter', alterResult: () => null }
      : undefined;

  expect(await syncOnce()).toMatchObject({ syncState: 'ok', pendingTotalSats: 8_000 });
});

it('fails before any receive address is sent when the window would exceed 100000 addresses', async () => {
  const { wallet, server, harness, walletId, payReceiveIndex, syncOnce } = await setUpWallet();
  payReceiveIndex(0, 50_000);
  await syncOnce();
  // Moving the used address avoids deriving 100,000 of them. Its window ends at 100,001.
  await harness.sql.execute(
    'UPDATE addresses SET address_index = 99980 WHERE status IS NOT NULL',
    [],
  );
  server.clearRequests();

  await harness.syncLive(walletId);

  expect(await harness.getErrorCode(walletId)).toBe('address_limit_reached');
  expect(harness.listRequested(SUBSCRIBE)).not.toContain(wallet.getScriptHash('receive', 1));
});

describe('deleteWallet', () => {
  /** A wallet with at least one row in every table that has a `wallet_id` column. */
  async function setUpWalletWithEveryRow() {
    const { chain, harness, walletId, payReceiveIndex, syncOnce } = await setUpWallet();
    const { notes, privacyReview } = harness.services;
    const txid = payReceiveIndex(0, 546);
    chain.mineBlock();
    await syncOnce();
    await notes.saveNote({ walletId, refType: 'tx', refId: txid }, 'Rent');
    await privacyReview.setReviewed({ walletId, kind: 'dust_received', refId: null }, true);
    await harness.sql.execute(
      'INSERT INTO checkpoint_transactions (wallet_id, txid, raw_hex) VALUES (?, ?, ?)',
      [walletId, txid, chain.getTransaction(txid).rawHex],
    );
    return { harness, walletId };
  }

  it('leaves no row of the wallet in any table', async () => {
    const { harness, walletId } = await setUpWalletWithEveryRow();
    expect(Object.values(await harness.countWalletRows(walletId))).not.toContain(0);

    await harness.services.wallets.deleteWallet(walletId);

    const rowCounts = Object.entries(await harness.countWalletRows(walletId));
    expect(rowCounts.filter(([, rowCount]) => rowCount !== 0)).toEqual([]);
  });
});
