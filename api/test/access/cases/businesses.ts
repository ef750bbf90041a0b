import { grantProBadge } from '../../../server/repositories/moderation/proRequests.ts';
import { BUSINESS_INPUT, createBusiness } from '../../businesses/businessFixtures.ts';
import { createOwnerBusiness, createReview, createUnusedId } from '../resources.ts';
import { buildStatuses } from '../roles.ts';
import {
  defineCase,
  defineVariant,
  PAGE_QUERY,
  targetResource,
  type CaseContext,
  type SampleRequest,
} from '../routeCase.ts';
import { EDITOR_STATUSES, VIEWPORT_QUERY } from './guides.ts';

const BUSINESS_SAVE = {
  body: { ...BUSINESS_INPUT, phone: '+35621234567', website: 'example.com', hours: 'Daily', siteIds: [] },
};
const FILTERS = { q: 'reef', type: 'dive_centre', countryCode: 'MT', siteId: undefined, ownerId: undefined };

type TargetFactory = (context: CaseContext) => Promise<{ targetType: string; targetId: string }>;

async function createProTarget({ server, owner }: CaseContext, reviewsEnabled = true) {
  await grantProBadge(server.database, owner.id, 'instructor');
  await owner.patch('/me', { reviewsEnabled });
  return { targetType: 'pro', targetId: owner.id };
}

async function createBusinessTarget(context: CaseContext) {
  return { targetType: 'business', targetId: (await createOwnerBusiness(context)).id };
}

function targetReviews(createTarget: TargetFactory, request: SampleRequest = {}) {
  return async (context: CaseContext) => ({ ...request, params: await createTarget(context) });
}

function defineReviewReadCases(createTarget: TargetFactory, statuses = buildStatuses(200)) {
  return [
    defineCase('GET /reviews/:targetType/:targetId', statuses, targetReviews(createTarget, { query: PAGE_QUERY })),
    defineCase('GET /reviews/:targetType/:targetId/summary', statuses, targetReviews(createTarget)),
  ];
}

export const BUSINESS_CASES = [
  defineCase('GET /businesses', buildStatuses(200), () => ({
    query: { ...PAGE_QUERY, ...FILTERS, lat: 35.9, lng: 14.4, sort: 'distance' },
  })),
  defineCase('GET /businesses/clusters', buildStatuses(200), () => ({ query: { ...VIEWPORT_QUERY, ...FILTERS } })),
  defineCase('GET /businesses/:id', buildStatuses(200), targetResource(createOwnerBusiness)),
  defineCase('PUT /businesses/:id', EDITOR_STATUSES, targetResource(createOwnerBusiness, BUSINESS_SAVE)),
  ...defineVariant('unused id', [
    defineCase('PUT /businesses/:id', buildStatuses(200), targetResource(createUnusedId, BUSINESS_SAVE)),
  ]),
  defineCase(
    'POST /businesses/:id/claims',
    buildStatuses(200),
    targetResource(({ owner }) => createBusiness(owner), { body: { note: 'I run it' } }),
  ),

  ...Object.entries({ pro: createProTarget, business: createBusinessTarget }).flatMap(([targetType, createTarget]) =>
    defineVariant(targetType, [
      ...defineReviewReadCases(createTarget),
      defineCase(
        'PUT /reviews/:targetType/:targetId',
        buildStatuses(200, { blocked: 403, owner: 403 }),
        targetReviews(createTarget, { body: { stars: 4, text: 'Good briefing', diveDate: '2025-06-10' } }),
      ),
      defineCase('DELETE /reviews/:targetType/:targetId', buildStatuses(204), targetReviews(createTarget)),
    ]),
  ),
  ...defineVariant(
    'reviews off',
    defineReviewReadCases((context) => createProTarget(context, false), buildStatuses(404, { owner: 200 })),
  ),
  defineCase('PUT /review-replies/:reviewId', buildStatuses(403, { owner: 200 }), async (context) => ({
    params: { reviewId: (await createReview(context)).id },
    body: { text: 'Thank you' },
  })),
  defineCase('DELETE /review-replies/:reviewId', buildStatuses(403, { owner: 204 }), async (context) => ({
    params: { reviewId: (await createReview(context)).id },
  })),
];
