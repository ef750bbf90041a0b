import { buildCopyFields, type CopyOptions } from '@shotline/core/dives/diveCopy';
import type { Dive } from '@shotline/core/dives/types';
import type { UnitSystem } from '@shotline/core/units/units';
import { parseFigures, toFigureValues, type FigureValues } from '@/features/diveEditor/figureValues';

export interface AcceptFormValues extends FigureValues {
  includePersonalFields: boolean;
}

export const PERSONAL_FIGURE_NAMES = ['startBar', 'endBar', 'weightKg'] as const;

export function createAcceptValues(
  source: Dive,
  unitSystem: UnitSystem,
  includePersonalFields = false,
): AcceptFormValues {
  return { ...toFigureValues(buildCopyFields(source, { includePersonalFields }), unitSystem), includePersonalFields };
}

/** Fills or clears the inputs for the tagger's figures, except those that the member has changed. */
export function togglePersonalFields(values: AcceptFormValues, source: Dive): AcceptFormValues {
  const includePersonalFields = !values.includePersonalFields;
  const previousDefaults = createAcceptValues(source, values.unitSystem, values.includePersonalFields);
  const nextDefaults = createAcceptValues(source, values.unitSystem, includePersonalFields);
  const nextValues = { ...values, includePersonalFields };
  for (const name of PERSONAL_FIGURE_NAMES) {
    if (values[name] === previousDefaults[name]) nextValues[name] = nextDefaults[name];
  }
  return nextValues;
}

export function toCopyOptions(values: AcceptFormValues, source: Dive): CopyOptions {
  const { includePersonalFields } = values;
  return { includePersonalFields, overrides: parseFigures(values, buildCopyFields(source, { includePersonalFields })) };
}
