import { MAX_JSON_BODY_BYTES } from '@shotline/core/common/limits';
import type { ErrorRequestHandler } from 'express';
import type { Logger } from 'pino';
import { ApiError, toApiError } from '../lib/apiError.ts';

/** Converts the 4xx errors of Express, its body parser and its file sender. */
function convertFrameworkError(error: unknown): unknown {
  const status = error instanceof ApiError ? undefined : (error as { status?: number } | undefined)?.status;
  if (status === undefined || status < 400 || status >= 500) return error;
  if (status === 404) return new ApiError(404, 'not_found', 'File not found');
  if (status === 413) return new ApiError(413, 'body_too_large', `The body exceeds ${MAX_JSON_BODY_BYTES} bytes`);
  return new ApiError(status, 'malformed_request', 'The URL, a header or the JSON body is malformed');
}

export function createErrorHandler(logger: Logger): ErrorRequestHandler {
  return (error: unknown, _request, response, next) => {
    if (response.headersSent) return next(error);
    const apiError = toApiError(convertFrameworkError(error));
    if (apiError.status >= 500) logger.error({ error }, 'Request failed');
    if (apiError.status === 429) response.set('Retry-After', String(apiError.details.retryAfterSeconds));
    // The file sender sets the image's headers before it fails.
    response.type('json').set('Cache-Control', 'no-store');
    response.status(apiError.status).json({ error: apiError.toPayload() });
  };
}
