import type { ErrorPayload, FieldErrors } from '@shotline/core/common/errors';
import { isDatabaseUnavailable } from './databaseErrors.ts';

/** A refusal with an HTTP status. `details` are added to the response's `error` object. */
export class ApiError extends Error {
  constructor(
    readonly status: number,
    readonly code: string,
    message: string,
    readonly details: Record<string, unknown> = {},
  ) {
    super(message);
  }

  toPayload(): ErrorPayload {
    return { code: this.code, message: this.message, ...this.details };
  }
}

export function createValidationError(fields: FieldErrors): ApiError {
  return new ApiError(422, 'validation_failed', `Invalid fields: ${Object.keys(fields).join(', ')}`, { fields });
}

/** For a resource that is absent or not visible to the caller. */
export function createNotFoundError(resourceName: string, id: string): ApiError {
  return new ApiError(404, 'not_found', `${resourceName} ${id} not found`);
}

export function createForbiddenError(message: string): ApiError {
  return new ApiError(403, 'forbidden', message);
}

export function createAccountDeletedError(): ApiError {
  return new ApiError(401, 'account_deleted', "The caller's account was deleted");
}

export function createAccountSuspendedError(): ApiError {
  return new ApiError(401, 'account_suspended', "The caller's account is suspended");
}

/** Converts any thrown value to the refusal that the client receives. */
export function toApiError(error: unknown): ApiError {
  if (error instanceof ApiError) return error;
  if (isDatabaseUnavailable(error)) return new ApiError(503, 'service_unavailable', 'The database is unavailable');
  return new ApiError(500, 'internal_error', 'Internal server error');
}
