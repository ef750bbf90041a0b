import { expect, test } from 'vitest';
import { getSharedFacts } from './diveFields.ts';
import { getSourceDifference } from './sourceDifference.ts';

const baseline = getSharedFacts({
  startAt: '2026-08-09T07:30:00Z',
  utcOffsetMin: 0,
  siteId: 'site-1',
  siteName: 'Temple',
  maxDepthM: 18,
  durationMin: 45,
  gas: 'air',
  speciesIds: ['moray', 'turtle'],
});

function getDifference(copyChanges: object, sourceChanges: object) {
  const sourceUpdate = { baseline, current: { ...baseline, ...sourceChanges } };
  return getSourceDifference({ ...baseline, ...copyChanges, sourceUpdate });
}

test("offers only what changed in the source, and leaves the buddy's own values", () => {
  const changes = { gas: 'nitrox', o2Pct: 32 };
  expect(getDifference({ maxDepthM: 16 }, changes)).toEqual({ factNames: ['gas'], changes });
});

test('there is no difference when the copy already has the new value, or the site was only renamed', () => {
  expect(getDifference({ maxDepthM: 20 }, { maxDepthM: 20 })).toBeNull();
  expect(getDifference({ siteId: 'site-2' }, { siteName: 'The Temple' })).toBeNull();
});

test("applies the source's added and removed species, and keeps the buddy's", () => {
  const difference = getDifference({ speciesIds: ['moray', 'octopus', 'turtle'] }, { speciesIds: ['moray', 'shark'] });
  expect(difference?.changes).toEqual({ speciesIds: ['moray', 'octopus', 'shark'] });
});
