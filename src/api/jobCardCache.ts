import { type QueryClient, replaceEqualDeep } from '@tanstack/react-query';

import { jobsKey } from './jobs';
import type { JobCard } from './schema';

type CardChanges = Partial<Pick<JobCard, 'is_saved' | 'has_applied'>>;

/** Applies changes to every cached card of jobId: in feeds, details, saved jobs, invites and on the map. */
export function updateCachedJobCards(
  queryClient: QueryClient,
  jobId: string,
  changes: CardChanges,
): void {
  for (const { queryKey, state } of queryClient.getQueryCache().getAll()) {
    const data = replaceEqualDeep(
      state.data,
      updateCards(state.data, jobId, changes),
    );
    if (data !== state.data) {
      // The rest of the data is no fresher than it was.
      queryClient.setQueryData(queryKey, data, {
        updatedAt: state.dataUpdatedAt,
      });
    }
  }
}

/** Call after a write: a request that started before it would put the old card back. */
export function restartJobRequests(queryClient: QueryClient): void {
  queryClient.invalidateQueries({ queryKey: jobsKey, fetchStatus: 'fetching' });
}

/** Returns a copy of the JSON value with changes applied to each card of jobId, at any depth. */
function updateCards(
  value: unknown,
  jobId: string,
  changes: CardChanges,
): unknown {
  if (typeof value !== 'object' || value === null) {
    return value;
  }
  if (Array.isArray(value)) {
    return value.map(item => updateCards(item, jobId, changes));
  }
  if ('is_saved' in value && 'id' in value) {
    return value.id === jobId ? { ...value, ...changes } : value;
  }
  return Object.fromEntries(
    Object.entries(value).map(([name, field]) => [
      name,
      updateCards(field, jobId, changes),
    ]),
  );
}
