import { useMemo, type ReactElement } from 'react';
import {
  checkLinks,
  type LinkUtxo,
  type UtxoCluster,
} from '../../../core/domain/privacy/linkCheck';
import { formatCount, formatInteger } from '../../../shared/format/number';
import { BottomActionBar } from '../../components/base/BottomActionBar';
import { Button } from '../../components/base/Button';
import { EmptyState } from '../../components/base/EmptyState';
import { Screen } from '../../components/base/Screen';
import { Text } from '../../components/base/Text';
import { LoadingScreen } from '../../components/LoadingScreen';
import { SectionListScreen, type CardSection } from '../../components/SectionListScreen';
import { useDraft } from '../../hooks/useDraft';
import { useUtxoClusters } from '../../hooks/useUtxoClusters';
import { useWallet } from '../../hooks/useWallet';
import type { ScreenProps } from '../../navigation/routes';
import { SelectableUtxoRow } from './SelectableUtxoRow';

const TITLE = 'Check links';

export function LinkCheckScreen({ navigation, route }: ScreenProps<'LinkCheck'>): ReactElement {
  const { walletId, outpoint: initialOutpoint } = route.params;
  const wallet = useWallet(walletId);
  const { data: clusters, error, reload } = useUtxoClusters(walletId);
  const [selection, setSelection] = useDraft<ReadonlySet<string>>(
    `linkCheck/${walletId}`,
    new Set(initialOutpoint === undefined ? [] : [initialOutpoint]),
  );
  const sections = useMemo(
    () => buildSections(clusters ?? [], initialOutpoint),
    [clusters, initialOutpoint],
  );
  // A sync may have spent a selected UTXO, so the count comes from the current clusters.
  const selectedCount = useMemo(
    () => checkLinks(clusters ?? [], selection)?.selectedCount ?? 0,
    [clusters, selection],
  );

  function toggleUtxo(outpoint: string): void {
    const nextSelection = new Set(selection);
    if (!nextSelection.delete(outpoint)) {
      nextSelection.add(outpoint);
    }
    setSelection(nextSelection);
  }

  if (error || !clusters || !wallet) {
    return <LoadingScreen title={TITLE} error={error} onRetry={reload} />;
  }
  if (clusters.length === 0) {
    return (
      <Screen title={TITLE}>
        <EmptyState
          icon="link-variant"
          title="No UTXOs to check"
          message="Once this wallet holds coins, you can see here what spending them together would reveal."
        />
      </Screen>
    );
  }
  return (
    <SectionListScreen
      title={TITLE}
      header={
        <Text tone="secondary">
          Select UTXOs you plan to spend together. Those in one group are likely linked already.
        </Text>
      }
      sections={sections}
      getItemKey={utxo => utxo.outpoint}
      renderItem={utxo => (
        <SelectableUtxoRow
          utxo={utxo}
          network={wallet.network}
          isSelected={selection.has(utxo.outpoint)}
          onPress={() => toggleUtxo(utxo.outpoint)}
        />
      )}
      actionBar={
        <BottomActionBar>
          <Button
            variant="plain"
            label="Clear"
            isDisabled={selectedCount === 0}
            onPress={() => setSelection(new Set())}
          />
          <Button
            label={selectedCount === 0 ? 'Check' : `Check ${formatCount(selectedCount, 'UTXO')}`}
            isDisabled={selectedCount === 0}
            onPress={() =>
              navigation.navigate('LinkCheckResult', { walletId, outpoints: [...selection] })
            }
          />
        </BottomActionBar>
      }
    />
  );
}

/** `initialOutpoint` and its cluster come first, so that the initial selection is in view. */
function buildSections(
  clusters: readonly UtxoCluster[],
  initialOutpoint: string | undefined,
): CardSection<LinkUtxo>[] {
  const isInitial = (utxo: LinkUtxo): boolean => utxo.outpoint === initialOutpoint;
  return moveToFront(clusters, cluster => cluster.utxos.some(isInitial)).map(cluster => ({
    title: formatClusterTitle(cluster),
    items: moveToFront(cluster.utxos, isInitial),
  }));
}

function formatClusterTitle({ clusterNumber, utxos }: UtxoCluster): string {
  const name = `Group ${formatInteger(clusterNumber)}`;
  return utxos.length > 1 ? `${name} · ${formatInteger(utxos.length)} linked` : name;
}

function moveToFront<Item>(
  items: readonly Item[],
  predicate: (item: Item) => boolean,
): readonly Item[] {
  const match = items.find(predicate);
  return match === undefined ? items : [match, ...items.filter(item => item !== match)];
}
