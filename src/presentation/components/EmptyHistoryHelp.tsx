import { useNavigation } from '@react-navigation/native';
import { useMemo, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { deriveAddressAtIndex } from '../../core/domain/descriptor/deriveAddress';
import { parseDescriptor } from '../../core/domain/descriptor/parseDescriptor';
import type { Wallet } from '../../core/domain/wallet/types';
import { SPACING } from '../../shared/theme/layout';
import { describeWalletType } from '../text/walletTexts';
import { GroupedAddress } from './base/GroupedAddress';
import { IconTile } from './base/IconTile';
import { ListCard } from './base/ListCard';
import { ListRow } from './base/ListRow';
import { Notice } from './base/Notice';
import { WalletGapLimitDialog } from './WalletGapLimitDialog';

/** For a wallet whose sync succeeded and found no history. */
export function EmptyHistoryHelp({ wallet }: { readonly wallet: Wallet }): ReactElement {
  const navigation = useNavigation();
  const [isGapLimitOpen, setIsGapLimitOpen] = useState(false);
  const { id: walletId, descriptorText } = wallet;
  const { address } = useMemo(
    () => deriveAddressAtIndex(parseDescriptor(descriptorText), 'receive', 0),
    [descriptorText],
  );

  return (
    <View style={styles.help}>
      <Notice
        icon="magnify"
        title="No activity found"
        message="That is normal for a new wallet. If you expected a balance, check the points below."
      />
      <ListCard>
        <ListRow
          title="First address"
          subtitle="It must match the first receive address in your signing wallet."
          leading={<IconTile icon="eye-check-outline" />}
          showsChevron
          onPress={() => navigation.navigate('AddressDetail', { walletId, address })}
        >
          <GroupedAddress address={address} />
        </ListRow>
        {wallet.scriptType !== 'multi' && (
          <ListRow
            title="Script type"
            subtitle={`Watched as ${describeWalletType(wallet)}. The same key has three other types of address.`}
            leading={<IconTile icon="shape-outline" />}
            showsChevron
            onPress={() => navigation.navigate('ScriptTypeCheck', { walletId })}
          />
        )}
        <ListRow
          title="Account"
          subtitle="Each account and each passphrase has its own public key. Export the one that holds your coins."
          leading={<IconTile icon="key-outline" />}
          showsChevron
          onPress={() => navigation.navigate('ExportGuide')}
        />
        <ListRow
          title="Gap limit"
          subtitle={`The first ${wallet.gapLimit} addresses were checked. Raise it if you skipped many.`}
          leading={<IconTile icon="arrow-expand-horizontal" />}
          showsChevron
          onPress={() => setIsGapLimitOpen(true)}
        />
      </ListCard>
      <WalletGapLimitDialog
        wallet={wallet}
        isVisible={isGapLimitOpen}
        onClose={() => setIsGapLimitOpen(false)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  help: { gap: SPACING.md },
});
