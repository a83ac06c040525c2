import {
  useInfiniteQuery,
  useMutation,
  useQueryClient,
} from '@tanstack/react-query';

import { readData, useApi } from './client';
import { cursorPagingOptions, persistedQueryOptions } from './queryClient';

export const invitesKey = ['invites'] as const;

/** Lists the unanswered invites of the seeker. useApply accepts one. */
export function useInvites() {
  const api = useApi();
  return useInfiniteQuery({
    ...persistedQueryOptions,
    ...cursorPagingOptions,
    queryKey: invitesKey,
    queryFn: ({ pageParam: cursor }) =>
      readData(api.GET('/invites', { params: { query: { cursor } } })),
  });
}

export function useDeclineInvite() {
  const api = useApi();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (id: string) =>
      api.POST('/invites/{id}/decline', { params: { path: { id } } }),
    onSuccess() {
      queryClient.invalidateQueries({ queryKey: invitesKey });
    },
  });
}
