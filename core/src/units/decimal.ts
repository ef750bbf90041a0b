/**
 * Parses a typed number with a decimal point or comma and an ASCII or Unicode minus.
 * Returns null for blank text and NaN for anything else, which number schemas report as not_a_number.
 */
export function parseDecimal(text: string): number | null {
  const normalizedText = text.normalize('NFKC').trim().replace(/^[−–]/, '-').replace(',', '.');
  if (normalizedText === '') return null;
  // Adding 0 turns -0 into 0.
  return /^[+-]?(\d+\.?\d*|\.\d+)$/.test(normalizedText) ? Number(normalizedText) + 0 : NaN;
}

export function roundDecimal(value: number, fractionDigits: number): number {
  return Number(value.toFixed(fractionDigits)) + 0;
}
