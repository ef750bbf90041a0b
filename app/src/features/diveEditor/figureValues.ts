import type { FieldErrors } from '@shotline/core/common/errors';
import type { DiveFields, Gas } from '@shotline/core/dives/types';
import { parseDecimal, roundDecimal } from '@shotline/core/units/decimal';
import {
  convertFromMetric,
  formatQuantityInput,
  parseQuantityInput,
  type Quantity,
  type UnitSystem,
} from '@shotline/core/units/units';

/** The quantity of each numeric field; null when its unit is the same in both unit systems. */
export const FIGURE_QUANTITIES = {
  maxDepthM: 'length',
  durationMin: null,
  waterTempC: 'temperature',
  visibilityM: 'length',
  o2Pct: null,
  tankL: null,
  startBar: 'pressure',
  endBar: 'pressure',
  weightKg: 'weight',
} satisfies Partial<Record<keyof DiveFields, Quantity | null>>;

export type FigureName = keyof typeof FIGURE_QUANTITIES;
export type Figures = Pick<DiveFields, FigureName | 'gas'>;

/** A dive's numbers as typed. */
export interface FigureValues extends Record<FigureName, string> {
  gas: Gas;
  /** Stored with the text, so that a draft keeps its meaning after the preference changes. */
  unitSystem: UnitSystem;
}

const FIGURE_NAMES = Object.keys(FIGURE_QUANTITIES) as FigureName[];

/** Removes floating-point noise before a limit is rounded. */
const LIMIT_FRACTION_DIGITS = 6;

function mapFigures<Value>(getValue: (name: FigureName) => Value): Record<FigureName, Value> {
  return Object.fromEntries(FIGURE_NAMES.map((name) => [name, getValue(name)])) as Record<FigureName, Value>;
}

export function toFigureValues(figures: Partial<Figures>, unitSystem: UnitSystem): FigureValues {
  const texts = mapFigures((name) => {
    const quantity = FIGURE_QUANTITIES[name];
    return quantity ? formatQuantityInput(figures[name], quantity, unitSystem) : String(figures[name] ?? '');
  });
  return { ...texts, gas: figures.gas ?? 'air', unitSystem };
}

/**
 * Parses to metric values. Blank text gives null and malformed text NaN, for the schema to report.
 * Text that still shows its value in `storedFigures` gives that exact value, so saving never rounds it.
 */
export function parseFigures(values: FigureValues, storedFigures: Partial<Figures> = {}): Figures {
  const { gas, unitSystem } = values;
  const storedValues = toFigureValues(storedFigures, unitSystem);
  const numbers = mapFigures((name) => {
    if (values[name] === storedValues[name]) return storedFigures[name] ?? null;
    const quantity = FIGURE_QUANTITIES[name];
    return quantity ? parseQuantityInput(values[name], quantity, unitSystem) : parseDecimal(values[name]);
  });
  // The oxygen input is hidden for air, so its text does not apply.
  if (gas === 'air') numbers.o2Pct = storedFigures.gas === 'air' ? (storedFigures.o2Pct ?? null) : null;
  return { ...numbers, gas } as Figures;
}

/** Converts the limits in `fieldErrors` to `unitSystem`, rounded so that the displayed limit is itself valid. */
export function convertErrorLimits(fieldErrors: FieldErrors, { unitSystem }: FigureValues): FieldErrors {
  const convertedErrors = { ...fieldErrors };
  for (const name of FIGURE_NAMES) {
    const error = fieldErrors[name];
    const quantity = FIGURE_QUANTITIES[name];
    if (!error || !quantity) continue;
    const convertLimit = (limit: number): number =>
      roundDecimal(convertFromMetric(limit, quantity, unitSystem), LIMIT_FRACTION_DIGITS);
    convertedErrors[name] = {
      code: error.code,
      min: error.min === undefined ? undefined : Math.ceil(convertLimit(error.min)),
      max: error.max === undefined ? undefined : Math.floor(convertLimit(error.max)),
    };
  }
  return convertedErrors;
}
