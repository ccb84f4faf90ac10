import { GET_HISTORY, LIST_UNSPENT, SUBSCRIBE } from '../../support/electrumMethods';
import { setUpWallet } from '../../support/syncHarness';

function listUsedIndexes(state, chain = 'receive') {
  return state.addresses.filter(item => item.used && item.chain === chain).map(item => item.index);
}

function listScriptHashes(wallet, chain, count) {
  return Array.from({ length: count }, (_, index) => wallet.getScriptHash(chain, index));
}

it('finds indexes 0 and 20 but not 41 at gapLimit 20', async () => {
  const { payReceiveIndex, syncOnce } = await setUpWallet();
  [0, 20, 41].forEach(index => payReceiveIndex(index, 10_000));

  expect(listUsedIndexes(await syncOnce())).toEqual([0, 20]);
});

it('finds index 41 after gapLimit is raised to 21', async () => {
  const { payReceiveIndex, syncOnce, harness, walletId } = await setUpWallet();
  [0, 20, 41].forEach(index => payReceiveIndex(index, 10_000));
  await syncOnce();

  await harness.services.wallets.setGapLimit(walletId, 21);

  expect(listUsedIndexes(await syncOnce())).toEqual([0, 20, 41]);
});

it('adds an output of a stored transaction once the window reaches its address', async () => {
  const { chain, wallet, syncOnce, harness, walletId } = await setUpWallet();
  chain.addTransaction(
    [{ foreignSats: 9_000 }],
    [
      { address: wallet.getAddress('receive', 0), valueSats: 3_000 },
      { address: wallet.getAddress('receive', 30), valueSats: 5_000 },
    ],
  );
  await syncOnce();

  await harness.services.wallets.setGapLimit(walletId, 30);

  expect((await syncOnce()).transactions).toMatchObject([{ netSats: 8_000 }]);
});

it('keeps known funds after gapLimit is lowered', async () => {
  const { payReceiveIndex, syncOnce, harness, walletId } = await setUpWallet({}, 60);
  payReceiveIndex(50, 10_000);
  await syncOnce();

  await harness.services.wallets.setGapLimit(walletId, 20);

  expect((await syncOnce()).pendingTotalSats).toBe(10_000);
});

it('keeps known funds after the pending payment that bridged the gap is dropped', async () => {
  const { chain, payReceiveIndex, syncOnce } = await setUpWallet();
  const bridgingTxid = payReceiveIndex(19, 1_000);
  payReceiveIndex(39, 10_000);
  await syncOnce();

  chain.dropTransaction(bridgingTxid);

  expect(listUsedIndexes(await syncOnce())).toEqual([39]);
});

it('scans the change chain past addresses that are used but empty', async () => {
  const { chain, wallet, payReceiveIndex, syncOnce } = await setUpWallet();
  let txid = payReceiveIndex(0, 1_000_000);
  for (let index = 0; index <= 45; index += 1) {
    const change = {
      address: wallet.getAddress('change', index),
      valueSats: 999_000 - index * 1_000,
    };
    txid = chain.addTransaction([{ txid, vout: 0 }], [change]);
  }
  chain.mineBlock();

  expect((await syncOnce()).confirmedTotalSats).toBe(954_000);
});

it.each(['electrumx', 'mempool'] as const)(
  'sends exactly the script hashes of the window to %s',
  async profile => {
    const { wallet, payReceiveIndex, syncOnce, harness } = await setUpWallet({ profile });
    [0, 15, 33, 52, 70].forEach(index => payReceiveIndex(index, 10_000));

    await syncOnce();

    expect(new Set(harness.listRequested(SUBSCRIBE, GET_HISTORY, LIST_UNSPENT))).toEqual(
      new Set([
        ...listScriptHashes(wallet, 'receive', 91),
        ...listScriptHashes(wallet, 'change', 20),
      ]),
    );
  },
);
