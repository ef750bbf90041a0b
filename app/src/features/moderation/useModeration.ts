import type { Decision, ModerationList } from '@shotline/core/moderation/decisions';
import type { QueueItems } from '@shotline/core/moderation/queueItems';
import { useQueryClient } from '@tanstack/react-query';
import { usePagedQuery, type PagedQuery } from '@/hooks/usePagedQuery';
import { useHttpClient } from '@/hooks/useSyncEngine';
import { decideQueueItem, fetchQueue } from '@/services/moderation';

export function useModerationQueue<Queue extends ModerationList>(queue: Queue): PagedQuery<QueueItems[Queue]> {
  return usePagedQuery(['moderation', queue], (http, cursor) => fetchQueue(http, queue, cursor));
}

/** Returns a function that saves a decision and rejects when the server refuses it. */
export function useSaveDecision(queue: ModerationList): (itemId: string, decision: Decision) => Promise<void> {
  const http = useHttpClient();
  const queryClient = useQueryClient();
  return async (itemId, decision) => {
    try {
      await decideQueueItem(http, queue, itemId, decision);
    } finally {
      // A decision can change any resource, and a refusal usually means that the cached queue is stale.
      void queryClient.invalidateQueries();
    }
  };
}
