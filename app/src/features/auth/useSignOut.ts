import { useTranslation } from 'react-i18next';
import { countUnsyncedChanges } from '@/features/settings/unsyncedChanges';
import { useAppServices } from '@/hooks/useAppServices';
import { useSyncEngine } from '@/hooks/useSyncEngine';
import { createTokenClient, revokeSession } from '@/services/auth';
import { confirmAction, showErrorToast } from '@/stores/feedbackStore';
import { useSessionStore } from '@/stores/sessionStore';

/** Returns a function that asks for confirmation, with a warning about unsynced entries, and signs out. */
export function useSignOut(): () => void {
  const { t } = useTranslation();
  const { sessionManager } = useAppServices();
  const { store, http } = useSyncEngine();

  async function confirmSignOut(): Promise<void> {
    const unsyncedCount = countUnsyncedChanges(store);
    const isConfirmed = await confirmAction({
      title: t('settings.signOutTitle'),
      message:
        unsyncedCount > 0 ? t('settings.signOutUnsynced', { count: unsyncedCount }) : t('settings.signOutMessage'),
      confirmLabel: t('settings.signOut'),
      isDestructive: unsyncedCount > 0,
    });
    if (!isConfirmed) return;
    const { token } = useSessionStore.getState();
    await sessionManager.endSession();
    // Offline the revocation fails. The device has already deleted the only copy of the token.
    if (token) await Promise.allSettled([revokeSession(createTokenClient(http.baseUrl, token))]);
  }

  return () => void confirmSignOut().catch(showErrorToast);
}
