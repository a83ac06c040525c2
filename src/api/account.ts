import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';

import { useSession } from '../context/SessionContext';
import { cacheResponse } from './cacheUpdates';
import { readData, useApi } from './client';
import { persistedQueryOptions } from './queryClient';
import type { OtpVerification, Role } from './schema';

export const accountKey = ['account'] as const;

export function useAccount() {
  const api = useApi();
  return useQuery({
    ...persistedQueryOptions,
    queryKey: accountKey,
    queryFn: () => readData(api.GET('/account')),
  });
}

export function useRequestOtp() {
  const api = useApi();
  return useMutation({
    mutationFn: (phone: string) =>
      readData(api.POST('/auth/otp/request', { body: { phone } })),
  });
}

export function useVerifyOtp() {
  const api = useApi();
  const { startSession } = useSession();
  return useMutation({
    mutationFn: (body: OtpVerification) =>
      readData(api.POST('/auth/otp/verify', { body })),
    onSuccess: session => startSession(session.token),
  });
}

export function useSetRole() {
  const api = useApi();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (role: Role) =>
      readData(api.PUT('/account/role', { body: { role } })),
    onSuccess: user => cacheResponse(queryClient, accountKey, user),
  });
}

/** Clears the account from the phone, also when the server cannot be told. */
export function useSignOut() {
  const api = useApi();
  const { endSession } = useSession();
  return useMutation({
    mutationFn: () => api.POST('/auth/sign-out'),
    onSettled: endSession,
  });
}
