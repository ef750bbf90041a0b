import type { ConversationListing } from '@shotline/core/chat/types';
import Package from 'lucide-react-native/icons/package';
import type { ReactNode } from 'react';
import { IconCircle } from '@/components/IconCircle';
import { PhotoImage } from '@/features/photos/PhotoImage';

export const COVER_SIZE = 52;

export function ListingCover({ listing }: { listing: ConversationListing }): ReactNode {
  const [cover] = listing.photos;
  if (!cover) return <IconCircle icon={Package} size={COVER_SIZE} />;
  return (
    <PhotoImage
      storageKey={cover.storageKey}
      className="rounded-input"
      style={{ width: COVER_SIZE, height: COVER_SIZE }}
    />
  );
}
