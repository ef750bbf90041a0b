import type { Photo } from '@shotline/core/media/photos';
import Camera from 'lucide-react-native/icons/camera';
import Images from 'lucide-react-native/icons/images';
import { useEffect, useEffectEvent, useLayoutEffect, useRef, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { PhotoSource, PickedPhoto } from '@/adapters/types';
import { ActionSheet } from '@/components/ActionMenu';
import { useAdapters } from '@/hooks/useAppServices';
import { useSyncEngine } from '@/hooks/useSyncEngine';
import { getDraftStorageKey } from '@/stores/accountStorage';
import { showErrorToast, showToast } from '@/stores/feedbackStore';
import { addLocalPhoto } from '@/sync/localPhotos';
import { claimInterruptedPick, runRecoverablePick } from './interruptedPick';
import { resizePhoto } from './resizePhoto';

interface PhotoPickerControl {
  openPicker(): void;
  isProcessing: boolean;
  /** The "library or camera" sheet. The caller renders it. */
  sourceSheet: ReactNode;
}

/**
 * Picks up to `maxCount` photos, resizes and stores them, and queues their uploads before calling `onPicked`.
 * With the form's `draftKey`, a pick during which the system killed the app completes when that form next opens.
 */
export function usePhotoPicker(
  maxCount: number,
  onPicked: (photos: Photo[]) => void,
  draftKey?: string,
): PhotoPickerControl {
  const { t } = useTranslation();
  const { photoPicker } = useAdapters();
  const engine = useSyncEngine();
  const draftStorageKey = draftKey ? getDraftStorageKey(engine.accountId, draftKey) : null;
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const [isProcessing, setIsProcessing] = useState(false);
  const onPickedRef = useRef(onPicked);
  useLayoutEffect(() => {
    onPickedRef.current = onPicked;
  });

  async function storePhotos(pickedPhotos: PickedPhoto[]): Promise<void> {
    if (pickedPhotos.length > maxCount) showToast(t('photos.tooMany', { count: maxCount }));
    const photos: Photo[] = [];
    // One at a time: a decoded photo takes tens of megabytes.
    for (const pickedPhoto of pickedPhotos.slice(0, maxCount)) {
      await resizePhoto(pickedPhoto)
        .then(async (image) => photos.push(await addLocalPhoto(engine, image)))
        .catch(showErrorToast);
    }
    if (photos.length > 0) onPickedRef.current(photos);
  }

  function processPick(pickResult: Promise<PickedPhoto[]>): void {
    setIsProcessing(true);
    void pickResult
      .then(storePhotos)
      .catch(showErrorToast)
      .finally(() => setIsProcessing(false));
  }

  function startPicking(source: PhotoSource): void {
    processPick(runRecoverablePick(draftStorageKey, () => photoPicker.pickPhotos(source, maxCount)));
  }

  const processPendingPick = useEffectEvent(() => processPick(photoPicker.takePendingPhotos()));
  useEffect(() => {
    if (draftStorageKey)
      claimInterruptedPick(draftStorageKey).then((isClaimed) => isClaimed && processPendingPick(), showErrorToast);
  }, [draftStorageKey]);

  return {
    openPicker: () => setIsSheetOpen(true),
    isProcessing,
    sourceSheet: isSheetOpen && (
      <ActionSheet
        title={t('photos.add')}
        onClose={() => setIsSheetOpen(false)}
        actions={[
          { label: t('photos.chooseFromLibrary'), icon: Images, onPress: () => startPicking('library') },
          { label: t('photos.takePhoto'), icon: Camera, onPress: () => startPicking('camera') },
        ]}
      />
    ),
  };
}
