import { expect, test } from 'vitest';
import { formatRatingAverage } from './reviews.ts';

test('formatRatingAverage shows one decimal place and rounds halves up', () => {
  expect([4, 13 / 3, 4.25, 4.35, 4.449, 4.95].map(formatRatingAverage)).toEqual([
    '4.0',
    '4.3',
    '4.3',
    '4.4',
    '4.4',
    '5.0',
  ]);
});
