import { useInfiniteQuery, useMutation } from '@tanstack/react-query';

import { readData, useApi } from './client';
import { cursorPagingOptions, persistedQueryOptions } from './queryClient';

export function useReferrals() {
  const api = useApi();
  return useInfiniteQuery({
    ...cursorPagingOptions,
    ...persistedQueryOptions,
    queryKey: ['referrals'],
    queryFn: ({ pageParam: cursor }) =>
      readData(api.GET('/referrals', { params: { query: { cursor } } })),
  });
}

/** Rejects with the reason when code cannot be used by this seeker. */
export function useCheckReferralCode() {
  const api = useApi();
  return useMutation({
    mutationFn: (code: string) =>
      api.POST('/referral-codes/check', { body: { code } }),
  });
}
