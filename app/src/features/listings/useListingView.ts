import type { Listing, ListingDetail } from '@shotline/core/listings/types';
import { useQueryClient, type UseQueryResult } from '@tanstack/react-query';
import { useState } from 'react';
import { useAccount } from '@/hooks/useAccount';
import { useScreenQuery } from '@/hooks/useScreenQuery';
import { useHttpClient } from '@/hooks/useSyncEngine';
import { hasStatus } from '@/lib/errors';
import { fetchListing } from '@/services/listings';
import { findCachedListing, getListingDetailKey } from './listingCache';
import { applyListingDraft, useDraftEntry, type DraftEntry } from './useListingDrafts';

/** The detail fields are absent while the listing comes from a cached list or a draft. */
export type ListingView = Listing & Partial<ListingDetail>;

type ListingViewQuery = UseQueryResult<ListingView> & { draftEntry: DraftEntry | undefined };

/** One listing, with the member's unsent save applied. Falls back to a cached list, so it also opens offline. */
export function useListingView(listingId: string): ListingViewQuery {
  const account = useAccount();
  const http = useHttpClient();
  const queryClient = useQueryClient();
  const draftEntry = useDraftEntry(listingId);
  const query = useScreenQuery<ListingView>({
    queryKey: getListingDetailKey(listingId),
    queryFn: () => fetchListing(http, listingId),
    enabled: !draftEntry?.payload.isNew,
  });

  // An acknowledged draft stays applied until the refetch ends, so the earlier version does not reappear.
  const [retainedDraft, setRetainedDraft] = useState(draftEntry?.payload);
  const draft = draftEntry?.payload ?? (query.isFetching ? retainedDraft : undefined);
  if (draft !== retainedDraft) setRetainedDraft(draft);

  const storedListing =
    query.data ?? (hasStatus(query.error, 404) ? undefined : findCachedListing(queryClient, listingId));
  return {
    ...query,
    data: draft ? applyListingDraft(draft, account, storedListing) : storedListing,
    // A draft is newer than anything a fetch could return.
    isFetchedAfterMount: query.isFetchedAfterMount || draft !== undefined,
    draftEntry,
  } as ListingViewQuery;
}
