import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { EditorGuard } from '@/components/form/EditorGuard';
import { PostEditor } from '@/features/feed/PostEditor';
import { usePost } from '@/features/feed/usePosts';
import { useAccount } from '@/hooks/useAccount';

export function NewPostScreen(): ReactNode {
  return <PostEditor />;
}

export function EditPostScreen(): ReactNode {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  const account = useAccount();
  const query = usePost(id);
  return (
    <EditorGuard
      title={t('posts.edit')}
      query={query}
      refusalTitle={t('posts.notOwnTitle')}
      getRefusalText={({ ownerId }) => (ownerId === account.id ? null : t('posts.notOwnMessage'))}
    >
      {(post) => <PostEditor post={post} />}
    </EditorGuard>
  );
}
