import type { Listing } from '@shotline/core/listings/types';
import type { Member } from '@shotline/core/members/types';
import { useLocalCollection } from '@/hooks/useSyncEngine';
import type { ListingDraft } from '@/sync/listings/listingOutbox';
import { listOutboxEntries } from '@/sync/outbox';
import type { OutboxEntry } from '@/sync/types';

export type DraftEntry = OutboxEntry<'listing'>;

/** The pending and failed listing saves, newest first. */
export function useDraftEntries(): DraftEntry[] {
  return listOutboxEntries(useLocalCollection('outbox'), 'listing').reverse();
}

export function useDraftEntry(listingId: string): DraftEntry | undefined {
  return useDraftEntries().find((entry) => entry.payload.listingId === listingId);
}

/** True while the server has acknowledged no version of the listing. */
export function useIsUnpublished(listingId: string): boolean {
  return useDraftEntry(listingId)?.payload.isNew ?? false;
}

/** The listing as it will be once `draft` is acknowledged. */
export function applyListingDraft(draft: ListingDraft, seller: Member, storedListing: Listing | undefined): Listing {
  const { photoKeys, brand, description, locality, gearAttributes, ...requiredFields } = draft.input;
  return {
    id: draft.listingId,
    sellerId: seller.id,
    seller,
    status: 'available',
    buyerId: null,
    soldAt: null,
    isHidden: false,
    isSaved: false,
    createdAt: new Date().toISOString(),
    ...storedListing,
    ...requiredFields,
    previousPriceCents: null,
    brand: brand ?? null,
    description: description ?? '',
    locality: locality ?? null,
    gearAttributes: gearAttributes ?? {},
    photos: draft.photos,
  };
}
