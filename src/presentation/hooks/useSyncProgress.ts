import type { SyncProgress } from '../../core/application/events';
import { useAppStore } from './useAppStore';

/** Returns null unless the wallet is syncing. */
export function useSyncProgress(walletId: string): SyncProgress | null {
  return useAppStore(state => state.syncProgress[walletId] ?? null);
}
