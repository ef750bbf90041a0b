import sql from 'sql-template-tag';
import type { Queryable } from '../../lib/database.ts';
import { MEMBERSHIP_SOURCE } from './conversationProjection.ts';

/** Locks the member's conversations in id order until the transaction ends. Returns their ids. */
export async function lockMemberConversations(transaction: Queryable, userId: string): Promise<string[]> {
  const rows = await transaction.queryRows<{ id: string }>(sql`
    SELECT conversations.id FROM ${MEMBERSHIP_SOURCE} WHERE membership.user_id = ${userId}
    ORDER BY conversations.id FOR UPDATE OF conversations`);
  return rows.map((row) => row.id);
}

/**
 * Deletes those of `conversationIds` that are in no other member's list, and closes the others to new messages.
 * Returns the remaining members. The messages and offers of `userId` cascade from the users row.
 */
export async function removeConversationMember(
  transaction: Queryable,
  userId: string,
  conversationIds: string[],
): Promise<{ conversationId: string; userId: string }[]> {
  await transaction.execute(sql`
    DELETE FROM conversations WHERE id = ANY(${conversationIds}::uuid[]) AND NOT EXISTS (
      SELECT FROM conversation_members
      WHERE conversation_id = conversations.id AND user_id <> ${userId} AND last_message_at IS NOT NULL)`);
  // A buyer who accepted an offer is the sender of the reservation event, so it does not cascade from the seller.
  await transaction.execute(sql`
    DELETE FROM messages USING conversations
    WHERE conversations.id = ANY(${conversationIds}::uuid[]) AND second_user_id = ${userId}
      AND conversation_id = conversations.id AND event ->> 'type' = 'status_changed'`);
  return transaction.queryRows(sql`
    WITH closed_conversations AS (
      UPDATE conversations SET
        first_user_id = nullif(first_user_id, ${userId}), second_user_id = nullif(second_user_id, ${userId}),
        -- The cover's file is deleted with the seller's account.
        listing_snapshot = CASE WHEN second_user_id = ${userId} THEN listing_snapshot || '{"photos": []}' ELSE listing_snapshot END
      WHERE id = ANY(${conversationIds}::uuid[]))
    UPDATE conversation_members membership SET unread_count = 0, last_message_at = coalesce((
      SELECT sent_at FROM messages WHERE conversation_id = membership.conversation_id AND sender_id <> ${userId}
      ORDER BY sequence DESC LIMIT 1), last_message_at)
    WHERE conversation_id = ANY(${conversationIds}::uuid[]) AND user_id <> ${userId}
    RETURNING conversation_id, user_id`);
}
