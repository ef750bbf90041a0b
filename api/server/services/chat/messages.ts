import type { MessageInput, MessageQuery, ReadInput } from '@shotline/core/chat/schemas';
import type { Message } from '@shotline/core/chat/types';
import type { Page } from '@shotline/core/common/paging';
import { ApiError, createNotFoundError, createValidationError } from '../../lib/apiError.ts';
import type { ServerContext } from '../../lib/context.ts';
import type { Queryable } from '../../lib/database.ts';
import { isUniqueViolation } from '../../lib/databaseErrors.ts';
import { findMembership, lockMembership } from '../../repositories/chat/conversations.ts';
import { getMessageGroupKey, insertMessage, type MessageDraft } from '../../repositories/chat/messageInsert.ts';
import { findMessage, listMessages, updateReadSequence } from '../../repositories/chat/messages.ts';
import { clearNotification } from '../notifications.ts';
import { assertWritable, createChatBlockedError } from './membership.ts';
import { emitMessage } from './messageDelivery.ts';

/** For a draft that insertMessage did not store: returns the stored message of a replay, or throws the refusal. */
async function resolveSkippedInsert(database: Queryable, draft: MessageDraft): Promise<Message> {
  const { id, senderId, conversationId, photoKey } = draft;
  const storedMessage = (await findMessage(database, id))?.message;
  if (storedMessage?.senderId === senderId && storedMessage.conversationId === conversationId) return storedMessage;
  assertWritable(await findMembership(database, senderId, conversationId), conversationId);
  if (storedMessage) throw new ApiError(409, 'message_id_conflict', `Message id ${id} is in use`);
  // Without a photo, the only remaining cause is a block that was removed after the insert.
  throw photoKey ? createValidationError({ photoKey: { code: 'photo_unavailable' } }) : createChatBlockedError();
}

/** Stores and pushes a message in one database round trip. A replay of its id returns it and pushes nothing. */
export async function sendMessage(
  { database, realtime }: ServerContext,
  senderId: string,
  input: MessageInput,
  senderSocketId: string,
): Promise<Message> {
  const draft = { ...input, senderId, text: input.text?.trim() ? input.text : null };
  const insertedMessage = await insertMessage(database, draft).catch((error: unknown) => {
    if (!isUniqueViolation(error, 'messages_pkey')) throw error;
  });
  if (!insertedMessage) return resolveSkippedInsert(database, draft);
  emitMessage(realtime, insertedMessage, senderSocketId);
  return insertedMessage.message;
}

export async function getMessagePage(
  database: Queryable,
  viewerId: string,
  conversationId: string,
  query: MessageQuery,
): Promise<Page<Message>> {
  const page = await listMessages(database, viewerId, conversationId, query);
  if (page.items.length === 0 && !(await findMembership(database, viewerId, conversationId)))
    throw createNotFoundError('Conversation', conversationId);
  return page;
}

/** Marks the other member's messages up to `sequence` as read. Does nothing for a non-member or across a block. */
export function markMessagesRead(
  { database, realtime }: ServerContext,
  readerId: string,
  { conversationId, sequence }: ReadInput,
): Promise<void> {
  return database.runTransaction(async (transaction) => {
    const membership = await lockMembership(transaction, readerId, conversationId);
    if (!membership || membership.isBlocked) return;
    const row = await updateReadSequence(transaction, readerId, {
      conversationId,
      sequence: Math.min(sequence, membership.lastSequence),
    });
    if (!row) return;
    const { unreadCount, ...receipt } = row;
    transaction.afterCommit(() => {
      if (membership.otherUserId) realtime.emitToUser(membership.otherUserId, 'message:read', receipt);
      realtime.emitToUser(readerId, 'message:read', receipt);
    });
    if (unreadCount === 0) await clearNotification(transaction, realtime, readerId, getMessageGroupKey(conversationId));
  });
}
