import type { Realtime } from '../../lib/context.ts';
import type { Transaction } from '../../lib/database.ts';
import { lockMemberConversations, removeConversationMember } from '../../repositories/chat/memberRemoval.ts';
import { markMessageHidden } from '../../repositories/chat/messages.ts';
import { closeOpenOffers, publishConversationChange, publishMessageChange } from './messageDelivery.ts';

/** Leaves the other members' conversations readable. Call it in the transaction that then deletes the users row. */
export async function detachMemberChats(transaction: Transaction, realtime: Realtime, userId: string): Promise<void> {
  const conversationIds = await lockMemberConversations(transaction, userId);
  await closeOpenOffers(transaction, realtime, conversationIds, 'expired');
  for (const member of await removeConversationMember(transaction, userId, conversationIds))
    publishConversationChange(transaction, realtime, member.userId, member.conversationId);
}

/** Withholds a message's text and photo from both members. */
export async function hideMessage(transaction: Transaction, realtime: Realtime, messageId: string): Promise<void> {
  await markMessageHidden(transaction, messageId);
  await publishMessageChange(transaction, realtime, messageId);
}
