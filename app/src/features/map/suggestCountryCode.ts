import { iso1A2Code } from '@rapideditor/country-coder';
import { COUNTRY_CODES } from '@shotline/core/geo/countries';
import { wrapLongitude } from '@shotline/core/geo/mercator';
import type { Coordinates } from '@shotline/core/geo/types';

const SEARCH_RADII_DEGREES = [0, 0.25, 0.5, 1];
const SEARCH_DIRECTION_COUNT = 8;

function findCountryCode(location: [lng: number, lat: number]): string | undefined {
  // Some territories, such as the Canary Islands, have a reserved code that is not in COUNTRY_CODES.
  return ['territory', 'country']
    .map((level) => iso1A2Code(location, { level }) ?? '')
    .find((code) => COUNTRY_CODES.includes(code));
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
