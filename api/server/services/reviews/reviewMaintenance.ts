import type { ReviewTarget } from '@shotline/core/reviews/reviews';
import type { Realtime } from '../../lib/context.ts';
import type { Transaction } from '../../lib/database.ts';
import { findReview, updateReviewHidden } from '../../repositories/reviews/reviews.ts';
import { findTargetState, lockTarget, recomputeRating } from '../../repositories/reviews/reviewTargets.ts';
import { emitAccountChange } from '../accounts/accountChange.ts';

/** Recomputes the rating of the locked `target`, and sends a PRO the changed account. */
export async function publishRating(transaction: Transaction, realtime: Realtime, target: ReviewTarget): Promise<void> {
  await recomputeRating(transaction, target);
  if (target.targetType === 'pro') emitAccountChange(transaction, realtime, target.targetId);
}

/** A hidden review is left out of its target's list and rating. Does nothing when the review is absent. */
export async function setReviewHidden(
  transaction: Transaction,
  realtime: Realtime,
  reviewId: string,
  isHidden: boolean,
): Promise<void> {
  const review = await findReview(transaction, reviewId);
  if (!review) return;
  await lockTarget(transaction, review);
  const { authorId } = review;
  // An author who has since become the owner of the business must not rate it.
  if (!isHidden && authorId && (await findTargetState(transaction, authorId, review))?.ownerId === authorId) return;
  await updateReviewHidden(transaction, reviewId, isHidden);
  await publishRating(transaction, realtime, review);
}
