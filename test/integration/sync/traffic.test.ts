import { FakeChain } from '../../../dev/fakes/FakeChain';
import { FakeSocksProxy } from '../../../dev/fakes/FakeSocksProxy';
import { SampleWallet } from '../../../dev/fakes/SampleWallet';
import { waitUntil } from '../../../dev/node/waitUntil';
import { addCleanup } from '../../support/cleanup';
import { SUBSCRIBE } from '../../support/electrumMethods';
import { startServer } from '../../support/startServer';
import { SyncHarness } from '../../support/syncHarness';

const savings = new SampleWallet('traffic savings');
const spending = new SampleWallet('traffic spending', { scriptType: 'p2tr' });
let requests;
let proxyRequests;
let knownTxids;

function listWindowScriptHashes(wallet, receiveCount) {
  return [
    ...Array.from({ length: receiveCount }, (_, index) => wallet.getScriptHash('receive', index)),
    ...Array.from({ length: 20 }, (_, index) => wallet.getScriptHash('change', index)),
  ];
}

/** Everything that a holder can do, in Tor mode, against one recording server. */
beforeAll(async () => {
  const chain = new FakeChain();
  const txid = chain.payAddress(savings.getAddress('receive', 4), 500_000);
  chain.mineBlocks(2);
  const server = await startServer({ chain });
  const proxy = await FakeSocksProxy.start({ targetPort: server.endpoint.port });
  addCleanup(() => proxy.stop());
  const harness = await SyncHarness.start(server);
  const { services } = harness;
  const { signal } = new AbortController();
  const config = {
    ...server.endpoint,
    mode: 'tor_public',
    useTls: false,
    proxy: proxy.endpoint,
  } as const;

  await services.source.testSource(config, signal);
  await services.source.saveSource(config);
  services.sync.resume();
  const walletId = await harness.addWallet(savings.descriptor);
  await harness.addWallet(spending.descriptor);
  await services.sync.syncAll();
  const liveTxid = chain.payAddress(savings.getAddress('receive', 5), 7_000);
  await waitUntil(async () => (await services.wallets.getWallet(walletId)).pendingSats > 0);
  await services.transactions.resolveInputs(walletId, txid, signal);
  await services.wallets.renameWallet(walletId, 'Inheritance');
  await services.notes.saveNote({ walletId, refType: 'tx', refId: txid }, 'From the exchange');
  await services.addressLookup.findAddress(savings.getAddress('receive', 150));
  await harness.readState(walletId);
  await services.sync.syncAll();
  await services.wallets.deleteWallet(walletId);

  requests = server.requests;
  proxyRequests = proxy.requests;
  knownTxids = [txid, liveTxid, chain.getTransaction(txid).inputs[0].txid];
});

it('uses only the documented methods', () => {
  expect([...new Set(requests.map(request => request.method))].sort()).toEqual([
    'blockchain.block.header',
    'blockchain.headers.subscribe',
    'blockchain.scripthash.get_history',
    'blockchain.scripthash.listunspent',
    'blockchain.scripthash.subscribe',
    'blockchain.transaction.get',
    'server.version',
  ]);
});

it('sends no parameter but script hashes within the gap limit, txids, heights and the version', () => {
  const parameters = requests.flatMap(request => request.params).flat();

  expect(new Set(parameters)).toEqual(
    new Set([
      ...['', '1.4', '1.4.2'],
      ...[0, 800_001],
      ...knownTxids,
      ...listWindowScriptHashes(savings, 26),
      ...listWindowScriptHashes(spending, 20),
    ]),
  );
});

it('never sends script hashes of two wallets on one connection', () => {
  const listConnectionIds = wallet => {
    const scriptHashes = listWindowScriptHashes(wallet, 26);
    const walletRequests = requests.filter(
      ({ method, params }) => method === SUBSCRIBE && scriptHashes.includes(params[0]),
    );
    return [...new Set(walletRequests.map(request => request.connectionId))];
  };

  expect([...listConnectionIds(savings), ...listConnectionIds(spending)].sort()).toEqual([1, 2]);
});

it('opens every connection through the proxy, each with its own credentials', () => {
  const connectionCount = new Set(requests.map(request => request.connectionId)).size;

  expect(new Set(proxyRequests.map(request => request.username + request.password)).size).toBe(
    connectionCount,
  );
});
