import { sequenceSchema, type MessageQuery, type ReadInput } from '@shotline/core/chat/schemas';
import type { Message, ReadReceipt } from '@shotline/core/chat/types';
import type { Page } from '@shotline/core/common/paging';
import sql, { empty } from 'sql-template-tag';
import { string, tuple } from 'yup';
import { buildPage, decodeCursor } from '../../lib/cursor.ts';
import type { Queryable } from '../../lib/database.ts';
import { buildHiddenAssignment } from '../../lib/sqlFragments.ts';
import { buildMembershipCondition } from './chatAccess.ts';
import { MESSAGE_JSON } from './messageProjection.ts';

const messageCursorSchema = tuple([
  string().oneOf(['before', 'after']).required(),
  sequenceSchema.required(),
]).required();

/** Newest first; with `afterSequence`, oldest first. Empty for a viewer who is not a member. */
export async function listMessages(
  database: Queryable,
  viewerId: string,
  conversationId: string,
  { afterSequence, cursor, limit }: MessageQuery,
): Promise<Page<Message>> {
  const [direction, sequence] =
    cursor === undefined
      ? [afterSequence === undefined ? 'before' : 'after', afterSequence]
      : decodeCursor(cursor, messageCursorSchema);
  const [operator, order] = direction === 'after' ? [sql`>`, sql`ASC`] : [sql`<`, sql`DESC`];
  const rows = await database.queryRows<{ message: Message }>(sql`
    SELECT ${MESSAGE_JSON} AS message FROM messages message
    WHERE message.conversation_id = ${conversationId}
      ${sequence === undefined ? empty : sql`AND message.sequence ${operator} ${sequence}`}
      AND ${buildMembershipCondition(viewerId, conversationId)}
    ORDER BY message.sequence ${order} LIMIT ${limit + 1}`);
  return buildPage(
    rows.map((row) => row.message),
    limit,
    (message) => [direction, message.sequence],
  );
}

/** The message and its conversation's members, without an access check. */
export function findMessage(
  database: Queryable,
  messageId: string,
): Promise<{ message: Message; memberIds: string[] } | undefined> {
  return database.queryOptionalRow(sql`
    SELECT ${MESSAGE_JSON} AS message,
      ARRAY(SELECT user_id FROM conversation_members WHERE conversation_id = message.conversation_id) AS member_ids
    FROM messages message WHERE message.id = ${messageId}`);
}

/** Requires the conversation's lock. Returns undefined when the reader had already read up to `sequence`. */
export function updateReadSequence(
  transaction: Queryable,
  readerId: string,
  { conversationId, sequence }: ReadInput,
): Promise<(ReadReceipt & { unreadCount: number }) | undefined> {
  return transaction.queryOptionalRow(sql`
    WITH read_messages AS (
      UPDATE messages SET read_at = statement_timestamp()
      WHERE conversation_id = ${conversationId} AND sender_id <> ${readerId} AND sequence <= ${sequence} AND sequence > (
        SELECT read_sequence FROM conversation_members WHERE conversation_id = ${conversationId} AND user_id = ${readerId}))
    UPDATE conversation_members SET read_sequence = ${sequence}, unread_count = (
      SELECT count(*) FROM messages
      WHERE conversation_id = ${conversationId} AND sender_id <> ${readerId} AND sequence > ${sequence})
    WHERE conversation_id = ${conversationId} AND user_id = ${readerId} AND read_sequence < ${sequence}
    RETURNING conversation_id, read_sequence AS sequence, user_id, statement_timestamp()::timestamptz(3) AS read_at, unread_count`);
}

export async function updateMessageHidden(database: Queryable, messageId: string, isHidden: boolean): Promise<void> {
  await database.execute(sql`UPDATE messages SET ${buildHiddenAssignment(isHidden)} WHERE id = ${messageId}`);
}
