import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useStore } from 'zustand';
import { Chip, ChipRow } from '@/components/Chip';
import { Text } from '@/components/Text';
import { useSyncEngine } from '@/hooks/useSyncEngine';
import { getErrorText, getFieldErrorText } from '@/lib/errorText';
import { useIsOnline } from '@/stores/connectionStore';
import { confirmAction, showErrorToast } from '@/stores/feedbackStore';
import { discardMessage, retryMessage, type MessageEntry } from '@/sync/chat/messageOutbox';

/** The cause and the remedies, for a refused message or a failing upload that delays the messages after it. */
export function DeliveryFailure({ entry }: { entry: MessageEntry }): ReactNode {
  const { t } = useTranslation();
  const engine = useSyncEngine();
  const isOnline = useIsOnline();
  const hasFailedUpload = useStore(engine.uploadProgress, (progress) =>
    entry.payload.photos.some(({ storageKey }) => progress[storageKey] === 'failed'),
  );
  if (!entry.error && !(hasFailedUpload && isOnline)) return null;
  const [fieldError] = entry.error ? Object.values(entry.error.fields ?? {}) : [{ code: 'photo_unavailable' }];

  async function confirmDiscard(): Promise<void> {
    const isConfirmed = await confirmAction({
      title: t('chat.discardTitle'),
      message: t('chat.discardMessage'),
      confirmLabel: t('common.remove'),
      isDestructive: true,
    });
    if (isConfirmed) await discardMessage(engine, entry);
  }

  return (
    <View className="max-w-[80%] items-end self-end pt-1">
      <Text role="alert" variant="caption" color="error" className="text-right">
        {fieldError ? getFieldErrorText(fieldError) : getErrorText(entry.error)}
      </Text>
      <ChipRow>
        <Chip label={t('common.remove')} onPress={() => void confirmDiscard().catch(showErrorToast)} />
        <Chip
          label={t('common.retry')}
          onPress={() => void retryMessage(engine, entry).then(engine.flushOutbox).catch(showErrorToast)}
        />
      </ChipRow>
    </View>
  );
}
