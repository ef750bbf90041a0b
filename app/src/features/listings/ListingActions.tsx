import { createURL } from 'expo-linking';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import Share from 'lucide-react-native/icons/share-2';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionMenu } from '@/components/ActionMenu';
import { Button } from '@/components/Button';
import { ButtonRow } from '@/components/ButtonRow';
import { IconButton } from '@/components/IconButton';
import { useOpenConversation } from '@/features/chat/useOpenConversation';
import { createReportAction } from '@/features/reports/ReportDialog';
import { useAccount } from '@/hooks/useAccount';
import { useAdapters } from '@/hooks/useAppServices';
import { navigateBack } from '@/lib/navigation';
import { showErrorToast } from '@/stores/feedbackStore';
import { formatListingPrice } from './listingText';
import { SaveListingButton } from './SaveListingButton';
import { useIsUnpublished } from './useListingDrafts';
import type { ListingView } from './useListingView';
import { useEditActions, useStatusActions } from './useSellerActions';

interface ListingActionsProps {
  listing: ListingView;
}

export function ListingHeaderActions({ listing }: ListingActionsProps): ReactNode {
  const { t } = useTranslation();
  const { shareProvider } = useAdapters();
  const isSeller = useAccount().id === listing.sellerId;
  const isUnpublished = useIsUnpublished(listing.id);
  const { editAction, deleteAction } = useEditActions(listing.id, navigateBack);

  function shareListing(): void {
    const url = createURL(`listings/${listing.id}`);
    shareProvider
      .shareText(t('listing.shareText', { title: listing.title, price: formatListingPrice(listing), url }))
      .catch(showErrorToast);
  }

  return (
    <>
      {isSeller ? <IconButton {...editAction} /> : <SaveListingButton listing={listing} />}
      <ActionMenu
        actions={[
          !isUnpublished && { label: t('common.share'), icon: Share, onPress: shareListing },
          isSeller ? deleteAction : createReportAction('listing', listing.id),
        ]}
      />
    </>
  );
}

function StatusButtons({ listing }: ListingActionsProps): ReactNode {
  const { statusActions, isChangingStatus, buyerPicker } = useStatusActions(listing);
  return (
    <>
      <ButtonRow
        buttons={statusActions.map((action) => ({
          ...action,
          variant: action === statusActions.at(-1) ? 'primary' : 'secondary',
          isDisabled: isChangingStatus,
        }))}
      />
      {buyerPicker}
    </>
  );
}

/** The chat button, or for the seller the status actions. */
export function ListingFooterActions({ listing }: ListingActionsProps): ReactNode {
  const { t } = useTranslation();
  const account = useAccount();
  const { mutate, isPending } = useOpenConversation();
  if (listing.sellerId === account.id) return <StatusButtons listing={listing} />;
  return (
    <Button
      label={t('listing.chat')}
      icon={MessageCircle}
      isLoading={isPending}
      onPress={() => mutate({ listingId: listing.id })}
    />
  );
}
