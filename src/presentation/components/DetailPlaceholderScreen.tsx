import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import type { DatabaseQuery } from '../hooks/useDatabaseQuery';
import { Button } from './base/Button';
import { EmptyState } from './base/EmptyState';
import { ErrorNotice } from './base/ErrorNotice';
import { Screen } from './base/Screen';
import { SkeletonRows } from './base/SkeletonRows';

interface DetailPlaceholderScreenProps {
  readonly title: string;
  readonly query: DatabaseQuery<unknown>;
  /** Shown when `query` found no row. */
  readonly missingTitle: string;
  readonly missingMessage: string;
}

/** A detail screen while its item is loading, could not be read, or no longer exists. */
export function DetailPlaceholderScreen({
  title,
  query,
  missingTitle,
  missingMessage,
}: DetailPlaceholderScreenProps): ReactElement {
  const navigation = useNavigation();

  function renderBody(): ReactElement {
    if (query.error !== null) {
      return <ErrorNotice error={query.error} onRetry={query.reload} />;
    }
    if (query.data === undefined) {
      return <SkeletonRows rowCount={5} />;
    }
    return (
      <EmptyState icon="text-box-remove-outline" title={missingTitle} message={missingMessage}>
        <Button label="Go back" variant="secondary" onPress={() => navigation.goBack()} />
      </EmptyState>
    );
  }

  return <Screen title={title}>{renderBody()}</Screen>;
}
