import type { ListingFilters } from '@shotline/core/listings/schemas';
import sql, { join, raw, type Sql } from 'sql-template-tag';
import { joinConditions } from '../../lib/sqlFragments.ts';

type ColumnFilterName = Exclude<keyof ListingFilters, 'q' | 'lat' | 'lng' | 'radiusKm'>;

/** For each filter that compares one column, its condition on a row named `listings`. */
const COLUMN_FILTERS: Record<ColumnFilterName, (value: Sql) => Sql> = {
  category: (value) => sql`listings.category = ${value}`,
  condition: (value) => sql`listings.condition = ${value}`,
  size: (value) => sql`listings.gear_attributes ->> 'size' = ${value}`,
  valve: (value) => sql`listings.gear_attributes ->> 'valve' = ${value}`,
  currency: (value) => sql`listings.currency = ${value}`,
  minPriceCents: (value) => sql`listings.price_cents >= ${value}::bigint`,
  maxPriceCents: (value) => sql`listings.price_cents <= ${value}::bigint`,
  countryCode: (value) => sql`listings.country_code = ${value}`,
};

/** Applies every filter but the text and the radius. */
export function buildColumnFilterCondition(filters: ListingFilters): Sql {
  const conditions = Object.entries(COLUMN_FILTERS).flatMap(([name, buildCondition]) => {
    const value = filters[name as ColumnFilterName];
    return value == null ? [] : [buildCondition(sql`${value}`)];
  });
  return joinConditions(conditions);
}

/** Like buildColumnFilterCondition, for filters stored in the jsonb column `filtersColumn`. */
export function buildStoredFilterCondition(filtersColumn: Sql): Sql {
  const conditions = Object.entries(COLUMN_FILTERS).map(([name, buildCondition]) => {
    const value = sql`(${filtersColumn} ->> '${raw(name)}')`;
    return sql`(${value} IS NULL OR ${buildCondition(value)})`;
  });
  return join(conditions, ' AND ');
}
