import type { ListingFilters, SavedSearch } from '@shotline/core/listings/schemas';
import type { Listing } from '@shotline/core/listings/types';
import { useMutation, useQueryClient, type UseMutationResult } from '@tanstack/react-query';
import { usePagedQuery, type PagedQuery } from '@/hooks/usePagedQuery';
import { useHttpClient, useSyncEngine } from '@/hooks/useSyncEngine';
import {
  deleteSavedSearch,
  fetchSavedListings,
  fetchSavedSearches,
  saveSearch,
  setListingSaved,
} from '@/services/listings';
import { showErrorToast } from '@/stores/feedbackStore';
import { updateCachedListing } from './listingCache';
import { useListingMutation } from './useListings';

const SAVED_LISTINGS_KEY = ['listings', 'saved'];

export function useSavedListings(): PagedQuery<Listing> {
  return usePagedQuery(SAVED_LISTINGS_KEY, fetchSavedListings);
}

/** Sets `isSaved` optimistically. Requests run in order. */
export function useSavedListingMutation(): UseMutationResult<void, Error, Pick<Listing, 'id' | 'isSaved'>> {
  const http = useHttpClient();
  const queryClient = useQueryClient();
  return useMutation({
    scope: { id: 'saved-listings' },
    mutationFn: ({ id, isSaved }) => setListingSaved(http, id, isSaved),
    onMutate: ({ id, isSaved }) => updateCachedListing(queryClient, id, { isSaved }),
    onSuccess() {
      // A response that is in flight would overwrite the optimistic value.
      void queryClient.invalidateQueries({ queryKey: ['listings'], fetchStatus: 'fetching' });
      void queryClient.invalidateQueries({ queryKey: SAVED_LISTINGS_KEY });
    },
    onError(error, { id, isSaved }) {
      updateCachedListing(queryClient, id, { isSaved: !isSaved });
      showErrorToast(error);
    },
  });
}

export function useSavedSearches(): PagedQuery<SavedSearch> {
  return usePagedQuery(['listings', 'saved-searches'], fetchSavedSearches);
}

export function useSaveSearchMutation(): UseMutationResult<SavedSearch, Error, ListingFilters> {
  const { createId } = useSyncEngine();
  return useListingMutation((http, filters) => saveSearch(http, createId(), filters));
}

export function useDeleteSearchMutation(): UseMutationResult<void, Error, string> {
  return useListingMutation(deleteSavedSearch);
}
