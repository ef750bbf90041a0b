import type { Coordinates } from '@shotline/core/geo/types';
import { getFilterFacts, type FilterFact } from '@shotline/core/listings/gearFacts';
import { roundPosition } from '@shotline/core/listings/position';
import { comparesPrices, type ListingSearch } from '@shotline/core/listings/schemas';

function getFactOption(selection: ListingSearch, factName: FilterFact['name']): string | undefined {
  return getFilterFacts(selection.category)
    .find((fact) => fact.name === factName)
    ?.options.find((option) => option === selection[factName]);
}

/**
 * The request for the member's selection, without what does not apply: a fact of another category, a currency with
 * no price filter or sort, and distance with no position. The position is sent only when the search needs it.
 */
export function resolveSearch(selection: ListingSearch, position: Coordinates | null): ListingSearch {
  const { lat, lng, ...fields } = selection;
  const isDefaultSort = selection.sort === 'newest' || (selection.sort === 'distance' && !position);
  const usesDistance = selection.sort === 'distance' || selection.radiusKm !== undefined;
  return {
    ...fields,
    q: selection.q || undefined,
    size: getFactOption(selection, 'size'),
    valve: getFactOption(selection, 'valve'),
    currency: comparesPrices(selection) ? selection.currency : undefined,
    sort: isDefaultSort ? undefined : selection.sort,
    radiusKm: position ? selection.radiusKm : undefined,
    ...(position && usesDistance && roundPosition(position)),
  };
}

/** The number of settings in the filter sheet that differ from their default. */
export function countActiveFilters(search: ListingSearch): number {
  const { category, condition, size, valve, minPriceCents, maxPriceCents, countryCode, radiusKm, sort } = search;
  return [category, condition, size, valve, minPriceCents ?? maxPriceCents, countryCode, radiusKm, sort].filter(
    (value) => value !== undefined,
  ).length;
}
