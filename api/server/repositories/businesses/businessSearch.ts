import type { BusinessClusterQuery, BusinessFilters, BusinessListQuery } from '@shotline/core/businesses/schemas';
import type { BusinessSummary } from '@shotline/core/businesses/types';
import type { Page } from '@shotline/core/common/paging';
import type { PlaceCluster } from '@shotline/core/geo/clusters';
import sql, { join, type Sql } from 'sql-template-tag';
import type { Queryable } from '../../lib/database.ts';
import { listClusters } from '../clusters.ts';
import { listPlaces } from '../places.ts';
import { buildTextSearchCondition } from '../textSearch.ts';
import { BUSINESS_SUMMARY_COLUMNS, BUSINESS_SUMMARY_JSON } from './businessProjection.ts';

/** Undefined when no filter is active. */
async function buildFilterCondition(
  database: Queryable,
  { q, type, countryCode, siteId, ownerId }: BusinessFilters,
): Promise<Sql | undefined> {
  const conditions: Sql[] = [];
  if (q?.trim()) conditions.push(await buildTextSearchCondition(database, 'businesses', q));
  if (type) conditions.push(sql`type = ${type}`);
  if (countryCode) conditions.push(sql`country_code = ${countryCode}`);
  if (ownerId) conditions.push(sql`owner_id = ${ownerId}`);
  if (siteId) {
    conditions.push(sql`id IN (
      SELECT business_id FROM sites JOIN business_sites ON site_id = coalesce(sites.merged_into_id, sites.id)
      WHERE sites.id = ${siteId})`);
  }
  return conditions.length > 0 ? join(conditions, ' AND ') : undefined;
}

export async function listBusinesses(database: Queryable, query: BusinessListQuery): Promise<Page<BusinessSummary>> {
  const condition = (await buildFilterCondition(database, query)) ?? sql`TRUE`;
  return listPlaces(database, { table: 'businesses', columns: BUSINESS_SUMMARY_COLUMNS, condition }, query);
}

export async function listBusinessClusters(
  database: Queryable,
  query: BusinessClusterQuery,
): Promise<PlaceCluster<BusinessSummary>[]> {
  const condition = await buildFilterCondition(database, query);
  return listClusters(database, { table: 'businesses', viewport: query, placeJson: BUSINESS_SUMMARY_JSON, condition });
}
