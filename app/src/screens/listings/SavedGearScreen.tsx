import { router } from 'expo-router';
import BellRing from 'lucide-react-native/icons/bell-ring';
import Heart from 'lucide-react-native/icons/heart';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { EmptyState } from '@/components/EmptyState';
import { PagedList } from '@/components/PagedList';
import { Screen } from '@/components/Screen';
import { SegmentedControl } from '@/components/SegmentedControl';
import { ListingGrid } from '@/features/listings/ListingGrid';
import { SavedSearchRow } from '@/features/listings/SavedSearchRow';
import { useSavedListings, useSavedSearches } from '@/features/listings/useSavedGear';

const SECTIONS = ['listings', 'searches'] as const;

export function SavedGearScreen(): ReactNode {
  const { t } = useTranslation();
  const [section, setSection] = useState<(typeof SECTIONS)[number]>('listings');
  const listingsQuery = useSavedListings();
  const searchesQuery = useSavedSearches();
  const emptyState = (
    <EmptyState
      icon={section === 'listings' ? Heart : BellRing}
      title={t(`savedGear.empty.${section}.title`)}
      message={t(`savedGear.empty.${section}.message`)}
      actions={[{ label: t('savedGear.browse'), onPress: () => router.dismissTo('/market') }]}
    />
  );
  return (
    <Screen title={t('savedGear.title')}>
      <View className="px-4 pt-3">
        <SegmentedControl
          label={t('savedGear.title')}
          choices={SECTIONS.map((value) => ({ value, label: t(`savedGear.${value}`) }))}
          value={section}
          onChange={setSection}
        />
      </View>
      {section === 'listings' ? (
        <ListingGrid query={listingsQuery} emptyState={emptyState} />
      ) : (
        <PagedList
          query={searchesQuery}
          keyExtractor={(savedSearch) => savedSearch.id}
          renderItem={({ item }) => <SavedSearchRow savedSearch={item} />}
          emptyState={emptyState}
        />
      )}
    </Screen>
  );
}
