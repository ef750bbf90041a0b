import { UUID_PATTERN } from '@shotline/core/common/schemas';
import { findFieldErrors } from '@shotline/core/common/validation';
import type { Request } from 'express';
import type { AnyObjectSchema, InferType } from 'yup';
import { ApiError, createNotFoundError, createValidationError } from './apiError.ts';

const MAX_REPORTED_UNKNOWN_FIELDS = 20;

function assertValid(schema: AnyObjectSchema, value: unknown): void {
  const fieldErrors = findFieldErrors(schema, value);
  if (fieldErrors) throw createValidationError(fieldErrors);
}

/**
 * Validates a JSON body or socket payload without coercion, refuses unknown fields, then applies the
 * schema's defaults and transforms. A nested object schema needs `.exact().default(undefined)`.
 */
export function parseBody<Schema extends AnyObjectSchema>(schema: Schema, body: unknown = {}): InferType<Schema> {
  if (typeof body !== 'object' || body === null || Array.isArray(body)) {
    throw new ApiError(400, 'malformed_request', 'The body must be a JSON object');
  }
  const unknownKeys = Object.keys(body).filter((key) => !Object.hasOwn(schema.fields, key));
  if (unknownKeys.length > 0) {
    const reportedKeys = unknownKeys.slice(0, MAX_REPORTED_UNKNOWN_FIELDS);
    throw createValidationError(Object.fromEntries(reportedKeys.map((key) => [key, { code: 'unknown_field' }])));
  }
  assertValid(schema, body);
  return schema.cast(body);
}

/** Casts and validates query parameters. Unknown and empty parameters are ignored. */
export function parseQuery<Schema extends AnyObjectSchema>(
  schema: Schema,
  query: Record<string, unknown>,
): InferType<Schema> {
  const entries = Object.entries(query).filter(([key, value]) => Object.hasOwn(schema.fields, key) && value !== '');
  const values: unknown = schema.cast(Object.fromEntries(entries), { assert: false });
  assertValid(schema, values);
  return values;
}

/** Returns a lower-case UUID path parameter. Any other value is 404. */
export function parseIdParameter(request: Request, parameterName = 'id'): string {
  const value = String(request.params[parameterName]);
  if (!UUID_PATTERN.test(value)) throw createNotFoundError(parameterName, value);
  return value.toLowerCase();
}
