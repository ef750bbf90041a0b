import type { Page, PageQuery } from '@shotline/core/common/paging';
import { getDistanceKm } from '@shotline/core/geo/coordinates';
import type { Coordinates } from '@shotline/core/geo/types';
import type { ListingFilters, SavedSearch } from '@shotline/core/listings/schemas';
import sql, { type Sql } from 'sql-template-tag';
import { buildPage, buildTimeCursorCondition } from '../../lib/cursor.ts';
import type { Queryable } from '../../lib/database.ts';
import { enqueueJob } from '../jobQueue.ts';
import { buildListingAccessCondition } from './listingAccess.ts';
import { buildStoredFilterCondition } from './listingFilters.ts';

/** A change that can make a listing a new match. The optional fields qualify a listing that is older than the search. */
export interface ListingMatchEvent {
  listingId: string;
  isRelisted?: boolean;
  previousPriceCents?: number;
}

/** Returns undefined when `searchId` belongs to another member. */
export function upsertSavedSearch(
  database: Queryable,
  userId: string,
  searchId: string,
  filters: ListingFilters,
): Promise<SavedSearch | undefined> {
  return database.queryOptionalRow(sql`
    INSERT INTO saved_searches (id, user_id, filters)
    VALUES (${searchId}, ${userId}, ${JSON.stringify(filters)})
    ON CONFLICT (id) DO UPDATE SET filters = excluded.filters WHERE saved_searches.user_id = excluded.user_id
    RETURNING id, filters, created_at`);
}

export async function countSavedSearches(database: Queryable, userId: string): Promise<number> {
  const row = await database.queryRow<{ searchCount: number }>(
    sql`SELECT count(*) AS search_count FROM saved_searches WHERE user_id = ${userId}`,
  );
  return row.searchCount;
}

export async function deleteSavedSearch(database: Queryable, userId: string, searchId: string): Promise<void> {
  await database.execute(sql`DELETE FROM saved_searches WHERE id = ${searchId} AND user_id = ${userId}`);
}

export async function listSavedSearches(
  database: Queryable,
  userId: string,
  { cursor, limit }: PageQuery,
): Promise<Page<SavedSearch>> {
  const rows = await database.queryRows<SavedSearch>(sql`
    SELECT id, filters, created_at FROM saved_searches
    WHERE user_id = ${userId} AND ${buildTimeCursorCondition(cursor, sql`created_at`, sql`id`)}
    ORDER BY created_at DESC, id DESC LIMIT ${limit + 1}`);
  return buildPage(rows, limit, (row) => [row.createdAt, row.id]);
}

function isWithinRadius({ lat, lng, radiusKm }: ListingFilters, position: Coordinates): boolean {
  return lat == null || lng == null || radiusKm == null || getDistanceKm({ lat, lng }, position) <= radiusKm;
}

/** The saved searches that the listing matches apart from their radius, of members not notified of it before. */
function buildCandidateQuery({ listingId, isRelisted = false, previousPriceCents }: ListingMatchEvent): Sql {
  return sql`
    SELECT search.user_id, search.filters, listings.lat, listings.lng
    FROM listings, list_candidate_searches(listings) search
    WHERE listings.id = ${listingId} AND search.user_id <> listings.seller_id
      AND (listings.created_at >= search.created_at OR ${isRelisted}
        OR ${previousPriceCents} > (search.filters ->> 'maxPriceCents')::bigint)
      AND ${buildStoredFilterCondition(sql`search.filters`)}
      AND (search.filters ->> 'q' IS NULL OR listings.search_vector @@ build_search_query('listings', search.filters ->> 'q'))
      AND ${buildListingAccessCondition(sql`search.user_id`, 'listings')}
      AND search.user_id <> ALL(ARRAY(SELECT user_id FROM saved_search_matches WHERE listing_id = ${listingId}))`;
}

/** Queues notify_search_matches unless no saved search can match, because a job costs more than this check. */
export function enqueueSearchAlerts(database: Queryable, event: ListingMatchEvent): Promise<void> {
  return enqueueJob(database, 'notify_search_matches', event, {
    condition: sql`EXISTS (${buildCandidateQuery(event)})`,
  });
}

/** Records the members with a saved search that the listing matches, and returns those not recorded before. */
export async function insertSearchMatches(database: Queryable, event: ListingMatchEvent): Promise<string[]> {
  const candidates = await database.queryRows<Coordinates & { userId: string; filters: ListingFilters }>(
    buildCandidateQuery(event),
  );
  const userIds = candidates.filter((row) => isWithinRadius(row.filters, row)).map((row) => row.userId);
  if (userIds.length === 0) return [];
  const rows = await database.queryRows<{ userId: string }>(sql`
    INSERT INTO saved_search_matches (listing_id, user_id) SELECT ${event.listingId}, unnest(${userIds}::uuid[])
    ON CONFLICT DO NOTHING RETURNING user_id`);
  return rows.map((row) => row.userId);
}
