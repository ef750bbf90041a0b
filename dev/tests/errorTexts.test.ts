import { readdirSync, readFileSync } from 'node:fs';
import { expect, test } from 'vitest';
import { ENGLISH_TEXT } from '@/locales/en';

const SOURCE_DIRECTORIES = ['api/server', 'app/src', 'core/src'];

/** The `code` argument of ApiError and AppError. */
const ERROR_CODE_PATTERN = /new (?:ApiError\([^,]+,|AppError\()\s*'(\w+)'/g;
/** yup test names and FieldError literals. */
const VALIDATION_CODE_PATTERN = /(?:\.test\(|createFormatTest\(|[:=] \{ code:)\s*'(\w+)'/g;

/** Only a defect causes these, so the generic text is the right one. */
const DEFECT_CODES = [
  'comment_id_conflict',
  'internal_error',
  'invalid_cursor',
  'malformed_request',
  'media_id_conflict',
  'message_id_conflict',
  'offer_id_conflict',
  'one_identifier',
  'own_account',
  'unknown_field',
  'unsupported_type',
];
/** The app answers these with a prompt instead of an error text. */
const PROMPT_CODES = ['site_possible_duplicate'];

function findCodes(pattern: RegExp): string[] {
  return SOURCE_DIRECTORIES.flatMap((directory) => {
    const directoryUrl = new URL(`../../${directory}/`, import.meta.url);
    return readdirSync(directoryUrl, { recursive: true, encoding: 'utf8' })
      .filter((path) => /(?<!\.test)\.tsx?$/.test(path))
      .flatMap((path) => [...readFileSync(new URL(path, directoryUrl), 'utf8').matchAll(pattern)])
      .map((match) => match[1]!);
  });
}

test.each([
  ['errors', ERROR_CODE_PATTERN],
  ['validation', VALIDATION_CODE_PATTERN],
] as const)('every code that a member can cause has a text under "%s"', (section, pattern) => {
  const codes = findCodes(pattern);
  const handledCodes = [...Object.keys(ENGLISH_TEXT[section]), ...DEFECT_CODES, ...PROMPT_CODES];
  expect(codes.length).toBeGreaterThan(40);
  expect(codes.filter((code) => !handledCodes.includes(code))).toEqual([]);
});
