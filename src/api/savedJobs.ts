import {
  useInfiniteQuery,
  useMutation,
  useQueryClient,
} from '@tanstack/react-query';

import { readData, useApi } from './client';
import { restartJobRequests, updateCachedJobCards } from './jobCardCache';
import { jobsKey, usePrefetchJobDetails } from './jobs';
import { cursorPagingOptions, persistedQueryOptions } from './queryClient';

const savedJobsKey = [...jobsKey, 'saved'] as const;

export function useSavedJobs() {
  const api = useApi();
  const prefetchDetails = usePrefetchJobDetails();
  return useInfiniteQuery({
    ...persistedQueryOptions,
    ...cursorPagingOptions,
    queryKey: savedJobsKey,
    async queryFn({ pageParam: cursor }) {
      const page = await readData(
        api.GET('/saved-jobs', { params: { query: { cursor } } }),
      );
      prefetchDetails(page.items.map(job => job.id));
      return page;
    },
  });
}

/** Shows the new value on every card of jobId at once, and restores the old one if the request fails. */
export function useSetJobSaved(jobId: string) {
  const api = useApi();
  const queryClient = useQueryClient();
  const mutationKey = ['setJobSaved', jobId];
  const options = { params: { path: { id: jobId } } };
  return useMutation({
    mutationKey,
    // Quick taps on one heart reach the server in order.
    scope: { id: jobId },
    mutationFn: (isSaved: boolean) =>
      isSaved
        ? api.PUT('/saved-jobs/{id}', options)
        : api.DELETE('/saved-jobs/{id}', options),
    onMutate: isSaved =>
      updateCachedJobCards(queryClient, jobId, { is_saved: isSaved }),
    onSettled(_response, error, isSaved) {
      const isLastTap = queryClient.isMutating({ mutationKey }) === 1;
      if (isLastTap) {
        updateCachedJobCards(queryClient, jobId, {
          is_saved: error ? !isSaved : isSaved,
        });
        if (error) {
          // The server's value is unknown after a timeout, or when an earlier tap failed too.
          queryClient.invalidateQueries({ queryKey: jobsKey });
        } else {
          restartJobRequests(queryClient);
          queryClient.invalidateQueries({ queryKey: savedJobsKey });
        }
      }
    },
  });
}
