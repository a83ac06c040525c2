import { dehydrate, QueryClient, QueryObserver } from '@tanstack/react-query';

import { MAX_PERSISTED_PAGE_COUNT, serializeCache } from './serializeCache';

const LONGEST_DESCRIPTION = 'क'.repeat(5000);

function createFullClient() {
  const queryClient = new QueryClient();
  for (let index = 1; index <= 500; index++) {
    queryClient.setQueryData([index], LONGEST_DESCRIPTION, {
      updatedAt: index,
    });
  }
  return queryClient;
}

function serialize(queryClient) {
  const clientState = dehydrate(queryClient);
  return serializeCache({ timestamp: 0, buster: '', clientState }, queryClient);
}

function listStoredQueries(queryClient) {
  return JSON.parse(serialize(queryClient)).clientState.queries;
}

function listStoredKeys(queryClient) {
  return listStoredQueries(queryClient).map(query => query.queryKey[0]);
}

test('stays under 1.2 MB with 500 of the longest descriptions', () => {
  expect(Buffer.byteLength(serialize(createFullClient()))).toBeLessThan(
    1_200_000,
  );
});

test('drops the oldest queries first', () => {
  const storedKeys = listStoredKeys(createFullClient());

  expect(storedKeys).toContain(500);
  expect(storedKeys).not.toContain(1);
});

test('keeps an old query that is on screen', () => {
  const queryClient = createFullClient();
  new QueryObserver(queryClient, { queryKey: [1], enabled: false }).subscribe(
    () => {},
  );

  expect(listStoredKeys(queryClient)).toContain(1);
});

test('keeps only the first pages of a list', () => {
  const queryClient = new QueryClient();
  const pages = Array.from({ length: 10 }, (_, index) => index);
  queryClient.setQueryData(['list'], { pages, pageParams: pages });

  const firstPages = pages.slice(0, MAX_PERSISTED_PAGE_COUNT);
  expect(listStoredQueries(queryClient)[0].state.data).toEqual({
    pages: firstPages,
    pageParams: firstPages,
  });
});
