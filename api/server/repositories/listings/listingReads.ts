import type { Page } from '@shotline/core/common/paging';
import type { SellerListingQuery } from '@shotline/core/listings/schemas';
import type { Listing, ListingDetail, ListingWithChatCounts } from '@shotline/core/listings/types';
import sql, { type Sql } from 'sql-template-tag';
import { buildPage, buildTimeCursorCondition } from '../../lib/cursor.ts';
import type { Queryable } from '../../lib/database.ts';
import { buildListingChatCountSubquery, buildListingUnreadCountSubquery } from '../chat/listingThreads.ts';
import { buildSharedDiveCountSubquery } from '../dives/diveCounts.ts';
import { buildMemberSubquery } from '../members.ts';
import { buildListingAccessCondition } from './listingAccess.ts';
import { buildListingColumns, buildVisibleBuyerId } from './listingProjection.ts';

function buildChatCountColumns(viewerId: string): Sql {
  const isSeller = sql`listings.seller_id = ${viewerId}`;
  return sql`
    CASE WHEN ${isSeller} THEN ${buildListingChatCountSubquery(sql`listings.id`)} ELSE 0 END AS chat_count,
    CASE WHEN ${isSeller} THEN ${buildListingUnreadCountSubquery(sql`listings.id`)} ELSE 0 END AS unread_count`;
}

function buildListingStatement(columns: Sql, viewerId: string, listingId: string): Sql {
  return sql`SELECT ${columns} FROM listings WHERE id = ${listingId} AND ${buildListingAccessCondition(viewerId, 'listings')}`;
}

export function getOwnListing(database: Queryable, sellerId: string, listingId: string): Promise<Listing> {
  return database.queryRow(buildListingStatement(buildListingColumns(sellerId), sellerId, listingId));
}

export async function isListingVisible(database: Queryable, viewerId: string, listingId: string): Promise<boolean> {
  return (await database.queryOptionalRow(buildListingStatement(sql`id`, viewerId, listingId))) !== undefined;
}

export function findListingDetail(
  database: Queryable,
  viewerId: string,
  listingId: string,
): Promise<ListingDetail | undefined> {
  const sellerId = sql`listings.seller_id`;
  const columns = sql`
    ${buildListingColumns(viewerId)}, ${buildChatCountColumns(viewerId)},
    ${buildMemberSubquery(buildVisibleBuyerId(viewerId))} AS buyer,
    json_build_object(
      'memberSince', (SELECT format_timestamp(created_at) FROM users WHERE users.id = ${sellerId}),
      'sharedDiveCount', ${buildSharedDiveCountSubquery(viewerId, sellerId)}) AS seller_profile`;
  return database.queryOptionalRow(buildListingStatement(columns, viewerId, listingId));
}

export async function listSellerListings(
  database: Queryable,
  viewerId: string,
  sellerId: string,
  { status, cursor, limit }: SellerListingQuery,
): Promise<Page<ListingWithChatCounts>> {
  const rows = await database.queryRows<ListingWithChatCounts>(sql`
    SELECT ${buildListingColumns(viewerId)}, ${buildChatCountColumns(viewerId)} FROM listings
    WHERE seller_id = ${sellerId} AND ${status ? sql`status = ${status}` : sql`TRUE`}
      AND ${buildListingAccessCondition(viewerId, 'listings')}
      AND ${buildTimeCursorCondition(cursor, sql`created_at`, sql`id`)}
    ORDER BY created_at DESC, id DESC LIMIT ${limit + 1}`);
  return buildPage(rows, limit, (row) => [row.createdAt, row.id]);
}
