import { MAX_LONG_TEXT_LENGTH } from '@shotline/core/common/limits';
import type { Page } from '@shotline/core/common/paging';
import { createTextSchema, uuidSchema } from '@shotline/core/common/schemas';
import { getOrigin } from '@shotline/core/geo/clusters';
import type { Coordinates } from '@shotline/core/geo/types';
import type { SiteClusterQuery, SiteFilters, SiteListQuery } from '@shotline/core/sites/queries';
import type { SiteCluster, SiteSummary } from '@shotline/core/sites/types';
import sql, { join, type Sql } from 'sql-template-tag';
import { tuple } from 'yup';
import { buildPage, decodeCursor } from '../../lib/cursor.ts';
import type { Queryable } from '../../lib/database.ts';
import { listClusters } from '../clusters.ts';
import { buildDistanceKm, buildRadiusCondition, listNearest } from '../geo.ts';
import { buildTextSearchCondition } from '../textSearch.ts';
import { SITE_SUMMARY_COLUMNS, SITE_SUMMARY_JSON } from './siteProjection.ts';

const MAX_NEIGHBOUR_COUNT = 500;

const nameCursorSchema = tuple([createTextSchema(MAX_LONG_TEXT_LENGTH).defined(), uuidSchema.required()]).required();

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
  const { cursor, limit, radiusKm } = query;
  const origin = getOrigin(query);
  const conditions = [sql`sites.merged_into_id IS NULL`, ...(await buildFilterConditions(database, query))];
  if (origin && radiusKm !== undefined) conditions.push(buildRadiusCondition('sites', origin, radiusKm));
  const condition = join(conditions, ' AND ');
  const columns = sql`${SITE_SUMMARY_COLUMNS}, ${buildDistanceKm('sites', origin)} AS distance_km`;
  if (origin && query.sort === 'distance')
    return listNearest(database, { table: 'sites', columns, condition, origin, cursor, limit });

  const after = cursor === undefined ? null : decodeCursor(cursor, nameCursorSchema);
  const rows = await database.queryRows<SiteSummary & { sortName: string }>(sql`
    SELECT ${columns}, sort_name FROM (
      SELECT * FROM sites
      WHERE ${condition} AND ${after ? sql`(sort_name, id) > (${after[0]}, ${after[1]}::uuid)` : sql`TRUE`}
      ORDER BY sort_name, id LIMIT ${limit + 1}
    ) sites ORDER BY sort_name, id`);
  const { items, nextCursor } = buildPage(rows, limit, (row) => [row.sortName, row.id]);
  return { items: items.map(({ sortName, ...site }) => site), nextCursor };
}

export async function listSiteClusters(database: Queryable, query: SiteClusterQuery): Promise<SiteCluster[]> {
  const conditions = await buildFilterConditions(database, query);
  const clusters = await listClusters<SiteSummary>(database, {
    table: 'sites',
    viewport: query,
    placeJson: SITE_SUMMARY_JSON,
    condition: conditions.length > 0 ? join(conditions, ' AND ') : undefined,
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
