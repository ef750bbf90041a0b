import MessageCircle from 'lucide-react-native/icons/message-circle';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionMenu } from '@/components/ActionMenu';
import { Badge } from '@/components/Badge';
import { joinDetails } from '@/lib/textFormat';
import { DraftNotice } from './DraftNotice';
import { ListingRow } from './ListingRow';
import { useDraftEntry, type DraftEntry } from './useListingDrafts';
import type { ListingView } from './useListingView';
import { useEditActions, useStatusActions } from './useSellerActions';

function OwnListingBadges({ listing, draftEntry }: { listing: ListingView; draftEntry?: DraftEntry }): ReactNode {
  const { t } = useTranslation();
  const { chatCount = 0, unreadCount = 0, isHidden } = listing;
  return (
    <>
      {draftEntry && (
        <Badge
          tone={draftEntry.state === 'failed' ? 'error' : 'warning'}
          label={t(`ownListings.syncStates.${draftEntry.state}`)}
        />
      )}
      {isHidden && <Badge tone="error" label={t('listing.hidden')} />}
      {chatCount > 0 && (
        <Badge
          tone={unreadCount > 0 ? 'primary' : 'info'}
          icon={MessageCircle}
          label={joinDetails([
            t('ownListings.chatCount', { count: chatCount }),
            unreadCount > 0 && t('ownListings.unreadCount', { count: unreadCount }),
          ])}
        />
      )}
    </>
  );
}

export function OwnListingRow({ listing }: { listing: ListingView }): ReactNode {
  const draftEntry = useDraftEntry(listing.id);
  const { t } = useTranslation();
  const { statusActions, buyerPicker } = useStatusActions(listing);
  const { editAction, deleteAction } = useEditActions(listing.id);
  return (
    <ListingRow
      listing={listing}
      badges={<OwnListingBadges listing={listing} draftEntry={draftEntry} />}
      trailing={
        <ActionMenu
          variant="ghost"
          label={t('listing.actions.manage', { title: listing.title })}
          actions={[editAction, ...statusActions, deleteAction]}
        />
      }
    >
      {draftEntry && <DraftNotice entry={draftEntry} />}
      {buyerPicker}
    </ListingRow>
  );
}
