import type { FieldErrors } from '@shotline/core/common/errors';
import { parseCoordinates } from '@shotline/core/geo/coordinates';
import type { Coordinates } from '@shotline/core/geo/types';

/** The Form values that PositionField reads and writes. */
export interface PositionValues {
  position: string;
  countryCode: string | null;
}

/** Below this magnitude, String() uses exponent notation. */
const MIN_DECIMAL_NOTATION = 1e-6;

/** The `position` text that parses back to `coordinates`. */
export function formatPositionInput(coordinates: Coordinates | null | undefined): string {
  if (!coordinates) return '';
  return [coordinates.lat, coordinates.lng]
    .map((degrees) => (Math.abs(degrees) < MIN_DECIMAL_NOTATION ? 0 : degrees))
    .join(', ');
}

/** NaN for invalid text, which the payload's schema refuses. */
export function toPositionPayload(positionText: string): Coordinates {
  return parseCoordinates(positionText).coordinates ?? { lat: NaN, lng: NaN };
}

/** Replaces the payload's `lat` and `lng` errors with one on `position` that names the cause. */
export function refinePositionErrors(
  { lat, lng, ...fieldErrors }: FieldErrors,
  { position }: Pick<PositionValues, 'position'>,
): FieldErrors {
  if (!lat && !lng) return fieldErrors;
  const code = position.trim() === '' ? 'position_required' : (parseCoordinates(position).errorCode ?? 'invalid');
  return { ...fieldErrors, position: { code } };
}
