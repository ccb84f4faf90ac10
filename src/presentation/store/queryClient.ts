import { QueryClient } from '@tanstack/react-query';

const UNUSED_QUERY_LIFETIME_MS = 60_000;

/** Queries read the local database: they need no network, and only a write makes them stale. */
export function createQueryClient(): QueryClient {
  return new QueryClient({
    defaultOptions: {
      queries: {
        networkMode: 'always',
        retry: false,
        staleTime: Infinity,
        gcTime: UNUSED_QUERY_LIFETIME_MS,
      },
    },
  });
}

export async function reloadQueries(queryClient: QueryClient): Promise<void> {
  // Invalidation alone does not restart a first load, which may have read rows before the write.
  await queryClient.cancelQueries();
  await queryClient.invalidateQueries();
}
