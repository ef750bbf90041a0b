import { pageQuerySchema } from '@shotline/core/common/paging';
import {
  suggestionAcceptanceSchema,
  suggestionInputSchema,
  suggestionRejectionSchema,
  type SuggestionDecisionInput,
} from '@shotline/core/sites/schemas';
import type { Router } from 'express';
import type { ServerContext } from '../lib/context.ts';
import { parseBody, parseIdParameter, parseQuery } from '../lib/input.ts';
import { getSurvivingSiteId } from '../repositories/sites/sites.ts';
import { getSuggestion, listSiteSuggestions } from '../repositories/sites/suggestions.ts';
import { createSuggestion, decideSuggestion } from '../services/sites/suggestions.ts';

const DECISION_SCHEMAS = { accept: suggestionAcceptanceSchema, reject: suggestionRejectionSchema };

export function registerSiteSuggestionRoutes(router: Router, context: ServerContext): void {
  const { database, realtime } = context;

  router.get('/sites/:id/suggestions', async (request, response) => {
    const siteId = await getSurvivingSiteId(database, parseIdParameter(request));
    response.json(
      await listSiteSuggestions(database, request.viewer, siteId, parseQuery(pageQuerySchema, request.query)),
    );
  });

  router.post('/sites/:id/suggestions', async (request, response) => {
    const input = parseBody(suggestionInputSchema, request.body);
    response.json(await createSuggestion(context, request.viewer, parseIdParameter(request), input));
  });

  router.get('/site-suggestions/:id', async (request, response) => {
    response.json(await getSuggestion(database, request.viewer, parseIdParameter(request)));
  });

  for (const [action, schema] of Object.entries(DECISION_SCHEMAS)) {
    router.post(`/site-suggestions/:id/${action}`, async (request, response) => {
      const suggestionId = parseIdParameter(request);
      const { comment, fieldNames }: SuggestionDecisionInput = parseBody(schema, request.body);
      const decision = { isApproved: action === 'accept', reason: comment, fieldNames };
      response.json(
        await database.runTransaction((transaction) =>
          decideSuggestion(transaction, realtime, request.viewer, suggestionId, decision),
        ),
      );
    });
  }
}
