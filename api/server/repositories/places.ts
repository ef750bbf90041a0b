import { MAX_LONG_TEXT_LENGTH } from '@shotline/core/common/limits';
import type { Page, PageQuery } from '@shotline/core/common/paging';
import { createTextSchema, uuidSchema } from '@shotline/core/common/schemas';
import { getOrigin } from '@shotline/core/geo/clusters';
import type { Coordinates } from '@shotline/core/geo/types';
import sql, { raw, type Sql } from 'sql-template-tag';
import { tuple } from 'yup';
import { buildPage, decodeCursor } from '../lib/cursor.ts';
import type { Queryable } from '../lib/database.ts';
import { buildDistanceKm, listNearest } from './geo.ts';

interface PlaceSource {
  /** A table with `sort_name` and `position` columns. `columns` and `condition` refer to its row by this name. */
  table: string;
  columns: Sql;
  condition: Sql;
}

const PROBED_ROWS_PER_MATCH = 40;

const nameCursorSchema = tuple([createTextSchema(MAX_LONG_TEXT_LENGTH).defined(), uuidSchema.required()]).required();

/**
 * The ids of the first `rowCount` text search matches by name. Matches are often adjacent in the name index, and the
 * planner, which assumes an even spread, would walk most of it. So only its next rows are probed; when they hold too
 * few matches, all matches are sorted instead.
 */
function buildSearchPageIds({ table, condition }: PlaceSource, cursorCondition: Sql, rowCount: number): Sql {
  return sql`(
    SELECT CASE WHEN cardinality(probed_ids) = ${rowCount} THEN probed_ids ELSE ARRAY(
      SELECT id FROM (SELECT id, sort_name FROM ${raw(table)} WHERE ${condition} OFFSET 0) matches
      WHERE ${cursorCondition} ORDER BY sort_name, id LIMIT ${rowCount}) END
    FROM (
      SELECT ARRAY(
        SELECT id FROM (
          SELECT * FROM ${raw(table)} WHERE ${cursorCondition} ORDER BY sort_name, id LIMIT ${rowCount * PROBED_ROWS_PER_MATCH}
        ) ${raw(table)}
        WHERE ${condition} ORDER BY sort_name, id LIMIT ${rowCount}) AS probed_ids
      OFFSET 0
    ) probe)::uuid[]`;
}

/** A page of places by name or nearest first, each with `distanceKm`. */
export async function listPlaces<Row extends { id: string }>(
  database: Queryable,
  source: PlaceSource,
  query: PageQuery & Partial<Coordinates> & { sort?: string; q?: string },
): Promise<Page<Row>> {
  const { table, condition } = source;
  const { cursor, limit } = query;
  const origin = getOrigin(query);
  const columns = sql`${source.columns}, ${buildDistanceKm(table, origin)} AS distance_km`;
  if (origin && query.sort === 'distance')
    return listNearest(database, { table, columns, condition, origin, cursor, limit });

  const after = cursor === undefined ? null : decodeCursor(cursor, nameCursorSchema);
  const cursorCondition = after ? sql`(sort_name, id) > (${after[0]}, ${after[1]}::uuid)` : sql`TRUE`;
  const pageCondition = query.q?.trim()
    ? sql`id = ANY(${buildSearchPageIds(source, cursorCondition, limit + 1)})`
    : sql`(${condition}) AND ${cursorCondition}`;
  const rows = await database.queryRows<Row & { sortName?: string }>(sql`
    SELECT ${columns}, sort_name FROM (
      SELECT * FROM ${raw(table)} WHERE ${pageCondition} ORDER BY sort_name, id LIMIT ${limit + 1}
    ) ${raw(table)} ORDER BY sort_name, id`);
  const page = buildPage(rows, limit, (row) => [row.sortName ?? '', row.id]);
  for (const row of page.items) delete row.sortName;
  return page;
}
