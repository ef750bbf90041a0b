import { pageQuerySchema } from '@shotline/core/common/paging';
import { acceptInputSchema } from '@shotline/core/dives/schemas';
import type { Request, Router } from 'express';
import type { ServerContext } from '../lib/context.ts';
import { parseBody, parseIdParameter, parseQuery } from '../lib/input.ts';
import { listPendingTags } from '../repositories/dives/tagInbox.ts';
import { acceptTag } from '../services/dives/acceptTag.ts';
import { removeOwnTag, tagBuddy, withdrawTag } from '../services/dives/buddyTags.ts';
import { runLogbookWrite } from '../services/dives/logbookWrite.ts';

function parseBuddyId(request: Request): string {
  return request.params.userId === 'me' ? request.viewer.id : parseIdParameter(request, 'userId');
}

export function registerBuddyTagRoutes(router: Router, context: ServerContext): void {
  router.get('/buddy-tags', async (request, response) => {
    response.json(
      await listPendingTags(context.database, request.viewer.id, parseQuery(pageQuerySchema, request.query)),
    );
  });

  router.put('/dives/:id/buddies/:userId', async (request, response) => {
    const diveId = parseIdParameter(request);
    const buddyId = parseBuddyId(request);
    response.json(await runLogbookWrite(context, request.viewer.id, (write) => tagBuddy(write, diveId, buddyId)));
  });

  router.delete('/dives/:id/buddies/:userId', async (request, response) => {
    const diveId = parseIdParameter(request);
    const buddyId = parseBuddyId(request);
    if (buddyId === request.viewer.id) {
      await runLogbookWrite(context, buddyId, (write) => removeOwnTag(write, diveId));
      response.status(204).end();
    } else {
      response.json(await runLogbookWrite(context, request.viewer.id, (write) => withdrawTag(write, diveId, buddyId)));
    }
  });

  router.post('/dives/:id/buddies/me/accept', async (request, response) => {
    const diveId = parseIdParameter(request);
    const input = parseBody(acceptInputSchema, request.body);
    response.json(await runLogbookWrite(context, request.viewer.id, (write) => acceptTag(write, diveId, input)));
  });
}
