import type { FollowListName } from '@shotline/core/members/types';
import { router, useLocalSearchParams } from 'expo-router';
import Users from 'lucide-react-native/icons/users';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '@/components/EmptyState';
import { Screen } from '@/components/Screen';
import { MemberList } from '@/features/members/MemberList';
import { useFollowList } from '@/features/members/useMembers';
import { useAccount } from '@/hooks/useAccount';

function FollowListScreen({ listName }: { listName: FollowListName }): ReactNode {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  const isOwn = useAccount().id === id;
  const query = useFollowList(id, listName);
  return (
    <Screen title={t(`members.${listName}.title`)}>
      <MemberList
        query={query}
        rowAction={isOwn && listName === 'followers' ? 'removeFollower' : undefined}
        emptyState={
          <EmptyState
            icon={Users}
            title={t(`members.${listName}.emptyTitle`)}
            message={t(`members.${listName}.${isOwn ? 'emptyOwn' : 'emptyOther'}`)}
            actions={isOwn ? [{ label: t('shell.findMembers'), onPress: () => router.push('/members') }] : []}
          />
        }
      />
    </Screen>
  );
}

export function FollowersScreen(): ReactNode {
  return <FollowListScreen listName="followers" />;
}

export function FollowingScreen(): ReactNode {
  return <FollowListScreen listName="following" />;
}
