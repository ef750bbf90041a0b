import type { ListingSearch } from '@shotline/core/listings/schemas';
import { LISTING_CATEGORIES } from '@shotline/core/listings/types';
import { hashKey } from '@tanstack/react-query';
import { router } from 'expo-router';
import SearchX from 'lucide-react-native/icons/search-x';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import Store from 'lucide-react-native/icons/store';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ChoiceChips } from '@/components/ChoiceChips';
import { EmptyState } from '@/components/EmptyState';
import { Fab } from '@/components/Fab';
import { IconButton } from '@/components/IconButton';
import { SearchInput } from '@/components/SearchInput';
import { ListingGrid } from '@/features/listings/ListingGrid';
import { MarketFilterSheet } from '@/features/listings/MarketFilterSheet';
import { countActiveFilters, resolveSearch } from '@/features/listings/marketSearch';
import { MarketShortcuts } from '@/features/listings/MarketShortcuts';
import { SearchSummary } from '@/features/listings/SearchSummary';
import { useListingSearch } from '@/features/listings/useListings';
import { useUserLocation } from '@/features/map/useUserLocation';
import { TabScreen } from '@/features/shell/TabScreen';
import { useSearchText } from '@/hooks/useSearchText';

export function MarketScreen(): ReactNode {
  const { t } = useTranslation();
  const { searchText, setSearchText, searchQuery } = useSearchText();
  const [selection, setSelection] = useState<ListingSearch>({});
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const search = resolveSearch({ ...selection, q: searchQuery }, useUserLocation().position);
  const query = useListingSearch(search);
  const isFiltered = Boolean(search.q || search.currency) || countActiveFilters({ ...search, sort: undefined }) > 0;

  function clearSearch(): void {
    setSearchText('');
    setSelection({});
  }

  return (
    <TabScreen title={t('tabs.market')}>
      <View className="flex-row items-center gap-2.5 px-4 pb-1 pt-3">
        <View className="flex-1">
          <SearchInput label={t('market.search')} value={searchText} onChangeText={setSearchText} />
        </View>
        <IconButton
          icon={SlidersHorizontal}
          label={t('common.filters')}
          badgeCount={countActiveFilters(search)}
          onPress={() => setIsSheetOpen(true)}
        />
      </View>
      <ChoiceChips
        isScrollable
        label={t('listing.fields.category')}
        choices={[
          { value: undefined, label: t('market.all') },
          ...LISTING_CATEGORIES.map((value) => ({ value, label: t(`market.categories.${value}`) })),
        ]}
        value={search.category}
        onChange={(category) => setSelection({ ...search, category })}
      />
      <ListingGrid
        // A new search starts at the top.
        key={hashKey([search])}
        query={query}
        header={isFiltered ? <SearchSummary search={search} /> : <MarketShortcuts />}
        emptyState={
          isFiltered ? (
            <EmptyState
              icon={SearchX}
              title={t('market.noMatchesTitle')}
              message={t('market.noMatchesMessage')}
              actions={[{ label: t('market.showAll'), onPress: clearSearch }]}
            />
          ) : (
            <EmptyState icon={Store} title={t('market.emptyTitle')} message={t('market.emptyMessage')} />
          )
        }
      />
      <Fab label={t('market.sell')} onPress={() => router.push('/listings/new')} />
      {isSheetOpen && (
        <MarketFilterSheet search={search} onApply={setSelection} onClose={() => setIsSheetOpen(false)} />
      )}
    </TabScreen>
  );
}
