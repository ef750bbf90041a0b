import { useLocalSearchParams } from 'expo-router';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { DetailBody } from '@/components/DetailBody';
import { Notice } from '@/components/Notice';
import { QueryView } from '@/components/QueryView';
import { Screen } from '@/components/Screen';
import { Text } from '@/components/Text';
import { DraftNotice } from '@/features/listings/DraftNotice';
import { ListingFooterActions, ListingHeaderActions } from '@/features/listings/ListingActions';
import { ListingChats } from '@/features/listings/ListingChats';
import { ListingFacts } from '@/features/listings/ListingFacts';
import { ListingSummary } from '@/features/listings/ListingSummary';
import { OtherListings } from '@/features/listings/OtherListings';
import { SellerCard } from '@/features/listings/SellerCard';
import type { DraftEntry } from '@/features/listings/useListingDrafts';
import { useListingView, type ListingView } from '@/features/listings/useListingView';
import { PhotoGallery } from '@/features/photos/PhotoGallery';
import { useAccount } from '@/hooks/useAccount';

function ListingContent({
  listing,
  draftEntry,
}: {
  listing: ListingView;
  draftEntry: DraftEntry | undefined;
}): ReactNode {
  const { t } = useTranslation();
  const isSeller = useAccount().id === listing.sellerId;
  const { status, buyer, description } = listing;
  return (
    <DetailBody className="p-0">
      <PhotoGallery photos={listing.photos} aspectRatio={4 / 3} />
      <View className="gap-3 px-4 pb-4">
        <ListingSummary listing={listing} />
        {draftEntry && <DraftNotice entry={draftEntry} />}
        {listing.isHidden && <Notice tone="warning" text={t('listing.hiddenNotice')} />}
        {isSeller && buyer && status !== 'available' && (
          <Notice text={t(`listing.buyerStatuses.${status}`, { name: buyer.displayName })} />
        )}
        {description !== '' && <Text selectable>{description}</Text>}
        <ListingFacts listing={listing} />
        {isSeller ? <ListingChats listingId={listing.id} /> : <SellerCard listing={listing} />}
        <Notice icon={ShieldCheck} text={t('listing.safetyNotice')} />
        {!isSeller && <OtherListings listing={listing} />}
      </View>
    </DetailBody>
  );
}

export function ListingDetailScreen(): ReactNode {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useListingView(id);
  const { data: listing, draftEntry } = query;
  return (
    <Screen
      title={t('listing.title')}
      actions={listing && <ListingHeaderActions listing={listing} />}
      footer={listing && !draftEntry?.payload.isNew && <ListingFooterActions listing={listing} />}
    >
      <QueryView query={query}>{(data) => <ListingContent listing={data} draftEntry={draftEntry} />}</QueryView>
    </Screen>
  );
}
