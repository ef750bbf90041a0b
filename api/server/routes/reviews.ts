import { pageQuerySchema } from '@shotline/core/common/paging';
import {
  replyInputSchema,
  REVIEW_TARGET_TYPES,
  reviewInputSchema,
  type ReviewTarget,
} from '@shotline/core/reviews/reviews';
import type { Request, Router } from 'express';
import { createNotFoundError } from '../lib/apiError.ts';
import type { ServerContext } from '../lib/context.ts';
import { parseBody, parseIdParameter, parseQuery } from '../lib/input.ts';
import { saveReply } from '../services/reviews/replies.ts';
import { getReviewSummary, listReviews, removeOwnReview, saveReview } from '../services/reviews/reviews.ts';

function parseTarget(request: Request): ReviewTarget {
  const targetType = REVIEW_TARGET_TYPES.find((type) => type === request.params.targetType);
  if (!targetType) throw createNotFoundError('targetType', String(request.params.targetType));
  return { targetType, targetId: parseIdParameter(request, 'targetId') };
}

export function registerReviewRoutes(router: Router, context: ServerContext): void {
  router.get('/reviews/:targetType/:targetId', async (request, response) => {
    const pageQuery = parseQuery(pageQuerySchema, request.query);
    response.json(await listReviews(context.database, request.viewer.id, parseTarget(request), pageQuery));
  });

  router.get('/reviews/:targetType/:targetId/summary', async (request, response) => {
    response.json(await getReviewSummary(context.database, request.viewer.id, parseTarget(request)));
  });

  router.put('/reviews/:targetType/:targetId', async (request, response) => {
    const target = parseTarget(request);
    response.json(await saveReview(context, request.viewer.id, target, parseBody(reviewInputSchema, request.body)));
  });

  router.delete('/reviews/:targetType/:targetId', async (request, response) => {
    await removeOwnReview(context, request.viewer.id, parseTarget(request));
    response.status(204).end();
  });

  router.put('/review-replies/:reviewId', async (request, response) => {
    const { text } = parseBody(replyInputSchema, request.body);
    response.json(await saveReply(context, request.viewer.id, parseIdParameter(request, 'reviewId'), text.trim()));
  });

  router.delete('/review-replies/:reviewId', async (request, response) => {
    await saveReply(context, request.viewer.id, parseIdParameter(request, 'reviewId'), null);
    response.status(204).end();
  });
}
