import type { ConversationQuery } from '@shotline/core/chat/schemas';
import type { Conversation, ConversationRole } from '@shotline/core/chat/types';
import type { Page } from '@shotline/core/common/paging';
import sql, { empty, type Sql } from 'sql-template-tag';
import { buildPage, buildTimeCursorCondition } from '../../lib/cursor.ts';
import type { Queryable } from '../../lib/database.ts';
import {
  buildConversationColumns,
  buildOtherUserId,
  MEMBERSHIP_SOURCE,
  UNBLOCKED_CONVERSATION_CONDITION,
} from './conversationProjection.ts';

/** With `listingId`, `userIds` is the buyer and the seller; without it, two members in id order. */
export interface ConversationKey {
  userIds: [string, string];
  listingId: string | null;
}

export interface Membership {
  role: ConversationRole;
  listingId: string | null;
  /** Null after that member's account was deleted. */
  otherUserId: string | null;
  isBlocked: boolean;
  lastSequence: number;
}

/** Returns the id of the new conversation, or undefined when `key` has one. */
export async function insertConversation(
  transaction: Queryable,
  { userIds, listingId }: ConversationKey,
): Promise<string | undefined> {
  const roles: ConversationRole[] = listingId ? ['buyer', 'seller'] : ['personal', 'personal'];
  const row = await transaction.queryOptionalRow<{ conversationId: string }>(sql`
    WITH conversation AS (
      INSERT INTO conversations (kind, first_user_id, second_user_id, listing_id)
      VALUES (${listingId ? 'product' : 'personal'}, ${userIds[0]}, ${userIds[1]}, ${listingId})
      ON CONFLICT DO NOTHING RETURNING id)
    INSERT INTO conversation_members (conversation_id, user_id, role)
    SELECT id, user_id, role FROM conversation, unnest(${userIds}::uuid[], ${roles}::text[]) AS members (user_id, role)
    RETURNING conversation_id`);
  return row?.conversationId;
}

/** Adds the existing conversation of `key` to the viewer's list. Returns its id. */
export async function revealConversation(
  transaction: Queryable,
  viewerId: string,
  { userIds, listingId }: ConversationKey,
): Promise<string> {
  const row = await transaction.queryRow<{ id: string }>(sql`
    UPDATE conversation_members SET last_message_at = coalesce(last_message_at, now())
    FROM conversations
    WHERE conversations.id = conversation_id AND user_id = ${viewerId} AND first_user_id = ${userIds[0]}
      AND ${listingId ? sql`listing_id = ${listingId}` : sql`kind = 'personal' AND second_user_id = ${userIds[1]}`}
    RETURNING conversations.id`);
  return row.id;
}

function buildConversationSelect(viewerId: string): Sql {
  return sql`SELECT ${buildConversationColumns(viewerId)} FROM ${MEMBERSHIP_SOURCE}
    WHERE membership.user_id = ${viewerId} AND membership.last_message_at IS NOT NULL`;
}

export function findConversation(
  database: Queryable,
  viewerId: string,
  conversationId: string,
): Promise<Conversation | undefined> {
  return database.queryOptionalRow(sql`${buildConversationSelect(viewerId)} AND conversations.id = ${conversationId}`);
}

export async function listConversations(
  database: Queryable,
  viewerId: string,
  { role, listingId, cursor, limit }: ConversationQuery,
): Promise<Page<Conversation>> {
  const rows = await database.queryRows<Conversation>(sql`
    ${buildConversationSelect(viewerId)}
      ${role ? sql`AND membership.role = ${role}` : empty}
      ${listingId ? sql`AND conversations.listing_id = ${listingId}` : empty}
      AND ${buildTimeCursorCondition(cursor, sql`membership.last_message_at`, sql`membership.conversation_id`)}
    ORDER BY membership.last_message_at DESC, membership.conversation_id DESC LIMIT ${limit + 1}`);
  return buildPage(rows, limit, (row) => [row.lastMessageAt, row.id]);
}

export function countUnreadMessages(database: Queryable, viewerId: string): Promise<{ unreadCount: number }> {
  return database.queryRow(sql`
    SELECT coalesce(sum(membership.unread_count), 0) AS unread_count FROM ${MEMBERSHIP_SOURCE}
    WHERE membership.user_id = ${viewerId} AND membership.unread_count > 0 AND ${UNBLOCKED_CONVERSATION_CONDITION}`);
}

function buildMembershipSelect(userId: string, conversationId: string): Sql {
  return sql`
    SELECT membership.role, conversations.listing_id, conversations.last_sequence,
      ${buildOtherUserId(userId)} AS other_user_id, NOT ${UNBLOCKED_CONVERSATION_CONDITION} AS is_blocked
    FROM ${MEMBERSHIP_SOURCE} WHERE conversations.id = ${conversationId} AND membership.user_id = ${userId}`;
}

export function findMembership(
  database: Queryable,
  userId: string,
  conversationId: string,
): Promise<Membership | undefined> {
  return database.queryOptionalRow(buildMembershipSelect(userId, conversationId));
}

/** Like findMembership, and locks the conversation until the transaction ends. Lock its listing first. */
export function lockMembership(
  transaction: Queryable,
  userId: string,
  conversationId: string,
): Promise<Membership | undefined> {
  return transaction.queryOptionalRow(
    sql`${buildMembershipSelect(userId, conversationId)} FOR NO KEY UPDATE OF conversations`,
  );
}
