import type { BusinessClusterQuery, BusinessFilters, BusinessListQuery } from '@shotline/core/businesses/schemas';
import type { BusinessSummary } from '@shotline/core/businesses/types';
import type { Page } from '@shotline/core/common/paging';
import type { PlaceCluster } from '@shotline/core/geo/clusters';
import sql, { type Sql } from 'sql-template-tag';
import type { Queryable } from '../../lib/database.ts';
import { joinConditions } from '../../lib/sqlFragments.ts';
import { listClusters } from '../clusters.ts';
import { listPlaces } from '../places.ts';
import { buildTextSearchCondition } from '../textSearch.ts';
import { BUSINESS_SUMMARY_COLUMNS, BUSINESS_SUMMARY_JSON } from './businessProjection.ts';

async function buildFilterConditions(
  database: Queryable,
  { q, type, countryCode, siteId, ownerId }: BusinessFilters,
): Promise<Sql[]> {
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
  return conditions;
}

export async function listBusinesses(database: Queryable, query: BusinessListQuery): Promise<Page<BusinessSummary>> {
  const condition = joinConditions(await buildFilterConditions(database, query));
  return listPlaces(database, { table: 'businesses', columns: BUSINESS_SUMMARY_COLUMNS, condition }, query);
}

export async function listBusinessClusters(
  database: Queryable,
  query: BusinessClusterQuery,
): Promise<PlaceCluster<BusinessSummary>[]> {
  const conditions = await buildFilterConditions(database, query);
  return listClusters(database, {
    table: 'businesses',
    viewport: query,
    placeJson: BUSINESS_SUMMARY_JSON,
    conditions,
    type: query.type,
  });
}
