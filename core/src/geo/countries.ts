import { countries, type TCountryCode } from 'countries-list';
import { string } from 'yup';

/** ISO 3166-1 alpha-2 codes. */
export const COUNTRY_CODES: string[] = Object.keys(countries);

export const countryCodeSchema = string().oneOf(COUNTRY_CODES);

export function getCountryName(countryCode: string): string {
  return countries[countryCode as TCountryCode]?.name ?? countryCode;
}
