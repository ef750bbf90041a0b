import { number, object } from 'yup';
import { latitudeSchema, longitudeSchema } from '../common/schemas.ts';
import type { Coordinates } from './types.ts';

const MAX_REQUEST_ZOOM = 24;

/** Query parameters of a clusters route. Add the list's filters with `.shape()`. */
export const viewportQuerySchema = object({
  west: longitudeSchema.required(),
  south: latitudeSchema.required(),
  east: longitudeSchema.required(),
  north: latitudeSchema.required().test('invalid', (north, { parent }) => !(north < parent.south)),
  zoom: number().min(0).max(MAX_REQUEST_ZOOM).required(),
});

/** `lat` and `lng` of a list route. Both are required with either of them, with `radiusKm` and with `sort=distance`. */
export const originQueryFields = {
  lat: latitudeSchema.test('required', (lat, { parent }) => lat !== undefined || !needsOrigin(parent)),
  lng: longitudeSchema.test('required', (lng, { parent }) => lng !== undefined || !needsOrigin(parent)),
};

function needsOrigin({ lat, lng, radiusKm, sort }: Record<string, unknown>): boolean {
  return (lat ?? lng ?? radiusKm) !== undefined || sort === 'distance';
}

export function getOrigin({ lat, lng }: Partial<Coordinates>): Coordinates | null {
  return lat === undefined || lng === undefined ? null : { lat, lng };
}

/** Sites or businesses that share one marker, at their mean position. */
export interface PlaceCluster<Place> extends Coordinates {
  placeCount: number;
  /** The zoom at which the places are drawn apart; null when they lie on one point. */
  expansionZoom: number | null;
  /** Present when `placeCount` is 1. */
  place?: Place;
}
