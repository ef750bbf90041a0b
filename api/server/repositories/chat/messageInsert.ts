import type { MessageInput } from '@shotline/core/chat/schemas';
import type { ChatEvent, Message } from '@shotline/core/chat/types';
import type { Notification } from '@shotline/core/notifications/types';
import sql from 'sql-template-tag';
import type { Queryable } from '../../lib/database.ts';
import { buildNotificationUpsert } from '../notifications.ts';
import { buildOtherUserId, UNBLOCKED_CONVERSATION_CONDITION } from './conversationProjection.ts';
import { MESSAGE_JSON } from './messageProjection.ts';

export interface MessageDraft extends MessageInput {
  senderId: string;
  offerId?: string;
  event?: ChatEvent;
  /** Counts as unread without a notification. */
  isSilent?: boolean;
}

export interface InsertedMessage {
  message: Message;
  recipientId: string;
  notification: Notification | null;
}

export function getMessageGroupKey(conversationId: string): string {
  return `message:${conversationId}`;
}

/**
 * Stores a message with its sequence, photo reference, unread count and notification in one statement.
 * Returns undefined when `id` exists, the sender is not a member, the recipient is deleted or behind a block,
 * or `photoKey` is not the sender's upload. A concurrent insert of the same `id` violates messages_pkey.
 */
export async function insertMessage(database: Queryable, draft: MessageDraft): Promise<InsertedMessage | undefined> {
  const { id, conversationId, senderId, text, photoKey, offerId, event, isSilent = false } = draft;
  const row = await database.queryOptionalRow<Omit<InsertedMessage, 'notification'> & Notification>(sql`
    WITH conversation AS (
      UPDATE conversations SET last_sequence = last_sequence + 1
      WHERE id = ${conversationId} AND ${senderId}::uuid = ANY(ARRAY[first_user_id, second_user_id])
        AND first_user_id IS NOT NULL AND second_user_id IS NOT NULL AND ${UNBLOCKED_CONVERSATION_CONDITION}
        AND NOT EXISTS (SELECT FROM messages WHERE id = ${id})
        AND (${photoKey}::uuid IS NULL OR EXISTS (SELECT FROM media WHERE storage_key = ${photoKey} AND owner_id = ${senderId}))
      RETURNING id, last_sequence, ${buildOtherUserId(senderId)} AS recipient_id, listing_snapshot -> 'title' AS listing_title
    ), message AS (
      INSERT INTO messages (id, conversation_id, sequence, sender_id, text, photo_key, offer_id, event)
      SELECT ${id}, id, last_sequence, ${senderId}, ${text}, ${photoKey}, ${offerId}, ${event && JSON.stringify(event)}
      FROM conversation RETURNING *
    ), photo AS (
      INSERT INTO photos (parent_type, parent_id, storage_key, position)
      SELECT 'message', id, photo_key, 1 FROM message WHERE photo_key IS NOT NULL
    ), membership AS (
      UPDATE conversation_members SET
        unread_count = unread_count + (user_id <> message.sender_id)::integer,
        -- A seller's own listing event does not reveal a conversation in which the buyer has not written.
        last_message_at = CASE WHEN last_message_at IS NOT NULL OR message.event IS NULL THEN message.sent_at END
      FROM message WHERE conversation_members.conversation_id = message.conversation_id
      RETURNING user_id, unread_count
    ), notification AS (${buildNotificationUpsert(sql`
      SELECT recipient_id, 'message', ${senderId}, 'conversation', id, ${getMessageGroupKey(conversationId)},
        jsonb_strip_nulls(jsonb_build_object('count', unread_count, 'title', listing_title))
      FROM conversation JOIN membership ON user_id = recipient_id WHERE NOT ${isSilent}`)})
    SELECT ${MESSAGE_JSON} AS message, conversation.recipient_id, notification.*
    FROM conversation, message LEFT JOIN notification ON TRUE`);
  if (!row) return undefined;
  const { message, recipientId, ...notification } = row;
  return { message, recipientId, notification: notification.id ? notification : null };
}
