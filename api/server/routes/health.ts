import type { Router } from 'express';
import type { ServerContext } from '../lib/context.ts';
import { pingDatabase } from '../repositories/health.ts';

export function registerHealthRoutes(router: Router, { database }: ServerContext): void {
  router.get('/health', async (_request, response) => {
    await pingDatabase(database);
    response.json({ status: 'ok' });
  });
}
