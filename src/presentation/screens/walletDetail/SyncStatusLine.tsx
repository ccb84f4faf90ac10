import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { SyncProgress } from '../../../core/application/events';
import type { Wallet } from '../../../core/domain/wallet/types';
import { ProgressRing } from '../../components/base/ProgressRing';
import { Text } from '../../components/base/Text';
import { useNow } from '../../hooks/useNow';
import { useSyncProgress } from '../../hooks/useSyncProgress';
import {
  computeSyncFraction,
  describeLastSync,
  describeSyncProgress,
  formatRatio,
} from '../../text/syncTexts';
import { describeWalletType } from '../../text/walletTexts';

/** One line in every state, so that a sync in the background does not move the list. */
export function SyncStatusLine({ wallet }: { readonly wallet: Wallet }): ReactElement {
  const progress = useSyncProgress(wallet.id);
  const nowMs = useNow();
  return (
    <View style={styles.line}>
      {progress !== null && <ProgressRing fraction={computeSyncFraction(progress)} />}
      <Text
        variant="caption"
        tone={progress === null ? 'secondary' : 'accent'}
        align="center"
        style={styles.text}
      >
        {progress === null
          ? `${describeWalletType(wallet)} · ${describeLastSync(wallet, nowMs)}`
          : describeCounts(progress)}
      </Text>
    </View>
  );
}

function describeCounts(progress: SyncProgress): string {
  if (progress.phase !== 'scanning' || progress.totalAddressCount === 0) {
    return describeSyncProgress(progress);
  }
  const { checkedAddressCount, totalAddressCount, fetchedTransactionCount, totalTransactionCount } =
    progress;
  return checkedAddressCount === totalAddressCount && totalTransactionCount > 0
    ? `Fetched ${formatRatio(fetchedTransactionCount, totalTransactionCount)} transactions`
    : `Checked ${formatRatio(checkedAddressCount, totalAddressCount)} addresses`;
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  text: { flexShrink: 1 },
});
