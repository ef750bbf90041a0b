import { getCountryName } from '@shotline/core/geo/countries';
import type { Listing } from '@shotline/core/listings/types';
import { formatPrice } from '@shotline/core/money/money';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Chip } from '@/components/Chip';
import { Text } from '@/components/Text';
import { useUserLocation } from '@/features/map/useUserLocation';
import { useAccount } from '@/hooks/useAccount';
import { formatRelativeTime } from '@/lib/dateFormat';
import { joinDetails } from '@/lib/textFormat';
import { ListingStatusBadge } from './ListingStatusBadge';
import { formatListingPrice } from './listingText';
import { useListingDistance } from './useListingDistance';

/** Price, status, condition, title and location. */
export function ListingSummary({ listing }: { listing: Listing }): ReactNode {
  const { t } = useTranslation();
  const account = useAccount();
  // Reads the position when the listing was opened from a link.
  useUserLocation();
  const distance = useListingDistance(listing);
  const { locality, previousPriceCents, currency } = listing;
  const country = getCountryName(listing.countryCode);
  const previousPrice = previousPriceCents === null ? null : formatPrice(previousPriceCents, currency);
  return (
    <View className="gap-0.5">
      <ListingStatusBadge status={listing.status} isForViewer={listing.buyerId === account.id} className="self-start" />
      <View className="flex-row items-center gap-2">
        <View className="flex-1 flex-row flex-wrap items-center gap-x-2.5">
          <Text variant="display">{formatListingPrice(listing)}</Text>
          {previousPrice !== null && (
            <View accessible role="group" aria-label={t('listing.previousPrice', { price: previousPrice })}>
              <Text color="textMuted" className="line-through">
                {previousPrice}
              </Text>
            </View>
          )}
        </View>
        <Chip tone="info" label={t(`listing.conditions.${listing.condition}`)} />
      </View>
      <Text role="heading" variant="heading">
        {listing.title}
      </Text>
      <Text variant="caption">
        {joinDetails([
          locality ? t('listing.near', { locality, country }) : country,
          distance && t('listing.distance', { distance }),
          formatRelativeTime(listing.createdAt),
        ])}
      </Text>
    </View>
  );
}
