import type { Conversation, ConversationListing } from '@shotline/core/chat/types';
import type { SaleStatus } from '@shotline/core/listings/types';
import type { Member } from '@shotline/core/members/types';
import { router } from 'expo-router';
import BadgeCheck from 'lucide-react-native/icons/badge-check';
import Bookmark from 'lucide-react-native/icons/bookmark';
import BookmarkX from 'lucide-react-native/icons/bookmark-x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { Badge } from '@/components/Badge';
import { Chip, ChipRow } from '@/components/Chip';
import { Text } from '@/components/Text';
import { ListingCover } from '@/features/listings/ListingCover';
import { ListingStatusBadge } from '@/features/listings/ListingStatusBadge';
import { formatListingPrice } from '@/features/listings/listingText';
import { useListingStatusMutation } from '@/features/listings/useListings';
import { joinDetails } from '@/lib/textFormat';
import { confirmAction } from '@/stores/feedbackStore';
import { MAX_FONT_SCALES } from '@/theme/tokens';

const SALE_ACTION_ICONS = { reserved: Bookmark, available: BookmarkX, sold: BadgeCheck };

/** A reservation for someone else must be released before the listing is reserved for or sold to this buyer. */
function getNextStatuses({ status, isForBuyer }: ConversationListing): SaleStatus[] {
  if (status === 'available') return ['reserved', 'sold'];
  if (status === 'reserved') return isForBuyer ? ['available', 'sold'] : ['available'];
  return [];
}

function SaleActions({ listing, buyer }: { listing: ConversationListing; buyer: Member }): ReactNode {
  const { t } = useTranslation();
  const { mutate, isPending } = useListingStatusMutation();
  const nextStatuses = getNextStatuses(listing);
  if (nextStatuses.length === 0) return null;

  async function changeStatus(status: SaleStatus): Promise<void> {
    const isConfirmed = await confirmAction({
      title: t(`chat.sale.${status}.title`, { name: buyer.displayName }),
      message: t(`chat.sale.${status}.message`),
      confirmLabel: t(`chat.sale.${status}.action`),
    });
    if (isConfirmed) mutate({ listingId: listing.id, status, buyerId: status === 'available' ? undefined : buyer.id });
  }

  return (
    <ChipRow isScrollable className="-mt-1.5 mb-1.5">
      {nextStatuses.map((status) => (
        <Chip
          key={status}
          label={t(`chat.sale.${status}.action`)}
          icon={SALE_ACTION_ICONS[status]}
          tone="info"
          isDisabled={isPending}
          onPress={() => void changeStatus(status)}
        />
      ))}
    </ChipRow>
  );
}

/** A product conversation's listing with its live price and status, and the seller's actions. */
export function PinnedListing({ conversation }: { conversation: Conversation }): ReactNode {
  const { t } = useTranslation();
  const { listing, role, otherMember, isBlockedByViewer } = conversation;
  if (!listing) return null;
  const { status, isForBuyer } = listing;
  const isSeller = role === 'seller';
  const isAssigned = status === 'reserved' || status === 'sold';
  const assignmentText = isSeller && isAssigned && t(`chat.sale.${status}.${isForBuyer ? 'thisBuyer' : 'otherBuyer'}`);
  const price = formatListingPrice(listing);
  // An accepted offer leaves the listing's price unchanged, so it must not read as the agreed price.
  const priceText = isAssigned && listing.priceCents > 0 ? t('chat.listedPrice', { price }) : price;
  return (
    <View role="region" aria-label={t('chat.pinnedListing')} className="border-b border-border bg-surface">
      <Pressable
        role="link"
        disabled={!listing.isVisible}
        onPress={() => router.push(`/listings/${listing.id}`)}
        className="flex-row items-center gap-3 px-4 py-3 active:opacity-70"
      >
        <ListingCover listing={listing} className="size-[52px] rounded-input" />
        <View className="flex-1 flex-row flex-wrap items-center gap-x-2 gap-y-1">
          <View className="min-w-[140px] flex-1">
            <Text variant="strong" numberOfLines={1} maxFontSizeMultiplier={MAX_FONT_SCALES.fixed}>
              {listing.title}
            </Text>
            <Text variant="caption" maxFontSizeMultiplier={MAX_FONT_SCALES.fixed}>
              {joinDetails([assignmentText, priceText])}
            </Text>
          </View>
          {status === 'removed' ? (
            <Badge tone="inverse" label={t('chat.listingUnavailable')} />
          ) : (
            <ListingStatusBadge status={status} isForViewer={isForBuyer && !isSeller} />
          )}
        </View>
      </Pressable>
      {isSeller && otherMember && !isBlockedByViewer && <SaleActions listing={listing} buyer={otherMember} />}
    </View>
  );
}
