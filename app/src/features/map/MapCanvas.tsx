import type { Coordinates } from '@shotline/core/geo/types';
import { getCountryName } from '@shotline/core/geo/countries';
import { useContext, useMemo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Notice } from '@/components/Notice';
import { Spinner } from '@/components/Spinner';
import { Text } from '@/components/Text';
import { useAdapters } from '@/hooks/useAppServices';
import { ColorSchemeContext } from '@/hooks/useColors';
import { cn } from '@/lib/classNames';
import { MAP_COLORS } from '@/theme/mapColors';
import {
  areAnnotationsOverlapping,
  createLabelAnnotation,
  createMarkerAnnotation,
  createPinAnnotation,
  createUserAnnotation,
} from './annotations';
import { useBasemap } from './basemap/useBasemap';
import { MapControls } from './MapControls';
import { suggestCountryCode } from './suggestCountryCode';
import type { MapMarker } from './types';
import type { MapController } from './useMapController';
import { useUserLocation } from './useUserLocation';

interface MapCanvasProps {
  controller: MapController;
  markers?: MapMarker[];
  /** Dragging the pin calls `onPress` with its new position. */
  pinPosition?: Coordinates;
  onPress?(position: Coordinates): void;
  isInteractive?: boolean;
  /** Must give the map a height. */
  className: string;
}

/** The bundled map with markers, controls and attribution. Its accessible name is the country at its centre. */
export function MapCanvas({
  controller,
  markers = [],
  pinPosition,
  onPress,
  isInteractive = true,
  className,
}: MapCanvasProps): ReactNode {
  const { t } = useTranslation();
  const { MapView } = useAdapters();
  const colorScheme = useContext(ColorSchemeContext);
  const { data: basemap, isError, refetch } = useBasemap();
  const { position: userPosition } = useUserLocation();
  const { camera, size } = controller;
  const content = useMemo(() => size && basemap?.getContent(camera, size), [basemap, camera, size]);
  const countryCode = useMemo(() => suggestCountryCode(camera), [camera]);
  const colors = MAP_COLORS[colorScheme];
  const markerAnnotations = markers.map(createMarkerAnnotation);
  const labelAnnotations = (content?.labels ?? [])
    .map((label) => createLabelAnnotation(label, colors.land))
    .filter((label) => !markerAnnotations.some((marker) => areAnnotationsOverlapping(label, marker, camera.zoom)));

  return (
    <View
      role="group"
      aria-label={countryCode ? t('map.ofCountry', { country: getCountryName(countryCode) }) : t('map.title')}
      style={{ backgroundColor: colors.sea }}
      className={cn('justify-center overflow-hidden', className)}
    >
      <View
        pointerEvents={isInteractive ? 'auto' : 'none'}
        className="absolute inset-0"
        onLayout={(event) => controller.setSize(event.nativeEvent.layout)}
      >
        {basemap && size && content && (
          <MapView
            // Replacing the tile layer of a mounted map crashes on Android.
            key={colorScheme}
            ref={controller.viewRef}
            size={size}
            initialCamera={camera}
            getTileUri={basemap.getTileUri}
            isInteractive={isInteractive}
            shapes={content.shapes}
            annotations={[
              ...labelAnnotations,
              ...(userPosition ? [createUserAnnotation(userPosition)] : []),
              ...markerAnnotations,
              ...(pinPosition ? [createPinAnnotation(pinPosition, onPress)] : []),
            ]}
            onCameraChange={controller.setCamera}
            onPress={onPress}
          />
        )}
      </View>
      {!basemap && (
        <View className="p-4">
          {isError ? (
            <Notice
              tone="error"
              text={t('map.loadError')}
              actions={[{ label: t('common.retry'), onPress: () => void refetch() }]}
            />
          ) : (
            <Spinner />
          )}
        </View>
      )}
      {basemap && isInteractive && <MapControls camera={camera} onMove={controller.moveCamera} />}
      <View pointerEvents="none" className="absolute bottom-0 right-0 rounded-tl-lg bg-surface pl-2 pr-4">
        <Text color="textMuted" allowFontScaling={false} className="text-[10px] leading-[14px]">
          {t('map.attribution')}
        </Text>
      </View>
    </View>
  );
}
