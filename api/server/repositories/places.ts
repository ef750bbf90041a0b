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

const nameCursorSchema = tuple([createTextSchema(MAX_LONG_TEXT_LENGTH).defined(), uuidSchema.required()]).required();

/** A page of places by name or nearest first, each with `distanceKm`. */
export async function listPlaces<Row extends { id: string }>(
  database: Queryable,
  { table, condition, ...source }: PlaceSource,
  query: PageQuery & Partial<Coordinates> & { sort?: string },
): Promise<Page<Row>> {
  const { cursor, limit } = query;
  const origin = getOrigin(query);
  const columns = sql`${source.columns}, ${buildDistanceKm(table, origin)} AS distance_km`;
  if (origin && query.sort === 'distance')
    return listNearest(database, { table, columns, condition, origin, cursor, limit });

  const after = cursor === undefined ? null : decodeCursor(cursor, nameCursorSchema);
  const rows = await database.queryRows<Row & { sortName?: string }>(sql`
    SELECT ${columns}, sort_name FROM (
      SELECT * FROM ${raw(table)}
      WHERE (${condition}) AND ${after ? sql`(sort_name, id) > (${after[0]}, ${after[1]}::uuid)` : sql`TRUE`}
      ORDER BY sort_name, id LIMIT ${limit + 1}
    ) ${raw(table)} ORDER BY sort_name, id`);
  const page = buildPage(rows, limit, (row) => [row.sortName ?? '', row.id]);
  for (const row of page.items) delete row.sortName;
  return page;
}
