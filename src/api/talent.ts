import {
  keepPreviousData,
  useInfiniteQuery,
  useMutation,
  useQuery,
  useQueryClient,
} from '@tanstack/react-query';

import type { Position } from '../utils/geo';
import { updatePagedItems } from './cacheUpdates';
import { readData, useApi } from './client';
import { cursorPagingOptions } from './queryClient';
import type { InviteInput, Talent } from './schema';

interface TalentQuery extends Position {
  radius_km: number;
  skills: string[];
  job_id?: string;
}

export const talentKey = ['talent'] as const;

function getSearchesKey(jobId?: string) {
  return [...talentKey, 'search', jobId ?? 'none'] as const;
}

/** Sends no request until query has a skill. */
export function useTalentSearch(query: TalentQuery) {
  const api = useApi();
  return useInfiniteQuery({
    ...cursorPagingOptions,
    queryKey: [...getSearchesKey(query.job_id), query],
    queryFn: ({ pageParam: cursor }) =>
      readData(api.GET('/talent', { params: { query: { ...query, cursor } } })),
    enabled: query.skills.length > 0,
    placeholderData: keepPreviousData,
  });
}

export function useTalentCounts(query: Position & { skills: string[] }) {
  const api = useApi();
  return useQuery({
    queryKey: [...talentKey, 'counts', query],
    queryFn: () => readData(api.GET('/talent/counts', { params: { query } })),
  });
}

export function useInviteTalent() {
  const api = useApi();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (body: InviteInput) => readData(api.POST('/invites', { body })),
    onSuccess: invite =>
      updatePagedItems<Talent>(
        queryClient,
        getSearchesKey(invite.job_id),
        talent =>
          talent.user_id === invite.seeker_id
            ? { ...talent, is_invited: true }
            : talent,
      ),
  });
}
