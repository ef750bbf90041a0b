import { randomUUID } from 'node:crypto';
import { putSite, SITE_INPUT } from '@shotline/dev/testing/siteFixtures';
import { createOwnerSite, createSpecies, createSuggestion, createUnusedId, uploadPhotoKey } from '../resources.ts';
import { buildStatuses } from '../roles.ts';
import { defineCase, defineVariant, PAGE_QUERY, targetResource, type CaseContext } from '../routeCase.ts';

export const VIEWPORT_QUERY = { west: 10, south: 20, east: 40, north: 40, zoom: 5 };
export const MODERATOR_STATUSES = buildStatuses(403, { moderator: 200 });
export const EDITOR_STATUSES = { ...MODERATOR_STATUSES, owner: 200 };

const { confirmDuplicate, ...REQUIRED_CONTENT } = SITE_INPUT;
const SITE_CONTENT = {
  ...REQUIRED_CONTENT,
  type: 'wreck',
  entryType: 'boat',
  hazards: 'Nets',
  vesselName: 'Rozi',
  yearSunk: 1992,
  lengthM: 35,
  photoKeys: [],
};
const SITE_SAVE = { body: { ...SITE_CONTENT, confirmDuplicate, baseRevision: 1 } };
const SITE_FILTERS = {
  q: 'coral',
  type: 'reef',
  maxDepthM: 30,
  countryCode: 'EG',
  creatorId: undefined,
  excludedId: undefined,
};

async function createEditedSite(context: CaseContext) {
  return putSite(context.owner, { maxDepthM: 30 }, (await createOwnerSite(context)).id);
}

function targetMerge(createResource: (context: CaseContext) => Promise<{ id: string }>, location: 'query' | 'body') {
  return async (context: CaseContext) => ({
    params: { id: (await createResource(context)).id },
    [location]: { targetId: (await createResource(context)).id },
  });
}

export const GUIDE_CASES = [
  ...['name', 'distance'].flatMap((sort) =>
    defineVariant(sort, [
      defineCase('GET /sites', buildStatuses(200), () => ({
        query: { ...PAGE_QUERY, ...SITE_FILTERS, lat: 27.8, lng: 34.3, radiusKm: 50, sort },
      })),
    ]),
  ),
  defineCase('GET /sites/clusters', buildStatuses(200), () => ({ query: { ...VIEWPORT_QUERY, ...SITE_FILTERS } })),
  defineCase('GET /sites/:id', buildStatuses(200), targetResource(createOwnerSite)),
  defineCase('GET /sites/:id/conditions', buildStatuses(200), targetResource(createOwnerSite)),
  ...['dives', 'revisions', 'suggestions'].map((listName) =>
    defineCase(
      `GET /sites/:id/${listName}`,
      buildStatuses(200),
      targetResource(createOwnerSite, { query: PAGE_QUERY }),
    ),
  ),
  defineCase('PUT /sites/:id', EDITOR_STATUSES, targetResource(createOwnerSite, SITE_SAVE)),
  ...defineVariant('unused id', [
    defineCase('PUT /sites/:id', buildStatuses(200), targetResource(createUnusedId, SITE_SAVE)),
  ]),
  defineCase('DELETE /sites/:id', buildStatuses(403, { owner: 204, moderator: 204 }), targetResource(createOwnerSite)),
  defineCase(
    'POST /sites/:id/revert',
    EDITOR_STATUSES,
    targetResource(createEditedSite, { body: { revision: 1, baseRevision: 2 } }),
  ),
  defineCase('GET /sites/:id/merge-preview', MODERATOR_STATUSES, targetMerge(createOwnerSite, 'query')),
  defineCase('POST /sites/:id/merge', MODERATOR_STATUSES, targetMerge(createOwnerSite, 'body')),

  defineCase(
    'POST /sites/:id/suggestions',
    buildStatuses(200, { blocked: 403 }),
    targetResource(createOwnerSite, { body: { fieldChanges: SITE_CONTENT, comment: 'It is a tug' } }),
  ),
  defineCase(
    'GET /site-suggestions/:id',
    buildStatuses(404, { follower: 200, owner: 200, moderator: 200 }),
    targetResource(createSuggestion),
  ),
  defineCase(
    'POST /site-suggestions/:id/accept',
    EDITOR_STATUSES,
    targetResource(createSuggestion, { body: { comment: 'Thanks', fieldNames: ['maxDepthM'] } }),
  ),
  defineCase(
    'POST /site-suggestions/:id/reject',
    EDITOR_STATUSES,
    targetResource(createSuggestion, { body: { comment: 'Too deep' } }),
  ),

  defineCase('GET /species', buildStatuses(200), () => ({ query: { ...PAGE_QUERY, q: 'ray' } })),
  defineCase('GET /species/catalog', buildStatuses(200), () => ({ query: { version: 'outdated' } })),
  defineCase('GET /species/:id', buildStatuses(200), targetResource(createSpecies)),
  defineCase('PUT /species/:id', MODERATOR_STATUSES, async (context) => ({
    params: { id: (await createSpecies(context)).id },
    body: {
      commonName: 'Blenny',
      scientificName: `Blennius ${randomUUID()}`,
      group: 'fish',
      description: 'Small',
      maxSizeCm: 12,
      depthMinM: 1,
      depthMaxM: 20,
      habitat: 'Rock',
      photos: [{ storageKey: await uploadPhotoKey(context.caller), author: 'Ana', licence: 'CC0', source: null }],
    },
  })),
  defineCase('POST /species/:id/merge', MODERATOR_STATUSES, targetMerge(createSpecies, 'body')),
];
