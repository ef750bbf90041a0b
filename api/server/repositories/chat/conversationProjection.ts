import sql, { type Sql } from 'sql-template-tag';
import { buildListingAccessCondition } from '../listings/listingAccess.ts';
import { buildMemberSubquery } from '../members.ts';
import { buildNotBlockedCondition } from '../visibility.ts';
import { MESSAGE_JSON } from './messageProjection.ts';

/** One row for each conversation and member. The fragments below refer to its two aliases. */
export const MEMBERSHIP_SOURCE = sql`conversation_members membership
  JOIN conversations ON conversations.id = membership.conversation_id`;

export const UNBLOCKED_CONVERSATION_CONDITION = buildNotBlockedCondition(
  sql`conversations.first_user_id`,
  sql`conversations.second_user_id`,
);

/** The id of the conversations row's member who is not `userId`; NULL for a deleted account. */
export function buildOtherUserId(userId: string): Sql {
  return sql`CASE WHEN conversations.first_user_id = ${userId}
    THEN conversations.second_user_id ELSE conversations.first_user_id END`;
}

/** The live listing. One that is absent, hidden or behind a block reads as its snapshot with the status removed. */
function buildListingJson(viewerId: string): Sql {
  return sql`coalesce((
    SELECT json_build_object(
      'id', listings.id, 'title', listings.title, 'priceCents', listings.price_cents, 'currency', listings.currency,
      'photos', conversations.listing_snapshot -> 'photos', 'status', listings.status,
      'isForBuyer', (listings.buyer_id = conversations.first_user_id) IS TRUE,
      'isVisible', ${buildListingAccessCondition(viewerId, 'listings')})
    FROM listings
    WHERE listings.id = conversations.listing_id AND listings.status <> 'removed' AND listings.hidden_at IS NULL
      AND (listings.seller_id = ${viewerId} OR ${buildNotBlockedCondition(viewerId, sql`listings.seller_id`)})
  ), (conversations.listing_snapshot || '{"status": "removed", "isForBuyer": false, "isVisible": false}')::json)`;
}

/** The columns of a `Conversation`, for the viewer's `membership` row. */
export function buildConversationColumns(viewerId: string): Sql {
  const otherUserId = buildOtherUserId(viewerId);
  return sql`
    conversations.id, conversations.kind, membership.role, format_timestamp(membership.last_message_at) AS last_message_at,
    to_json(array_remove(ARRAY[conversations.first_user_id, conversations.second_user_id], NULL)) AS member_ids,
    ${buildMemberSubquery(otherUserId)} AS other_member,
    EXISTS (SELECT FROM blocks WHERE blocker_id = ${viewerId} AND blocked_id = ${otherUserId}) AS is_blocked_by_viewer,
    conversations.listing_snapshot ->> 'id' AS listing_id,
    CASE WHEN conversations.kind = 'product' THEN ${buildListingJson(viewerId)} END AS listing,
    (SELECT ${MESSAGE_JSON} FROM messages message
      WHERE message.conversation_id = conversations.id ORDER BY message.sequence DESC LIMIT 1) AS last_message,
    CASE WHEN membership.unread_count > 0 AND ${buildNotBlockedCondition(viewerId, otherUserId)}
      THEN membership.unread_count ELSE 0 END AS unread_count`;
}
