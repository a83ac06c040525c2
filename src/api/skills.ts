import { keepPreviousData, useQuery } from '@tanstack/react-query';

import { readData, useApi } from './client';

const SUGGESTION_COUNT = 6;

/** Suggests skills for searchText or, when it is empty, skills related to selectedSkills. */
export function useSkillSuggestions(
  searchText: string,
  selectedSkills: string[],
) {
  const api = useApi();
  const query = {
    q: searchText || undefined,
    selected: selectedSkills,
    limit: SUGGESTION_COUNT,
  };
  return useQuery({
    queryKey: ['skills', query],
    queryFn: () => readData(api.GET('/skills', { params: { query } })),
    placeholderData: keepPreviousData,
  });
}
