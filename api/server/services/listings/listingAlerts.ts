import type { Realtime, ServerContext } from '../../lib/context.ts';
import type { Transaction } from '../../lib/database.ts';
import { lockListing, type ListingState } from '../../repositories/listings/listingStatus.ts';
import { listSaverIds } from '../../repositories/listings/savedListings.ts';
import {
  insertSearchMatches,
  listMatchingUserIds,
  type ListingMatchEvent,
} from '../../repositories/listings/savedSearches.ts';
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

/** Locks the listing only when it has a match, and then matches it again under the lock. */
export async function notifySearchMatches(
  { database, realtime }: ServerContext,
  event: ListingMatchEvent,
): Promise<void> {
  if ((await listMatchingUserIds(database, event)).length === 0) return;
  await database.runTransaction(async (transaction) => {
    const [listing, matchingUserIds] = await Promise.all([
      lockListing(transaction, event.listingId),
      listMatchingUserIds(transaction, event),
    ]);
    if (listing?.status !== 'available') return;
    const userIds = await insertSearchMatches(transaction, listing.id, matchingUserIds);
    await notifyMembers(transaction, realtime, 'saved_search_match', listing, userIds);
  });
}
