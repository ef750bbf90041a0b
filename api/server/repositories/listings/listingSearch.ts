import { MAX_PAGE_SIZE } from '@shotline/core/common/limits';
import type { Page } from '@shotline/core/common/paging';
import { uuidSchema } from '@shotline/core/common/schemas';
import { getOrigin } from '@shotline/core/geo/clusters';
import type { ListingQuery } from '@shotline/core/listings/schemas';
import type { Listing } from '@shotline/core/listings/types';
import { priceCentsSchema } from '@shotline/core/money/money';
import sql, { raw, type Sql } from 'sql-template-tag';
import { tuple } from 'yup';
import { buildPage, buildTimeCursorCondition, decodeCursor } from '../../lib/cursor.ts';
import type { Queryable } from '../../lib/database.ts';
import { buildDistanceKm, buildRadiusCondition, listNearest } from '../geo.ts';
import { buildTextSearchCondition } from '../textSearch.ts';
import { buildListingAccessCondition } from './listingAccess.ts';
import { buildColumnFilterCondition } from './listingFilters.ts';
import { buildListingColumns } from './listingProjection.ts';

/** Rows read in sort order before a text or radius search switches to its own index. */
const PROBE_ROW_COUNT = 1500;

const priceCursorSchema = tuple([priceCentsSchema.required(), uuidSchema.required()]).required();

interface KeysetOrder {
  orderBy: Sql;
  cursorCondition: Sql;
  getCursorValues(listing: Listing): (string | number)[];
}

function getKeysetOrder({ sort, cursor }: ListingQuery): KeysetOrder {
  if (sort !== 'price_asc' && sort !== 'price_desc') {
    return {
      orderBy: sql`listings.created_at DESC, listings.id DESC`,
      cursorCondition: buildTimeCursorCondition(cursor, sql`listings.created_at`, sql`listings.id`),
      getCursorValues: (listing) => [listing.createdAt, listing.id],
    };
  }
  const [direction, operator] = sort === 'price_asc' ? [sql`ASC`, sql`>`] : [sql`DESC`, sql`<`];
  const after = cursor === undefined ? null : decodeCursor(cursor, priceCursorSchema);
  return {
    orderBy: sql`listings.price_cents ${direction}, listings.id ${direction}`,
    cursorCondition: after
      ? sql`(listings.price_cents, listings.id) ${operator} (${after[0]}::bigint, ${after[1]}::uuid)`
      : sql`TRUE`,
    getCursorValues: (listing) => [listing.priceCents, listing.id],
  };
}

export async function searchListings(
  database: Queryable,
  viewerId: string,
  query: ListingQuery,
): Promise<Page<Listing>> {
  const { q, radiusKm, sort, cursor, limit } = query;
  const origin = getOrigin(query);
  const columns = origin
    ? sql`${buildListingColumns(viewerId)}, ${buildDistanceKm('listings', origin)} AS distance_km`
    : buildListingColumns(viewerId);
  const accessCondition = buildListingAccessCondition(viewerId, 'listings');
  const filterCondition = buildColumnFilterCondition(query);
  const matchCondition = sql`${await buildTextSearchCondition(database, 'listings', q)}
    AND ${origin && radiusKm != null ? buildRadiusCondition('listings', origin, radiusKm) : sql`TRUE`}`;

  if (origin && sort === 'distance') {
    const condition = sql`${filterCondition} AND ${matchCondition} AND ${accessCondition}`;
    return listNearest(database, { table: 'listings', columns, condition, origin, cursor, limit });
  }

  const { orderBy, cursorCondition, getCursorValues } = getKeysetOrder(query);
  const filteredRows = sql`SELECT * FROM listings WHERE ${filterCondition} AND ${cursorCondition}`;

  // The constant inner LIMIT lets PostgreSQL keep one generic plan instead of planning each request.
  async function readPage(source: Sql, condition: Sql): Promise<Page<Listing>> {
    const rows = await database.queryRows<Listing>(sql`
      SELECT ${columns} FROM (
        SELECT * FROM (${source}) listings WHERE ${condition}
        ORDER BY ${orderBy} LIMIT ${raw(String(MAX_PAGE_SIZE + 1))}
      ) listings
      ORDER BY ${orderBy} LIMIT ${limit + 1}`);
    return buildPage(rows, limit, getCursorValues);
  }

  if (!q?.trim() && radiusKm == null) return readPage(filteredRows, accessCondition);

  // A generic plan cannot tell a frequent match from a rare one. A frequent match fills the page from the first rows
  // in sort order; a rare match is cheap to read in full and sort, which OFFSET 0 enforces.
  const probedPage = await readPage(
    sql`${filteredRows} ORDER BY ${orderBy} LIMIT ${raw(String(PROBE_ROW_COUNT))}`,
    sql`${matchCondition} AND ${accessCondition}`,
  );
  if (probedPage.nextCursor !== null) return probedPage;
  return readPage(sql`${filteredRows} AND ${matchCondition} OFFSET 0`, accessCondition);
}
