import { ignoreNotFound } from '@/lib/errors';
import { deleteListing, saveListing } from '@/services/listings';
import type { SyncContext, SyncModule } from '../types';
import type { ListingDraft } from './listingOutbox';

async function sendListing(context: SyncContext, { listingId, input }: ListingDraft): Promise<void> {
  await saveListing(context.http, listingId, input);
  context.invalidateQueries(['listings']);
}

async function sendListingDeletion(context: SyncContext, { listingId }: { listingId: string }): Promise<void> {
  await deleteListing(context.http, listingId).catch(ignoreNotFound);
  context.invalidateQueries(['listings']);
}

export const listingSyncModule: SyncModule = {
  handlers: { listing: sendListing, listingDeletion: sendListingDeletion },
};
