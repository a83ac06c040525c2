import {
  type QueryClient,
  useInfiniteQuery,
  useMutation,
  useQuery,
  useQueryClient,
} from '@tanstack/react-query';

import { type ApiClient, readData, useApi } from './client';
import { companyKey } from './company';
import { cursorPagingOptions, persistedQueryOptions } from './queryClient';
import type { Job, JobInput, JobPatch } from './schema';
import { talentKey } from './talent';

const companyJobsKey = ['companyJobs'] as const;

function getJobKey(id: string) {
  return [...companyJobsKey, 'detail', id] as const;
}

/** Refreshes the jobs with their stage counts, and the totals of the company. */
export function invalidateCompanyJobs(queryClient: QueryClient): void {
  queryClient.invalidateQueries({ queryKey: companyJobsKey });
  queryClient.invalidateQueries({ queryKey: companyKey });
}

export function useCompanyJobs() {
  const api = useApi();
  return useInfiniteQuery({
    ...persistedQueryOptions,
    ...cursorPagingOptions,
    queryKey: [...companyJobsKey, 'list'],
    queryFn: ({ pageParam: cursor }) =>
      readData(api.GET('/company/jobs', { params: { query: { cursor } } })),
  });
}

/** Returns the jobs on the pages that the dashboard has loaded. */
export function useListedJobs(): Job[] {
  return useCompanyJobs().data?.pages.flatMap(page => page.items) ?? [];
}

/** Loads every page, for choosing one of the open jobs. */
export function useOpenJobs() {
  const api = useApi();
  return useQuery({
    queryKey: [...companyJobsKey, 'open'],
    async queryFn() {
      const jobs: Job[] = [];
      let cursor: string | undefined;
      do {
        const query = { status: 'open', limit: 100, cursor } as const;
        const page = await readData(
          api.GET('/company/jobs', { params: { query } }),
        );
        jobs.push(...page.items);
        cursor = cursorPagingOptions.getNextPageParam(page);
      } while (cursor);
      return jobs;
    },
  });
}

export function useCompanyJob(id: string) {
  const api = useApi();
  return useQuery({
    ...persistedQueryOptions,
    queryKey: getJobKey(id),
    queryFn: () =>
      readData(api.GET('/company/jobs/{id}', { params: { path: { id } } })),
    refetchOnMount: 'always',
  });
}

/** Updates the job with id, or creates one job for each idempotencyKey. */
export type JobTarget = { id: string } | { idempotencyKey: string };

interface SavedJob {
  job: Job;
  /** An earlier request with the same key created job, and the server ignored this body. */
  isRepeat: boolean;
}

function updateJob(api: ApiClient, id: string, body: JobPatch): Promise<Job> {
  return readData(api.PATCH('/jobs/{id}', { params: { path: { id } }, body }));
}

async function saveJob(
  api: ApiClient,
  target: JobTarget,
  body: JobInput,
): Promise<SavedJob> {
  if ('id' in target) {
    return { job: await updateJob(api, target.id, body), isRepeat: false };
  }
  const header = { 'Idempotency-Key': target.idempotencyKey };
  const { data, response } = await api.POST('/jobs', {
    params: { header },
    body,
  });
  return { job: data as Job, isRepeat: response.status === 200 };
}

export function useSaveCompanyJob() {
  const api = useApi();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: ({ target, body }: { target: JobTarget; body: JobInput }) =>
      saveJob(api, target, body),
    onSuccess({ job }) {
      queryClient.setQueryData(getJobKey(job.id), job);
      // Matches in talent search are computed from the job.
      queryClient.invalidateQueries({ queryKey: talentKey });
    },
    onSettled: () => invalidateCompanyJobs(queryClient),
  });
}

export function useCloseJob(id: string) {
  const api = useApi();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: () => updateJob(api, id, { status: 'closed' }),
    onSettled() {
      invalidateCompanyJobs(queryClient);
      queryClient.invalidateQueries({ queryKey: ['applicants'] });
    },
  });
}

export function useDeleteDraftJob(id: string) {
  const api = useApi();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: () => api.DELETE('/jobs/{id}', { params: { path: { id } } }),
    onSettled: () => invalidateCompanyJobs(queryClient),
  });
}
