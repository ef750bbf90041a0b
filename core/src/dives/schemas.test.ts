import fc from 'fast-check';
import { expect, test } from 'vitest';
import { findFieldErrors } from '../common/validation.ts';
import { formatQuantityInput, parseQuantityInput } from '../units/units.ts';
import { normalizeDiveFields } from './diveFields.ts';
import { diveFieldsSchema } from './schemas.ts';

const VALID_FIELDS = {
  startAt: '2026-08-09T07:30+08:00',
  utcOffsetMin: 480,
  maxDepthM: 18,
  durationMin: 45,
  gas: 'air',
  visibility: 'private',
} as const;

function findErrors(fields: object) {
  return findFieldErrors(diveFieldsSchema, { ...VALID_FIELDS, ...fields });
}

test.each([
  { maxDepthM: 0, durationMin: 1 },
  { maxDepthM: 330, durationMin: 600 },
  { startBar: 100, endBar: 100 },
  { startBar: null, endBar: 50 },
  { gas: 'nitrox', o2Pct: 22 },
  { gas: 'nitrox', o2Pct: 40 },
  { gas: 'trimix', o2Pct: 10 },
  { gas: 'trimix', o2Pct: 40 },
])('accepts %j', (fields) => {
  expect(findErrors(fields)).toBeNull();
});

test.each([
  [{ maxDepthM: -0.1 }, { maxDepthM: { code: 'too_small', min: 0 } }],
  [{ maxDepthM: 330.1 }, { maxDepthM: { code: 'too_large', max: 330 } }],
  [{ durationMin: 0 }, { durationMin: { code: 'too_small', min: 1 } }],
  [{ durationMin: 601 }, { durationMin: { code: 'too_large', max: 600 } }],
  [{ durationMin: 45.5 }, { durationMin: { code: 'not_an_integer' } }],
  [{ startBar: 50, endBar: 200 }, { endBar: { code: 'end_above_start' } }],
  [{ startBar: 0, endBar: 1 }, { endBar: { code: 'end_above_start' } }],
  [{ gas: 'nitrox', o2Pct: 21 }, { o2Pct: { code: 'o2_out_of_range', min: 22, max: 40 } }],
  [{ gas: 'nitrox', o2Pct: 41 }, { o2Pct: { code: 'o2_out_of_range', min: 22, max: 40 } }],
  [{ gas: 'nitrox', o2Pct: null }, { o2Pct: { code: 'o2_out_of_range', min: 22, max: 40 } }],
  [{ gas: 'trimix', o2Pct: 9 }, { o2Pct: { code: 'o2_out_of_range', min: 10, max: 40 } }],
  [{ gas: 'trimix', o2Pct: 41 }, { o2Pct: { code: 'o2_out_of_range', min: 10, max: 40 } }],
  [{ startAt: '2999-12-31T23:00-12:00' }, { startAt: { code: 'invalid' } }],
])('refuses %j', (fields, expectedErrors) => {
  expect(findErrors(fields)).toEqual(expectedErrors);
});

test.each([
  ['maxDepthM', 'length', '18,5', 18.5],
  ['maxDepthM', 'length', ' 18.5 ', 18.5],
  ['waterTempC', 'temperature', '0', 0],
  ['waterTempC', 'temperature', '-1.5', -1.5],
  ['waterTempC', 'temperature', '', null],
] as const)('stores %s (%s) typed as "%s"', (fieldName, quantity, text, expectedValue) => {
  const fields = { [fieldName]: parseQuantityInput(text, quantity, 'metric') };
  expect(findErrors(fields)).toBeNull();
  expect(normalizeDiveFields({ ...VALID_FIELDS, ...fields })[fieldName]).toBe(expectedValue);
});

test('a depth typed as 18x is a field error', () => {
  const maxDepthM = parseQuantityInput('18x', 'length', 'metric');
  expect(findErrors({ maxDepthM })).toEqual({ maxDepthM: { code: 'not_a_number' } });
});

test.each([
  ['startBar', 'pressure', '3000'],
  ['endBar', 'pressure', '500'],
  ['maxDepthM', 'length', '60'],
] as const)('imperial %s (%s) %s is unchanged after two saves', (fieldName, quantity, text) => {
  const saveAndReopen = (typedText: string) => {
    const fields = normalizeDiveFields({
      ...VALID_FIELDS,
      [fieldName]: parseQuantityInput(typedText, quantity, 'imperial'),
    });
    return formatQuantityInput(fields[fieldName], quantity, 'imperial');
  };
  expect(saveAndReopen(saveAndReopen(text))).toBe(text);
});

test('normalizes the timestamp, blank text and repeated buddy names', () => {
  expect(normalizeDiveFields({ ...VALID_FIELDS, siteName: '  ', buddyNames: [' Zoë ', 'ZOE', 'Sam'] })).toMatchObject({
    startAt: '2026-08-08T23:30:00.000Z',
    siteName: null,
    buddyNames: ['Zoë', 'Sam'],
  });
});

test('any JSON value in any field is refused, or normalizes to valid and stable fields', () => {
  fc.assert(
    fc.property(fc.constantFrom(...Object.keys(diveFieldsSchema.fields)), fc.jsonValue(), (fieldName, value) => {
      if (findErrors({ [fieldName]: value })) return;
      const fields = normalizeDiveFields({ ...VALID_FIELDS, [fieldName]: value });
      expect(findErrors(fields)).toBeNull();
      expect(normalizeDiveFields(fields)).toEqual(fields);
    }),
    { numRuns: 1000 },
  );
});
