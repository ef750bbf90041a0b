import type { ListingInput } from '@shotline/core/listings/schemas';
import type { Photo } from '@shotline/core/media/photos';
import { buildDequeueOperation, buildEnqueueOperations, getPhotoEntryId, retryOutboxEntries } from '../outbox';
import type { LocalStore } from '../types';

/** A save that the server has not acknowledged. */
export interface ListingDraft {
  listingId: string;
  input: ListingInput;
  photos: Photo[];
  /** True until the server has acknowledged any version of the listing. */
  isNew: boolean;
}

declare module '../types' {
  interface OutboxPayloads {
    listing: ListingDraft;
    listingDeletion: { listingId: string };
  }
}

function getListingEntryId(listingId: string): string {
  return `listing:${listingId}`;
}

export function queueListingDraft(store: LocalStore, draft: ListingDraft): Promise<void> {
  return store.write((state) =>
    buildEnqueueOperations(state, [
      { id: getListingEntryId(draft.listingId), kind: 'listing', payload: draft, photoKeys: draft.input.photoKeys },
    ]),
  );
}

export function retryListingDraft(store: LocalStore, { listingId, input }: ListingDraft): Promise<void> {
  return retryOutboxEntries(store, [...input.photoKeys.map(getPhotoEntryId), getListingEntryId(listingId)]);
}

/** A new listing is replaced by its deletion, because the server may have stored it without its response arriving. */
export function discardListingDraft(
  store: LocalStore,
  { listingId, isNew }: Pick<ListingDraft, 'listingId' | 'isNew'>,
): Promise<void> {
  const id = getListingEntryId(listingId);
  return store.write((state) =>
    isNew
      ? buildEnqueueOperations(state, [{ id, kind: 'listingDeletion', payload: { listingId } }])
      : [buildDequeueOperation(id)],
  );
}
