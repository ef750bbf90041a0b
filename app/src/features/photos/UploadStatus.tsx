import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { useStore } from 'zustand';
import { Badge } from '@/components/Badge';
import { useLocalRecord, useSyncEngine } from '@/hooks/useSyncEngine';
import { useIsOnline } from '@/stores/connectionStore';
import { showErrorToast } from '@/stores/feedbackStore';
import { completePhotoUploads } from '@/sync/localPhotos';
import { getPhotoEntryId } from '@/sync/outbox';

/** Covers the bottom of a photo tile with its upload progress, waiting state or retry button. */
export function UploadStatus({ storageKey }: { storageKey: string }): ReactNode {
  const { t } = useTranslation();
  const engine = useSyncEngine();
  const isOnline = useIsOnline();
  const entry = useLocalRecord('outbox', getPhotoEntryId(storageKey));
  const progress = useStore(engine.uploadProgress, (state) => state[storageKey]);
  if (!entry) return null;

  if (typeof progress === 'number') {
    const percentage = Math.round(progress * 100);
    return (
      <View
        accessible
        role="progressbar"
        aria-label={t('photos.uploading')}
        aria-valuemin={0}
        aria-valuemax={100}
        aria-valuenow={percentage}
        className="absolute inset-x-2 bottom-2 h-1.5 overflow-hidden rounded-full bg-surface"
      >
        <View className="h-full bg-chart" style={{ width: `${percentage}%` }} />
      </View>
    );
  }
  if (entry.state === 'failed' || (progress === 'failed' && isOnline)) {
    return (
      <Pressable
        role="button"
        aria-label={t('photos.retryUpload')}
        onPress={() => void completePhotoUploads(engine, [storageKey]).catch(showErrorToast)}
        className="absolute inset-x-0 bottom-0 h-11 items-center justify-end pb-1.5 active:opacity-70"
      >
        <Badge tone="error" icon={RotateCw} label={t('common.retry')} />
      </Pressable>
    );
  }
  return (
    <View pointerEvents="none" className="absolute inset-x-0 bottom-1.5 items-center">
      <Badge tone="warning" icon={CloudUpload} label={t('photos.waiting')} />
    </View>
  );
}
