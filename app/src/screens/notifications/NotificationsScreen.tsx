import { router } from 'expo-router';
import Bell from 'lucide-react-native/icons/bell';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '@/components/EmptyState';
import { PagedList } from '@/components/PagedList';
import { Screen } from '@/components/Screen';
import { NotificationRow } from '@/features/notifications/NotificationRow';
import { useNotifications, useReadTracking } from '@/features/notifications/useNotifications';

export function NotificationsScreen(): ReactNode {
  const { t } = useTranslation();
  const query = useNotifications();
  const isNewNotification = useReadTracking(query.data);
  return (
    <Screen title={t('shell.notifications')}>
      <PagedList
        query={query}
        keyExtractor={({ id }) => id}
        renderItem={({ item }) => <NotificationRow notification={item} isNew={isNewNotification(item)} />}
        emptyState={
          <EmptyState
            icon={Bell}
            title={t('notifications.emptyTitle')}
            message={t('notifications.emptyMessage')}
            actions={[{ label: t('shell.findMembers'), onPress: () => router.push('/members') }]}
          />
        }
      />
    </Screen>
  );
}
