import { expect, test } from 'vitest';
import { findOverlappingDive } from './overlap.ts';

function buildDive(time: string, durationMin: number) {
  return { id: time, startAt: `2026-08-09T${time}:00.000Z`, durationMin };
}

test.each([
  ['10:05', 30, true],
  ['09:20', 41, true],
  ['00:01', 600, true],
  ['09:20', 40, false],
  ['10:45', 30, false],
  ['14:00', 45, false],
])('a dive at %s for %i min overlaps one at 10:00 for 45 min: %s', (time, durationMin, isOverlap) => {
  const dives = [buildDive(time, durationMin), buildDive('10:00', 45)];
  expect(findOverlappingDive([dives[0]], dives[1]) !== undefined).toBe(isOverlap);
  expect(findOverlappingDive([dives[1]], dives[0]) !== undefined).toBe(isOverlap);
});

test('prefers the longest overlap', () => {
  const candidates = [buildDive('10:40', 30), buildDive('09:58', 40)];
  expect(findOverlappingDive(candidates, buildDive('10:00', 45))).toBe(candidates[1]);
});

test('finds the overlap among later and earlier dives', () => {
  const sortedDives = ['22:00', '19:45', '19:10', '17:00', '02:00'].map((time) => buildDive(time, 30));
  expect(findOverlappingDive(sortedDives, buildDive('19:00', 45))).toBe(sortedDives[2]);
});
