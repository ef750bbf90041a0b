import UserRoundSearch from 'lucide-react-native/icons/user-round-search';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { EmptyState } from '@/components/EmptyState';
import { Screen } from '@/components/Screen';
import { SearchInput } from '@/components/SearchInput';
import { MemberList } from '@/features/members/MemberList';
import { useMemberSearch } from '@/features/members/useMembers';
import { useAccount } from '@/hooks/useAccount';
import { useAdapters } from '@/hooks/useAppServices';
import { useSearchText } from '@/hooks/useSearchText';
import { showErrorToast } from '@/stores/feedbackStore';

export function MemberSearchScreen(): ReactNode {
  const { t } = useTranslation();
  const { displayName } = useAccount();
  const { shareProvider } = useAdapters();
  const { searchText, setSearchText, searchQuery } = useSearchText();
  const query = useMemberSearch(searchQuery);

  function shareInvitation(): void {
    shareProvider.shareText(t('members.invitation', { name: displayName })).catch(showErrorToast);
  }

  return (
    <Screen title={t('shell.findMembers')}>
      <View className="px-4 pt-4">
        <SearchInput autoFocus label={t('members.searchLabel')} value={searchText} onChangeText={setSearchText} />
      </View>
      <MemberList
        query={query}
        emptyState={
          <EmptyState
            icon={UserRoundSearch}
            title={t('members.noResultsTitle')}
            message={t(searchQuery ? 'members.noResultsMessage' : 'members.noMembersMessage')}
            actions={[{ label: t('members.invite'), onPress: shareInvitation }]}
          />
        }
      />
    </Screen>
  );
}
