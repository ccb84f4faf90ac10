import { spawn, spawnSync } from 'node:child_process';
import { TRUSTED_CERTIFICATE } from '../../../dev/fakes/certificates';
import { FakeSocksProxy } from '../../../dev/fakes/FakeSocksProxy';
import { connectNodeSocket } from '../../../dev/node/connectNodeSocket';
import { waitUntil } from '../../../dev/node/waitUntil';
import { addCleanup } from '../../support/cleanup';
import { BALANCE_SATS, startSourceHarness } from './sourceHarness';

const isInstalled = spawnSync('microsocks', ['-h']).error === undefined;
const describeWhenAvailable = isInstalled || process.env.CI ? describe : describe.skip;

async function findFreeEndpoint() {
  const listener = await FakeSocksProxy.start();
  await listener.stop();
  return listener.endpoint;
}

async function startMicrosocks(...extraArguments: string[]) {
  if (!isInstalled) {
    throw new Error('microsocks must be on PATH when CI is set');
  }
  const endpoint = await findFreeEndpoint();
  const listenArguments = ['-i', endpoint.host, '-p', String(endpoint.port)];
  const child = spawn('microsocks', [...listenArguments, ...extraArguments], { stdio: 'ignore' });
  addCleanup(() => child.kill());
  await waitUntil(() =>
    connectNodeSocket(endpoint, 1000).then(
      socket => {
        socket.close();
        return true;
      },
      () => false,
    ),
  );
  return endpoint;
}

// microsocks dials whatever it is asked to, so every target here is a loopback address.
describeWhenAvailable('through microsocks, an independent SOCKS5 implementation', () => {
  it.each([
    ['plain TCP', undefined],
    ['TLS', TRUSTED_CERTIFICATE],
  ])('syncs a wallet over %s', async (_, certificate) => {
    const harness = await startSourceHarness(certificate);
    const proxy = await startMicrosocks();
    const useTls = certificate !== undefined;
    await harness.services.source.saveSource({
      ...harness.server.endpoint,
      mode: 'tor_public',
      useTls,
      proxy,
    });
    await harness.addWallet();

    const [wallet] = await harness.syncWallets();

    expect(wallet).toMatchObject({ syncState: 'ok', pendingSats: BALANCE_SATS });
    expect(harness.dialledEndpoints).toEqual([proxy]);
  });

  it('fails with tunnel_failed when the server is stopped', async () => {
    const harness = await startSourceHarness();
    const proxy = await startMicrosocks();
    await harness.server.close();

    const error = await harness.testSource({
      ...harness.server.endpoint,
      mode: 'own',
      useTls: false,
      proxy,
    });

    expect(error).toMatchObject({ code: 'tunnel_failed', details: { replyCode: 5 } });
  });

  it('fails with proxy_login_required when the proxy has a password', async () => {
    const harness = await startSourceHarness();
    const proxy = await startMicrosocks('-u', 'user', '-P', 'password');

    const error = await harness.testSource({
      ...harness.server.endpoint,
      mode: 'own',
      useTls: false,
      proxy,
    });

    expect(error).toMatchObject({ code: 'proxy_login_required' });
  });
});
