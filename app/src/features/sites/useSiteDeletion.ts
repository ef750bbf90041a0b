import type { SiteSummary } from '@shotline/core/sites/types';
import { useTranslation } from 'react-i18next';
import { useSyncEngine } from '@/hooks/useSyncEngine';
import { deleteSite } from '@/services/sites';
import { confirmAction } from '@/stores/feedbackStore';
import { removeKnownSite } from '@/sync/sites/knownSites';
import { discardQueuedSite } from '@/sync/sites/siteWrites';
import { useQueuedSite } from './useLocalSites';
import { useSiteMutation } from './useSites';

/** Returns the function that asks for confirmation, then deletes a synced or queued site. */
export function useSiteDeletion({ id, name }: SiteSummary, onDeleted?: () => void): () => void {
  const { t } = useTranslation();
  const engine = useSyncEngine();
  const isQueued = useQueuedSite(id) !== undefined;
  const mutation = useSiteMutation(
    (http) => (isQueued ? discardQueuedSite(engine, id, { siteId: null, siteName: name }) : deleteSite(http, id)),
    () => {
      removeKnownSite(engine, id);
      onDeleted?.();
    },
  );
  async function confirmDeletion(): Promise<void> {
    const isConfirmed = await confirmAction({
      title: t('sites.deleteTitle', { name }),
      message: t('sites.deleteMessage'),
      confirmLabel: t('common.delete'),
      isDestructive: true,
    });
    if (isConfirmed) mutation.mutate();
  }

  return () => void confirmDeletion();
}
