import { borders, featuresContaining } from '@rapideditor/country-coder';
import { COUNTRY_CODES } from '@shotline/core/geo/countries';
import { BORDER_UNITS_PER_DEGREE, encodePath, type TilePoint } from '@shotline/core/geo/mapArchive';
import type { Polygon } from './sources.ts';

function encodeRing(ring: Polygon[number]): string {
  const points = ring.map(([lng, lat]): TilePoint => [
    Math.round(lng * BORDER_UNITS_PER_DEGREE),
    Math.round(lat * BORDER_UNITS_PER_DEGREE),
  ]);
  return encodePath(points).join(' ');
}

/** The rings of each country, including its coastal waters, by country code. */
export function encodeCountryBorders(): Record<string, string[]> {
  const ringsByCountry: Record<string, string[]> = {};
  for (const { geometry, properties } of borders.features) {
    // Some territories, such as the Canary Islands, have a reserved code that is not in COUNTRY_CODES.
    const countryCode = featuresContaining(properties.id)
      .map((region) => region.properties.iso1A2 ?? '')
      .find((code) => COUNTRY_CODES.includes(code));
    if (geometry?.type !== 'MultiPolygon' || !countryCode) continue;
    (ringsByCountry[countryCode] ??= []).push(...(geometry.coordinates as Polygon[]).flat().map(encodeRing));
  }
  return ringsByCountry;
}
