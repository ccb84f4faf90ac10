import { omitSyncOutcome, setUpWallet, SUBSCRIBE } from '../../support/syncHarness';

it('keeps the stored state when the server is more than 6 blocks behind', async () => {
  const { chain, payReceiveIndex, syncOnce } = await setUpWallet();
  payReceiveIndex(0, 50_000);
  chain.mineBlocks(7);
  const stateBefore = await syncOnce();

  chain.disconnectBlocks(7);

  expect(omitSyncOutcome(await syncOnce())).toEqual(omitSyncOutcome(stateBefore));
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
