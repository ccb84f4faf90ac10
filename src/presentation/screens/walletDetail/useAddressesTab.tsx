import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import type { AddressChain } from '../../../core/domain/descriptor/types';
import type { Wallet } from '../../../core/domain/wallet/types';
import { AddressRow } from '../../components/AddressRow';
import { Button } from '../../components/base/Button';
import { EmptyState } from '../../components/base/EmptyState';
import { IconTile } from '../../components/base/IconTile';
import { ListCard } from '../../components/base/ListCard';
import { ListRow } from '../../components/base/ListRow';
import type { SegmentOption } from '../../components/base/SegmentedControl';
import { useDatabaseQuery } from '../../hooks/useDatabaseQuery';
import { usePagedQuery } from '../../hooks/usePagedQuery';
import { useServices } from '../../hooks/useServices';
import { CHAIN_NAMES } from '../../text/addressTexts';
import { FilterBar } from './FilterBar';
import type { WalletTab } from './walletTab';

const CHAIN_OPTIONS: readonly SegmentOption<AddressChain>[] = [
  { value: 'receive', label: CHAIN_NAMES.receive },
  { value: 'change', label: CHAIN_NAMES.change },
];

export function useAddressesTab({ id: walletId }: Wallet, isActive: boolean): WalletTab {
  const navigation = useNavigation();
  const { addresses } = useServices();
  const [chain, setChain] = useState<AddressChain>('receive');

  const query = usePagedQuery(
    ['addresses', walletId, chain],
    page => addresses.listAddresses(walletId, chain, page),
    { isEnabled: isActive, keepsPreviousData: true },
  );
  const { data: nextUnused } = useDatabaseQuery(
    ['nextUnusedAddress', walletId],
    () => addresses.findNextUnusedAddress(walletId, 'receive'),
    { isEnabled: isActive },
  );

  return {
    query,
    rows: query.items.map(item => ({
      key: item.address,
      content: <AddressRow item={item} isNextUnused={item.address === nextUnused?.address} />,
    })),
    controls: (
      <>
        {nextUnused && (
          <ListCard>
            <ListRow
              leading={<IconTile icon="qrcode" tone="success" />}
              title="Next unused address"
              subtitle={`Receive address #${nextUnused.index}`}
              showsChevron
              onPress={() =>
                navigation.navigate('AddressDetail', { walletId, address: nextUnused.address })
              }
            />
          </ListCard>
        )}
        <FilterBar options={CHAIN_OPTIONS} value={chain} onChange={setChain}>
          <Button
            variant="link"
            icon="magnify"
            label="Is this mine?"
            accessibilityLabel="Is this my address?"
            onPress={() => navigation.navigate('AddressLookup')}
          />
        </FilterBar>
      </>
    ),
    emptyState: chain === 'change' && (
      <EmptyState
        icon="format-list-numbered"
        tone="secondary"
        title="No change addresses"
        message="This wallet’s descriptor has only one chain of addresses."
      />
    ),
  };
}
