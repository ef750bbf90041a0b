import {
  conversationInputSchema,
  conversationQuerySchema,
  messageQuerySchema,
  offerInputSchema,
} from '@shotline/core/chat/schemas';
import { OFFER_ACTIONS } from '@shotline/core/chat/types';
import type { Router } from 'express';
import type { ServerContext } from '../lib/context.ts';
import { parseBody, parseIdParameter, parseQuery } from '../lib/input.ts';
import { countUnreadMessages, listConversations } from '../repositories/chat/conversations.ts';
import { getConversation, openConversation } from '../services/chat/conversations.ts';
import { getMessagePage } from '../services/chat/messages.ts';
import { applyOfferAction, makeOffer } from '../services/chat/offers.ts';

export function registerChatRoutes(router: Router, context: ServerContext): void {
  const { database } = context;

  router.post('/conversations', async (request, response) => {
    response.json(
      await openConversation(database, request.viewer.id, parseBody(conversationInputSchema, request.body)),
    );
  });

  router.get('/conversations', async (request, response) => {
    const query = parseQuery(conversationQuerySchema, request.query);
    response.json(await listConversations(database, request.viewer.id, query));
  });

  router.get('/conversations/unread-count', async (request, response) => {
    response.json(await countUnreadMessages(database, request.viewer.id));
  });

  router.get('/conversations/:id', async (request, response) => {
    response.json(await getConversation(database, request.viewer.id, parseIdParameter(request)));
  });

  router.get('/conversations/:id/messages', async (request, response) => {
    const query = parseQuery(messageQuerySchema, request.query);
    response.json(await getMessagePage(database, request.viewer.id, parseIdParameter(request), query));
  });

  router.put('/conversations/:id/offers/:offerId', async (request, response) => {
    const offerKey = {
      id: parseIdParameter(request, 'offerId'),
      conversationId: parseIdParameter(request),
      senderId: request.viewer.id,
    };
    response.json(await makeOffer(context, offerKey, parseBody(offerInputSchema, request.body)));
  });

  for (const action of OFFER_ACTIONS) {
    router.post(`/offers/:id/${action}`, async (request, response) => {
      response.json(await applyOfferAction(context, request.viewer.id, parseIdParameter(request), action));
    });
  }
}
