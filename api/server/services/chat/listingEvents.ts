import { getListingEvents, type SaleState } from '@shotline/core/chat/listingEvents';
import type { Realtime } from '../../lib/context.ts';
import type { Transaction } from '../../lib/database.ts';
import { lockListingThreads, updateListingSnapshots } from '../../repositories/chat/listingThreads.ts';
import { lockListing } from '../../repositories/listings/listingStatus.ts';
import { appendMessage, closeOpenOffers, publishConversationChange } from './messageDelivery.ts';

type ModeratedSaleState = SaleState & { isHidden?: boolean };

/** To buyers, a listing that a moderator hid is removed. */
function getPublicState(state: ModeratedSaleState): SaleState {
  return state.isHidden ? { ...state, status: 'removed' } : state;
}

/**
 * Updates the listing's conversations after an edit, status change or removal in `transaction`.
 * `actorId` is the buyer who caused the change by accepting an offer; other conversations attribute it to the seller.
 */
export async function announceListingChange(
  transaction: Transaction,
  realtime: Realtime,
  listingId: string,
  previous: ModeratedSaleState,
  actorId?: string,
): Promise<void> {
  const threads = await lockListingThreads(transaction, listingId);
  const listing = threads.length > 0 ? await lockListing(transaction, listingId) : undefined;
  if (!listing || (listing.isHidden && previous.isHidden)) return;
  const current = getPublicState(listing);

  if (current.status !== 'removed') {
    const unblockedIds = threads.filter((thread) => !thread.isBlocked).map((thread) => thread.id);
    await updateListingSnapshots(transaction, unblockedIds);
  }
  if (current.status === 'sold' || current.status === 'removed' || current.currency !== previous.currency) {
    const threadIds = threads.map((thread) => thread.id);
    await closeOpenOffers(transaction, realtime, threadIds, 'expired');
  }

  for (const { id: conversationId, buyerId, isBlocked, isVisibleToSeller } of threads) {
    if (isVisibleToSeller) publishConversationChange(transaction, realtime, listing.sellerId, conversationId);
    if (buyerId === null || isBlocked) continue;
    publishConversationChange(transaction, realtime, buyerId, conversationId);
    for (const event of getListingEvents(getPublicState(previous), current, buyerId)) {
      await appendMessage(transaction, realtime, {
        conversationId,
        senderId: actorId === buyerId ? buyerId : listing.sellerId,
        event,
        isSilent: buyerId !== current.buyerId && buyerId !== previous.buyerId,
      });
    }
  }
}
