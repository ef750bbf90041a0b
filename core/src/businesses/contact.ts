import { isSupportedCountry, parsePhoneNumberFromString } from 'libphonenumber-js/min';

const MIN_PHONE_DIGITS = 4;
const WEBSITE_PATTERN = /^(https?:\/\/)?((?:[\p{L}\p{M}\d-]+\.)+\p{L}[\p{L}\p{M}\d-]+)((?::\d{1,5})?(?:[/?#]\S*)?)$/iu;

/** The http or https URL for typed text, with https as the default scheme. Null for anything else. */
export function getWebsiteUrl(text: string): string | null {
  const [, scheme = 'https://', host, suffix] = WEBSITE_PATTERN.exec(text.trim()) ?? [];
  return host ? `${scheme}${host}`.normalize('NFKC').toLowerCase() + suffix : null;
}

/** The tel URL in international form. A number without a calling code belongs to `countryCode`. Null when invalid. */
export function getPhoneUrl(text: string, countryCode: string): string | null {
  const defaultCountry = isSupportedCountry(countryCode) ? countryCode : undefined;
  const phoneNumber = parsePhoneNumberFromString(text, { defaultCountry });
  return phoneNumber && phoneNumber.nationalNumber.length >= MIN_PHONE_DIGITS ? `tel:${phoneNumber.number}` : null;
}
