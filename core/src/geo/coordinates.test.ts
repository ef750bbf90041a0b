import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { formatCoordinates, getDistanceKm, parseCoordinates } from './coordinates.ts';

function createDegreesArbitrary(limit: number) {
  return fc.integer({ min: -limit * 1e6, max: limit * 1e6 }).map((microdegrees) => microdegrees / 1e6);
}

const coordinatesArbitrary = fc.record({ lat: createDegreesArbitrary(90), lng: createDegreesArbitrary(180) });

describe('parseCoordinates', () => {
  test.each([
    [`0°30.0'S 130°40.5'E`, -0.5, 130.675],
    ['N27 48.852 E033 55.200', 27.8142, 33.92],
    ['27,8142; 33,9200', 27.8142, 33.92],
    ['27.8142n 33.92e', 27.8142, 33.92],
    ['−16.8, 179.93', -16.8, 179.93],
    ['-16.8 -179.9995', -16.8, -179.9995],
    ['27.8142,33.92', 27.8142, 33.92],
    ['27,8142 33,92', 27.8142, 33.92],
    ['27,8142, 33,92', 27.8142, 33.92],
    ['27,8142,33,92', 27.8142, 33.92],
    ['27,33', 27, 33],
    ['27 48.852 33 55.2', 27.8142, 33.92],
    ['27º48,852’N,33º55,2’E', 27.8142, 33.92],
    [`27°48′51.12″N 33°55'12''E`, 27.8142, 33.92],
    ['27 48 51.12 N / 33 55 12 E', 27.8142, 33.92],
    ['33.92°E 27.8142°N', 27.8142, 33.92],
    ['Lat: 27.8142 Lon: 33.92', 27.8142, 33.92],
    [' (27.8142,\u00a033.92)\n', 27.8142, 33.92],
    [`-0°30' -0°15'`, -0.5, -0.25],
    ['-16.8 S, 87.5 w', -16.8, -87.5],
  ])('%s is %d, %d', (text, lat, lng) => {
    expect(parseCoordinates(text)).toEqual({ coordinates: { lat, lng } });
  });

  test.each([
    [`27°61.0'N 33°55.2'E`, 'coordinates_minutes'],
    [`27°48'60"N 33°55'12"E`, 'coordinates_seconds'],
    ['91, 10', 'coordinates_latitude'],
    ['10, -180.1', 'coordinates_longitude'],
    ['27.8N 33.9S', 'coordinates_hemisphere'],
    ['27.8E 33.9E', 'coordinates_hemisphere'],
    ['-27.8N 33.9E', 'coordinates_hemisphere'],
    ['', 'coordinates_format'],
    ['27.8142', 'coordinates_format'],
    ['N27 48.852', 'coordinates_format'],
    [`27°48.852'`, 'coordinates_format'],
    ['27 48 51', 'coordinates_format'],
    ['27.48.852 33.55.200', 'coordinates_format'],
    ['Lon: 33.92 Lat: 27.8142', 'coordinates_format'],
    ['Shark Reef', 'coordinates_format'],
  ])('%s fails with %s', (text, errorCode) => {
    expect(parseCoordinates(text)).toEqual({ errorCode });
  });

  test('reads decimal pairs with any decimal mark and separator', () => {
    const separatorArbitrary = fc.constantFrom(' ', ',', ', ', ';', '; ', '\t', ' / ');
    fc.assert(
      fc.property(coordinatesArbitrary, fc.constantFrom('.', ','), separatorArbitrary, (expected, mark, separator) => {
        const text = [expected.lat, expected.lng].map((value) => value.toFixed(6).replace('.', mark)).join(separator);
        expect(parseCoordinates(text).coordinates).toEqual(expected);
      }),
    );
  });

  test('reads the output of formatCoordinates to within 2 m', () => {
    fc.assert(
      fc.property(coordinatesArbitrary, (expected) => {
        const { coordinates } = parseCoordinates(formatCoordinates(expected));
        expect(getDistanceKm(coordinates!, expected)).toBeLessThan(0.002);
      }),
    );
  });

  test('returns an error code or a position in range for any text', () => {
    fc.assert(
      fc.property(fc.string({ unit: fc.constantFrom(...`0159  .,;-°'"NSEW`) }), (text) => {
        const { coordinates, errorCode } = parseCoordinates(text);
        return coordinates ? Math.abs(coordinates.lat) <= 90 && Math.abs(coordinates.lng) <= 180 : Boolean(errorCode);
      }),
      { numRuns: 5000 },
    );
  });
});

test('formatCoordinates carries rounded minutes into degrees', () => {
  expect(formatCoordinates({ lat: 27.8142, lng: 33.92 })).toBe('27°48.852′N 33°55.200′E');
  expect(formatCoordinates({ lat: -8.9999999, lng: -0.05 })).toBe('9°00.000′S 0°03.000′W');
});

test('getDistanceKm measures across the antimeridian', () => {
  expect(getDistanceKm({ lat: 0, lng: 179.5 }, { lat: 0, lng: -179.5 })).toBeCloseTo(111.195, 2);
});
