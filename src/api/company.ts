import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';

import type { ImageFile } from '../services/types';
import { accountKey } from './account';
import { cacheResponse } from './cacheUpdates';
import { readData, toImageUpload, useApi } from './client';
import { persistedQueryOptions } from './queryClient';
import type { CompanyInput, User } from './schema';

export const companyKey = ['company'] as const;

export function useCompany() {
  const api = useApi();
  return useQuery({
    ...persistedQueryOptions,
    queryKey: companyKey,
    queryFn: () => readData(api.GET('/company')),
  });
}

/** Creates the company, which ends onboarding. */
export function useCreateCompany() {
  const api = useApi();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (body: CompanyInput) =>
      readData(api.POST('/company', { body })),
    onSuccess(company) {
      queryClient.setQueryData(companyKey, company);
      queryClient.setQueryData<User>(
        accountKey,
        user => user && { ...user, is_onboarded: true },
      );
    },
  });
}

export function useUpdateCompany() {
  const api = useApi();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (body: CompanyInput) => readData(api.PUT('/company', { body })),
    onSuccess: company => cacheResponse(queryClient, companyKey, company),
  });
}

export function useSetCompanyLogo() {
  const api = useApi();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (file: ImageFile) =>
      readData(api.PUT('/company/logo', toImageUpload(file))),
    onSuccess: company => cacheResponse(queryClient, companyKey, company),
  });
}
