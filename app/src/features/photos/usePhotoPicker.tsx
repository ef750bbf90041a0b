import type { Photo } from '@shotline/core/media/photos';
import Camera from 'lucide-react-native/icons/camera';
import Images from 'lucide-react-native/icons/images';
import { useLayoutEffect, useRef, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { PhotoSource } from '@/adapters/types';
import { ActionSheet } from '@/components/ActionMenu';
import { useAdapters } from '@/hooks/useAppServices';
import { useSyncEngine } from '@/hooks/useSyncEngine';
import { showErrorToast, showToast } from '@/stores/feedbackStore';
import { addLocalPhoto } from '@/sync/localPhotos';
import { resizePhoto } from './resizePhoto';

interface PhotoPickerControl {
  openPicker(): void;
  isProcessing: boolean;
  /** The "library or camera" sheet. The caller renders it. */
  sourceSheet: ReactNode;
}

/** Picks up to `maxCount` photos, resizes and stores them, and queues their uploads before calling `onPicked`. */
export function usePhotoPicker(maxCount: number, onPicked: (photos: Photo[]) => void): PhotoPickerControl {
  const { t } = useTranslation();
  const { photoPicker } = useAdapters();
  const engine = useSyncEngine();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const [isProcessing, setIsProcessing] = useState(false);
  const onPickedRef = useRef(onPicked);
  useLayoutEffect(() => {
    onPickedRef.current = onPicked;
  });

  async function pickPhotos(source: PhotoSource): Promise<void> {
    const pickedPhotos = await photoPicker.pickPhotos(source, maxCount);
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

  function startPicking(source: PhotoSource): void {
    setIsProcessing(true);
    void pickPhotos(source)
      .catch(showErrorToast)
      .finally(() => setIsProcessing(false));
  }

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
