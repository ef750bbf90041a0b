import { countries, type ICurrency, type TCountryCode, type TCurrencyCode } from 'countries-list';
import { currencies } from 'countries-list/currencies';
import { string } from 'yup';

const FALLBACK_CURRENCY = 'USD';

/** ISO 4217 codes that are a country's main currency, which excludes funds, metals and test codes. */
export const CURRENCY_CODES: string[] = [
  ...new Set(Object.values(countries).flatMap((country) => country.currency.slice(0, 1))),
].sort();

export const currencySchema = string().oneOf(CURRENCY_CODES);

/** The ISO 4217 entry of a code in CURRENCY_CODES. `decimals` is the exponent of its minor unit. */
export function getCurrency(currency: string): ICurrency {
  return currencies[currency as TCurrencyCode];
}

export function getDefaultCurrency(countryCode: string | null): string {
  return countries[countryCode as TCountryCode]?.currency[0] ?? FALLBACK_CURRENCY;
}
