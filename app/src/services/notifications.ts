import type { Page } from '@shotline/core/common/paging';
import type { Notification } from '@shotline/core/notifications/types';
import type { HttpClient } from './httpClient';

export function fetchNotifications(http: HttpClient, cursor: string | null): Promise<Page<Notification>> {
  return http.get('/notifications', { cursor });
}

export function fetchUnreadNotificationCount(http: HttpClient): Promise<{ unreadCount: number }> {
  return http.get('/notifications/unread-count');
}

/** Marks the notifications created up to the timestamp `until`. */
export function markNotificationsRead(http: HttpClient, until: string): Promise<void> {
  return http.post('/notifications/read', { until });
}
