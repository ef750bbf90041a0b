import type { ReactionTarget } from '@shotline/core/feed/reactions';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionMenu } from '@/components/ActionMenu';
import { Button } from '@/components/Button';
import { Notice } from '@/components/Notice';
import { Spinner } from '@/components/Spinner';
import { Text } from '@/components/Text';
import { createReportAction } from '@/features/reports/ReportDialog';
import { useAccount } from '@/hooks/useAccount';
import { formatRelativeTime } from '@/lib/dateFormat';
import { getErrorText } from '@/lib/errorText';
import { confirmAction } from '@/stores/feedbackStore';
import { CommentRow } from './CommentRow';
import { useComments, useDeleteCommentMutation } from './useComments';

/** The target's latest comments in chronological order. `ownerId` is the target's owner, who may delete any. */
export function CommentList({ target, ownerId }: { target: ReactionTarget; ownerId: string }): ReactNode {
  const { t } = useTranslation();
  const account = useAccount();
  const query = useComments(target);
  const deleteMutation = useDeleteCommentMutation(target);

  async function confirmDeletion(commentId: string): Promise<void> {
    const isConfirmed = await confirmAction({
      title: t('reactions.deleteTitle'),
      message: t('reactions.deleteMessage'),
      confirmLabel: t('common.delete'),
      isDestructive: true,
    });
    if (isConfirmed) deleteMutation.mutate(commentId);
  }

  if (!query.data) {
    if (!query.error) return <Spinner />;
    const retryAction = { label: t('common.retry'), onPress: () => void query.refetch() };
    return <Notice text={getErrorText(query.error)} actions={[retryAction]} />;
  }
  if (query.data.length === 0) return <Text color="textMuted">{t('reactions.noComments')}</Text>;
  return (
    <>
      {query.hasNextPage && (
        <Button
          variant="ghost"
          size="small"
          label={t('reactions.showEarlier')}
          isLoading={query.isFetchingNextPage}
          onPress={() => void query.fetchNextPage()}
        />
      )}
      {[...query.data].reverse().map(({ id, author, text, createdAt }) => (
        <CommentRow
          key={id}
          author={author}
          text={text}
          subtitle={formatRelativeTime(createdAt)}
          menu={
            <ActionMenu
              variant="ghost"
              label={t('reactions.commentOptions', { name: author.displayName })}
              actions={[
                author.id !== account.id && createReportAction('comment', id),
                [author.id, ownerId].includes(account.id) && {
                  label: t('reactions.deleteComment'),
                  icon: Trash,
                  isDestructive: true,
                  onPress: () => void confirmDeletion(id),
                },
              ]}
            />
          }
        />
      ))}
    </>
  );
}
