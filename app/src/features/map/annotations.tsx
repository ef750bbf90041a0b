import { projectCoordinates, TILE_SIZE, unprojectPoint } from '@shotline/core/geo/mercator';
import type { Coordinates } from '@shotline/core/geo/types';
import { t } from 'i18next';
import MapPin from 'lucide-react-native/icons/map-pin';
import { View } from 'react-native';
import type { MapAnnotation } from '@/adapters/mapTypes';
import { Icon } from '@/components/Icon';
import { Text } from '@/components/Text';
import { cn } from '@/lib/classNames';
import type { PlaceLabel } from './basemap/vectorTile';
import type { MapMarker } from './types';

const MARKER_SIZE = 44;
/** The transparent margins of a marker and a label, in pixels. */
const OVERLAP_TOLERANCE = 7;
const Z_INDEXES = { label: 1, userPosition: 2, marker: 3, selectedMarker: 4, pin: 5 };

function formatPlaceCount(placeCount: number): string {
  return placeCount < 1000 ? String(placeCount) : t('map.thousands', { count: Math.round(placeCount / 1000) });
}

/** `haloColor` separates the text from the coastline under it. */
export function createLabelAnnotation(label: PlaceLabel, haloColor: string): MapAnnotation {
  return {
    ...unprojectPoint(label),
    id: `label/${label.id}`,
    width: 16 + label.name.length * (label.isCountry ? 10 : 7),
    height: 16,
    zIndex: Z_INDEXES.label,
    content: (
      <Text
        variant="micro"
        color="textMuted"
        numberOfLines={1}
        allowFontScaling={false}
        className={cn('w-full text-center', label.isCountry ? 'uppercase tracking-wider' : 'font-medium')}
        style={{ textShadowColor: haloColor, textShadowRadius: 3 }}
      >
        {label.name}
      </Text>
    ),
  };
}

export function createMarkerAnnotation({
  id,
  icon = MapPin,
  placeCount,
  isSelected,
  ...marker
}: MapMarker): MapAnnotation {
  return {
    ...marker,
    id: ['marker', id, icon.displayName, placeCount, isSelected].join('/'),
    width: MARKER_SIZE,
    height: MARKER_SIZE,
    zIndex: isSelected ? Z_INDEXES.selectedMarker : Z_INDEXES.marker,
    content: (
      <View
        className={cn(
          'm-[3px] flex-1 items-center justify-center rounded-full border-2 border-on-primary shadow',
          isSelected ? 'bg-accent' : 'bg-primary',
        )}
      >
        {placeCount === undefined ? (
          <Icon icon={icon} color="onPrimary" size={18} />
        ) : (
          <Text variant="label" color="onPrimary" allowFontScaling={false}>
            {formatPlaceCount(placeCount)}
          </Text>
        )}
      </View>
    ),
  };
}

export function createUserAnnotation({ lat, lng }: Coordinates): MapAnnotation {
  return {
    id: 'user-position',
    lat,
    lng,
    width: 22,
    height: 22,
    zIndex: Z_INDEXES.userPosition,
    label: t('map.yourPosition'),
    content: <View className="m-0.5 flex-1 rounded-full border-[3px] border-on-primary bg-chart shadow" />,
  };
}

/** The pin fills the upper half of its view, so that its tip is at the position. */
export function createPinAnnotation({ lat, lng }: Coordinates, onDragEnd: MapAnnotation['onDragEnd']): MapAnnotation {
  return {
    id: 'pin',
    lat,
    lng,
    width: MARKER_SIZE,
    height: 2 * MARKER_SIZE,
    zIndex: Z_INDEXES.pin,
    label: t('map.pin'),
    onDragEnd,
    content: (
      <View className="h-11 w-11 items-center">
        <View className="h-7 w-7 items-center justify-center rounded-full border-2 border-on-primary bg-accent shadow">
          <View className="h-2 w-2 rounded-full bg-on-primary" />
        </View>
        <View className="w-[3px] flex-1 rounded-b-full bg-accent" />
      </View>
    ),
  };
}

export function areAnnotationsOverlapping(first: MapAnnotation, second: MapAnnotation, zoom: number): boolean {
  const worldPixels = TILE_SIZE * 2 ** zoom;
  const from = projectCoordinates(first);
  const to = projectCoordinates(second);
  return (
    Math.abs(from.x - to.x) * worldPixels < (first.width + second.width) / 2 - OVERLAP_TOLERANCE &&
    Math.abs(from.y - to.y) * worldPixels < (first.height + second.height) / 2 - OVERLAP_TOLERANCE
  );
}
