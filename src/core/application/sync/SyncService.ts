import { hasErrorCode, toErrorRecord, type ErrorCode } from '../../domain/errors/AppError';
import type { AppEvents } from '../events';
import { runWalletSync, type SyncDependencies } from './runWalletSync';
import { SyncLoop } from './SyncLoop';

interface Dependencies extends SyncDependencies {
  readonly events: AppEvents;
}

/** Retried with backoff. After any other error, only the user or a notification starts a sync. */
const TRANSIENT_ERROR_CODES: readonly ErrorCode[] = [
  'proxy_unreachable',
  'tunnel_failed',
  'server_unreachable',
  'connection_closed',
  'request_timeout',
  'server_busy',
  'server_indexing',
];

/** Decides when wallets sync, and keeps them live while connections are allowed. */
export class SyncService {
  private readonly loops = new Map<string, SyncLoop>();
  /** One entry per running `changeWallet`, so an id can repeat. */
  private readonly pausedWalletIds: string[] = [];
  private readonly lowerTipWalletIds = new Set<string>();
  private areConnectionsAllowed = false;
  private sourceChangeCount = 0;

  constructor(private readonly dependencies: Dependencies) {
    const { events } = dependencies.connectionPool;
    events.on('tipChanged', walletId => this.requestSync(walletId));
    events.on('disconnected', walletId => this.getActiveLoop(walletId)?.scheduleRetry());
  }

  /** Allows connections without starting a sync. */
  allowConnections(): void {
    this.areConnectionsAllowed = true;
    this.updateConnectionPool();
  }

  /** Allows connections and starts to sync every wallet. */
  resume(): void {
    this.allowConnections();
    this.startSyncAll();
  }

  /** Ends every sync and connection, and refuses new ones until `resume`. */
  suspend(): Promise<void> {
    this.areConnectionsAllowed = false;
    return this.stopAll();
  }

  async syncAll(): Promise<void> {
    if (this.isActive) {
      const wallets = await this.dependencies.walletRepository.listWallets();
      await Promise.all(wallets.map(wallet => this.syncWallet(wallet.id)));
    }
  }

  /** Never rejects: a failure is stored on the wallet. Does nothing while suspended. */
  syncWallet(walletId: string): Promise<void> {
    this.getActiveLoop(walletId)?.resetRetries();
    return this.requestSync(walletId);
  }

  /** Syncs although the server is behind the stored tip, which may itself have been false. */
  acceptServerTip(walletId: string): Promise<void> {
    this.lowerTipWalletIds.add(walletId);
    return this.syncWallet(walletId);
  }

  /** Runs `saveSource` while no connection exists, then starts to sync every wallet. */
  async replaceSource(saveSource: () => Promise<void>): Promise<void> {
    this.sourceChangeCount += 1;
    try {
      await this.stopAll();
      this.lowerTipWalletIds.clear();
      await saveSource();
    } finally {
      this.sourceChangeCount -= 1;
      this.updateConnectionPool();
      this.startSyncAll();
    }
  }

  /** Runs `changeWallet` while the wallet cannot sync, then starts a sync if it still exists. */
  async changeWallet(walletId: string, changeWallet: () => Promise<void>): Promise<void> {
    this.pausedWalletIds.push(walletId);
    try {
      await this.loops.get(walletId)?.stop();
      await changeWallet();
    } finally {
      this.pausedWalletIds.splice(this.pausedWalletIds.indexOf(walletId), 1);
      void this.syncWallet(walletId);
    }
  }

  private get isActive(): boolean {
    return this.areConnectionsAllowed && this.sourceChangeCount === 0;
  }

  private updateConnectionPool(): void {
    if (this.isActive) {
      this.dependencies.connectionPool.enable();
    } else {
      this.dependencies.connectionPool.disable();
    }
  }

  private startSyncAll(): void {
    // It rejects only when the wallets cannot be read, which the screens that list them report.
    this.syncAll().catch(() => undefined);
  }

  private async stopAll(): Promise<void> {
    const stops = Array.from(this.loops.values(), loop => loop.stop());
    this.updateConnectionPool();
    await Promise.all(stops);
  }

  private async requestSync(walletId: string): Promise<void> {
    await this.getActiveLoop(walletId)?.requestSync();
  }

  /** Returns null while the wallet may not sync. */
  private getActiveLoop(walletId: string): SyncLoop | null {
    if (!this.isActive || this.pausedWalletIds.includes(walletId)) {
      return null;
    }
    const loop = this.loops.get(walletId) ?? this.createLoop(walletId);
    this.loops.set(walletId, loop);
    return loop;
  }

  private createLoop(walletId: string): SyncLoop {
    // One function for all of the wallet's syncs, so that a connection registers it once.
    const onAddressChange = (): void => {
      void this.requestSync(walletId);
    };
    return new SyncLoop(
      signal => this.runSync(walletId, onAddressChange, signal),
      this.dependencies.clock,
    );
  }

  private async runSync(
    walletId: string,
    onAddressChange: () => void,
    signal: AbortSignal,
  ): Promise<void> {
    const { events } = this.dependencies;
    try {
      await runWalletSync(this.dependencies, {
        walletId,
        acceptsLowerTip: this.lowerTipWalletIds.has(walletId),
        signal,
        onAddressChange,
        onProgress: progress => events.emit('syncProgress', { walletId, progress }),
      });
      this.lowerTipWalletIds.delete(walletId);
      events.emit('dataChanged');
    } catch (error) {
      if (!signal.aborted) {
        await this.handleFailure(walletId, error);
      }
    }
    events.emit('syncProgress', { walletId, progress: null });
  }

  private async handleFailure(walletId: string, error: unknown): Promise<void> {
    const { connectionPool, walletRepository, events } = this.dependencies;
    if (hasErrorCode(error, 'wallet_not_found')) {
      connectionPool.releaseWallet(walletId);
      return;
    }
    if (hasErrorCode(error, ...TRANSIENT_ERROR_CODES)) {
      this.loops.get(walletId)?.scheduleRetry();
    } else {
      this.loops.get(walletId)?.cancelRetry();
    }
    // When even this row cannot be written, the wallet keeps showing the time of its last sync.
    await walletRepository.updateSyncError(walletId, toErrorRecord(error)).catch(() => undefined);
    events.emit('dataChanged');
  }
}
