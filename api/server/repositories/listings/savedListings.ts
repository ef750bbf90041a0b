import type { Page, PageQuery } from '@shotline/core/common/paging';
import type { Listing } from '@shotline/core/listings/types';
import sql from 'sql-template-tag';
import { buildPage, buildTimeCursorCondition } from '../../lib/cursor.ts';
import type { Queryable } from '../../lib/database.ts';
import { buildListingAccessCondition } from './listingAccess.ts';
import { buildListingColumns } from './listingProjection.ts';

/** Returns false when the listing is not visible to `userId`. */
export async function insertSavedListing(database: Queryable, userId: string, listingId: string): Promise<boolean> {
  const rowCount = await database.execute(sql`
    INSERT INTO saved_listings (user_id, listing_id)
    SELECT ${userId}, id FROM listings
    WHERE id = ${listingId} AND ${buildListingAccessCondition(userId, 'listings')} FOR KEY SHARE
    ON CONFLICT (listing_id, user_id) DO UPDATE SET saved_at = saved_listings.saved_at`);
  return rowCount > 0;
}

export async function deleteSavedListing(database: Queryable, userId: string, listingId: string): Promise<void> {
  await database.execute(sql`DELETE FROM saved_listings WHERE user_id = ${userId} AND listing_id = ${listingId}`);
}

export async function listSavedListings(
  database: Queryable,
  userId: string,
  { cursor, limit }: PageQuery,
): Promise<Page<Listing>> {
  const rows = await database.queryRows<Listing & { savedAt: string }>(sql`
    SELECT ${buildListingColumns(userId)}, saved.saved_at
    FROM saved_listings saved JOIN listings ON listings.id = saved.listing_id
    WHERE saved.user_id = ${userId} AND ${buildListingAccessCondition(userId, 'listings')}
      AND ${buildTimeCursorCondition(cursor, sql`saved.saved_at`, sql`saved.listing_id`)}
    ORDER BY saved.saved_at DESC, saved.listing_id DESC LIMIT ${limit + 1}`);
  return buildPage(rows, limit, (row) => [row.savedAt, row.id]);
}

/** Ids of the members who saved the listing and may still see it. */
export async function listSaverIds(database: Queryable, listingId: string): Promise<string[]> {
  const rows = await database.queryRows<{ userId: string }>(sql`
    SELECT saved.user_id FROM saved_listings saved JOIN listings ON listings.id = saved.listing_id
    WHERE saved.listing_id = ${listingId} AND ${buildListingAccessCondition(sql`saved.user_id`, 'listings')}
    ORDER BY saved.user_id`);
  return rows.map((row) => row.userId);
}
