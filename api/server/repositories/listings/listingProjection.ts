import sql, { type Sql } from 'sql-template-tag';
import { buildMemberSubquery } from '../members.ts';
import { buildPhotosSubquery } from '../photos.ts';

/** `listings.buyer_id` for the seller and the buyer; NULL for any other viewer. */
export function buildVisibleBuyerId(viewerId: string): Sql {
  return sql`CASE WHEN ${viewerId}::uuid IN (listings.seller_id, listings.buyer_id) THEN listings.buyer_id END`;
}

/** The select list of a `Listing`, for a row named `listings`. */
export function buildListingColumns(viewerId: string): Sql {
  return sql`
    listings.id, listings.seller_id, ${buildMemberSubquery(sql`listings.seller_id`)} AS seller,
    listings.title, listings.category, listings.brand, listings.condition, listings.description, listings.gear_attributes,
    listings.price_cents, listings.previous_price_cents, listings.currency,
    listings.lat, listings.lng, listings.country_code, listings.locality,
    ${buildPhotosSubquery('listing', sql`listings.id`)} AS photos,
    listings.status, ${buildVisibleBuyerId(viewerId)} AS buyer_id, listings.sold_at,
    listings.hidden_at IS NOT NULL AS is_hidden, listings.created_at,
    EXISTS (SELECT FROM saved_listings WHERE listing_id = listings.id AND user_id = ${viewerId}) AS is_saved`;
}
