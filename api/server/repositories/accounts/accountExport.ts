import type { OwnDive } from '@shotline/core/dives/types';
import sql, { type Sql } from 'sql-template-tag';
import type { Database, Queryable } from '../../lib/database.ts';
import { buildOtherUserId } from '../chat/conversationProjection.ts';
import { listOwnDives } from '../dives/diveReads.ts';
import { buildMemberSubquery, getAccount } from '../members.ts';
import { buildRecipientCondition } from '../notifications.ts';
import { buildPhotosSubquery } from '../photos.ts';
import { buildListedReviewCondition } from '../reviews/reviews.ts';

const DIVE_PAGE_SIZE = 1000;

/** The query of each list in the export. Columns are named, so that a new internal column is never exported. */
function buildListQueries(userId: string): Record<string, Sql> {
  return {
    following: sql`SELECT ${buildMemberSubquery(sql`followee_id`)} AS member, created_at FROM follows WHERE follower_id = ${userId}`,
    followers: sql`SELECT ${buildMemberSubquery(sql`follower_id`)} AS member, created_at FROM follows WHERE followee_id = ${userId}`,
    blocks: sql`SELECT ${buildMemberSubquery(sql`blocked_id`)} AS member, created_at FROM blocks WHERE blocker_id = ${userId}`,
    sessions: sql`SELECT created_at FROM sessions WHERE user_id = ${userId}`,
    photos: sql`SELECT storage_key, width, height, created_at FROM media WHERE owner_id = ${userId}`,
    receivedBuddyTags: sql`
      SELECT dive_id, ${buildMemberSubquery(sql`tagger_id`)} AS tagger, state, accepted_dive_id, created_at
      FROM buddy_tags WHERE tagged_user_id = ${userId}`,
    posts: sql`
      SELECT id, text, visibility, ${buildPhotosSubquery('post', sql`posts.id`)} AS photos, created_at
      FROM posts WHERE owner_id = ${userId}`,
    comments: sql`SELECT id, dive_id, post_id, text, created_at FROM comments WHERE author_id = ${userId}`,
    likes: sql`SELECT dive_id, post_id, created_at FROM likes WHERE user_id = ${userId}`,
    listings: sql`
      SELECT id, title, category, brand, condition, price_cents, currency, description, gear_attributes, lat, lng,
        country_code, locality, status, sold_at, ${buildPhotosSubquery('listing', sql`listings.id`)} AS photos, created_at
      FROM listings WHERE seller_id = ${userId}`,
    purchases: sql`SELECT id AS listing_id, status, sold_at, created_at FROM listings WHERE buyer_id = ${userId}`,
    savedListings: sql`SELECT listing_id, saved_at AS created_at FROM saved_listings WHERE user_id = ${userId}`,
    savedSearches: sql`SELECT id, filters, created_at FROM saved_searches WHERE user_id = ${userId}`,
    messages: sql`
      SELECT messages.id, messages.conversation_id, conversations.listing_id,
        ${buildMemberSubquery(buildOtherUserId(userId))} AS recipient,
        text, photo_key, offers.price_cents AS offer_price_cents, offers.currency AS offer_currency,
        offers.state AS offer_state, sent_at AS created_at
      FROM messages
      JOIN conversations ON conversations.id = messages.conversation_id
      LEFT JOIN offers ON offers.id = messages.offer_id
      WHERE messages.sender_id = ${userId} AND event IS NULL`,
    sites: sql`
      SELECT id, name, type, lat, lng, country_code, min_depth_m, max_depth_m, level, entry_type, description, hazards,
        vessel_name, year_sunk, length_m, merged_into_id, ${buildPhotosSubquery('site', sql`sites.id`)} AS photos, created_at
      FROM sites WHERE creator_id = ${userId}`,
    siteRevisions: sql`SELECT site_id, revision, action, content, created_at FROM site_revisions WHERE editor_id = ${userId}`,
    siteSuggestions: sql`
      SELECT id, site_id, field_changes, comment, state, reason, created_at FROM site_suggestions WHERE author_id = ${userId}`,
    businesses: sql`
      SELECT id, name, type, lat, lng, country_code, phone, website, hours,
        owner_id IS NOT DISTINCT FROM ${userId} AS is_owner, created_at
      FROM businesses WHERE creator_id = ${userId} OR owner_id = ${userId}`,
    businessClaims: sql`SELECT business_id, note, state, reason, created_at FROM business_claims WHERE user_id = ${userId}`,
    reviews: sql`
      SELECT id, target_type, target_id, stars, text, dive_date, reply, created_at FROM reviews WHERE author_id = ${userId}`,
    receivedReviews: sql`
      SELECT id, target_type, target_id, stars, text, reply, created_at FROM reviews
      WHERE (target_type, target_id) IN (
          SELECT 'pro', ${userId}::uuid UNION ALL SELECT 'business', id FROM businesses WHERE owner_id = ${userId})
        AND ${buildListedReviewCondition(userId)}`,
    proRequests: sql`
      SELECT role, cert_number, ${buildPhotosSubquery('pro_request', sql`pro_requests.id`)} AS photos, state, reason, created_at
      FROM pro_requests WHERE user_id = ${userId}`,
    reports: sql`SELECT target_type, target_id, reason, state, created_at FROM reports WHERE reporter_id = ${userId}`,
    notifications: sql`
      SELECT type, ${buildMemberSubquery(sql`actor_id`)} AS actor, target_type, target_id, details, read_at, created_at
      FROM notifications WHERE ${buildRecipientCondition(userId)}`,
  };
}

async function listAllDives(database: Queryable, userId: string): Promise<OwnDive[]> {
  const dives: OwnDive[] = [];
  let cursor: string | undefined;
  do {
    const page = await listOwnDives(database, userId, { cursor, limit: DIVE_PAGE_SIZE });
    dives.push(...page.items);
    cursor = page.nextCursor ?? undefined;
  } while (cursor);
  return dives;
}

/** All of the member's data, from one snapshot. */
export function exportAccount(database: Database, userId: string): Promise<Record<string, unknown>> {
  return database.runTransaction(async (transaction) => {
    await transaction.execute(sql`SET TRANSACTION ISOLATION LEVEL REPEATABLE READ, READ ONLY`);
    const accountExport: Record<string, unknown> = {
      exportedAt: new Date().toISOString(),
      account: await getAccount(transaction, userId),
      dives: await listAllDives(transaction, userId),
    };
    for (const [listName, query] of Object.entries(buildListQueries(userId)))
      accountExport[listName] = await transaction.queryRows(sql`${query} ORDER BY created_at`);
    return accountExport;
  });
}
