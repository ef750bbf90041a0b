import type { Listing } from '@shotline/core/listings/types';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { SectionHeading } from '@/components/SectionHeading';
import { useWindowLayout } from '@/hooks/useWindowLayout';
import { ListingCard } from './ListingCard';
import { useMemberListings } from './useListings';

/** The seller's profile lists the rest. */
const MAX_OTHER_LISTINGS = 8;

/** The other available listings of the seller of `listing`. */
export function OtherListings({ listing }: { listing: Listing }): ReactNode {
  const { t } = useTranslation();
  const { isLargeText } = useWindowLayout();
  const { data = [] } = useMemberListings(listing.sellerId, 'available');
  const otherListings = data.filter(({ id }) => id !== listing.id).slice(0, MAX_OTHER_LISTINGS);
  if (otherListings.length === 0) return null;
  return (
    <>
      <SectionHeading title={t('listing.otherListings', { name: listing.seller.displayName })} />
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        className="-mx-4"
        contentContainerClassName="gap-3 px-4"
      >
        {otherListings.map((otherListing) => (
          <View key={otherListing.id} className={isLargeText ? 'w-64' : 'w-40'}>
            <ListingCard listing={otherListing} />
          </View>
        ))}
      </ScrollView>
    </>
  );
}
