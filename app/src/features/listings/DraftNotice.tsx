import type { ErrorPayload } from '@shotline/core/common/errors';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '@/components/Notice';
import { useSyncEngine } from '@/hooks/useSyncEngine';
import { getErrorText, getFieldErrorText } from '@/lib/errorText';
import { confirmAction, showErrorToast } from '@/stores/feedbackStore';
import { discardListingDraft, retryListingDraft } from '@/sync/listings/listingOutbox';
import type { DraftEntry } from './useListingDrafts';

function getFailureReason(error: ErrorPayload | undefined): string {
  const photoError = error?.fields?.photoKeys;
  return photoError ? getFieldErrorText(photoError) : getErrorText(error);
}

/** Explains a pending or failed save, with retry and discard. */
export function DraftNotice({ entry }: { entry: DraftEntry }): ReactNode {
  const { t } = useTranslation();
  const { store, flushOutbox } = useSyncEngine();

  async function confirmDiscard(): Promise<void> {
    const isConfirmed = await confirmAction({
      title: t('ownListings.discardTitle'),
      message: t('ownListings.discardMessage'),
      confirmLabel: t('form.discard'),
      isDestructive: true,
    });
    if (isConfirmed) await discardListingDraft(store, entry.payload);
  }

  function retryDraft(): void {
    retryListingDraft(store, entry.payload).then(flushOutbox).catch(showErrorToast);
  }

  const retryAction = { label: t('common.retry'), onPress: retryDraft };
  if (entry.state === 'pending') {
    return <Notice tone="warning" icon={CloudUpload} text={t('ownListings.pendingNotice')} actions={[retryAction]} />;
  }
  return (
    <Notice
      tone="error"
      text={t('ownListings.failedNotice', { reason: getFailureReason(entry.error) })}
      actions={[{ label: t('form.discard'), onPress: () => void confirmDiscard().catch(showErrorToast) }, retryAction]}
    />
  );
}
