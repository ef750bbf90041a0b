import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import { parseDiveCount } from './diveCount.ts';

test.each([
  ['', 0],
  [' 42 ', 42],
  ['1,5', 1.5],
  ['about 40', NaN],
])('parseDiveCount(%j) is %d', (text, expectedCount) => {
  expect(parseDiveCount(text)).toBe(expectedCount);
});

test("reads a count in each locale's digit grouping", () => {
  fc.assert(
    fc.property(fc.nat(100_000), fc.constantFrom('en', 'de', 'fr', 'de-CH'), (count, locale) => {
      expect(parseDiveCount(count.toLocaleString(locale))).toBe(count);
    }),
  );
});
