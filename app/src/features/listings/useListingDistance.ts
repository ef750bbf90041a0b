import { getDistanceKm } from '@shotline/core/geo/coordinates';
import type { Coordinates } from '@shotline/core/geo/types';
import { roundPosition } from '@shotline/core/listings/position';
import { formatQuantity } from '@shotline/core/units/units';
import { useLastKnownPosition } from '@/features/map/useUserLocation';
import { useUnitSystem } from '@/stores/preferenceStore';

/** Rounded positions support no shorter distance. */
const MIN_DISTANCE_KM = 1;

/** The formatted distance from the member, or null without a position. */
export function useListingDistance(listingPosition: Coordinates): string | null {
  const position = useLastKnownPosition();
  const unitSystem = useUnitSystem();
  if (!position) return null;
  const distanceKm = getDistanceKm(roundPosition(position), listingPosition);
  return formatQuantity(Math.max(MIN_DISTANCE_KM, distanceKm), 'distance', unitSystem);
}
