import {
  useInfiniteQuery,
  useMutation,
  useQueryClient,
} from '@tanstack/react-query';

import { updatePages } from './cacheUpdates';
import { readData, useApi } from './client';
import { cursorPagingOptions, persistedQueryOptions } from './queryClient';
import type { NotificationPage } from './schema';

export const notificationsKey = ['notifications'] as const;

export function useNotifications() {
  const api = useApi();
  return useInfiniteQuery({
    ...persistedQueryOptions,
    ...cursorPagingOptions,
    queryKey: notificationsKey,
    queryFn: ({ pageParam: cursor }) =>
      readData(api.GET('/notifications', { params: { query: { cursor } } })),
  });
}

export function useUnreadCount(): number {
  return useNotifications().data?.pages[0].unread_count ?? 0;
}

/** Marks one unread notification read, or all of them when called with 'all'. The list changes at once. */
export function useMarkRead() {
  const api = useApi();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (target: 'all' | { id: string }) =>
      target === 'all'
        ? api.POST('/notifications/read')
        : api.POST('/notifications/{id}/read', {
            params: { path: { id: target.id } },
          }),
    async onMutate(target) {
      await queryClient.cancelQueries({ queryKey: notificationsKey });
      updatePages<NotificationPage>(queryClient, notificationsKey, page => ({
        ...page,
        unread_count: target === 'all' ? 0 : Math.max(page.unread_count - 1, 0),
        items: page.items.map(item =>
          target === 'all' || item.id === target.id
            ? { ...item, read: true }
            : item,
        ),
      }));
    },
    onSettled() {
      queryClient.invalidateQueries({ queryKey: notificationsKey });
    },
  });
}
