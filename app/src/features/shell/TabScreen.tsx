import { router, useIsFocused } from 'expo-router';
import Bell from 'lucide-react-native/icons/bell';
import Search from 'lucide-react-native/icons/search';
import type { PropsWithChildren, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { IconButton } from '@/components/IconButton';
import { Logo } from '@/components/Logo';
import { Screen } from '@/components/Screen';
import { Avatar } from '@/features/members/Avatar';
import { useUnreadNotificationCount } from '@/features/notifications/useNotifications';
import { useAccount } from '@/hooks/useAccount';
import { useWindowLayout } from '@/hooks/useWindowLayout';
import { cn } from '@/lib/classNames';

/** A Screen with the tabs' header: logo, title, member search, notifications and the member's avatar. */
export function TabScreen({ title, children }: PropsWithChildren<{ title: string }>): ReactNode {
  const { t } = useTranslation();
  const account = useAccount();
  const unreadCount = useUnreadNotificationCount();
  const isFocused = useIsFocused();
  const { isNarrow, isLargeText } = useWindowLayout();
  return (
    <View className={cn('flex-1', !isFocused && 'web:invisible')}>
      <Screen
        isTab
        title={title}
        leading={isLargeText ? null : <Logo size={isNarrow ? 28 : 38} />}
        actions={
          <>
            <IconButton icon={Search} label={t('shell.findMembers')} onPress={() => router.push('/members')} />
            <IconButton
              icon={Bell}
              label={t('shell.notifications')}
              badgeCount={unreadCount}
              onPress={() => router.push('/notifications')}
            />
            <Pressable
              role="button"
              aria-label={t('shell.myProfile')}
              onPress={() => router.push(`/members/${account.id}`)}
              className="active:opacity-70"
            >
              <Avatar member={account} size={44} />
            </Pressable>
          </>
        }
      >
        {children}
      </Screen>
    </View>
  );
}
