import { roundDecimal } from '../units/decimal.ts';
import type { Coordinates } from './types.ts';

export const EARTH_RADIUS_KM = 6371.0088;

/** About 0.1 m. */
const COORDINATE_FRACTION_DIGITS = 6;

/** Each is also a FieldError code. */
type CoordinateErrorCode =
  | 'coordinates_format'
  | 'coordinates_hemisphere'
  | 'coordinates_minutes'
  | 'coordinates_seconds'
  | 'coordinates_latitude'
  | 'coordinates_longitude';

type CoordinateParseResult =
  { coordinates: Coordinates; errorCode?: undefined } | { coordinates?: undefined; errorCode: CoordinateErrorCode };

interface Angle {
  /** Degrees, then optional minutes and seconds. */
  parts: number[];
  hasMinus: boolean;
  /** N, S, E, W or empty. */
  hemisphere: string;
}

const MAX_COORDINATE_TEXT_LENGTH = 100;
const NUMBER = String.raw`(\d+(?:\.\d+)?)`;
const PART_BOUNDARY = String.raw`(?![\d.]) ?`;
const ANGLE_PATTERN = new RegExp(
  `^([NSEW]?) ?([+-]?)${NUMBER}°?(?:${PART_BOUNDARY}${NUMBER}'?(?:${PART_BOUNDARY}${NUMBER}"?)?)? ?([NSEW]?)$`,
);

/** A comma between digits is decimal, unless the text has decimal points or the comma must separate the angles. */
function replaceDecimalCommas(text: string): string {
  if (text.includes('.') || /^[+-]?\d+,\d+$/.test(text)) return text;
  return text.replace(/(\d+),(\d+)/g, '$1.$2');
}

/** Returns ASCII marks and upper-case hemispheres, with one space after each mark and around each hemisphere. */
function normalizeCoordinateText(text: string): string {
  const asciiText = text
    .replace(/[º˚*]/g, '°')
    .replace(/[′’‘´`]/g, "'")
    .replace(/[″”“]|''/g, '"')
    .replace(/[−–—]/g, '-')
    .normalize('NFKC')
    .toUpperCase()
    .replace(/^\s*LAT(?:ITUDE)?(.*?)(?:LNG|LON(?:G(?:ITUDE)?)?)/, '$1 ')
    .replace(/[():=[\]]/g, ' ')
    .trim();
  return replaceDecimalCommas(asciiText)
    .replace(/\s*([°'"])/g, '$1 ')
    .replace(/([+-])\s+/g, '$1')
    .replace(/[NSEW]/g, ' $& ')
    .replace(/\s+/g, ' ')
    .trim();
}

function parseAngle(text: string): Angle | null {
  const match = ANGLE_PATTERN.exec(text.trim());
  if (!match) return null;
  const partTexts = match.slice(3, 6).filter((partText) => partText !== undefined);
  const hemisphere = `${match[1]}${match[6]}`;
  if (hemisphere.length > 1 || partTexts.slice(0, -1).some((partText) => partText.includes('.'))) return null;
  return { parts: partTexts.map(Number), hasMinus: match[2] === '-', hemisphere };
}

/** Splits at the separator, or else at the one space that leaves a valid angle on each side. */
function splitAngles(text: string): [Angle, Angle] | undefined {
  const delimiterPattern = /[,;/]/.test(text) ? /[,;/]/g : / /g;
  const pairs = [...text.matchAll(delimiterPattern)].flatMap(({ index }): [Angle, Angle][] => {
    const first = parseAngle(text.slice(0, index));
    const second = parseAngle(text.slice(index + 1));
    return first && second && first.hemisphere.length === second.hemisphere.length ? [[first, second]] : [];
  });
  return pairs.length === 1 ? pairs[0] : pairs.find(([first, second]) => first.parts.length === second.parts.length);
}

function toDegrees({ parts, hasMinus, hemisphere }: Angle): number {
  const degrees = parts.reduce((sum, part, index) => sum + part / 60 ** index, 0);
  // Decimal degrees are not rounded, so that saving an unedited position does not change it.
  const magnitude = parts.length === 1 ? degrees : roundDecimal(degrees, COORDINATE_FRACTION_DIGITS);
  return hasMinus || /[SW]/.test(hemisphere) ? 0 - magnitude : magnitude;
}

export function roundCoordinates({ lat, lng }: Coordinates): Coordinates {
  return { lat: roundDecimal(lat, COORDINATE_FRACTION_DIGITS), lng: roundDecimal(lng, COORDINATE_FRACTION_DIGITS) };
}

/** Parses a pair in decimal degrees, degrees and minutes, or degrees, minutes and seconds. */
export function parseCoordinates(text: string): CoordinateParseResult {
  const angles = text.length <= MAX_COORDINATE_TEXT_LENGTH && splitAngles(normalizeCoordinateText(text));
  if (!angles) return { errorCode: 'coordinates_format' };
  const [latitude, longitude] = /[EW]/.test(angles[0].hemisphere) ? [angles[1], angles[0]] : angles;
  if (
    /[EW]/.test(latitude.hemisphere) ||
    /[NS]/.test(longitude.hemisphere) ||
    angles.some(({ hasMinus, hemisphere }) => hasMinus && /[NE]/.test(hemisphere))
  )
    return { errorCode: 'coordinates_hemisphere' };
  if (angles.some(({ parts: [, minutes = 0] }) => minutes >= 60)) return { errorCode: 'coordinates_minutes' };
  if (angles.some(({ parts: [, , seconds = 0] }) => seconds >= 60)) return { errorCode: 'coordinates_seconds' };
  const coordinates = { lat: toDegrees(latitude), lng: toDegrees(longitude) };
  if (Math.abs(coordinates.lat) > 90) return { errorCode: 'coordinates_latitude' };
  if (Math.abs(coordinates.lng) > 180) return { errorCode: 'coordinates_longitude' };
  return { coordinates };
}

function formatAngle(degrees: number, positiveHemisphere: string, negativeHemisphere: string): string {
  const milliminutes = Math.round(Math.abs(degrees) * 60_000);
  const minutesText = ((milliminutes % 60_000) / 1000).toFixed(3).padStart(6, '0');
  return `${Math.floor(milliminutes / 60_000)}°${minutesText}′${degrees < 0 ? negativeHemisphere : positiveHemisphere}`;
}

/** Degrees and decimal minutes, as on a boat's GPS: 27°48.852′N 33°55.200′E. Precise to about 1 m. */
export function formatCoordinates({ lat, lng }: Coordinates): string {
  return `${formatAngle(lat, 'N', 'S')} ${formatAngle(lng, 'E', 'W')}`;
}

/** Great-circle distance by the haversine formula. */
export function getDistanceKm(from: Coordinates, to: Coordinates): number {
  const radiansPerDegree = Math.PI / 180;
  const haversine =
    Math.sin(((to.lat - from.lat) * radiansPerDegree) / 2) ** 2 +
    Math.cos(from.lat * radiansPerDegree) *
      Math.cos(to.lat * radiansPerDegree) *
      Math.sin(((to.lng - from.lng) * radiansPerDegree) / 2) ** 2;
  return 2 * EARTH_RADIUS_KM * Math.asin(Math.min(1, Math.sqrt(haversine)));
}
