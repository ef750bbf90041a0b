import { router } from 'expo-router';
import Heart from 'lucide-react-native/icons/heart';
import Tag from 'lucide-react-native/icons/tag';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ButtonRow } from '@/components/ButtonRow';
import { Notice } from '@/components/Notice';
import { useDraftEntries } from './useListingDrafts';

/** Links to Saved and My listings, and a notice while a listing has failed to send. */
export function MarketShortcuts(): ReactNode {
  const { t } = useTranslation();
  const failedCount = useDraftEntries().filter((entry) => entry.state === 'failed').length;
  const shortcuts = [
    { label: t('savedGear.title'), icon: Heart, path: '/listings/saved' },
    { label: t('ownListings.title'), icon: Tag, path: '/listings/own' },
  ];
  return (
    <>
      <ButtonRow
        size="small"
        className="gap-x-3"
        buttons={shortcuts.map(({ path, ...button }) => ({
          ...button,
          variant: 'secondary',
          onPress: () => router.push(path),
        }))}
      />
      {failedCount > 0 && <Notice tone="error" text={t('ownListings.failedCount', { count: failedCount })} />}
    </>
  );
}
