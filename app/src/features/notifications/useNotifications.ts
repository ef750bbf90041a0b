import { useQuery, useQueryClient } from '@tanstack/react-query';
import { useSocketEvent } from '@/hooks/useSocketEvent';
import { useHttpClient } from '@/hooks/useSyncEngine';
import { fetchUnreadNotificationCount } from '@/services/notifications';

export function useUnreadNotificationCount(): number {
  const http = useHttpClient();
  const { data } = useQuery({
    queryKey: ['notifications', 'unread-count'],
    queryFn: () => fetchUnreadNotificationCount(http),
    staleTime: Infinity,
  });
  return data?.unreadCount ?? 0;
}

/** Keeps the notification queries current. Mount it once. */
export function useLiveNotifications(): void {
  const queryClient = useQueryClient();
  const refreshNotifications = (): void => void queryClient.invalidateQueries({ queryKey: ['notifications'] });
  useSocketEvent('notification:new', refreshNotifications);
  useSocketEvent('notification:changed', refreshNotifications);
}
