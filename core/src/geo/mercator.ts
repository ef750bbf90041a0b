import type { Coordinates } from './types.ts';

/** Side of a map tile in logical pixels. The world is `TILE_SIZE * 2 ** zoom` pixels wide. */
export const TILE_SIZE = 256;
export const MAX_MAP_ZOOM = 17;

const MAX_MERCATOR_LATITUDE = 85.051128;

/** Web Mercator position. Both axes run from 0 to 1, from the north-west corner of the world. */
export interface MercatorPoint {
  x: number;
  y: number;
}

/** The equivalent longitude from -180 to 180. */
export function wrapLongitude(lng: number): number {
  return Math.abs(lng) <= 180 ? lng : lng - 360 * Math.round(lng / 360);
}

export function projectCoordinates({ lat, lng }: Coordinates): MercatorPoint {
  const clampedLat = Math.max(-MAX_MERCATOR_LATITUDE, Math.min(MAX_MERCATOR_LATITUDE, lat));
  return { x: lng / 360 + 0.5, y: 0.5 - Math.asinh(Math.tan((clampedLat * Math.PI) / 180)) / (2 * Math.PI) };
}

export function unprojectPoint({ x, y }: MercatorPoint): Coordinates {
  return { lat: (Math.atan(Math.sinh((0.5 - y) * 2 * Math.PI)) * 180) / Math.PI, lng: (x - 0.5) * 360 };
}
