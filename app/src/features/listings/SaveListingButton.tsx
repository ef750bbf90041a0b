import type { Listing } from '@shotline/core/listings/types';
import { selectionAsync } from 'expo-haptics';
import Heart from 'lucide-react-native/icons/heart';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '@/components/IconButton';
import { useSavedListingMutation } from './useSavedGear';

export function SaveListingButton({ listing, variant }: { listing: Listing; variant?: 'ghost' }): ReactNode {
  const { t } = useTranslation();
  const { id, title, isSaved } = listing;
  const { mutate } = useSavedListingMutation();
  return (
    <IconButton
      icon={Heart}
      label={t(isSaved ? 'savedGear.unsave' : 'savedGear.save', { title })}
      variant={variant}
      color={isSaved ? 'error' : 'text'}
      isFilled={isSaved}
      onPress={() => {
        void selectionAsync();
        mutate({ id, isSaved: !isSaved });
      }}
    />
  );
}
