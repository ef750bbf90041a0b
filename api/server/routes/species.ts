import {
  speciesCatalogQuerySchema,
  speciesInputSchema,
  speciesMergeSchema,
  speciesQuerySchema,
} from '@shotline/core/species/species';
import type { Router } from 'express';
import type { ServerContext } from '../lib/context.ts';
import { parseBody, parseIdParameter, parseQuery } from '../lib/input.ts';
import { requireModerator } from '../middleware/authentication.ts';
import { getCatalog, getCatalogVersion, listSpecies } from '../repositories/species.ts';
import { getSpecies, mergeSpecies, saveSpecies } from '../services/species.ts';

export function registerSpeciesRoutes(router: Router, context: ServerContext): void {
  const { database } = context;

  router.get('/species', async (request, response) => {
    response.json(await listSpecies(database, parseQuery(speciesQuerySchema, request.query)));
  });

  router.get('/species/catalog', async (request, response) => {
    const query = parseQuery(speciesCatalogQuerySchema, request.query);
    const version = await getCatalogVersion(database);
    if (query.version === version) response.status(204).end();
    else response.json(await getCatalog(database, version));
  });

  router.get('/species/:id', async (request, response) => {
    response.json(await getSpecies(database, parseIdParameter(request)));
  });

  router.put('/species/:id', requireModerator, async (request, response) => {
    response.json(
      await saveSpecies(
        database,
        request.viewer.id,
        parseIdParameter(request),
        parseBody(speciesInputSchema, request.body),
      ),
    );
  });

  router.post('/species/:id/merge', requireModerator, async (request, response) => {
    response.json(
      await mergeSpecies(context, parseIdParameter(request), parseBody(speciesMergeSchema, request.body).targetId),
    );
  });
}
