import type { FieldErrors } from '@shotline/core/common/errors';
import { CURRENCY_CODES, getCurrency } from '@shotline/core/money/currencies';
import type { Choice } from '@/components/ChoiceChips';

export const CURRENCY_CHOICES: Choice<string>[] = CURRENCY_CODES.map((value) => ({
  value,
  label: `${value} · ${getCurrency(value).name}`,
}));

const PRICE_FIELD_NAMES = ['priceCents', 'minPriceCents', 'maxPriceCents'];

/** Replaces the generic number errors of price fields, whose bounds are in minor units. */
export function refinePriceErrors(fieldErrors: FieldErrors, { currency }: { currency: string }): FieldErrors {
  const priceCodes: Record<string, string> = {
    not_a_number: getCurrency(currency).decimals === 0 ? 'price_not_whole' : 'price_malformed',
    too_large: 'price_too_large',
  };
  return Object.fromEntries(
    Object.entries(fieldErrors).map(([name, error]) => [
      name,
      PRICE_FIELD_NAMES.includes(name) ? { ...error, code: priceCodes[error.code] ?? error.code } : error,
    ]),
  );
}
