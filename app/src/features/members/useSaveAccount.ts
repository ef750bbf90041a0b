import type { AccountUpdate } from '@shotline/core/members/schemas';
import { useQueryClient } from '@tanstack/react-query';
import { useAppServices } from '@/hooks/useAppServices';
import { useSyncEngine } from '@/hooks/useSyncEngine';
import { updateAccount } from '@/services/account';
import { sendWithPhotos } from '@/sync/localPhotos';

/** Returns a function that saves fields of the signed-in account and rejects when the save fails. */
export function useSaveAccount(): (update: AccountUpdate) => Promise<void> {
  const engine = useSyncEngine();
  const queryClient = useQueryClient();
  const { sessionManager } = useAppServices();
  return async (update) => {
    const photoKeys = update.avatarKey ? [update.avatarKey] : [];
    const account = await sendWithPhotos(engine, photoKeys, () => updateAccount(engine.http, update));
    await sessionManager.updateAccount(account);
    // The member's name and avatar appear in every resource.
    void queryClient.invalidateQueries();
  };
}
