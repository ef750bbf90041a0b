import type { ReviewTarget } from '@shotline/core/reviews/reviews';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '@/components/Button';
import { QueryView } from '@/components/QueryView';
import { getReviewsPath } from '@/services/reviews';
import { RatingCard } from './RatingCard';
import { ReviewCard } from './ReviewCard';
import { useReviews, useReviewSummary } from './useReviews';

const PREVIEW_REVIEW_COUNT = 3;

/** A target's rating and newest reviews, with a link to all of them. */
export function ReviewSection(target: ReviewTarget): ReactNode {
  const { t } = useTranslation();
  const summaryQuery = useReviewSummary(target);
  const reviewsQuery = useReviews(target);
  return (
    <QueryView query={summaryQuery}>
      {(summary) => (
        <View className="gap-3">
          <RatingCard target={target} summary={summary} title={t('reviews.title')} />
          <QueryView query={reviewsQuery}>
            {(reviews) =>
              reviews
                .slice(0, PREVIEW_REVIEW_COUNT)
                .map((review) => <ReviewCard key={review.id} review={review} summary={summary} />)
            }
          </QueryView>
          {(reviewsQuery.data?.length ?? 0) > PREVIEW_REVIEW_COUNT && (
            <Button variant="ghost" label={t('reviews.showAll')} onPress={() => router.push(getReviewsPath(target))} />
          )}
        </View>
      )}
    </QueryView>
  );
}
