import { VECTOR_BUFFER, VECTOR_EXTENT, type TilePoint } from '@shotline/core/geo/mapArchive';
import createTileIndex from 'geojson-vt';
import type { Polygon } from './sources.ts';

export interface TileGeometry {
  /** z/x/y */
  path: string;
  rings: TilePoint[][];
}

/** Clips `land` to every tile of `zoom`. `tolerance` is the simplification distance in tile units. */
export function sliceLand(land: Polygon[], zoom: number, tolerance: number, buffer = VECTOR_BUFFER): TileGeometry[] {
  const tileIndex = createTileIndex(
    {
      type: 'FeatureCollection',
      features: land.map((coordinates) => ({
        type: 'Feature',
        properties: {},
        geometry: { type: 'Polygon', coordinates },
      })),
    },
    // geojson-vt does not simplify at maxZoom.
    { maxZoom: zoom + 1, indexMaxZoom: 0, extent: VECTOR_EXTENT, buffer, tolerance },
  );
  return Array.from({ length: 4 ** zoom }, (_value, index) => {
    const x = index >> zoom;
    const y = index % 2 ** zoom;
    const features = tileIndex.getTile(zoom, x, y)?.features ?? [];
    return {
      path: `${zoom}/${x}/${y}`,
      rings: features.flatMap(({ geometry }) => geometry as unknown as TilePoint[][]),
    };
  });
}
