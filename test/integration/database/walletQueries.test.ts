import { FakeChain } from '../../../dev/fakes/FakeChain';
import { SampleWallet } from '../../../dev/fakes/SampleWallet';
import { loadExpectedState, loadSnapshot, loadWallets } from '../../fixtures/regtest';
import { startServer } from '../../support/startServer';
import { setUpWallet, SyncHarness } from '../../support/syncHarness';

const PAGE = { offset: 0, limit: 50 };
const OTHER_WALLET = new SampleWallet('other wallet');
const LARGEST_FIRST = { filter: 'all', order: 'largest' } as const;

const listField = (items, field) => items.map(item => item[field]);

/** Receives 1,000,000, then 30,000 and 546 on one address, and pays 100,000 in the mempool. */
async function setUpHistory() {
  const context = await setUpWallet();
  const { chain, wallet, payReceiveIndex } = context;
  const [deposit, second, dust] = [
    [0, 1_000_000],
    [2, 30_000],
    [2, 546],
  ].map(([index, valueSats]) => {
    const txid = payReceiveIndex(index, valueSats);
    chain.mineBlock();
    return txid;
  });
  const payment = chain.addTransaction(
    [{ txid: deposit, vout: 0 }],
    [{ valueSats: 100_000 }, { address: wallet.getAddress('change', 0), valueSats: 899_000 }],
  );
  await context.syncOnce();
  return { ...context, ...context.harness.services, deposit, second, dust, payment };
}

describe('activity queries', () => {
  it.each([
    ['all', [-101_000, 546, 30_000, 1_000_000]],
    ['received', [546, 30_000, 1_000_000]],
    ['outgoing', [-101_000]],
    ['pending', [-101_000]],
  ])('lists %s transactions, pending first and then newest first', async (filter, expectedNets) => {
    const { activity, walletId } = await setUpHistory();

    const items = await activity.listTransactions(walletId, filter, PAGE);

    expect(listField(items, 'netSats')).toEqual(expectedNets);
  });

  it('returns each transaction of one block on exactly one page', async () => {
    const { chain, harness, walletId, payReceiveIndex, syncOnce } = await setUpWallet();
    const txids = [0, 1, 2, 3, 4].map(index => payReceiveIndex(index, 5_000));
    chain.mineBlock();
    await syncOnce();

    const pages = await Promise.all(
      [0, 2, 4].map(offset =>
        harness.services.activity.listTransactions(walletId, 'all', { offset, limit: 2 }),
      ),
    );

    expect(listField(pages.flat(), 'txid').sort()).toEqual(txids.sort());
  });

  it('lists the transactions that pay an address or spend from it', async () => {
    const { activity, wallet, walletId, deposit, payment } = await setUpHistory();

    const items = await activity.listAddressTransactions(
      walletId,
      wallet.getAddress('receive', 0),
      PAGE,
    );

    expect(listField(items, 'txid')).toEqual([payment, deposit]);
  });

  it('merges the recent transactions of all wallets', async () => {
    const { activity, chain, harness } = await setUpHistory();
    chain.mineBlock({ txids: [chain.payAddress(OTHER_WALLET.getAddress('receive', 0), 7_000)] });
    await harness.syncOnce(await harness.addWallet(OTHER_WALLET.descriptor));

    expect(listField(await activity.listRecentTransactions(3), 'netSats')).toEqual([
      -101_000, 7_000, 546,
    ]);
  });

  it('returns the balance history that Bitcoin Core’s transactions add up to', async () => {
    const server = await startServer({ chain: FakeChain.fromSnapshot(loadSnapshot('reorg')) });
    const harness = await SyncHarness.start(server);
    const { descriptors } = loadWallets().find(wallet => wallet.name === 'wpkh');
    const walletId = await harness.addWallet(descriptors.multipath);
    await harness.syncOnce(walletId);
    const expectedByHeight = new Map();
    let balanceSats = 0;
    for (const { height, blockTime, netSats } of loadExpectedState('reorg').wallets.wpkh
      .transactions) {
      if (height !== null) {
        balanceSats += netSats;
        expectedByHeight.set(height, { blockHeight: height, blockTime, balanceSats });
      }
    }

    const history = await harness.services.activity.getBalanceHistory(walletId);

    expect(history).toEqual([...expectedByHeight.values()]);
  });
});

describe('UTXO queries', () => {
  it.each([
    ['all', 'largest', [899_000, 30_000, 546]],
    ['all', 'smallest', [546, 30_000, 899_000]],
    ['all', 'newest', [899_000, 546, 30_000]],
    ['all', 'oldest', [30_000, 546, 899_000]],
    ['reused', 'largest', [30_000, 546]],
    ['dust', 'largest', [546]],
  ])('lists %s UTXOs, %s first', async (filter, order, expectedValues) => {
    const { utxos, walletId } = await setUpHistory();

    const items = await utxos.listUtxos(walletId, { filter, order }, PAGE);

    expect(listField(items, 'valueSats')).toEqual(expectedValues);
  });

  it('lists only the UTXOs that have a note of their own', async () => {
    const { utxos, notes, walletId, second, dust } = await setUpHistory();
    await notes.saveNote({ walletId, refType: 'utxo', refId: `${second}:0` }, "Ann's gift");
    await notes.saveNote({ walletId, refType: 'tx', refId: dust }, 'Not about the UTXO');

    const items = await utxos.listUtxos(walletId, { ...LARGEST_FIRST, filter: 'noted' }, PAGE);

    expect(items).toMatchObject([{ txid: second, note: "Ann's gift" }]);
  });

  it('totals the UTXOs with their flags', async () => {
    const { utxos, walletId } = await setUpHistory();

    expect(await utxos.getUtxoTotals(walletId, 'all')).toEqual({
      utxoCount: 3,
      valueSats: 929_546,
      reusedCount: 2,
      dustCount: 1,
    });
  });

  it('finds a spent output with its spender', async () => {
    const { utxos, walletId, deposit, payment } = await setUpHistory();

    const utxo = await utxos.findUtxo(walletId, { txid: deposit, vout: 0 });

    expect(utxo).toMatchObject({ valueSats: 1_000_000, spenderTxid: payment });
  });

  it('finds no UTXO for someone else’s output', async () => {
    const { utxos, walletId, payment } = await setUpHistory();

    expect(await utxos.findUtxo(walletId, { txid: payment, vout: 0 })).toBeNull();
  });
});

describe('address queries', () => {
  it('ends the list at the gap limit', async () => {
    const { addresses, walletId } = await setUpHistory();

    const items = await addresses.listAddresses(walletId, 'receive', { offset: 21, limit: 50 });

    expect(listField(items, 'index')).toEqual([21, 22]);
  });

  it('skips an unused address below the last used one as the next unused', async () => {
    const { addresses, walletId } = await setUpHistory();

    expect(await addresses.findNextUnusedAddress(walletId, 'receive')).toMatchObject({ index: 3 });
  });

  it('does not offer an address whose only payment was dropped', async () => {
    const { chain, harness, walletId, payReceiveIndex, syncOnce } = await setUpWallet();
    const txid = payReceiveIndex(0, 5_000);
    await syncOnce();
    chain.dropTransaction(txid);
    await syncOnce();

    const nextUnused = await harness.services.addresses.findNextUnusedAddress(walletId, 'receive');

    expect(nextUnused.index).toBe(1);
  });
});
