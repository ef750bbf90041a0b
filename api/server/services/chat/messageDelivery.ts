import { randomUUID } from 'node:crypto';
import type { OfferState } from '@shotline/core/chat/types';
import type { Realtime } from '../../lib/context.ts';
import type { Transaction } from '../../lib/database.ts';
import { insertMessage, type InsertedMessage, type MessageDraft } from '../../repositories/chat/messageInsert.ts';
import { findMessage } from '../../repositories/chat/messages.ts';
import { updateOpenOffers } from '../../repositories/chat/offers.ts';

/** Pushes a committed message. The recipient is first because the relay publishes events one at a time. */
export function emitMessage(
  realtime: Realtime,
  { message, recipientId, notification }: InsertedMessage,
  senderSocketId?: string,
): void {
  realtime.emitToUser(recipientId, 'message:new', message);
  realtime.emitToUser(message.senderId, 'message:new', message, senderSocketId);
  if (notification) realtime.emitToUser(recipientId, 'notification:new', notification);
}

/** Stores an offer or event message and pushes it to both members after commit. Does nothing across a block. */
export async function appendMessage(
  transaction: Transaction,
  realtime: Realtime,
  draft: Omit<MessageDraft, 'id'>,
): Promise<void> {
  const insertedMessage = await insertMessage(transaction, { ...draft, id: randomUUID() });
  if (insertedMessage) transaction.afterCommit(() => emitMessage(realtime, insertedMessage));
}

/** Pushes the message's current state to both members after commit. */
export async function publishMessageChange(
  transaction: Transaction,
  realtime: Realtime,
  messageId: string,
): Promise<void> {
  const row = await findMessage(transaction, messageId);
  transaction.afterCommit(() =>
    row?.memberIds.forEach((userId) => realtime.emitToUser(userId, 'message:changed', row.message)),
  );
}

/** Sets the state of each conversation's open offer and publishes its message. Requires the conversations' locks. */
export async function closeOpenOffers(
  transaction: Transaction,
  realtime: Realtime,
  conversationIds: string[],
  state: Exclude<OfferState, 'open'>,
): Promise<void> {
  for (const messageId of await updateOpenOffers(transaction, conversationIds, state))
    await publishMessageChange(transaction, realtime, messageId);
}

export function publishConversationChange(
  transaction: Transaction,
  realtime: Realtime,
  userId: string,
  conversationId: string,
): void {
  transaction.afterCommit(() => realtime.emitToUser(userId, 'conversation:changed', { conversationId }));
}
