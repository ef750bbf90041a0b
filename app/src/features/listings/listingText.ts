import { getCountryName } from '@shotline/core/geo/countries';
import type { GearFact } from '@shotline/core/listings/gearFacts';
import type { ListingFilters } from '@shotline/core/listings/schemas';
import { formatStatedDate } from '@shotline/core/listings/statedDate';
import {
  LISTING_CATEGORIES,
  LISTING_CONDITIONS,
  type GearAttributes,
  type Listing,
} from '@shotline/core/listings/types';
import { formatPrice } from '@shotline/core/money/money';
import { formatQuantity, type UnitSystem } from '@shotline/core/units/units';
import { t } from 'i18next';
import type { Choice } from '@/components/ChoiceChips';

/** The formatted price, or "Free" for 0. */
export function formatListingPrice({ priceCents, currency }: Pick<Listing, 'priceCents' | 'currency'>): string {
  return priceCents === 0 ? t('listing.free') : formatPrice(priceCents, currency);
}

export function getCategoryChoices(): Choice<string>[] {
  return LISTING_CATEGORIES.map((value) => ({ value, label: t(`listing.categories.${value}`) }));
}

export function getConditionChoices(): Choice<string>[] {
  return LISTING_CONDITIONS.map((value) => ({ value, label: t(`listing.conditions.${value}`) }));
}

/** A size is its own label. */
export function getGearOptionLabel(option: GearAttributes[string]): string {
  return t(`gear.options.${option}`, { defaultValue: String(option) });
}

export function formatGearValue(
  fact: GearFact,
  value: GearAttributes[string] | undefined,
  unitSystem: UnitSystem,
): string | null {
  if (value === undefined) return null;
  switch (fact.kind) {
    case 'date':
      return formatStatedDate(String(value));
    case 'number':
      return `${value} ${fact.unit}`;
    case 'quantity':
      return formatQuantity(Number(value), fact.quantity, unitSystem);
    default:
      return getGearOptionLabel(value);
  }
}

function describePriceFilter({ currency, minPriceCents, maxPriceCents }: ListingFilters): string | undefined {
  if (!currency) return undefined;
  const minPrice = minPriceCents !== undefined && formatPrice(minPriceCents, currency);
  const maxPrice = maxPriceCents !== undefined && formatPrice(maxPriceCents, currency);
  if (minPrice && maxPrice) return t('market.filters.between', { minPrice, maxPrice });
  if (minPrice) return t('market.filters.from', { price: minPrice });
  return maxPrice ? t('market.filters.upTo', { price: maxPrice }) : t('market.filters.onlyCurrency', { currency });
}

/** One phrase for each active filter. */
export function describeFilters(filters: ListingFilters, unitSystem: UnitSystem): string[] {
  const { q, category, size, valve, condition, countryCode, radiusKm } = filters;
  return [
    q,
    category && t(`market.categories.${category}`),
    size && t('market.filters.size', { size }),
    valve && getGearOptionLabel(valve),
    condition && t(`listing.conditions.${condition}`),
    describePriceFilter(filters),
    countryCode && getCountryName(countryCode),
    radiusKm !== undefined &&
      t('market.filters.within', { distance: formatQuantity(radiusKm, 'distance', unitSystem) }),
  ].flatMap((phrase) => phrase || []);
}
