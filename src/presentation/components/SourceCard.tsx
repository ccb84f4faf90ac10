import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import type { SavedSource } from '../../core/domain/source/types';
import type { Wallet } from '../../core/domain/wallet/types';
import { formatInteger } from '../../shared/format/number';
import { useCertificateProblem } from '../hooks/useCertificateProblem';
import { useDatabaseQuery } from '../hooks/useDatabaseQuery';
import { useServices } from '../hooks/useServices';
import { useSource } from '../hooks/useSource';
import { useWallets } from '../hooks/useWallets';
import { describeTipAge, SOURCE_MODE_TEXTS } from '../text/sourceTexts';
import { IconTile } from './base/IconTile';
import { ListCard } from './base/ListCard';
import { ListRow } from './base/ListRow';
import { Text } from './base/Text';
import { ExposureBadge } from './ExposureBadge';

/** The height from the latest sync or test, for use before the first connection. */
function findStoredTipHeight(source: SavedSource, wallets: readonly Wallet[]): number | null {
  let latest = { tipHeight: source.lastTipHeight, time: source.lastTestAt ?? 0 };
  for (const { tipHeight, lastSyncAt } of wallets) {
    if (lastSyncAt !== null && lastSyncAt > latest.time) {
      latest = { tipHeight, time: lastSyncAt };
    }
  }
  return latest.tipHeight;
}

/** The saved source with its tip and exposure. A tap opens Source Settings. */
export function SourceCard(): ReactElement {
  const navigation = useNavigation();
  const services = useServices();
  const source = useSource();
  const wallets = useWallets();
  const certificateProblem = useCertificateProblem();
  const { data: tip } = useDatabaseQuery(['observedTip'], () => services.source.getObservedTip());
  const openSettings = (): void => navigation.navigate('SourceSettings');

  if (source === null) {
    return (
      <ListCard>
        <ListRow
          leading={<IconTile icon="server-network-off" tone="accent" />}
          title="Choose a blockchain source"
          subtitle="Nothing syncs until you pick a server."
          showsChevron
          onPress={openSettings}
        />
      </ListCard>
    );
  }

  const tipHeight = tip?.height ?? findStoredTipHeight(source, wallets);
  const staleHours = tip?.staleHours ?? null;
  return (
    <ListCard>
      <ListRow
        title={<Text variant="captionStrong">{SOURCE_MODE_TEXTS[source.mode].title}</Text>}
        subtitle={tipHeight === null ? 'Not connected yet' : `Block ${formatInteger(tipHeight)}`}
        trailing={<ExposureBadge source={source} />}
        showsChevron
        onPress={openSettings}
      >
        {certificateProblem !== null && (
          <Text variant="caption" tone="high">
            Tap to review the server’s certificate.
          </Text>
        )}
        {certificateProblem === null && staleHours !== null && (
          <Text variant="caption" tone="warn">
            This block is {describeTipAge(staleHours)}. Recent payments may be missing.
          </Text>
        )}
      </ListRow>
    </ListCard>
  );
}
