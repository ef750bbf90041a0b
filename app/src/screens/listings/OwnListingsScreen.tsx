import { SALE_STATUSES, type SaleStatus } from '@shotline/core/listings/types';
import { router } from 'expo-router';
import Tag from 'lucide-react-native/icons/tag';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { EmptyState } from '@/components/EmptyState';
import { Fab } from '@/components/Fab';
import { PagedList } from '@/components/PagedList';
import { Screen } from '@/components/Screen';
import { SegmentedControl } from '@/components/SegmentedControl';
import { OwnListingRow } from '@/features/listings/OwnListingRow';
import { useOwnListings } from '@/features/listings/useOwnListings';

export function OwnListingsScreen(): ReactNode {
  const { t } = useTranslation();
  const [status, setStatus] = useState<SaleStatus>('available');
  const query = useOwnListings(status);
  return (
    <Screen title={t('ownListings.title')}>
      <View className="px-4 pt-3">
        <SegmentedControl
          label={t('ownListings.status')}
          choices={SALE_STATUSES.map((value) => ({ value, label: t(`listing.statuses.${value}`) }))}
          value={status}
          onChange={setStatus}
        />
      </View>
      <PagedList
        key={status}
        query={query}
        keyExtractor={(listing) => listing.id}
        // The key closes a row's open menu when the list recycles the row for another listing.
        renderItem={({ item }) => <OwnListingRow key={item.id} listing={item} />}
        emptyState={
          <EmptyState
            icon={Tag}
            title={t(`ownListings.empty.${status}.title`)}
            message={t(`ownListings.empty.${status}.message`)}
          />
        }
      />
      <Fab label={t('market.sell')} onPress={() => router.push('/listings/new')} />
    </Screen>
  );
}
