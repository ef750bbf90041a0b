import {
  reviewInputSchema,
  type ReviewInput,
  type ReviewSummary,
  type ReviewTarget,
} from '@shotline/core/reviews/reviews';
import { useLocalSearchParams } from 'expo-router';
import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '@/components/Card';
import { EditorGuard } from '@/components/form/EditorGuard';
import { DateTimeField, TextField } from '@/components/form/fields';
import { Form } from '@/components/form/Form';
import { FormScreen } from '@/components/form/FormScreen';
import { IconButton } from '@/components/IconButton';
import { Notice } from '@/components/Notice';
import { StarsField } from '@/features/reviews/StarsField';
import { useReviewDeletion } from '@/features/reviews/useReviewDeletion';
import { useReviewSummary, useReviewWriter } from '@/features/reviews/useReviews';
import { getErrorText } from '@/lib/errorText';
import { navigateBack } from '@/lib/navigation';
import { saveReview } from '@/services/reviews';

function ReviewForm({ target, summary }: { target: ReviewTarget; summary: ReviewSummary }): ReactNode {
  const { t } = useTranslation();
  const writeReview = useReviewWriter();
  const confirmDeletion = useReviewDeletion();
  // The refetch after a save must not change the form while the screen closes.
  const [review] = useState(summary.ownReview);
  const deleteButton = review && (
    <IconButton
      icon={Trash}
      color="error"
      label={t('reviews.deletion.review.action')}
      onPress={() => void confirmDeletion(review, 'review').then((isDeleted) => isDeleted && navigateBack())}
    />
  );
  return (
    <Form
      draftKey={`review/${review?.id ?? target.targetId}`}
      schema={reviewInputSchema}
      initialValues={{ stars: review?.stars ?? 0, text: review?.text ?? '', diveDate: review?.diveDate ?? '' }}
      toPayload={(values): ReviewInput => ({ ...values, diveDate: values.diveDate || null })}
      onSubmit={(input) => writeReview((http) => saveReview(http, target, input)).then(navigateBack)}
    >
      <FormScreen
        title={t(review ? 'reviews.edit' : 'reviews.write')}
        submitLabel={t(review ? 'reviews.save' : 'reviews.post')}
        actions={deleteButton}
      >
        {review && <Notice text={t(review.hidden ? 'reviews.hidden' : 'reviews.alreadyReviewed')} />}
        <Card title={summary.targetName}>
          <StarsField name="stars" label={t('reviews.rating')} />
          <TextField
            name="text"
            label={t('reviews.text')}
            placeholder={t('reviews.textPlaceholder')}
            multiline
            lineCount={6}
          />
          <DateTimeField name="diveDate" mode="date" label={t('reviews.diveDate')} isOptional />
        </Card>
      </FormScreen>
    </Form>
  );
}

/** Writes the member's review of a target, or edits the one that exists. */
export function ReviewEditorScreen(): ReactNode {
  const { t } = useTranslation();
  const target = useLocalSearchParams<ReviewTarget>();
  const query = useReviewSummary(target);
  return (
    <EditorGuard
      title={t('reviews.write')}
      query={query}
      refusalTitle={t('reviews.refusedTitle')}
      getRefusalText={({ refusalCode }) => refusalCode && getErrorText({ code: refusalCode })}
    >
      {(summary) => <ReviewForm target={target} summary={summary} />}
    </EditorGuard>
  );
}
