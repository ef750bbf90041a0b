import type { Page } from '@shotline/core/common/paging';
import type { PlaceCluster } from '@shotline/core/geo/clusters';
import type { Coordinates, Viewport } from '@shotline/core/geo/types';
import type { QueryKey } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import type { IconComponent } from '@/components/Icon';
import type { HttpClient } from '@/services/httpClient';

export interface MapMarker extends Coordinates {
  id: string;
  /** The accessible name. */
  label: string;
  icon?: IconComponent;
  /** Shown instead of the icon. */
  placeCount?: number;
  isSelected?: boolean;
  onPress?(): void;
}

export interface NamedPlace extends Coordinates {
  id: string;
  name: string;
}

export type PlaceSort = 'name' | 'distance';

export interface PlacePageParameters extends Partial<Coordinates> {
  q: string;
  sort: PlaceSort;
  cursor: string | null;
  limit?: number;
}

/** How to load and draw one kind of place. */
export interface PlaceSource<Place> {
  /** Starts with the resource name and includes the active filters. */
  queryKey: QueryKey;
  fetchPage(http: HttpClient, parameters: PlacePageParameters): Promise<Page<Place>>;
  fetchClusters(http: HttpClient, parameters: Viewport & { q: string }): Promise<PlaceCluster<Place>[]>;
  /** A pressable card. `distanceKm` is null without the member's position. */
  renderPlace(place: Place, distanceKm: number | null): ReactElement;
  getMarkerIcon(place: Place): IconComponent;
  /** Searched by name and shown while requests fail. */
  offlinePlaces?: Place[];
}
