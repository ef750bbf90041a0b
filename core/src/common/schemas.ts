import { isValid } from 'date-fns/isValid';
import { parseISO } from 'date-fns/parseISO';
import { array, number, string, type StringSchema } from 'yup';
import { MAX_SEARCH_LENGTH } from './limits.ts';

export const UUID_PATTERN = /^[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}$/i;

/** With the u flag the range matches only unpaired surrogates. PostgreSQL stores neither them nor NUL. */
const UNSTORABLE_CHARACTER_PATTERN = /[\0\uD800-\uDFFF]/u;

function isCalendarDate(value: string | null | undefined): boolean {
  return value == null || isValid(parseISO(value));
}

/** A yup transform that applies `normalize` to text and leaves other values for the schema to refuse. */
export function createTextTransform(normalize: (text: string) => string | null): (value: unknown) => unknown {
  return (value) => (typeof value === 'string' ? normalize(value) : value);
}

/** Cast to lower case, so that ids compare equal to those that PostgreSQL returns. */
export const uuidSchema = string()
  .matches(UUID_PATTERN)
  .transform(createTextTransform((text) => text.toLowerCase()));

export const uuidListSchema = array(uuidSchema.required());

/** ISO 8601 timestamp with a UTC offset, in the years 1900 to 2999. */
export const timestampSchema = string()
  .matches(/^(19|2\d)\d\d-\d\d-\d\dT\d\d:\d\d(:\d\d(\.\d{1,9})?)?(Z|[+-](0\d|1[0-4]):[0-5]\d)$/)
  .test('invalid', isCalendarDate);

/** Calendar date as YYYY-MM-DD, in the years 1900 to 2999. */
export const dateSchema = string()
  .matches(/^(19|2\d)\d\d-\d\d-\d\d$/)
  .test('invalid', isCalendarDate);

export const latitudeSchema = number().min(-90).max(90);
export const longitudeSchema = number().min(-180).max(180);

/** Storable text of at most `maxLength` code points. */
export function createTextSchema(maxLength: number): StringSchema<string | undefined> {
  return string()
    .test({
      name: 'max',
      params: { max: maxLength },
      test: (value) => value == null || value.length <= maxLength || [...value].length <= maxLength,
    })
    .test('invalid_characters', (value) => value == null || !UNSTORABLE_CHARACTER_PATTERN.test(value));
}

/** Like createTextSchema, but refuses missing and whitespace-only text. */
export function createRequiredTextSchema(maxLength: number): StringSchema<string> {
  return createTextSchema(maxLength)
    .defined()
    .test('required', (value) => value == null || value.trim() !== '');
}

export const searchTextSchema = createTextSchema(MAX_SEARCH_LENGTH);
