import type { Notification, NotificationTargetType } from '@shotline/core/notifications/types';
import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';
import { useEffect, useState } from 'react';
import { usePagedQuery, type PagedQuery } from '@/hooks/usePagedQuery';
import { useSocketEvent } from '@/hooks/useSocketEvent';
import { useHttpClient } from '@/hooks/useSyncEngine';
import { invalidateResources } from '@/lib/queryData';
import { fetchNotifications, fetchUnreadNotificationCount, markNotificationsRead } from '@/services/notifications';
import { useIsOnline } from '@/stores/connectionStore';

/** The query roots that show the change which a notification reports. */
const TARGET_QUERY_ROOTS: Partial<Record<NotificationTargetType, string[]>> = {
  business: ['businesses', 'reviews'],
  listing: ['listings'],
  pro_reviews: ['members', 'reviews'],
  site: ['sites'],
  site_suggestion: ['sites'],
  user: ['members'],
};

function useNotificationRefresh(): () => void {
  const queryClient = useQueryClient();
  return () => void queryClient.invalidateQueries({ queryKey: ['notifications'] });
}

export function useNotifications(): PagedQuery<Notification> {
  return usePagedQuery(['notifications', 'list'], fetchNotifications);
}

export function useUnreadNotificationCount(): number {
  const http = useHttpClient();
  const { data } = useQuery({
    queryKey: ['notifications', 'unread-count'],
    queryFn: () => fetchUnreadNotificationCount(http),
    staleTime: Infinity,
  });
  return data?.unreadCount ?? 0;
}

/** Keeps the queries of notifications and of their targets current. Mount it once. */
export function useLiveNotifications(): void {
  const queryClient = useQueryClient();
  const refreshNotifications = useNotificationRefresh();
  useSocketEvent('notification:new', ({ targetType }) => {
    refreshNotifications();
    void invalidateResources(queryClient, TARGET_QUERY_ROOTS[targetType] ?? []);
  });
  useSocketEvent('notification:changed', refreshNotifications);
}

/**
 * Marks `notifications` read while the calling screen has focus.
 * Returns a predicate that is true for those that were unread at any time since the screen mounted.
 */
export function useReadTracking(notifications: Notification[] | undefined): (notification: Notification) => boolean {
  const http = useHttpClient();
  const isFocused = useIsFocused();
  const isOnline = useIsOnline();
  const [markedIds, setMarkedIds] = useState<ReadonlySet<string>>(new Set());
  const { mutate: markRead } = useMutation({
    mutationFn: (until: string) => markNotificationsRead(http, until),
    onSuccess: useNotificationRefresh(),
    // After a failure the notifications stay unread; the effect repeats the request on reconnection.
    onError: () => undefined,
  });

  useEffect(() => {
    const unreadNotifications = notifications?.filter(({ readAt }) => readAt === null) ?? [];
    const [newestUnread] = unreadNotifications;
    if (!newestUnread || !isFocused || !isOnline) return;
    setMarkedIds((previousIds) => new Set([...previousIds, ...unreadNotifications.map(({ id }) => id)]));
    markRead(newestUnread.createdAt);
  }, [notifications, isFocused, isOnline, markRead]);

  // One request gives every row the same readAt, which identifies the new rows on pages that load later.
  const markedTimes = new Set(notifications?.filter(({ id }) => markedIds.has(id)).map(({ readAt }) => readAt));
  return ({ readAt }) => readAt === null || markedTimes.has(readAt);
}
