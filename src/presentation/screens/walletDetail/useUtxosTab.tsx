import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import type { UtxoFilter, UtxoOrder } from '../../../core/application/ports/utxoQueries';
import { MAXIMUM_TILE_COUNT } from '../../../core/domain/charts/utxoMap';
import { formatOutpoint } from '../../../core/domain/transaction/outpoint';
import type { Wallet } from '../../../core/domain/wallet/types';
import { Button } from '../../components/base/Button';
import { EmptyState } from '../../components/base/EmptyState';
import { ErrorNotice } from '../../components/base/ErrorNotice';
import type { SegmentOption } from '../../components/base/SegmentedControl';
import { UtxoRow } from '../../components/UtxoRow';
import { useDatabaseQuery } from '../../hooks/useDatabaseQuery';
import { usePagedQuery } from '../../hooks/usePagedQuery';
import { useServices } from '../../hooks/useServices';
import { FilterBar } from './FilterBar';
import { UtxoMap } from './UtxoMap';
import { UtxoSortBar } from './UtxoSortBar';
import type { WalletTab } from './walletTab';

const FILTER_OPTIONS: readonly SegmentOption<UtxoFilter>[] = [
  { value: 'all', label: 'All' },
  { value: 'reused', label: 'Reused' },
  { value: 'dust', label: 'Dust' },
  { value: 'noted', label: 'With note' },
];

const EMPTY_TITLES: Readonly<Record<UtxoFilter, string>> = {
  all: 'No UTXOs',
  reused: 'No UTXOs on reused addresses',
  dust: 'No dust',
  noted: 'No UTXOs with a note',
};

export function useUtxosTab(wallet: Wallet, isActive: boolean): WalletTab {
  const navigation = useNavigation();
  const { utxos } = useServices();
  const [filter, setFilter] = useState<UtxoFilter>('all');
  const [order, setOrder] = useState<UtxoOrder>('largest');
  const walletId = wallet.id;
  const options = { isEnabled: isActive, keepsPreviousData: true };

  const query = usePagedQuery(
    ['utxos', walletId, filter, order],
    page => utxos.listUtxos(walletId, { filter, order }, page),
    options,
  );
  const overview = useDatabaseQuery(
    ['utxoOverview', walletId, filter],
    async () => {
      const page = { offset: 0, limit: MAXIMUM_TILE_COUNT };
      const [largestUtxos, totals] = await Promise.all([
        utxos.listUtxos(walletId, { filter, order: 'largest' }, page),
        utxos.getUtxoTotals(walletId, filter),
      ]);
      return { largestUtxos, totals };
    },
    options,
  );
  const rows = query.items.map(item => ({
    key: formatOutpoint(item),
    content: <UtxoRow item={item} />,
  }));

  if (wallet.utxoCount === 0) {
    const message = 'Each payment to this wallet appears here until it is spent.';
    const emptyState = (
      <EmptyState icon="view-dashboard-outline" title={EMPTY_TITLES.all} message={message} />
    );
    return { query, rows, controls: null, emptyState };
  }
  return {
    query,
    rows,
    controls: (
      <>
        <FilterBar options={FILTER_OPTIONS} value={filter} onChange={setFilter} />
        {overview.error !== null && (
          <ErrorNotice error={overview.error} onRetry={overview.reload} />
        )}
        {overview.data !== undefined && overview.data.totals.utxoCount > 0 && (
          <>
            <UtxoMap
              {...overview.data}
              network={wallet.network}
              onPressFolded={() => setOrder('smallest')}
            />
            <UtxoSortBar
              utxoCount={overview.data.totals.utxoCount}
              order={order}
              onChangeOrder={setOrder}
              onCheckLinks={() => navigation.navigate('LinkCheck', { walletId })}
            />
          </>
        )}
      </>
    ),
    emptyState: filter !== 'all' && (
      <EmptyState icon="filter-outline" tone="secondary" title={EMPTY_TITLES[filter]}>
        <Button variant="link" label="Clear filter" onPress={() => setFilter('all')} />
      </EmptyState>
    ),
  };
}
