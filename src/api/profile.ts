import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';

import type { ImageFile } from '../services/types';
import { accountKey } from './account';
import { applicationsKey } from './applications';
import { cacheResponse } from './cacheUpdates';
import { readData, toImageUpload, useApi } from './client';
import { invitesKey } from './invites';
import { jobsKey } from './jobs';
import { persistedQueryOptions } from './queryClient';
import type { Profile, ProfileInput, ProfilePatch, User } from './schema';

const profileKey = ['profile'] as const;

/** The account holds the e-mail state; the others hold distances, minutes and matches. */
const dependentKeys = [accountKey, jobsKey, invitesKey, applicationsKey];

export function useProfile() {
  const api = useApi();
  return useQuery({
    ...persistedQueryOptions,
    queryKey: profileKey,
    queryFn: () => readData(api.GET('/profile')),
  });
}

/** Saves the first profile, which ends onboarding. */
export function useCreateProfile() {
  const api = useApi();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (body: ProfileInput) => readData(api.PUT('/profile', { body })),
    onSuccess(profile) {
      queryClient.setQueryData(profileKey, profile);
      queryClient.setQueryData<User>(
        accountKey,
        user => user && { ...user, email: profile.email, is_onboarded: true },
      );
    },
  });
}

/** Changes some fields, and refreshes everything that is computed from the profile. */
export function useUpdateProfile() {
  const api = useApi();
  const queryClient = useQueryClient();
  return useMutation({
    // One scope runs the updates in order, so an earlier response cannot replace a later one.
    scope: { id: 'profile' },
    mutationFn: (body: ProfilePatch) =>
      readData(api.PATCH('/profile', { body })),
    async onSuccess(profile) {
      await cacheResponse(queryClient, profileKey, profile);
      for (const queryKey of dependentKeys) {
        queryClient.invalidateQueries({ queryKey });
      }
    },
  });
}

/** Uploads a photo, or removes the current one when the variable is null. */
export function useSetProfilePhoto() {
  const api = useApi();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (file: ImageFile | null): Promise<Profile> =>
      readData(
        file
          ? api.PUT('/profile/photo', toImageUpload(file))
          : api.DELETE('/profile/photo'),
      ),
    onSuccess: profile => cacheResponse(queryClient, profileKey, profile),
  });
}
