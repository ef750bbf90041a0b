import type { Review } from '@shotline/core/reviews/reviews';
import { t } from 'i18next';
import { deleteReply, deleteReview } from '@/services/reviews';
import { confirmAction, showErrorToast } from '@/stores/feedbackStore';
import { useReviewWriter } from './useReviews';

/** Returns a function that asks for confirmation, deletes the review or its reply, and resolves to whether it did. */
export function useReviewDeletion(): (review: Review, part: 'review' | 'reply') => Promise<boolean> {
  const writeReview = useReviewWriter();
  return async (review, part) => {
    const isConfirmed = await confirmAction({
      title: t(`reviews.deletion.${part}.title`),
      message: t(`reviews.deletion.${part}.message`),
      confirmLabel: t('common.delete'),
      isDestructive: true,
    });
    try {
      if (isConfirmed)
        await writeReview((http) => (part === 'review' ? deleteReview(http, review) : deleteReply(http, review.id)));
      return isConfirmed;
    } catch (error) {
      showErrorToast(error);
      return false;
    }
  };
}
