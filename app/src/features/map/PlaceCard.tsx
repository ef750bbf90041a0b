import { getDistanceKm } from '@shotline/core/geo/coordinates';
import type { ReactNode } from 'react';
import type { NamedPlace, PlaceSource } from './types';
import { useLastKnownPosition } from './useUserLocation';

/** The source's card for `place`, with its distance from the member. */
export function PlaceCard<Place extends NamedPlace>({
  source,
  place,
}: {
  source: PlaceSource<Place>;
  place: Place;
}): ReactNode {
  const position = useLastKnownPosition();
  return source.renderPlace(place, position && getDistanceKm(position, place));
}
