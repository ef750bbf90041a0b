import { expect, test } from 'vitest';
import { number, object } from 'yup';
import { createRequiredTextSchema, dateSchema, timestampSchema, uuidListSchema } from './schemas.ts';
import { matchesSearch } from './text.ts';
import { findFieldErrors } from './validation.ts';

const textSchema = createRequiredTextSchema(3);

test.each([
  ['🤿🤿🤿', undefined, textSchema],
  ['abcd', { code: 'too_long', max: 3 }, textSchema],
  ['  ', { code: 'required' }, textSchema],
  [null, { code: 'required' }, textSchema],
  [7, { code: 'invalid' }, textSchema],
  ['a\0', { code: 'invalid_characters' }, textSchema],
  ['\ud83e', { code: 'invalid_characters' }, textSchema],
  ['2024-02-29', undefined, dateSchema],
  ['2026-02-31', { code: 'invalid' }, dateSchema],
  ['2026-08-09T07:30:00+08:00', undefined, timestampSchema],
  ['2026-08-09T07:30:00', { code: 'invalid' }, timestampSchema],
  [['x'], { code: 'invalid' }, uuidListSchema],
  [NaN, { code: 'not_a_number' }, number()],
  ['18', { code: 'invalid' }, number()],
])('the error for %j is %j', (value, expectedError, schema) => {
  expect(findFieldErrors(object({ value: schema }), { value })?.value).toEqual(expectedError);
});

test('matchesSearch ignores case, accents and word order', () => {
  expect(matchesSearch('Chloé Løken-Weiß', 'WEISS chloe loken')).toBe(true);
  expect(matchesSearch('Chloé Løken', 'chloe x')).toBe(false);
});
