import type { Listing } from '@shotline/core/listings/types';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { PhotoImage } from '@/features/photos/PhotoImage';
import { cn } from '@/lib/classNames';

/** `className` gives the box its dimensions. */
export function ListingCover({
  listing,
  className,
}: {
  listing: Pick<Listing, 'photos'>;
  className: string;
}): ReactNode {
  const [cover] = listing.photos;
  if (!cover) return <View className={cn('bg-primary-container', className)} />;
  return <PhotoImage storageKey={cover.storageKey} className={className} />;
}
