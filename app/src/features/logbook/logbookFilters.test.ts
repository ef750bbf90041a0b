import { buildBuddy, buildDive, buildMember } from '@shotline/dev/testing/localDives';
import { expect, test } from 'vitest';
import { filterDives, listFilterChoices } from './logbookFilters';

const PRIOR_DIVE_COUNT = 1500;
const chloe = buildMember('Chloé Lefèvre');
const dives = [
  buildDive({ siteName: 'Shark Reef', buddies: [buildBuddy(chloe)], notes: 'Two turtles' }),
  // 1 January 2026 at the site.
  buildDive({ siteName: 'shark reef', startAt: '2025-12-31T23:30:00.000Z', buddyNames: ['Marta'] }),
  buildDive({ siteName: 'Ċirkewwa', startAt: '2025-06-01T02:00:00.000Z', buddies: [buildBuddy(chloe)] }),
];

test.each([
  ['cirkewwa', [2]],
  ['CHLOE shark', [0]],
  ['turtle', [0]],
  ['january 2026', [1]],
  ['#1501', [2]],
  ['1503', [0]],
  ['.*', []],
])('search "%s" finds the dives at %j', (searchQuery, expectedIndexes) => {
  expect(filterDives(dives, {}, searchQuery, PRIOR_DIVE_COUNT)).toEqual(expectedIndexes.map((index) => dives[index]));
});

test('filters combine, and use the year at the site', () => {
  const [year] = listFilterChoices(dives, 'year');
  const [buddy] = listFilterChoices(dives, 'buddy');
  expect(filterDives(dives, { year }, '', PRIOR_DIVE_COUNT)).toEqual(dives.slice(0, 2));
  expect(filterDives(dives, { year, buddy }, '', PRIOR_DIVE_COUNT)).toEqual([dives[0]]);
});

test('typed site names that differ in case are one choice', () => {
  const choices = listFilterChoices(dives, 'site');
  expect(choices).toHaveLength(2);
  expect(filterDives(dives, { site: choices[0] }, '', PRIOR_DIVE_COUNT)).toEqual(dives.slice(0, 2));
});
