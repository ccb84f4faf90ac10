import { keepPreviousData, useQuery, type QueryKey } from '@tanstack/react-query';
import { describeError } from '../errors/describeError';
import type { ErrorText } from '../errors/errorText';

export interface QueryOptions {
  readonly isEnabled?: boolean;
  /** Shows the previous key's result while a new key loads, as for a filter or a search text. */
  readonly keepsPreviousData?: boolean;
}

export interface DatabaseQuery<Data> {
  /** Undefined until the first result. It stays during a reload. */
  readonly data: Data | undefined;
  readonly error: ErrorText | null;
  readonly isLoading: boolean;
  readonly reload: () => void;
}

/**
 * Runs `load` now and after every `dataChanged` event. `key` holds a unique name and every value
 * that `load` reads. `load` returns null for a missing row, never undefined.
 */
export function useDatabaseQuery<Data>(
  key: QueryKey,
  load: () => Promise<Data>,
  { isEnabled = true, keepsPreviousData = false }: QueryOptions = {},
): DatabaseQuery<Data> {
  const { data, error, isLoading, refetch } = useQuery<Data>({
    queryKey: key,
    queryFn: () => load(),
    enabled: isEnabled,
    placeholderData: keepsPreviousData ? keepPreviousData : undefined,
  });
  return {
    data,
    error: error === null ? null : describeError(error),
    isLoading,
    reload: () => {
      void refetch();
    },
  };
}
