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
export function buildOtherUserId(userId: string | Sql): Sql {
  return sql`CASE WHEN conversations.first_user_id = ${userId}
    THEN conversations.second_user_id ELSE conversations.first_user_id END`;
}

const OTHER_USER_ID = buildOtherUserId(sql`membership.user_id`);

/** The live listing. One that is absent, hidden or behind a block reads as its snapshot with the status removed. */
const LISTING_JSON = sql`conversations.listing_snapshot || coalesce((
  SELECT jsonb_build_object(
    'title', listings.title, 'priceCents', listings.price_cents, 'currency', listings.currency, 'status', listings.status,
    'isForBuyer', (listings.buyer_id = conversations.first_user_id) IS TRUE,
    'isVisible', ${buildListingAccessCondition(sql`membership.user_id`, 'listings')})
  FROM listings
  WHERE listings.id = conversations.listing_id AND listings.status <> 'removed' AND listings.hidden_at IS NULL
    AND (membership.role = 'seller' OR ${UNBLOCKED_CONVERSATION_CONDITION})
), '{"status": "removed", "isForBuyer": false, "isVisible": false}')`;

/** The columns of a `Conversation` as the member of the `membership` row sees it. */
export const CONVERSATION_COLUMNS = sql`
  conversations.id, conversations.kind, membership.role, membership.last_message_at,
  array_remove(ARRAY[conversations.first_user_id, conversations.second_user_id], NULL) AS member_ids,
  ${buildMemberSubquery(OTHER_USER_ID)} AS other_member,
  EXISTS (SELECT FROM blocks WHERE blocker_id = membership.user_id AND blocked_id = ${OTHER_USER_ID}) AS is_blocked_by_viewer,
  conversations.listing_snapshot ->> 'id' AS listing_id,
  CASE WHEN conversations.kind = 'product' THEN ${LISTING_JSON} END AS listing,
  (SELECT ${MESSAGE_JSON} FROM messages message
    WHERE message.conversation_id = conversations.id ORDER BY message.sequence DESC LIMIT 1) AS last_message,
  CASE WHEN membership.unread_count > 0 AND ${UNBLOCKED_CONVERSATION_CONDITION}
    THEN membership.unread_count ELSE 0 END AS unread_count`;
