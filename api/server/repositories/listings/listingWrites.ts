import type { ListingInput } from '@shotline/core/listings/schemas';
import sql, { type Sql } from 'sql-template-tag';
import type { Queryable } from '../../lib/database.ts';
import { buildHiddenAssignment } from '../../lib/sqlFragments.ts';

const INPUT_COLUMNS = sql`title, category, brand, condition, price_cents, currency, description, gear_attributes,
  lat, lng, country_code, locality`;

function buildInputValues(input: ListingInput): Sql {
  return sql`${input.title.trim()}, ${input.category}, ${input.brand?.trim() || null}, ${input.condition},
    ${input.priceCents}, ${input.currency}, ${input.description?.trim() ?? ''},
    jsonb_strip_nulls(${JSON.stringify(input.gearAttributes ?? {})}),
    ${input.lat}, ${input.lng}, ${input.countryCode}, ${input.locality?.trim() || null}`;
}

/** Violates listings_pkey when `listingId` exists. */
export async function insertListing(
  database: Queryable,
  sellerId: string,
  listingId: string,
  input: ListingInput,
): Promise<void> {
  await database.execute(sql`
    INSERT INTO listings (id, seller_id, ${INPUT_COLUMNS}) VALUES (${listingId}, ${sellerId}, ${buildInputValues(input)})`);
}

/** A price drop records the earlier price; a rise or a change of currency clears it. */
export async function updateListing(database: Queryable, listingId: string, input: ListingInput): Promise<void> {
  await database.execute(sql`
    UPDATE listings SET (${INPUT_COLUMNS}) = (${buildInputValues(input)}),
      previous_price_cents = CASE
        WHEN currency <> ${input.currency} OR price_cents < ${input.priceCents} THEN NULL
        WHEN price_cents > ${input.priceCents} THEN price_cents
        ELSE previous_price_cents END
    WHERE id = ${listingId}`);
}

/** Leaves a tombstone with the title and price that the listing's conversations show. */
export async function markListingRemoved(database: Queryable, listingId: string): Promise<void> {
  await database.execute(sql`
    WITH deleted_saves AS (DELETE FROM saved_listings WHERE listing_id = ${listingId}),
      deleted_matches AS (DELETE FROM saved_search_matches WHERE listing_id = ${listingId})
    UPDATE listings SET status = 'removed', buyer_id = NULL, sold_at = NULL, brand = NULL, description = '',
      gear_attributes = '{}', lat = 0, lng = 0, locality = NULL
    WHERE id = ${listingId}`);
}

export async function updateListingHidden(database: Queryable, listingId: string, isHidden: boolean): Promise<void> {
  await database.execute(sql`UPDATE listings SET ${buildHiddenAssignment(isHidden)} WHERE id = ${listingId}`);
}

/** Ids, in lock order, of the listings that `userId` sells or has reserved. */
export async function listMemberListingIds(database: Queryable, userId: string): Promise<string[]> {
  const rows = await database.queryRows<{ id: string }>(sql`
    SELECT id FROM listings
    WHERE (seller_id = ${userId} AND status <> 'removed') OR (buyer_id = ${userId} AND status = 'reserved')
    ORDER BY id`);
  return rows.map((row) => row.id);
}
