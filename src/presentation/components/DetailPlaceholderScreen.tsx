import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import type { DatabaseQuery } from '../hooks/useDatabaseQuery';
import { Button } from './base/Button';
import { EmptyState } from './base/EmptyState';
import { Screen } from './base/Screen';
import { LoadingScreen } from './LoadingScreen';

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

  if (query.error !== null || query.data === undefined) {
    return <LoadingScreen title={title} error={query.error} onRetry={query.reload} />;
  }
  return (
    <Screen title={title}>
      <EmptyState icon="text-box-remove-outline" title={missingTitle} message={missingMessage}>
        <Button label="Go back" variant="secondary" onPress={() => navigation.goBack()} />
      </EmptyState>
    </Screen>
  );
}
