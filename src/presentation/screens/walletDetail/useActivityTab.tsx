import { useNavigation } from '@react-navigation/native';
import { useMemo, useState } from 'react';
import type {
  ActivityFilter,
  TransactionListItem,
} from '../../../core/application/ports/activityQueries';
import type { Wallet } from '../../../core/domain/wallet/types';
import { formatDayAndMonth, formatMonth } from '../../../shared/format/date';
import { BalanceChart } from '../../components/balanceChart/BalanceChart';
import { Button } from '../../components/base/Button';
import { EmptyState } from '../../components/base/EmptyState';
import { IconButton } from '../../components/base/IconButton';
import type { SegmentOption } from '../../components/base/SegmentedControl';
import type { CardRow } from '../../components/PagedListScreen';
import { EmptyHistoryHelp } from '../../components/EmptyHistoryHelp';
import { TransactionRow } from '../../components/TransactionRow';
import { usePagedQuery } from '../../hooks/usePagedQuery';
import { useServices } from '../../hooks/useServices';
import { FilterBar } from './FilterBar';
import type { WalletTab } from './walletTab';

const FILTER_OPTIONS: readonly SegmentOption<ActivityFilter>[] = [
  { value: 'all', label: 'All' },
  { value: 'received', label: 'Received' },
  { value: 'outgoing', label: 'Outgoing' },
  { value: 'pending', label: 'Pending' },
];

export function useActivityTab(wallet: Wallet, isActive: boolean): WalletTab {
  const navigation = useNavigation();
  const { activity } = useServices();
  const [filter, setFilter] = useState<ActivityFilter>('all');
  const query = usePagedQuery(
    ['activity', wallet.id, filter],
    page => activity.listTransactions(wallet.id, filter, page),
    { isEnabled: isActive, keepsPreviousData: true },
  );
  const rows = useMemo(() => query.items.map(createActivityRow), [query.items]);

  if (wallet.transactionCount === 0) {
    return { query, rows, controls: null, emptyState: <EmptyHistoryHelp wallet={wallet} /> };
  }
  return {
    query,
    rows,
    controls: (
      <>
        <BalanceChart
          walletIds={[wallet.id]}
          network={wallet.network}
          isDeferred={query.isLoading}
        />
        <FilterBar options={FILTER_OPTIONS} value={filter} onChange={setFilter}>
          <IconButton
            icon="magnify"
            label="Search"
            tone="secondary"
            onPress={() => navigation.navigate('Search')}
          />
        </FilterBar>
      </>
    ),
    emptyState: filter !== 'all' && (
      <EmptyState icon="filter-outline" tone="secondary" title={`No ${filter} transactions`}>
        <Button variant="link" label="Clear filter" onPress={() => setFilter('all')} />
      </EmptyState>
    ),
  };
}

function createActivityRow(item: TransactionListItem): CardRow {
  const isPending = item.blockHeight === null;
  // The month's heading states the year.
  const dateText = isPending ? undefined : formatDayAndMonth(item.time);
  return {
    key: item.txid,
    sectionTitle: isPending ? 'Not in a block yet' : formatMonth(item.time),
    content: <TransactionRow item={item} dateText={dateText} />,
  };
}
