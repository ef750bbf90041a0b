import type { SaleStatus } from '@shotline/core/listings/types';
import { router } from 'expo-router';
import Bookmark from 'lucide-react-native/icons/bookmark';
import BookmarkX from 'lucide-react-native/icons/bookmark-x';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Pencil from 'lucide-react-native/icons/pencil';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { MenuAction } from '@/components/ActionMenu';
import { useSyncEngine } from '@/hooks/useSyncEngine';
import { deleteListing } from '@/services/listings';
import { confirmAction, showErrorToast } from '@/stores/feedbackStore';
import { discardListingDraft } from '@/sync/listings/listingOutbox';
import { BuyerPicker } from './BuyerPicker';
import { useIsUnpublished } from './useListingDrafts';
import { useListingStatusMutation } from './useListings';
import type { ListingView } from './useListingView';

type BuyerStatus = Exclude<SaleStatus, 'available'>;

interface StatusActions {
  /** The last is the main action. */
  statusActions: MenuAction[];
  isChangingStatus: boolean;
  /** Render it beside the actions. */
  buyerPicker: ReactNode;
}

/** A listing that the server has not stored yet has no status actions. */
export function useStatusActions(listing: ListingView): StatusActions {
  const { t } = useTranslation();
  const { mutate, isPending } = useListingStatusMutation();
  const [pickerStatus, setPickerStatus] = useState<BuyerStatus | null>(null);
  const listingId = listing.id;
  const isUnpublished = useIsUnpublished(listingId);

  function assignBuyer(status: BuyerStatus): void {
    if (listing.chatCount && !listing.buyerId) setPickerStatus(status);
    else mutate({ listingId, status });
  }

  async function releaseListing(): Promise<void> {
    const confirmation = {
      title: t('listing.actions.releaseTitle'),
      message: t('listing.actions.releaseMessage'),
      confirmLabel: t('listing.actions.release'),
    };
    if (!listing.buyerId || (await confirmAction(confirmation))) mutate({ listingId, status: 'available' });
  }

  const soldAction: MenuAction = {
    label: t('listing.actions.markSold'),
    icon: CircleCheck,
    onPress: () => assignBuyer('sold'),
  };
  const actionsByStatus: Record<SaleStatus, MenuAction[]> = {
    available: [
      { label: t('listing.actions.reserve'), icon: Bookmark, onPress: () => assignBuyer('reserved') },
      soldAction,
    ],
    reserved: [
      { label: t('listing.actions.release'), icon: BookmarkX, onPress: () => void releaseListing() },
      soldAction,
    ],
    sold: [
      { label: t('listing.actions.relist'), icon: RotateCw, onPress: () => mutate({ listingId, status: 'available' }) },
    ],
  };
  return {
    statusActions: isUnpublished ? [] : actionsByStatus[listing.status],
    isChangingStatus: isPending,
    buyerPicker: pickerStatus && (
      <BuyerPicker
        listingId={listingId}
        status={pickerStatus}
        onSelect={(buyerId) => mutate({ listingId, status: pickerStatus, buyerId })}
        onClose={() => setPickerStatus(null)}
      />
    ),
  };
}

export function useEditActions(
  listingId: string,
  onDeleted?: () => void,
): { editAction: MenuAction; deleteAction: MenuAction } {
  const { t } = useTranslation();
  const { http, store, invalidateQueries } = useSyncEngine();
  const isNew = useIsUnpublished(listingId);

  async function confirmDeletion(): Promise<void> {
    const isConfirmed = await confirmAction({
      title: t('listing.actions.deleteTitle'),
      message: t('listing.actions.deleteMessage'),
      confirmLabel: t('common.delete'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    if (!isNew) await deleteListing(http, listingId);
    await discardListingDraft(store, { listingId, isNew });
    onDeleted?.();
    invalidateQueries(['listings']);
  }

  return {
    editAction: {
      label: t('listing.actions.edit'),
      icon: Pencil,
      onPress: () => router.push(`/listings/${listingId}/edit`),
    },
    deleteAction: {
      label: t('listing.actions.delete'),
      icon: Trash,
      isDestructive: true,
      onPress: () => void confirmDeletion().catch(showErrorToast),
    },
  };
}
