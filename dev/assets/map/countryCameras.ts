import { getDistanceKm } from '@shotline/core/geo/coordinates';
import { fitCamera } from '@shotline/core/geo/mercator';
import { roundDecimal } from '@shotline/core/units/decimal';
import type { CountrySource } from './sources.ts';

const PHONE_MAP_SIZE = { width: 400, height: 520 };
const MAX_COUNTRY_ZOOM = 10;
const MIN_COUNTRY_ZOOM = 2;
const MIN_RADIUS_KM = 550;
const MAX_RADIUS_KM = 2800;

/** `[lat, lng, zoom]` that shows a country without its distant territories. */
export function getCountryCamera(country: CountrySource): number[] {
  const radiusKm = Math.min(MAX_RADIUS_KM, Math.max(MIN_RADIUS_KM, 2 * Math.sqrt(country.areaKm2)));
  const points = country.outlines
    .flat()
    .map(([lng, lat]) => ({ lat, lng }))
    .filter((point) => getDistanceKm(point, country) <= radiusKm);
  const { lat, lng, zoom } = fitCamera(points.length > 0 ? points : [country], PHONE_MAP_SIZE, MAX_COUNTRY_ZOOM);
  return [roundDecimal(lat, 2), roundDecimal(lng, 2), Math.max(MIN_COUNTRY_ZOOM, zoom)];
}
