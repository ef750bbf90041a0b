import { UUID_PATTERN } from '@shotline/core/common/schemas';
import { findFieldErrors } from '@shotline/core/common/validation';
import type { Request } from 'express';
import type { AnyObjectSchema, InferType } from 'yup';
import { ApiError, createNotFoundError, createValidationError } from './apiError.ts';

const MAX_REPORTED_FIELDS = 20;
const MAX_FIELD_DEPTH = 8;
const MAX_VALUES_PER_DEPTH = 1000;

/** Throws 422 with `code` for each of `fieldNames`, unless the list is empty. */
function refuseFields(fieldNames: string[], code: string): void {
  if (fieldNames.length === 0) return;
  throw createValidationError(
    Object.fromEntries(fieldNames.slice(0, MAX_REPORTED_FIELDS).map((name) => [name, { code }])),
  );
}

/**
 * True when yup can validate `fieldValue` quickly and without throwing. yup prints an invalid value recursively and
 * creates an error for each invalid list item, and a key such as `toString` makes a comparison in a test throw.
 */
function hasSafeStructure(fieldValue: unknown): boolean {
  let values = [fieldValue];
  for (let depth = 0; values.length > 0; depth++) {
    const entries = values.flatMap((value) => (typeof value === 'object' && value ? Object.entries(value) : []));
    if (depth > MAX_FIELD_DEPTH || entries.length > MAX_VALUES_PER_DEPTH) return false;
    if (entries.some(([key]) => key in Object.prototype)) return false;
    values = entries.map(([, value]) => value);
  }
  return true;
}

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
  const fieldNames = Object.keys(body);
  const unknownNames = fieldNames.filter((name) => !Object.hasOwn(schema.fields, name));
  refuseFields(unknownNames, 'unknown_field');
  const unsafeNames = fieldNames.filter((name) => !hasSafeStructure((body as Record<string, unknown>)[name]));
  refuseFields(unsafeNames, 'invalid');
  assertValid(schema, body);
  return schema.cast(body);
}

/** Casts and validates query parameters. Unknown and empty parameters are ignored, and repeated ones refused. */
export function parseQuery<Schema extends AnyObjectSchema>(
  schema: Schema,
  query: Record<string, unknown>,
): InferType<Schema> {
  const entries = Object.entries(query).filter(([key, value]) => Object.hasOwn(schema.fields, key) && value !== '');
  const repeatedNames = entries.filter(([, value]) => Array.isArray(value)).map(([name]) => name);
  refuseFields(repeatedNames, 'invalid');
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
