import { randomUUID } from 'node:crypto';
import { getStamp } from '../../dives/diveRequests.ts';
import { createOwnerDive, createUnusedId, DIVE_VIEWERS } from '../resources.ts';
import { buildStatuses, mapRoles } from '../roles.ts';
import { defineCase, defineVariant, PAGE_QUERY, targetResource, type CaseContext } from '../routeCase.ts';

const SHARED_FACTS = {
  startAt: '2026-08-08T07:30:00.000Z',
  utcOffsetMin: 120,
  siteId: null,
  siteName: 'House reef',
  maxDepthM: 18.5,
  durationMin: 45,
  waterTempC: 24,
  visibilityM: 20,
  gas: 'nitrox',
  o2Pct: 32,
  tankL: 12,
  speciesIds: [randomUUID()],
};
const DIVE_FIELDS = {
  ...SHARED_FACTS,
  startBar: 200,
  endBar: 50,
  weightKg: 6,
  suit: '5 mm',
  notes: 'Calm sea',
  visibility: 'public',
  sharedToFeed: true,
  photoKeys: [randomUUID()],
  buddyNames: ['Ana'],
};
const VERSION_STAMP = { updatedAt: getStamp('09:00'), mutationId: 'third' };
const DIVE_INPUT = {
  ...DIVE_FIELDS,
  ...VERSION_STAMP,
  baseUpdatedAt: getStamp('07:00'),
  baseMutationId: 'first',
  supersededMutationIds: ['second'],
  originDiveId: null,
};

/** A write to another member's dive is 403 for the roles that may open it, and 404 for the others. */
function buildWriteStatuses(visibility = 'followers') {
  return buildStatuses(404, { ...mapRoles(DIVE_VIEWERS[visibility], 403), owner: 200 });
}

export const DIVE_CASES = [
  ...Object.entries(DIVE_VIEWERS).flatMap(([visibility, viewers]) => {
    const createDive = (context: CaseContext) => createOwnerDive(context, visibility);
    return defineVariant(visibility, [
      defineCase('GET /dives/:id', buildStatuses(404, mapRoles(viewers, 200)), targetResource(createDive)),
      defineCase('PUT /dives/:id', buildWriteStatuses(visibility), targetResource(createDive, { body: DIVE_INPUT })),
    ]);
  }),
  ...defineVariant('unused id', [
    defineCase('PUT /dives/:id', buildStatuses(200), targetResource(createUnusedId, { body: DIVE_INPUT })),
  ]),
  ...['GET /dives', 'GET /dives/changes', 'GET /buddy-tags'].map((route) =>
    defineCase(route, buildStatuses(200), async (context) => {
      await createOwnerDive(context, 'private');
      return { query: PAGE_QUERY };
    }),
  ),
  defineCase('DELETE /dives/:id', buildWriteStatuses(), targetResource(createOwnerDive, { query: VERSION_STAMP })),
  defineCase(
    'DELETE /dives/:id/conflict',
    buildWriteStatuses(),
    targetResource(createOwnerDive, { query: { versionId: 'absent' } }),
  ),
  defineCase(
    'PUT /dives/:id/source-baseline',
    buildWriteStatuses(),
    targetResource(createOwnerDive, { body: SHARED_FACTS }),
  ),
  defineCase('PUT /dives/:id/buddies/:userId', buildWriteStatuses(), async (context) => ({
    params: { id: (await createOwnerDive(context)).id, userId: context.stranger.id },
  })),
  defineCase('DELETE /dives/:id/buddies/:userId', { ...buildWriteStatuses(), buddy: 204 }, async (context) => ({
    params: { id: (await createOwnerDive(context)).id, userId: context.buddy.id },
  })),
  defineCase('POST /dives/:id/buddies/me/accept', buildStatuses(404, { buddy: 200 }), async (context) => ({
    params: { id: (await createOwnerDive(context, 'public')).id },
    body: {
      copyId: randomUUID(),
      existingDiveId: null,
      updatedAt: getStamp('08:30'),
      includePersonalFields: true,
      overrides: DIVE_FIELDS,
      sourceBaseline: SHARED_FACTS,
    },
  })),
];
