import type { Page } from '@shotline/core/common/paging';
import type { Listing } from '@shotline/core/listings/types';
import type { InfiniteData, QueryClient, QueryKey } from '@tanstack/react-query';

type ListingPages = InfiniteData<Page<Listing>>;

const LIST_KEYS = ['search', 'member', 'saved'].map((listName) => ['listings', listName]);

export function getListingDetailKey(listingId: string): QueryKey {
  return ['listings', 'detail', listingId];
}

/** The loaded lists, most recently fetched first. */
function getCachedLists(queryClient: QueryClient): { queryKey: QueryKey; data: ListingPages; updatedAt: number }[] {
  return LIST_KEYS.flatMap((queryKey) => queryClient.getQueryCache().findAll({ queryKey }))
    .filter(({ state }) => state.data !== undefined)
    .map(({ queryKey, state }) => ({ queryKey, data: state.data as ListingPages, updatedAt: state.dataUpdatedAt }))
    .sort((first, second) => second.updatedAt - first.updatedAt);
}

export function findCachedListing(queryClient: QueryClient, listingId: string): Listing | undefined {
  return getCachedLists(queryClient)
    .flatMap(({ data }) => data.pages.flatMap((page) => page.items))
    .find((listing) => listing.id === listingId);
}

export function updateCachedListing(queryClient: QueryClient, listingId: string, changes: Partial<Listing>): void {
  const applyChanges = (listing: Listing): Listing => (listing.id === listingId ? { ...listing, ...changes } : listing);
  queryClient.setQueryData<Listing>(getListingDetailKey(listingId), (listing) => listing && applyChanges(listing));
  for (const { queryKey, data, updatedAt } of getCachedLists(queryClient)) {
    const pages = data.pages.map((page) => ({ ...page, items: page.items.map(applyChanges) }));
    queryClient.setQueryData(queryKey, { ...data, pages }, { updatedAt });
  }
}
