import type { RequestHandler } from 'express';
import { createForbiddenError } from '../lib/apiError.ts';
import type { ServerContext, Viewer } from '../lib/context.ts';
import { consumeRateLimit } from '../lib/rateLimits.ts';
import { authenticateToken } from '../services/sessions.ts';

declare module 'express-serve-static-core' {
  interface Request {
    /** Set by createAuthentication. */
    viewer: Viewer;
  }
}

/** Sets `request.viewer` and applies the member's write limit. */
export function createAuthentication({ database, rateLimits }: ServerContext): RequestHandler {
  return async (request, _response, next) => {
    request.viewer = await authenticateToken(database, request.headers.authorization?.match(/^Bearer (\S+)$/i)?.[1]);
    if (request.method !== 'GET' && request.method !== 'HEAD')
      await consumeRateLimit(rateLimits.writes, request.viewer.id);
    next();
  };
}

export const requireModerator: RequestHandler = (request, _response, next) => {
  if (request.viewer.role !== 'moderator') throw createForbiddenError('The moderator role is required');
  next();
};
