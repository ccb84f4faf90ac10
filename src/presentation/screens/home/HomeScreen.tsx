import type { ReactElement } from 'react';
import { findOldestSyncTime } from '../../../core/domain/wallet/networkTotals';
import { BottomActionBar } from '../../components/base/BottomActionBar';
import { Button } from '../../components/base/Button';
import { EmptyState } from '../../components/base/EmptyState';
import { ListCard } from '../../components/base/ListCard';
import { OfflineBanner } from '../../components/base/OfflineBanner';
import { Screen } from '../../components/base/Screen';
import { Section } from '../../components/base/Section';
import { SourceCard } from '../../components/SourceCard';
import { useDatabaseQuery } from '../../hooks/useDatabaseQuery';
import { useServices } from '../../hooks/useServices';
import { useSyncRefreshControl } from '../../hooks/useSyncRefreshControl';
import { useWallets } from '../../hooks/useWallets';
import type { ScreenProps } from '../../navigation/routes';
import { HomeHeaderActions } from './HomeHeaderActions';
import { RecentActivity } from './RecentActivity';
import { TotalBalance } from './TotalBalance';
import { WalletRow } from './WalletRow';

const RECENT_TRANSACTION_COUNT = 5;

export function HomeScreen({ navigation }: ScreenProps<'Home'>): ReactElement {
  const { activity, sync } = useServices();
  const wallets = useWallets();
  const refreshControl = useSyncRefreshControl(() => sync.syncAll());
  const recentActivity = useDatabaseQuery(['recentActivity'], () =>
    activity.listRecentTransactions(RECENT_TRANSACTION_COUNT),
  );

  return (
    <Screen
      title="Satglass"
      isRoot
      headerActions={<HomeHeaderActions />}
      refreshControl={refreshControl}
      actionBar={
        <BottomActionBar>
          <Button
            variant="plain"
            icon="shield-search"
            label="Privacy review"
            onPress={() => navigation.navigate('PrivacyReview')}
          />
          <Button icon="plus" label="Add wallet" onPress={() => navigation.navigate('AddWallet')} />
        </BottomActionBar>
      }
    >
      <OfflineBanner lastSyncAt={findOldestSyncTime(wallets)} />
      <TotalBalance wallets={wallets} isChartDeferred={recentActivity.isLoading} />
      <SourceCard />
      {wallets.length > 0 ? (
        <Section title="Wallets">
          <ListCard>
            {wallets.map(wallet => (
              <WalletRow key={wallet.id} wallet={wallet} />
            ))}
          </ListCard>
        </Section>
      ) : (
        <EmptyState
          icon="wallet-outline"
          title="No wallets yet"
          message="Add one with its descriptor or extended public key. No secret is needed."
        >
          <Button
            variant="link"
            icon="qrcode-scan"
            label="Scan QR"
            onPress={() => navigation.navigate('AddWallet', { opensScanner: true })}
          />
        </EmptyState>
      )}
      {wallets.some(wallet => wallet.transactionCount > 0) && (
        <RecentActivity query={recentActivity} />
      )}
    </Screen>
  );
}
