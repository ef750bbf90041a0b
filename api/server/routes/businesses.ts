import {
  businessClusterQuerySchema,
  businessInputSchema,
  businessListQuerySchema,
  claimInputSchema,
} from '@shotline/core/businesses/schemas';
import type { Router } from 'express';
import type { ServerContext } from '../lib/context.ts';
import { parseBody, parseIdParameter, parseQuery } from '../lib/input.ts';
import { listBusinessClusters, listBusinesses } from '../repositories/businesses/businessSearch.ts';
import { getBusiness, saveBusiness } from '../services/businesses/businesses.ts';
import { submitClaim } from '../services/businesses/claims.ts';

export function registerBusinessRoutes(router: Router, { database }: ServerContext): void {
  router.get('/businesses', async (request, response) => {
    response.json(await listBusinesses(database, parseQuery(businessListQuerySchema, request.query)));
  });

  router.get('/businesses/clusters', async (request, response) => {
    response.json({
      items: await listBusinessClusters(database, parseQuery(businessClusterQuerySchema, request.query)),
    });
  });

  router.get('/businesses/:id', async (request, response) => {
    response.json(await getBusiness(database, request.viewer, parseIdParameter(request)));
  });

  router.put('/businesses/:id', async (request, response) => {
    const id = parseIdParameter(request);
    response.json(await saveBusiness(database, request.viewer, id, parseBody(businessInputSchema, request.body)));
  });

  router.post('/businesses/:id/claims', async (request, response) => {
    const id = parseIdParameter(request);
    response.json(await submitClaim(database, request.viewer.id, id, parseBody(claimInputSchema, request.body)));
  });
}
