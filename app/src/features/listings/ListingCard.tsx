import { getCountryName } from '@shotline/core/geo/countries';
import type { Listing } from '@shotline/core/listings/types';
import { router } from 'expo-router';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { Text } from '@/components/Text';
import { useAccount } from '@/hooks/useAccount';
import { joinDetails } from '@/lib/textFormat';
import { ListingCover } from './ListingCover';
import { ListingStatusBadge } from './ListingStatusBadge';
import { formatListingPrice } from './listingText';
import { SaveListingButton } from './SaveListingButton';
import { useListingDistance } from './useListingDistance';

/** A grid tile that fills its parent. */
export const ListingCard = memo(function ListingCard({ listing }: { listing: Listing }): ReactNode {
  const { t } = useTranslation();
  const account = useAccount();
  const locationText = useListingDistance(listing) ?? listing.locality ?? getCountryName(listing.countryCode);
  // Without the no-break space, a long price wraps after its currency code instead of inside the number.
  const priceText = formatListingPrice(listing).replace('\u00a0', ' ');
  return (
    <View className="grow overflow-hidden rounded-card border border-border bg-surface">
      <Pressable role="link" onPress={() => router.push(`/listings/${listing.id}`)} className="grow active:opacity-70">
        <ListingCover listing={listing} className="aspect-[6/5] w-full" />
        <View className="px-3 pb-3 pt-2">
          <Text variant="heading">{priceText}</Text>
          <Text numberOfLines={2}>{listing.title}</Text>
          <Text variant="caption" numberOfLines={1}>
            {joinDetails([t(`listing.conditions.${listing.condition}`), locationText])}
          </Text>
        </View>
        <ListingStatusBadge status={listing.status} className="absolute left-2.5 top-2.5" />
      </Pressable>
      {listing.sellerId !== account.id && (
        <View className="absolute right-0.5 top-0.5">
          <View className="absolute inset-[5px] rounded-full bg-surface" />
          <SaveListingButton listing={listing} variant="ghost" />
        </View>
      )}
    </View>
  );
});
