import type { Site } from '@shotline/core/sites/types';
import Clock from 'lucide-react-native/icons/clock';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '@/components/EmptyState';
import { PagedList } from '@/components/PagedList';
import { Screen } from '@/components/Screen';
import { RevisionCard } from '@/features/sites/RevisionCard';
import { useSiteRevisions } from '@/features/sites/useSites';
import { SiteLoader } from './SiteLoader';

function SiteHistory({ site }: { site: Site }): ReactNode {
  const { t } = useTranslation();
  const query = useSiteRevisions(site.id);
  return (
    <Screen title={t('siteHistory.titleFor', { name: site.name })}>
      <PagedList
        query={query}
        keyExtractor={({ id }) => id}
        renderItem={({ item }) => <RevisionCard site={site} siteRevision={item} />}
        emptyState={
          <EmptyState icon={Clock} title={t('siteHistory.emptyTitle')} message={t('siteHistory.emptyMessage')} />
        }
      />
    </Screen>
  );
}

export function SiteHistoryScreen(): ReactNode {
  const { t } = useTranslation();
  return <SiteLoader title={t('siteHistory.title')}>{(site) => <SiteHistory site={site} />}</SiteLoader>;
}
