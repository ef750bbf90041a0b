import type { ListingInput, ListingStatusInput } from '@shotline/core/listings/schemas';
import type { Listing } from '@shotline/core/listings/types';
import { ApiError, createForbiddenError, createNotFoundError, createValidationError } from '../../lib/apiError.ts';
import type { Realtime, ServerContext } from '../../lib/context.ts';
import type { Transaction } from '../../lib/database.ts';
import { isUniqueViolation } from '../../lib/databaseErrors.ts';
import { enqueueJob } from '../../repositories/jobQueue.ts';
import { getOwnListing, isListingVisible } from '../../repositories/listings/listingReads.ts';
import { lockListing, updateListingStatus, type ListingState } from '../../repositories/listings/listingStatus.ts';
import { insertListing, updateListing } from '../../repositories/listings/listingWrites.ts';
import { enqueueSearchAlerts } from '../../repositories/listings/savedSearches.ts';
import { lockUsers } from '../../repositories/members.ts';
import { isBlockedPair } from '../../repositories/visibility.ts';
import { announceListingChange } from '../chat/listingEvents.ts';
import { attachPhotos } from '../media.ts';
import { removeListing } from './listingMaintenance.ts';

/** Locks a listing of `sellerId`, removed or not. Another member's listing is 403 when visible, otherwise 404. */
async function lockOptionalOwnListing(
  transaction: Transaction,
  sellerId: string,
  listingId: string,
): Promise<ListingState | undefined> {
  const listing = await lockListing(transaction, listingId);
  if (!listing || listing.sellerId === sellerId) return listing;
  throw (await isListingVisible(transaction, sellerId, listingId))
    ? createForbiddenError(`Listing ${listingId} belongs to another member`)
    : createNotFoundError('Listing', listingId);
}

async function lockOwnListing(transaction: Transaction, sellerId: string, listingId: string): Promise<ListingState> {
  const listing = await lockOptionalOwnListing(transaction, sellerId, listingId);
  if (!listing) throw createNotFoundError('Listing', listingId);
  return listing;
}

async function editListing(
  transaction: Transaction,
  realtime: Realtime,
  previous: ListingState,
  input: ListingInput,
): Promise<void> {
  const listingId = previous.id;
  const { priceCents, currency } = input;
  if (previous.status === 'removed') throw new ApiError(409, 'listing_removed', `Listing ${listingId} was deleted`);
  await attachPhotos(transaction, previous.sellerId, { type: 'listing', id: listingId }, input.photoKeys);
  await updateListing(transaction, listingId, input);
  await announceListingChange(transaction, realtime, listingId, previous);

  const isPriceDrop = currency === previous.currency && priceCents < previous.priceCents;
  if (isPriceDrop) await enqueueJob(transaction, 'notify_price_drop', { listingId, priceCents, currency });
  const previousPriceCents = isPriceDrop ? previous.priceCents : undefined;
  await enqueueSearchAlerts(transaction, { listingId, previousPriceCents });
}

/** Creates the listing, or replaces its fields and keeps its status. */
export async function saveListing(
  { database, realtime }: ServerContext,
  sellerId: string,
  listingId: string,
  input: ListingInput,
): Promise<Listing> {
  async function storeListing(transaction: Transaction): Promise<Listing> {
    const previous = await lockOptionalOwnListing(transaction, sellerId, listingId);
    if (previous) {
      await editListing(transaction, realtime, previous, input);
    } else {
      transaction.deferWrite(insertListing(transaction, sellerId, listingId, input));
      transaction.deferWrite(attachPhotos(transaction, sellerId, { type: 'listing', id: listingId }, input.photoKeys));
      transaction.deferWrite(enqueueSearchAlerts(transaction, { listingId }));
    }
    return transaction.commitWithRead(getOwnListing(transaction, sellerId, listingId));
  }

  try {
    return await database.runTransaction(storeListing, { startsWithLocks: true });
  } catch (error) {
    // A concurrent request created the listing, so the second attempt finds and locks it.
    if (isUniqueViolation(error, 'listings_pkey')) return database.runTransaction(storeListing);
    throw error;
  }
}

/** An omitted `buyerId` keeps the current buyer; null or the status available clears it. */
async function resolveBuyerId(
  transaction: Transaction,
  listing: ListingState,
  { status, buyerId = listing.buyerId }: ListingStatusInput,
): Promise<string | null> {
  if (status === 'available' || buyerId === null) return null;
  if (buyerId === listing.buyerId) return buyerId;
  if (buyerId === listing.sellerId || (await lockUsers(transaction, [buyerId])).length === 0) {
    throw createValidationError({ buyerId: { code: 'invalid' } });
  }
  if (await isBlockedPair(transaction, listing.sellerId, buyerId)) {
    throw createForbiddenError(`A block separates the seller and buyerId ${buyerId}`);
  }
  return buyerId;
}

export function changeListingStatus(
  { database, realtime }: ServerContext,
  sellerId: string,
  listingId: string,
  input: ListingStatusInput,
): Promise<Listing> {
  return database.runTransaction(async (transaction) => {
    const previous = await lockOwnListing(transaction, sellerId, listingId);
    if (previous.status === 'removed') throw createNotFoundError('Listing', listingId);
    const { status } = input;
    const buyerId = await resolveBuyerId(transaction, previous, input);
    // A buyer can accept a counter-offer at any moment; a seller's stale screen must not replace that reservation.
    if (status === 'reserved' && previous.status === 'reserved' && previous.buyerId && previous.buyerId !== buyerId) {
      throw new ApiError(409, 'listing_already_reserved', `Listing ${listingId} is reserved for another buyer`);
    }
    if (status !== previous.status || buyerId !== previous.buyerId) {
      await updateListingStatus(transaction, listingId, status, buyerId);
      await announceListingChange(transaction, realtime, listingId, previous);
      if (status === 'available') {
        await enqueueSearchAlerts(transaction, { listingId, isRelisted: previous.status === 'sold' });
      }
    }
    return getOwnListing(transaction, sellerId, listingId);
  });
}

export function deleteListing(
  { database, realtime }: ServerContext,
  sellerId: string,
  listingId: string,
): Promise<void> {
  return database.runTransaction(async (transaction) => {
    const listing = await lockOwnListing(transaction, sellerId, listingId);
    if (listing.status !== 'removed') await removeListing(transaction, realtime, listing);
  });
}
