import { hashKey } from '@tanstack/react-query';

import type { JobFilters } from '../../../api/jobs';
import type { JobSort } from '../../../api/schema';
import { useCachedState } from '../../../api/useCachedState';

export interface JobSearch extends JobFilters {
  sort: JobSort;
}

const DEFAULT_SEARCH: JobSearch = { sort: 'best' };

/** The keyword, filters and sort of the feed. The app starts with the last search that loaded, whose jobs are cached. */
export function useJobSearch() {
  const [requestedSearch, setSearch] = useCachedState<JobSearch>('jobSearch');
  const [loadedSearch, setLoadedSearch] = useCachedState<JobSearch>(
    'loadedJobSearch',
    { isPersisted: true },
  );
  const search = requestedSearch ?? loadedSearch ?? DEFAULT_SEARCH;
  return {
    search,
    setSearch,
    updateSearch: (changes: Partial<JobSearch>) =>
      setSearch({ ...search, ...changes }),
    /** The search to return to when this one cannot load. */
    previousSearch:
      hashKey([loadedSearch]) === hashKey([search]) ? undefined : loadedSearch,
    setLoadedSearch,
  };
}
