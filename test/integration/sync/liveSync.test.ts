import { createOwnSource } from '../../../dev/fakes/createOwnSource';
import { FakeChain } from '../../../dev/fakes/FakeChain';
import { FakeConnector } from '../../../dev/fakes/FakeConnector';
import { SampleWallet } from '../../../dev/fakes/SampleWallet';
import { createSqlCipherFile } from '../../../dev/node/createSqlCipherFile';
import { openNodeServices } from '../../../dev/node/openNodeServices';
import { AppError } from '../../../src/core/domain/errors/AppError';
import { parseWalletExport } from '../../../src/core/domain/import/parseWalletExport';
import { addCleanup } from '../../support/cleanup';
import { createDatabasePath } from '../../support/temporaryFiles';

const OWN_SOURCE = createOwnSource({ host: '127.0.0.1', port: 50001 });
const TOR_SOURCE = {
  ...OWN_SOURCE,
  mode: 'tor_public',
  proxy: { host: '127.0.0.1', port: 9050 },
} as const;
const SETTLE_MS = 100;
const ONE_HOUR_MS = 3_600_000;

beforeEach(() => jest.useFakeTimers());
afterAll(() => jest.useRealTimers());

async function setUpServices({ source = OWN_SOURCE as any, walletCount = 1 } = {}) {
  const chain = new FakeChain();
  const connector = new FakeConnector(chain);
  const services = await openNodeServices(
    createSqlCipherFile(createDatabasePath()),
    connector.connect,
  );
  addCleanup(() => services.close());
  if (source !== null) {
    await services.source.saveSource(source);
  }
  const wallets = Array.from(
    { length: walletCount },
    (_, index) => new SampleWallet(`live ${index}`),
  );
  for (const { label, descriptor } of wallets) {
    await services.wallets.addWallet({
      label,
      candidate: parseWalletExport(descriptor).candidates[0],
      gapLimit: 20,
    });
  }
  return {
    chain,
    connector,
    services,
    address: wallets[0].getAddress('receive', 0),
    readWallet: async () => (await services.wallets.listWallets())[0],
    async resumeSync() {
      services.sync.resume();
      await jest.advanceTimersByTimeAsync(SETTLE_MS);
    },
  };
}

it('opens no connection before resume', async () => {
  const { connector, services } = await setUpServices();

  await services.sync.syncAll();

  expect(connector.configs).toEqual([]);
});

it('stores an error and opens no connection when no source is saved', async () => {
  const { connector, resumeSync, readWallet } = await setUpServices({ source: null });

  await resumeSync();

  expect((await readWallet()).syncError.code).toBe('source_missing');
  expect(connector.configs).toEqual([]);
});

it('stores a payment without a refresh', async () => {
  const { chain, address, resumeSync, readWallet } = await setUpServices();
  await resumeSync();

  chain.payAddress(address, 50_000);
  await jest.advanceTimersByTimeAsync(SETTLE_MS);

  expect((await readWallet()).pendingSats).toBe(50_000);
});

it('stores a new tip without a refresh', async () => {
  const { chain, resumeSync, readWallet } = await setUpServices();
  await resumeSync();

  const { height } = chain.mineBlock();
  await jest.advanceTimersByTimeAsync(SETTLE_MS);

  expect((await readWallet()).tipHeight).toBe(height);
});

it.each([
  { source: OWN_SOURCE, expectedCount: 1 },
  { source: TOR_SOURCE, expectedCount: 3 },
])(
  'opens $expectedCount connections for three wallets in mode $source.mode',
  async ({ source, expectedCount }) => {
    const { connector, resumeSync } = await setUpServices({ source, walletCount: 3 });

    await resumeSync();

    expect(connector.openConnectionCount).toBe(expectedCount);
  },
);

it('reconnects after a lost connection and catches up', async () => {
  const { chain, connector, address, resumeSync, readWallet } = await setUpServices();
  await resumeSync();

  connector.disconnectAll();
  chain.payAddress(address, 50_000);
  await jest.advanceTimersByTimeAsync(2_000 + SETTLE_MS);

  expect((await readWallet()).pendingSats).toBe(50_000);
});

it('retries an unreachable server six times', async () => {
  const { connector, resumeSync } = await setUpServices();
  connector.connectionError = new AppError('server_unreachable', 'refused');

  await resumeSync();
  await jest.advanceTimersByTimeAsync(ONE_HOUR_MS);

  expect(connector.configs).toHaveLength(1 + 6);
});

it('does not retry after a changed certificate', async () => {
  const { connector, resumeSync } = await setUpServices();
  connector.connectionError = new AppError('certificate_changed', 'changed');

  await resumeSync();
  await jest.advanceTimersByTimeAsync(ONE_HOUR_MS);

  expect(connector.configs).toHaveLength(1);
});

it('opens no connection for a pending retry after suspend', async () => {
  const { connector, services, resumeSync } = await setUpServices();
  await resumeSync();
  connector.disconnectAll();

  await services.sync.suspend();
  await jest.advanceTimersByTimeAsync(ONE_HOUR_MS);

  expect(connector.configs).toHaveLength(1);
});

it('ends the progress of a sync with every address checked and every transaction fetched', async () => {
  const { chain, services, address, resumeSync } = await setUpServices();
  chain.payAddress(address, 50_000);
  const reports = [];
  services.events.on('syncProgress', ({ progress }) => reports.push(progress));

  await resumeSync();

  expect(reports.slice(-2)).toEqual([
    {
      phase: 'saving',
      checkedAddressCount: 41,
      totalAddressCount: 41,
      fetchedTransactionCount: 1,
      totalTransactionCount: 1,
    },
    null,
  ]);
});
