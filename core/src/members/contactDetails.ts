import { isSupportedCountry, parsePhoneNumberFromString } from 'libphonenumber-js/min';

/** Removes whitespace and the invisible direction marks that text pasted from a contact card carries. */
function removeSpacing(text: string): string {
  return text.normalize('NFKC').replace(/[\s\p{Cf}]/gu, '');
}

export function normalizeEmail(text: string): string {
  return removeSpacing(text).toLowerCase();
}

/**
 * Returns the E.164 form of a typed phone number, or null. Without `countryCode` the number must start
 * with + or 00.
 */
export function normalizePhone(text: string, countryCode?: string | null): string | null {
  const phoneNumber = parsePhoneNumberFromString(removeSpacing(text).replace(/^\(?(00|\+)/, '+'), {
    defaultCountry: countryCode && isSupportedCountry(countryCode) ? countryCode : undefined,
    extract: false,
  });
  return phoneNumber?.isPossible() ? phoneNumber.number : null;
}

export function normalizeCode(text: string): string {
  return removeSpacing(text).replaceAll('-', '');
}

/** Groups the digits of an E.164 number, as in "+356 7912 3456". */
export function formatPhone(phone: string): string {
  return parsePhoneNumberFromString(phone)?.formatInternational() ?? phone;
}
