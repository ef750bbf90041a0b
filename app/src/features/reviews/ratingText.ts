import { formatRatingAverage, type Rating } from '@shotline/core/reviews/reviews';
import { t } from 'i18next';

/** "4.0 (1)", or "No reviews yet". */
export function formatRating({ ratingAvg, ratingCount }: Rating): string {
  return ratingAvg === null ? t('reviews.none') : `${formatRatingAverage(ratingAvg)} (${ratingCount})`;
}
