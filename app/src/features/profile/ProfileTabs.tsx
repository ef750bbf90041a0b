import type { Dive } from '@shotline/core/dives/types';
import type { MemberProfile } from '@shotline/core/members/types';
import { useQueryClient } from '@tanstack/react-query';
import { router } from 'expo-router';
import MapPin from 'lucide-react-native/icons/map-pin';
import Store from 'lucide-react-native/icons/store';
import Waves from 'lucide-react-native/icons/waves-horizontal';
import { useState, type ComponentProps, type PropsWithChildren, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { EmptyState } from '@/components/EmptyState';
import { List } from '@/components/List';
import { LoadMoreButton } from '@/components/PagedList';
import { QueryView } from '@/components/QueryView';
import { SegmentedControl } from '@/components/SegmentedControl';
import { DiveRow } from '@/features/dives/DiveRow';
import { useMemberDives } from '@/features/dives/useDiveLists';
import { ListingRow } from '@/features/listings/ListingRow';
import { useMemberListings } from '@/features/listings/useListings';
import { ReviewSection } from '@/features/reviews/ReviewSection';
import { SiteRow } from '@/features/sites/SiteRow';
import { useMemberSites } from '@/features/sites/useSites';
import type { PagedQuery } from '@/hooks/usePagedQuery';

const TAB_NAMES = ['dives', 'listings', 'sites', 'reviews'] as const;

const LIST_TABS = {
  dives: { icon: Waves, editorPath: '/dives/new' },
  listings: { icon: Store, editorPath: '/listings/new' },
  sites: { icon: MapPin, editorPath: '/sites/new' },
};

type TabItem = Dive | ComponentProps<typeof ListingRow>['listing'] | ComponentProps<typeof SiteRow>['site'];

function renderTabItem({ item }: { item: TabItem }): ReactElement {
  if ('startAt' in item) return <DiveRow dive={item} />;
  return 'priceCents' in item ? <ListingRow listing={item} /> : <SiteRow site={item} />;
}

function EmptyTab({ tabName, isOwn }: { tabName: keyof typeof LIST_TABS; isOwn: boolean }): ReactNode {
  const { t } = useTranslation();
  const { icon, editorPath } = LIST_TABS[tabName];
  return (
    <EmptyState
      icon={icon}
      title={t(`profile.empty.${tabName}.title`)}
      message={t(`profile.empty.${tabName}.${isOwn ? 'own' : 'other'}`)}
      actions={isOwn ? [{ label: t(`profile.empty.${tabName}.action`), onPress: () => router.push(editorPath) }] : []}
    />
  );
}

interface ProfileTabsProps {
  profile: MemberProfile;
  isOwn: boolean;
  initialTabName: string | undefined;
}

/** One list for all tabs, so that switching keeps the scroll position. `children` scroll above the tabs. */
export function ProfileTabs({
  profile,
  isOwn,
  initialTabName,
  children,
}: PropsWithChildren<ProfileTabsProps>): ReactNode {
  const { t } = useTranslation();
  const queryClient = useQueryClient();
  const [selectedTabName, setSelectedTabName] = useState(initialTabName);
  const tabNames = TAB_NAMES.filter((name) => name !== 'reviews' || profile.reviewsEnabled);
  const tabName = tabNames.find((name) => name === selectedTabName) ?? 'dives';
  const queries: Record<keyof typeof LIST_TABS, PagedQuery<TabItem>> = {
    dives: useMemberDives(profile.id),
    listings: useMemberListings(profile.id),
    sites: useMemberSites(profile.id),
  };
  const query = tabName === 'reviews' ? null : queries[tabName];
  return (
    <List
      data={query?.data ?? []}
      keyExtractor={(item) => item.id}
      renderItem={renderTabItem}
      ListHeaderComponent={
        <View className="gap-3 pb-3">
          {children}
          <SegmentedControl
            label={t('profile.title')}
            choices={tabNames.map((value) => ({ value, label: t(`profile.tabs.${value}`) }))}
            value={tabName}
            onChange={setSelectedTabName}
          />
        </View>
      }
      ListEmptyComponent={
        tabName === 'reviews' ? (
          <View className="gap-3">
            <ReviewSection targetType="pro" targetId={profile.id} />
          </View>
        ) : (
          <QueryView query={queries[tabName]}>{() => <EmptyTab tabName={tabName} isOwn={isOwn} />}</QueryView>
        )
      }
      ListFooterComponent={<View>{query && <LoadMoreButton query={query} />}</View>}
      onEndReached={() => {
        if (query?.hasNextPage) void query.fetchNextPage({ cancelRefetch: false });
      }}
      onRefresh={() => queryClient.invalidateQueries({ predicate: ({ queryHash }) => queryHash.includes(profile.id) })}
    />
  );
}
