import type { ConversationInput } from '@shotline/core/chat/schemas';
import type { Conversation } from '@shotline/core/chat/types';
import { ApiError, createNotFoundError, createValidationError } from '../../lib/apiError.ts';
import type { Database, Queryable } from '../../lib/database.ts';
import {
  findConversation,
  insertConversation,
  revealConversation,
  type ConversationKey,
} from '../../repositories/chat/conversations.ts';
import { canDiscussListing, updateListingSnapshots } from '../../repositories/chat/listingThreads.ts';
import { lockListing } from '../../repositories/listings/listingStatus.ts';
import { lockUsers } from '../../repositories/members.ts';
import { isBlockedPair } from '../../repositories/visibility.ts';
import { createChatBlockedError } from './membership.ts';

async function resolvePersonalKey(
  transaction: Queryable,
  viewerId: string,
  userId: ConversationInput['userId'],
): Promise<ConversationKey> {
  if (!userId || userId === viewerId) throw createValidationError({ userId: { code: 'invalid' } });
  const [firstUserId, secondUserId] = await lockUsers(transaction, [viewerId, userId]);
  if (!firstUserId || !secondUserId) throw createNotFoundError('User', userId);
  if (await isBlockedPair(transaction, viewerId, userId)) throw createChatBlockedError();
  return { userIds: [firstUserId, secondUserId], listingId: null };
}

async function resolveProductKey(
  transaction: Queryable,
  viewerId: string,
  listingId: string,
): Promise<ConversationKey> {
  // The lock orders the snapshot against a concurrent edit of the listing.
  const listing = await lockListing(transaction, listingId);
  if (!listing) throw createNotFoundError('Listing', listingId);
  if (listing.sellerId === viewerId)
    throw new ApiError(403, 'own_listing', `The caller is the seller of listing ${listingId}`);
  const [isBlocked, canDiscuss] = await Promise.all([
    isBlockedPair(transaction, viewerId, listing.sellerId),
    canDiscussListing(transaction, listingId, viewerId),
  ]);
  if (isBlocked) throw createChatBlockedError();
  if (!canDiscuss) throw createNotFoundError('Listing', listingId);
  return { userIds: [viewerId, listing.sellerId], listingId };
}

export async function getConversation(
  database: Queryable,
  viewerId: string,
  conversationId: string,
): Promise<Conversation> {
  const conversation = await findConversation(database, viewerId, conversationId);
  if (!conversation) throw createNotFoundError('Conversation', conversationId);
  return conversation;
}

/** Returns the viewer's conversation with `userId` or about `listingId`, creating it when absent. */
export function openConversation(
  database: Database,
  viewerId: string,
  { userId, listingId }: ConversationInput,
): Promise<Conversation> {
  return database.runTransaction(
    async (transaction) => {
      const key = listingId
        ? await resolveProductKey(transaction, viewerId, listingId)
        : await resolvePersonalKey(transaction, viewerId, userId);
      const insertedId = await insertConversation(transaction, key);
      if (insertedId && listingId) transaction.deferWrite(updateListingSnapshots(transaction, [insertedId]));
      const conversationId = await revealConversation(transaction, viewerId, key);
      return transaction.commitWithRead(getConversation(transaction, viewerId, conversationId));
    },
    { startsWithLocks: true },
  );
}
