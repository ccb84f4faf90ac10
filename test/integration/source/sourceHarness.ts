import { TEST_ROOT_AUTHORITY, type TestCertificate } from '../../../dev/fakes/certificates';
import { createFakeDeviceServices } from '../../../dev/fakes/createFakeDeviceServices';
import { createOwnSource } from '../../../dev/fakes/createOwnSource';
import { FakeChain } from '../../../dev/fakes/FakeChain';
import { FakeSocksProxy } from '../../../dev/fakes/FakeSocksProxy';
import { SampleWallet } from '../../../dev/fakes/SampleWallet';
import { createNodeSocketConnector } from '../../../dev/node/connectNodeSocket';
import { createSqlCipherFile } from '../../../dev/node/createSqlCipherFile';
import { createServices } from '../../../src/app/createServices';
import { parseWalletExport } from '../../../src/core/domain/import/parseWalletExport';
import { addCleanup } from '../../support/cleanup';
import { startServer } from '../../support/startServer';
import { createDatabasePath } from '../../support/temporaryFiles';

export const BALANCE_SATS = 50_000;
export const PLAIN_SOURCE = createOwnSource({ host: 'electrum.test', port: 50001 });

const connectLoopbackSocket = createNodeSocketConnector([TEST_ROOT_AUTHORITY]);

/**
 * The app's services with a recording connector. The host "electrum.test" leads to the current
 * server, 127.0.0.1 is dialled as given, and any other host is refused without a lookup.
 */
export async function startSourceHarness(certificate?: TestCertificate) {
  const chain = new FakeChain();
  const dialledEndpoints = [];
  const device = createFakeDeviceServices({
    databaseFile: createSqlCipherFile(createDatabasePath()),
    async connectSocket(endpoint, timeoutMs) {
      dialledEndpoints.push(endpoint);
      const target = endpoint.host === PLAIN_SOURCE.host ? harness.server.endpoint : endpoint;
      if (target.host !== '127.0.0.1') {
        throw new Error(`host ${target.host} is not on loopback`);
      }
      return connectLoopbackSocket(target, timeoutMs);
    },
  });
  const services = await createServices(device);
  const harness = {
    chain,
    device,
    services,
    dialledEndpoints,
    server: await startServer({ chain, tls: certificate }),

    async replaceCertificate(newCertificate: TestCertificate) {
      await harness.server.close();
      harness.server = await startServer({ chain, tls: newCertificate });
    },

    async startProxy() {
      const proxy = await FakeSocksProxy.start({ targetPort: harness.server.endpoint.port });
      addCleanup(() => proxy.stop());
      return proxy;
    },

    /** Resolves with the result or the error. */
    testSource(config) {
      return services.source.testSource(config, new AbortController().signal).catch(error => error);
    },

    /** Adds a wallet with one pending payment of `BALANCE_SATS`. */
    async addWallet(label = 'Savings') {
      const wallet = new SampleWallet(label);
      chain.payAddress(wallet.getAddress('receive', 0), BALANCE_SATS);
      const [candidate] = parseWalletExport(wallet.descriptor).candidates;
      await services.wallets.addWallet({ label, candidate, gapLimit: 20 });
    },

    /** Syncs on new connections, and returns the stored wallets. */
    async syncWallets() {
      services.sync.allowConnections();
      await services.sync.syncAll();
      await services.sync.suspend();
      return services.wallets.listWallets();
    },
  };
  addCleanup(() => services.close());
  return harness;
}
