import { skipToken, useQuery, useQueryClient } from '@tanstack/react-query';
import { useCallback } from 'react';

import { persistedQueryOptions } from './queryClient';

/**
 * State that screens share by name, for the length of the session.
 * With isPersisted it is saved and restored together with the offline data.
 */
export function useCachedState<Value>(
  name: string,
  { isPersisted = false } = {},
): [Value | undefined, (value: Value) => void] {
  const queryClient = useQueryClient();
  const { data } = useQuery<Value>({
    ...(isPersisted && persistedQueryOptions),
    queryKey: ['state', name],
    queryFn: skipToken,
  });
  const setValue = useCallback(
    (value: Value) => {
      queryClient.setQueryData(['state', name], value);
    },
    [queryClient, name],
  );
  return [data, setValue];
}
