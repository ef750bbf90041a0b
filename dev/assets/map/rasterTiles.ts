import { MAX_RASTER_ZOOM, RASTER_TILE_PIXELS, VECTOR_EXTENT, type TilePoint } from '@shotline/core/geo/mapArchive';
import sharp from 'sharp';
import type { MapColors } from '../../../app/src/theme/mapColors.ts';
import type { Polygon } from './sources.ts';
import { sliceLand, type TileGeometry } from './tileGeometry.ts';

const UNITS_PER_PIXEL = VECTOR_EXTENT / RASTER_TILE_PIXELS;
const STROKE_WIDTH = 1.5 * UNITS_PER_PIXEL;
const PALETTE_SIZE = 16;

function formatPathData(paths: TilePoint[][]): string {
  return paths.map((points) => `M${points.join(' ')}`).join('');
}

function createTileSvg({ rings }: TileGeometry, colors: MapColors): string {
  return `<svg xmlns="http://www.w3.org/2000/svg" width="${RASTER_TILE_PIXELS}" height="${RASTER_TILE_PIXELS}"
      viewBox="0 0 ${VECTOR_EXTENT} ${VECTOR_EXTENT}" stroke-width="${STROKE_WIDTH}" stroke-linejoin="round">
    <rect width="100%" height="100%" fill="${colors.sea}"/>
    <path d="${formatPathData(rings)}" fill="${colors.land}" stroke="${colors.coast}"/>
  </svg>`;
}

export function sliceRasterPyramid(land: Polygon[]): TileGeometry[] {
  return Array.from({ length: MAX_RASTER_ZOOM + 1 }, (_value, zoom) =>
    sliceLand(land, zoom, UNITS_PER_PIXEL / 5, 2 * STROKE_WIDTH),
  ).flat();
}

/** Palette PNGs by tile path. */
export async function renderRasterTiles(tiles: TileGeometry[], colors: MapColors): Promise<Record<string, Uint8Array>> {
  const files: Record<string, Uint8Array> = {};
  for (const tile of tiles) {
    files[tile.path] = await sharp(Buffer.from(createTileSvg(tile, colors)))
      .removeAlpha()
      .png({ colours: PALETTE_SIZE, quality: 80, dither: 0, effort: 4, compressionLevel: 9 })
      .toBuffer();
  }
  return files;
}
