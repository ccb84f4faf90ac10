import type { ReactElement } from 'react';
import type { AddressListItem } from '../../../core/application/ports/addressQueries';
import type { Wallet } from '../../../core/domain/wallet/types';
import { BottomActionBar } from '../../components/base/BottomActionBar';
import { Button } from '../../components/base/Button';
import { OfflineBanner } from '../../components/base/OfflineBanner';
import { PagedListScreen } from '../../components/PagedListScreen';
import { DetailPlaceholderScreen } from '../../components/DetailPlaceholderScreen';
import { FindingBadges } from '../../components/FindingBadges';
import { NoteCard } from '../../components/NoteCard';
import { TransactionRow } from '../../components/TransactionRow';
import { useCopyToClipboard } from '../../hooks/useCopyToClipboard';
import { useDatabaseQuery } from '../../hooks/useDatabaseQuery';
import { usePagedQuery } from '../../hooks/usePagedQuery';
import { useServices } from '../../hooks/useServices';
import { useWallet } from '../../hooks/useWallet';
import type { ScreenProps } from '../../navigation/routes';
import { CHAIN_NAMES } from '../../text/addressTexts';
import { AddressCard } from './AddressCard';
import { AddressFacts } from './AddressFacts';
import { AddressWarning } from './AddressWarning';

export function AddressDetailScreen({ route }: ScreenProps<'AddressDetail'>): ReactElement {
  const { walletId, address } = route.params;
  const { addresses } = useServices();
  const wallet = useWallet(walletId);
  const query = useDatabaseQuery(['address', walletId, address], () =>
    addresses.findAddress(walletId, address),
  );
  return query.data && wallet ? (
    <AddressContent item={query.data} wallet={wallet} />
  ) : (
    <DetailPlaceholderScreen
      title="Address"
      query={query}
      missingTitle="Address not found"
      missingMessage="It is not among the addresses that this wallet watches."
    />
  );
}

interface AddressContentProps {
  readonly item: AddressListItem;
  readonly wallet: Wallet;
}

function AddressContent({ item, wallet }: AddressContentProps): ReactElement {
  const { walletId, address } = item;
  const { activity } = useServices();
  const copyToClipboard = useCopyToClipboard();
  const query = usePagedQuery(['addressTransactions', walletId, address], page =>
    activity.listAddressTransactions(walletId, address, page),
  );

  return (
    <PagedListScreen
      title={`${CHAIN_NAMES[item.chain]} address #${item.index}`}
      actionBar={
        <BottomActionBar>
          <Button
            icon="content-copy"
            label="Copy address"
            onPress={() => copyToClipboard(address, 'Address')}
          />
        </BottomActionBar>
      }
      query={query}
      rows={query.items.map(transaction => ({
        key: transaction.txid,
        sectionTitle: 'Transactions · net change of the wallet',
        content: <TransactionRow item={transaction} />,
      }))}
      emptyState={null}
    >
      <OfflineBanner lastSyncAt={wallet.lastSyncAt} />
      <AddressWarning item={item} />
      <AddressCard address={address} />
      <FindingBadges walletId={walletId} refId={address} />
      <AddressFacts item={item} descriptorText={wallet.descriptorText} />
      <NoteCard target={{ walletId, refType: 'address', refId: address }} />
    </PagedListScreen>
  );
}
