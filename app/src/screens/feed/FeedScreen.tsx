import { getFeedItemTarget } from '@shotline/core/feed/types';
import { router } from 'expo-router';
import Users from 'lucide-react-native/icons/users';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { EmptyState } from '@/components/EmptyState';
import { Fab } from '@/components/Fab';
import { PagedList } from '@/components/PagedList';
import { FeedItemCard } from '@/features/feed/FeedItemCard';
import { useFeed } from '@/features/feed/useFeed';
import { TabScreen } from '@/features/shell/TabScreen';

function FeedSeparator(): ReactNode {
  return <View className="h-2.5 border-b border-border" />;
}

export function FeedScreen(): ReactNode {
  const { t } = useTranslation();
  const query = useFeed();
  return (
    <TabScreen title={t('tabs.feed')}>
      <PagedList
        query={query}
        padding={0}
        ItemSeparatorComponent={FeedSeparator}
        keyExtractor={(item) => `${item.kind}:${getFeedItemTarget(item).targetId}`}
        getItemType={(item) => item.kind}
        renderItem={({ item }) => <FeedItemCard item={item} />}
        emptyState={
          <EmptyState
            icon={Users}
            title={t('feed.emptyTitle')}
            message={t('feed.emptyMessage')}
            actions={[
              { label: t('feed.followDivers'), onPress: () => router.push('/members') },
              { label: t('feed.logDive'), onPress: () => router.push('/dives/new') },
            ]}
          />
        }
      />
      <Fab label={t('posts.new')} onPress={() => router.push('/posts/new')} />
    </TabScreen>
  );
}
