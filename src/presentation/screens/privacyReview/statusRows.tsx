import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import type { SavedSource } from '../../../core/domain/source/types';
import type { Wallet } from '../../../core/domain/wallet/types';
import { formatCount } from '../../../shared/format/number';
import { IconTile } from '../../components/base/IconTile';
import { ListRow } from '../../components/base/ListRow';

/** The empty state of the source's findings. */
export function ConnectionStatusRow({
  source,
}: {
  readonly source: SavedSource | null;
}): ReactElement {
  const navigation = useNavigation();
  const openSource = (): void => navigation.navigate('SourceSettings');
  if (source === null) {
    return (
      <ListRow
        leading={<IconTile icon="server-off" tone="secondary" />}
        title="No source chosen"
        subtitle="Satglass connects to nothing until you choose one."
        showsChevron
        onPress={openSource}
      />
    );
  }
  return (
    <ListRow
      leading={<IconTile icon="check" tone="success" />}
      title="Nothing found"
      subtitle={
        source.mode === 'own'
          ? 'Your addresses go to your own server and no other.'
          : 'The server sees which addresses you watch, but Tor hides your IP address.'
      }
      showsChevron
      onPress={openSource}
    />
  );
}

interface WalletStatusRowProps {
  readonly wallet: Wallet;
  readonly hasReviews: boolean;
}

/** The empty state of a wallet's open findings. */
export function WalletStatusRow({ wallet, hasReviews }: WalletStatusRowProps): ReactElement {
  const navigation = useNavigation();
  if (wallet.lastSyncAt === null) {
    return (
      <ListRow
        leading={<IconTile icon="clock-outline" tone="secondary" />}
        title="Not checked yet"
        subtitle="Findings appear after this wallet’s first sync."
        showsChevron
        onPress={() => navigation.navigate('WalletDetail', { walletId: wallet.id })}
      />
    );
  }
  return (
    <ListRow
      leading={<IconTile icon="check" tone="success" />}
      title={hasReviews ? 'Everything is reviewed' : 'Nothing found'}
      subtitle={`Checked ${formatCount(wallet.transactionCount, 'transaction')}.`}
    />
  );
}

export function NoWalletsRow(): ReactElement {
  const navigation = useNavigation();
  return (
    <ListRow
      leading={<IconTile icon="wallet-plus-outline" />}
      title="Add a wallet to review"
      subtitle="Satglass then looks for reused addresses, dust, merged inputs and round payments."
      showsChevron
      onPress={() => navigation.navigate('AddWallet')}
    />
  );
}
