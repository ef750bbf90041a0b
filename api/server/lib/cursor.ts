import type { Page } from '@shotline/core/common/paging';
import { timestampSchema, uuidSchema } from '@shotline/core/common/schemas';
import sql, { type Sql } from 'sql-template-tag';
import { tuple, type Schema } from 'yup';
import { ApiError } from './apiError.ts';

type CursorValue = string | number;

const timeCursorSchema = tuple([timestampSchema.required(), uuidSchema.required()]).required();

export function encodeCursor(values: CursorValue[]): string {
  return Buffer.from(JSON.stringify(values)).toString('base64url');
}

/** Decodes a cursor from encodeCursor; throws 400 unless it matches `schema`. */
export function decodeCursor<Values>(cursor: string, schema: Schema<Values>): Values {
  try {
    return schema.validateSync(JSON.parse(Buffer.from(cursor, 'base64url').toString()), { strict: true });
  } catch {
    throw new ApiError(400, 'invalid_cursor', 'cursor is malformed');
  }
}

/** Keyset condition for `ORDER BY timeColumn, idColumn` in `direction`, with a `[timestamp, id]` cursor. */
export function buildTimeCursorCondition(
  cursor: string | undefined,
  timeColumn: Sql,
  idColumn: Sql,
  direction: 'ASC' | 'DESC' = 'DESC',
): Sql {
  if (cursor === undefined) return sql`TRUE`;
  const [timestamp, id] = decodeCursor(cursor, timeCursorSchema);
  return sql`(${timeColumn}, ${idColumn}) ${direction === 'DESC' ? sql`<` : sql`>`} (${timestamp}::timestamptz, ${id}::uuid)`;
}

/** Builds a page from the rows of a query with `LIMIT limit + 1`. */
export function buildPage<Row>(rows: Row[], limit: number, getCursorValues: (row: Row) => CursorValue[]): Page<Row> {
  const items = rows.slice(0, limit);
  const lastItem = items.at(-1);
  return { items, nextCursor: rows.length > limit && lastItem ? encodeCursor(getCursorValues(lastItem)) : null };
}
