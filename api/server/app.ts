import { MAX_JSON_BODY_BYTES } from '@shotline/core/common/limits';
import cors from 'cors';
import express, { type Express } from 'express';
import helmet from 'helmet';
import type { ServerConfig } from './config.ts';
import { ApiError } from './lib/apiError.ts';
import type { ServerContext } from './lib/context.ts';
import { createErrorHandler } from './middleware/errorHandler.ts';
import { createRequestLog } from './middleware/requestLog.ts';
import { registerRoutes } from './routes/index.ts';

export function createApp(context: ServerContext, { trustProxy, corsOrigins }: ServerConfig): Express {
  const app = express();
  app.set('trust proxy', trustProxy);
  app.disable('etag');
  app.use(createRequestLog(context.logger));
  app.use(helmet());
  if (corsOrigins.length > 0)
    app.use(cors({ origin: corsOrigins, maxAge: 7200, exposedHeaders: ['Date', 'Retry-After'] }));
  app.use((request, response, next) => {
    response.setHeader('Cache-Control', 'no-store');
    if (Number(request.headers['content-length']) > 0 && !request.is(['json', 'multipart'])) {
      throw new ApiError(415, 'unsupported_type', 'Content-Type must be application/json or multipart/form-data');
    }
    next();
  });
  app.use(express.json({ limit: MAX_JSON_BODY_BYTES }));
  registerRoutes(app.router, context);
  app.use((request) => {
    throw new ApiError(404, 'not_found', `No route for ${request.method} ${request.path}`);
  });
  app.use(createErrorHandler(context.logger));
  return app;
}
