import { BORDER_UNITS_PER_DEGREE, decodePath, type TilePoint } from '@shotline/core/geo/mapArchive';
import { getPointBounds, wrapLongitude, type MercatorBounds } from '@shotline/core/geo/mercator';
import type { Coordinates } from '@shotline/core/geo/types';
import encodedBorders from '../../../assets/map/countryBorders.json';

interface CountryBorder {
  countryCode: string;
  rings: TilePoint[][];
  bounds: MercatorBounds;
}

const SEARCH_RADII_DEGREES = [0, 0.25, 0.5, 1];
const SEARCH_DIRECTION_COUNT = 8;

let borderCache: CountryBorder[] | undefined;

function decodeBorders(): CountryBorder[] {
  return Object.entries(encodedBorders).map(([countryCode, encodedRings]) => {
    const rings = encodedRings.map((ring) => decodePath(ring.split(' ').map(Number)));
    return { countryCode, rings, bounds: getPointBounds(rings.flat().map(([x, y]) => ({ x, y }))) };
  });
}

/** Ray casting with the even-odd rule, so that an enclave's ring is a hole. */
function containsPoint({ rings, bounds }: CountryBorder, x: number, y: number): boolean {
  if (x < bounds.minX || x > bounds.maxX || y < bounds.minY || y > bounds.maxY) return false;
  let isInside = false;
  for (const ring of rings) {
    ring.forEach(([endX, endY], index) => {
      const [startX, startY] = ring[index - 1] ?? [endX, endY];
      const spansY = y >= Math.min(startY, endY) && y < Math.max(startY, endY);
      if (spansY && x < startX + ((endX - startX) * (y - startY)) / (endY - startY)) isInside = !isInside;
    });
  }
  return isInside;
}

function findCountryCode([lng, lat]: [lng: number, lat: number]): string | undefined {
  borderCache ??= decodeBorders();
  return borderCache.find((border) =>
    containsPoint(border, lng * BORDER_UNITS_PER_DEGREE, lat * BORDER_UNITS_PER_DEGREE),
  )?.countryCode;
}

/** The country at or near a position, from bundled outlines. Null on the high seas. */
export function suggestCountryCode({ lat, lng }: Coordinates): string | null {
  for (const radius of SEARCH_RADII_DEGREES) {
    for (let index = 0; index < SEARCH_DIRECTION_COUNT; index++) {
      const angle = (2 * Math.PI * index) / SEARCH_DIRECTION_COUNT;
      const countryCode = findCountryCode([
        wrapLongitude(lng + radius * Math.cos(angle)),
        lat + radius * Math.sin(angle),
      ]);
      if (countryCode) return countryCode;
    }
  }
  return null;
}
