import fc from 'fast-check';
import { expect, test } from 'vitest';
import { getCountryCamera } from './cameras';
import { formatDistance } from './formatDistance';
import { formatPositionInput, refinePositionErrors, toPositionPayload } from './positionForm';
import { suggestCountryCode } from './suggestCountryCode';

test.each([
  ['SS Thistlegorm', 'EG', 27.8142, 33.92],
  ['Daedalus Reef', 'EG', 24.93, 35.87],
  ['Comino', 'MT', 36.019, 14.345],
  ['Koh Tao', 'TH', 10.106, 99.812],
  ['Bonaire', 'BQ', 12.1, -68.29],
  ['Tenerife', 'ES', 28.0, -16.7],
  ['Taveuni', 'FJ', -16.8, -179.9995],
  ['the open Pacific', null, -35, -130],
])('suggestCountryCode places %s in %s', (_name, expectedCode, lat, lng) => {
  expect(suggestCountryCode({ lat, lng })).toBe(expectedCode);
});

test.each(['MT', 'EG', 'GB', 'US', 'FR', 'ID', 'FJ', 'NZ', 'AU', 'JP', 'MV', 'DE'])(
  'the camera of %s is centred on it',
  (code) => {
    expect(suggestCountryCode(getCountryCamera(code))).toBe(code);
  },
);

test('formatDistance chooses the unit and precision by magnitude', () => {
  const distancesKm = [0.142, 0.998, 4.24, 2012];
  expect(distancesKm.map((value) => formatDistance(value, 'metric'))).toEqual(['140 m', '1 km', '4.2 km', '2,012 km']);
  expect(distancesKm.map((value) => formatDistance(value, 'imperial'))).toEqual([
    '470 ft',
    '0.6 mi',
    '2.6 mi',
    '1,250 mi',
  ]);
});

test('an unedited position is saved unchanged', () => {
  const degreesArbitrary = fc
    .integer()
    .map((value) => value / 24_000_001)
    .filter((value) => Math.abs(value) > 1e-6);
  fc.assert(
    fc.property(fc.record({ lat: degreesArbitrary, lng: degreesArbitrary }), (position) => {
      expect(toPositionPayload(formatPositionInput(position))).toEqual(position);
    }),
  );
});

test('refinePositionErrors names the cause on the position field', () => {
  const fieldErrors = { lat: { code: 'not_a_number' }, name: { code: 'required' } };
  expect(refinePositionErrors(fieldErrors, { position: '91, 10' })).toEqual({
    name: { code: 'required' },
    position: { code: 'coordinates_latitude' },
  });
  expect(refinePositionErrors(fieldErrors, { position: ' ' }).position).toEqual({ code: 'position_required' });
});
