import { boolean, number, object, string, type Schema } from 'yup';
import type { FieldErrors } from '../common/errors.ts';
import { findFieldErrors } from '../common/validation.ts';
import { statedDateSchema } from './statedDate.ts';
import type { ListingCategory } from './types.ts';

const LETTER_SIZES = ['XS', 'S', 'M', 'ML', 'L', 'XL', 'XXL'] as const;
const SHOE_SIZES = ['34-35', '36-37', '38-39', '40-41', '42-43', '44-45', '46-47'] as const;

const VALVE_FACT = { name: 'valve', kind: 'choice', options: ['din', 'yoke'] } as const;
const SIZE_FACT = { name: 'size', kind: 'choice', options: LETTER_SIZES } as const;

/** Drives validation, the editor, the detail table and the filters. A `quantity` is stored in its metric unit. */
const GEAR_FACTS = {
  regulator: [VALVE_FACT, { name: 'lastService', kind: 'date' }, { name: 'isColdWater', kind: 'boolean' }],
  tank: [
    { name: 'volumeL', kind: 'number', unit: 'L', min: 0.1, max: 50 },
    { name: 'material', kind: 'choice', options: ['steel', 'aluminium', 'carbon'] },
    { name: 'workingPressureBar', kind: 'quantity', quantity: 'pressure', min: 100, max: 350 },
    VALVE_FACT,
    { name: 'lastHydroTest', kind: 'date' },
    { name: 'lastVisualTest', kind: 'date' },
  ],
  suit: [
    { name: 'suitType', kind: 'choice', options: ['wet', 'semi_dry', 'dry'] },
    SIZE_FACT,
    { name: 'thicknessMm', kind: 'number', unit: 'mm', min: 0.5, max: 15 },
  ],
  bcd: [SIZE_FACT, { name: 'style', kind: 'choice', options: ['jacket', 'back_inflate', 'wing', 'sidemount'] }],
  computer: [
    { name: 'batteryType', kind: 'choice', options: ['rechargeable', 'user_replaceable', 'dealer_replaceable'] },
    { name: 'hasAirIntegration', kind: 'boolean' },
  ],
  fins: [
    { ...SIZE_FACT, options: [...LETTER_SIZES, ...SHOE_SIZES] },
    { name: 'heel', kind: 'choice', options: ['open_heel', 'full_foot'] },
  ],
  mask: [{ name: 'hasPrescription', kind: 'boolean' }],
  camera: [{ name: 'depthRatingM', kind: 'quantity', quantity: 'length', min: 1, max: 500 }],
  other: [],
} as const satisfies Record<ListingCategory, readonly object[]>;

export type GearFact = (typeof GEAR_FACTS)[ListingCategory][number];
export type GearFactName = GearFact['name'];

/** The facts that are also search filters. */
export type FilterFact = Extract<GearFact, { name: 'size' | 'valve' }>;

export function getGearFacts(category: ListingCategory | null | undefined): readonly GearFact[] {
  return category ? GEAR_FACTS[category] : [];
}

export function getFilterFacts(category: ListingCategory | null | undefined): FilterFact[] {
  return getGearFacts(category).filter((fact) => fact.name === 'size' || fact.name === 'valve');
}

function createFactSchema(fact: GearFact): Schema {
  switch (fact.kind) {
    case 'choice':
      return string().oneOf(fact.options);
    case 'boolean':
      return boolean();
    case 'date':
      return statedDateSchema;
    default:
      return number().min(fact.min).max(fact.max);
  }
}

/** Returns the error of each invalid fact, or null. A key that is not a fact of `category` is invalid. */
export function findGearAttributeErrors(category: ListingCategory, attributes: object): FieldErrors | null {
  const fields = Object.fromEntries(
    getGearFacts(category).map((fact) => [fact.name, createFactSchema(fact).nullable()]),
  );
  const unknownKey = Object.keys(attributes).find((key) => !Object.hasOwn(fields, key));
  if (unknownKey !== undefined) return { [unknownKey]: { code: 'unknown_field' } };
  return findFieldErrors(object(fields), attributes);
}
