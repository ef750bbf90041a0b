import sql, { raw, type Sql } from 'sql-template-tag';
import type { Queryable } from '../lib/database.ts';

/** Tables whose migration calls enable_text_search. */
type SearchedTable = 'listings' | 'sites' | 'businesses' | 'species';

/**
 * The condition under which the `tableName` row named `alias` contains every word of `searchText`: as a prefix,
 * ignoring case and accents, or with one typo. Blank text matches every row, and punctuation alone matches none.
 */
export async function buildTextSearchCondition(
  database: Queryable,
  tableName: SearchedTable,
  searchText: string | undefined,
  alias: string = tableName,
): Promise<Sql> {
  if (!searchText?.trim()) return sql`TRUE`;
  // Resolved first: inside the search statement, a filter would call the function again for every row.
  const { searchQuery } = await database.queryRow<{ searchQuery: string | null }>(
    sql`SELECT build_search_query(${tableName}, ${searchText})::text AS search_query`,
  );
  return searchQuery === null ? sql`FALSE` : sql`${raw(alias)}.search_vector @@ ${searchQuery}::tsquery`;
}
