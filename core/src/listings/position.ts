import type { Coordinates } from '../geo/types.ts';
import { roundDecimal } from '../units/decimal.ts';

const POSITION_FRACTION_DIGITS = 2;

/** Rounds to about 1 km, the precision of a stored listing, because the position is usually someone's home. */
export function roundPosition({ lat, lng }: Coordinates): Coordinates {
  return { lat: roundDecimal(lat, POSITION_FRACTION_DIGITS), lng: roundDecimal(lng, POSITION_FRACTION_DIGITS) };
}
