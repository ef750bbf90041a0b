import fc from 'fast-check';
import { expect, test } from 'vitest';
import {
  applyFieldChanges,
  diffSiteContent,
  mergeSiteContent,
  normalizeSiteContent,
  rebaseSiteContent,
  toFieldChanges,
} from './siteContent.ts';
import { SITE_TYPES } from './types.ts';

const BASE_CONTENT = normalizeSiteContent({
  name: 'Arch',
  type: 'reef',
  lat: 1,
  lng: 2,
  maxDepthM: 20,
  photoKeys: ['a', 'b'],
});

const contentArbitrary = fc
  .record({
    name: fc.string(),
    type: fc.constantFrom(...SITE_TYPES),
    lat: fc.integer({ min: -90, max: 90 }),
    lng: fc.integer({ min: -180, max: 180 }),
    hazards: fc.option(fc.string()),
    yearSunk: fc.option(fc.integer({ min: 1, max: 2000 })),
  })
  .map(normalizeSiteContent);

test('applying the difference between two contents to the first gives the second', () => {
  fc.assert(
    fc.property(contentArbitrary, contentArbitrary, (oldContent, newContent) => {
      expect(applyFieldChanges(oldContent, toFieldChanges(diffSiteContent(oldContent, newContent)))).toEqual(
        newContent,
      );
    }),
  );
});

test("a rebase keeps both sides' changes, and never mixes two positions", () => {
  const edited = { ...BASE_CONTENT, name: 'Edited', lat: 5, photoKeys: ['b', 'c'] };
  const current = { ...BASE_CONTENT, name: 'Current', lng: 9, maxDepthM: 30, photoKeys: ['a', 'b', 'd'] };
  expect(rebaseSiteContent(BASE_CONTENT, edited, current)).toEqual({
    ...edited,
    maxDepthM: 30,
    photoKeys: ['b', 'c', 'd'],
  });
});

test('a merge fills unknown fields, and never mixes two depth ranges', () => {
  const source = {
    ...BASE_CONTENT,
    name: 'Other',
    description: 'Text',
    minDepthM: 25,
    maxDepthM: 40,
    photoKeys: ['c'],
  };
  expect(mergeSiteContent(source, BASE_CONTENT)).toEqual({
    ...BASE_CONTENT,
    description: 'Text',
    photoKeys: ['a', 'b', 'c'],
  });
  expect(mergeSiteContent(source, { ...BASE_CONTENT, maxDepthM: null })).toMatchObject({
    minDepthM: 25,
    maxDepthM: 40,
  });
});
