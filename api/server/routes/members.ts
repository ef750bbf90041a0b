import { pageQuerySchema } from '@shotline/core/common/paging';
import { memberSearchQuerySchema, memberSummariesQuerySchema } from '@shotline/core/members/schemas';
import { FOLLOW_LIST_NAMES } from '@shotline/core/members/types';
import type { RequestHandler, Router } from 'express';
import { createNotFoundError } from '../lib/apiError.ts';
import type { ServerContext } from '../lib/context.ts';
import { parseIdParameter, parseQuery } from '../lib/input.ts';
import { searchMembers } from '../repositories/accounts/memberSearch.ts';
import { findProfile, listMemberSummaries } from '../repositories/accounts/profiles.ts';
import { listBlockedMembers, listFollows } from '../repositories/accounts/relationships.ts';
import { listNestedItems } from '../repositories/nestedLists.ts';
import { blockMember, followMember, unblockMember, unfollowMember } from '../services/accounts/relationships.ts';

type RelationshipChange = (context: ServerContext, viewerId: string, userId: string) => Promise<void>;

const removeFollower: RelationshipChange = (context, viewerId, userId) => unfollowMember(context, userId, viewerId);

export function registerMemberRoutes(router: Router, context: ServerContext): void {
  const { database } = context;

  function createRelationshipHandler(changeRelationship: RelationshipChange): RequestHandler {
    return async (request, response) => {
      await changeRelationship(context, request.viewer.id, parseIdParameter(request, 'userId'));
      response.status(204).end();
    };
  }

  router.get('/users', async (request, response) => {
    response.json(await searchMembers(database, request.viewer.id, parseQuery(memberSearchQuerySchema, request.query)));
  });

  router.get('/users/summaries', async (request, response) => {
    const { ids } = parseQuery(memberSummariesQuerySchema, request.query);
    response.json({ items: await listMemberSummaries(database, ids), nextCursor: null });
  });

  router.get('/users/:id', async (request, response) => {
    const userId = parseIdParameter(request);
    const profile = await findProfile(database, request.viewer.id, userId);
    if (!profile) throw createNotFoundError('User', userId);
    response.json(profile);
  });

  for (const listName of FOLLOW_LIST_NAMES) {
    router.get(`/users/:id/${listName}`, async (request, response) => {
      const page = await listNestedItems(database, 'users', parseIdParameter(request), (userId) =>
        listFollows(database, request.viewer.id, userId, listName, parseQuery(pageQuerySchema, request.query)),
      );
      response.json(page);
    });
  }

  router.put('/follows/:userId', createRelationshipHandler(followMember));
  router.delete('/follows/:userId', createRelationshipHandler(unfollowMember));
  router.delete('/followers/:userId', createRelationshipHandler(removeFollower));
  router.put('/blocks/:userId', createRelationshipHandler(blockMember));
  router.delete('/blocks/:userId', createRelationshipHandler(unblockMember));

  router.get('/blocks', async (request, response) => {
    response.json(await listBlockedMembers(database, request.viewer.id, parseQuery(pageQuerySchema, request.query)));
  });
}
