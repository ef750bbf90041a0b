import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { PendingSiteNotices } from './PendingSiteNotices';
import { SiteBrowser } from './SiteBrowser';

export function SitesPanel(): ReactNode {
  return (
    <>
      <PendingSiteNotices className="bg-surface px-4 pt-3" />
      <SiteBrowser
        initialMode="map"
        onSelect={(site) => router.push(`/sites/${site.id}`)}
        onCreate={() => router.push('/sites/new')}
      />
    </>
  );
}
