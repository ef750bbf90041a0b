import { expect, test } from 'vitest';
import { resolveSearch } from './marketSearch';

const POSITION = { lat: 35.91234, lng: 14.50678 };

test.each([
  [{ sort: 'newest', currency: 'EUR', q: '' }, POSITION, {}],
  [{ currency: 'EUR', maxPriceCents: 0 }, null, { currency: 'EUR', maxPriceCents: 0 }],
  [{ category: 'fins', size: 'M', valve: 'din' }, null, { category: 'fins', size: 'M' }],
  [{ sort: 'distance' }, POSITION, { sort: 'distance', lat: 35.91, lng: 14.51 }],
  [{ sort: 'distance', radiusKm: 10, ...POSITION }, null, {}],
] as const)('resolves %j with position %j to %j', (selection, position, expectedSearch) => {
  expect(resolveSearch(selection, position)).toEqual(expectedSearch);
});
