import type { Page } from '@shotline/core/common/paging';
import { getOrigin } from '@shotline/core/geo/clusters';
import type { Coordinates } from '@shotline/core/geo/types';
import type { SiteClusterQuery, SiteFilters, SiteListQuery } from '@shotline/core/sites/queries';
import type { SiteCluster, SiteSummary } from '@shotline/core/sites/types';
import sql, { type Sql } from 'sql-template-tag';
import type { Queryable } from '../../lib/database.ts';
import { joinConditions } from '../../lib/sqlFragments.ts';
import { listClusters } from '../clusters.ts';
import { buildDistanceKm, buildRadiusCondition } from '../geo.ts';
import { listPlaces } from '../places.ts';
import { buildTextSearchCondition } from '../textSearch.ts';
import { SITE_SUMMARY_COLUMNS, SITE_SUMMARY_JSON } from './siteProjection.ts';

const MAX_NEIGHBOUR_COUNT = 500;

async function buildFilterConditions(database: Queryable, filters: SiteFilters): Promise<Sql[]> {
  const { q: searchText = '', type, maxDepthM, countryCode, creatorId, excludedId } = filters;
  return [
    searchText.trim() !== '' && (await buildTextSearchCondition(database, 'sites', searchText)),
    type !== undefined && sql`sites.type = ${type}`,
    maxDepthM !== undefined && sql`sites.max_depth_m <= ${maxDepthM}`,
    countryCode !== undefined && sql`sites.country_code = ${countryCode}`,
    creatorId !== undefined && sql`sites.creator_id = ${creatorId}`,
    excludedId !== undefined && sql`sites.id <> ${excludedId}`,
  ].filter((condition) => condition !== false);
}

export async function listSites(database: Queryable, query: SiteListQuery): Promise<Page<SiteSummary>> {
  const { radiusKm } = query;
  const origin = getOrigin(query);
  const conditions = [sql`sites.merged_into_id IS NULL`, ...(await buildFilterConditions(database, query))];
  if (origin && radiusKm !== undefined) conditions.push(buildRadiusCondition('sites', origin, radiusKm));
  return listPlaces(
    database,
    { table: 'sites', columns: SITE_SUMMARY_COLUMNS, condition: joinConditions(conditions) },
    query,
  );
}

export async function listSiteClusters(database: Queryable, query: SiteClusterQuery): Promise<SiteCluster[]> {
  const conditions = await buildFilterConditions(database, query);
  const clusters = await listClusters<SiteSummary>(database, {
    table: 'sites',
    viewport: query,
    placeJson: SITE_SUMMARY_JSON,
    conditions,
    type: query.type,
  });
  return clusters.map(({ placeCount, place, ...cluster }) => ({ ...cluster, siteCount: placeCount, site: place }));
}

/** The sites within `radiusKm` of `origin`, nearest first. */
export function listSitesWithin(database: Queryable, origin: Coordinates, radiusKm: number): Promise<SiteSummary[]> {
  return database.queryRows(sql`
    SELECT ${SITE_SUMMARY_COLUMNS}, ${buildDistanceKm('sites', origin)} AS distance_km FROM sites
    WHERE merged_into_id IS NULL AND ${buildRadiusCondition('sites', origin, radiusKm)}
    ORDER BY distance_km, id LIMIT ${MAX_NEIGHBOUR_COUNT}`);
}
