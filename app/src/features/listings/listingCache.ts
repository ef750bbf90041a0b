import type { Listing } from '@shotline/core/listings/types';
import type { QueryClient, QueryKey } from '@tanstack/react-query';
import { listPageItems, type PagedData, updatePageItems } from '@/lib/queryData';

const LIST_KEYS = ['search', 'member', 'saved'].map((listName) => ['listings', listName]);

export function getListingDetailKey(listingId: string): QueryKey {
  return ['listings', 'detail', listingId];
}

/** The loaded lists, most recently fetched first. */
function getCachedLists(
  queryClient: QueryClient,
): { queryKey: QueryKey; data: PagedData<Listing>; updatedAt: number }[] {
  return LIST_KEYS.flatMap((queryKey) => queryClient.getQueryCache().findAll({ queryKey }))
    .filter(({ state }) => state.data !== undefined)
    .map(({ queryKey, state }) => ({
      queryKey,
      data: state.data as PagedData<Listing>,
      updatedAt: state.dataUpdatedAt,
    }))
    .sort((first, second) => second.updatedAt - first.updatedAt);
}

export function findCachedListing(queryClient: QueryClient, listingId: string): Listing | undefined {
  return getCachedLists(queryClient)
    .flatMap(({ data }) => listPageItems(data))
    .find((listing) => listing.id === listingId);
}

export function updateCachedListing(queryClient: QueryClient, listingId: string, changes: Partial<Listing>): void {
  const applyChanges = (listing: Listing): Listing => (listing.id === listingId ? { ...listing, ...changes } : listing);
  queryClient.setQueryData<Listing>(getListingDetailKey(listingId), (listing) => listing && applyChanges(listing));
  for (const { queryKey, updatedAt } of getCachedLists(queryClient))
    updatePageItems<Listing>(queryClient, queryKey, (listings) => listings.map(applyChanges), { updatedAt });
}
