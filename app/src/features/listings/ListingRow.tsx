import type { Listing } from '@shotline/core/listings/types';
import { router } from 'expo-router';
import type { PropsWithChildren, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { Card } from '@/components/Card';
import { Text } from '@/components/Text';
import { joinDetails } from '@/lib/textFormat';
import { ListingCover } from './ListingCover';
import { ListingStatusBadge } from './ListingStatusBadge';
import { formatListingPrice } from './listingText';

interface ListingRowProps {
  listing: Listing;
  /** Shown under the condition. */
  badges?: ReactNode;
  /** A control at the right, outside the link. */
  trailing?: ReactNode;
}

/** A card that opens the listing. `children` go under the row. */
export function ListingRow({ listing, badges, trailing, children }: PropsWithChildren<ListingRowProps>): ReactNode {
  const { t } = useTranslation();
  return (
    <Card className="p-3">
      <View className="flex-row items-center">
        <Pressable
          role="link"
          onPress={() => router.push(`/listings/${listing.id}`)}
          className="flex-1 flex-row items-center gap-3 active:opacity-70"
        >
          <ListingCover listing={listing} className="h-[72px] w-[72px] rounded-input" />
          <View className="flex-1">
            <View className="flex-row flex-wrap items-center gap-x-1.5 gap-y-0.5">
              <Text variant="heading">{formatListingPrice(listing)}</Text>
              <ListingStatusBadge status={listing.status} />
            </View>
            <Text numberOfLines={2}>{listing.title}</Text>
            <Text variant="caption" numberOfLines={1}>
              {joinDetails([t(`listing.conditions.${listing.condition}`), listing.locality])}
            </Text>
            {badges ? <View className="mt-1 flex-row flex-wrap gap-1">{badges}</View> : null}
          </View>
        </Pressable>
        {trailing}
      </View>
      {children}
    </Card>
  );
}
