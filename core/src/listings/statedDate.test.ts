import { expect, test } from 'vitest';
import { findFieldErrors } from '../common/validation.ts';
import { formatStatedDate, parseStatedDate, statedDateSchema } from './statedDate.ts';

test.each([
  ['03/2025', '2025-03', 'Mar 2025'],
  ['3.25', '2025-03', 'Mar 2025'],
  ['2025-03', '2025-03', 'Mar 2025'],
  [' march  2025 ', '2025-03', 'Mar 2025'],
  ['2019', '2019', '2019'],
  ['2025-03-01', '2025-03-01', '1 Mar 2025'],
])('stores %j as %j and shows it as %j', (text, expectedValue, expectedText) => {
  expect(parseStatedDate(text)).toBe(expectedValue);
  expect(statedDateSchema.isValidSync(expectedValue)).toBe(true);
  expect(formatStatedDate(expectedValue)).toBe(expectedText);
  expect(parseStatedDate(expectedText)).toBe(expectedValue);
});

test.each([
  ['13/2025', 'stated_date_invalid'],
  ['03/04/2025', 'stated_date_invalid'],
  ['2025-02-31', 'stated_date_invalid'],
  ['last spring', 'stated_date_invalid'],
  ['01/2999', 'stated_date_future'],
])('refuses %j with %s', (text, expectedCode) => {
  expect(findFieldErrors(statedDateSchema, parseStatedDate(text))?.body?.code).toBe(expectedCode);
});
