import { buildCopyFields } from '@shotline/core/dives/diveCopy';
import { buildDive } from '@shotline/dev/testing/localDives';
import { expect, test } from 'vitest';
import { createAcceptValues, toCopyOptions, togglePersonalFields, type AcceptFormValues } from './acceptFormValues';

const PERSONAL_FIELDS = { startBar: 200, endBar: 50, weightKg: 6, suit: '5 mm' };
const source = buildDive({ ...PERSONAL_FIELDS, maxDepthM: 29.5, waterTempC: 27 });

function buildCopy(values: AcceptFormValues) {
  return buildCopyFields(source, toCopyOptions(values, source));
}

test('an unedited imperial form gives the default copy', () => {
  expect(buildCopy(createAcceptValues(source, 'imperial'))).toEqual(buildCopyFields(source));
});

test("the switch copies the tagger's exact personal fields", () => {
  expect(buildCopy(togglePersonalFields(createAcceptValues(source, 'imperial'), source))).toMatchObject(
    PERSONAL_FIELDS,
  );
});

test('the switch keeps typed figures in both directions', () => {
  const enabledValues = togglePersonalFields({ ...createAcceptValues(source, 'metric'), endBar: '80' }, source);
  expect(buildCopy(enabledValues)).toMatchObject({ startBar: 200, endBar: 80 });
  expect(buildCopy(togglePersonalFields(enabledValues, source))).toMatchObject({
    startBar: null,
    endBar: 80,
    suit: null,
  });
});
