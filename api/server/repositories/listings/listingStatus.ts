import type { ListingStatus } from '@shotline/core/listings/types';
import sql from 'sql-template-tag';
import type { Queryable } from '../../lib/database.ts';
import { buildNotHiddenCondition } from './listingAccess.ts';

export interface ListingState {
  id: string;
  sellerId: string;
  title: string;
  status: ListingStatus;
  priceCents: number;
  currency: string;
  buyerId: string | null;
  isHidden: boolean;
}

/** Locks the row until the transaction ends, without an access check. Lock a listing before its conversations. */
export function lockListing(transaction: Queryable, listingId: string): Promise<ListingState | undefined> {
  return transaction.queryOptionalRow(sql`
    SELECT id, seller_id, title, status, price_cents, currency, buyer_id, NOT (${buildNotHiddenCondition('listings')}) AS is_hidden
    FROM listings WHERE id = ${listingId} FOR NO KEY UPDATE`);
}

/** Sets the status and the buyer. `sold_at` is set by the first change to sold and cleared by any other status. */
export async function updateListingStatus(
  transaction: Queryable,
  listingId: string,
  status: ListingStatus,
  buyerId: string | null = null,
): Promise<void> {
  await transaction.execute(sql`
    UPDATE listings SET status = ${status}, buyer_id = ${buyerId},
      sold_at = CASE WHEN ${status === 'sold'} THEN coalesce(sold_at, now()) END
    WHERE id = ${listingId}`);
}
