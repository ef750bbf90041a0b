import type { Page } from '@shotline/core/common/paging';
import type { Listing } from '@shotline/core/listings/types';
import type { InfiniteData, QueryClient, QueryKey } from '@tanstack/react-query';

type ListingPages = InfiniteData<Page<Listing>>;

const LIST_KEYS = ['search', 'member', 'saved'].map((listName) => ['listings', listName]);

export function getListingDetailKey(listingId: string): QueryKey {
  return ['listings', 'detail', listingId];
}

/** The listing from the most recently loaded list that holds it. */
export function findCachedListing(queryClient: QueryClient, listingId: string): Listing | undefined {
  return LIST_KEYS.flatMap((queryKey) => queryClient.getQueryCache().findAll({ queryKey }))
    .sort((first, second) => second.state.dataUpdatedAt - first.state.dataUpdatedAt)
    .flatMap((query) => (query.state.data as ListingPages | undefined)?.pages ?? [])
    .flatMap((page) => page.items)
    .find((listing) => listing.id === listingId);
}

export function updateCachedListing(queryClient: QueryClient, listingId: string, changes: Partial<Listing>): void {
  const applyChanges = (listing: Listing): Listing => (listing.id === listingId ? { ...listing, ...changes } : listing);
  queryClient.setQueryData<Listing>(getListingDetailKey(listingId), (listing) => listing && applyChanges(listing));
  for (const queryKey of LIST_KEYS) {
    queryClient.setQueriesData<ListingPages>(
      { queryKey, type: 'active' },
      (data) =>
        data && { ...data, pages: data.pages.map((page) => ({ ...page, items: page.items.map(applyChanges) })) },
    );
  }
}
