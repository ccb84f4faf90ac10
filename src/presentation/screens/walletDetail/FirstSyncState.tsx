import type { ReactElement } from 'react';
import type { Wallet } from '../../../core/domain/wallet/types';
import { Button } from '../../components/base/Button';
import { EmptyState } from '../../components/base/EmptyState';
import { SkeletonRows } from '../../components/base/SkeletonRows';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useServices } from '../../hooks/useServices';

/** The empty state of every tab until a sync has succeeded. */
export function FirstSyncState({ wallet }: { readonly wallet: Wallet }): ReactElement {
  const { sync } = useServices();
  const isOnline = useIsOnline();
  if (wallet.syncState === 'syncing') {
    return <SkeletonRows rowCount={4} />;
  }
  return (
    <EmptyState
      icon="sync"
      tone="secondary"
      title="Not synced yet"
      message="Activity, UTXOs and addresses appear after the first sync."
    >
      {wallet.syncState === 'idle' && (
        <Button
          variant="secondary"
          label="Sync now"
          isDisabled={!isOnline}
          onPress={() => sync.syncWallet(wallet.id)}
        />
      )}
    </EmptyState>
  );
}
