import type { Realtime } from '../../lib/context.ts';
import type { Transaction } from '../../lib/database.ts';
import { lockListing, type ListingState } from '../../repositories/listings/listingStatus.ts';
import { listSaverIds } from '../../repositories/listings/savedListings.ts';
import { insertSearchMatches, type ListingMatchEvent } from '../../repositories/listings/savedSearches.ts';
import { sendNotification } from '../notifications.ts';

export interface PriceDropEvent {
  listingId: string;
  priceCents: number;
  currency: string;
}

async function notifyMembers(
  transaction: Transaction,
  realtime: Realtime,
  type: 'price_drop' | 'saved_search_match',
  { id, sellerId, title, priceCents, currency }: ListingState,
  userIds: string[],
): Promise<void> {
  for (const userId of userIds) {
    await sendNotification(transaction, realtime, {
      userId,
      type,
      actorId: sellerId,
      targetType: 'listing',
      targetId: id,
      groupKey: `${type}:${id}`,
      details: { title, priceCents, currency },
    });
  }
}

/** Does nothing when the listing was sold or its price changed again since `event`. */
export async function notifyPriceDrop(
  transaction: Transaction,
  realtime: Realtime,
  event: PriceDropEvent,
): Promise<void> {
  const listing = await lockListing(transaction, event.listingId);
  if (listing?.priceCents !== event.priceCents || listing.currency !== event.currency || listing.status === 'sold')
    return;
  await notifyMembers(transaction, realtime, 'price_drop', listing, await listSaverIds(transaction, listing.id));
}

export async function notifySearchMatches(
  transaction: Transaction,
  realtime: Realtime,
  event: ListingMatchEvent,
): Promise<void> {
  const listing = await lockListing(transaction, event.listingId);
  if (listing?.status !== 'available') return;
  await notifyMembers(
    transaction,
    realtime,
    'saved_search_match',
    listing,
    await insertSearchMatches(transaction, event),
  );
}
