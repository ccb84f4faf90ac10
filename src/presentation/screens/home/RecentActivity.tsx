import type { ReactElement } from 'react';
import type { TransactionListItem } from '../../../core/application/ports/activityQueries';
import { ErrorNotice } from '../../components/base/ErrorNotice';
import { ListCard } from '../../components/base/ListCard';
import { Section } from '../../components/base/Section';
import { SkeletonRows } from '../../components/base/SkeletonRows';
import { TransactionRow } from '../../components/TransactionRow';
import type { DatabaseQuery } from '../../hooks/useDatabaseQuery';

interface RecentActivityProps {
  readonly query: DatabaseQuery<readonly TransactionListItem[]>;
}

export function RecentActivity({ query }: RecentActivityProps): ReactElement {
  const { data: items = [], error, reload } = query;

  function renderBody(): ReactElement {
    if (error !== null) {
      return <ErrorNotice error={error} onRetry={reload} />;
    }
    if (items.length === 0) {
      return <SkeletonRows />;
    }
    return (
      <ListCard>
        {items.map(item => (
          <TransactionRow key={`${item.walletId} ${item.txid}`} item={item} showsWallet />
        ))}
      </ListCard>
    );
  }

  return <Section title="Recent activity">{renderBody()}</Section>;
}
