import { expect, test } from 'vitest';
import { normalizeSourceFacts } from './diveFields.ts';
import { getSourceDifference } from './sourceDifference.ts';

const baseline = normalizeSourceFacts({
  startAt: '2026-08-09T07:30:00Z',
  utcOffsetMin: 0,
  siteId: 'site-1',
  siteName: 'Temple',
  maxDepthM: 18,
  durationMin: 45,
  gas: 'air',
  speciesIds: ['moray', 'turtle'],
  photoKeys: ['reef'],
});
const owner = { id: 'guide', displayName: 'Ana', avatarKey: null, isPro: false };

function toPhotos(keys: string[]) {
  return keys.map((storageKey) => ({ storageKey, width: 4, height: 3 }));
}

function getDifference(copyChanges: object, sourceChanges: object) {
  const current = { ...baseline, ...sourceChanges };
  const sourceUpdate = { owner, baseline, current, photos: toPhotos(current.photoKeys) };
  return getSourceDifference({ ...baseline, photos: toPhotos(baseline.photoKeys), ...copyChanges, sourceUpdate });
}

test("offers only what changed in the source, and leaves the buddy's own values", () => {
  const changes = { gas: 'nitrox', o2Pct: 32 };
  expect(getDifference({ maxDepthM: 16 }, changes)).toEqual(changes);
});

test('there is no difference when the copy already has the new value, or the site was only renamed', () => {
  expect(getDifference({ maxDepthM: 20 }, { maxDepthM: 20 })).toBeNull();
  expect(getDifference({ siteId: 'site-2' }, { siteName: 'The Temple' })).toBeNull();
});

test("applies the source's added and removed species, and keeps the buddy's", () => {
  const difference = getDifference({ speciesIds: ['moray', 'octopus', 'turtle'] }, { speciesIds: ['moray', 'shark'] });
  expect(difference).toEqual({ speciesIds: ['moray', 'octopus', 'shark'] });
});

test("offers the source's new photos with their credit, and never one that either side removed", () => {
  expect(getDifference({ photos: toPhotos(['own']) }, { photoKeys: ['reef', 'manta'] })).toMatchObject({
    photos: [{ storageKey: 'own' }, { storageKey: 'manta', photographer: owner }],
  });
  expect(getDifference({}, { photoKeys: [] })).toBeNull();
});

test('offers only as many photos as the copy can hold', () => {
  const ownKeys = [...'123456789'];
  const difference = getDifference({ photos: toPhotos(ownKeys) }, { photoKeys: ['manta', 'shark'] });
  expect(difference?.photos?.map((photo) => photo.storageKey)).toEqual([...ownKeys, 'manta']);
  expect(getDifference({ photos: difference?.photos }, { photoKeys: ['manta', 'shark'] })).toBeNull();
});
