import type { PlaceCluster } from '@shotline/core/geo/clusters';
import { fitCamera } from '@shotline/core/geo/mercator';
import { hashKey } from '@tanstack/react-query';
import { useEffect, useEffectEvent, useRef, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, View } from 'react-native';
import type { ButtonProps } from '@/components/Button';
import { Fab } from '@/components/Fab';
import { Notice } from '@/components/Notice';
import { useWindowLayout } from '@/hooks/useWindowLayout';
import { getErrorText } from '@/lib/errorText';
import { useIsOnline } from '@/stores/connectionStore';
import { NEARBY_ZOOM } from './cameras';
import { ClusterList } from './ClusterList';
import { MapCanvas } from './MapCanvas';
import { PlaceCard } from './PlaceCard';
import type { MapMarker, NamedPlace, PlaceSource } from './types';
import type { MapController } from './useMapController';
import { searchOfflinePlaces, useClusters } from './usePlaceQueries';

interface PlaceMapProps<Place> {
  source: PlaceSource<Place>;
  controller: MapController;
  searchQuery: string;
  /** The first places that match the active search and filters anywhere. Undefined without criteria or while loading. */
  matches: Place[] | undefined;
  createAction?: ButtonProps;
}

const MAX_OFFLINE_MARKER_COUNT = 200;
/** The part of the map's width and height that fitted matches fill. */
const FIT_RATIO = 0.7;

/** A clustered map with the card of the selected place. */
export function PlaceMap<Place extends NamedPlace>({
  source,
  controller,
  searchQuery,
  matches,
  createAction,
}: PlaceMapProps<Place>): ReactNode {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const { isShort } = useWindowLayout();
  const query = useClusters(source, searchQuery, controller);
  const criteriaKey = hashKey([...source.queryKey, searchQuery]);
  const revealedCriteriaRef = useRef<string>(null);
  const [selectedId, setSelectedId] = useState<string | null>(null);
  const offlinePlaces = query.isError ? searchOfflinePlaces(source, searchQuery) : undefined;
  const clusters = query.data ?? offlinePlaces?.slice(0, MAX_OFFLINE_MARKER_COUNT).map(toSingleCluster) ?? [];
  const selectedCluster = clusters.find((cluster) => getClusterId(cluster) === selectedId);
  const hasRoomForFab = !selectedCluster || (Boolean(selectedCluster.place) && !isShort);
  const hasCurrentClusters = query.isSuccess && !query.isPlaceholderData;

  /** Selects and centres a sole match. Moves to several matches only when none is in view. */
  const revealMatches = useEffectEvent((places: Place[]) => {
    const { size } = controller;
    if (!places[0] || !size) return;
    if (places.length === 1) {
      const { id, lat, lng } = places[0];
      setSelectedId(id);
      return controller.moveCamera({ lat, lng, zoom: Math.max(controller.camera.zoom, NEARBY_ZOOM) });
    }
    const fitSize = { width: size.width * FIT_RATIO, height: size.height * FIT_RATIO };
    if (clusters.length === 0) controller.moveCamera(fitCamera(places, fitSize, NEARBY_ZOOM));
  });

  useEffect(() => {
    if (revealedCriteriaRef.current === criteriaKey) return;
    const isReady = matches !== undefined && hasCurrentClusters;
    revealedCriteriaRef.current = isReady ? criteriaKey : null;
    if (isReady) revealMatches(matches);
  }, [criteriaKey, matches, hasCurrentClusters]);

  function selectCluster(id: string | null): void {
    Keyboard.dismiss();
    setSelectedId(id);
  }

  function toMarker(cluster: PlaceCluster<Place>): MapMarker {
    const { lat, lng, placeCount, place, expansionZoom } = cluster;
    const id = getClusterId(cluster);
    return {
      id,
      lat,
      lng,
      ...(place
        ? { label: place.name, icon: source.getMarkerIcon(place) }
        : { label: t('map.placeCount', { count: placeCount }), placeCount }),
      isSelected: id === selectedId,
      onPress: () =>
        expansionZoom === null ? selectCluster(id) : controller.moveCamera({ lat, lng, zoom: expansionZoom }),
    };
  }

  return (
    <View className="flex-1">
      <MapCanvas
        controller={controller}
        markers={clusters.map(toMarker)}
        onPress={() => selectCluster(null)}
        className="flex-1"
      />
      <View pointerEvents="box-none" className="absolute left-3 right-16 top-3">
        {query.isError && (
          <Notice
            tone="warning"
            text={offlinePlaces ? t('map.offlinePlaces') : getErrorText(query.error)}
            // Reconnecting refetches, so no button has to cover the offline places.
            actions={
              isOnline || !offlinePlaces ? [{ label: t('common.retry'), onPress: () => void query.refetch() }] : []
            }
          />
        )}
        {!query.isError && matches?.length === 0 && <Notice tone="warning" text={t('map.noMatches')} />}
        {createAction && !matches && query.isSuccess && clusters.length === 0 && (
          <View pointerEvents="none">
            <Notice text={t('map.emptyArea')} />
          </View>
        )}
      </View>
      <View pointerEvents="box-none" className="absolute inset-0 pb-1">
        <View pointerEvents="box-none" className="flex-1">
          {createAction && hasRoomForFab && <Fab {...createAction} />}
        </View>
        {selectedCluster && (
          <View className="shrink px-3 pb-4">
            {selectedCluster.place ? (
              <PlaceCard source={source} place={selectedCluster.place} />
            ) : (
              <ClusterList
                key={selectedId}
                source={source}
                searchQuery={searchQuery}
                cluster={selectedCluster}
                onClose={() => setSelectedId(null)}
              />
            )}
          </View>
        )}
      </View>
    </View>
  );
}

function toSingleCluster<Place extends NamedPlace>(place: Place): PlaceCluster<Place> {
  return { lat: place.lat, lng: place.lng, placeCount: 1, expansionZoom: null, place };
}

function getClusterId({ lat, lng, place }: PlaceCluster<NamedPlace>): string {
  return place?.id ?? `${lat}/${lng}`;
}
