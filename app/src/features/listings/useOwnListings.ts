import type { SaleStatus } from '@shotline/core/listings/types';
import { useQueryClient } from '@tanstack/react-query';
import { useAccount } from '@/hooks/useAccount';
import type { PagedQuery } from '@/hooks/usePagedQuery';
import { findCachedListing } from './listingCache';
import { applyListingDraft, useDraftEntries } from './useListingDrafts';
import { useMemberListings } from './useListings';
import type { ListingView } from './useListingView';

/** The member's listings with `status`. Those with an unsent save come first, also when no page has loaded. */
export function useOwnListings(status: SaleStatus): PagedQuery<ListingView> {
  const account = useAccount();
  const queryClient = useQueryClient();
  const query = useMemberListings(account.id, status);
  const draftListings = useDraftEntries()
    .map(({ payload }) => applyListingDraft(payload, account, findCachedListing(queryClient, payload.listingId)))
    .filter((listing) => listing.status === status);
  if (draftListings.length === 0) return query;
  const storedListings = (query.data ?? []).filter(({ id }) => !draftListings.some((listing) => listing.id === id));
  return { ...query, data: [...draftListings, ...storedListings] } as PagedQuery<ListingView>;
}
