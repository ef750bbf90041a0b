import { router } from 'expo-router';
import { t } from 'i18next';
import { confirmAction, showToast } from '@/stores/feedbackStore';
import { deleteDive } from '@/sync/dives/diveWrites';
import type { SyncEngine } from '@/sync/syncEngine';
import type { SyncContext } from '@/sync/types';

export function returnToLogbook(): void {
  router.dismissTo('/logbook');
}

export function openNewDive(): void {
  router.push('/dives/new');
}

export function openNewDiveAtSite(site: { id: string; name: string }): void {
  router.push({ pathname: '/dives/new', params: { siteId: site.id, siteName: site.name } });
}

export function openNextDive(previousDiveId: string): void {
  router.push({ pathname: '/dives/new', params: { previousDiveId } });
}

/** Rejects when the server is unreachable. */
export async function syncLogbook(engine: SyncEngine): Promise<void> {
  await Promise.all([engine.flushOutbox(), engine.pullChanges()]);
}

/** Resolves to whether the dive was deleted. */
export async function confirmAndDeleteDive(context: SyncContext, diveId: string): Promise<boolean> {
  const isConfirmed = await confirmAction({
    title: t('dive.deleteTitle'),
    message: t('dive.deleteMessage'),
    confirmLabel: t('common.delete'),
    isDestructive: true,
  });
  if (!isConfirmed) return false;
  await deleteDive(context, diveId);
  showToast(t('dive.deleted'));
  return true;
}
