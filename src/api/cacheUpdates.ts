import type {
  InfiniteData,
  QueryClient,
  QueryKey,
} from '@tanstack/react-query';

/** Caches the response of a write, and cancels a read in flight, which would put the old data back. */
export async function cacheResponse(
  queryClient: QueryClient,
  queryKey: QueryKey,
  data: unknown,
): Promise<void> {
  await queryClient.cancelQueries({ queryKey });
  queryClient.setQueryData(queryKey, data);
}

/** Replaces each page of every cached paged list under queryKey with updatePage(page). */
export function updatePages<Page>(
  queryClient: QueryClient,
  queryKey: QueryKey,
  updatePage: (page: Page) => Page,
): void {
  queryClient.setQueriesData<InfiniteData<Page>>(
    { queryKey },
    data => data && { ...data, pages: data.pages.map(updatePage) },
  );
}

/** Replaces each item of every cached paged list under queryKey with updateItem(item). */
export function updatePagedItems<Item>(
  queryClient: QueryClient,
  queryKey: QueryKey,
  updateItem: (item: Item) => Item,
): void {
  updatePages<{ items: Item[] }>(queryClient, queryKey, page => ({
    ...page,
    items: page.items.map(updateItem),
  }));
}
