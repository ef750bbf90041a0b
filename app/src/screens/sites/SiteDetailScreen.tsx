import { canEditSite } from '@shotline/core/sites/siteContent';
import type { Site } from '@shotline/core/sites/types';
import { router } from 'expo-router';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import Merge from 'lucide-react-native/icons/merge';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ButtonRow } from '@/components/ButtonRow';
import { DetailBody } from '@/components/DetailBody';
import { Notice } from '@/components/Notice';
import { Screen } from '@/components/Screen';
import { SiteCentres } from '@/features/businesses/SiteCentres';
import { openNewDiveAtSite } from '@/features/dives/diveActions';
import { MiniMap } from '@/features/map/MiniMap';
import { getMemberName } from '@/features/members/memberText';
import { PhotoGallery } from '@/features/photos/PhotoGallery';
import { RefusedSiteNotice } from '@/features/sites/PendingSiteNotices';
import { SiteActions } from '@/features/sites/SiteActions';
import { SiteConditionCards } from '@/features/sites/SiteConditionCards';
import { SiteContributors, SiteCredit } from '@/features/sites/SiteCredit';
import { SiteFacts, SiteHeading } from '@/features/sites/SiteFacts';
import { NearbySites, RecentSiteDives, SiteSuggestionList } from '@/features/sites/SiteSections';
import { SITE_TYPE_ICONS } from '@/features/sites/siteTypes';
import { useQueuedSite } from '@/features/sites/useLocalSites';
import { useAccount } from '@/hooks/useAccount';
import { SiteLoader } from './SiteLoader';

const GALLERY_ASPECT_RATIO = 16 / 9;

function SiteFooter({ site }: { site: Site }): ReactNode {
  const { t } = useTranslation();
  const account = useAccount();
  return (
    <ButtonRow
      buttons={[
        !canEditSite(account, site) && {
          variant: 'secondary',
          label: t('sites.suggest'),
          onPress: () => router.push(`/sites/${site.id}/suggest`),
        },
        {
          label: t('sites.logDive'),
          onPress: () => openNewDiveAtSite(site),
        },
      ]}
    />
  );
}

function SiteDetail({ site, isRedirect }: { site: Site; isRedirect: boolean }): ReactNode {
  const { t } = useTranslation();
  const queuedEntry = useQueuedSite(site.id);
  const isSynced = queuedEntry === undefined;
  const photos = site.photos.map((photo) => ({
    ...photo,
    caption: t('sites.photoBy', { name: getMemberName(photo.photographer) }),
  }));
  return (
    <Screen
      title={t('sites.title')}
      actions={<SiteActions site={site} isSynced={isSynced} />}
      footer={<SiteFooter site={site} />}
    >
      <DetailBody className="gap-0 p-0">
        <PhotoGallery photos={photos} aspectRatio={GALLERY_ASPECT_RATIO} />
        <View className="gap-3 p-4">
          {isRedirect && <Notice icon={Merge} text={t('sites.redirected')} />}
          {queuedEntry?.state === 'pending' && <Notice tone="warning" icon={CloudUpload} text={t('sites.queued')} />}
          {queuedEntry?.state === 'failed' && (
            <RefusedSiteNotice entry={queuedEntry} onReplace={({ id }) => router.replace(`/sites/${id}`)} />
          )}
          <SiteHeading site={site} />
          <SiteCredit site={site} isSynced={isSynced} />
          {site.pendingSuggestionCount > 0 && <SiteSuggestionList site={site} />}
          <SiteFacts site={site} />
          {isSynced && <SiteConditionCards siteId={site.id} />}
          <MiniMap position={site} label={site.name} icon={SITE_TYPE_ICONS[site.type]} />
          {isSynced && <RecentSiteDives siteId={site.id} />}
          {isSynced && <SiteCentres siteId={site.id} />}
          <NearbySites site={site} />
          <SiteContributors site={site} />
        </View>
      </DetailBody>
    </Screen>
  );
}

export function SiteDetailScreen(): ReactNode {
  const { t } = useTranslation();
  return (
    <SiteLoader title={t('sites.title')}>
      {(site, requestedId) => <SiteDetail site={site} isRedirect={site.id !== requestedId.toLowerCase()} />}
    </SiteLoader>
  );
}
