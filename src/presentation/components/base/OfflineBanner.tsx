import type { ReactElement } from 'react';
import { formatTimeAndDay } from '../../../shared/format/date';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useNow } from '../../hooks/useNow';
import { Notice } from './Notice';

interface OfflineBannerProps {
  /** Unix milliseconds, or null when nothing on the screen has synced. */
  readonly lastSyncAt: number | null;
}

/** Renders nothing while the device is online. */
export function OfflineBanner({ lastSyncAt }: OfflineBannerProps): ReactElement | null {
  const isOnline = useIsOnline();
  const nowMs = useNow();
  if (isOnline) {
    return null;
  }
  const message =
    lastSyncAt === null
      ? 'Syncing starts when you are back online.'
      : `Last synced at ${formatTimeAndDay(lastSyncAt, nowMs)}`;
  return (
    <Notice tone="secondary" icon="cloud-off-outline" title="You are offline" message={message} />
  );
}
