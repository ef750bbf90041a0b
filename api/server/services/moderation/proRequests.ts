import type { Decision } from '@shotline/core/moderation/decisions';
import type { ProRequest, ProRequestInput } from '@shotline/core/moderation/proRequests';
import { ApiError, createNotFoundError } from '../../lib/apiError.ts';
import type { Realtime, Viewer } from '../../lib/context.ts';
import type { Database, Transaction } from '../../lib/database.ts';
import { enqueueJob } from '../../repositories/jobQueue.ts';
import { getAccount, lockUsers } from '../../repositories/members.ts';
import {
  findPendingProRequest,
  getProRequest,
  grantProBadge,
  insertProRequest,
  lockProRequest,
  updateProRequestState,
} from '../../repositories/moderation/proRequests.ts';
import { emitAccountChange } from '../accounts/accountChange.ts';
import { attachPhotos } from '../media.ts';
import { sendNotification } from '../notifications.ts';
import { assertNotOwnItem, createAlreadyDecidedError } from './decisionGuards.ts';

/** Repeating the pending request returns it; any other request conflicts with it. */
export function submitProRequest(database: Database, userId: string, input: ProRequestInput): Promise<ProRequest> {
  const { role, certPhotoKey } = input;
  const certNumber = input.certNumber.trim();
  return database.runTransaction(async (transaction) => {
    await lockUsers(transaction, [userId]);
    const { isPro } = await getAccount(transaction, userId);
    if (isPro) throw new ApiError(409, 'already_pro', `Member ${userId} is already a PRO`);
    const pending = await findPendingProRequest(transaction, userId);
    if (pending?.role === role && pending.certNumber === certNumber && pending.certPhotoKey === certPhotoKey)
      return pending;
    if (pending) throw new ApiError(409, 'pro_request_pending', `PRO request ${pending.id} is pending`);

    const { id } = await insertProRequest(transaction, { userId, role, certNumber });
    await attachPhotos(transaction, userId, { type: 'pro_request', id }, [certPhotoKey], 'certPhotoKey');
    return getProRequest(transaction, id);
  });
}

export async function decideProRequest(
  transaction: Transaction,
  realtime: Realtime,
  moderator: Viewer,
  requestId: string,
  { isApproved, reason }: Decision,
): Promise<Pick<ProRequest, 'state'>> {
  const request = await lockProRequest(transaction, requestId);
  if (!request) throw createNotFoundError('PRO request', requestId);
  const { userId } = request;
  assertNotOwnItem(moderator, requestId, userId);
  if (request.state !== 'pending') throw createAlreadyDecidedError(requestId, request.state);

  const state = isApproved ? 'approved' : 'rejected';
  await updateProRequestState(transaction, requestId, state, reason);
  if (isApproved) {
    await grantProBadge(transaction, userId, request.role);
    await enqueueJob(transaction, 'publish_member_change', { userId });
  }
  emitAccountChange(transaction, realtime, userId);
  // Without an actor, the notification also reaches a member who has blocked the moderator.
  await sendNotification(transaction, realtime, {
    userId,
    actorId: null,
    type: `pro_${state}`,
    targetType: 'pro_request',
    targetId: requestId,
    details: { reason: reason ?? undefined },
  });
  return { state };
}
