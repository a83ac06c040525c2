import {
  type QueryClient,
  useInfiniteQuery,
  useMutation,
  useQuery,
  useQueryClient,
} from '@tanstack/react-query';

import { readData, useApi } from './client';
import { invitesKey } from './invites';
import { restartJobRequests, updateCachedJobCards } from './jobCardCache';
import { getJobDetailKey, usePrefetchJobDetails } from './jobs';
import { cursorPagingOptions, persistedQueryOptions } from './queryClient';
import type { Application, JobDetail } from './schema';

export const applicationsKey = ['applications'] as const;
const applicationListKey = [...applicationsKey, 'list'] as const;
const applicationDetailsKey = [...applicationsKey, 'details'] as const;

function getApplicationKey(applicationId: string) {
  return [...applicationDetailsKey, applicationId] as const;
}

export function useApplications() {
  const api = useApi();
  const queryClient = useQueryClient();
  const prefetchDetails = usePrefetchJobDetails();
  return useInfiniteQuery({
    ...persistedQueryOptions,
    ...cursorPagingOptions,
    queryKey: applicationListKey,
    async queryFn({ pageParam: cursor }) {
      const page = await readData(
        api.GET('/applications', { params: { query: { cursor } } }),
      );
      page.items.forEach(item => cacheApplication(queryClient, item));
      prefetchDetails(page.items.map(item => item.job_id));
      return page;
    },
  });
}

export function useApplication(id: string) {
  const api = useApi();
  return useQuery({
    ...persistedQueryOptions,
    queryKey: getApplicationKey(id),
    queryFn: () =>
      readData(api.GET('/applications/{id}', { params: { path: { id } } })),
  });
}

export function useApply(jobId: string) {
  const api = useApi();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: () =>
      readData(api.POST('/applications', { body: { job_id: jobId } })),
    onSuccess(application) {
      cacheApplication(queryClient, application);
      updateCachedJobCards(queryClient, jobId, { has_applied: true });
      queryClient.setQueryData<JobDetail>(
        getJobDetailKey(jobId),
        detail => detail && { ...detail, application_id: application.id },
      );
    },
    // A refusal can mean that the job has closed, and a timeout that the application exists.
    onSettled() {
      restartJobRequests(queryClient);
      queryClient.invalidateQueries({ queryKey: getJobDetailKey(jobId) });
      queryClient.invalidateQueries({ queryKey: applicationListKey });
      queryClient.invalidateQueries({ queryKey: invitesKey });
    },
  });
}

export function useWithdrawApplication(id: string) {
  const api = useApi();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: () =>
      readData(
        api.PATCH('/applications/{id}', {
          params: { path: { id } },
          body: { stage: 'withdrawn' },
        }),
      ),
    onSuccess: application => cacheApplication(queryClient, application),
    onSettled() {
      queryClient.invalidateQueries({ queryKey: applicationsKey });
    },
  });
}

/** Stores application for useApplication, so that its timeline shows at once and offline. */
function cacheApplication(
  queryClient: QueryClient,
  application: Application,
): void {
  queryClient.setQueryDefaults(applicationDetailsKey, persistedQueryOptions);
  queryClient.setQueryData(getApplicationKey(application.id), application);
}
