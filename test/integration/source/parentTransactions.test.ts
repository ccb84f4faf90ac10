import { createOwnSource } from '../../../dev/fakes/createOwnSource';
import { FakeChain } from '../../../dev/fakes/FakeChain';
import { GET_TRANSACTION, setUpWallet, startServer } from '../../support/syncHarness';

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
