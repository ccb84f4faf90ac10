import { waitUntilIdle } from '../../../dev/fakes/electrum/countRoundTrips';
import { ElectrumSession } from '../../../dev/fakes/electrum/ElectrumSession';
import { PROFILE_NAMES, SERVER_PROFILES } from '../../../dev/fakes/electrum/profiles';
import { FakeChain } from '../../../dev/fakes/FakeChain';
import { SampleWallet } from '../../../dev/fakes/SampleWallet';
import { waitUntil } from '../../../dev/node/waitUntil';
import {
  GET_HEADER,
  GET_HISTORY,
  GET_TIP,
  GET_TRANSACTION,
  LIST_UNSPENT,
  SUBSCRIBE,
} from '../../support/electrumMethods';
import { startServer } from '../../support/startServer';
import { setUpWallet, SyncHarness } from '../../support/syncHarness';
import { omitSyncOutcome } from '../../support/walletStates';

/** A synced wallet with one payment, and a second mined payment that it has not seen yet. */
async function setUpWalletWithNewPayment(options = {}) {
  const setup = await setUpWallet(options);
  const storedTxid = setup.payReceiveIndex(0, 50_000);
  setup.chain.mineBlock();
  const stateBefore = await setup.syncOnce();
  const newTxid = setup.payReceiveIndex(1, 70_000);
  setup.chain.mineBlock();
  setup.server.clearRequests();

  async function expectSyncToFailWith(code) {
    const state = await setup.syncOnce();
    expect(await setup.harness.getErrorCode(setup.walletId)).toBe(code);
    expect(omitSyncOutcome(state)).toEqual(omitSyncOutcome(stateBefore));
  }
  return { ...setup, storedTxid, newTxid, expectSyncToFailWith };
}

function alterResults(server, altersByMethod) {
  server.interceptRequest = ({ method, params }) =>
    altersByMethod[method] && {
      action: 'alter',
      alterResult: result => altersByMethod[method](result, params[0]),
    };
}

describe('the sync fails and changes nothing', () => {
  it('on a transaction with an altered amount', async () => {
    const { server, expectSyncToFailWith } = await setUpWalletWithNewPayment();
    // 70,000 and 70,001 as little-endian integers.
    alterResults(server, { [GET_TRANSACTION]: rawHex => rawHex.replace('70110100', '71110100') });

    await expectSyncToFailWith('transaction_invalid');
  });

  it('on a transaction with trailing bytes', async () => {
    const { server, expectSyncToFailWith } = await setUpWalletWithNewPayment();
    alterResults(server, { [GET_TRANSACTION]: rawHex => `${rawHex}00` });

    await expectSyncToFailWith('transaction_invalid');
  });

  it('on a transaction that does not touch the address', async () => {
    const { chain, server, expectSyncToFailWith } = await setUpWalletWithNewPayment();
    const foreignTxid = chain.addTransaction([{ foreignSats: 9_000 }], [{ valueSats: 8_000 }]);
    alterResults(server, {
      [GET_HISTORY]: history => [...history, { tx_hash: foreignTxid, height: 0 }],
    });

    await expectSyncToFailWith('history_invalid');
  });

  it.each([GET_HISTORY, LIST_UNSPENT, GET_TRANSACTION, GET_HEADER, SUBSCRIBE])(
    'on a malformed result of %s',
    async method => {
      const { server, expectSyncToFailWith } = await setUpWalletWithNewPayment();
      alterResults(server, { [method]: () => 42 });

      await expectSyncToFailWith('response_malformed');
    },
  );

  it('on an empty history for an address that has a status', async () => {
    const { server, expectSyncToFailWith } = await setUpWalletWithNewPayment();
    alterResults(server, { [GET_HISTORY]: () => [] });

    await expectSyncToFailWith('history_incomplete');
  });

  it('on a history that omits an output which listunspent returns', async () => {
    const { server, payReceiveIndex, expectSyncToFailWith } = await setUpWalletWithNewPayment();
    payReceiveIndex(1, 9_000);
    alterResults(server, { [GET_HISTORY]: history => history.slice(0, 1) });

    await expectSyncToFailWith('history_incomplete');
  });

  it('on a history that omits a spend which listunspent reflects', async () => {
    const { chain, server, newTxid, expectSyncToFailWith } = await setUpWalletWithNewPayment();
    chain.addTransaction([{ txid: newTxid, vout: 0 }], [{ valueSats: 69_000 }]);
    alterResults(server, { [GET_HISTORY]: history => history.slice(0, 1) });

    await expectSyncToFailWith('history_inconsistent');
  });

  it('on an address reported as unused although a fetched transaction pays it', async () => {
    const { chain, wallet, server, storedTxid, expectSyncToFailWith } =
      await setUpWalletWithNewPayment();
    chain.addTransaction(
      [{ txid: storedTxid, vout: 0 }],
      [{ address: wallet.getAddress('change', 0), valueSats: 49_000 }],
    );
    alterResults(server, {
      [SUBSCRIBE]: (status, scriptHash) =>
        scriptHash === wallet.getScriptHash('change', 0) ? null : status,
    });

    await expectSyncToFailWith('history_incomplete');
  });

  it('on two histories that list one transaction at different heights', async () => {
    const { chain, wallet, server, expectSyncToFailWith } = await setUpWalletWithNewPayment();
    chain.addTransaction(
      [{ foreignSats: 9_000 }],
      [2, 3].map(index => ({ address: wallet.getAddress('receive', index), valueSats: 4_000 })),
    );
    alterResults(server, {
      [GET_HISTORY]: (history, scriptHash) =>
        scriptHash === wallet.getScriptHash('receive', 3)
          ? [{ ...history[0], height: chain.tip.height }]
          : history,
    });

    await expectSyncToFailWith('history_inconsistent');
  });

  it.each(PROFILE_NAMES.filter(name => name !== 'fulcrum'))(
    'on a history past the limit of %s',
    async profile => {
      const { payReceiveIndex, expectSyncToFailWith } = await setUpWalletWithNewPayment({
        profile,
        profileOverrides: { maxHistoryLength: 1 },
      });
      payReceiveIndex(1, 9_000);

      await expectSyncToFailWith('history_too_large');
    },
  );

  it('on an address with stored history that a server past its limit reports as unused', async () => {
    const { payReceiveIndex, expectSyncToFailWith } = await setUpWalletWithNewPayment({
      profile: 'fulcrum',
      profileOverrides: { maxHistoryLength: 1 },
    });
    payReceiveIndex(0, 9_000);

    await expectSyncToFailWith('history_too_large');
  });
});

describe('a payment that is listed together with its replacement', () => {
  /** The server goes on answering for address 0 from a chain on which nothing was replaced. */
  async function setUpDoubleSpend({ isOriginalStored }) {
    const [chain, staleChain] = [new FakeChain({ tipTime: 1e9 }), new FakeChain({ tipTime: 1e9 })];
    const wallet = new SampleWallet('double spend');
    const [originalTxid] = [chain, staleChain].map(each =>
      each.payAddress(wallet.getAddress('receive', 0), 100_000),
    );
    const harness = await SyncHarness.start(await startServer({ chain }));
    const walletId = await harness.addWallet(wallet.descriptor);
    if (isOriginalStored) {
      await harness.syncOnce(walletId);
    }
    chain.replaceTransaction(originalTxid, [
      { address: wallet.getAddress('receive', 1), valueSats: 100_000 },
    ]);
    const staleSession = new ElectrumSession(staleChain, SERVER_PROFILES.romanz);
    const staleScriptHash = wallet.getScriptHash('receive', 0);
    const answerFromStaleChain = method => (result, scriptHash) =>
      scriptHash === staleScriptHash ? staleSession.callMethod(method, [scriptHash]) : result;
    const methods = [SUBSCRIBE, GET_HISTORY, LIST_UNSPENT];
    alterResults(
      harness.server,
      Object.fromEntries(methods.map(name => [name, answerFromStaleChain(name)])),
    );
    const findTransaction = chain.findTransaction.bind(chain);
    chain.findTransaction = txid => findTransaction(txid) ?? staleChain.findTransaction(txid);
    return { harness, walletId };
  }

  it.each([false, true])('fails the sync when isOriginalStored is %s', async isOriginalStored => {
    const { harness, walletId } = await setUpDoubleSpend({ isOriginalStored });

    const state = await harness.syncOnce(walletId);

    expect(await harness.getErrorCode(walletId)).toBe('history_inconsistent');
    expect(state.pendingTotalSats).toBe(isOriginalStored ? 100_000 : 0);
  });
});

describe('a server that claims history everywhere', () => {
  it.each([
    ['empty histories', () => []],
    ['a foreign transaction', txid => [{ tx_hash: txid, height: 0 }]],
  ])('stops the scan within a few windows when it answers with %s', async (_, createHistory) => {
    const { chain, server, harness, syncOnce } = await setUpWallet();
    const foreignTxid = chain.addTransaction([{ foreignSats: 9_000 }], [{ valueSats: 8_000 }]);
    alterResults(server, {
      [SUBSCRIBE]: () => 'ab'.repeat(32),
      [GET_HISTORY]: () => createHistory(foreignTxid),
    });

    expect((await syncOnce()).syncState).toBe('error');
    expect(harness.listRequested(SUBSCRIBE).length).toBeLessThanOrEqual(200);
  });

  it('gets at most five windows per chain while it withholds the histories', async () => {
    const { server, harness, walletId } = await setUpWallet();
    server.interceptRequest = ({ method }) => {
      if (method === SUBSCRIBE) {
        return { action: 'alter', alterResult: () => 'ab'.repeat(32) };
      }
      return method === GET_HISTORY ? { action: 'stall' } : undefined;
    };

    void harness.syncLive(walletId);
    await waitUntil(() => server.getRequests(GET_HISTORY).length >= 160);
    await waitUntilIdle(server);

    expect(harness.listRequested(SUBSCRIBE).length).toBeLessThanOrEqual(200);
  });
});

it('syncs one wallet while another fails on the same connection', async () => {
  const { chain, server, harness, walletId, newTxid } = await setUpWalletWithNewPayment();
  const other = new SampleWallet('other');
  chain.payAddress(other.getAddress('receive', 0), 8_000);
  const otherId = await harness.addWallet(other.descriptor);
  alterResults(server, { [GET_TRANSACTION]: (rawHex, txid) => (txid === newTxid ? '00' : rawHex) });

  harness.services.sync.allowConnections();
  await harness.services.sync.syncAll();

  expect(await harness.readState(walletId)).toMatchObject({
    syncState: 'error',
    confirmedTotalSats: 50_000,
  });
  expect(await harness.readState(otherId)).toMatchObject({
    syncState: 'ok',
    pendingTotalSats: 8_000,
  });
});

it('syncs an address whose history is complete although listunspent is past the limit', async () => {
  const { server, syncOnce } = await setUpWalletWithNewPayment();
  server.interceptRequest = ({ method }) =>
    method === LIST_UNSPENT
      ? { action: 'fail', error: { code: 1, message: 'Too many unspent outputs' } }
      : undefined;

  expect(await syncOnce()).toMatchObject({ syncState: 'ok', confirmedTotalSats: 120_000 });
});

it('ends a requested sync although the server announces a block during every sync', async () => {
  const { chain, server, syncOnce } = await setUpWalletWithNewPayment();
  server.interceptRequest = ({ method }) => {
    if (method === GET_TIP) {
      chain.mineBlock();
    }
  };

  expect(await syncOnce()).toMatchObject({ syncState: 'ok', confirmedTotalSats: 120_000 });
});
