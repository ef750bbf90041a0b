import { useTranslation } from 'react-i18next';
import { countUnsyncedChanges } from '@/features/settings/unsyncedChanges';
import { useAppServices } from '@/hooks/useAppServices';
import { useSyncEngine } from '@/hooks/useSyncEngine';
import { confirmAction, showErrorToast } from '@/stores/feedbackStore';

/** Returns a function that asks for confirmation, with a warning about unsynced entries, and signs out. */
export function useSignOut(): () => void {
  const { t } = useTranslation();
  const { sessionManager } = useAppServices();
  const { store } = useSyncEngine();

  async function confirmSignOut(): Promise<void> {
    const unsyncedCount = countUnsyncedChanges(store);
    const isConfirmed = await confirmAction({
      title: t('settings.signOutTitle'),
      message:
        unsyncedCount > 0 ? t('settings.signOutUnsynced', { count: unsyncedCount }) : t('settings.signOutMessage'),
      confirmLabel: t('settings.signOut'),
      isDestructive: unsyncedCount > 0,
    });
    if (isConfirmed) await sessionManager.endSession();
  }

  return () => void confirmSignOut().catch(showErrorToast);
}
