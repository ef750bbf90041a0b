import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { NotFoundState } from '@/components/ErrorState';
import { QueryView } from '@/components/QueryView';
import { Screen } from '@/components/Screen';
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
  if (query.data?.ownerId === account.id) return <PostEditor post={query.data} />;
  return (
    <Screen title={t('posts.edit')}>
      <QueryView query={query}>{() => <NotFoundState />}</QueryView>
    </Screen>
  );
}
