import type { Realtime } from '../../lib/context.ts';
import type { Transaction } from '../../lib/database.ts';
import { listReviewAssignments } from '../../repositories/sites/suggestions.ts';
import { clearNotification, sendNotification } from '../notifications.ts';

function getGroupKey(suggestionId: string): string {
  return `site_suggestion:${suggestionId}`;
}

/** Notifies the reviewers of a pending suggestion. */
export async function sendReviewRequests(
  transaction: Transaction,
  realtime: Realtime,
  siteId: string,
  suggestionId: string,
): Promise<void> {
  for (const { reviewerId, authorId, siteName } of await listReviewAssignments(transaction, siteId, suggestionId)) {
    await sendNotification(transaction, realtime, {
      userId: reviewerId,
      actorId: authorId,
      type: 'site_suggestion',
      targetType: 'site_suggestion',
      targetId: suggestionId,
      groupKey: getGroupKey(suggestionId),
      details: { title: siteName },
    });
  }
}

/** Deletes the reviewers' notifications of the site's pending suggestions. Returns the suggestions' ids. */
export async function clearReviewRequests(
  transaction: Transaction,
  realtime: Realtime,
  siteId: string,
): Promise<Set<string>> {
  const assignments = await listReviewAssignments(transaction, siteId);
  for (const { reviewerId, suggestionId } of assignments)
    await clearNotification(transaction, realtime, reviewerId, getGroupKey(suggestionId));
  return new Set(assignments.map(({ suggestionId }) => suggestionId));
}
