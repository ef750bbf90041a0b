import type { Post } from '@shotline/core/feed/posts';
import { router } from 'expo-router';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import { useTranslation } from 'react-i18next';
import type { MenuAction } from '@/components/ActionMenu';
import { createReportAction } from '@/features/reports/ReportDialog';
import { useAccount } from '@/hooks/useAccount';
import { confirmAction, showToast } from '@/stores/feedbackStore';
import { useDeletePostMutation } from './usePosts';

/** Edit and delete for the post's owner; report for any other member. */
export function usePostActions(post: Post | undefined, onDeleted?: () => void): MenuAction[] {
  const { t } = useTranslation();
  const account = useAccount();
  const deleteMutation = useDeletePostMutation();

  async function confirmDeletion(postId: string): Promise<void> {
    const isConfirmed = await confirmAction({
      title: t('posts.deleteTitle'),
      message: t('posts.deleteMessage'),
      confirmLabel: t('common.delete'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    deleteMutation.mutate(postId, {
      onSuccess() {
        showToast(t('posts.deleted'));
        onDeleted?.();
      },
    });
  }

  if (!post) return [];
  if (post.ownerId !== account.id) return [createReportAction('post', post.id)];
  return [
    { label: t('posts.edit'), icon: Pencil, onPress: () => router.push(`/posts/${post.id}/edit`) },
    { label: t('posts.delete'), icon: Trash, isDestructive: true, onPress: () => void confirmDeletion(post.id) },
  ];
}
