import type { ListingFilters, ListingSearch } from '@shotline/core/listings/schemas';
import { hashKey } from '@tanstack/react-query';
import BellPlus from 'lucide-react-native/icons/bell-plus';
import BellRing from 'lucide-react-native/icons/bell-ring';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Chip } from '@/components/Chip';
import { Text } from '@/components/Text';
import { joinDetails } from '@/lib/textFormat';
import { showToast } from '@/stores/feedbackStore';
import { useUnitSystem } from '@/stores/preferenceStore';
import { describeFilters } from './listingText';
import { useDeleteSearchMutation, useSavedSearches, useSaveSearchMutation } from './useSavedGear';

function toSavedFilters({ sort, lat, lng, ...filters }: ListingSearch): ListingFilters {
  return filters.radiusKm === undefined ? filters : { ...filters, lat, lng };
}

/** The active filters in words, with the control that saves them as a search. */
export function SearchSummary({ search }: { search: ListingSearch }): ReactNode {
  const { t } = useTranslation();
  const unitSystem = useUnitSystem();
  const saveMutation = useSaveSearchMutation();
  const deleteMutation = useDeleteSearchMutation();
  const filters = toSavedFilters(search);
  const savedSearch = useSavedSearches().data?.find((candidate) => hashKey([candidate.filters]) === hashKey([filters]));

  function toggleSavedSearch(): void {
    if (savedSearch) deleteMutation.mutate(savedSearch.id);
    else saveMutation.mutate(filters, { onSuccess: () => showToast(t('savedGear.searchSavedToast')) });
  }

  return (
    <View className="flex-row items-center gap-3">
      <Text variant="caption" numberOfLines={2} className="flex-1">
        {joinDetails(describeFilters(filters, unitSystem))}
      </Text>
      <Chip
        icon={savedSearch ? BellRing : BellPlus}
        label={t(savedSearch ? 'savedGear.searchSaved' : 'savedGear.saveSearch')}
        tone={savedSearch ? 'success' : 'info'}
        isDisabled={saveMutation.isPending || deleteMutation.isPending}
        onPress={toggleSavedSearch}
      />
    </View>
  );
}
