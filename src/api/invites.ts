import {
  useInfiniteQuery,
  useMutation,
  useQueryClient,
} from '@tanstack/react-query';

import { readData, useApi } from './client';
import { usePrefetchJobDetails } from './jobs';
import { cursorPagingOptions, persistedQueryOptions } from './queryClient';

export const invitesKey = ['invites'] as const;

/** Lists the unanswered invites of the seeker. useApply accepts one. */
export function useInvites() {
  const api = useApi();
  const prefetchDetails = usePrefetchJobDetails();
  return useInfiniteQuery({
    ...persistedQueryOptions,
    ...cursorPagingOptions,
    queryKey: invitesKey,
    async queryFn({ pageParam: cursor }) {
      const page = await readData(
        api.GET('/invites', { params: { query: { cursor } } }),
      );
      prefetchDetails(page.items.map(invite => invite.job_id));
      return page;
    },
  });
}

export function useDeclineInvite() {
  const api = useApi();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (id: string) =>
      api.POST('/invites/{id}/decline', { params: { path: { id } } }),
    // A refusal means that the invite was answered elsewhere, or that its job has closed.
    onSettled() {
      queryClient.invalidateQueries({ queryKey: invitesKey });
    },
  });
}
