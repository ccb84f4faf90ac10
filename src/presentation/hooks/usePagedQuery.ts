import { keepPreviousData, useInfiniteQuery, type QueryKey } from '@tanstack/react-query';
import { useMemo } from 'react';
import { describeError } from '../errors/describeError';
import type { ErrorText } from '../errors/errorText';
import type { QueryOptions } from './useDatabaseQuery';

const DEFAULT_PAGE_SIZE = 50;

export interface PageRequest {
  readonly offset: number;
  readonly limit: number;
}

export interface PagedQuery<Item> {
  readonly items: readonly Item[];
  readonly error: ErrorText | null;
  /** True until the first page arrives. */
  readonly isLoading: boolean;
  readonly hasMore: boolean;
  /** For a list's `onEndReached`. */
  readonly loadMore: () => void;
  readonly reload: () => void;
}

/** Like `useDatabaseQuery`, for a list. A page with fewer than `limit` items is the last. */
export function usePagedQuery<Item>(
  key: QueryKey,
  loadPage: (page: PageRequest) => Promise<readonly Item[]>,
  options: QueryOptions & { readonly pageSize?: number } = {},
): PagedQuery<Item> {
  const { isEnabled = true, keepsPreviousData = false, pageSize = DEFAULT_PAGE_SIZE } = options;
  const { data, error, isLoading, hasNextPage, fetchNextPage, refetch } = useInfiniteQuery({
    queryKey: key,
    queryFn: ({ pageParam }) => loadPage({ offset: pageParam, limit: pageSize }),
    initialPageParam: 0,
    getNextPageParam: (lastPage, _pages, lastOffset) =>
      lastPage.length < pageSize ? null : lastOffset + pageSize,
    enabled: isEnabled,
    placeholderData: keepsPreviousData ? keepPreviousData : undefined,
  });
  const items = useMemo(() => data?.pages.flat() ?? [], [data]);
  return {
    items,
    error: error === null ? null : describeError(error),
    isLoading,
    hasMore: hasNextPage,
    loadMore: () => {
      if (hasNextPage) {
        // Cancelling a reload in progress would leave its pages out of date.
        void fetchNextPage({ cancelRefetch: false });
      }
    },
    reload: () => {
      void refetch();
    },
  };
}
