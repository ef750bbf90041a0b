import { expect, test } from 'vitest';
import { formatDistance } from './formatDistance';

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
