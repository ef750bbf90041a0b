import type { Dive } from '@shotline/core/dives/types';
import { t } from 'i18next';
import { confirmAction, showErrorToast, showToast } from '@/stores/feedbackStore';
import { removeTag } from '@/sync/dives/tagResponses';
import type { SyncContext } from '@/sync/types';

/** Removes the member's tag from `source` after confirmation, and shows the outcome. */
export async function confirmAndRemoveTag(context: SyncContext, source: Dive, onRemoved?: () => void): Promise<void> {
  const isConfirmed = await confirmAction({
    title: t('tags.removeTitle'),
    message: t('tags.removeMessage', { name: source.owner.displayName }),
    confirmLabel: t('tags.remove'),
    isDestructive: true,
  });
  if (!isConfirmed) return;
  await removeTag(context, source.id).then(() => {
    showToast(t('tags.removed'));
    onRemoved?.();
  }, showErrorToast);
}
