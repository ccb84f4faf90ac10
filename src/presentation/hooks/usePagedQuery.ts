import { hashKey, keepPreviousData, useInfiniteQuery, type QueryKey } from '@tanstack/react-query';
import { useEffect, useMemo, useState } from 'react';
import type { PageRequest } from '../../core/application/ports/page';
import { describeError } from '../errors/describeError';
import type { ErrorText } from '../errors/errorText';
import type { QueryOptions } from './useDatabaseQuery';

const DEFAULT_PAGE_SIZE = 50;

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
  const query = useInfiniteQuery({
    queryKey: key,
    // Unless `signal` is read, a cancelled reload goes on to read every loaded page.
    queryFn: ({ pageParam, signal }) =>
      signal.aborted ? [] : loadPage({ offset: pageParam, limit: pageSize }),
    initialPageParam: 0,
    getNextPageParam: (lastPage, _pages, lastOffset) =>
      lastPage.length < pageSize ? null : lastOffset + pageSize,
    enabled: isEnabled,
    placeholderData: keepsPreviousData ? keepPreviousData : undefined,
  });
  const { data, dataUpdatedAt, error, isLoading, isFetching, hasNextPage, fetchNextPage } = query;
  const items = useMemo(() => data?.pages.flat() ?? [], [data]);
  const keyHash = hashKey(key);
  const pageCount = data?.pages.length ?? 0;
  const [request, setRequest] = useState({ keyHash, pageCount: 0 });
  const isPageMissing = request.keyHash === keyHash && request.pageCount > pageCount;
  const canFetchPage = isEnabled && hasNextPage && !isFetching && error === null;

  // A list calls `onEndReached` once per length, so the request must outlive a reload.
  useEffect(() => {
    if (isPageMissing && canFetchPage) {
      void fetchNextPage();
    }
  }, [isPageMissing, canFetchPage, fetchNextPage, dataUpdatedAt]);

  return {
    items,
    error: error === null ? null : describeError(error),
    isLoading,
    hasMore: hasNextPage,
    loadMore: () => {
      if (hasNextPage) {
        setRequest({ keyHash, pageCount: pageCount + 1 });
      }
    },
    reload: () => {
      void query.refetch();
    },
  };
}
