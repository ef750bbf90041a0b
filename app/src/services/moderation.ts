import type { Page } from '@shotline/core/common/paging';
import type { Decision, DecisionRecord, ModerationList } from '@shotline/core/moderation/decisions';
import type { QueueItems } from '@shotline/core/moderation/queueItems';
import type { HttpClient } from './httpClient';

export function fetchQueue<Queue extends ModerationList>(
  http: HttpClient,
  queue: Queue,
  cursor: string | null,
): Promise<Page<QueueItems[Queue]>> {
  return http.get(`/moderation/${queue}`, { cursor });
}

export function decideQueueItem(
  http: HttpClient,
  queue: ModerationList,
  itemId: string,
  { isApproved, reason }: Decision,
): Promise<DecisionRecord> {
  const approvalAction = queue === 'upheld-reports' ? 'restore' : 'approve';
  return http.post(`/moderation/${queue}/${itemId}/${isApproved ? approvalAction : 'reject'}`, { reason });
}
