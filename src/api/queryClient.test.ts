import { MutationObserver } from '@tanstack/react-query';

import { ApiError, ConnectionError } from './errors';
import { createQueryClient } from './queryClient';

async function isInvalidatedAfter(error) {
  const queryClient = createQueryClient();
  queryClient.setQueryData(['account'], {});
  const mutation = new MutationObserver(queryClient, {
    mutationFn: () => Promise.reject(error),
  });
  await expect(mutation.mutate()).rejects.toBe(error);
  return queryClient.getQueryState(['account']).isInvalidated;
}

test('a write without a response invalidates the cached data', async () => {
  expect(await isInvalidatedAfter(new ConnectionError('timeout'))).toBe(true);
});

test('a refused write leaves the cached data valid', async () => {
  const refusal = new ApiError(422, { code: 'refused', message: 'Refused.' });

  expect(await isInvalidatedAfter(refusal)).toBe(false);
});
