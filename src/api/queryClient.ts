import { MutationCache, type Query, QueryClient } from '@tanstack/react-query';
import { millisecondsInDay } from 'date-fns/constants';

import { ConnectionError } from './errors';

declare module '@tanstack/react-query' {
  interface Register {
    /** `isPersisted` keeps the data of a query across restarts, for offline use. */
    queryMeta: { isPersisted?: boolean };
  }
}

export const CACHE_MAX_AGE_MS = 14 * millisecondsInDay;

/** Spread into the options of a query whose data must survive a restart. */
export const persistedQueryOptions = {
  meta: { isPersisted: true },
  gcTime: CACHE_MAX_AGE_MS,
} as const;

export function shouldPersistQuery(query: Query): boolean {
  return query.meta?.isPersisted === true && query.state.data !== undefined;
}

/** Spread into the options of an infinite query over a `{ items, next_cursor }` list. */
export const cursorPagingOptions = {
  initialPageParam: undefined as string | undefined,
  getNextPageParam: (page: { next_cursor: string | null }) =>
    page.next_cursor ?? undefined,
};

export function createQueryClient(): QueryClient {
  const queryClient = new QueryClient({
    mutationCache: new MutationCache({
      // A write that got no response may still have happened, so any data may be old.
      onError(error) {
        if (error instanceof ConnectionError) {
          queryClient.invalidateQueries();
        }
      },
    }),
    defaultOptions: {
      queries: {
        staleTime: 15_000,
        // The failure has marked the app offline, so the retry waits for the connection.
        retry: (failureCount, error) =>
          failureCount < 3 &&
          error instanceof ConnectionError &&
          error.reason === 'unreachable',
        retryDelay: 0,
      },
      // A write fails at once instead of running later, when the user no longer expects it.
      mutations: { networkMode: 'always' },
    },
  });
  return queryClient;
}
