import type { ReactElement } from 'react';
import type { ErrorText } from '../errors/errorText';
import { ErrorNotice } from './base/ErrorNotice';
import { Screen } from './base/Screen';
import { SkeletonRows } from './base/SkeletonRows';

interface LoadingScreenProps {
  readonly title: string;
  /** Replaces the skeleton. */
  readonly error: ErrorText | null;
  readonly onRetry: () => void;
}

/** A screen whose data is loading or could not be read. */
export function LoadingScreen({ title, error, onRetry }: LoadingScreenProps): ReactElement {
  return (
    <Screen title={title}>
      {error === null ? (
        <SkeletonRows rowCount={5} />
      ) : (
        <ErrorNotice error={error} onRetry={onRetry} />
      )}
    </Screen>
  );
}
