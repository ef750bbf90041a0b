import { replyInputSchema, type Review } from '@shotline/core/reviews/reviews';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { TextField } from '@/components/form/fields';
import { Form } from '@/components/form/Form';
import { SubmitButton } from '@/components/form/SubmitButton';
import { Sheet } from '@/components/Sheet';
import { getMemberName } from '@/features/members/memberText';
import { saveReply } from '@/services/reviews';
import { useReviewWriter } from './useReviews';

export function ReplySheet({ review, onClose }: { review: Review; onClose(): void }): ReactNode {
  const { t } = useTranslation();
  const writeReview = useReviewWriter();
  return (
    <Sheet
      title={t('reviews.replyTo', { name: getMemberName(review.author) })}
      subtitle={t('reviews.replyIsPublic')}
      onClose={onClose}
    >
      <Form
        draftKey={`review-reply/${review.id}`}
        schema={replyInputSchema}
        initialValues={{ text: review.reply ?? '' }}
        toPayload={(values) => values}
        onSubmit={({ text }) => writeReview((http) => saveReply(http, review.id, text)).then(onClose)}
      >
        <TextField name="text" label={t('reviews.yourReply')} multiline />
        <SubmitButton label={t('reviews.postReply')} />
      </Form>
    </Sheet>
  );
}
