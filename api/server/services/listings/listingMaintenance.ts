import type { Realtime } from '../../lib/context.ts';
import type { Transaction } from '../../lib/database.ts';
import { lockListing, updateListingStatus, type ListingState } from '../../repositories/listings/listingStatus.ts';
import {
  listMemberListingIds,
  markListingRemoved,
  updateListingHidden,
} from '../../repositories/listings/listingWrites.ts';
import { replacePhotos } from '../../repositories/photos.ts';
import { announceListingChange } from '../chat/listingEvents.ts';

/** `listing` is the locked row's state. */
export async function removeListing(
  transaction: Transaction,
  realtime: Realtime,
  listing: ListingState,
): Promise<void> {
  await markListingRemoved(transaction, listing.id);
  await announceListingChange(transaction, realtime, listing.id, listing);
  await replacePhotos(transaction, { type: 'listing', id: listing.id }, []);
}

/** Before an account deletion: removes the member's listings and releases those reserved for the member. */
export async function releaseMemberListings(
  transaction: Transaction,
  realtime: Realtime,
  userId: string,
): Promise<void> {
  for (const listingId of await listMemberListingIds(transaction, userId)) {
    const listing = await lockListing(transaction, listingId);
    if (listing?.sellerId === userId) {
      await removeListing(transaction, realtime, listing);
    } else if (listing?.buyerId === userId && listing.status === 'reserved') {
      await updateListingStatus(transaction, listingId, 'available');
      await announceListingChange(transaction, realtime, listingId, listing);
    }
  }
}

/** A hidden listing is visible only to its seller. */
export async function setListingHidden(
  transaction: Transaction,
  realtime: Realtime,
  listingId: string,
  isHidden: boolean,
): Promise<void> {
  const listing = await lockListing(transaction, listingId);
  if (!listing) return;
  await updateListingHidden(transaction, listingId, isHidden);
  await announceListingChange(transaction, realtime, listingId, listing);
}
