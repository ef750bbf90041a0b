import { router } from 'expo-router';
import Users from 'lucide-react-native/icons/users';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '@/components/EmptyState';
import { TabScreen } from '@/features/shell/TabScreen';

export function FeedScreen(): ReactNode {
  const { t } = useTranslation();
  return (
    <TabScreen title={t('tabs.feed')}>
      <EmptyState
        icon={Users}
        title={t('feed.emptyTitle')}
        message={t('feed.emptyMessage')}
        actions={[{ label: t('shell.findMembers'), onPress: () => router.push('/members') }]}
      />
    </TabScreen>
  );
}
