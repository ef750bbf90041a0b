import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import { findFieldErrors } from '../common/validation.ts';
import { codeRequestSchema, codeSignInSchema, registrationSchema } from './authSchemas.ts';
import { normalizeCode, normalizeEmail, normalizePhone } from './contactDetails.ts';

test.each([
  ['+356 7912 3456', undefined, '+35679123456'],
  ['00356-7912-3456', undefined, '+35679123456'],
  ['(+356) 7912.3456', undefined, '+35679123456'],
  ['\u202a+44 (0)7700 900123\u202c', undefined, '+447700900123'],
  ['＋８１ ９０ １２３４ ５６７８', undefined, '+819012345678'],
  ['07700 900123', 'GB', '+447700900123'],
  ['07700 900123', undefined, null],
  ['07700 900123', 'AQ', null],
  ['+356 12', undefined, null],
  ['call +35679123456', undefined, null],
])('normalizePhone(%j, %j) is %j', (text, countryCode, expectedPhone) => {
  expect(normalizePhone(text, countryCode)).toBe(expectedPhone);
});

test('separators never change a phone number', () => {
  const separatorLists = fc.array(fc.constantFrom('', ' ', '-', '.', '\u00a0'), { minLength: 11, maxLength: 11 });
  fc.assert(
    fc.property(separatorLists, (separators) => {
      const digits = [...'35679123456'].map((digit, index) => separators[index] + digit);
      expect(normalizePhone(`+${digits.join('')}`)).toBe('+35679123456');
    }),
  );
});

test('case and spaces never change an email address or a code', () => {
  fc.assert(
    fc.property(fc.emailAddress(), (email) => {
      expect(normalizeEmail(` ${email.toUpperCase()}\n`)).toBe(email.toLowerCase());
    }),
  );
  expect(normalizeCode(' 012-345 ')).toBe('012345');
});

test.each([
  [{ password: 'a'.repeat(72) }, null],
  [{ password: 'a'.repeat(73) }, { password: { code: 'password_too_long' } }],
  [{ password: '🐠'.repeat(19) }, { password: { code: 'password_too_long' } }],
  [{ password: 'short' }, { password: { code: 'too_short', min: 8 } }],
  [{ email: 'ana@localhost' }, { email: { code: 'invalid_email' } }],
  [{ email: 'ana@example.com, ben@example.com' }, { email: { code: 'invalid_email' } }],
  [{ email: '' }, { email: { code: 'required' } }],
  [{ phone: '7912' }, { phone: { code: 'invalid_phone_number' } }],
])('registration with %j has the errors %j', (fields, expectedErrors) => {
  const registration = { email: 'ana@example.com', password: 'long enough', ...fields };
  expect(findFieldErrors(registrationSchema, registration)).toEqual(expectedErrors);
});

test('a code request takes exactly one identifier', () => {
  expect(findFieldErrors(codeRequestSchema, {})).not.toBeNull();
  expect(findFieldErrors(codeRequestSchema, { email: 'ana@example.com', phone: '+35679123456' })).not.toBeNull();
  expect(findFieldErrors(codeRequestSchema, { email: null, phone: '+35679123456' })).toBeNull();
});

test('arbitrary JSON fields give field errors and never throw', () => {
  const value = fc.jsonValue({ maxDepth: 1 });
  fc.assert(
    fc.property(fc.record({ email: value, phone: value, code: value, newPassword: value }), (body) => {
      expect(findFieldErrors(codeSignInSchema, body)).not.toBeNull();
    }),
  );
});
