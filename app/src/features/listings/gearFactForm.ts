import type { FieldErrors } from '@shotline/core/common/errors';
import {
  findGearAttributeErrors,
  getGearFacts,
  type GearFact,
  type GearFactName,
} from '@shotline/core/listings/gearFacts';
import { formatStatedDate, parseStatedDate } from '@shotline/core/listings/statedDate';
import { LISTING_CATEGORIES, type GearAttributes, type ListingCategory } from '@shotline/core/listings/types';
import { parseDecimal } from '@shotline/core/units/decimal';
import {
  convertErrorLimits,
  formatQuantityInput,
  parseEditedQuantity,
  type UnitSystem,
} from '@shotline/core/units/units';

/** Typed text, or the selected option. Blank text and null are unset. */
type FactInput = string | boolean | null;

export interface GearFactValues extends Record<GearFactName, FactInput> {
  category: ListingCategory | null;
  /** The units that the values were typed in, so that a restored draft keeps its meaning. */
  unitSystem: UnitSystem;
  /** An untouched input keeps its value from here, which a unit conversion would otherwise shift. */
  storedAttributes: GearAttributes;
}

function formatFactInput(fact: GearFact, value: GearAttributes[string] | undefined, unitSystem: UnitSystem): FactInput {
  if (value === undefined) return '';
  if (fact.kind === 'date') return formatStatedDate(String(value));
  if (fact.kind === 'quantity') return formatQuantityInput(Number(value), fact.quantity, unitSystem);
  return typeof value === 'number' ? String(value) : value;
}

function parseFactInput(fact: GearFact, values: GearFactValues): GearAttributes[string] | null {
  const input = values[fact.name];
  if (typeof input !== 'string') return input;
  switch (fact.kind) {
    case 'date':
      return input.trim() === '' ? null : parseStatedDate(input);
    case 'number':
      return parseDecimal(input);
    case 'quantity': {
      const storedValue = values.storedAttributes[fact.name] as number | undefined;
      return parseEditedQuantity(input, storedValue, fact.quantity, values.unitSystem);
    }
    case 'choice':
      // A size selected under another category may not be an option here.
      return fact.options.find((option) => option === input) ?? null;
    case 'boolean':
      return null;
  }
}

export function toGearFactValues(
  category: ListingCategory | null,
  attributes: GearAttributes,
  unitSystem: UnitSystem,
): GearFactValues {
  const entries = LISTING_CATEGORIES.flatMap(getGearFacts).map((fact) => [
    fact.name,
    formatFactInput(fact, attributes[fact.name], unitSystem),
  ]);
  return {
    ...(Object.fromEntries(entries) as Record<GearFactName, FactInput>),
    category,
    unitSystem,
    storedAttributes: attributes,
  };
}

/** The set facts of the selected category. */
export function toGearAttributes(values: GearFactValues): GearAttributes {
  return Object.fromEntries(
    getGearFacts(values.category).flatMap((fact) => {
      const value = parseFactInput(fact, values);
      return value == null ? [] : [[fact.name, value]];
    }),
  );
}

/** The error of each invalid fact, with its bounds in the typed units. */
export function findGearFactErrors(values: GearFactValues): FieldErrors {
  const fieldErrors = (values.category && findGearAttributeErrors(values.category, toGearAttributes(values))) ?? {};
  const quantities = getGearFacts(values.category).map((fact) => [
    fact.name,
    fact.kind === 'quantity' ? fact.quantity : null,
  ]);
  return convertErrorLimits(fieldErrors, Object.fromEntries(quantities), values.unitSystem);
}
