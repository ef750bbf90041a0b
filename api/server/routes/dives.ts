import { pageQuerySchema } from '@shotline/core/common/paging';
import {
  conflictDismissalSchema,
  diveChangesQuerySchema,
  diveDeletionSchema,
  diveInputSchema,
  sourceFactsSchema,
} from '@shotline/core/dives/schemas';
import type { Router } from 'express';
import { createNotFoundError } from '../lib/apiError.ts';
import type { ServerContext } from '../lib/context.ts';
import { parseBody, parseIdParameter, parseQuery } from '../lib/input.ts';
import {
  findDive,
  listDiveChanges,
  listMemberDives,
  listOwnDives,
  listSharedDives,
  listSiteDives,
} from '../repositories/dives/diveReads.ts';
import { listNestedItems } from '../repositories/nestedLists.ts';
import { deleteDive } from '../services/dives/deleteDive.ts';
import { dismissConflict, reviewSource } from '../services/dives/diveReviews.ts';
import { runLogbookWrite } from '../services/dives/logbookWrite.ts';
import { saveDive } from '../services/dives/saveDive.ts';

const NESTED_LISTS = [
  ['users', 'dives', listMemberDives],
  ['users', 'shared-dives', listSharedDives],
  ['sites', 'dives', listSiteDives],
] as const;

export function registerDiveRoutes(router: Router, context: ServerContext): void {
  const { database } = context;

  router.get('/dives', async (request, response) => {
    response.json(await listOwnDives(database, request.viewer.id, parseQuery(pageQuerySchema, request.query)));
  });

  router.get('/dives/changes', async (request, response) => {
    response.json(
      await listDiveChanges(database, request.viewer.id, parseQuery(diveChangesQuerySchema, request.query)),
    );
  });

  for (const [parentTable, listName, listDives] of NESTED_LISTS) {
    router.get(`/${parentTable}/:id/${listName}`, async (request, response) => {
      const page = await listNestedItems(database, parentTable, parseIdParameter(request), (parentId) =>
        listDives(database, request.viewer.id, parentId, parseQuery(pageQuerySchema, request.query)),
      );
      response.json(page);
    });
  }

  router.get('/dives/:id', async (request, response) => {
    const diveId = parseIdParameter(request);
    const dive = await findDive(database, request.viewer.id, diveId);
    if (!dive) throw createNotFoundError('Dive', diveId);
    response.json(dive);
  });

  router.put('/dives/:id', async (request, response) => {
    const diveId = parseIdParameter(request);
    const input = parseBody(diveInputSchema, request.body);
    response.json(await runLogbookWrite(context, request.viewer.id, (write) => saveDive(write, diveId, input)));
  });

  router.delete('/dives/:id', async (request, response) => {
    const diveId = parseIdParameter(request);
    const deletion = parseQuery(diveDeletionSchema, request.query);
    response.json(await runLogbookWrite(context, request.viewer.id, (write) => deleteDive(write, diveId, deletion)));
  });

  router.delete('/dives/:id/conflict', async (request, response) => {
    const diveId = parseIdParameter(request);
    const { versionId } = parseQuery(conflictDismissalSchema, request.query);
    response.json(
      await runLogbookWrite(context, request.viewer.id, (write) => dismissConflict(write, diveId, versionId)),
    );
  });

  router.put('/dives/:id/source-baseline', async (request, response) => {
    const diveId = parseIdParameter(request);
    const baseline = parseBody(sourceFactsSchema, request.body);
    response.json(await runLogbookWrite(context, request.viewer.id, (write) => reviewSource(write, diveId, baseline)));
  });
}
