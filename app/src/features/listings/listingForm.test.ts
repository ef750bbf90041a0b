import { findFieldErrors } from '@shotline/core/common/validation';
import { listingInputSchema } from '@shotline/core/listings/schemas';
import type { Listing } from '@shotline/core/listings/types';
import { UNIT_SYSTEMS } from '@shotline/core/units/units';
import { expect, test } from 'vitest';
import { refineListingErrors, toListingFormValues, toListingInput, type ListingFormValues } from './listingForm';

const TANK_FIELDS = {
  title: 'Steel 12 L',
  category: 'tank',
  brand: null,
  condition: 'good',
  description: '',
  priceCents: 1999,
  currency: 'EUR',
  lat: -8.28,
  lng: 115.59,
  countryCode: 'ID',
  locality: 'Tulamben',
  gearAttributes: { volumeL: 12.2, workingPressureBar: 232, valve: 'din', lastHydroTest: '2025-03' },
};
const PHOTO = { storageKey: '0b9a5b1e-6f55-4c57-9d0a-3d1f6c1f7e01', width: 4, height: 3 };
const TANK = { ...TANK_FIELDS, photos: [PHOTO] } as Listing;

function createValues(changes: Partial<ListingFormValues>): ListingFormValues {
  return { ...toListingFormValues(TANK, 'MT', 'metric'), ...changes };
}

function findFormErrors(values: ListingFormValues) {
  return refineListingErrors(findFieldErrors(listingInputSchema, toListingInput(values)) ?? {}, values);
}

test.each(UNIT_SYSTEMS)('saving an untouched %s form changes nothing', (unitSystem) => {
  expect(toListingInput(toListingFormValues(TANK, 'JP', unitSystem))).toEqual({
    ...TANK_FIELDS,
    photoKeys: [PHOTO.storageKey],
  });
});

test('a new listing takes its currency and country from the home country', () => {
  expect(toListingFormValues(undefined, 'JP', 'metric')).toMatchObject({ currency: 'JPY', countryCode: 'JP' });
});

test('a change of category keeps only the facts that apply', () => {
  expect(toListingInput(createValues({ category: 'regulator', isColdWater: false })).gearAttributes).toEqual({
    valve: 'din',
    isColdWater: false,
  });
  expect(toListingInput(createValues({ category: 'suit', size: '42-43' })).gearAttributes).toEqual({});
});

test.each([
  [{ priceCents: '' }, { priceCents: { code: 'required' } }],
  [{ priceCents: '19.99', currency: 'JPY' }, { priceCents: { code: 'price_not_whole' } }],
  [{ priceCents: '9'.repeat(20) }, { priceCents: { code: 'price_too_large' } }],
  [{ volumeL: 'twelve' }, { volumeL: { code: 'not_a_number' } }],
  [{ unitSystem: 'imperial' }, { workingPressureBar: { code: 'too_small', min: 1451 } }],
] as const)('%j reports %j', (changes, expectedErrors) => {
  expect(findFormErrors(createValues(changes))).toMatchObject(expectedErrors);
});
