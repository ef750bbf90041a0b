import { pageQuerySchema } from '@shotline/core/common/paging';
import { postInputSchema } from '@shotline/core/feed/posts';
import {
  commentInputSchema,
  REACTION_TARGET_TYPES,
  type ReactionTarget,
  type ReactionTargetType,
} from '@shotline/core/feed/reactions';
import type { Request, Router } from 'express';
import type { ServerContext } from '../lib/context.ts';
import { parseBody, parseIdParameter, parseQuery } from '../lib/input.ts';
import { listComments } from '../repositories/feed/comments.ts';
import { listFeedItems } from '../repositories/feed/feed.ts';
import { getReactions } from '../repositories/feed/reactions.ts';
import { getPost, removePost, savePost } from '../services/feed/posts.ts';
import { addComment, getReactionTarget, removeComment, setLike } from '../services/feed/reactions.ts';

function registerReactionRoutes(router: Router, context: ServerContext, targetType: ReactionTargetType): void {
  const { database } = context;
  const targetPath = `/${targetType}s/:id`;
  const parseTarget = (request: Request): ReactionTarget => ({ targetType, targetId: parseIdParameter(request) });

  router.get(`${targetPath}/reactions`, async (request, response) => {
    const target = parseTarget(request);
    await getReactionTarget(database, request.viewer.id, target);
    response.json(await getReactions(database, request.viewer.id, target));
  });

  router.put(`${targetPath}/like`, async (request, response) => {
    response.json(await setLike(context, request.viewer.id, parseTarget(request), true));
  });

  router.delete(`${targetPath}/like`, async (request, response) => {
    response.json(await setLike(context, request.viewer.id, parseTarget(request), false));
  });

  router.get(`${targetPath}/comments`, async (request, response) => {
    const target = parseTarget(request);
    const pageQuery = parseQuery(pageQuerySchema, request.query);
    await getReactionTarget(database, request.viewer.id, target);
    response.json(await listComments(database, request.viewer.id, target, pageQuery));
  });

  router.post(`${targetPath}/comments`, async (request, response) => {
    const input = parseBody(commentInputSchema, request.body);
    response.json(await addComment(context, request.viewer.id, parseTarget(request), input));
  });
}

export function registerFeedRoutes(router: Router, context: ServerContext): void {
  const { database } = context;

  router.get('/feed', async (request, response) => {
    response.json(await listFeedItems(database, request.viewer.id, parseQuery(pageQuerySchema, request.query)));
  });

  router.get('/posts/:id', async (request, response) => {
    response.json(await getPost(database, request.viewer.id, parseIdParameter(request)));
  });

  router.put('/posts/:id', async (request, response) => {
    const postId = parseIdParameter(request);
    response.json(await savePost(database, request.viewer.id, postId, parseBody(postInputSchema, request.body)));
  });

  router.delete('/posts/:id', async (request, response) => {
    await removePost(database, request.viewer.id, parseIdParameter(request));
    response.status(204).end();
  });

  for (const targetType of REACTION_TARGET_TYPES) registerReactionRoutes(router, context, targetType);

  router.delete('/comments/:id', async (request, response) => {
    await removeComment(context, request.viewer.id, parseIdParameter(request));
    response.status(204).end();
  });
}
