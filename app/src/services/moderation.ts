import type { Page } from '@shotline/core/common/paging';
import type { Decision, DecisionRecord, ModerationQueue } from '@shotline/core/moderation/decisions';
import type { QueueItems } from '@shotline/core/moderation/queueItems';
import type { HttpClient } from './httpClient';

export function fetchQueue<Queue extends ModerationQueue>(
  http: HttpClient,
  queue: Queue,
  cursor: string | null,
): Promise<Page<QueueItems[Queue]>> {
  return http.get(`/moderation/${queue}`, { cursor });
}

export function decideQueueItem(
  http: HttpClient,
  queue: ModerationQueue,
  itemId: string,
  { isApproved, reason }: Decision,
): Promise<DecisionRecord> {
  return http.post(`/moderation/${queue}/${itemId}/${isApproved ? 'approve' : 'reject'}`, { reason });
}
