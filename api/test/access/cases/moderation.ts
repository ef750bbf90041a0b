import { createBusiness } from '../../businesses/businessFixtures.ts';
import {
  createComment,
  createMessage,
  createOwnerBusiness,
  createOwnerDive,
  createOwnerListing,
  createOwnerPost,
  createOwnerSite,
  createReview,
  createSpecies,
  createSuggestion,
  DIVE_VIEWERS,
  POST_VIEWERS,
  submitProRequest,
  uploadPhotoKey,
} from '../resources.ts';
import { buildStatuses, mapRoles } from '../roles.ts';
import { defineCase, defineVariant, preparePageRequest, targetResource, type CaseContext } from '../routeCase.ts';
import { MODERATOR_STATUSES } from './guides.ts';

/** A member reports only what that member may see. */
const REPORT_TARGETS = [
  ['user', ({ owner }: CaseContext) => owner, buildStatuses(200, { owner: 422 })],
  ['dive', createOwnerDive, buildStatuses(404, mapRoles(DIVE_VIEWERS.followers, 200))],
  ['post', createOwnerPost, buildStatuses(404, mapRoles(POST_VIEWERS.followers, 200))],
  ['comment', createComment, buildStatuses(404, mapRoles(DIVE_VIEWERS.followers, 200))],
  ['listing', createOwnerListing, buildStatuses(200, { blocked: 404 })],
  ['message', createMessage, buildStatuses(404, { follower: 200, owner: 200 })],
  ['site', createOwnerSite, buildStatuses(200)],
  ['business', createOwnerBusiness, buildStatuses(200)],
  ['review', createReview, buildStatuses(200)],
  ['species', createSpecies, buildStatuses(200)],
] as const;

async function createReport(context: CaseContext) {
  const { id } = await createOwnerPost(context);
  return context.follower.post('/reports', { targetType: 'post', targetId: id, reason: 'Spam' });
}

async function createUpheldReport(context: CaseContext) {
  return context.moderator.post(`/moderation/reports/${(await createReport(context)).id}/approve`);
}

const QUEUE_ITEM_FACTORIES: Record<string, (context: CaseContext) => Promise<{ id: string }>> = {
  'pro-requests': async ({ owner }) =>
    (await owner.get('/pro-requests')).items[0] ?? submitProRequest(owner, await uploadPhotoKey(owner)),
  'business-claims': async ({ owner }) => owner.post(`/businesses/${(await createBusiness(owner)).id}/claims`),
  reports: createReport,
  'site-suggestions': createSuggestion,
};

export const MODERATION_CASES = [
  defineCase('GET /pro-requests', buildStatuses(200), preparePageRequest),
  defineCase('POST /pro-requests', buildStatuses(200), async ({ caller }) => ({
    body: { role: 'instructor', certNumber: '12345', certPhotoKey: await uploadPhotoKey(caller) },
  })),
  ...REPORT_TARGETS.flatMap(([targetType, createTarget, statuses]) =>
    defineVariant(targetType, [
      defineCase('POST /reports', statuses, async (context) => ({
        body: { targetType, targetId: (await createTarget(context)).id, reason: 'Spam' },
      })),
    ]),
  ),
  ...Object.entries(QUEUE_ITEM_FACTORIES).flatMap(([queue, createItem]) => [
    defineCase(`GET /moderation/${queue}`, MODERATOR_STATUSES, preparePageRequest),
    ...['approve', 'reject'].map((action) =>
      defineCase(
        `POST /moderation/${queue}/:id/${action}`,
        MODERATOR_STATUSES,
        targetResource(createItem, { body: { reason: 'Checked' } }),
      ),
    ),
  ]),
  defineCase('GET /moderation/upheld-reports', MODERATOR_STATUSES, preparePageRequest),
  defineCase(
    'POST /moderation/upheld-reports/:id/restore',
    MODERATOR_STATUSES,
    targetResource(createUpheldReport, { body: { reason: 'Checked' } }),
  ),
];
