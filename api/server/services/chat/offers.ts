import type { OfferInput } from '@shotline/core/chat/schemas';
import type { Offer, OfferAction } from '@shotline/core/chat/types';
import { ApiError, createForbiddenError, createNotFoundError } from '../../lib/apiError.ts';
import type { ServerContext } from '../../lib/context.ts';
import type { Queryable } from '../../lib/database.ts';
import { findMembership, lockMembership } from '../../repositories/chat/conversations.ts';
import { findOffer, insertOffer } from '../../repositories/chat/offers.ts';
import { lockListing, updateListingStatus, type ListingState } from '../../repositories/listings/listingStatus.ts';
import { announceListingChange } from './listingEvents.ts';
import { assertWritable, type WritableMembership } from './membership.ts';
import { appendMessage, closeOpenOffers } from './messageDelivery.ts';

const STATES_BY_ACTION = { accept: 'accepted', decline: 'declined', withdraw: 'withdrawn' } as const;

/** Locks the listing, then the conversation. The listing's lock serializes the offers of all its conversations. */
async function lockNegotiation(
  transaction: Queryable,
  viewerId: string,
  conversationId: string,
): Promise<{ membership: WritableMembership; listing: ListingState | undefined }> {
  const listingId = (await findMembership(transaction, viewerId, conversationId))?.listingId;
  const listing = listingId ? await lockListing(transaction, listingId) : undefined;
  const membership = await lockMembership(transaction, viewerId, conversationId);
  assertWritable(membership, conversationId);
  return { membership, listing };
}

function assertAvailable(listing: ListingState | undefined): asserts listing is ListingState {
  if (listing?.status !== 'available' || listing.isHidden)
    throw new ApiError(409, 'listing_not_available', 'The conversation has no listing with status available');
}

function createIdConflictError(offerId: string): ApiError {
  return new ApiError(409, 'offer_id_conflict', `Offer id ${offerId} is in use with other values`);
}

/** Makes an offer in place of the conversation's open one. A replay returns the offer in its current state. */
export function makeOffer(
  { database, realtime }: ServerContext,
  { id, conversationId, senderId }: Pick<Offer, 'id' | 'conversationId' | 'senderId'>,
  { priceCents, currency }: OfferInput,
): Promise<Offer> {
  return database.runTransaction(async (transaction) => {
    const { listing } = await lockNegotiation(transaction, senderId, conversationId);
    const storedOffer = await findOffer(transaction, id);
    if (storedOffer) {
      // The price of an id never changes, so an accept cannot apply to a price that the member did not see.
      const isReplay =
        storedOffer.conversationId === conversationId &&
        storedOffer.senderId === senderId &&
        storedOffer.priceCents === priceCents;
      if (!isReplay) throw createIdConflictError(id);
      return storedOffer;
    }
    assertAvailable(listing);
    if (currency != null && currency !== listing.currency)
      throw new ApiError(409, 'offer_currency_mismatch', `The listing's currency is ${listing.currency}`);

    const offer: Offer = { id, conversationId, senderId, priceCents, currency: listing.currency, state: 'open' };
    await closeOpenOffers(transaction, realtime, [conversationId], 'replaced');
    if (!(await insertOffer(transaction, offer))) throw createIdConflictError(id);
    await appendMessage(transaction, realtime, { conversationId, senderId, offerId: id });
    return offer;
  });
}

/** Only the sender withdraws; only the other member accepts or declines. Accepting reserves the listing for the buyer. */
export function applyOfferAction(
  { database, realtime }: ServerContext,
  viewerId: string,
  offerId: string,
  action: OfferAction,
): Promise<Offer> {
  return database.runTransaction(async (transaction) => {
    const offer = await findOffer(transaction, offerId);
    if (!offer || !(await findMembership(transaction, viewerId, offer.conversationId)))
      throw createNotFoundError('Offer', offerId);
    const { conversationId, priceCents, currency } = offer;
    const { membership, listing } = await lockNegotiation(transaction, viewerId, conversationId);
    if ((offer.senderId === viewerId) !== (action === 'withdraw'))
      throw createForbiddenError(`The caller may not ${action} offer ${offerId}`);
    // The state can have changed while the locks were awaited.
    if ((await findOffer(transaction, offerId))?.state !== 'open')
      throw new ApiError(409, 'offer_not_open', `Offer ${offerId} is not open`);
    assertAvailable(listing);

    const state = STATES_BY_ACTION[action];
    await closeOpenOffers(transaction, realtime, [conversationId], state);
    if (state === 'accepted') {
      const buyerId = membership.role === 'buyer' ? viewerId : membership.otherUserId;
      await updateListingStatus(transaction, listing.id, 'reserved', buyerId);
      await announceListingChange(transaction, realtime, listing.id, listing, viewerId);
    } else {
      await appendMessage(transaction, realtime, {
        conversationId,
        senderId: viewerId,
        event: { type: `offer_${state}`, price: { priceCents, currency } },
      });
    }
    return { ...offer, state };
  });
}
