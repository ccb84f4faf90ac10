import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Wallet } from '../../../core/domain/wallet/types';
import { SPACING } from '../../../shared/theme/layout';
import { Amount } from '../../components/base/Amount';
import { Icon } from '../../components/base/Icon';
import { IconTile } from '../../components/base/IconTile';
import { ListRow } from '../../components/base/ListRow';
import { ProgressRing } from '../../components/base/ProgressRing';
import { Text } from '../../components/base/Text';
import { RowLine } from '../../components/RowLine';
import { describeErrorRecord } from '../../errors/describeError';
import { useAmountFormatter } from '../../hooks/useAmountFormatter';
import { useNow } from '../../hooks/useNow';
import { useSyncProgress } from '../../hooks/useSyncProgress';
import { computeSyncFraction, describeLastSync, describeSyncProgress } from '../../text/syncTexts';
import { describeWalletType } from '../../text/walletTexts';

export function WalletRow({ wallet }: { readonly wallet: Wallet }): ReactElement {
  const navigation = useNavigation();
  const { network, pendingSats } = wallet;
  const error = wallet.syncState === 'error' ? wallet.syncError : null;
  const walletIcon = wallet.scriptType === 'multi' ? 'vector-triangle' : 'wallet-outline';

  return (
    <ListRow
      leading={error ? <IconTile icon="alert" tone="high" /> : <IconTile icon={walletIcon} />}
      title={
        <RowLine
          wrapsStart
          start={
            <Text variant="bodyStrong" numberOfLines={2}>
              {wallet.label}
            </Text>
          }
          end={
            wallet.lastSyncAt !== null && <Amount sats={wallet.confirmedSats} network={network} />
          }
        />
      }
      subtitle={
        <RowLine
          start={
            pendingSats > 0 ? (
              <PendingAmount wallet={wallet} />
            ) : (
              <Text variant="caption" tone="secondary">
                {describeWalletType(wallet)}
              </Text>
            )
          }
          end={<SyncStatus wallet={wallet} />}
        />
      }
      onPress={() => navigation.navigate('WalletDetail', { walletId: wallet.id })}
    >
      {error && (
        <Text variant="caption" tone="high">
          {describeErrorRecord(error).message}
        </Text>
      )}
    </ListRow>
  );
}

function PendingAmount({ wallet }: { readonly wallet: Wallet }): ReactElement {
  const { formatAmount } = useAmountFormatter();
  const { network, pendingSats } = wallet;
  return (
    <View style={styles.pending}>
      <Icon name="clock-outline" size={13} tone="accent" />
      <Text
        variant="caption"
        tone="accent"
        accessibilityLabel={`${formatAmount(pendingSats, network)} pending`}
        style={styles.pendingText}
      >
        {formatAmount(pendingSats, network, { showsUnit: false })}
      </Text>
    </View>
  );
}

function SyncStatus({ wallet }: { readonly wallet: Wallet }): ReactElement {
  const progress = useSyncProgress(wallet.id);
  const nowMs = useNow();
  if (progress === null) {
    return (
      <Text variant="caption" tone="secondary">
        {describeLastSync(wallet, nowMs)}
      </Text>
    );
  }
  return (
    <>
      <ProgressRing fraction={computeSyncFraction(progress)} />
      <Text variant="caption" tone="accent">
        {describeSyncProgress(progress)}
      </Text>
    </>
  );
}

const styles = StyleSheet.create({
  pending: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
  pendingText: { flexShrink: 1 },
});
