import { replaceEqualDeep } from '@tanstack/react-query';
import { createStore, type StoreApi } from 'zustand/vanilla';
import type { SyncProgress } from '../../core/application/events';
import type { Services } from '../../core/application/services';
import type { Preferences } from '../../core/domain/preferences';
import type { SavedSource } from '../../core/domain/source/types';
import type { Wallet } from '../../core/domain/wallet/types';

export const PROGRESS_INTERVAL_MS = 200;

interface StoredSummary {
  readonly preferences: Preferences;
  readonly wallets: readonly Wallet[];
  readonly source: SavedSource | null;
}

/** In `wallets`, a wallet that has an entry in `syncProgress` has the state "syncing". */
export interface AppState extends StoredSummary {
  readonly isOnline: boolean;
  readonly syncProgress: Readonly<Record<string, SyncProgress>>;
}

export interface AppStore extends StoreApi<AppState> {
  /** Stops following the services. */
  dispose(): void;
}

async function readSummary(services: Services): Promise<StoredSummary> {
  const [preferences, wallets, source] = await Promise.all([
    services.preferences.getPreferences(),
    services.wallets.listWallets(),
    services.source.getSource(),
  ]);
  return { preferences, wallets, source };
}

/** Reads the stored summary, then follows data changes, sync progress and connectivity. */
export async function createAppStore(services: Services): Promise<AppStore> {
  const { events, device } = services;
  const progressByWalletId = new Map<string, SyncProgress>();
  let summary = await readSummary(services);
  let latestReloadId = 0;
  let progressTimer: ReturnType<typeof setTimeout> | undefined;

  const store = createStore<AppState>(() => ({ ...summary, isOnline: true, syncProgress: {} }));

  function publishState(): void {
    clearTimeout(progressTimer);
    progressTimer = undefined;
    const wallets = summary.wallets.map((wallet): Wallet =>
      progressByWalletId.has(wallet.id) ? { ...wallet, syncState: 'syncing' } : wallet,
    );
    const syncProgress = Object.fromEntries(progressByWalletId);
    // Unchanged parts keep their identity, so that their subscribers do not render again.
    store.setState(state =>
      replaceEqualDeep(state, { ...state, ...summary, wallets, syncProgress }),
    );
  }

  async function reloadSummary(): Promise<void> {
    const reloadId = ++latestReloadId;
    // After a failed read the previous summary stays until the next change.
    const nextSummary = await readSummary(services).catch(() => summary);
    if (reloadId === latestReloadId) {
      summary = nextSummary;
      publishState();
    }
  }

  function handleProgress(event: { walletId: string; progress: SyncProgress | null }): void {
    if (event.progress === null) {
      // The end of a sync is published together with its stored result.
      progressByWalletId.delete(event.walletId);
      void reloadSummary();
      return;
    }
    const isFirstEvent = !progressByWalletId.has(event.walletId);
    progressByWalletId.set(event.walletId, event.progress);
    if (isFirstEvent) {
      publishState();
    } else {
      progressTimer ??= setTimeout(publishState, PROGRESS_INTERVAL_MS);
    }
  }

  store.setState({ isOnline: await device.connectivity.isOnline() });
  const unsubscribeConnectivity = device.connectivity.subscribe(isOnline =>
    store.setState({ isOnline }),
  );
  events.on('dataChanged', reloadSummary);
  events.on('syncProgress', handleProgress);

  return {
    ...store,
    dispose() {
      unsubscribeConnectivity();
      events.off('dataChanged', reloadSummary);
      events.off('syncProgress', handleProgress);
      clearTimeout(progressTimer);
      // Discards the result of a reload that is in progress.
      latestReloadId += 1;
    },
  };
}
