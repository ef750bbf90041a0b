import { DETAIL_LEVEL, REGION_LEVEL, WORLD_LEVEL, type VectorTile } from '@shotline/core/geo/mapArchive';
import {
  getCameraBounds,
  getPointBounds,
  TILE_SIZE,
  type MapSize,
  type MercatorBounds,
} from '@shotline/core/geo/mercator';
import type { Camera } from '@shotline/core/geo/types';
import { strFromU8, unzipSync } from 'fflate';
import type { MapShape } from '@/adapters/mapTypes';
import type { MapColors } from '@/theme/mapColors';
import {
  decodeTile,
  EMPTY_TILE,
  getTilePath,
  type DecodedTile,
  type PlaceLabel,
  type TileAddress,
  type TileFeature,
} from './vectorTile';

export interface VectorArchive {
  /** The shapes and labels to draw above the raster tiles. */
  getContent(camera: Camera, size: MapSize): { shapes: MapShape[]; labels: PlaceLabel[] };
}

/** Each shape and label is a native view, so their counts are bounded. */
const MAX_FEATURE_COUNT = 400;
const MAX_LABEL_COUNT = 24;
const MAX_CACHED_TILE_COUNT = 48;
const MIN_FEATURE_PIXELS = 1;
/** Shapes cover this multiple of the map's size, so that a pan does not uncover the enlarged raster. */
const OVERSCAN_FACTOR = 2;

function getTileAddresses({ minX, minY, maxX, maxY }: MercatorBounds, zoom: number): TileAddress[] {
  const tileCount = 2 ** zoom;
  const startX = Math.floor(minX * tileCount);
  const addresses: TileAddress[] = [];
  for (let x = startX; x < Math.min(maxX * tileCount, startX + tileCount); x++) {
    for (let y = Math.floor(minY * tileCount); y < maxY * tileCount; y++) {
      addresses.push({ zoom, x: (x + tileCount) % tileCount, y });
    }
  }
  return addresses;
}

function intersectsView(bounds: MercatorBounds, view: MercatorBounds): boolean {
  return (
    bounds.minY <= view.maxY &&
    bounds.maxY >= view.minY &&
    [0, -1, 1].some((worldOffset) => bounds.minX + worldOffset <= view.maxX && bounds.maxX + worldOffset >= view.minX)
  );
}

function getFeatureSpan({ bounds }: TileFeature): number {
  return bounds.maxX - bounds.minX + bounds.maxY - bounds.minY;
}

export function openVectorArchive(archiveBytes: Uint8Array, colors: MapColors): VectorArchive {
  /** In order of last use. */
  const cachedTiles = new Map<string, DecodedTile>();

  function readTiles(addresses: TileAddress[]): DecodedTile[] {
    const missingPaths = new Set(addresses.map(getTilePath).filter((path) => !cachedTiles.has(path)));
    const files =
      missingPaths.size > 0 ? unzipSync(archiveBytes, { filter: ({ name }) => missingPaths.has(name) }) : {};
    const tiles = addresses.map((address) => {
      const path = getTilePath(address);
      const file = files[path];
      const tile =
        cachedTiles.get(path) ??
        decodeTile(address, file ? (JSON.parse(strFromU8(file)) as VectorTile) : EMPTY_TILE, colors);
      cachedTiles.delete(path);
      cachedTiles.set(path, tile);
      return tile;
    });
    for (const path of [...cachedTiles.keys()].slice(0, -MAX_CACHED_TILE_COUNT)) cachedTiles.delete(path);
    return tiles;
  }

  return {
    getContent(camera, size) {
      const zoom = Math.round(camera.zoom);
      const level = [WORLD_LEVEL, REGION_LEVEL].find(({ maxZoom }) => zoom <= maxZoom) ?? DETAIL_LEVEL;
      const view = getCameraBounds(camera, size);
      const overscan = getCameraBounds(camera, {
        width: size.width * OVERSCAN_FACTOR,
        height: size.height * OVERSCAN_FACTOR,
      });
      const tiles = readTiles(getTileAddresses(overscan, level.tileZoom));
      const labels = tiles
        .flatMap((tile) => tile.labels)
        .filter((label) => label.minZoom <= zoom && intersectsView(getPointBounds([label]), view))
        .sort((first, second) => first.minZoom - second.minZoom)
        .slice(0, MAX_LABEL_COUNT);
      if (level === WORLD_LEVEL) return { shapes: [], labels };
      const minSpan = MIN_FEATURE_PIXELS / (TILE_SIZE * 2 ** zoom);
      const features = tiles
        .flatMap((tile) => tile.features)
        .filter((feature) => getFeatureSpan(feature) >= minSpan && intersectsView(feature.bounds, overscan))
        .sort((first, second) => getFeatureSpan(second) - getFeatureSpan(first))
        .slice(0, MAX_FEATURE_COUNT);
      return {
        shapes: [...tiles.map((tile) => tile.sea), ...features.flatMap((feature) => feature.getShapes())],
        labels,
      };
    },
  };
}
