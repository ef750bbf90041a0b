import { ValidationError, type Schema } from 'yup';
import type { FieldError, FieldErrors } from './errors.ts';

/** Maps yup's built-in test names to FieldError codes. Any other test name is its own code. */
function toFieldError({ type = 'invalid', params = {} }: ValidationError): FieldError {
  const { value, min, max } = params as { value?: unknown; min?: number; max?: number };
  const isText = typeof value === 'string';
  switch (type) {
    case 'required':
    case 'optionality':
    case 'nullable':
    case 'defined':
      return { code: 'required' };
    case 'typeError':
    case 'oneOf':
    case 'matches':
      return { code: Number.isNaN(value) ? 'not_a_number' : 'invalid' };
    case 'integer':
      return { code: 'not_an_integer' };
    case 'min':
      return { code: isText ? 'too_short' : Array.isArray(value) ? 'too_few' : 'too_small', min };
    case 'max':
      return { code: isText ? 'too_long' : Array.isArray(value) ? 'too_many' : 'too_large', max };
    default:
      return { code: type, min, max };
  }
}

/** Validates `value` without casting. Returns the first error of each top-level field, or null when valid. */
export function findFieldErrors(schema: Schema, value: unknown, context?: object): FieldErrors | null {
  try {
    schema.validateSync(value, { strict: true, abortEarly: false, disableStackTrace: true, context });
    return null;
  } catch (error) {
    if (!ValidationError.isError(error)) throw error;
    const fieldErrors: FieldErrors = {};
    for (const innerError of error.inner.length > 0 ? error.inner : [error]) {
      const fieldName = innerError.path?.split(/[.[]/)[0] || 'body';
      fieldErrors[fieldName] ??= toFieldError(innerError);
    }
    return fieldErrors;
  }
}
