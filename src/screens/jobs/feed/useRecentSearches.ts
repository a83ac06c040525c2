import { useCachedState } from '../../../api/useCachedState';

const MAX_KEYWORD_COUNT = 6;

/** The keywords that the seeker has searched for, newest first. */
export function useRecentSearches() {
  const [keywords = [], setKeywords] = useCachedState<string[]>(
    'recentSearches',
    { isPersisted: true },
  );
  return {
    keywords,
    addKeyword(keyword: string) {
      const others = keywords.filter(
        other => other.toLowerCase() !== keyword.toLowerCase(),
      );
      setKeywords([keyword, ...others].slice(0, MAX_KEYWORD_COUNT));
    },
    clearKeywords: () => setKeywords([]),
  };
}
