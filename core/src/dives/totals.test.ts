import { expect, test } from 'vitest';
import { calculateDiveTotals } from './totals.ts';

test('totals sum the bottom time and keep the greatest depth', () => {
  const dives = [
    { durationMin: 45, maxDepthM: 18 },
    { durationMin: 30, maxDepthM: 12 },
  ];
  expect(calculateDiveTotals(dives)).toEqual({ diveCount: 2, bottomTimeMin: 75, maxDepthM: 18 });
  expect(calculateDiveTotals([])).toEqual({ diveCount: 0, bottomTimeMin: 0, maxDepthM: null });
});
