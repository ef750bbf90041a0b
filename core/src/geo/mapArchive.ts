// The format of the bundled map archives, shared by their generator and the app. Entries are named z/x/y.

export const MAX_RASTER_ZOOM = 4;
/** Twice TILE_SIZE, for high-density screens. */
export const RASTER_TILE_PIXELS = 512;

/** A vector tile spans 0 to VECTOR_EXTENT on each axis; its geometry is clipped VECTOR_BUFFER units outside that. */
export const VECTOR_EXTENT = 4096;
export const VECTOR_BUFFER = 8;

export interface VectorLevel {
  /** The highest whole map zoom that draws this level. */
  maxZoom: number;
  /** The z of its tiles. */
  tileZoom: number;
}

/** Holds labels only: the raster tiles show the land. */
export const WORLD_LEVEL: VectorLevel = { maxZoom: MAX_RASTER_ZOOM + 1, tileZoom: 0 };
export const REGION_LEVEL: VectorLevel = { maxZoom: 7, tileZoom: 4 };
export const DETAIL_LEVEL: VectorLevel = { maxZoom: Infinity, tileZoom: 7 };

/** A ring of countryBorders.json is an EncodedPath of [lng, lat] in these units, joined by spaces. */
export const BORDER_UNITS_PER_DEGREE = 1000;

export type TilePoint = [x: number, y: number];

/** Alternating x and y, each relative to the previous point. */
type EncodedPath = number[];

export type EncodedLabel = [name: string, x: number, y: number, minZoom: number];

/** Stored as JSON. An absent tile is open sea. */
export interface VectorTile {
  /** A clockwise ring is land; an anticlockwise ring is water inside the preceding land. */
  rings: EncodedPath[];
  countries: EncodedLabel[];
  towns: EncodedLabel[];
}

export function encodePath(points: TilePoint[]): EncodedPath {
  return points.flat().map((value, index, values) => value - (values[index - 2] ?? 0));
}

export function decodePath(path: EncodedPath): TilePoint[] {
  const points: TilePoint[] = [];
  for (let index = 0, x = 0, y = 0; index < path.length; index += 2) {
    x += path[index] ?? 0;
    y += path[index + 1] ?? 0;
    points.push([x, y]);
  }
  return points;
}

/** The area of a closed ring: positive when clockwise, with y pointing down. */
export function getSignedArea(ring: TilePoint[]): number {
  return ring.reduce((area, [x, y], index) => {
    const [previousX, previousY] = ring[index - 1] ?? [x, y];
    return area + (previousX * y - x * previousY) / 2;
  }, 0);
}
