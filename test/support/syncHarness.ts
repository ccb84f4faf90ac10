import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { readWalletState, type WalletState } from '../../dev/cli/readWalletState';
import { computeWalletState } from '../../dev/fakes/computeWalletState';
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

export const SUBSCRIBE = 'blockchain.scripthash.subscribe';
export const GET_HISTORY = 'blockchain.scripthash.get_history';
export const LIST_UNSPENT = 'blockchain.scripthash.listunspent';
export const GET_TRANSACTION = 'blockchain.transaction.get';
export const GET_HEADER = 'blockchain.block.header';
export const GET_TIP = 'blockchain.headers.subscribe';

const cleanups: (() => unknown)[] = [];

afterEach(async () => {
  for (const cleanup of cleanups.splice(0).reverse()) {
    await cleanup();
  }
});

export function addCleanup(cleanup: () => unknown) {
  cleanups.push(cleanup);
}

export function createTemporaryDirectory() {
  const directory = mkdtempSync(join(tmpdir(), 'satglass-test-'));
  addCleanup(() => rmSync(directory, { recursive: true, force: true }));
  return directory;
}

export async function startServer(options: FakeElectrumServerOptions) {
  const server = await FakeElectrumServer.start(options);
  addCleanup(() => server.close());
  return server;
}

/** The app's services over a real socket and a real SQLCipher file. */
export class SyncHarness {
  services!: Services;
  /** The app's own connection, for assertions on rows. */
  sql!: SqlConnection;

  private constructor(
    readonly server: FakeElectrumServer,
    readonly databasePath: string,
  ) {}

  static async start(
    server: FakeElectrumServer,
    databasePath = join(createTemporaryDirectory(), 'satglass.db'),
  ) {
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

  /** Also asserts that the sum of net amounts equals the sum of UTXOs and the balance. */
  async readState(walletId: string) {
    const state = await readWalletState(this.services, walletId);
    const totalSats = state.confirmedTotalSats + state.pendingTotalSats;
    expect(sumNumbers(state.transactions.map(transaction => transaction.netSats))).toBe(totalSats);
    expect(sumNumbers(state.utxos.map(utxo => utxo.valueSats))).toBe(totalSats);
    expect(sumNumbers(state.addresses.map(address => address.balanceSats))).toBe(totalSats);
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

export function sortByOutpoint<Item extends { txid: string; vout?: number }>(
  items: readonly Item[],
) {
  return [...items].sort((a, b) => a.txid.localeCompare(b.txid) || (a.vout ?? 0) - (b.vout ?? 0));
}

/** Compares with the fake chain's own account of the wallet. */
export function expectStateToMatchChain(
  state: WalletState,
  chain: FakeChain,
  wallet: SampleWallet,
) {
  const expected = computeWalletState(chain, wallet.derivedAddresses);
  expect(state).toMatchObject({
    syncError: null,
    tipHeight: chain.tip.height,
    confirmedTotalSats: expected.confirmedSats,
    pendingTotalSats: expected.pendingSats,
  });
  expect(sortByOutpoint(state.utxos)).toEqual(
    expected.utxos.map(utxo => ({ ...utxo, address: undefined })),
  );
  expect(sortByOutpoint(state.transactions)).toMatchObject(
    expected.transactions.map(({ txid, blockHeight, blockHash, blockTime, netSats, vsize }) => ({
      txid,
      blockHeight,
      blockHash,
      blockTime,
      netSats,
      vsize,
    })),
  );
}

/** The state without the outcome of the last sync. */
export function omitSyncOutcome(state: WalletState) {
  return { ...state, syncState: undefined, syncError: undefined };
}

export async function waitUntil(condition: () => unknown, timeoutMs = 20_000) {
  const deadline = Date.now() + timeoutMs;
  while (!(await condition())) {
    if (Date.now() > deadline) {
      throw new Error(`condition was not met within ${timeoutMs} ms: ${condition}`);
    }
    await new Promise(resolve => setTimeout(resolve, 5));
  }
}

function sumNumbers(values: number[]) {
  return values.reduce((total, value) => total + value, 0);
}
