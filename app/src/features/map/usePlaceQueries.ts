import { MAX_PAGE_SIZE } from '@shotline/core/common/limits';
import { matchesSearch } from '@shotline/core/common/text';
import type { PlaceCluster } from '@shotline/core/geo/clusters';
import { getViewport } from '@shotline/core/geo/mercator';
import type { Coordinates } from '@shotline/core/geo/types';
import { keepPreviousData, skipToken, type UseQueryResult } from '@tanstack/react-query';
import { usePagedQuery, type PagedQuery } from '@/hooks/usePagedQuery';
import { useScreenQuery } from '@/hooks/useScreenQuery';
import { useHttpClient } from '@/hooks/useSyncEngine';
import type { NamedPlace, PlaceSource } from './types';
import type { MapController } from './useMapController';

const CLUSTER_CACHE_MS = 60_000;

export function searchOfflinePlaces<Place extends NamedPlace>(
  source: PlaceSource<Place>,
  searchQuery: string,
): Place[] | undefined {
  return source.offlinePlaces?.filter((place) => matchesSearch(place.name, searchQuery));
}

/** Nearest to `origin` first, or by name without one. */
export function usePlaces<Place>(
  source: PlaceSource<Place>,
  q: string,
  origin: Coordinates | null,
  { enabled, pageSize }: { enabled?: boolean; pageSize?: number },
): PagedQuery<Place> {
  const sort = origin ? 'distance' : 'name';
  const parameters = { q, lat: origin?.lat, lng: origin?.lng, limit: pageSize && Math.min(pageSize, MAX_PAGE_SIZE) };
  return usePagedQuery(
    [...source.queryKey, 'places', parameters],
    (http, cursor) => source.fetchPage(http, { ...parameters, sort, cursor }),
    { enabled, keepsPreviousData: true },
  );
}

export function useClusters<Place>(
  source: PlaceSource<Place>,
  q: string,
  { camera, size }: MapController,
): UseQueryResult<PlaceCluster<Place>[]> {
  const http = useHttpClient();
  const viewport = size && { ...getViewport(camera, size), zoom: Math.round(camera.zoom) };
  return useScreenQuery({
    queryKey: [...source.queryKey, 'clusters', q, viewport],
    queryFn: viewport ? () => source.fetchClusters(http, { ...viewport, q }) : skipToken,
    placeholderData: keepPreviousData,
    gcTime: CLUSTER_CACHE_MS,
    meta: { isTransient: true },
  });
}
