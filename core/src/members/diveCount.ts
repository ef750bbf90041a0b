import { parseDecimal } from '../units/decimal.ts';

/** Parses a typed count, with optional digit grouping as in "1,500" or "1.500": 0 when blank, NaN when malformed. */
export function parseDiveCount(text: string): number {
  return parseDecimal(text.trim().replace(/^([1-9]\d{0,2})[.,'’\s](\d{3})$/, '$1$2')) ?? 0;
}
