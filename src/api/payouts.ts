import {
  useInfiniteQuery,
  useMutation,
  useQuery,
  useQueryClient,
} from '@tanstack/react-query';

import { readData, useApi } from './client';
import { cursorPagingOptions } from './queryClient';
import type { PayoutInput } from './schema';
import { walletKey } from './wallet';

const listKey = ['payouts', 'list'] as const;

function getDetailKey(payoutId: string) {
  return ['payouts', 'detail', payoutId] as const;
}

export function usePayouts() {
  const api = useApi();
  return useInfiniteQuery({
    ...cursorPagingOptions,
    queryKey: listKey,
    queryFn: ({ pageParam: cursor }) =>
      readData(api.GET('/payouts', { params: { query: { cursor } } })),
  });
}

export function usePayout(id: string) {
  const api = useApi();
  return useQuery({
    queryKey: getDetailKey(id),
    queryFn: () =>
      readData(api.GET('/payouts/{id}', { params: { path: { id } } })),
  });
}

/** Validates a payout and masks its destination, without making it. */
export function usePreviewPayout() {
  const api = useApi();
  return useMutation({
    mutationFn: (body: PayoutInput) =>
      readData(api.POST('/payouts/preview', { body })),
  });
}

export interface PayoutRequest {
  input: PayoutInput;
  /** Requests with the same key make one payout. */
  idempotencyKey: string;
}

export function useCreatePayout() {
  const api = useApi();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: ({ input, idempotencyKey }: PayoutRequest) =>
      readData(
        api.POST('/payouts', {
          params: { header: { 'Idempotency-Key': idempotencyKey } },
          body: input,
        }),
      ),
    onSuccess: payout =>
      queryClient.setQueryData(getDetailKey(payout.id), payout),
    // A request that timed out may still have made the payout.
    onSettled() {
      queryClient.invalidateQueries({ queryKey: walletKey });
      queryClient.invalidateQueries({ queryKey: listKey });
    },
  });
}
