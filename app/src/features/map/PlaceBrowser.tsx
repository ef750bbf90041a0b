import ListIcon from 'lucide-react-native/icons/list';
import MapIcon from 'lucide-react-native/icons/map';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { type ButtonProps } from '@/components/Button';
import { Fab } from '@/components/Fab';
import { FilterButtons } from '@/components/FilterButtons';
import { IconButton } from '@/components/IconButton';
import { List } from '@/components/List';
import { Notice } from '@/components/Notice';
import { PagedList } from '@/components/PagedList';
import { SearchInput } from '@/components/SearchInput';
import { Sheet } from '@/components/Sheet';
import { useSearchText } from '@/hooks/useSearchText';
import { PlaceCard } from './PlaceCard';
import { PlaceMap } from './PlaceMap';
import { PlaceSortChips } from './PlaceSortChips';
import type { NamedPlace, PlaceSort, PlaceSource } from './types';
import { useHomeMapController } from './useHomeMapController';
import { searchOfflinePlaces, usePlaces } from './usePlaceQueries';
import { useUserLocation } from './useUserLocation';

interface PlaceBrowserProps<Place> extends PlaceSource<Place> {
  searchLabel: string;
  emptyState: ReactElement;
  /** `content` is shown in a sheet. */
  filters?: { activeCount: number; onClear(): void; content: ReactNode };
  createAction?: ButtonProps;
  initialMode?: 'map' | 'list';
  renderListHeader?(searchText: string): ReactNode;
}

/** A clustered map and a list that share one search and one set of filters. */
export function PlaceBrowser<Place extends NamedPlace>({
  searchLabel,
  emptyState,
  filters,
  createAction,
  initialMode = 'map',
  renderListHeader,
  ...source
}: PlaceBrowserProps<Place>): ReactNode {
  const { t } = useTranslation();
  const { searchText, setSearchText, searchQuery } = useSearchText();
  const { position } = useUserLocation();
  const controller = useHomeMapController(position);
  const [showsMap, setShowsMap] = useState(initialMode === 'map');
  const [preferredSort, setPreferredSort] = useState<PlaceSort>('distance');
  const [isFilterSheetOpen, setIsFilterSheetOpen] = useState(false);
  const origin = preferredSort === 'distance' ? position : null;
  const hasCriteria = searchQuery !== '' || Boolean(filters?.activeCount);
  const query = usePlaces(source, searchQuery, origin, { enabled: !showsMap || hasCriteria });
  const offlinePlaces = query.isError ? searchOfflinePlaces(source, searchQuery) : undefined;

  const listProps = {
    keyExtractor: (place: Place) => place.id,
    renderItem: ({ item }: { item: Place }) => <PlaceCard source={source} place={item} />,
    ListHeaderComponent: (
      <View className="-mt-1 gap-2 pb-3">
        {renderListHeader?.(searchText)}
        {offlinePlaces ? (
          <Notice tone="warning" text={t('map.offlinePlaces')} />
        ) : (
          <PlaceSortChips value={origin ? 'distance' : 'name'} onChange={setPreferredSort} />
        )}
      </View>
    ),
  };

  return (
    <View className="flex-1">
      <View className="flex-row items-center gap-2 border-b border-border bg-surface px-4 py-3">
        <View className="flex-1">
          <SearchInput label={searchLabel} value={searchText} onChangeText={setSearchText} />
        </View>
        {filters && (
          <IconButton
            icon={SlidersHorizontal}
            label={t('common.filters')}
            badgeCount={filters.activeCount}
            onPress={() => setIsFilterSheetOpen(true)}
          />
        )}
        <IconButton
          icon={showsMap ? ListIcon : MapIcon}
          label={t(showsMap ? 'map.showList' : 'map.showMap')}
          onPress={() => setShowsMap(!showsMap)}
        />
      </View>
      {showsMap ? (
        <PlaceMap
          source={source}
          controller={controller}
          searchQuery={searchQuery}
          matches={hasCriteria && !query.isPlaceholderData ? query.data : undefined}
          createAction={createAction}
        />
      ) : (
        <>
          {offlinePlaces ? (
            <List {...listProps} data={offlinePlaces} ListEmptyComponent={emptyState} onRefresh={query.refetch} />
          ) : (
            <PagedList {...listProps} query={query} emptyState={emptyState} />
          )}
          {createAction && <Fab {...createAction} />}
        </>
      )}
      {filters && isFilterSheetOpen && (
        <Sheet
          title={t('common.filters')}
          onClose={() => setIsFilterSheetOpen(false)}
          footer={
            <FilterButtons
              applyLabel={t('common.done')}
              canClear={filters.activeCount > 0}
              onApply={() => setIsFilterSheetOpen(false)}
              onClear={filters.onClear}
            />
          }
        >
          {filters.content}
        </Sheet>
      )}
    </View>
  );
}
