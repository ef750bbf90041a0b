import { pageQuerySchema } from '@shotline/core/common/paging';
import { decisionInputSchema, MODERATION_QUEUES, type ModerationQueue } from '@shotline/core/moderation/decisions';
import { proRequestInputSchema } from '@shotline/core/moderation/proRequests';
import { reportInputSchema } from '@shotline/core/moderation/reports';
import type { Router } from 'express';
import type { ServerContext } from '../lib/context.ts';
import { parseBody, parseIdParameter, parseQuery } from '../lib/input.ts';
import { requireModerator } from '../middleware/authentication.ts';
import { listMemberProRequests } from '../repositories/moderation/proRequests.ts';
import { listUpheldReports } from '../repositories/moderation/reports.ts';
import { submitProRequest } from '../services/moderation/proRequests.ts';
import { decideQueueItem, QUEUE_HANDLERS } from '../services/moderation/queues.ts';
import { restoreReportTarget, submitReport } from '../services/moderation/reports.ts';

function parseReason(body: unknown): string | null {
  return parseBody(decisionInputSchema, body).reason?.trim() || null;
}

function registerQueueRoutes(router: Router, context: ServerContext, queue: ModerationQueue): void {
  router.get(`/moderation/${queue}`, requireModerator, async (request, response) => {
    response.json(await QUEUE_HANDLERS[queue].listItems(context.database, parseQuery(pageQuerySchema, request.query)));
  });

  for (const action of ['approve', 'reject']) {
    router.post(`/moderation/${queue}/:id/${action}`, requireModerator, async (request, response) => {
      const decision = { isApproved: action === 'approve', reason: parseReason(request.body) };
      response.json(await decideQueueItem(context, request.viewer, queue, parseIdParameter(request), decision));
    });
  }
}

export function registerModerationRoutes(router: Router, context: ServerContext): void {
  const { database } = context;

  router.get('/pro-requests', async (request, response) => {
    response.json(await listMemberProRequests(database, request.viewer.id, parseQuery(pageQuerySchema, request.query)));
  });

  router.post('/pro-requests', async (request, response) => {
    response.json(await submitProRequest(database, request.viewer.id, parseBody(proRequestInputSchema, request.body)));
  });

  router.post('/reports', async (request, response) => {
    response.json(await submitReport(database, request.viewer, parseBody(reportInputSchema, request.body)));
  });

  for (const queue of MODERATION_QUEUES) registerQueueRoutes(router, context, queue);

  router.get('/moderation/upheld-reports', requireModerator, async (request, response) => {
    response.json(await listUpheldReports(database, parseQuery(pageQuerySchema, request.query)));
  });

  router.post('/moderation/upheld-reports/:id/restore', requireModerator, async (request, response) => {
    const reason = parseReason(request.body);
    response.json(await restoreReportTarget(context, request.viewer, parseIdParameter(request), reason));
  });
}
