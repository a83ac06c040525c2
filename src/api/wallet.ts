import { useInfiniteQuery, useQuery } from '@tanstack/react-query';

import { readData, useApi } from './client';
import { cursorPagingOptions, persistedQueryOptions } from './queryClient';

export const walletKey = ['wallet'] as const;

export function useWallet() {
  const api = useApi();
  return useQuery({
    ...persistedQueryOptions,
    queryKey: [...walletKey, 'summary'],
    queryFn: () => readData(api.GET('/wallet')),
  });
}

export function useWalletEntries() {
  const api = useApi();
  return useInfiniteQuery({
    ...cursorPagingOptions,
    queryKey: [...walletKey, 'entries'],
    queryFn: ({ pageParam: cursor }) =>
      readData(api.GET('/wallet/entries', { params: { query: { cursor } } })),
  });
}
