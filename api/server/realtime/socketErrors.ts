import type { ErrorPayload } from '@shotline/core/common/errors';
import type { Logger } from 'pino';
import { toApiError } from '../lib/apiError.ts';

/** Logs a server fault. Returns the refusal that the client receives, with its HTTP status. */
export function reportSocketError(logger: Logger, error: unknown): ErrorPayload & { status: number } {
  const apiError = toApiError(error);
  if (apiError.status >= 500) logger.error({ error }, 'Socket event failed');
  return { status: apiError.status, ...apiError.toPayload() };
}
