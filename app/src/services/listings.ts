import type { Page } from '@shotline/core/common/paging';
import type {
  ListingFilters,
  ListingInput,
  ListingSearch,
  ListingStatusInput,
  SavedSearch,
} from '@shotline/core/listings/schemas';
import type { Listing, ListingDetail, ListingWithChatCounts, SaleStatus } from '@shotline/core/listings/types';
import type { HttpClient } from './httpClient';

export function fetchListings(http: HttpClient, search: ListingSearch, cursor: string | null): Promise<Page<Listing>> {
  return http.get('/listings', { ...search, cursor });
}

export function fetchMemberListings(
  http: HttpClient,
  userId: string,
  status: SaleStatus | undefined,
  cursor: string | null,
): Promise<Page<ListingWithChatCounts>> {
  return http.get(`/users/${userId}/listings`, { status, cursor });
}

export function fetchListing(http: HttpClient, listingId: string): Promise<ListingDetail> {
  return http.get(`/listings/${listingId}`);
}

export function saveListing(http: HttpClient, listingId: string, input: ListingInput): Promise<Listing> {
  return http.put(`/listings/${listingId}`, input);
}

export function saveListingStatus(http: HttpClient, listingId: string, input: ListingStatusInput): Promise<Listing> {
  return http.put(`/listings/${listingId}/status`, input);
}

export function deleteListing(http: HttpClient, listingId: string): Promise<void> {
  return http.delete(`/listings/${listingId}`);
}

export function fetchSavedListings(http: HttpClient, cursor: string | null): Promise<Page<Listing>> {
  return http.get('/saved-listings', { cursor });
}

export function setListingSaved(http: HttpClient, listingId: string, isSaved: boolean): Promise<void> {
  const path = `/saved-listings/${listingId}`;
  return isSaved ? http.put(path) : http.delete(path);
}

export function fetchSavedSearches(http: HttpClient, cursor: string | null): Promise<Page<SavedSearch>> {
  return http.get('/saved-searches', { cursor });
}

export function saveSearch(http: HttpClient, searchId: string, filters: ListingFilters): Promise<SavedSearch> {
  return http.put(`/saved-searches/${searchId}`, filters);
}

export function deleteSavedSearch(http: HttpClient, searchId: string): Promise<void> {
  return http.delete(`/saved-searches/${searchId}`);
}
