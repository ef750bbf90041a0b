import type { ClaimInput } from '@shotline/core/businesses/schemas';
import type { BusinessClaim } from '@shotline/core/businesses/types';
import type { Decision } from '@shotline/core/moderation/decisions';
import { ApiError, createNotFoundError } from '../../lib/apiError.ts';
import type { Realtime, Viewer } from '../../lib/context.ts';
import type { Database, Transaction } from '../../lib/database.ts';
import { lockBusiness, setBusinessOwner } from '../../repositories/businesses/businesses.ts';
import { closeClaim, findClaim, rejectPendingClaims, upsertClaim } from '../../repositories/businesses/claims.ts';
import { findOwnReview } from '../../repositories/reviews/reviews.ts';
import { assertNotOwnItem, createAlreadyDecidedError } from '../moderation/decisionGuards.ts';
import { sendNotification } from '../notifications.ts';
import { setReviewHidden } from '../reviews/reviewMaintenance.ts';

export function submitClaim(
  database: Database,
  userId: string,
  businessId: string,
  { note }: ClaimInput,
): Promise<BusinessClaim> {
  return database.runTransaction(async (transaction) => {
    const business = await lockBusiness(transaction, businessId);
    if (!business) throw createNotFoundError('Business', businessId);
    if (business.ownerId) throw new ApiError(409, 'business_already_owned', `business ${businessId} has an owner`);
    return upsertClaim(transaction, businessId, userId, note?.trim() || null);
  });
}

/** Makes the claimant the owner and hides their review. Returns the competing claims, which it rejects. */
async function grantOwnership(
  transaction: Transaction,
  realtime: Realtime,
  { businessId, userId }: BusinessClaim,
): Promise<BusinessClaim[]> {
  await setBusinessOwner(transaction, businessId, userId);
  const ownReview = await findOwnReview(transaction, userId, { targetType: 'business', targetId: businessId });
  if (ownReview) await setReviewHidden(transaction, realtime, ownReview.id, true);
  return rejectPendingClaims(transaction, businessId);
}

/** The caller checks the moderator role. */
export async function decideClaim(
  transaction: Transaction,
  realtime: Realtime,
  moderator: Viewer,
  claimId: string,
  { isApproved, reason }: Decision,
): Promise<BusinessClaim> {
  const claim = await findClaim(transaction, claimId);
  if (!claim) throw createNotFoundError('Business claim', claimId);
  assertNotOwnItem(moderator, claimId, claim.userId);
  await lockBusiness(transaction, claim.businessId);
  const decidedClaim = await closeClaim(transaction, claimId, isApproved ? 'approved' : 'rejected', reason);
  if (!decidedClaim) throw createAlreadyDecidedError(claimId, 'decided');
  const competingClaims = isApproved ? await grantOwnership(transaction, realtime, claim) : [];
  for (const { userId, state, reason } of [decidedClaim, ...competingClaims]) {
    await sendNotification(transaction, realtime, {
      userId,
      actorId: null,
      type: state === 'approved' ? 'business_claim_approved' : 'business_claim_rejected',
      targetType: 'business',
      targetId: claim.businessId,
      details: { title: claim.business.name, reason: reason ?? undefined },
    });
  }
  return decidedClaim;
}
