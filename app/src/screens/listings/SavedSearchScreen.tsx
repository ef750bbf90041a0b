import type { ListingFilters } from '@shotline/core/listings/schemas';
import { useLocalSearchParams } from 'expo-router';
import BellRing from 'lucide-react-native/icons/bell-ring';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Chip, ChipRow } from '@/components/Chip';
import { EmptyState } from '@/components/EmptyState';
import { NotFoundState } from '@/components/ErrorState';
import { QueryView } from '@/components/QueryView';
import { Screen } from '@/components/Screen';
import { ListingGrid } from '@/features/listings/ListingGrid';
import { describeFilters } from '@/features/listings/listingText';
import { useListingSearch } from '@/features/listings/useListings';
import { useSavedSearches } from '@/features/listings/useSavedGear';
import { useUnitSystem } from '@/stores/preferenceStore';

function SearchResults({ filters }: { filters: ListingFilters }): ReactNode {
  const { t } = useTranslation();
  const query = useListingSearch(filters);
  const phrases = describeFilters(filters, useUnitSystem());
  return (
    <ListingGrid
      query={query}
      header={
        <ChipRow className="pt-1">
          {phrases.map((phrase, index) => (
            <Chip key={index} tone="info" label={phrase} />
          ))}
        </ChipRow>
      }
      emptyState={
        <EmptyState icon={BellRing} title={t('market.noMatchesTitle')} message={t('savedGear.noMatchesMessage')} />
      }
    />
  );
}

export function SavedSearchScreen(): ReactNode {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useSavedSearches();
  return (
    <Screen title={t('savedGear.searchTitle')}>
      <QueryView query={query}>
        {(savedSearches) => {
          const filters = savedSearches.find((savedSearch) => savedSearch.id === id)?.filters;
          return filters ? <SearchResults filters={filters} /> : <NotFoundState />;
        }}
      </QueryView>
    </Screen>
  );
}
