import { mixed, number, object, string, type InferType } from 'yup';
import { MAX_LONG_TEXT_LENGTH } from '../common/limits.ts';
import { pageQuerySchema } from '../common/paging.ts';
import {
  createRequiredTextSchema,
  createTextSchema,
  latitudeSchema,
  longitudeSchema,
  searchTextSchema,
  uuidListSchema,
  uuidSchema,
} from '../common/schemas.ts';
import { originQueryFields } from '../geo/clusters.ts';
import { countryCodeSchema } from '../geo/countries.ts';
import { currencySchema } from '../money/currencies.ts';
import { priceCentsSchema } from '../money/money.ts';
import { findGearAttributeErrors, getFilterFacts, type FilterFact } from './gearFacts.ts';
import { LISTING_CATEGORIES, LISTING_CONDITIONS, SALE_STATUSES, type GearAttributes } from './types.ts';

export const MAX_LISTING_PHOTOS = 8;
const MAX_NAME_LENGTH = 80;
const MAX_RADIUS_KM = 40_000;

export const LISTING_SORTS = ['newest', 'distance', 'price_asc', 'price_desc'] as const;

const categorySchema = string().oneOf(LISTING_CATEGORIES);
const conditionSchema = string().oneOf(LISTING_CONDITIONS);
const statusSchema = string().oneOf(SALE_STATUSES);

const gearAttributesSchema = mixed(
  (value): value is GearAttributes => typeof value === 'object' && !Array.isArray(value),
).test('invalid', (attributes, { parent }) => {
  const category = LISTING_CATEGORIES.find((candidate) => candidate === parent.category);
  return attributes == null || !category || findGearAttributeErrors(category, attributes) === null;
});

export const listingInputSchema = object({
  title: createRequiredTextSchema(MAX_NAME_LENGTH),
  category: categorySchema.required(),
  brand: createTextSchema(MAX_NAME_LENGTH).nullable(),
  condition: conditionSchema.required(),
  priceCents: priceCentsSchema.required(),
  currency: currencySchema.required(),
  description: createTextSchema(MAX_LONG_TEXT_LENGTH).nullable(),
  lat: latitudeSchema.required(),
  lng: longitudeSchema.required(),
  countryCode: countryCodeSchema.required(),
  locality: createTextSchema(MAX_NAME_LENGTH).nullable(),
  photoKeys: uuidListSchema.min(1).max(MAX_LISTING_PHOTOS).required(),
  gearAttributes: gearAttributesSchema.nullable(),
});
export type ListingInput = InferType<typeof listingInputSchema>;

export const listingStatusInputSchema = object({ status: statusSchema.required(), buyerId: uuidSchema.nullable() });
export type ListingStatusInput = InferType<typeof listingStatusInputSchema>;

function listFilterOptions(factName: FilterFact['name']): string[] {
  return LISTING_CATEGORIES.flatMap(getFilterFacts).flatMap((fact) => (fact.name === factName ? fact.options : []));
}

/** Prices in different currencies are not comparable, so such a search needs a `currency`. */
export function comparesPrices(search: { minPriceCents?: unknown; maxPriceCents?: unknown; sort?: unknown }): boolean {
  const { minPriceCents, maxPriceCents, sort } = search;
  return minPriceCents != null || maxPriceCents != null || sort === 'price_asc' || sort === 'price_desc';
}

/** The filters of GET /listings, and the body of a saved search. */
export const listingFiltersSchema = object({
  q: searchTextSchema,
  category: categorySchema,
  condition: conditionSchema,
  size: string().oneOf(listFilterOptions('size')),
  valve: string().oneOf(listFilterOptions('valve')),
  currency: currencySchema.test('required', (value, { parent }) => value != null || !comparesPrices(parent)),
  minPriceCents: priceCentsSchema,
  maxPriceCents: priceCentsSchema.test(
    'price_range_reversed',
    (value, { parent }) => value == null || !Number.isFinite(parent.minPriceCents) || parent.minPriceCents <= value,
  ),
  countryCode: countryCodeSchema,
  ...originQueryFields,
  radiusKm: number().min(0).max(MAX_RADIUS_KM),
});
export type ListingFilters = InferType<typeof listingFiltersSchema>;

export const listingSearchSchema = listingFiltersSchema.shape({ sort: string().oneOf(LISTING_SORTS) });
export type ListingSearch = InferType<typeof listingSearchSchema>;

export const listingQuerySchema = listingSearchSchema.concat(pageQuerySchema);
export type ListingQuery = InferType<typeof listingQuerySchema>;

export const sellerListingQuerySchema = pageQuerySchema.shape({ status: statusSchema });
export type SellerListingQuery = InferType<typeof sellerListingQuerySchema>;

export interface SavedSearch {
  id: string;
  filters: ListingFilters;
  createdAt: string;
}
