import type { Site } from '@shotline/core/sites/types';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { CountBadge } from '@/components/CountBadge';
import { Notice } from '@/components/Notice';
import { LoadMoreButton } from '@/components/PagedList';
import { SectionHeading } from '@/components/SectionHeading';
import { Skeleton } from '@/components/Skeleton';
import { DiveRow } from '@/features/dives/DiveRow';
import { useSiteDives } from '@/features/dives/useDiveLists';
import { MemberRow } from '@/features/members/MemberRow';
import { formatRelativeTime } from '@/lib/dateFormat';
import { getErrorText } from '@/lib/errorText';
import { joinDetails } from '@/lib/textFormat';
import { SiteRow } from './SiteRow';
import { useNearbySites, useSiteSuggestions } from './useSites';

const PREVIEW_ROW_COUNT = 3;

/** The pending suggestions that the member made or may review. */
export function SiteSuggestionList({ site }: { site: Site }): ReactNode {
  const { t } = useTranslation();
  const query = useSiteSuggestions(site.id);
  return (
    <Card
      title={t('siteSuggestion.pendingList')}
      accessory={<CountBadge count={site.pendingSuggestionCount} />}
      className="gap-2"
    >
      {query.data?.map(({ id, author, changes, createdAt }) => (
        <MemberRow
          key={id}
          member={author}
          subtitle={joinDetails([
            formatRelativeTime(createdAt),
            [...new Set(changes.map(({ field }) => t(`sites.fields.${field}`)))].join(', '),
          ])}
          onPress={() => router.push(`/site-suggestions/${id}`)}
        />
      ))}
      <LoadMoreButton query={query} />
    </Card>
  );
}

export function RecentSiteDives({ siteId }: { siteId: string }): ReactNode {
  const { t } = useTranslation();
  const { data: dives, error, refetch } = useSiteDives(siteId);
  return (
    <View className="mt-1 gap-3">
      <SectionHeading title={t('sites.dives')} />
      {!dives && !error && <Skeleton rowCount={1} />}
      {!dives && error && (
        <Notice text={getErrorText(error)} actions={[{ label: t('common.retry'), onPress: () => void refetch() }]} />
      )}
      {dives?.length === 0 && <Notice text={t('sites.noDivesMessage')} />}
      {dives?.slice(0, PREVIEW_ROW_COUNT).map((dive) => (
        <DiveRow key={dive.id} dive={dive} showsOwner />
      ))}
      {dives && dives.length > PREVIEW_ROW_COUNT && (
        <Button
          variant="secondary"
          size="small"
          label={t('sites.allDives')}
          onPress={() => router.push(`/sites/${siteId}/dives`)}
        />
      )}
    </View>
  );
}

export function NearbySites({ site }: { site: Site }): ReactNode {
  const { t } = useTranslation();
  const nearbySites = useNearbySites(site, site.id, PREVIEW_ROW_COUNT);
  if (nearbySites.length === 0) return null;
  return (
    <View className="mt-1 gap-3">
      <SectionHeading title={t('sites.nearby')} />
      {nearbySites.map((nearbySite) => (
        <SiteRow key={nearbySite.id} site={nearbySite} />
      ))}
    </View>
  );
}
