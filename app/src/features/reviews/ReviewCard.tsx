import type { Review, ReviewSummary } from '@shotline/core/reviews/reviews';
import { router } from 'expo-router';
import Pencil from 'lucide-react-native/icons/pencil';
import Reply from 'lucide-react-native/icons/reply';
import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ActionMenu, type MenuAction } from '@/components/ActionMenu';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { Text } from '@/components/Text';
import { MemberRow } from '@/features/members/MemberRow';
import { createReportAction } from '@/features/reports/ReportDialog';
import { useAccount } from '@/hooks/useAccount';
import { formatDate, formatRelativeTime } from '@/lib/dateFormat';
import { getReviewsPath } from '@/services/reviews';
import { ReplySheet } from './ReplySheet';
import { Stars } from './Stars';
import { useReviewDeletion } from './useReviewDeletion';

export function ReviewCard({ review, summary }: { review: Review; summary: ReviewSummary }): ReactNode {
  const { t } = useTranslation();
  const isOwn = review.authorId === useAccount().id;
  const confirmDeletion = useReviewDeletion();
  const [isReplying, setIsReplying] = useState(false);

  function createDeleteAction(part: 'review' | 'reply'): MenuAction {
    return {
      label: t(`reviews.deletion.${part}.action`),
      icon: Trash,
      isDestructive: true,
      onPress: () => void confirmDeletion(review, part),
    };
  }

  const actions = [
    isOwn &&
      !summary.refusalCode && {
        label: t('reviews.edit'),
        icon: Pencil,
        onPress: () => router.push(`${getReviewsPath(review)}/edit`),
      },
    summary.canReply && review.reply !== null && createDeleteAction('reply'),
    isOwn ? createDeleteAction('review') : createReportAction('review', review.id),
  ];

  return (
    <Card className="gap-2">
      <MemberRow
        member={review.author}
        subtitle={formatRelativeTime(review.createdAt)}
        trailing={<ActionMenu variant="ghost" label={t('reviews.options')} actions={actions} />}
        className="-mr-2"
      />
      <View className="flex-row flex-wrap items-center gap-x-2">
        <Stars value={review.stars} />
        {review.diveDate !== null && (
          <Text variant="caption">{t('reviews.divedOn', { date: formatDate(review.diveDate) })}</Text>
        )}
      </View>
      {review.text !== '' && <Text>{review.text}</Text>}
      {review.reply !== null && (
        <View className="gap-0.5 rounded-input bg-primary-container p-3">
          <Text variant="label" color="primaryText">
            {t('reviews.ownerReply')}
          </Text>
          <Text>{review.reply}</Text>
        </View>
      )}
      {summary.canReply && (
        <Button
          variant="ghost"
          size="small"
          icon={Reply}
          label={t(review.reply === null ? 'reviews.reply' : 'reviews.editReply')}
          onPress={() => setIsReplying(true)}
          className="-mb-2 -ml-3 self-start"
        />
      )}
      {isReplying && <ReplySheet review={review} onClose={() => setIsReplying(false)} />}
    </Card>
  );
}
