import type { ReactElement } from 'react';
import { DetailPlaceholderScreen } from '../../components/DetailPlaceholderScreen';
import type { DatabaseQuery } from '../../hooks/useDatabaseQuery';

export function MissingTransactionScreen({
  query,
}: {
  readonly query: DatabaseQuery<unknown>;
}): ReactElement {
  return (
    <DetailPlaceholderScreen
      title="Transaction"
      query={query}
      missingTitle="Replaced or dropped"
      missingMessage="This transaction is no longer in the wallet’s history, and does not count in its balance. A replacement that involves this wallet appears in Activity."
    />
  );
}
