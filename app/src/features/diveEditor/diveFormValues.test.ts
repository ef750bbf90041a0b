import { findFieldErrors } from '@shotline/core/common/validation';
import { normalizeDiveFields, toDiveFields } from '@shotline/core/dives/diveFields';
import { diveFieldsSchema } from '@shotline/core/dives/schemas';
import { UNIT_SYSTEMS } from '@shotline/core/units/units';
import { buildBuddy, buildDive, buildMember } from '@shotline/dev/testing/localDives';
import fc from 'fast-check';
import { afterEach, describe, expect, test, vi } from 'vitest';
import {
  createEmptyFormValues,
  createNextDiveValues,
  parseFormValues,
  refineFormErrors,
  toFormValues,
  type DiveFormValues,
} from './diveFormValues';

function buildValues(overrides: Partial<DiveFormValues>): DiveFormValues {
  return { ...createEmptyFormValues('metric'), maxDepthM: '18', durationMin: '45', ...overrides };
}

function findErrors(overrides: Partial<DiveFormValues>) {
  const values = buildValues(overrides);
  return refineFormErrors(findFieldErrors(diveFieldsSchema, parseFormValues(values)) ?? {}, values);
}

afterEach(() => void vi.unstubAllEnvs());

describe('parseFormValues', () => {
  test.each([
    ['maxDepthM', '18,5', 18.5],
    ['maxDepthM', ' 18.5 ', 18.5],
    ['waterTempC', '0', 0],
    ['waterTempC', '-1.5', -1.5],
    ['waterTempC', '−1,5', -1.5],
    ['waterTempC', ' ', null],
    ['tankL', '11,1', 11.1],
  ] as const)('reads %s "%s" as %s', (name, text, expectedValue) => {
    expect(parseFormValues(buildValues({ [name]: text }))[name]).toBe(expectedValue);
    expect(findErrors({ [name]: text })).toEqual({});
  });

  test('shows typed imperial values unchanged after saving', () => {
    const texts = { maxDepthM: '60', startBar: '3000', endBar: '500', waterTempC: '78', weightKg: '14' };
    const dive = buildDive(parseFormValues(buildValues({ ...texts, unitSystem: 'imperial' })));
    expect(dive.maxDepthM).toBe(18.288);
    expect(toFormValues(dive, 'imperial')).toMatchObject(texts);
  });

  test('returns the stored fields of an unedited dive in either unit system', () => {
    const figure = fc.double({ min: 0.1, max: 50, noNaN: true });
    const dives = fc.record({
      startAt: fc.integer({ min: 0, max: 2e12 }).map((time) => new Date(time).toISOString()),
      utcOffsetMin: fc.integer({ min: -840, max: 840 }),
      maxDepthM: figure,
      waterTempC: fc.option(figure),
      visibilityM: fc.option(figure),
      tankL: fc.option(figure),
      startBar: fc.option(figure),
      endBar: fc.option(figure),
      weightKg: fc.option(figure),
      o2Pct: fc.constantFrom(null, 21),
    });
    fc.assert(
      fc.property(dives.map(buildDive), fc.constantFrom(...UNIT_SYSTEMS), (dive, unitSystem) => {
        expect(normalizeDiveFields(parseFormValues(toFormValues(dive, unitSystem), dive))).toEqual(toDiveFields(dive));
      }),
    );
  });

  test('drops the oxygen percentage when the gas becomes air', () => {
    const dive = buildDive({ gas: 'nitrox', o2Pct: 32 });
    expect(parseFormValues({ ...toFormValues(dive, 'metric'), gas: 'air' }, dive).o2Pct).toBeNull();
  });

  test("defaults to the device's UTC offset on the entered date", () => {
    vi.stubEnv('TZ', 'Europe/Malta');
    expect(parseFormValues(buildValues({ date: '2026-01-10', time: '09:00' })).utcOffsetMin).toBe(60);
    expect(parseFormValues(buildValues({ date: '2026-08-10', time: '09:00' })).utcOffsetMin).toBe(120);
  });
});

describe('refineFormErrors', () => {
  test.each<[Partial<DiveFormValues>, object]>([
    [{ maxDepthM: '18x' }, { maxDepthM: { code: 'not_a_number' } }],
    [{ maxDepthM: '' }, { maxDepthM: { code: 'required' } }],
    [{ maxDepthM: '331' }, { maxDepthM: { code: 'too_large', max: 330 } }],
    [{ maxDepthM: '1083', unitSystem: 'imperial' }, { maxDepthM: { code: 'too_large', max: 1082 } }],
    [{ waterTempC: '22', unitSystem: 'imperial' }, { waterTempC: { code: 'too_small', min: 23 } }],
    [{ maxDepthM: '1082', waterTempC: '23', unitSystem: 'imperial' }, {}],
    [{ startBar: '50', endBar: '200' }, { endBar: { code: 'end_above_start' } }],
    [{ gas: 'nitrox', o2Pct: '21' }, { o2Pct: { code: 'o2_out_of_range', min: 22, max: 40 } }],
    [{ date: '' }, { date: { code: 'required' } }],
    [{ time: '' }, { time: { code: 'required' } }],
    [{ date: '0026-08-09' }, { date: { code: 'invalid' } }],
  ])('reports %j as %j', (overrides, expectedErrors) => {
    expect(findErrors(overrides)).toEqual(expectedErrors);
  });
});

describe('createNextDiveValues', () => {
  test('keeps the day, buddies, gas and gear and nothing else', () => {
    const [ana, kenji] = [buildMember('Ana'), buildMember('Kenji')];
    const gear = { gas: 'nitrox', o2Pct: 32, tankL: 11.1, weightKg: 6, suit: '5 mm' } as const;
    const previousDive = buildDive({
      ...gear,
      siteName: 'Temple',
      startBar: 200,
      notes: 'Strong current',
      visibility: 'public',
      buddyNames: ['Marta'],
      buddies: [
        buildBuddy(ana, 'accepted', true),
        buildBuddy(kenji, 'pending'),
        buildBuddy(buildMember('Tom'), 'removed'),
      ],
    });
    const values = createNextDiveValues(previousDive, 'metric');
    expect(values).toMatchObject({ date: '2026-08-09', time: '09:15', utcOffsetMin: 480, taggedMembers: [ana, kenji] });
    expect(parseFormValues(values)).toMatchObject({
      ...gear,
      buddyNames: ['Marta'],
      siteName: null,
      maxDepthM: null,
      startBar: null,
      notes: '',
      visibility: 'private',
    });
  });

  test('stays on the day of a night dive', () => {
    const values = createNextDiveValues(buildDive({ startAt: '2026-08-09T14:45:00.000Z' }), 'metric');
    expect(values).toMatchObject({ date: '2026-08-09', time: '23:59' });
  });
});
