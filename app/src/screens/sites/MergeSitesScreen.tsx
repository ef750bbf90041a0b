import { getDistanceKm } from '@shotline/core/geo/coordinates';
import type { Site, SiteMergePreview } from '@shotline/core/sites/types';
import { Redirect } from 'expo-router';
import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/Button';
import { Notice } from '@/components/Notice';
import { QueryView } from '@/components/QueryView';
import { Screen, ScrollBody } from '@/components/Screen';
import { StepBackButton } from '@/components/StepBackButton';
import { formatDistance } from '@/features/map/formatDistance';
import { MergeCandidateList } from '@/features/sites/MergeCandidateList';
import { MergeComparison } from '@/features/sites/MergeComparison';
import { useMergePreview, useSiteMutation } from '@/features/sites/useSites';
import { useAccount } from '@/hooks/useAccount';
import { mergeSites } from '@/services/sites';
import { confirmAction, showToast } from '@/stores/feedbackStore';
import { useUnitSystem } from '@/stores/preferenceStore';
import { returnToSite, SiteLoader } from './SiteLoader';

/** Sites further apart than this are rarely the same one. */
const WARNING_DISTANCE_KM = 1;

function MergeButton({ source, target }: SiteMergePreview): ReactNode {
  const { t } = useTranslation();
  const mutation = useSiteMutation(
    (http) => mergeSites(http, source.site.id, target.site.id),
    () => {
      showToast(t('siteMerge.done'));
      returnToSite(target.site);
    },
  );

  async function confirmMerge(): Promise<void> {
    const isConfirmed = await confirmAction({
      title: t('siteMerge.confirmTitle', { sourceName: source.site.name, targetName: target.site.name }),
      message: t('siteMerge.confirmMessage'),
      confirmLabel: t('siteMerge.confirm'),
      isDestructive: true,
    });
    if (isConfirmed) mutation.mutate();
  }

  return <Button label={t('siteMerge.title')} isLoading={mutation.isPending} onPress={() => void confirmMerge()} />;
}

function MergeReview({
  siteId,
  otherSiteId,
  onBack,
}: {
  siteId: string;
  otherSiteId: string;
  onBack(): void;
}): ReactNode {
  const { t } = useTranslation();
  const unitSystem = useUnitSystem();
  const [isSwapped, setIsSwapped] = useState(false);
  const { data, error, refetch } = useMergePreview(siteId, otherSiteId);
  const preview = data && isSwapped ? { source: data.target, target: data.source } : data;

  return (
    <Screen
      title={t('siteMerge.title')}
      leading={<StepBackButton onBack={onBack} />}
      footer={preview && <MergeButton {...preview} />}
    >
      <QueryView query={{ data: preview, error, refetch }}>
        {({ source, target }) => {
          const distanceKm = getDistanceKm(source.site, target.site);
          return (
            <ScrollBody>
              <Notice
                tone={distanceKm > WARNING_DISTANCE_KM ? 'warning' : 'info'}
                text={t('siteMerge.effect', {
                  distance: formatDistance(distanceKm, unitSystem),
                  sourceName: source.site.name,
                  targetName: target.site.name,
                })}
              />
              <Button
                variant="secondary"
                size="small"
                icon={ArrowLeftRight}
                label={t('siteMerge.swap')}
                onPress={() => setIsSwapped(!isSwapped)}
              />
              <MergeComparison source={source} target={target} />
            </ScrollBody>
          );
        }}
      </QueryView>
    </Screen>
  );
}

function MergeSteps({ site }: { site: Site }): ReactNode {
  const { t } = useTranslation();
  const { role } = useAccount();
  const [otherSiteId, setOtherSiteId] = useState<string | null>(null);
  if (role !== 'moderator') return <Redirect href={`/sites/${site.id}`} />;
  if (otherSiteId)
    return <MergeReview siteId={site.id} otherSiteId={otherSiteId} onBack={() => setOtherSiteId(null)} />;
  return (
    <Screen title={t('siteMerge.title')}>
      <MergeCandidateList site={site} onSelect={setOtherSiteId} />
    </Screen>
  );
}

export function MergeSitesScreen(): ReactNode {
  const { t } = useTranslation();
  return <SiteLoader title={t('siteMerge.title')}>{(site) => <MergeSteps site={site} />}</SiteLoader>;
}
