import type { InfiniteData, QueryClient } from '@tanstack/react-query';
import type { PersistedClient } from '@tanstack/react-query-persist-client';

type PersistedQuery = PersistedClient['clientState']['queries'][number];

/** At most 1.2 MB in UTF-8. Android cannot read back a storage row above 2 MB. */
const MAX_CACHE_LENGTH = 400_000;

/** A restored list reloads its pages one by one, so a long one would be slow to refresh. */
export const MAX_PERSISTED_PAGE_COUNT = 3;

/** Serializes the queries that fit in MAX_CACHE_LENGTH: those on screen first, then the most recent. */
export function serializeCache(
  persistedClient: PersistedClient,
  queryClient: QueryClient,
): string {
  const isObserved = ({ queryHash }: PersistedQuery) =>
    Boolean(queryClient.getQueryCache().get(queryHash)?.getObserversCount());
  const candidates = persistedClient.clientState.queries
    .map(truncatePages)
    .sort(
      (first, second) =>
        Number(isObserved(second)) - Number(isObserved(first)) ||
        second.state.dataUpdatedAt - first.state.dataUpdatedAt,
    );

  const queries: PersistedQuery[] = [];
  const result = {
    ...persistedClient,
    clientState: { mutations: [], queries },
  };
  let totalLength = JSON.stringify(result).length;
  for (const query of candidates) {
    const length = JSON.stringify(query).length + ','.length;
    if (totalLength + length <= MAX_CACHE_LENGTH) {
      queries.push(query);
      totalLength += length;
    }
  }
  return JSON.stringify(result);
}

function truncatePages(query: PersistedQuery): PersistedQuery {
  const { data } = query.state;
  if (!isInfiniteData(data)) {
    return query;
  }
  const firstPages: InfiniteData<unknown> = {
    pages: data.pages.slice(0, MAX_PERSISTED_PAGE_COUNT),
    pageParams: data.pageParams.slice(0, MAX_PERSISTED_PAGE_COUNT),
  };
  return { ...query, state: { ...query.state, data: firstPages } };
}

function isInfiniteData(data: unknown): data is InfiniteData<unknown> {
  return typeof data === 'object' && data !== null && 'pageParams' in data;
}
