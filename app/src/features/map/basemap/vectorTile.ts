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

function isOnClipEdge(value: number): boolean {
  return value <= -VECTOR_BUFFER || value >= VECTOR_EXTENT + VECTOR_BUFFER;
}

/** The parts of a clipped ring that are coastline, without the edges that clipping added. */
function getCoastlines(ring: TilePoint[]): TilePoint[][] {
  const coastlines: TilePoint[][] = [];
  ring.forEach((point, index) => {
    const previousPoint = ring[index - 1];
    const followsClipEdge = point.some((value, axis) => isOnClipEdge(value) && value === previousPoint?.[axis]);
    if (!previousPoint || followsClipEdge) coastlines.push([]);
    coastlines.at(-1)?.push(point);
  });
  return coastlines.filter((coastline) => coastline.length > 1);
}

export function decodeTile(address: TileAddress, tile: VectorTile, colors: MapColors): DecodedTile {
  const tileCount = 2 ** address.zoom;
  let shapeCount = 0;

  function toMercatorPoint([x, y]: TilePoint): MercatorPoint {
    const worldX = (address.x + x / VECTOR_EXTENT) / tileCount;
    return { x: Math.max(0, Math.min(1, worldX)), y: (address.y + y / VECTOR_EXTENT) / tileCount };
  }

  function createShape(path: TilePoint[], fillColor?: string, strokeColor?: string): MapShape {
    const points = path.map((point) => unprojectPoint(toMercatorPoint(point)));
    return { id: `${getTilePath(address)}/${shapeCount++}`, points, fillColor, strokeColor };
  }

  function createRingShapes(ring: TilePoint[]): MapShape[] {
    const fillColor = getSignedArea(ring) > 0 ? colors.land : colors.sea;
    if (!ring.some((point) => point.some(isOnClipEdge))) return [createShape(ring, fillColor, colors.coast)];
    return [
      createShape(ring, fillColor),
      ...getCoastlines(ring).map((path) => createShape(path, undefined, colors.coast)),
    ];
  }

  function createFeature(encodedPath: number[]): TileFeature {
    let shapes: MapShape[] | undefined;
    return {
      bounds: getPointBounds(decodePath(encodedPath).map(toMercatorPoint)),
      getShapes: () => (shapes ??= createRingShapes(decodePath(encodedPath))),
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
