import sql, { join, type Sql } from 'sql-template-tag';

/** The conjunction of `conditions`; TRUE when there are none. */
export function joinConditions(conditions: Sql[]): Sql {
  return join([sql`TRUE`, ...conditions], ' AND ');
}

/** A JSON object with one key for each column of the select list `columns`. */
export function buildJsonSubquery(columns: Sql): Sql {
  return sql`(SELECT to_json(fields) FROM (SELECT ${columns}) fields)`;
}

/** The SET clause that hides a row, keeping an earlier `hidden_at`, or unhides it. */
export function buildHiddenAssignment(isHidden: boolean): Sql {
  return isHidden ? sql`hidden_at = coalesce(hidden_at, now())` : sql`hidden_at = NULL`;
}
