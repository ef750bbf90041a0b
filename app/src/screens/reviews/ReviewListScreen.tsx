import type { ReviewTarget } from '@shotline/core/reviews/reviews';
import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { PagedList } from '@/components/PagedList';
import { QueryView } from '@/components/QueryView';
import { Screen } from '@/components/Screen';
import { RatingCard } from '@/features/reviews/RatingCard';
import { ReviewCard } from '@/features/reviews/ReviewCard';
import { useReviews, useReviewSummary } from '@/features/reviews/useReviews';

export function ReviewListScreen(): ReactNode {
  const { t } = useTranslation();
  const target = useLocalSearchParams<ReviewTarget>();
  const summaryQuery = useReviewSummary(target);
  const reviewsQuery = useReviews(target);
  return (
    <Screen title={t('reviews.title')}>
      <QueryView query={summaryQuery}>
        {(summary) => (
          <PagedList
            query={reviewsQuery}
            keyExtractor={(review) => review.id}
            renderItem={({ item }) => <ReviewCard review={item} summary={summary} />}
            onRefresh={() => Promise.all([summaryQuery.refetch(), reviewsQuery.refetch()])}
            // RatingCard shows the empty state.
            emptyState={<View />}
            ListHeaderComponent={
              <View className="pb-3">
                <RatingCard target={target} summary={summary} title={summary.targetName} />
              </View>
            }
          />
        )}
      </QueryView>
    </Screen>
  );
}
