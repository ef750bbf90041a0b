import type { Page } from '@shotline/core/common/paging';
import type { Review, ReviewInput, ReviewSummary, ReviewTarget } from '@shotline/core/reviews/reviews';
import type { HttpClient } from './httpClient';

/** The path of the target's reviews, both in the API and among the app's routes. */
export function getReviewsPath({ targetType, targetId }: ReviewTarget): string {
  return `/reviews/${targetType}/${targetId}`;
}

export function fetchReviews(http: HttpClient, target: ReviewTarget, cursor: string | null): Promise<Page<Review>> {
  return http.get(getReviewsPath(target), { cursor });
}

export function fetchReviewSummary(http: HttpClient, target: ReviewTarget): Promise<ReviewSummary> {
  return http.get(`${getReviewsPath(target)}/summary`);
}

export function saveReview(http: HttpClient, target: ReviewTarget, input: ReviewInput): Promise<Review> {
  return http.put(getReviewsPath(target), input);
}

export function deleteReview(http: HttpClient, target: ReviewTarget): Promise<void> {
  return http.delete(getReviewsPath(target));
}

export function saveReply(http: HttpClient, reviewId: string, text: string): Promise<Review> {
  return http.put(`/review-replies/${reviewId}`, { text });
}

export function deleteReply(http: HttpClient, reviewId: string): Promise<void> {
  return http.delete(`/review-replies/${reviewId}`);
}
