import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ActionMenu } from '@/components/ActionMenu';
import { Card } from '@/components/Card';
import { DetailBody } from '@/components/DetailBody';
import { Notice } from '@/components/Notice';
import { QueryView } from '@/components/QueryView';
import { Screen } from '@/components/Screen';
import { Text } from '@/components/Text';
import { describePost } from '@/features/feed/feedText';
import { ReactionSection } from '@/features/feed/ReactionSection';
import { usePostActions } from '@/features/feed/usePostActions';
import { usePost } from '@/features/feed/usePosts';
import { MemberRow } from '@/features/members/MemberRow';
import { PhotoGallery } from '@/features/photos/PhotoGallery';
import { navigateBack } from '@/lib/navigation';

export function PostDetailScreen(): ReactNode {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = usePost(id);
  const actions = usePostActions(query.data, navigateBack);
  return (
    <Screen title={t('posts.title')} actions={<ActionMenu actions={actions} />}>
      <QueryView query={query}>
        {(post) => (
          <DetailBody className="gap-0 p-0">
            <PhotoGallery photos={post.photos} aspectRatio={4 / 3} />
            <View className="gap-3 p-4">
              {post.isHidden && <Notice tone="warning" text={t('posts.hiddenNotice')} />}
              <Card>
                <MemberRow member={post.owner} subtitle={describePost(post)} />
                {post.text !== '' && <Text selectable>{post.text}</Text>}
              </Card>
              <ReactionSection targetType="post" targetId={post.id} ownerId={post.ownerId} />
            </View>
          </DetailBody>
        )}
      </QueryView>
    </Screen>
  );
}
