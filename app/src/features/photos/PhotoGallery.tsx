import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, ScrollView, View } from 'react-native';
import { Badge } from '@/components/Badge';
import { PhotoImage } from './PhotoImage';
import { PhotoViewer, type CaptionedPhoto } from './PhotoViewer';

/** Full-width paged photos that open the PhotoViewer. Renders nothing without photos. */
export function PhotoGallery({
  photos,
  aspectRatio = 3 / 2,
}: {
  photos: CaptionedPhoto[];
  aspectRatio?: number;
}): ReactNode {
  const { t } = useTranslation();
  const [width, setWidth] = useState(0);
  const [scrollIndex, setScrollIndex] = useState(0);
  const [viewerIndex, setViewerIndex] = useState<number | null>(null);
  if (photos.length === 0) return null;
  const pageIndex = Math.min(scrollIndex, photos.length - 1);
  const caption = photos[pageIndex]?.caption;
  return (
    // A covered screen reports width 0; keeping the last width keeps its photos mounted.
    <View
      style={{ aspectRatio }}
      className="w-full bg-primary-container"
      onLayout={(event) => setWidth(event.nativeEvent.layout.width || width)}
    >
      {width > 0 && (
        <ScrollView
          horizontal
          pagingEnabled
          showsHorizontalScrollIndicator={false}
          scrollEventThrottle={64}
          onScroll={(event) => setScrollIndex(Math.max(0, Math.round(event.nativeEvent.contentOffset.x / width)))}
        >
          {photos.map(({ storageKey }, index) => (
            <Pressable
              key={storageKey}
              role="button"
              aria-label={t('photos.open', { position: index + 1, total: photos.length })}
              onPress={() => setViewerIndex(index)}
              style={{ width, height: width / aspectRatio }}
            >
              {index <= pageIndex + 1 && <PhotoImage storageKey={storageKey} size="medium" className="flex-1" />}
            </Pressable>
          ))}
        </ScrollView>
      )}
      <View pointerEvents="none" className="absolute inset-x-3 bottom-3 flex-row items-end gap-2">
        <View className="flex-1 items-start">{caption ? <Badge tone="inverse" label={caption} /> : null}</View>
        {photos.length > 1 && (
          <Badge tone="inverse" label={t('photos.position', { position: pageIndex + 1, total: photos.length })} />
        )}
      </View>
      {viewerIndex !== null && (
        <PhotoViewer photos={photos} initialIndex={viewerIndex} onClose={() => setViewerIndex(null)} />
      )}
    </View>
  );
}
