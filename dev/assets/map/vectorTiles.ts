import {
  DETAIL_LEVEL,
  encodePath,
  getSignedArea,
  REGION_LEVEL,
  VECTOR_EXTENT,
  WORLD_LEVEL,
  type VectorLevel,
  type VectorTile,
} from '@shotline/core/geo/mapArchive';
import { strToU8 } from 'fflate';
import type { Label } from './labels.ts';
import type { Polygon } from './sources.ts';
import { sliceLand, type TileGeometry } from './tileGeometry.ts';

/** Simplification distances in tile units: about 900 m and 40 m at the equator. */
const REGION_TOLERANCE = 1.5;
const DETAIL_TOLERANCE = 0.5;

function encodeLevel(level: VectorLevel, geometries: TileGeometry[], labels: Label[]): [string, Uint8Array][] {
  const tiles = new Map<string, VectorTile>();
  for (const { path, rings } of geometries) {
    tiles.set(path, {
      rings: rings.filter((ring) => getSignedArea(ring) !== 0).map(encodePath),
      countries: [],
      towns: [],
    });
  }
  for (const { name, kind, minZoom, ...point } of labels) {
    if (minZoom > level.maxZoom || (kind === 'countries' && level !== WORLD_LEVEL)) continue;
    const x = point.x * 2 ** level.tileZoom;
    const y = point.y * 2 ** level.tileZoom;
    const tile = tiles.get(`${level.tileZoom}/${Math.floor(x)}/${Math.floor(y)}`);
    tile?.[kind].push([name, Math.round((x % 1) * VECTOR_EXTENT), Math.round((y % 1) * VECTOR_EXTENT), minZoom]);
  }
  return [...tiles]
    .filter(([, tile]) => Object.values(tile).some((features) => features.length > 0))
    .map(([path, tile]) => [path, strToU8(JSON.stringify(tile))]);
}

/** JSON tiles of all levels by tile path. */
export function encodeVectorTiles(land: Polygon[], labels: Label[]): Record<string, Uint8Array> {
  return Object.fromEntries([
    ...encodeLevel(WORLD_LEVEL, [{ path: '0/0/0', rings: [] }], labels),
    ...encodeLevel(REGION_LEVEL, sliceLand(land, REGION_LEVEL.tileZoom, REGION_TOLERANCE), labels),
    ...encodeLevel(DETAIL_LEVEL, sliceLand(land, DETAIL_LEVEL.tileZoom, DETAIL_TOLERANCE), labels),
  ]);
}
