import type { Page, PageQuery } from '@shotline/core/common/paging';
import { uuidSchema } from '@shotline/core/common/schemas';
import { EARTH_RADIUS_KM } from '@shotline/core/geo/coordinates';
import type { Coordinates } from '@shotline/core/geo/types';
import sql, { raw, type Sql } from 'sql-template-tag';
import { number, tuple } from 'yup';
import { buildPage, decodeCursor } from '../lib/cursor.ts';
import type { Queryable, StatementOptions } from '../lib/database.ts';

// Every function here needs a column `position cube GENERATED ALWAYS AS (to_position(lat, lng)) STORED` with a GiST index.

const EARTH_DIAMETER_KM = 2 * EARTH_RADIUS_KM;

const distanceCursorSchema = tuple([
  number()
    .min(0)
    .max(EARTH_DIAMETER_KM + 1)
    .required(),
  uuidSchema.required(),
]).required();

interface NearestQuery extends PageQuery {
  table: string;
  /** The select list, which includes `id`. It and `condition` refer to the row by the name `table`. */
  columns: Sql;
  condition: Sql;
  origin: Coordinates;
}

/** A subquery, so that a generic plan evaluates it once instead of for each row. */
function buildPosition({ lat, lng }: Coordinates): Sql {
  return sql`(SELECT to_position(${lat}, ${lng}))`;
}

function buildChordKm(alias: string, origin: Coordinates): Sql {
  return sql`(${raw(alias)}.position <-> ${buildPosition(origin)})`;
}

/** Great-circle distance from `origin` to the row named `alias`, rounded to 1 m. NULL without an origin. */
export function buildDistanceKm(alias: string, origin: Coordinates | null): Sql {
  if (!origin) return sql`NULL::numeric`;
  const diameter = raw(String(EARTH_DIAMETER_KM));
  return sql`round((${diameter} * asin(least(1, ${buildChordKm(alias, origin)} / ${diameter})))::numeric, 3)`;
}

/** True when the row named `alias` is at most `radiusKm` from `origin`. */
export function buildRadiusCondition(alias: string, origin: Coordinates, radiusKm: number): Sql {
  const chordKm = EARTH_DIAMETER_KM * Math.sin(Math.min(radiusKm / EARTH_DIAMETER_KM, Math.PI / 2));
  return sql`(${raw(alias)}.position <@ cube_enlarge(${buildPosition(origin)}, ${chordKm}, 3)
    AND ${buildChordKm(alias, origin)} <= ${chordKm})`;
}

/** A page of rows in order of distance from `origin`, then id. */
export async function listNearest<Row extends { id: string }>(
  database: Queryable,
  { table, columns, condition, origin, cursor, limit }: NearestQuery,
  options?: StatementOptions,
): Promise<Page<Row>> {
  const chordKm = buildChordKm(table, origin);
  const after = cursor === undefined ? null : decodeCursor(cursor, distanceCursorSchema);
  const cursorCondition = after ? sql`(${chordKm}, id) > (${after[0]}::float8, ${after[1]}::uuid)` : sql`TRUE`;
  // The GiST index orders by distance alone, so the outer query breaks ties.
  const statement = sql`
    SELECT ${columns}, chord_km FROM (
      SELECT *, ${chordKm} AS chord_km FROM ${raw(table)} WHERE (${condition}) AND ${cursorCondition}
      ORDER BY chord_km FETCH FIRST (${limit + 1}::integer) ROWS WITH TIES
    ) ${raw(table)}
    ORDER BY chord_km, ${raw(table)}.id LIMIT ${limit + 1}`;
  const rows = await database.queryRows<Row & { chordKm?: number }>(statement, options);
  const page = buildPage(rows, limit, (row) => [row.chordKm ?? 0, row.id]);
  for (const row of page.items) delete row.chordKm;
  return page;
}
