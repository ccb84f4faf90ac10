import { useMemo, useState, type ReactElement } from 'react';
import { checkLinks } from '../../../core/domain/privacy/linkCheck';
import { formatInteger } from '../../../shared/format/number';
import { Button } from '../../components/base/Button';
import { EmptyState } from '../../components/base/EmptyState';
import { Screen } from '../../components/base/Screen';
import { Text } from '../../components/base/Text';
import { LoadingScreen } from '../../components/LoadingScreen';
import { SectionListScreen } from '../../components/SectionListScreen';
import { useUtxoClusters } from '../../hooks/useUtxoClusters';
import { useWallet } from '../../hooks/useWallet';
import type { ScreenProps } from '../../navigation/routes';
import { listClusterEntries } from './clusterEntries';
import { ClusterEntryRow } from './ClusterEntryRow';
import { LinkCheckSummary } from './LinkCheckSummary';

const TITLE = 'What it would reveal';

export function LinkCheckResultScreen({
  navigation,
  route,
}: ScreenProps<'LinkCheckResult'>): ReactElement {
  const { walletId, outpoints } = route.params;
  const wallet = useWallet(walletId);
  const { data: clusters, error, reload } = useUtxoClusters(walletId);
  const [expandedNumbers, setExpandedNumbers] = useState<readonly number[]>([]);
  const check = useMemo(
    () => checkLinks(clusters ?? [], new Set(outpoints)),
    [clusters, outpoints],
  );
  const sections = useMemo(
    () =>
      (check?.clusters ?? []).map(cluster => ({
        title: `Group ${formatInteger(cluster.clusterNumber)}`,
        items: listClusterEntries(cluster, expandedNumbers.includes(cluster.clusterNumber)),
      })),
    [check, expandedNumbers],
  );

  if (error || !clusters || !wallet) {
    return <LoadingScreen title={TITLE} error={error} onRetry={reload} />;
  }
  if (check === null) {
    return (
      <Screen title={TITLE}>
        <EmptyState
          icon="link-variant-off"
          title="These UTXOs are gone"
          message="They were spent or replaced after you selected them."
        >
          <Button variant="secondary" label="Select others" onPress={() => navigation.goBack()} />
        </EmptyState>
      </Screen>
    );
  }
  return (
    <SectionListScreen
      title={TITLE}
      header={<LinkCheckSummary check={check} network={wallet.network} />}
      sections={sections}
      getItemKey={entry => entry.key}
      renderItem={entry => (
        <ClusterEntryRow
          entry={entry}
          wallet={wallet}
          onExpand={clusterNumber => setExpandedNumbers([...expandedNumbers, clusterNumber])}
        />
      )}
      footer={
        <Text variant="caption" tone="secondary" align="center">
          Observers guess, and some know more than the blockchain shows. This check builds no
          transaction and nothing leaves the phone.
        </Text>
      }
    />
  );
}
