import type { Review, ReviewSummary, ReviewTarget } from '@shotline/core/reviews/reviews';
import { useQueryClient, type UseQueryResult } from '@tanstack/react-query';
import { usePagedQuery, type PagedQuery } from '@/hooks/usePagedQuery';
import { useScreenQuery } from '@/hooks/useScreenQuery';
import { useHttpClient } from '@/hooks/useSyncEngine';
import { invalidateResources } from '@/lib/queryData';
import type { HttpClient } from '@/services/httpClient';
import { fetchReviews, fetchReviewSummary } from '@/services/reviews';

/** Profiles and businesses show the rating. */
const AFFECTED_QUERY_ROOTS = ['reviews', 'businesses', 'members'];

export function useReviews(target: ReviewTarget): PagedQuery<Review> {
  return usePagedQuery(['reviews', target.targetType, target.targetId, 'list'], (http, cursor) =>
    fetchReviews(http, target, cursor),
  );
}

export function useReviewSummary(target: ReviewTarget): UseQueryResult<ReviewSummary> {
  const http = useHttpClient();
  return useScreenQuery({
    queryKey: ['reviews', target.targetType, target.targetId, 'summary'],
    queryFn: () => fetchReviewSummary(http, target),
  });
}

/** Returns a function that sends a review or reply request, then refreshes everything that shows the change. */
export function useReviewWriter(): (sendRequest: (http: HttpClient) => Promise<unknown>) => Promise<void> {
  const http = useHttpClient();
  const queryClient = useQueryClient();
  return async (sendRequest) => {
    await sendRequest(http);
    void invalidateResources(queryClient, AFFECTED_QUERY_ROOTS);
  };
}
