import type { FieldErrors } from '../common/errors.ts';
import { parseDecimal, roundDecimal } from './decimal.ts';

export const UNIT_SYSTEMS = ['metric', 'imperial'] as const;
export type UnitSystem = (typeof UNIT_SYSTEMS)[number];

/** Stored as m, km, cm, °C, bar and kg. */
export type Quantity = 'length' | 'distance' | 'size' | 'temperature' | 'pressure' | 'weight';

/** displayValue = metricValue * factor + offset */
interface Unit {
  symbol: string;
  factor: number;
  offset?: number;
  fractionDigits: number;
}

const UNITS: Record<Quantity, Record<UnitSystem, Unit>> = {
  length: {
    metric: { symbol: 'm', factor: 1, fractionDigits: 1 },
    imperial: { symbol: 'ft', factor: 1 / 0.3048, fractionDigits: 0 },
  },
  distance: {
    metric: { symbol: 'km', factor: 1, fractionDigits: 0 },
    imperial: { symbol: 'mi', factor: 1 / 1.609344, fractionDigits: 0 },
  },
  size: {
    metric: { symbol: 'cm', factor: 1, fractionDigits: 0 },
    imperial: { symbol: 'in', factor: 1 / 2.54, fractionDigits: 0 },
  },
  temperature: {
    metric: { symbol: '°C', factor: 1, fractionDigits: 1 },
    imperial: { symbol: '°F', factor: 1.8, offset: 32, fractionDigits: 0 },
  },
  pressure: {
    metric: { symbol: 'bar', factor: 1, fractionDigits: 0 },
    imperial: { symbol: 'psi', factor: 14.503773773, fractionDigits: 0 },
  },
  weight: {
    metric: { symbol: 'kg', factor: 1, fractionDigits: 1 },
    imperial: { symbol: 'lb', factor: 1 / 0.45359237, fractionDigits: 1 },
  },
};

/** Enough stored precision for a value typed with INPUT_FRACTION_DIGITS in any unit to read back unchanged. */
const STORED_FRACTION_DIGITS = 4;
const INPUT_FRACTION_DIGITS = 2;
/** Removes floating-point noise before a limit is rounded. */
const LIMIT_FRACTION_DIGITS = 6;

export function getUnitSymbol(quantity: Quantity, unitSystem: UnitSystem): string {
  return UNITS[quantity][unitSystem].symbol;
}

export function convertFromMetric(metricValue: number, quantity: Quantity, unitSystem: UnitSystem): number {
  const { factor, offset = 0 } = UNITS[quantity][unitSystem];
  return metricValue * factor + offset;
}

/** The rounded display value without its symbol. */
export function roundQuantity(metricValue: number, quantity: Quantity, unitSystem: UnitSystem): number {
  return roundDecimal(convertFromMetric(metricValue, quantity, unitSystem), UNITS[quantity][unitSystem].fractionDigits);
}

/** For example "18.5 m" or "61 ft". */
export function formatQuantity(metricValue: number, quantity: Quantity, unitSystem: UnitSystem): string {
  return `${roundQuantity(metricValue, quantity, unitSystem)} ${getUnitSymbol(quantity, unitSystem)}`;
}

/** The initial text of an input for a stored value. */
export function formatQuantityInput(
  metricValue: number | null | undefined,
  quantity: Quantity,
  unitSystem: UnitSystem,
): string {
  if (metricValue == null) return '';
  return String(roundDecimal(convertFromMetric(metricValue, quantity, unitSystem), INPUT_FRACTION_DIGITS));
}

/**
 * Parses typed text to a metric value: null when blank, NaN when malformed.
 * No quantity is measured to three decimals, so "3,000", "3.000" and "3 000" are digit grouping.
 */
export function parseQuantityInput(text: string, quantity: Quantity, unitSystem: UnitSystem): number | null {
  const displayValue = parseDecimal(text.trim().replace(/^([1-9])[.,\s](\d{3})$/, '$1$2'));
  if (displayValue === null) return null;
  const { factor, offset = 0 } = UNITS[quantity][unitSystem];
  return roundDecimal((displayValue - offset) / factor, STORED_FRACTION_DIGITS);
}

/** Like parseQuantityInput, but text that still shows `storedValue` gives that exact value, so saving never rounds it. */
export function parseEditedQuantity(
  text: string,
  storedValue: number | null | undefined,
  quantity: Quantity,
  unitSystem: UnitSystem,
): number | null {
  const isUnchanged = text === formatQuantityInput(storedValue, quantity, unitSystem);
  return isUnchanged ? (storedValue ?? null) : parseQuantityInput(text, quantity, unitSystem);
}

/** Converts the metric limits of the fields in `fieldQuantities`, rounded so that each displayed limit is itself valid. */
export function convertErrorLimits(
  fieldErrors: FieldErrors,
  fieldQuantities: Record<string, Quantity | null>,
  unitSystem: UnitSystem,
): FieldErrors {
  const convertedErrors = { ...fieldErrors };
  for (const [name, { code, min, max }] of Object.entries(fieldErrors)) {
    const quantity = fieldQuantities[name];
    if (!quantity) continue;
    const convertLimit = (limit: number): number =>
      roundDecimal(convertFromMetric(limit, quantity, unitSystem), LIMIT_FRACTION_DIGITS);
    convertedErrors[name] = {
      code,
      min: min === undefined ? undefined : Math.ceil(convertLimit(min)),
      max: max === undefined ? undefined : Math.floor(convertLimit(max)),
    };
  }
  return convertedErrors;
}
