import type { SyncProgress } from '../../core/application/events';
import { formatRelativeTime } from '../../shared/format/date';
import { formatInteger } from '../../shared/format/number';

export function describeLastSync(lastSyncAt: number | null, nowMs: number): string {
  return lastSyncAt === null ? 'Not synced yet' : `Synced ${formatRelativeTime(lastSyncAt, nowMs)}`;
}

/** Counts addresses and transactions together: each is one request. */
function countRequests(progress: SyncProgress): { doneCount: number; totalCount: number } {
  return {
    doneCount: progress.checkedAddressCount + progress.fetchedTransactionCount,
    totalCount: progress.totalAddressCount + progress.totalTransactionCount,
  };
}

export function computeSyncFraction(progress: SyncProgress): number {
  const { doneCount, totalCount } = countRequests(progress);
  return totalCount === 0 ? 0 : doneCount / totalCount;
}

export function formatRatio(doneCount: number, totalCount: number): string {
  return `${formatInteger(doneCount)} of ${formatInteger(totalCount)}`;
}

export function describeSyncProgress(progress: SyncProgress): string {
  const { doneCount, totalCount } = countRequests(progress);
  return {
    connecting: 'Connecting…',
    scanning: `Syncing ${formatRatio(doneCount, totalCount)}`,
    saving: 'Saving…',
  }[progress.phase];
}
