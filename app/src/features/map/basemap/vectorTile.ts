import {
  decodePath,
  getSignedArea,
  VECTOR_BUFFER,
  VECTOR_EXTENT,
  type EncodedLabel,
  type TilePoint,
  type VectorTile,
} from '@shotline/core/geo/mapArchive';
import { getPointBounds, unprojectPoint, type MercatorBounds, type MercatorPoint } from '@shotline/core/geo/mercator';
import type { MapShape } from '@/adapters/mapTypes';
import type { MapColors } from '@/theme/mapColors';

export interface TileAddress {
  zoom: number;
  x: number;
  y: number;
}

export interface TileFeature {
  bounds: MercatorBounds;
  /** Projects the feature on the first call and returns the same shapes afterwards. */
  getShapes(): MapShape[];
}

export interface PlaceLabel extends MercatorPoint {
  id: string;
  name: string;
  isCountry: boolean;
  minZoom: number;
}

export interface DecodedTile {
  /** Covers the enlarged raster tile. */
  sea: MapShape;
  features: TileFeature[];
  labels: PlaceLabel[];
}

export const EMPTY_TILE: VectorTile = { rings: [], countries: [], towns: [] };

export function getTilePath({ zoom, x, y }: TileAddress): string {
  return `${zoom}/${x}/${y}`;
}

/** Land is cut at a tile's buffer, and in the source data at the antimeridian. */
function isOnClipEdge(address: TileAddress, value: number, axis: number): boolean {
  const isOnAntimeridian = axis === 0 && (address.x + value / VECTOR_EXTENT) % 2 ** address.zoom === 0;
  return isOnAntimeridian || value <= -VECTOR_BUFFER || value >= VECTOR_EXTENT + VECTOR_BUFFER;
}

/** The parts of a clipped ring that are coastline, without the edges that clipping added. */
function getCoastlines(address: TileAddress, ring: TilePoint[]): TilePoint[][] {
  const coastlines: TilePoint[][] = [];
  ring.forEach((point, index) => {
    const previousPoint = ring[index - 1];
    const followsClipEdge = point.some(
      (value, axis) => isOnClipEdge(address, value, axis) && value === previousPoint?.[axis],
    );
    if (!previousPoint || followsClipEdge) coastlines.push([]);
    coastlines.at(-1)?.push(point);
  });
  return coastlines.filter((coastline) => coastline.length > 1);
}

export function decodeTile(address: TileAddress, tile: VectorTile, colors: MapColors): DecodedTile {
  const tileCount = 2 ** address.zoom;
  let shapeCount = 0;

  function toMercatorPoint([x, y]: TilePoint): MercatorPoint {
    return { x: (address.x + x / VECTOR_EXTENT) / tileCount, y: (address.y + y / VECTOR_EXTENT) / tileCount };
  }

  /** Native maps wrap a longitude beyond 180, so the buffer ends at the antimeridian. */
  function clampToWorld([x, y]: TilePoint): TilePoint {
    return [Math.max(-address.x * VECTOR_EXTENT, Math.min((tileCount - address.x) * VECTOR_EXTENT, x)), y];
  }

  function createShape(path: TilePoint[], fillColor?: string, strokeColor?: string): MapShape {
    const points = path.map((point) => unprojectPoint(toMercatorPoint(point)));
    return { id: `${getTilePath(address)}/${shapeCount++}`, points, fillColor, strokeColor };
  }

  function createRingShapes(ring: TilePoint[]): MapShape[] {
    const fillColor = getSignedArea(ring) > 0 ? colors.land : colors.sea;
    const coastlines = getCoastlines(address, ring);
    if (coastlines[0]?.length === ring.length) return [createShape(ring, fillColor, colors.coast)];
    return [createShape(ring, fillColor), ...coastlines.map((path) => createShape(path, undefined, colors.coast))];
  }

  function createFeature(encodedPath: number[]): TileFeature {
    let shapes: MapShape[] | undefined;
    return {
      bounds: getPointBounds(decodePath(encodedPath).map(toMercatorPoint)),
      getShapes: () => (shapes ??= createRingShapes(decodePath(encodedPath).map(clampToWorld))),
    };
  }

  function createLabel([name, x, y, minZoom]: EncodedLabel, isCountry: boolean): PlaceLabel {
    return { ...toMercatorPoint([x, y]), id: `${getTilePath(address)}/${x}/${y}`, name, minZoom, isCountry };
  }

  return {
    sea: createShape(decodePath([0, 0, VECTOR_EXTENT, 0, 0, VECTOR_EXTENT, -VECTOR_EXTENT, 0]), colors.sea),
    features: tile.rings.map(createFeature),
    labels: [
      ...tile.countries.map((label) => createLabel(label, true)),
      ...tile.towns.map((label) => createLabel(label, false)),
    ],
  };
}
