import type { Camera, Coordinates, Viewport } from './types.ts';

/** Side of a map tile in logical pixels. The world is `TILE_SIZE * 2 ** zoom` pixels wide. */
export const TILE_SIZE = 256;
export const MIN_MAP_ZOOM = 1;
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

/** In logical pixels. */
export interface MapSize {
  width: number;
  height: number;
}

/** In MercatorPoint units. Across the antimeridian, x is below 0 or above 1. */
export interface MercatorBounds {
  minX: number;
  minY: number;
  maxX: number;
  maxY: number;
}

export function getPointBounds(points: MercatorPoint[]): MercatorBounds {
  const bounds = { minX: Infinity, minY: Infinity, maxX: -Infinity, maxY: -Infinity };
  for (const { x, y } of points) {
    bounds.minX = Math.min(bounds.minX, x);
    bounds.minY = Math.min(bounds.minY, y);
    bounds.maxX = Math.max(bounds.maxX, x);
    bounds.maxY = Math.max(bounds.maxY, y);
  }
  return bounds;
}

/** The area that a map of `size` shows, at most one world wide. */
export function getCameraBounds(camera: Camera, size: MapSize): MercatorBounds {
  const { x, y } = projectCoordinates(camera);
  const worldPixels = TILE_SIZE * 2 ** camera.zoom;
  const halfWidth = Math.min(1, size.width / worldPixels) / 2;
  const halfHeight = size.height / worldPixels / 2;
  return {
    minX: x - halfWidth,
    maxX: x + halfWidth,
    minY: Math.max(0, y - halfHeight),
    maxY: Math.min(1, y + halfHeight),
  };
}

export function getViewport(camera: Camera, size: MapSize): Viewport {
  const { minX, minY, maxX, maxY } = getCameraBounds(camera, size);
  const northWest = unprojectPoint({ x: minX, y: minY });
  const southEast = unprojectPoint({ x: maxX, y: maxY });
  const spansWorld = size.width >= TILE_SIZE * 2 ** camera.zoom;
  return {
    west: spansWorld ? -180 : wrapLongitude(northWest.lng),
    south: southEast.lat,
    east: spansWorld ? 180 : wrapLongitude(southEast.lng),
    north: northWest.lat,
    zoom: camera.zoom,
  };
}

/** The camera with the highest whole zoom, up to `maxZoom`, that shows all of the non-empty `points`. */
export function fitCamera(points: Coordinates[], size: MapSize, maxZoom: number): Camera {
  const referenceLng = points[0]?.lng ?? 0;
  const { minX, minY, maxX, maxY } = getPointBounds(
    points.map(({ lat, lng }) => projectCoordinates({ lat, lng: referenceLng + wrapLongitude(lng - referenceLng) })),
  );
  const worldPixels = Math.min(size.width / (maxX - minX), size.height / (maxY - minY));
  const { lat, lng } = unprojectPoint({ x: (minX + maxX) / 2, y: (minY + maxY) / 2 });
  const zoom = Math.max(MIN_MAP_ZOOM, Math.min(maxZoom, Math.floor(Math.log2(worldPixels / TILE_SIZE))));
  return { lat, lng: wrapLongitude(lng), zoom };
}
