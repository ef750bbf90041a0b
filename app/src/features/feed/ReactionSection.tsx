import type { ReactionTarget } from '@shotline/core/feed/reactions';
import { useQueryClient } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '@/components/Card';
import { useSocketEvent } from '@/hooks/useSocketEvent';
import { hasStatus } from '@/lib/errors';
import { CommentComposer } from './CommentComposer';
import { CommentList } from './CommentList';
import { ReactionBar } from './ReactionBar';
import { getReactionsKey } from './feedCache';
import { useReactions } from './useReactions';

/** A card with the like toggle, comments and composer. Renders nothing for a target that the server does not have. */
export function ReactionSection({ ownerId, ...target }: ReactionTarget & { ownerId: string }): ReactNode {
  const { t } = useTranslation();
  const queryClient = useQueryClient();
  const { data: reactions, error } = useReactions(target);
  useSocketEvent('notification:new', ({ targetId }) => {
    if (targetId === target.targetId) void queryClient.invalidateQueries({ queryKey: getReactionsKey(target) });
  });
  if (hasStatus(error, 404)) return null;
  return (
    <Card
      title={
        reactions?.commentCount ? t('reactions.comments', { count: reactions.commentCount }) : t('reactions.title')
      }
      accessory={reactions && <ReactionBar target={target} reactions={reactions} />}
    >
      <CommentList target={target} ownerId={ownerId} />
      <CommentComposer key={target.targetId} target={target} />
    </Card>
  );
}
