import { useState, type ReactElement } from 'react';
import type { Wallet } from '../../../core/domain/wallet/types';
import { BalanceSummary } from '../../components/BalanceSummary';
import { OfflineBanner } from '../../components/base/OfflineBanner';
import { Screen } from '../../components/base/Screen';
import { SegmentedControl, type SegmentOption } from '../../components/base/SegmentedControl';
import { SkeletonRows } from '../../components/base/SkeletonRows';
import { PagedListScreen } from '../../components/PagedListScreen';
import { WalletMenu } from '../../components/WalletMenu';
import { useServices } from '../../hooks/useServices';
import { useSyncRefreshControl } from '../../hooks/useSyncRefreshControl';
import { useWallet } from '../../hooks/useWallet';
import type { ScreenProps } from '../../navigation/routes';
import { FirstSyncState } from './FirstSyncState';
import { SyncErrorNotice } from './SyncErrorNotice';
import { SyncProgressCard } from './SyncProgressCard';
import { SyncStatusLine } from './SyncStatusLine';
import { useActivityTab } from './useActivityTab';
import { useAddressesTab } from './useAddressesTab';
import { useUtxosTab } from './useUtxosTab';

type TabName = 'activity' | 'utxos' | 'addresses';

const TAB_OPTIONS: readonly SegmentOption<TabName>[] = [
  { value: 'activity', label: 'Activity' },
  { value: 'utxos', label: 'UTXOs' },
  { value: 'addresses', label: 'Addresses' },
];

export function WalletDetailScreen({ route }: ScreenProps<'WalletDetail'>): ReactElement {
  const wallet = useWallet(route.params.walletId);
  // Null just after the wallet was added or deleted, until the store or the navigator catches up.
  if (wallet === null) {
    return (
      <Screen title="Wallet">
        <SkeletonRows rowCount={5} />
      </Screen>
    );
  }
  return <WalletDetail key={wallet.id} wallet={wallet} />;
}

function WalletDetail({ wallet }: { readonly wallet: Wallet }): ReactElement {
  const { sync } = useServices();
  const refreshControl = useSyncRefreshControl(() => sync.syncWallet(wallet.id));
  const [tabName, setTabName] = useState<TabName>('activity');
  const tabs = {
    activity: useActivityTab(wallet, tabName === 'activity'),
    utxos: useUtxosTab(wallet, tabName === 'utxos'),
    addresses: useAddressesTab(wallet, tabName === 'addresses'),
  };
  const { controls, query, rows, emptyState } = tabs[tabName];
  const hasSynced = wallet.lastSyncAt !== null;

  return (
    <PagedListScreen
      title={wallet.label}
      headerActions={<WalletMenu wallet={wallet} />}
      refreshControl={refreshControl}
      query={query}
      rows={rows}
      emptyState={hasSynced ? emptyState : <FirstSyncState wallet={wallet} />}
    >
      <OfflineBanner lastSyncAt={wallet.lastSyncAt} />
      <BalanceSummary
        label="Confirmed"
        balance={hasSynced ? wallet : null}
        network={wallet.network}
      >
        {hasSynced && <SyncStatusLine wallet={wallet} />}
      </BalanceSummary>
      {!hasSynced && <SyncProgressCard walletId={wallet.id} />}
      <SyncErrorNotice wallet={wallet} />
      <SegmentedControl
        label="Wallet sections"
        optionRole="tab"
        options={TAB_OPTIONS}
        value={tabName}
        onChange={setTabName}
      />
      {hasSynced && controls}
    </PagedListScreen>
  );
}
