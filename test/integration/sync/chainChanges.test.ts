import { FakeChain } from '../../../dev/fakes/FakeChain';
import { SampleWallet } from '../../../dev/fakes/SampleWallet';
import { GET_HEADER, GET_TIP, GET_TRANSACTION, SUBSCRIBE } from '../../support/electrumMethods';
import { setUpWallet } from '../../support/syncHarness';
import { expectStateToMatchChain } from '../../support/walletStates';

describe('confirmations', () => {
  it('follows one txid through heights -1, 0 and 800005', async () => {
    const { chain, wallet, syncOnce } = await setUpWallet();
    const parentTxid = chain.addTransaction([{ foreignSats: 60_000 }], [{ valueSats: 55_000 }]);
    chain.addTransaction(
      [{ txid: parentTxid, vout: 0 }],
      [{ address: wallet.getAddress('receive', 0), valueSats: 50_000 }],
    );
    const readConfirmations = async () => (await syncOnce()).transactions[0].confirmations;

    const withUnconfirmedParent = await readConfirmations();
    chain.mineBlock({ txids: [parentTxid] });
    const withConfirmedParent = await readConfirmations();
    chain.mineBlock({ height: 800_005 });
    chain.mineToHeight(800_010);

    expect([withUnconfirmedParent, withConfirmedParent, await readConfirmations()]).toEqual([
      0, 0, 6,
    ]);
  });

  it('refreshes the tip when a history mentions a higher block', async () => {
    const { chain, server, payReceiveIndex, syncOnce } = await setUpWallet();
    const staleTip = { height: chain.tip.height, hex: chain.tip.headerHex };
    payReceiveIndex(0, 50_000);
    chain.mineBlock();
    server.interceptRequest = ({ method }) =>
      method === GET_TIP && server.getRequests(GET_TRANSACTION).length === 0
        ? { action: 'alter', alterResult: () => staleTip }
        : undefined;

    expect((await syncOnce()).transactions).toMatchObject([{ confirmations: 1 }]);
  });

  it('requests no parent for a coinbase transaction and gives it no fee', async () => {
    const { chain, wallet, harness, syncOnce } = await setUpWallet();
    const { txids } = chain.mineBlock({
      coinbase: { address: wallet.getAddress('receive', 0), valueSats: 312_500_000 },
    });

    const state = await syncOnce();

    expect(state.transactions).toMatchObject([{ netSats: 312_500_000, feeSats: null }]);
    expect(harness.listRequested(GET_TRANSACTION)).toEqual(txids);
  });
});

describe('replacement', () => {
  it('counts a fee bump once', async () => {
    const { chain, wallet, payReceiveIndex, syncOnce } = await setUpWallet();
    const originalTxid = payReceiveIndex(0, 100_000);
    await syncOnce();

    const txid = chain.replaceTransaction(originalTxid, [
      { address: wallet.getAddress('receive', 0), valueSats: 100_000 },
    ]);

    expect(await syncOnce()).toMatchObject({ pendingTotalSats: 100_000, transactions: [{ txid }] });
  });

  it('counts a fee bump once when it happens between two requests', async () => {
    const { chain, wallet, server, payReceiveIndex, syncOnce } = await setUpWallet();
    const originalTxid = payReceiveIndex(0, 100_000);
    server.interceptRequest = ({ params }) => {
      if (params[0] === originalTxid) {
        chain.replaceTransaction(originalTxid, [
          { address: wallet.getAddress('receive', 1), valueSats: 100_000 },
        ]);
      }
    };

    expectStateToMatchChain(await syncOnce(), chain, wallet);
  });

  it('removes the row, the UTXO and the findings of a cancelled payment', async () => {
    const { chain, payReceiveIndex, syncOnce } = await setUpWallet();
    payReceiveIndex(0, 50_000);
    chain.mineBlock();
    const stateBefore = await syncOnce();
    const dustTxid = payReceiveIndex(0, 546);
    expect((await syncOnce()).findings).toHaveLength(2);

    chain.replaceTransaction(dustTxid, [{ valueSats: 546 }]);

    expect(await syncOnce()).toEqual(stateBefore);
  });
});

describe('reorgs', () => {
  it('stores the new block of a transaction that is mined again at the same height', async () => {
    const { chain, payReceiveIndex, syncOnce } = await setUpWallet();
    payReceiveIndex(0, 50_000);
    const { height } = chain.mineBlock();
    await syncOnce();

    chain.reorganize();

    const { hash, time } = chain.getBlock(height);
    expect((await syncOnce()).transactions).toMatchObject([
      { blockHeight: height, blockHash: hash, blockTime: time },
    ]);
  });

  it('replaces every block of a 20-block reorg that leaves all heights unchanged', async () => {
    const { chain, wallet, payReceiveIndex, syncOnce } = await setUpWallet();
    const txids = Array.from({ length: 20 }, (_, index) => payReceiveIndex(index, 5_000));
    txids.forEach(txid => chain.mineBlock({ txids: [txid] }));
    await syncOnce();

    chain.disconnectBlocks(20);
    txids.forEach(txid => chain.mineBlock({ txids: [txid], time: chain.tip.time + 1 }));

    expectStateToMatchChain(await syncOnce(), chain, wallet);
  });

  it('stores the new header of a block that is mined and replaced during one sync', async () => {
    const { chain, wallet, server, payReceiveIndex, syncOnce } = await setUpWallet({
      profile: 'romanz',
    });
    payReceiveIndex(0, 50_000);
    const height = chain.tip.height + 1;
    let isMined = false;
    let isReplaced = false;
    server.interceptRequest = ({ method, params }) => {
      if (method === SUBSCRIBE && !isMined) {
        isMined = true;
        chain.mineBlock();
      } else if (method === GET_HEADER && params[0] === height && !isReplaced) {
        isReplaced = true;
        const { headerHex } = chain.tip;
        chain.reorganize();
        return { action: 'alter', alterResult: () => headerHex };
      }
    };
    await syncOnce();

    expectStateToMatchChain(await syncOnce(), chain, wallet);
  });

  it('keeps a note while its transaction is out of the chain', async () => {
    const { chain, harness, walletId, payReceiveIndex, syncOnce } = await setUpWallet();
    const txid = payReceiveIndex(0, 50_000);
    chain.mineBlock();
    await syncOnce();
    const target = { walletId, refType: 'utxo', refId: `${txid}:0` } as const;
    await harness.services.notes.saveNote(target, 'Rent');

    chain.reorganize({ droppedTxids: [txid] });
    await syncOnce();

    expect(await harness.services.notes.getNote(target)).toBe('Rent');
  });
});

describe('the server’s chain', () => {
  it('fails before any script hash is sent when the server is on another network', async () => {
    const { harness, walletId, syncOnce } = await setUpWallet({
      chain: new FakeChain({ network: 'regtest' }),
    });

    await syncOnce();

    expect(await harness.getErrorCode(walletId)).toBe('network_mismatch');
    expect(harness.listRequested(SUBSCRIBE)).toEqual([]);
  });

  it.each([
    [6, undefined],
    [7, 'server_behind'],
  ])(
    'with a tip %i blocks below the stored one gives error %s',
    async (blockCount, expectedCode) => {
      const { chain, harness, walletId, syncOnce } = await setUpWallet();
      await syncOnce();

      chain.disconnectBlocks(blockCount);
      await syncOnce();

      expect(await harness.getErrorCode(walletId)).toBe(expectedCode);
    },
  );

  it('uses a server that is behind once the user accepts its tip', async () => {
    const { chain, wallet, harness, walletId, payReceiveIndex, syncOnce } = await setUpWallet();
    payReceiveIndex(0, 50_000);
    chain.mineBlocks(10);
    await syncOnce();
    chain.disconnectBlocks(10);

    harness.services.sync.allowConnections();
    await harness.services.sync.acceptServerTip(walletId);

    expectStateToMatchChain(await harness.readState(walletId), chain, wallet);
  });
});

it('raises a reviewed reuse finding again when a dropped payment is followed by a new one', async () => {
  const { chain, harness, walletId, payReceiveIndex, syncOnce } = await setUpWallet();
  const { privacyReview } = harness.services;
  const txids = [5_000, 6_000, 7_000].map(valueSats => payReceiveIndex(0, valueSats));
  await syncOnce();
  await privacyReview.setReviewed({ walletId, kind: 'address_reuse', refId: null }, true);
  chain.dropTransaction(txids[2]);
  await syncOnce();

  payReceiveIndex(0, 8_000);
  await syncOnce();

  expect((await privacyReview.getOverview()).openCounts.warn).toBe(1);
});

describe('amounts', () => {
  it('reports unconfirmed change as the change part of pending', async () => {
    const { chain, wallet, harness, walletId, payReceiveIndex, syncOnce } = await setUpWallet();
    const txid = payReceiveIndex(0, 1_000_000);
    chain.mineBlock();
    chain.addTransaction(
      [{ txid, vout: 0 }],
      [{ valueSats: 100_000 }, { address: wallet.getAddress('change', 0), valueSats: 899_000 }],
    );
    payReceiveIndex(1, 5_000);

    await syncOnce();

    expect(await harness.services.wallets.getWallet(walletId)).toMatchObject({
      confirmedSats: 0,
      pendingSats: 904_000,
      pendingChangeSats: 899_000,
    });
  });

  it('stores an amount near 21 million BTC exactly', async () => {
    const { payReceiveIndex, syncOnce } = await setUpWallet();
    payReceiveIndex(0, 2_099_999_997_690_001);

    expect((await syncOnce()).pendingTotalSats).toBe(2_099_999_997_690_001);
  });
});

describe('dust paid by another watched wallet', () => {
  async function setUpPayer() {
    const setup = await setUpWallet();
    const payer = new SampleWallet('payer');
    const txid = setup.chain.payAddress(payer.getAddress('receive', 0), 5_000);
    setup.chain.addTransaction(
      [{ txid, vout: 0 }],
      [{ address: setup.wallet.getAddress('receive', 0), valueSats: 800 }],
    );
    await setup.syncOnce();
    const payerId = await setup.harness.addWallet(payer.descriptor);
    await setup.harness.syncOnce(payerId);
    return { ...setup, payerId };
  }

  it('is no finding once the payer has synced', async () => {
    const { harness, walletId } = await setUpPayer();

    expect((await harness.readState(walletId)).findings).toEqual([]);
  });

  it('is a finding again after the payer is deleted', async () => {
    const { harness, walletId, payerId } = await setUpPayer();

    await harness.services.wallets.deleteWallet(payerId);

    expect((await harness.readState(walletId)).findings).toMatchObject([{ kind: 'dust_received' }]);
  });
});
