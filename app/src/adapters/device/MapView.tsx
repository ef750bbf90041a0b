import { MAX_RASTER_ZOOM, RASTER_TILE_PIXELS } from '@shotline/core/geo/mapArchive';
import { MAX_MAP_ZOOM, TILE_SIZE } from '@shotline/core/geo/mercator';
import type { Camera, Coordinates } from '@shotline/core/geo/types';
import { memo, useImperativeHandle, useRef, useState, type ReactNode } from 'react';
import { Platform, View } from 'react-native';
import NativeMapView, { Marker, Polygon, Polyline, UrlTile, type LatLng, type Region } from 'react-native-maps';
import type { MapAnnotation, MapShape, MapViewProps } from '../mapTypes';

/** Apple Maps limits zoom by camera distance in metres. The minimum is slightly closer than MAX_MAP_ZOOM. */
const CAMERA_ZOOM_RANGE = { minCenterCoordinateDistance: 500, maxCenterCoordinateDistance: 100_000_000 };

function toLatLng({ lat, lng }: Coordinates): LatLng {
  return { latitude: lat, longitude: lng };
}

function toCoordinates({ latitude, longitude }: LatLng): Coordinates {
  return { lat: latitude, lng: longitude };
}

/** Android does not percent-decode a `tileCachePath` that is a URI. */
function toFilePath(fileUri: string): string {
  return decodeURIComponent(new URL(fileUri).pathname);
}

/** The region is a thin strip, so that its width alone decides the zoom. */
function toRegion(camera: Camera, width: number): Region {
  const longitudeDelta = Math.min(359, (360 * width) / (TILE_SIZE * 2 ** camera.zoom));
  return { ...toLatLng(camera), longitudeDelta, latitudeDelta: longitudeDelta / 100 };
}

function getZoom({ longitudeDelta }: Region, width: number): number {
  // Android reports a negative longitudeDelta across the antimeridian.
  return Math.log2((360 * width) / (TILE_SIZE * (longitudeDelta > 0 ? longitudeDelta : longitudeDelta + 360)));
}

const Shape = memo(function Shape({ points, fillColor, strokeColor = 'transparent' }: MapShape): ReactNode {
  const pathProps = { coordinates: points.map(toLatLng), strokeColor, strokeWidth: 1, tappable: false };
  return fillColor ? <Polygon {...pathProps} fillColor={fillColor} /> : <Polyline {...pathProps} zIndex={1} />;
});

function Annotation({
  content,
  width,
  height,
  zIndex,
  label,
  onPress,
  onDragEnd,
  ...position
}: MapAnnotation): ReactNode {
  return (
    <Marker
      coordinate={toLatLng(position)}
      anchor={{ x: 0.5, y: 0.5 }}
      zIndex={zIndex}
      accessibilityLabel={label}
      stopPropagation={onPress !== undefined}
      onPress={() => onPress?.()}
      draggable={onDragEnd !== undefined}
      onDragEnd={(event) => onDragEnd?.(toCoordinates(event.nativeEvent.coordinate))}
    >
      <View
        collapsable={false}
        accessible={label !== undefined}
        aria-hidden={label === undefined}
        aria-label={label}
        role={onPress ? 'button' : 'img'}
        style={{ width, height }}
      >
        {content}
      </View>
    </Marker>
  );
}

export function MapView({ ref, size, getTileUri, isInteractive, ...props }: MapViewProps): ReactNode {
  const mapRef = useRef<NativeMapView>(null);
  const [initialRegion] = useState(() => toRegion(props.initialCamera, size.width));
  const isAndroid = Platform.OS === 'android';

  useImperativeHandle(ref, () => ({
    moveCamera: (camera) => mapRef.current?.animateToRegion(toRegion(camera, size.width)),
  }));

  function reportCamera(region: Region): void {
    // On Android region.latitude is the mean of the edges, which is not the centre of a Mercator map.
    void mapRef.current
      ?.getCamera()
      .catch(() => ({ center: region }))
      .then(({ center }) => props.onCameraChange({ ...toCoordinates(center), zoom: getZoom(region, size.width) }));
  }

  return (
    <NativeMapView
      ref={mapRef}
      style={size}
      initialRegion={initialRegion}
      mapType={isAndroid ? 'none' : 'standard'}
      maxZoomLevel={isAndroid ? MAX_MAP_ZOOM : undefined}
      cameraZoomRange={isAndroid ? undefined : CAMERA_ZOOM_RANGE}
      scrollEnabled={isInteractive}
      zoomEnabled={isInteractive}
      rotateEnabled={false}
      pitchEnabled={false}
      toolbarEnabled={false}
      moveOnMarkerPress={false}
      onRegionChangeComplete={reportCamera}
      onPress={({ nativeEvent }) => {
        if (nativeEvent.action !== 'marker-press') props.onPress?.(toCoordinates(nativeEvent.coordinate));
      }}
    >
      <UrlTile
        urlTemplate={getTileUri('{z}/{x}/{y}')}
        tileCachePath={toFilePath(getTileUri(''))}
        offlineMode
        shouldReplaceMapContent
        maximumNativeZ={MAX_RASTER_ZOOM}
        tileSize={RASTER_TILE_PIXELS}
        zIndex={-1}
      />
      {props.shapes.map((shape) => (
        <Shape key={shape.id} {...shape} />
      ))}
      {props.annotations.map((annotation) => (
        <Annotation key={annotation.id} {...annotation} />
      ))}
    </NativeMapView>
  );
}
