import type { Page, PageQuery } from '@shotline/core/common/paging';
import type {
  Review,
  ReviewInput,
  ReviewRefusalCode,
  ReviewSummary,
  ReviewTarget,
} from '@shotline/core/reviews/reviews';
import { ApiError, createNotFoundError } from '../../lib/apiError.ts';
import type { ServerContext } from '../../lib/context.ts';
import type { Queryable, Transaction } from '../../lib/database.ts';
import {
  countReviewsByStars,
  deleteReview,
  findOwnReview,
  listVisibleReviews,
  upsertReview,
} from '../../repositories/reviews/reviews.ts';
import { findTargetState, lockTarget, type TargetState } from '../../repositories/reviews/reviewTargets.ts';
import { clearNotification, sendNotification } from '../notifications.ts';
import { publishRating } from './reviewMaintenance.ts';

function getRefusalCode(state: TargetState, viewerId: string): ReviewRefusalCode | null {
  if (state.ownerId === viewerId) return 'review_own_target';
  if (!state.acceptsReviews) return 'reviews_disabled';
  return state.isBlocked ? 'review_blocked' : null;
}

/** Throws 404 for an absent target, and for a member whose reviews are off unless the viewer is that member. */
async function getReadableTarget(database: Queryable, viewerId: string, target: ReviewTarget): Promise<TargetState> {
  const state = await findTargetState(database, viewerId, target);
  if (state?.isReadable) return state;
  throw createNotFoundError(`Reviews of ${target.targetType}`, target.targetId);
}

/** Runs `operation` under the target's lock, then recomputes the target's rating. */
function changeReviews<Result>(
  { database, realtime }: ServerContext,
  authorId: string,
  target: ReviewTarget,
  operation: (transaction: Transaction, state: TargetState, ownReview: Review | undefined) => Promise<Result>,
): Promise<Result> {
  return database.runTransaction(async (transaction) => {
    await lockTarget(transaction, target);
    const state = await findTargetState(transaction, authorId, target);
    if (!state) throw createNotFoundError(target.targetType, target.targetId);
    const result = await operation(transaction, state, await findOwnReview(transaction, authorId, target));
    await publishRating(transaction, realtime, target);
    return result;
  });
}

export async function listReviews(
  database: Queryable,
  viewerId: string,
  target: ReviewTarget,
  pageQuery: PageQuery,
): Promise<Page<Review>> {
  await getReadableTarget(database, viewerId, target);
  return listVisibleReviews(database, viewerId, target, pageQuery);
}

export async function getReviewSummary(
  database: Queryable,
  viewerId: string,
  target: ReviewTarget,
): Promise<ReviewSummary> {
  const [state, starCounts, ownReview = null] = await Promise.all([
    getReadableTarget(database, viewerId, target),
    countReviewsByStars(database, target),
    findOwnReview(database, viewerId, target),
  ]);
  return {
    targetName: state.name,
    ratingAvg: state.ratingAvg,
    ratingCount: state.ratingCount,
    starCounts,
    ownReview,
    refusalCode: getRefusalCode(state, viewerId),
    canReply: target.targetType === 'business' && state.ownerId === viewerId,
  };
}

export function saveReview(
  context: ServerContext,
  authorId: string,
  target: ReviewTarget,
  input: ReviewInput,
): Promise<Review> {
  return changeReviews(context, authorId, target, async (transaction, state, previousReview) => {
    const refusalCode = getRefusalCode(state, authorId);
    if (refusalCode)
      throw new ApiError(403, refusalCode, `The caller cannot review ${target.targetType} ${target.targetId}`);
    const review = await upsertReview(transaction, authorId, target, { ...input, text: input.text.trim() });
    const isBusiness = target.targetType === 'business';
    if (state.ownerId && review.stars !== previousReview?.stars && !review.hidden) {
      await sendNotification(transaction, context.realtime, {
        userId: state.ownerId,
        actorId: authorId,
        type: 'review',
        targetType: isBusiness ? 'business' : 'pro_reviews',
        targetId: target.targetId,
        groupKey: `review:${review.id}`,
        details: { stars: review.stars, title: isBusiness ? state.name : undefined },
      });
    }
    return review;
  });
}

export function removeOwnReview(context: ServerContext, authorId: string, target: ReviewTarget): Promise<void> {
  return changeReviews(context, authorId, target, async (transaction, { ownerId }, review) => {
    if (!review) return;
    await deleteReview(transaction, review.id);
    if (ownerId) await clearNotification(transaction, context.realtime, ownerId, `review:${review.id}`);
  });
}
