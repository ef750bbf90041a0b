import { MAX_PAGE_SIZE } from '@shotline/core/common/limits';
import type { Page } from '@shotline/core/common/paging';
import { uuidSchema } from '@shotline/core/common/schemas';
import { getOrigin } from '@shotline/core/geo/clusters';
import type { ListingQuery } from '@shotline/core/listings/schemas';
import type { Listing } from '@shotline/core/listings/types';
import { priceCentsSchema } from '@shotline/core/money/money';
import sql, { empty, join, raw, type Sql } from 'sql-template-tag';
import { tuple } from 'yup';
import { buildPage, buildTimeCursorCondition, decodeCursor } from '../../lib/cursor.ts';
import type { Queryable } from '../../lib/database.ts';
import { buildDistanceKm, buildRadiusCondition, listNearest } from '../geo.ts';
import { buildTextSearchCondition } from '../textSearch.ts';
import { buildListingAccessCondition } from './listingAccess.ts';
import { buildColumnFilterCondition } from './listingFilters.ts';
import { buildListingColumns } from './listingProjection.ts';

/** A condition is frequent when it holds for FREQUENT_MATCH_COUNT of the newest SAMPLE_ROW_COUNT listings. */
const SAMPLE_ROW_COUNT = raw('1000');
const FREQUENT_MATCH_COUNT = 4;

/** With this constant as an inner LIMIT, PostgreSQL keeps one generic plan instead of planning each request. */
const MAX_ROW_COUNT = raw(String(MAX_PAGE_SIZE + 1));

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

async function isFrequentMatch(database: Queryable, condition: Sql): Promise<boolean> {
  const rows = await database.queryRows(sql`
    SELECT FROM (SELECT * FROM listings ORDER BY created_at DESC LIMIT ${SAMPLE_ROW_COUNT}) listings
    WHERE ${condition} LIMIT ${FREQUENT_MATCH_COUNT}`);
  return rows.length === FREQUENT_MATCH_COUNT;
}

/**
 * A generic plan cannot estimate how many rows a text, radius or price range matches, so those are sampled first.
 * A frequent match fills a page early in sort order; a rare one is cheaper to read from its own index and sort.
 */
async function buildSearchCondition(
  database: Queryable,
  query: ListingQuery,
): Promise<{ condition: Sql; isRare: boolean }> {
  const { q, radiusKm, minPriceCents, maxPriceCents, sort = 'newest', ...otherFilters } = query;
  const origin = getOrigin(query);
  const conditions = [buildColumnFilterCondition(otherFilters)];
  const sampledConditions = q?.trim() ? [await buildTextSearchCondition(database, 'listings', q)] : [];
  if (origin && radiusKm !== undefined) {
    (sort === 'distance' ? conditions : sampledConditions).push(buildRadiusCondition('listings', origin, radiusKm));
  }
  if ((minPriceCents ?? maxPriceCents) !== undefined) {
    const priceCondition = buildColumnFilterCondition({ currency: query.currency, minPriceCents, maxPriceCents });
    (sort.startsWith('price') ? conditions : sampledConditions).push(priceCondition);
  }
  if (sampledConditions.length === 0) return { condition: join(conditions, ' AND '), isRare: false };

  const sampledCondition = join(sampledConditions, ' AND ');
  const isRare = !(await isFrequentMatch(database, sampledCondition));
  // coalesce hides the condition's index and row estimate from the planner.
  conditions.push(isRare ? sampledCondition : sql`coalesce(${sampledCondition}, FALSE)`);
  return { condition: join(conditions, ' AND '), isRare };
}

/** True when the index on `condition` competes with another. Only the value's frequency tells which is better. */
function needsCustomPlan({ condition, sort = 'newest', category, countryCode }: ListingQuery): boolean {
  return condition !== undefined && (sort !== 'newest' || (category ?? countryCode) !== undefined);
}

export async function searchListings(
  database: Queryable,
  viewerId: string,
  query: ListingQuery,
): Promise<Page<Listing>> {
  const { sort, cursor, limit } = query;
  const origin = getOrigin(query);
  const columns = origin
    ? sql`${buildListingColumns(viewerId)}, ${buildDistanceKm('listings', origin)} AS distance_km`
    : buildListingColumns(viewerId);
  const accessCondition = buildListingAccessCondition(viewerId, 'listings');
  const { condition, isRare } = await buildSearchCondition(database, query);
  const options = { usesCustomPlan: needsCustomPlan(query) };

  if (origin && sort === 'distance') {
    const visibleCondition = sql`${condition} AND ${accessCondition}`;
    return listNearest(
      database,
      { table: 'listings', columns, condition: visibleCondition, origin, cursor, limit },
      options,
    );
  }

  const { orderBy, cursorCondition, getCursorValues } = getKeysetOrder(query);
  // OFFSET 0 keeps the planner from scanning the sort's index for a rare match.
  const matches = sql`SELECT * FROM listings WHERE ${condition} AND ${cursorCondition} ${isRare ? sql`OFFSET 0` : empty}`;
  const statement = sql`
    SELECT ${columns}
    FROM (SELECT * FROM (${matches}) listings WHERE ${accessCondition} ORDER BY ${orderBy} LIMIT ${MAX_ROW_COUNT}) listings
    ORDER BY ${orderBy} LIMIT ${limit + 1}`;
  return buildPage(await database.queryRows<Listing>(statement, options), limit, getCursorValues);
}
