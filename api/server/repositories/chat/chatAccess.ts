import sql, { type Sql } from 'sql-template-tag';

/** True when `userId` is a member of the conversation. */
export function buildMembershipCondition(userId: string, conversationId: string | Sql): Sql {
  return sql`EXISTS (SELECT FROM conversation_members WHERE conversation_id = ${conversationId} AND user_id = ${userId})`;
}

/** True when the viewer may see the text and photo of the row named `messages`. */
export function buildMessageAccessCondition(viewerId: string): Sql {
  return sql`messages.hidden_at IS NULL AND ${buildMembershipCondition(viewerId, sql`messages.conversation_id`)}`;
}
