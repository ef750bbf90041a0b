import type { Coordinates } from '@shotline/core/geo/types';
import { DUPLICATE_RADIUS_KM, type SiteNames } from '@shotline/core/sites/duplicates';
import sql from 'sql-template-tag';
import type { Queryable, Transaction } from '../../lib/database.ts';

export interface ImportNeighbour extends SiteNames {
  isImported: boolean;
}

export interface ImportStatus {
  /** True when an earlier import created or skipped this id. */
  wasProcessed: boolean;
  /** The site that an earlier import found the row to duplicate. */
  duplicateName: string | null;
  /** The sites within DUPLICATE_RADIUS_KM. */
  neighbours: ImportNeighbour[];
}

/** One status for each of `sites`, in the same order. */
export function listImportStatuses(
  database: Queryable,
  sites: (Coordinates & { id: string })[],
): Promise<ImportStatus[]> {
  return database.queryRows(sql`
    SELECT EXISTS (SELECT FROM site_import_rows WHERE site_id = input.id UNION ALL SELECT FROM sites WHERE id = input.id) AS was_processed,
      (SELECT duplicate_name FROM site_import_rows WHERE site_id = input.id),
      (SELECT coalesce(json_agg(json_build_object(
          'name', name, 'vesselName', vessel_name, 'aliases', aliases, 'isImported', attribution IS NOT NULL)), '[]')
        FROM sites
        WHERE position <@ cube_enlarge(origin, ${DUPLICATE_RADIUS_KM}, 3) AND position <-> origin <= ${DUPLICATE_RADIUS_KM}
      ) AS neighbours
    FROM unnest(
        ${sites.map((site) => site.id)}::uuid[], ${sites.map((site) => site.lat)}::float8[], ${sites.map((site) => site.lng)}::float8[]
      ) WITH ORDINALITY AS input (id, lat, lng, row_index),
      to_position(input.lat, input.lng) AS origin
    ORDER BY row_index`);
}

export async function insertImportRows(
  transaction: Transaction,
  rows: { id: string; duplicateName: string | null }[],
): Promise<void> {
  await transaction.execute(sql`
    INSERT INTO site_import_rows (site_id, duplicate_name)
    SELECT * FROM unnest(${rows.map((row) => row.id)}::uuid[], ${rows.map((row) => row.duplicateName)}::text[])
    ON CONFLICT DO NOTHING`);
}

/** Refreshes the planner's statistics after a bulk load. */
export async function analyzeSites(database: Queryable): Promise<void> {
  await database.execute(sql`ANALYZE sites`);
}
