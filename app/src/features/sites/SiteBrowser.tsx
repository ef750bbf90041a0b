import type { SiteFilters } from '@shotline/core/sites/queries';
import type { SiteSummary } from '@shotline/core/sites/types';
import MapPin from 'lucide-react-native/icons/map-pin';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '@/components/EmptyState';
import { PlaceBrowser } from '@/features/map/PlaceBrowser';
import { fetchSiteClusters, fetchSites } from '@/services/sites';
import { SiteFilterFields } from './SiteFilterFields';
import { SiteRow } from './SiteRow';
import { SITE_TYPE_ICONS } from './siteTypes';
import { useOfflineSites } from './useLocalSites';

interface SiteBrowserProps {
  onSelect(site: SiteSummary): void;
  onCreate(): void;
  initialMode: 'map' | 'list';
  renderListHeader?(searchText: string): ReactNode;
}

function matchesFilters(site: SiteSummary, { type = site.type, countryCode, maxDepthM }: SiteFilters): boolean {
  return (
    site.type === type &&
    (countryCode === undefined || site.countryCode === countryCode) &&
    (maxDepthM === undefined || (site.maxDepthM !== null && site.maxDepthM <= maxDepthM))
  );
}

/** The site map and list with their search and filters. */
export function SiteBrowser({ onSelect, onCreate, ...props }: SiteBrowserProps): ReactNode {
  const { t } = useTranslation();
  const [filters, setFilters] = useState<SiteFilters>({});
  const offlineSites = useOfflineSites();
  return (
    <PlaceBrowser<SiteSummary>
      {...props}
      queryKey={['sites', 'browser', filters]}
      fetchPage={(http, parameters) => fetchSites(http, { ...filters, ...parameters })}
      fetchClusters={async (http, parameters) => {
        const { items } = await fetchSiteClusters(http, { ...filters, ...parameters });
        return items.map(({ siteCount, site, ...cluster }) => ({ ...cluster, placeCount: siteCount, place: site }));
      }}
      offlinePlaces={offlineSites.filter((site) => matchesFilters(site, filters))}
      renderPlace={(site, distanceKm) => (
        <SiteRow site={site} distanceKm={distanceKm} showsCredit onPress={() => onSelect(site)} />
      )}
      getMarkerIcon={(site) => SITE_TYPE_ICONS[site.type]}
      searchLabel={t('sites.search')}
      emptyState={<EmptyState icon={MapPin} title={t('sites.emptyTitle')} message={t('sites.emptyMessage')} />}
      filters={{
        activeCount: Object.values(filters).filter((value) => value !== undefined).length,
        onClear: () => setFilters({}),
        content: <SiteFilterFields filters={filters} onChange={setFilters} />,
      }}
      createAction={{ label: t('sites.add'), onPress: onCreate }}
    />
  );
}
