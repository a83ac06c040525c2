import {
  type QueryClient,
  useInfiniteQuery,
  useMutation,
  useQuery,
  useQueryClient,
} from '@tanstack/react-query';

import { updatePagedItems } from './cacheUpdates';
import { readData, useApi } from './client';
import { invalidateCompanyJobs } from './companyJobs';
import { cursorPagingOptions } from './queryClient';
import type {
  ApplicantSort,
  Application,
  FeedbackInput,
  Stage,
  StageChange,
} from './schema';

// These queries hold other people's phone numbers, so none is persisted.
const applicantsKey = ['applicants'] as const;
const listsKey = [...applicantsKey, 'list'] as const;

function getDetailKey(id: string) {
  return [...applicantsKey, 'detail', id] as const;
}

export function useApplicants(
  jobId: string,
  filter: { stage?: Stage; sort: ApplicantSort },
) {
  const api = useApi();
  return useInfiniteQuery({
    ...cursorPagingOptions,
    queryKey: [...listsKey, jobId, filter.stage, filter.sort],
    queryFn: ({ pageParam: cursor }) =>
      readData(
        api.GET('/jobs/{id}/applications', {
          params: { path: { id: jobId }, query: { ...filter, cursor } },
        }),
      ),
    // The old order stays on screen until the new one arrives; another stage starts empty.
    placeholderData: (data, query) =>
      query?.queryKey.at(-2) === filter.stage ? data : undefined,
  });
}

export function useApplicant(id: string) {
  const api = useApi();
  return useQuery({
    queryKey: getDetailKey(id),
    queryFn: () =>
      readData(api.GET('/applications/{id}', { params: { path: { id } } })),
  });
}

/** Shows a saved change at once, before the refetch answers. */
function updateApplication(
  queryClient: QueryClient,
  id: string,
  changes: Partial<Application>,
): void {
  queryClient.setQueryData<Application>(
    getDetailKey(id),
    application => application && { ...application, ...changes },
  );
  updatePagedItems<Application>(queryClient, listsKey, application =>
    application.id === id ? { ...application, ...changes } : application,
  );
}

/** Also runs after a refusal, which usually means that the cached stage is old. */
function invalidateApplicants(queryClient: QueryClient): void {
  queryClient.invalidateQueries({ queryKey: applicantsKey });
  invalidateCompanyJobs(queryClient);
}

export function useChangeStage() {
  const api = useApi();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: ({ id, ...body }: StageChange & { id: string }) =>
      readData(
        api.PATCH('/applications/{id}', { params: { path: { id } }, body }),
      ),
    onSuccess: application =>
      updateApplication(queryClient, application.id, application),
    onSettled: () => invalidateApplicants(queryClient),
  });
}

export function useSaveFeedback() {
  const api = useApi();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (body: FeedbackInput) =>
      readData(api.POST('/feedback', { body })),
    onSuccess: feedback =>
      updateApplication(queryClient, feedback.application_id, {
        feedback,
        can_record_feedback: false,
      }),
    onSettled: () => invalidateApplicants(queryClient),
  });
}
