import { describeErrorRecord } from '../../../src/presentation/errors/describeError';
import { BALANCE_SATS, PLAIN_SOURCE, startSourceHarness } from './sourceHarness';

const ONION_HOST = `${'a'.repeat(56)}.onion`;

async function startTorHarness(overrides = {}) {
  const harness = await startSourceHarness();
  const proxy = await harness.startProxy();
  const config = {
    ...PLAIN_SOURCE,
    mode: 'tor_public',
    proxy: proxy.endpoint,
    ...overrides,
  } as const;
  await harness.services.source.saveSource(config);
  return { harness, proxy, config };
}

it('hands the onion host of an own server to the proxy, and dials nothing else', async () => {
  const { harness, proxy } = await startTorHarness({ mode: 'own', host: ONION_HOST });
  await harness.addWallet();

  const [wallet] = await harness.syncWallets();

  expect(wallet).toMatchObject({ syncState: 'ok', pendingSats: BALANCE_SATS });
  expect(proxy.requests).toMatchObject([{ host: ONION_HOST, port: 50001 }]);
  expect(harness.dialledEndpoints).toEqual([proxy.endpoint]);
});

it('uses new credentials for each wallet and each connection in tor_public', async () => {
  const { harness, proxy } = await startTorHarness();
  await harness.addWallet('Savings');
  await harness.addWallet('Spending');

  await harness.syncWallets();
  await harness.syncWallets();

  expect(proxy.requests).toHaveLength(4);
  expect(new Set(proxy.requests.map(request => request.username)).size).toBe(4);
});

it('reports "Tor proxy unreachable" and makes no direct connection when the proxy is stopped', async () => {
  const { harness, proxy } = await startTorHarness();
  await harness.addWallet();
  await proxy.stop();

  const [wallet] = await harness.syncWallets();

  expect(describeErrorRecord(wallet.syncError).message).toBe('Tor proxy unreachable');
  expect(harness.dialledEndpoints).toEqual([proxy.endpoint]);
  expect(harness.server.connectionCount).toBe(0);
});

it('reports the reply code, not an unreachable proxy, when the tunnel fails', async () => {
  const { harness, proxy, config } = await startTorHarness();
  proxy.failureReplyCode = 0xf0;

  expect(await harness.testSource(config)).toMatchObject({
    code: 'tunnel_failed',
    details: { replyCode: 0xf0 },
  });
});
