import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { LoadMoreButton } from '@/components/PagedList';
import { SectionHeading } from '@/components/SectionHeading';
import { ConversationRow } from '@/features/chat/ConversationRow';
import { useConversations } from '@/features/chat/useConversations';

/** The seller's conversations about one listing. Renders nothing without any. */
export function ListingChats({ listingId }: { listingId: string }): ReactNode {
  const { t } = useTranslation();
  const query = useConversations({ listingId });
  if (!query.data?.length) return null;
  return (
    <>
      <SectionHeading title={t('listing.chats')} />
      {query.data.map((conversation) => (
        <ConversationRow key={conversation.id} conversation={conversation} />
      ))}
      <LoadMoreButton query={query} />
    </>
  );
}
