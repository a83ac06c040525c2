import { useMutation } from '@tanstack/react-query';

import { readData, useApi } from './client';
import type { DisputeInput } from './schema';

export function useCreateDispute() {
  const api = useApi();
  return useMutation({
    mutationFn: (body: DisputeInput) =>
      readData(api.POST('/disputes', { body })),
  });
}
