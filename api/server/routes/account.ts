import type { Router } from 'express';
import type { ServerContext } from '../lib/context.ts';
import { getAccount } from '../repositories/members.ts';
import { deleteSession } from '../repositories/sessions.ts';

export function registerAccountRoutes(router: Router, { database, realtime }: ServerContext): void {
  router.get('/me', async (request, response) => {
    response.json(await getAccount(database, request.viewer.id));
  });

  router.post('/auth/logout', async (request, response) => {
    await deleteSession(database, request.viewer.sessionId);
    realtime.disconnectSessions([request.viewer.sessionId]);
    response.status(204).end();
  });
}
