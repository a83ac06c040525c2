import {
  hashKey,
  skipToken,
  useInfiniteQuery,
  useQuery,
} from '@tanstack/react-query';
import { createQuerySerializer } from 'openapi-fetch';

import { readData, useApi } from './client';
import { type JobFilters, jobsKey, type SearchArea } from './jobs';
import { cursorPagingOptions, persistedQueryOptions } from './queryClient';
import type { Bounds } from './schema';

export type MapSearch = SearchArea & JobFilters;

export interface ClusterView {
  zoom: number;
  /** Absent while the map shows the whole radius. */
  bounds?: Bounds;
}

const clustersKey = [...jobsKey, 'clusters'] as const;

function toBoundsParam({ south, west, north, east }: Bounds): number[] {
  return [south, west, north, east];
}

/** `bounds` is one comma-separated value, while `type` repeats. */
function serializeQuery({ bounds, ...query }: Record<string, unknown>): string {
  return createQuerySerializer()({
    ...query,
    bounds: bounds && String(bounds),
  });
}

/** Waits for view. The clusters of the last view stay while those of the next one load. */
export function useJobClusters(
  search: MapSearch,
  view: ClusterView | undefined,
) {
  const api = useApi();
  const searchHash = hashKey([search]);
  return useQuery({
    // Only the view that the map opens with is kept for offline use.
    ...(view?.bounds ? {} : persistedQueryOptions),
    queryKey: [...clustersKey, searchHash, view],
    queryFn: view
      ? () =>
          readData(
            api.GET('/jobs/clusters', {
              params: {
                query: {
                  ...search,
                  zoom: view.zoom,
                  bounds: view.bounds && toBoundsParam(view.bounds),
                },
              },
              querySerializer: serializeQuery,
            }),
          )
      : skipToken,
    placeholderData: (previousData, previousQuery) =>
      previousQuery?.queryKey.includes(searchHash) ? previousData : undefined,
  });
}

/** Lists the jobs of one cluster, best ranked first. */
export function useClusterJobs(search: MapSearch, bounds: Bounds) {
  const api = useApi();
  return useInfiniteQuery({
    ...cursorPagingOptions,
    queryKey: [...jobsKey, 'clusterJobs', search, bounds],
    queryFn: ({ pageParam: cursor }) =>
      readData(
        api.GET('/jobs', {
          params: {
            query: { ...search, bounds: toBoundsParam(bounds), cursor },
          },
          querySerializer: serializeQuery,
        }),
      ),
  });
}
