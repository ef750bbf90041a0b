import type { Reactions, ReactionTarget } from '@shotline/core/feed/reactions';
import { impactAsync, ImpactFeedbackStyle } from 'expo-haptics';
import Heart from 'lucide-react-native/icons/heart';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Chip, ChipRow } from '@/components/Chip';
import { useLikeMutation } from './useReactions';

interface ReactionBarProps {
  target: ReactionTarget;
  reactions: Reactions;
  /** Without it the comment count is omitted. */
  onOpenComments?(): void;
}

/** The like toggle and the comment count. */
export function ReactionBar({ target, reactions, onOpenComments }: ReactionBarProps): ReactNode {
  const { t } = useTranslation();
  const likeMutation = useLikeMutation();
  const { isLiked, likeCount, commentCount } = reactions;

  function toggleLike(): void {
    if (!isLiked) void impactAsync(ImpactFeedbackStyle.Light);
    likeMutation.mutate({ target, isLiked: !isLiked });
  }

  return (
    <ChipRow>
      <Chip
        icon={Heart}
        isIconFilled={isLiked}
        tone={isLiked ? 'error' : undefined}
        label={String(likeCount)}
        accessibilityLabel={t(isLiked ? 'reactions.unlike' : 'reactions.like', { count: likeCount })}
        onPress={toggleLike}
      />
      {onOpenComments && (
        <Chip
          icon={MessageCircle}
          label={String(commentCount)}
          accessibilityLabel={t('reactions.comments', { count: commentCount })}
          onPress={onOpenComments}
        />
      )}
    </ChipRow>
  );
}
