import { waitUntil } from '../../../dev/node/waitUntil';
import { PLAIN_SOURCE, startSourceHarness } from './sourceHarness';

const HOUR_MS = 3_600_000;

it('tests a source with nothing but the handshake and the tip, then disconnects', async () => {
  const harness = await startSourceHarness();
  await harness.addWallet();

  const result = await harness.testSource(PLAIN_SOURCE);

  expect(result).toMatchObject({
    tipHeight: 800_000,
    staleTipHours: null,
    blockchain: { name: 'Mainnet' },
  });
  expect(new Set(harness.server.requests.map(request => request.method))).toEqual(
    new Set(['server.version', 'blockchain.headers.subscribe', 'blockchain.block.header']),
  );
  await waitUntil(() => harness.server.openConnectionCount === 0);
});

it('stores the result of a test with the source that is saved after it', async () => {
  const { services, testSource } = await startSourceHarness();
  const { testedAt } = await testSource(PLAIN_SOURCE);

  await services.source.saveSource({ ...PLAIN_SOURCE, host: ' Electrum.TEST ' });

  expect(await services.source.getSource()).toEqual({
    ...PLAIN_SOURCE,
    lastTipHeight: 800_000,
    lastTestAt: testedAt,
  });
});

it('leaves the saved source unchanged when another one is tested', async () => {
  const { services, testSource } = await startSourceHarness();
  await services.source.saveSource(PLAIN_SOURCE);

  await testSource({ ...PLAIN_SOURCE, port: 50003 });

  expect(await services.source.getSource()).toEqual({
    ...PLAIN_SOURCE,
    lastTipHeight: null,
    lastTestAt: null,
  });
});

it('keeps the saved source when an invalid one is saved', async () => {
  const { services } = await startSourceHarness();
  await services.source.saveSource(PLAIN_SOURCE);

  const saving = services.source.saveSource({ ...PLAIN_SOURCE, mode: 'tor_public' });

  await expect(saving).rejects.toMatchObject({ code: 'proxy_required' });
  expect(await services.source.getSource()).toMatchObject(PLAIN_SOURCE);
});

it('reports the age of a stale tip that a sync saw', async () => {
  const harness = await startSourceHarness();
  await harness.services.source.saveSource(PLAIN_SOURCE);
  await harness.addWallet();
  harness.device.clock.setTime(harness.chain.tip.time * 1000 + 5.5 * HOUR_MS);

  await harness.syncWallets();

  expect(await harness.services.source.getObservedTip()).toEqual({
    height: 800_000,
    staleHours: 5,
  });
});

it('connects to nothing when no source is saved', async () => {
  const harness = await startSourceHarness();
  await harness.addWallet();

  const [wallet] = await harness.syncWallets();

  expect(wallet.syncError.code).toBe('source_missing');
  expect(harness.dialledEndpoints).toEqual([]);
});

it('connects to no other host when the saved server is unreachable', async () => {
  const harness = await startSourceHarness();
  await harness.services.source.saveSource(PLAIN_SOURCE);
  await harness.addWallet();
  await harness.server.close();

  const [wallet] = await harness.syncWallets();

  expect(wallet.syncError.code).toBe('server_unreachable');
  expect(harness.dialledEndpoints).toEqual([{ host: 'electrum.test', port: 50001 }]);
});
