import { normalizeText } from '@shotline/core/common/text';
import { COUNTRY_CODES, getCountryName } from '@shotline/core/geo/countries';

/** Choices for a SelectInput, sorted by name. */
export const COUNTRY_CHOICES: { value: string; label: string }[] = COUNTRY_CODES.map((value) => ({
  value,
  label: getCountryName(value),
  sortKey: normalizeText(getCountryName(value)),
})).sort((first, second) => (first.sortKey < second.sortKey ? -1 : 1));
