import {
  type QueryClient,
  useInfiniteQuery,
  useQuery,
  useQueryClient,
} from '@tanstack/react-query';

import { type ApiClient, readData, useApi } from './client';
import { cursorPagingOptions, persistedQueryOptions } from './queryClient';
import type { JobSort, JobType } from './schema';

export interface SearchArea {
  lat: number;
  lng: number;
  radius_km: number;
}

export interface JobFilters {
  q?: string;
  type?: JobType[];
  min_salary?: number;
}

export const jobsKey = ['jobs'] as const;
const jobDetailsKey = [...jobsKey, 'details'] as const;

export function getJobDetailKey(jobId: string) {
  return [...jobDetailsKey, jobId] as const;
}

export function useJobFeed(
  search: SearchArea & JobFilters & { sort: JobSort },
) {
  const api = useApi();
  const prefetchDetails = usePrefetchJobDetails();
  return useInfiniteQuery({
    ...persistedQueryOptions,
    ...cursorPagingOptions,
    queryKey: [...jobsKey, 'feed', search],
    async queryFn({ pageParam: cursor }) {
      const page = await readData(
        api.GET('/jobs', { params: { query: { ...search, cursor } } }),
      );
      prefetchDetails(page.items.map(job => job.id));
      return page;
    },
  });
}

export function useJobDetail(jobId: string) {
  const api = useApi();
  return useQuery({
    ...persistedQueryOptions,
    queryKey: getJobDetailKey(jobId),
    queryFn: () =>
      readData(api.GET('/jobs/{id}', { params: { path: { id: jobId } } })),
  });
}

/** Returns a function that caches the details of a page of jobs, so that each opens at once and offline. */
export function usePrefetchJobDetails(): (jobIds: string[]) => void {
  const api = useApi();
  const queryClient = useQueryClient();
  return jobIds => prefetchJobDetails(api, queryClient, jobIds);
}

/** Loads the missing and invalidated details in one request. After a failure, useJobDetail loads the job when it is opened. */
async function prefetchJobDetails(
  api: ApiClient,
  queryClient: QueryClient,
  jobIds: string[],
): Promise<void> {
  const getState = (jobId: string) =>
    queryClient.getQueryState(getJobDetailKey(jobId));
  const staleIds = jobIds.filter(id => getState(id)?.isInvalidated ?? true);
  if (staleIds.length === 0) {
    return;
  }
  const dataBeforeRequest = new Map(
    staleIds.map(id => [id, getState(id)?.data]),
  );
  const details = await readData(
    api.GET('/jobs/details', { params: { query: { id: staleIds } } }),
  ).catch(() => undefined);

  queryClient.setQueryDefaults(jobDetailsKey, persistedQueryOptions);
  for (const detail of details?.items ?? []) {
    const { id } = detail.card;
    // Data that changed during the request, as by a save or an application, is newer than the response.
    if (getState(id)?.data === dataBeforeRequest.get(id)) {
      queryClient.setQueryData(getJobDetailKey(id), detail);
    }
  }
}
