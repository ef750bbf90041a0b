import type { BusinessFilters } from '@shotline/core/businesses/schemas';
import type { BusinessSummary } from '@shotline/core/businesses/types';
import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ChoiceChips } from '@/components/ChoiceChips';
import { EmptyState } from '@/components/EmptyState';
import { Field } from '@/components/form/Field';
import { CountryFilter } from '@/features/map/CountryFilter';
import { PlaceBrowser } from '@/features/map/PlaceBrowser';
import { fetchBusinessClusters, fetchBusinesses } from '@/services/businesses';
import { BusinessRow } from './BusinessRow';
import { BUSINESS_ICONS, getBusinessTypeChoices } from './businessTypes';

export function CentresPanel(): ReactNode {
  const { t } = useTranslation();
  const [filters, setFilters] = useState<Pick<BusinessFilters, 'type' | 'countryCode'>>({});
  const filterInputs = (
    <>
      <Field label={t('centres.type')}>
        <ChoiceChips
          label={t('centres.type')}
          choices={[{ value: undefined, label: t('centres.anyType') }, ...getBusinessTypeChoices()]}
          value={filters.type}
          onChange={(type) => setFilters({ ...filters, type })}
        />
      </Field>
      <CountryFilter value={filters.countryCode} onChange={(countryCode) => setFilters({ ...filters, countryCode })} />
    </>
  );
  return (
    <PlaceBrowser<BusinessSummary>
      queryKey={['businesses', filters]}
      fetchPage={(http, parameters) => fetchBusinesses(http, { ...parameters, ...filters })}
      fetchClusters={(http, parameters) => fetchBusinessClusters(http, { ...parameters, ...filters })}
      renderPlace={(business, distanceKm) => <BusinessRow business={business} distanceKm={distanceKm} />}
      getMarkerIcon={(business) => BUSINESS_ICONS[business.type]}
      searchLabel={t('centres.search')}
      emptyState={
        <EmptyState
          icon={BUSINESS_ICONS.dive_centre}
          title={t('centres.emptyTitle')}
          message={t('centres.emptyMessage')}
        />
      }
      filters={{
        activeCount: Object.values(filters).filter(Boolean).length,
        onClear: () => setFilters({}),
        content: filterInputs,
      }}
      createAction={{ label: t('centres.add'), onPress: () => router.push('/centres/new') }}
    />
  );
}
