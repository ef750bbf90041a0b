import Check from 'lucide-react-native/icons/check';
import Plus from 'lucide-react-native/icons/plus';
import { useMemo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { IconCircle } from '@/components/IconCircle';
import { List } from '@/components/List';
import { Notice } from '@/components/Notice';
import { LoadMoreButton } from '@/components/PagedList';
import { SectionHeading } from '@/components/SectionHeading';
import { Spinner } from '@/components/Spinner';
import { Text } from '@/components/Text';
import { useLogbook } from '@/features/dives/useLogbook';
import { MemberRow } from '@/features/members/MemberRow';
import { describeMember } from '@/features/members/memberText';
import { useMemberSearch } from '@/features/members/useMembers';
import { useAccount } from '@/hooks/useAccount';
import { useLocalCollection } from '@/hooks/useSyncEngine';
import { getErrorText } from '@/lib/errorText';
import { joinDetails } from '@/lib/textFormat';
import { useIsOnline } from '@/stores/connectionStore';
import { listBuddyCandidates, type BuddyCandidate } from './buddyCandidates';
import { listBuddies, type Buddy } from './buddyDirectory';
import { isBuddySelected, type BuddySelection } from './buddySelection';
import { describeBuddyHistory } from './buddyText';

interface CandidateProps {
  /** With it, rows are checkboxes and include typed names. Without it, one member is chosen. */
  selection?: BuddySelection;
  onPress(buddy: Buddy): void;
}

function CandidateRow({ candidate, selection, onPress }: CandidateProps & { candidate: BuddyCandidate }): ReactNode {
  const { t } = useTranslation();
  const { buddy, summary, history } = candidate;
  const isSelected = selection && isBuddySelected(selection, buddy);
  return (
    <Pressable
      role={selection ? 'checkbox' : 'button'}
      aria-checked={isSelected}
      onPress={() => onPress(buddy)}
      className="active:opacity-70"
    >
      <MemberRow
        member={buddy.member}
        title={buddy.name}
        subtitle={joinDetails([
          summary && describeMember(summary),
          !buddy.member && t('buddies.typedName'),
          !summary && history && describeBuddyHistory(history),
        ])}
        onPress={undefined}
        trailing={
          selection && <IconCircle size={32} icon={isSelected ? Check : Plus} tone={isSelected ? 'primary' : 'info'} />
        }
      />
    </Pressable>
  );
}

interface BuddyCandidateListProps extends CandidateProps {
  searchText: string;
  /** The debounced `searchText`. */
  searchQuery: string;
  header?: ReactNode;
}

export function BuddyCandidateList({
  searchText,
  searchQuery,
  header,
  ...rowProps
}: BuddyCandidateListProps): ReactNode {
  const { t } = useTranslation();
  const account = useAccount();
  const isOnline = useIsOnline();
  const { dives } = useLogbook();
  const buddySummaries = useLocalCollection('buddySummaries');
  const followees = useLocalCollection('followees');
  const memberQuery = useMemberSearch(searchQuery);
  const histories = useMemo(() => listBuddies(dives), [dives]);
  const isSearching = searchText.trim() !== '';
  const isQueryCurrent = searchQuery === searchText.trim() && !memberQuery.isPlaceholderData;
  const foundMembers = isSearching && isQueryCurrent ? memberQuery.data : undefined;
  const candidates = listBuddyCandidates(
    {
      histories,
      buddySummaries: [...buddySummaries.values()],
      followees: [...followees.values()],
      foundMembers: foundMembers ?? [],
    },
    searchText,
  ).filter(({ buddy }) => (buddy.member ? buddy.key !== account.id : rowProps.selection));

  function renderSearchStatus(): ReactNode {
    if (isSearching && !isOnline) return <Notice text={t('buddies.searchOffline')} />;
    if (isSearching && memberQuery.error) {
      const retryAction = { label: t('common.retry'), onPress: () => void memberQuery.refetch() };
      return <Notice tone="error" text={getErrorText(memberQuery.error)} actions={[retryAction]} />;
    }
    if (isSearching && !foundMembers) return <Spinner />;
    if (candidates.length > 0) return isSearching && <LoadMoreButton query={memberQuery} />;
    return (
      <Text color="textMuted" className="text-center">
        {t(isSearching ? 'buddies.noMembersFound' : 'buddies.searchHint')}
      </Text>
    );
  }

  return (
    <List
      data={candidates}
      keyExtractor={({ buddy }) => buddy.key}
      ListHeaderComponent={<View>{header}</View>}
      ListFooterComponent={<View className="pt-4">{renderSearchStatus()}</View>}
      renderItem={({ item, index }) => (
        <View className="gap-3">
          {item.section !== candidates[index - 1]?.section && (
            <View className="pt-1">
              <SectionHeading title={t(`buddies.sections.${item.section}`)} />
            </View>
          )}
          <CandidateRow candidate={item} {...rowProps} />
        </View>
      )}
    />
  );
}
