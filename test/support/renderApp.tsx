import { join } from 'node:path';
import { NavigationContainer, StackActions } from '@react-navigation/native';
import { act, render, screen, waitFor } from '@testing-library/react-native';
import { createFakeDeviceServices } from '../../dev/fakes/createFakeDeviceServices';
import { createOwnSource } from '../../dev/fakes/createOwnSource';
import { FakeChain } from '../../dev/fakes/FakeChain';
import { FakeConnector } from '../../dev/fakes/FakeConnector';
import type { FakeElectrumServer } from '../../dev/fakes/FakeElectrumServer';
import { connectNodeSocket } from '../../dev/node/connectNodeSocket';
import { createSqlCipherFile } from '../../dev/node/createSqlCipherFile';
import { App } from '../../src/app/App';
import { createServices } from '../../src/app/createServices';
import { SessionRoot } from '../../src/app/SessionRoot';
import type { Services } from '../../src/core/application/services';
import type { ScriptType } from '../../src/core/domain/descriptor/types';
import { parseWalletExport } from '../../src/core/domain/import/parseWalletExport';
import type { Preferences } from '../../src/core/domain/preferences';
import type { SourceConfig } from '../../src/core/domain/source/types';
import type { Wallet } from '../../src/core/domain/wallet/types';
import type { RootStackParamList } from '../../src/presentation/navigation/routes';
import { LaunchScreen } from '../../src/presentation/screens/startup/LaunchScreen';
import { addCleanup } from './cleanup';
import { createTemporaryDirectory } from './temporaryFiles';

const POLL_OPTIONS = { interval: 5 };

export const OWN_SOURCE = createOwnSource({ host: '127.0.0.1', port: 50001 });

/** A `SampleWallet` fits, as does `{ label, keyText }`. */
type WalletSeed = { label: string; gapLimit?: number; scriptType?: ScriptType } & (
  { keyText: string } | { descriptor: string }
);

export interface AppOptions {
  /** Served by `app.connector`, without sockets. Defaults to an empty chain. */
  chain?: FakeChain;
  /** Uses the real Electrum client over loopback, with this server as the default source. */
  server?: FakeElectrumServer;
  /** Defaults to an own server, or to none when `preferences.onboarded` is false. */
  source?: SourceConfig | null;
  /** `onboarded` defaults to true. */
  preferences?: Partial<Preferences>;
  wallets?: readonly WalletSeed[];
  /** Whether the wallets are synced before the launch. Defaults to true. */
  isSynced?: boolean;
  /** Runs before the launch, after the wallets are synced. */
  prepare?: (services: Services, wallets: Wallet[]) => Promise<unknown>;
}

/** The real `App` with real services and a real encrypted file, on a fake device. */
export class TestApp {
  readonly directory = createTemporaryDirectory();
  readonly databasePath = join(this.directory, 'satglass.db');
  readonly device = createFakeDeviceServices({
    databaseFile: this.createCountingDatabaseFile(),
    connectSocket: connectNodeSocket,
  });
  readonly chain: FakeChain;
  readonly connector: FakeConnector;
  /** The seeded wallets, in the order of `options.wallets`. */
  wallets: Wallet[] = [];
  private openDatabaseCount = 0;
  private unmount: (() => void) | null = null;

  constructor(private readonly options: AppOptions) {
    this.chain = options.server?.chain ?? options.chain ?? new FakeChain();
    this.connector = new FakeConnector(this.chain);
    addCleanup(() => this.stop());
  }

  /** The services of the running app. A restart or a wipe replaces them. */
  get services(): Services {
    return screen.UNSAFE_getByType(SessionRoot).props.session.services;
  }

  get routeName(): string {
    return this.getNavigation().getState().routes.at(-1).name;
  }

  /** Pushes a screen, for tests that are not about the way to it. */
  navigate<Route extends keyof RootStackParamList>(
    route: Route,
    params?: RootStackParamList[Route],
  ) {
    act(() => this.getNavigation().dispatch(StackActions.push(route, params)));
  }

  /** Resolves when the first screen, the lock screen or a start-up failure is shown. */
  async launch() {
    this.unmount = render(
      <App deviceServices={this.device} chainSourceConnector={this.chainSourceConnector} />,
    ).unmount;
    await waitFor(() => expect(screen.UNSAFE_queryByType(LaunchScreen)).toBeNull(), POLL_OPTIONS);
    await act(async () => undefined);
  }

  /** Ends the app and waits until its database is closed. The device keeps its state. */
  async stop() {
    this.unmount?.();
    this.unmount = null;
    do {
      await new Promise(resolve => setTimeout(resolve, 1));
    } while (this.openDatabaseCount > 0);
  }

  async restart() {
    await this.stop();
    await this.launch();
  }

  /** Syncs every wallet and lets the screens update. */
  async syncAll() {
    await act(() => this.services.sync.syncAll());
  }

  /** Opens the stored data without the screens. The app must not be running. */
  async withServices<Result>(operation: (services: Services) => Promise<Result>) {
    const services = await createServices(this.device, this.chainSourceConnector);
    try {
      return await operation(services);
    } finally {
      await services.close();
    }
  }

  private get chainSourceConnector() {
    return this.options.server === undefined ? this.connector.connect : undefined;
  }

  private getNavigation() {
    const container = screen.UNSAFE_getByType(NavigationContainer);
    return container.findAll(node => node.props.route && node.props.navigation).at(-1).props
      .navigation;
  }

  private createCountingDatabaseFile() {
    const file = createSqlCipherFile(this.databasePath);
    return {
      delete: () => file.delete(),
      open: async encryptionKey => {
        const connection = await file.open(encryptionKey);
        this.openDatabaseCount += 1;
        return {
          execute: (sql, parameters) => connection.execute(sql, parameters),
          close: () => connection.close().finally(() => (this.openDatabaseCount -= 1)),
        };
      },
    };
  }
}

async function seedData(services: Services, options: AppOptions): Promise<Wallet[]> {
  const { server, preferences, wallets = [], isSynced = true, prepare } = options;
  const defaultSource =
    preferences?.onboarded === false ? null : { ...OWN_SOURCE, ...server?.endpoint };
  const { source = defaultSource } = options;

  await services.preferences.updatePreferences({ onboarded: true, ...preferences });
  if (source !== null) {
    await services.source.saveSource(source);
  }
  const walletIds = [];
  for (const seed of wallets) {
    const keyText = 'keyText' in seed ? seed.keyText : seed.descriptor;
    const [candidate] = parseWalletExport(keyText, { scriptType: seed.scriptType }).candidates;
    const draft = { label: seed.label, candidate, gapLimit: seed.gapLimit ?? 20 };
    walletIds.push((await services.wallets.addWallet(draft)).id);
  }
  if (isSynced && source !== null) {
    services.sync.allowConnections();
    await services.sync.syncAll();
  }
  const storedWallets = await Promise.all(walletIds.map(id => services.wallets.getWallet(id)));
  await prepare?.(services, storedWallets);
  return storedWallets;
}

/** Stores the data of `options` without launching, so that a test can set the device first. */
export async function prepareApp(options: AppOptions = {}): Promise<TestApp> {
  const app = new TestApp(options);
  app.wallets = await app.withServices(services => seedData(services, options));
  return app;
}

/** Launches an onboarded app. It is stopped and its files are removed after the test. */
export async function renderApp(options: AppOptions = {}): Promise<TestApp> {
  const app = await prepareApp(options);
  await app.launch();
  return app;
}

/** Launches with no database and no key, as after an install. */
export async function renderFreshApp(options: Pick<AppOptions, 'chain' | 'server'> = {}) {
  const app = new TestApp(options);
  await app.launch();
  return app;
}
