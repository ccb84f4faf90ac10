import type { SyncProgress } from '../../core/application/events';
import type { Wallet } from '../../core/domain/wallet/types';
import { formatRelativeTime } from '../../shared/format/date';
import { formatInteger } from '../../shared/format/number';

export function describeLastSync({ lastSyncAt, syncState }: Wallet, nowMs: number): string {
  if (lastSyncAt === null) {
    return 'Not synced yet';
  }
  const prefix = syncState === 'error' ? 'Last synced' : 'Synced';
  return `${prefix} ${formatRelativeTime(lastSyncAt, nowMs)}`;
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
    scanning: totalCount === 0 ? 'Syncing…' : `Syncing ${formatRatio(doneCount, totalCount)}`,
    saving: 'Saving…',
  }[progress.phase];
}
