import type { Realtime } from '../../lib/context.ts';
import type { Transaction } from '../../lib/database.ts';
import { lockMemberConversations, removeConversationMember } from '../../repositories/chat/memberRemoval.ts';
import { updateMessageHidden } from '../../repositories/chat/messages.ts';
import { closeOpenOffers, publishConversationChange, publishMessageChange } from './messageDelivery.ts';

/** Leaves the other members' conversations readable. Call it in the transaction that then deletes the users row. */
export async function detachMemberChats(transaction: Transaction, realtime: Realtime, userId: string): Promise<void> {
  const conversationIds = await lockMemberConversations(transaction, userId);
  await closeOpenOffers(transaction, realtime, conversationIds, 'expired');
  for (const member of await removeConversationMember(transaction, userId, conversationIds))
    publishConversationChange(transaction, realtime, member.userId, member.conversationId);
}

/** A hidden message's text and photo are withheld from both members. */
export async function setMessageHidden(
  transaction: Transaction,
  realtime: Realtime,
  messageId: string,
  isHidden: boolean,
): Promise<void> {
  await updateMessageHidden(transaction, messageId, isHidden);
  await publishMessageChange(transaction, realtime, messageId);
}
