import {
  createComment,
  createOwnerDive,
  createOwnerPost,
  createUnusedId,
  DIVE_VIEWERS,
  POST_VIEWERS,
} from '../resources.ts';
import { buildStatuses, mapRoles } from '../roles.ts';
import { defineCase, defineVariant, PAGE_QUERY, targetResource, type CaseContext } from '../routeCase.ts';

const POST_INPUT = { text: 'Turtle at the house reef', visibility: 'public', photoKeys: [] };

function defineReactionCases(
  path: string,
  viewersByVisibility: typeof POST_VIEWERS,
  createItem: typeof createOwnerPost,
) {
  return Object.entries(viewersByVisibility).flatMap(([visibility, viewers]) => {
    const createTarget = (context: CaseContext) => createItem(context, visibility);
    const readStatuses = buildStatuses(404, mapRoles(viewers, 200));
    const writeStatuses = { ...readStatuses, blocked: viewers.includes('blocked') ? 403 : 404 };
    return defineVariant(visibility, [
      defineCase(`GET ${path}/reactions`, readStatuses, targetResource(createTarget)),
      defineCase(`GET ${path}/comments`, readStatuses, targetResource(createTarget, { query: PAGE_QUERY })),
      defineCase(
        `POST ${path}/comments`,
        writeStatuses,
        targetResource(createTarget, { body: { id: null, text: 'Great dive' } }),
      ),
      defineCase(`PUT ${path}/like`, writeStatuses, targetResource(createTarget)),
      defineCase(`DELETE ${path}/like`, readStatuses, targetResource(createTarget)),
    ]);
  });
}

export const FEED_CASES = [
  defineCase('GET /feed', buildStatuses(200), async (context) => {
    await createOwnerPost(context, 'private');
    await createOwnerDive(context, 'public', { sharedToFeed: true });
    return { query: PAGE_QUERY };
  }),
  ...Object.entries(POST_VIEWERS).flatMap(([visibility, viewers]) => {
    const createPost = (context: CaseContext) => createOwnerPost(context, visibility);
    const refusals = buildStatuses(404, mapRoles(viewers, 403));
    return defineVariant(visibility, [
      defineCase('GET /posts/:id', buildStatuses(404, mapRoles(viewers, 200)), targetResource(createPost)),
      defineCase('PUT /posts/:id', { ...refusals, owner: 200 }, targetResource(createPost, { body: POST_INPUT })),
      defineCase('DELETE /posts/:id', { ...refusals, owner: 204 }, targetResource(createPost)),
    ]);
  }),
  ...defineVariant('unused id', [
    defineCase('PUT /posts/:id', buildStatuses(200), targetResource(createUnusedId, { body: POST_INPUT })),
  ]),
  ...defineReactionCases('/dives/:id', DIVE_VIEWERS, createOwnerDive),
  ...defineReactionCases('/posts/:id', POST_VIEWERS, createOwnerPost),
  defineCase(
    'DELETE /comments/:id',
    buildStatuses(404, { follower: 204, buddy: 403, owner: 204 }),
    targetResource(createComment),
  ),
];
