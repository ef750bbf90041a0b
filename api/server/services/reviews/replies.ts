import type { Review } from '@shotline/core/reviews/reviews';
import { createForbiddenError, createNotFoundError } from '../../lib/apiError.ts';
import type { ServerContext } from '../../lib/context.ts';
import { findVisibleReview, updateReply } from '../../repositories/reviews/reviews.ts';
import { clearNotification, sendNotification } from '../notifications.ts';

/** Sets the business owner's reply; a null `reply` removes it. The author is notified of a first reply only. */
export function saveReply(
  { database, realtime }: ServerContext,
  ownerId: string,
  reviewId: string,
  reply: string | null,
): Promise<Review> {
  return database.runTransaction(async (transaction) => {
    const previousReview = await findVisibleReview(transaction, ownerId, reviewId);
    if (!previousReview) throw createNotFoundError('Review', reviewId);
    const row = await updateReply(transaction, ownerId, reviewId, reply);
    if (!row) throw createForbiddenError(`Only the owner of the reviewed business can reply to review ${reviewId}`);
    const { businessName, ...review } = row;
    const groupKey = `review_reply:${reviewId}`;
    if (review.authorId && reply === null) {
      await clearNotification(transaction, realtime, review.authorId, groupKey);
    } else if (review.authorId && previousReview.reply === null) {
      await sendNotification(transaction, realtime, {
        userId: review.authorId,
        actorId: ownerId,
        type: 'review_reply',
        targetType: 'business',
        targetId: review.targetId,
        groupKey,
        details: { title: businessName },
      });
    }
    return review;
  });
}
