import type {
  InfiniteData,
  QueryClient,
  QueryKey,
} from '@tanstack/react-query';

/** Replaces each item of every cached paged list under queryKey with updateItem(item). */
export function updatePagedItems<Item>(
  queryClient: QueryClient,
  queryKey: QueryKey,
  updateItem: (item: Item) => Item,
): void {
  queryClient.setQueriesData<InfiniteData<{ items: Item[] }>>(
    { queryKey },
    data =>
      data && {
        ...data,
        pages: data.pages.map(page => ({
          ...page,
          items: page.items.map(updateItem),
        })),
      },
  );
}
