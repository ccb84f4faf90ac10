import type { ReactElement } from 'react';
import { findOldestSyncTime } from '../../../core/domain/wallet/networkTotals';
import { ListCard } from '../../components/base/ListCard';
import { OfflineBanner } from '../../components/base/OfflineBanner';
import { Screen } from '../../components/base/Screen';
import { Section } from '../../components/base/Section';
import { LoadingScreen } from '../../components/LoadingScreen';
import { useDatabaseQuery } from '../../hooks/useDatabaseQuery';
import { useServices } from '../../hooks/useServices';
import { useSource } from '../../hooks/useSource';
import { useWallets } from '../../hooks/useWallets';
import { FindingsCard } from './FindingsCard';
import { ReviewedSection } from './ReviewedSection';
import { SeverityCounts } from './SeverityCounts';
import { ConnectionStatusRow, NoWalletsRow, WalletStatusRow } from './statusRows';

export function PrivacyReviewScreen(): ReactElement {
  const { privacyReview } = useServices();
  const wallets = useWallets();
  const source = useSource();
  const {
    data: overview,
    error,
    reload,
  } = useDatabaseQuery(['privacyOverview'], () => privacyReview.getOverview());

  if (error || !overview) {
    return <LoadingScreen title="Privacy review" error={error} onRetry={reload} />;
  }

  const openGroups = overview.groups.filter(group => !group.isReviewed);
  const reviewedGroups = overview.groups.filter(group => group.isReviewed);
  return (
    <Screen title="Privacy review">
      <OfflineBanner lastSyncAt={findOldestSyncTime(wallets)} />
      <SeverityCounts counts={overview.openCounts} />
      <Section variant="label" title="Connection">
        <FindingsCard
          groups={openGroups.filter(group => group.walletId === null)}
          emptyRow={<ConnectionStatusRow source={source} />}
        />
      </Section>
      {wallets.map(wallet => (
        <Section key={wallet.id} variant="label" title={wallet.label}>
          <FindingsCard
            groups={openGroups.filter(group => group.walletId === wallet.id)}
            emptyRow={
              <WalletStatusRow
                wallet={wallet}
                hasReviews={reviewedGroups.some(group => group.walletId === wallet.id)}
              />
            }
          />
        </Section>
      ))}
      {wallets.length === 0 && (
        <Section variant="label" title="Wallets">
          <ListCard>
            <NoWalletsRow />
          </ListCard>
        </Section>
      )}
      {overview.reviewedCount > 0 && (
        <ReviewedSection groups={reviewedGroups} findingCount={overview.reviewedCount} />
      )}
    </Screen>
  );
}
