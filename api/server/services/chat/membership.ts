import { ApiError, createNotFoundError } from '../../lib/apiError.ts';
import type { Membership } from '../../repositories/chat/conversations.ts';

export type WritableMembership = Membership & { otherUserId: string };

export function createChatBlockedError(): ApiError {
  return new ApiError(403, 'chat_blocked', 'A block separates the two members');
}

/** Throws 404 for a non-member, and 403 when the other member is deleted or behind a block. */
export function assertWritable(
  membership: Membership | undefined,
  conversationId: string,
): asserts membership is WritableMembership {
  if (!membership) throw createNotFoundError('Conversation', conversationId);
  if (membership.isBlocked) throw createChatBlockedError();
  if (membership.otherUserId === null)
    throw new ApiError(403, 'chat_closed', `The other member of conversation ${conversationId} was deleted`);
}
