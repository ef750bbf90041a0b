import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { LoadMoreButton } from '@/components/PagedList';
import { QueryView } from '@/components/QueryView';
import { Sheet } from '@/components/Sheet';
import { useConversations } from '@/features/chat/useConversations';
import { MemberRow } from '@/features/members/MemberRow';

interface BuyerPickerProps {
  listingId: string;
  status: 'reserved' | 'sold';
  /** Receives null for a buyer outside Shotline. */
  onSelect(buyerId: string | null): void;
  onClose(): void;
}

/** Offers the members who have a conversation about the listing. */
export function BuyerPicker({ listingId, status, onSelect, onClose }: BuyerPickerProps): ReactNode {
  const { t } = useTranslation();
  const query = useConversations({ listingId });

  function selectBuyer(buyerId: string | null): void {
    onClose();
    onSelect(buyerId);
  }

  return (
    <Sheet title={t(`listing.buyerPicker.${status}`)} subtitle={t('listing.buyerPicker.subtitle')} onClose={onClose}>
      <QueryView query={query}>
        {(conversations) =>
          conversations
            .flatMap(({ otherMember, isBlockedByViewer }) => (otherMember && !isBlockedByViewer ? [otherMember] : []))
            .map((member) => (
              <Card key={member.id} className="py-2.5">
                <MemberRow member={member} role="button" onPress={() => selectBuyer(member.id)} />
              </Card>
            ))
        }
      </QueryView>
      <LoadMoreButton query={query} />
      <Button variant="secondary" label={t('listing.buyerPicker.someoneElse')} onPress={() => selectBuyer(null)} />
    </Sheet>
  );
}
