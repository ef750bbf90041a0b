import type { Transaction } from '../../lib/database.ts';
import { findReviewTarget, markReviewHidden } from '../../repositories/reviews/reviews.ts';
import { lockTarget, recomputeRating } from '../../repositories/reviews/reviewTargets.ts';

/** Removes a review from its target's list and rating. Does nothing when the review is absent. */
export async function hideReview(transaction: Transaction, reviewId: string): Promise<void> {
  const target = await findReviewTarget(transaction, reviewId);
  if (!target) return;
  await lockTarget(transaction, target);
  await markReviewHidden(transaction, reviewId);
  await recomputeRating(transaction, target);
}
