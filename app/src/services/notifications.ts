import type { HttpClient } from './httpClient';

export function fetchUnreadNotificationCount(http: HttpClient): Promise<{ unreadCount: number }> {
  return http.get('/notifications/unread-count');
}
