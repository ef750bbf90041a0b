import type { FieldErrors } from '@shotline/core/common/errors';
import type { DiveFields, Gas } from '@shotline/core/dives/types';
import { parseDecimal } from '@shotline/core/units/decimal';
import {
  convertErrorLimits,
  formatQuantityInput,
  parseEditedQuantity,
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
type Figures = Pick<DiveFields, FigureName | 'gas'>;

/** A dive's numbers as typed. */
export interface FigureValues extends Record<FigureName, string> {
  gas: Gas;
  /** Stored with the text, so that a draft keeps its meaning after the preference changes. */
  unitSystem: UnitSystem;
}

const FIGURE_NAMES = Object.keys(FIGURE_QUANTITIES) as FigureName[];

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

/** Parses to metric values. Blank text gives null and malformed text NaN, for the schema to report. */
export function parseFigures(values: FigureValues, storedFigures: Partial<Figures> = {}): Figures {
  const { gas, unitSystem } = values;
  const numbers = mapFigures((name) => {
    const quantity = FIGURE_QUANTITIES[name];
    return quantity
      ? parseEditedQuantity(values[name], storedFigures[name], quantity, unitSystem)
      : parseDecimal(values[name]);
  });
  // The oxygen input is hidden for air, so its text does not apply.
  if (gas === 'air') numbers.o2Pct = storedFigures.gas === 'air' ? (storedFigures.o2Pct ?? null) : null;
  return { ...numbers, gas } as Figures;
}

export function refineFigureErrors(fieldErrors: FieldErrors, { unitSystem }: FigureValues): FieldErrors {
  return convertErrorLimits(fieldErrors, FIGURE_QUANTITIES, unitSystem);
}
