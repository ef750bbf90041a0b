import { STAR_VALUES, type ReviewSummary, type ReviewTarget } from '@shotline/core/reviews/reviews';
import { router } from 'expo-router';
import Pencil from 'lucide-react-native/icons/pencil';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { Notice } from '@/components/Notice';
import { Text } from '@/components/Text';
import { getReviewsPath } from '@/services/reviews';
import { formatRating } from './ratingText';
import { Stars } from './Stars';

function StarHistogram({ starCounts }: Pick<ReviewSummary, 'starCounts'>): ReactNode {
  const { t } = useTranslation();
  const maxCount = Math.max(1, ...starCounts);
  return (
    <View className="min-w-28 flex-1 flex-col-reverse">
      {starCounts.map((reviewCount, index) => (
        <View
          key={index}
          accessible
          role="img"
          aria-label={`${t('reviews.stars', { count: STAR_VALUES[index] })}: ${reviewCount}`}
          className="flex-row items-center gap-2"
        >
          <Text variant="micro" color="textMuted" className="min-w-2 text-center">
            {STAR_VALUES[index]}
          </Text>
          <View className="h-1.5 flex-1 rounded-full bg-border">
            <View style={{ width: `${(100 * reviewCount) / maxCount}%` }} className="h-full rounded-full bg-rating" />
          </View>
        </View>
      ))}
    </View>
  );
}

/** The average, its distribution, and the button to write or edit the member's review. */
export function RatingCard({
  target,
  summary,
  title,
}: {
  target: ReviewTarget;
  summary: ReviewSummary;
  title: string;
}): ReactNode {
  const { t } = useTranslation();
  const { ratingAvg, ownReview, refusalCode } = summary;
  return (
    <Card title={title}>
      {ratingAvg === null ? (
        <Text color="textMuted">{t(refusalCode ? 'reviews.none' : 'reviews.invitation')}</Text>
      ) : (
        <View className="flex-row flex-wrap items-center gap-x-6 gap-y-2">
          <View className="gap-1">
            <Text variant="display">{formatRating(summary)}</Text>
            <Stars value={ratingAvg} size={18} />
          </View>
          <StarHistogram starCounts={summary.starCounts} />
        </View>
      )}
      {!refusalCode && ownReview?.hidden && <Notice tone="warning" text={t('reviews.hidden')} />}
      {!refusalCode && (
        <Button
          variant="secondary"
          icon={Pencil}
          label={t(ownReview ? 'reviews.edit' : 'reviews.write')}
          onPress={() => router.push(`${getReviewsPath(target)}/edit`)}
        />
      )}
    </Card>
  );
}
