import { pageQuerySchema } from '@shotline/core/common/paging';
import { siteClusterQuerySchema, siteListQuerySchema } from '@shotline/core/sites/queries';
import { getSiteInputSchema, siteMergeSchema, siteRevertSchema } from '@shotline/core/sites/schemas';
import type { Router } from 'express';
import type { ServerContext } from '../lib/context.ts';
import { parseBody, parseIdParameter, parseQuery } from '../lib/input.ts';
import { requireModerator } from '../middleware/authentication.ts';
import { getSiteConditions } from '../repositories/sites/conditions.ts';
import { listRevisions } from '../repositories/sites/revisions.ts';
import { listSiteClusters, listSites } from '../repositories/sites/siteSearch.ts';
import { getSite, getSurvivingSiteId, isImportedSite } from '../repositories/sites/sites.ts';
import { mergeSites, previewMerge } from '../services/sites/merges.ts';
import { revertSite } from '../services/sites/revisions.ts';
import { deleteSite, saveSite } from '../services/sites/sites.ts';

export function registerSiteRoutes(router: Router, context: ServerContext): void {
  const { database, realtime } = context;

  router.get('/sites', async (request, response) => {
    response.json(await listSites(database, parseQuery(siteListQuerySchema, request.query)));
  });

  router.get('/sites/clusters', async (request, response) => {
    response.json({ items: await listSiteClusters(database, parseQuery(siteClusterQuerySchema, request.query)) });
  });

  router.get('/sites/:id', async (request, response) => {
    response.json(await getSite(database, request.viewer, parseIdParameter(request)));
  });

  router.put('/sites/:id', async (request, response) => {
    const siteId = parseIdParameter(request);
    const input = parseBody(getSiteInputSchema(await isImportedSite(database, siteId)), request.body);
    response.json(await saveSite(context, request.viewer, siteId, input));
  });

  router.delete('/sites/:id', async (request, response) => {
    const siteId = parseIdParameter(request);
    await database.runTransaction((transaction) => deleteSite(transaction, realtime, request.viewer, siteId));
    response.status(204).end();
  });

  router.get('/sites/:id/conditions', async (request, response) => {
    response.json(await getSiteConditions(database, await getSurvivingSiteId(database, parseIdParameter(request))));
  });

  router.get('/sites/:id/revisions', async (request, response) => {
    const siteId = await getSurvivingSiteId(database, parseIdParameter(request));
    response.json(await listRevisions(database, siteId, parseQuery(pageQuerySchema, request.query)));
  });

  router.post('/sites/:id/revert', async (request, response) => {
    const input = parseBody(siteRevertSchema, request.body);
    response.json(await revertSite(context, request.viewer, parseIdParameter(request), input));
  });

  router.get('/sites/:id/merge-preview', requireModerator, async (request, response) => {
    const { targetId } = parseQuery(siteMergeSchema, request.query);
    response.json(await previewMerge(database, request.viewer, parseIdParameter(request), targetId));
  });

  router.post('/sites/:id/merge', requireModerator, async (request, response) => {
    const { targetId } = parseBody(siteMergeSchema, request.body);
    response.json(await mergeSites(context, request.viewer, parseIdParameter(request), targetId));
  });
}
