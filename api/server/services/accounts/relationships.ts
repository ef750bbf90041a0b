import { createForbiddenError, createNotFoundError, createValidationError } from '../../lib/apiError.ts';
import type { Realtime, ServerContext } from '../../lib/context.ts';
import type { Transaction } from '../../lib/database.ts';
import { deleteBlock, deleteFollow, insertBlock, insertFollow } from '../../repositories/accounts/relationships.ts';
import { lockUsers } from '../../repositories/members.ts';
import { isBlockedPair } from '../../repositories/visibility.ts';
import { separateBuddies } from '../dives/diveMaintenance.ts';
import { clearNotification, sendNotification } from '../notifications.ts';
import { emitAccountChange } from './accountChange.ts';

function getFollowGroupKey(followerId: string): string {
  return `follow:${followerId}`;
}

/** Serializes the follows and blocks of two members. The visibility rule requires that no follow outlives a block. */
async function lockMemberPair(transaction: Transaction, viewerId: string, userId: string): Promise<void> {
  if (userId === viewerId) throw createValidationError({ userId: { code: 'own_account' } });
  const lockedIds = await lockUsers(transaction, [viewerId, userId]);
  if (lockedIds.length < 2) throw createNotFoundError('User', userId);
}

async function removeFollow(
  transaction: Transaction,
  realtime: Realtime,
  followerId: string,
  followeeId: string,
): Promise<void> {
  await deleteFollow(transaction, followerId, followeeId);
  await clearNotification(transaction, realtime, followeeId, getFollowGroupKey(followerId));
  emitAccountChange(transaction, realtime, followerId);
}

/** Makes both members' devices refetch the lists and unread counts that a block filters. */
function emitBlockChange(realtime: Realtime, userIds: string[]): void {
  for (const userId of userIds) realtime.emitToUser(userId, 'notification:changed', {});
}

export function followMember({ database, realtime }: ServerContext, viewerId: string, userId: string): Promise<void> {
  return database.runTransaction(async (transaction) => {
    await lockMemberPair(transaction, viewerId, userId);
    if (await isBlockedPair(transaction, viewerId, userId))
      throw createForbiddenError(`The caller cannot follow user ${userId}`);
    if (!(await insertFollow(transaction, viewerId, userId))) return;
    emitAccountChange(transaction, realtime, viewerId);
    await sendNotification(transaction, realtime, {
      userId,
      type: 'follow',
      actorId: viewerId,
      targetType: 'user',
      targetId: viewerId,
      groupKey: getFollowGroupKey(viewerId),
    });
  });
}

export function unfollowMember(
  { database, realtime }: ServerContext,
  followerId: string,
  followeeId: string,
): Promise<void> {
  return database.runTransaction((transaction) => removeFollow(transaction, realtime, followerId, followeeId));
}

export function blockMember({ database, realtime }: ServerContext, viewerId: string, userId: string): Promise<void> {
  return database.runTransaction(async (transaction) => {
    await lockMemberPair(transaction, viewerId, userId);
    await insertBlock(transaction, viewerId, userId);
    await removeFollow(transaction, realtime, viewerId, userId);
    await removeFollow(transaction, realtime, userId, viewerId);
    await separateBuddies(transaction, realtime, viewerId, userId);
    transaction.afterCommit(() => emitBlockChange(realtime, [viewerId, userId]));
  });
}

export async function unblockMember(
  { database, realtime }: ServerContext,
  viewerId: string,
  userId: string,
): Promise<void> {
  if (await deleteBlock(database, viewerId, userId)) emitBlockChange(realtime, [viewerId, userId]);
}
