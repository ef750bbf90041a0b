import { canEditSite } from '@shotline/core/sites/siteContent';
import type { Site, SiteSummary } from '@shotline/core/sites/types';
import { Redirect, router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { SiteCreationForm } from '@/features/sites/SiteCreationForm';
import { SiteEditForm } from '@/features/sites/SiteEditForm';
import { useQueuedSite } from '@/features/sites/useLocalSites';
import { useAccount } from '@/hooks/useAccount';
import { returnToSite, SiteLoader } from './SiteLoader';

/** The screen below is Site detail or the moderation queue. */
function closeEditor(site: SiteSummary): void {
  if (router.canGoBack()) router.back();
  else returnToSite(site);
}

function SiteEditor({ site }: { site: Site }): ReactNode {
  const account = useAccount();
  const queuedEntry = useQueuedSite(site.id);
  if (queuedEntry) return <SiteCreationForm queuedCreation={queuedEntry.payload} onDone={returnToSite} />;
  if (!canEditSite(account, site)) return <Redirect href={`/sites/${site.id}/suggest`} />;
  return <SiteEditForm site={site} onDone={closeEditor} />;
}

export function EditSiteScreen(): ReactNode {
  const { t } = useTranslation();
  return <SiteLoader title={t('siteEditor.editTitle')}>{(site) => <SiteEditor site={site} />}</SiteLoader>;
}
