import type { ErrorPayload } from '@shotline/core/common/errors';

/** A failure whose `code` selects the text under `errors` in the locale files. */
export class AppError extends Error {
  readonly code: string;

  constructor(code: string, message: string, options?: ErrorOptions) {
    super(message, options);
    this.code = code;
  }
}

/** A failed request or socket event. `status` is 0 when no response arrived. */
export class RequestError extends AppError {
  readonly status: number;
  readonly payload: ErrorPayload;

  constructor(status: number, payload: ErrorPayload) {
    super(payload.code, payload.message);
    this.status = status;
    this.payload = payload;
  }
}

export function createNetworkError(message: string): RequestError {
  return new RequestError(0, { code: 'network_unavailable', message });
}

export function hasStatus(error: unknown, status: number): error is RequestError {
  return error instanceof RequestError && error.status === status;
}

/** True for a 4xx that a retry cannot change. */
export function isPermanentRefusal(error: unknown): error is RequestError {
  return (
    error instanceof RequestError &&
    error.status >= 400 &&
    error.status < 500 &&
    ![401, 408, 429].includes(error.status)
  );
}

/** A rejection handler for a request whose target may no longer exist. A 404 with a specific code is rethrown. */
export function ignoreNotFound(error: unknown): undefined {
  if (!(error instanceof RequestError && error.code === 'not_found')) throw error;
}
