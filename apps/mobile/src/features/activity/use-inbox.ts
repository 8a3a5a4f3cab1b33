import { useInfiniteQuery, type UseInfiniteQueryResult } from '@tanstack/react-query';
import type { Notification } from '@vigie/api';
import { keptOffline, useAccount } from '../../data';

interface Inbox {
  /** Newest first. */
  notifications: Notification[] | undefined;
  unread: number;
  query: UseInfiniteQueryResult;
}

export function useInbox(): Inbox {
  const { api } = useAccount();
  const query = useInfiniteQuery({
    ...keptOffline,
    queryKey: ['notifications'],
    initialPageParam: undefined as string | undefined,
    queryFn: ({ pageParam }) => api.listNotifications({ cursor: pageParam }),
    getNextPageParam: (page) => page.nextCursor,
  });
  const pages = query.data?.pages;
  return {
    query,
    notifications: pages?.flatMap((page) => page.notifications),
    unread: pages?.[0]?.unread ?? 0,
  };
}
