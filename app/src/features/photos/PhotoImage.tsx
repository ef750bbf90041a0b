import type { PhotoSize } from '@shotline/core/media/photos';
import { Image, type ImageSource } from 'expo-image';
import ImageOff from 'lucide-react-native/icons/image-off';
import { memo, useEffect, useMemo, useState, type ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { Icon } from '@/components/Icon';
import { useLocalRecord, useSyncEngine } from '@/hooks/useSyncEngine';
import { cn } from '@/lib/classNames';
import { useIsOnline } from '@/stores/connectionStore';
import { useSessionStore } from '@/stores/sessionStore';

interface PhotoImageProps {
  storageKey: string;
  size?: PhotoSize;
  contentFit?: 'cover' | 'contain';
  /** Omit it for a decorative photo. */
  accessibilityLabel?: string;
  /** `className` or `style` must give the box its dimensions. */
  className?: string;
  style?: StyleProp<ViewStyle>;
}

/** The device's own file when it has one; otherwise the authenticated media URL. */
function usePhotoSource(storageKey: string, size: PhotoSize): ImageSource | null {
  const { accountId, http, photoFileStore, reportError } = useSyncEngine();
  const token = useSessionStore((state) => state.token);
  const isLocal = useLocalRecord('photos', storageKey) !== undefined;
  const [localFile, setLocalFile] = useState<{ storageKey: string; uri: string } | null>(null);

  useEffect(() => {
    if (isLocal)
      photoFileStore.getFileUri(accountId, storageKey).then((uri) => setLocalFile({ storageKey, uri }), reportError);
  }, [isLocal, photoFileStore, accountId, storageKey, reportError]);

  return useMemo(() => {
    if (isLocal) return localFile?.storageKey === storageKey ? { uri: localFile.uri } : null;
    return {
      uri: `${http.baseUrl}/media/${storageKey}?size=${size}`,
      headers: { Authorization: `Bearer ${token}` },
      cacheKey: `${accountId}/${storageKey}/${size}`,
    };
  }, [isLocal, localFile, http, accountId, storageKey, size, token]);
}

/** A stored photo in a reserved box. A failed load is retried when the connection state changes. */
export const PhotoImage = memo(function PhotoImage({
  storageKey,
  size = 'thumbnail',
  contentFit = 'cover',
  accessibilityLabel = '',
  className,
  style,
}: PhotoImageProps): ReactNode {
  const source = usePhotoSource(storageKey, size);
  const isOnline = useIsOnline();
  const [failure, setFailure] = useState<{ source: ImageSource | null; isOnline: boolean } | null>(null);
  const hasFailed = failure?.source === source && failure.isOnline === isOnline;
  return (
    <View className={cn('items-center justify-center overflow-hidden bg-primary-container', className)} style={style}>
      {hasFailed ? (
        <Icon icon={ImageOff} color="textMuted" />
      ) : (
        source && (
          <Image
            source={source}
            recyclingKey={storageKey}
            contentFit={contentFit}
            accessibilityLabel={accessibilityLabel}
            onError={() => setFailure({ source, isOnline })}
            style={StyleSheet.absoluteFill}
          />
        )
      )}
    </View>
  );
});
