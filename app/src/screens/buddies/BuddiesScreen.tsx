import { matchesSearch } from '@shotline/core/common/text';
import { router } from 'expo-router';
import Inbox from 'lucide-react-native/icons/inbox';
import SearchX from 'lucide-react-native/icons/search-x';
import Users from 'lucide-react-native/icons/users';
import { useMemo, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card } from '@/components/Card';
import { EmptyState } from '@/components/EmptyState';
import { IconButton } from '@/components/IconButton';
import { List } from '@/components/List';
import { Screen } from '@/components/Screen';
import { SearchInput } from '@/components/SearchInput';
import { Skeleton } from '@/components/Skeleton';
import { listBuddies } from '@/features/buddies/buddyDirectory';
import { BuddyNameMenu } from '@/features/buddies/BuddyNameMenu';
import { describeBuddyHistory } from '@/features/buddies/buddyText';
import { openNewDive } from '@/features/dives/diveActions';
import { useIsLogbookLoading, useLogbook } from '@/features/dives/useLogbook';
import { MemberRow } from '@/features/members/MemberRow';
import { useSyncEngine } from '@/hooks/useSyncEngine';
import { joinDetails } from '@/lib/textFormat';

export function BuddiesScreen(): ReactNode {
  const { t } = useTranslation();
  const engine = useSyncEngine();
  const { dives, inboxTags } = useLogbook();
  const isLoading = useIsLogbookLoading();
  const [searchText, setSearchText] = useState('');
  const buddies = useMemo(
    () => listBuddies(dives).sort((first, second) => second.sharedDiveCount - first.sharedDiveCount),
    [dives],
  );

  const emptyState =
    buddies.length > 0 ? (
      <EmptyState icon={SearchX} title={t('common.noMatchesTitle')} message={t('common.noMatchesMessage')} />
    ) : (
      <EmptyState
        icon={Users}
        title={t('buddies.emptyTitle')}
        message={t('buddies.emptyMessage')}
        actions={[{ label: t('logbook.logDive'), onPress: openNewDive }]}
      />
    );

  return (
    <Screen
      title={t('buddies.title')}
      actions={
        <IconButton
          icon={Inbox}
          label={t('tags.title')}
          badgeCount={inboxTags.length}
          onPress={() => router.push('/tags')}
        />
      }
    >
      {buddies.length > 0 && (
        <View className="px-4 pt-4">
          <SearchInput label={t('buddies.search')} value={searchText} onChangeText={setSearchText} />
        </View>
      )}
      <List
        data={buddies.filter((buddy) => matchesSearch(buddy.name, searchText))}
        keyExtractor={(buddy) => buddy.key}
        onRefresh={engine.pullChanges}
        ListEmptyComponent={isLoading ? <Skeleton /> : emptyState}
        renderItem={({ item }) => (
          <Card className="py-3">
            <MemberRow
              member={item.member}
              title={item.name}
              subtitle={joinDetails([describeBuddyHistory(item), !item.member && t('buddies.typedName')])}
              trailing={!item.member && <BuddyNameMenu key={item.key} name={item.name} />}
              onPress={() => router.push({ pathname: '/buddies/[id]', params: { id: item.key } })}
            />
          </Card>
        )}
      />
    </Screen>
  );
}
