import type { ListingSearch, ListingStatusInput } from '@shotline/core/listings/schemas';
import type { Listing, ListingWithChatCounts, SaleStatus } from '@shotline/core/listings/types';
import { useMutation, useQueryClient, type UseMutationResult } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';
import { usePagedQuery, type PagedQuery } from '@/hooks/usePagedQuery';
import { useHttpClient } from '@/hooks/useSyncEngine';
import type { HttpClient } from '@/services/httpClient';
import { fetchListings, fetchMemberListings, saveListingStatus } from '@/services/listings';

/** Refetches whenever the calling screen regains focus. */
export function useListingSearch(search: ListingSearch): PagedQuery<Listing> {
  return usePagedQuery(['listings', 'search', search], (http, cursor) => fetchListings(http, search, cursor), {
    enabled: useIsFocused(),
    keepsPreviousData: true,
  });
}

export function useMemberListings(userId: string, status?: SaleStatus): PagedQuery<ListingWithChatCounts> {
  return usePagedQuery(['listings', 'member', userId, { status }], (http, cursor) =>
    fetchMemberListings(http, userId, status, cursor),
  );
}

/** A mutation that stays pending until the listing queries have been refetched. */
export function useListingMutation<Result, Variables>(
  sendRequest: (http: HttpClient, variables: Variables) => Promise<Result>,
): UseMutationResult<Result, Error, Variables> {
  const http = useHttpClient();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (variables) => sendRequest(http, variables),
    onSettled: () => queryClient.invalidateQueries({ queryKey: ['listings'] }),
  });
}

export function useListingStatusMutation(): UseMutationResult<
  Listing,
  Error,
  ListingStatusInput & { listingId: string }
> {
  return useListingMutation((http, { listingId, ...input }) => saveListingStatus(http, listingId, input));
}
