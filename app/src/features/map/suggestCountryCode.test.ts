import { expect, test } from 'vitest';
import { getCountryCamera } from './cameras';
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
