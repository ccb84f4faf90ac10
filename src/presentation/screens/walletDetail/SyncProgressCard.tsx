import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { SyncProgress } from '../../../core/application/events';
import { Card } from '../../components/base/Card';
import { ProgressBar } from '../../components/base/ProgressBar';
import { Text } from '../../components/base/Text';
import { RowLine } from '../../components/RowLine';
import { useSyncProgress } from '../../hooks/useSyncProgress';
import { computeSyncFraction, formatRatio } from '../../text/syncTexts';

const PHASE_TITLES: Readonly<Record<SyncProgress['phase'], string>> = {
  connecting: 'Connecting to the server…',
  scanning: 'Looking up this wallet’s history…',
  saving: 'Saving…',
};

/** Renders nothing unless the wallet is syncing. */
export function SyncProgressCard({ walletId }: { readonly walletId: string }): ReactElement | null {
  const progress = useSyncProgress(walletId);
  if (progress === null) {
    return null;
  }
  return (
    <Card>
      <Text variant="bodyStrong">{PHASE_TITLES[progress.phase]}</Text>
      <ProgressBar fraction={computeSyncFraction(progress)} label="Sync progress" />
      <View>
        <CountLine
          label="Addresses checked"
          value={formatRatio(progress.checkedAddressCount, progress.totalAddressCount)}
        />
        <CountLine
          label="Transactions fetched"
          value={
            progress.totalTransactionCount === 0
              ? 'None yet'
              : formatRatio(progress.fetchedTransactionCount, progress.totalTransactionCount)
          }
        />
      </View>
    </Card>
  );
}

function CountLine({ label, value }: Readonly<Record<'label' | 'value', string>>): ReactElement {
  return (
    <RowLine
      start={
        <Text variant="caption" tone="secondary">
          {label}
        </Text>
      }
      end={<Text variant="caption">{value}</Text>}
    />
  );
}
