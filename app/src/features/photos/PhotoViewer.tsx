import { StatusBar } from 'expo-status-bar';
import type { Photo } from '@shotline/core/media/photos';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import X from 'lucide-react-native/icons/x';
import { useRef, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type LayoutRectangle } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { fitContainer, Gallery, type GalleryRefType } from 'react-native-zoom-toolkit';
import { IconButton } from '@/components/IconButton';
import { Overlay } from '@/components/Overlay';
import { Text } from '@/components/Text';
import { PhotoImage } from './PhotoImage';

/** `caption` credits the photographer. */
export type CaptionedPhoto = Photo & { caption?: string };

interface PhotoViewerProps {
  photos: CaptionedPhoto[];
  initialIndex?: number;
  onClose(): void;
}

/** Full-screen photos with swipe and zoom. Mount it to open it. */
export function PhotoViewer({ photos, initialIndex = 0, onClose }: PhotoViewerProps): ReactNode {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const galleryRef = useRef<GalleryRefType>(null);
  const [index, setIndex] = useState(initialIndex);
  const [layout, setLayout] = useState<LayoutRectangle | null>(null);
  return (
    <Overlay title={t('photos.viewerTitle')} onClose={onClose}>
      <StatusBar style="light" />
      <View className="flex-1 bg-scrim" style={{ paddingTop: insets.top, paddingBottom: insets.bottom }}>
        <View className="flex-row items-center justify-between px-4 py-2.5">
          <IconButton icon={X} label={t('common.close')} onPress={onClose} />
          <Text variant="strong" color="onPrimary">
            {t('photos.position', { position: index + 1, total: photos.length })}
          </Text>
        </View>
        <View className="flex-1 overflow-hidden" onLayout={(event) => setLayout(event.nativeEvent.layout)}>
          {layout && (
            <Gallery
              ref={galleryRef}
              data={photos}
              initialIndex={initialIndex}
              keyExtractor={(photo) => photo.storageKey}
              onIndexChange={setIndex}
              renderItem={(photo) => (
                <PhotoImage
                  storageKey={photo.storageKey}
                  size="full"
                  className="bg-scrim"
                  style={fitContainer(photo.width / photo.height, layout)}
                />
              )}
            />
          )}
        </View>
        <View className="min-h-16 flex-row items-center gap-3 px-4">
          {photos.length > 1 && (
            <IconButton
              icon={ChevronLeft}
              label={t('photos.previous')}
              isDisabled={index === 0}
              onPress={() => galleryRef.current?.setIndex(index - 1)}
            />
          )}
          <Text variant="caption" color="onPrimary" className="flex-1 text-center">
            {photos[index]?.caption}
          </Text>
          {photos.length > 1 && (
            <IconButton
              icon={ChevronRight}
              label={t('photos.next')}
              isDisabled={index === photos.length - 1}
              onPress={() => galleryRef.current?.setIndex(index + 1)}
            />
          )}
        </View>
      </View>
    </Overlay>
  );
}
