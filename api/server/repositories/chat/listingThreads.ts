import sql, { type Sql } from 'sql-template-tag';
import type { Queryable } from '../../lib/database.ts';
import { buildListingAccessCondition } from '../listings/listingAccess.ts';
import { buildCoverSubquery } from '../photos.ts';
import { MEMBERSHIP_SOURCE, UNBLOCKED_CONVERSATION_CONDITION } from './conversationProjection.ts';

interface ListingThread {
  id: string;
  /** Null after the buyer's account was deleted. */
  buyerId: string | null;
  isBlocked: boolean;
  isVisibleToSeller: boolean;
}

function buildSellerAggregate(aggregate: Sql, listingId: Sql): Sql {
  return sql`(SELECT ${aggregate} FROM ${MEMBERSHIP_SOURCE}
    WHERE conversations.listing_id = ${listingId} AND membership.role = 'seller'
      AND membership.last_message_at IS NOT NULL AND ${UNBLOCKED_CONVERSATION_CONDITION})`;
}

/** The number of the listing's conversations in the seller's list. Select it for the seller only. */
export function buildListingChatCountSubquery(listingId: Sql): Sql {
  return buildSellerAggregate(sql`count(*)`, listingId);
}

/** The seller's unread messages in the listing's conversations. Select it for the seller only. */
export function buildListingUnreadCountSubquery(listingId: Sql): Sql {
  return buildSellerAggregate(sql`coalesce(sum(membership.unread_count), 0)`, listingId);
}

/** True when `buyerId` may see the listing or already has a conversation about it. */
export async function canDiscussListing(database: Queryable, listingId: string, buyerId: string): Promise<boolean> {
  const row = await database.queryOptionalRow(sql`
    SELECT FROM listings WHERE id = ${listingId} AND (${buildListingAccessCondition(buyerId, 'listings')}
      OR EXISTS (SELECT FROM conversations WHERE listing_id = listings.id AND first_user_id = ${buyerId}))`);
  return row !== undefined;
}

/** Locks the listing's conversations in id order until the transaction ends. */
export function lockListingThreads(transaction: Queryable, listingId: string): Promise<ListingThread[]> {
  return transaction.queryRows(sql`
    SELECT conversations.id, conversations.first_user_id AS buyer_id, NOT ${UNBLOCKED_CONVERSATION_CONDITION} AS is_blocked,
      membership.last_message_at IS NOT NULL AS is_visible_to_seller
    FROM ${MEMBERSHIP_SOURCE} WHERE conversations.listing_id = ${listingId} AND membership.role = 'seller'
    ORDER BY conversations.id FOR NO KEY UPDATE OF conversations`);
}

/** Copies the listing's title, price and cover into each conversation, and moves the conversation's photo reference. */
export async function updateListingSnapshots(transaction: Queryable, conversationIds: string[]): Promise<void> {
  await transaction.execute(sql`
    WITH snapshot AS (
      UPDATE conversations SET listing_snapshot = jsonb_build_object(
        'id', listings.id, 'title', listings.title, 'priceCents', listings.price_cents, 'currency', listings.currency,
        'photos', array_remove(ARRAY[${buildCoverSubquery('listing', sql`listings.id`)}::jsonb], NULL))
      FROM listings WHERE listings.id = conversations.listing_id AND conversations.id = ANY(${conversationIds}::uuid[])
      RETURNING conversations.id, (listing_snapshot #>> '{photos,0,storageKey}')::uuid AS cover_key
    ), previous_cover AS (
      DELETE FROM photos USING snapshot
      WHERE parent_id = snapshot.id AND parent_type = 'conversation' AND storage_key IS DISTINCT FROM cover_key)
    INSERT INTO photos (parent_type, parent_id, storage_key, position)
    SELECT 'conversation', id, cover_key, 1 FROM snapshot WHERE cover_key IS NOT NULL
    ON CONFLICT DO NOTHING`);
}
