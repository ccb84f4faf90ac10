import { readWalletState } from '../../dev/cli/readWalletState';
import { createOwnSource } from '../../dev/fakes/createOwnSource';
import { FakeChain } from '../../dev/fakes/FakeChain';
import {
  FakeElectrumServer,
  type FakeElectrumServerOptions,
} from '../../dev/fakes/FakeElectrumServer';
import { SampleWallet } from '../../dev/fakes/SampleWallet';
import { createSqlCipherFile } from '../../dev/node/createSqlCipherFile';
import { openNodeServices } from '../../dev/node/openNodeServices';
import type { SqlConnection } from '../../src/core/application/ports/storage';
import type { Services } from '../../src/core/application/services';
import { parseWalletExport } from '../../src/core/domain/import/parseWalletExport';
import { addCleanup } from './cleanup';
import { startServer } from './startServer';
import { createDatabasePath } from './temporaryFiles';
import { expectTotalsToAgree } from './walletStates';

/** The app's services over a real socket and a real SQLCipher file. */
export class SyncHarness {
  services!: Services;
  /** The app's own connection, for assertions on rows. */
  sql!: SqlConnection;

  private constructor(
    readonly server: FakeElectrumServer,
    readonly databasePath: string,
  ) {}

  static async start(server: FakeElectrumServer, databasePath = createDatabasePath()) {
    const harness = new SyncHarness(server, databasePath);
    await harness.openServices();
    addCleanup(() => harness.services.close());
    await harness.services.source.saveSource(createOwnSource(server.endpoint));
    return harness;
  }

  async restart() {
    await this.services.close();
    await this.openServices();
  }

  async addWallet(keyText: string, gapLimit = 20) {
    const [candidate] = parseWalletExport(keyText).candidates;
    return (await this.services.wallets.addWallet({ label: 'Test', candidate, gapLimit })).id;
  }

  /** Syncs on a new connection and closes it, so that no notification starts another sync. */
  async syncOnce(walletId: string) {
    await this.syncLive(walletId);
    await this.services.sync.suspend();
    return this.readState(walletId);
  }

  /** Syncs and stays connected. */
  async syncLive(walletId: string) {
    this.services.sync.allowConnections();
    await this.services.sync.syncWallet(walletId);
  }

  /** Also asserts that the totals agree. */
  async readState(walletId: string) {
    const state = await readWalletState(this.services, walletId);
    expectTotalsToAgree(state);
    return state;
  }

  async getErrorCode(walletId: string) {
    return (await this.services.wallets.getWallet(walletId)).syncError?.code;
  }

  /** Returns the distinct first parameters that the server received for `methods`. */
  listRequested(...methods: string[]) {
    const requests = this.server.requests.filter(request => methods.includes(request.method));
    return [...new Set(requests.map(request => request.params[0]))];
  }

  /** Returns the number of rows of each table that has a `wallet_id` column. */
  async countWalletRows(walletId: string) {
    const tables = await this.sql.execute(
      "SELECT name FROM sqlite_master WHERE type = 'table' AND sql LIKE '%wallet_id%'",
      [],
    );
    const counts: Record<string, unknown> = {};
    for (const { name } of tables) {
      const [row] = await this.sql.execute(
        `SELECT COUNT(*) AS count FROM ${name} WHERE wallet_id = ?`,
        [walletId],
      );
      counts[name as string] = row.count;
    }
    return counts;
  }

  private async openServices() {
    const file = createSqlCipherFile(this.databasePath);
    this.services = await openNodeServices({
      ...file,
      open: async key => (this.sql = await file.open(key)),
    });
  }
}

/** One empty mainnet P2WPKH wallet that is added but not synced. */
export async function setUpWallet(options: Partial<FakeElectrumServerOptions> = {}, gapLimit = 20) {
  const chain = options.chain ?? new FakeChain();
  const wallet = new SampleWallet('sync test');
  const server = await startServer({ ...options, chain });
  const harness = await SyncHarness.start(server);
  const walletId = await harness.addWallet(wallet.descriptor, gapLimit);
  return {
    chain,
    wallet,
    server,
    harness,
    walletId,
    payReceiveIndex: (index: number, valueSats: number) =>
      chain.payAddress(wallet.getAddress('receive', index), valueSats),
    syncOnce: () => harness.syncOnce(walletId),
  };
}
