import { pageQuerySchema } from '@shotline/core/common/paging';
import { notificationReadSchema } from '@shotline/core/notifications/schemas';
import type { Router } from 'express';
import type { ServerContext } from '../lib/context.ts';
import { parseBody, parseQuery } from '../lib/input.ts';
import { countUnreadNotifications, listNotifications, markNotificationsRead } from '../repositories/notifications.ts';

export function registerNotificationRoutes(router: Router, { database, realtime }: ServerContext): void {
  router.get('/notifications', async (request, response) => {
    response.json(await listNotifications(database, request.viewer.id, parseQuery(pageQuerySchema, request.query)));
  });

  router.get('/notifications/unread-count', async (request, response) => {
    response.json(await countUnreadNotifications(database, request.viewer.id));
  });

  router.post('/notifications/read', async (request, response) => {
    const { until } = parseBody(notificationReadSchema, request.body);
    const rowCount = await markNotificationsRead(database, request.viewer.id, until);
    if (rowCount > 0) realtime.emitToUser(request.viewer.id, 'notification:changed', {});
    response.status(204).end();
  });
}
