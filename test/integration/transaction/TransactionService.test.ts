import { createOwnSource } from '../../../dev/fakes/createOwnSource';
import { FakeChain } from '../../../dev/fakes/FakeChain';
import { SampleWallet } from '../../../dev/fakes/SampleWallet';
import { GET_TRANSACTION } from '../../support/electrumMethods';
import { startServer } from '../../support/startServer';
import { setUpWallet } from '../../support/syncHarness';

const OTHER_WALLET = new SampleWallet('other wallet');

describe('TransactionService.resolveInputs', () => {
  /** A payment with a fee of 1,000 from two foreign parents, synced and still connected. */
  async function setUpPayment() {
    const context = await setUpWallet();
    const { chain, wallet, server, harness, walletId } = context;
    const txid = chain.addTransaction(
      [{ foreignSats: 40_000 }, { foreignSats: 11_000 }],
      [{ address: wallet.getAddress('receive', 0), valueSats: 50_000 }],
    );
    await harness.syncLive(walletId);
    server.clearRequests();
    const parentTxids = chain.getTransaction(txid).inputs.map(input => input.txid);
    return { ...context, parentTxids, ...bindTransaction(harness, walletId, txid) };
  }

  function bindTransaction({ services: { transactions } }, walletId, txid) {
    return {
      resolveInputs: () => transactions.resolveInputs(walletId, txid, new AbortController().signal),
      findTransaction: () => transactions.findTransaction(walletId, txid),
    };
  }

  it('stores the input values and the fee', async () => {
    const { resolveInputs, findTransaction } = await setUpPayment();

    await resolveInputs();

    expect(await findTransaction()).toMatchObject({
      feeSats: 1_000,
      inputs: [{ valueSats: 40_000 }, { valueSats: 11_000 }],
    });
  });

  it('keeps the fee when the transaction is mined later', async () => {
    const { chain, resolveInputs, findTransaction, syncOnce } = await setUpPayment();
    await resolveInputs();

    chain.mineBlock();
    await syncOnce();

    expect(await findTransaction()).toMatchObject({ confirmationCount: 1, feeSats: 1_000 });
  });

  it('requests only the missing parent after a partial failure', async () => {
    const { server, harness, parentTxids, resolveInputs } = await setUpPayment();
    server.interceptRequest = ({ params }) =>
      params[0] === parentTxids[0] ? { action: 'fail', error: 'internal error' } : undefined;
    await expect(resolveInputs()).rejects.toMatchObject({ code: 'server_error' });
    server.interceptRequest = () => undefined;
    server.clearRequests();

    await resolveInputs();

    expect(harness.listRequested(GET_TRANSACTION)).toEqual([parentTxids[0]]);
  });

  it('leaves the fee unknown when the server returns another transaction as a parent', async () => {
    const { chain, server, parentTxids, resolveInputs, findTransaction } = await setUpPayment();
    const { rawHex } = chain.getTransaction(parentTxids[0]);
    server.interceptRequest = () => ({ action: 'alter', alterResult: () => rawHex });

    await expect(resolveInputs()).rejects.toMatchObject({ code: 'transaction_invalid' });

    expect(await findTransaction()).toMatchObject({
      feeSats: null,
      inputs: [{ valueSats: 40_000 }, { valueSats: null }],
    });
  });

  it('rejects with offline while syncing is suspended', async () => {
    const { harness, resolveInputs } = await setUpPayment();
    await harness.services.sync.suspend();

    await expect(resolveInputs()).rejects.toMatchObject({ code: 'offline' });
  });

  it('takes a parent from another wallet without a connection', async () => {
    const { chain, harness, walletId, payReceiveIndex, syncOnce } = await setUpWallet();
    const txid = chain.addTransaction(
      [{ txid: payReceiveIndex(0, 50_000), vout: 0 }],
      [{ address: OTHER_WALLET.getAddress('receive', 0), valueSats: 49_700 }],
    );
    const recipientId = await harness.addWallet(OTHER_WALLET.descriptor);
    await harness.syncOnce(recipientId);
    await syncOnce();
    await harness.services.wallets.renameWallet(walletId, 'Sender');
    const { resolveInputs, findTransaction } = bindTransaction(harness, recipientId, txid);

    await resolveInputs();

    expect(await findTransaction()).toMatchObject({
      feeSats: 300,
      inputs: [{ peerLabel: 'Sender' }],
    });
  });

  it('requests nothing for a coinbase transaction', async () => {
    const { chain, wallet, server, harness, walletId } = await setUpWallet();
    const coinbase = { address: wallet.getAddress('receive', 0), valueSats: 312_500_000 };
    const [txid] = chain.mineBlock({ coinbase }).txids;
    await harness.syncLive(walletId);
    server.clearRequests();

    await bindTransaction(harness, walletId, txid).resolveInputs();

    expect(harness.listRequested(GET_TRANSACTION)).toEqual([]);
  });

  it('sends no parent txid to a server on another network', async () => {
    const { harness, walletId, payReceiveIndex, syncOnce } = await setUpWallet();
    const { source, sync, transactions } = harness.services;
    const txid = payReceiveIndex(0, 50_000);
    await syncOnce();
    const regtestServer = await startServer({ chain: new FakeChain({ network: 'regtest' }) });
    await source.saveSource(createOwnSource(regtestServer.endpoint));
    sync.allowConnections();

    const resolving = transactions.resolveInputs(walletId, txid, new AbortController().signal);

    await expect(resolving).rejects.toMatchObject({ code: 'network_mismatch' });
    expect(regtestServer.getRequests(GET_TRANSACTION)).toEqual([]);
  });
});
