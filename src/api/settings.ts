import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';

import { usePreferences } from '../context/PreferencesContext';
import { useSession } from '../context/SessionContext';
import { cacheResponse } from './cacheUpdates';
import { readData, useApi } from './client';
import { useIsOnline } from './connection';
import { persistedQueryOptions } from './queryClient';
import type { AccountSettingsPatch } from './schema';

const settingsKey = ['settings'] as const;

export function useAccountSettings() {
  const api = useApi();
  return useQuery({
    ...persistedQueryOptions,
    queryKey: settingsKey,
    queryFn: () => readData(api.GET('/account/settings')),
  });
}

export function useUpdateAccountSettings() {
  const api = useApi();
  const queryClient = useQueryClient();
  return useMutation({
    // One change at a time, so that the last response holds them all.
    scope: { id: 'settings' },
    mutationFn: (body: AccountSettingsPatch) =>
      readData(api.PATCH('/account/settings', { body })),
    onSuccess: settings => cacheResponse(queryClient, settingsKey, settings),
  });
}

/** Tells the server the language of the app, which it uses for live events and e-mail. */
export function useLanguageSync(): void {
  const { language } = usePreferences();
  const savedLanguage = useAccountSettings().data?.language;
  const { mutate } = useUpdateAccountSettings();
  const isOnline = useIsOnline();
  useEffect(() => {
    if (isOnline && savedLanguage && savedLanguage !== language) {
      mutate({ language });
    }
  }, [isOnline, language, savedLanguage, mutate]);
}

export function useResendEmailConfirmation() {
  const api = useApi();
  return useMutation({
    mutationFn: () => api.POST('/account/email-confirmation'),
  });
}

export function useDeletionPreview() {
  const api = useApi();
  return useQuery({
    queryKey: ['deletionPreview'],
    queryFn: () => readData(api.GET('/account/deletion-preview')),
    // An old balance must never be shown as the amount that would be lost.
    gcTime: 0,
    staleTime: 0,
  });
}

export function useDeleteAccount(onDeleted: () => void) {
  const api = useApi();
  const { endSession } = useSession();
  return useMutation({
    mutationFn: () => api.DELETE('/account'),
    async onSuccess() {
      await endSession();
      onDeleted();
    },
  });
}
