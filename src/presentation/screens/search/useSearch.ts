import { useEffect, useState } from 'react';
import type { SearchResults } from '../../../core/application/insights/SearchService';
import { useDatabaseQuery, type DatabaseQuery } from '../../hooks/useDatabaseQuery';
import { useDraft } from '../../hooks/useDraft';
import { useSecretGuard } from '../../hooks/useSecretGuard';
import { useServices } from '../../hooks/useServices';
import { useSession } from '../../hooks/useSession';
import { useDebouncedValue } from './useDebouncedValue';

const QUERY_NAME = 'search';
const DEBOUNCE_MS = 150;
const INITIAL_LIMIT = 10;
const LIMIT_INCREMENT = 40;

interface Search {
  readonly text: string;
  readonly isSecretRejected: boolean;
  readonly query: DatabaseQuery<SearchResults | null>;
  readonly changeText: (text: string) => void;
  readonly showMore: () => void;
}

export function useSearch(): Search {
  const { search } = useServices();
  const { queryClient } = useSession();
  const { isSecretRejected, filterText } = useSecretGuard('free_text');
  const [text, setText] = useDraft(QUERY_NAME, '');
  const [limit, setLimit] = useState(INITIAL_LIMIT);
  const searchText = useDebouncedValue(text, DEBOUNCE_MS);
  const query = useDatabaseQuery(
    [QUERY_NAME, searchText, limit],
    () => search.searchWallets(searchText, limit),
    { keepsPreviousData: true },
  );

  // The keys of earlier searches can hold the first words of a phrase that is recognised later.
  useEffect(() => {
    queryClient.removeQueries({ queryKey: [QUERY_NAME], type: 'inactive' });
  }, [queryClient, searchText]);

  return {
    text,
    isSecretRejected,
    query,
    changeText: nextText => {
      setText(filterText(nextText));
      setLimit(INITIAL_LIMIT);
    },
    showMore: () => setLimit(limit + LIMIT_INCREMENT),
  };
}
