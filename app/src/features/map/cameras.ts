import type { Camera } from '@shotline/core/geo/types';
import countryCameras from '../../../assets/map/countryCameras.json';

/** Shows about 100 km across a phone. */
export const NEARBY_ZOOM = 9;

/** The camera that shows the country, or the world for a country without an outline. */
export function getCountryCamera(countryCode: string | null): Camera {
  const [lat = 15, lng = 30, zoom = 2] = (countryCameras as Record<string, number[]>)[countryCode ?? ''] ?? [];
  return { lat, lng, zoom };
}
