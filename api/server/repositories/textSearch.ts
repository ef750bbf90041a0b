import sql, { raw, type Sql } from 'sql-template-tag';
import type { Queryable } from '../lib/database.ts';

/** Tables whose migration calls enable_text_search. */
type SearchedTable = 'listings' | 'sites' | 'businesses';

/**
 * The condition under which the row named `tableName` contains every word of `searchText`: as a prefix,
 * ignoring case and accents, or with one typo. Blank text matches every row, and punctuation alone matches none.
 */
export async function buildTextSearchCondition(
  database: Queryable,
  tableName: SearchedTable,
  searchText: string | undefined,
): Promise<Sql> {
  if (!searchText?.trim()) return sql`TRUE`;
  // Resolved first: inside the search statement, a filter would call the function again for every row.
  const { searchQuery } = await database.queryRow<{ searchQuery: string | null }>(
    sql`SELECT build_search_query(${tableName}, ${searchText})::text AS search_query`,
  );
  return searchQuery === null ? sql`FALSE` : sql`${raw(tableName)}.search_vector @@ ${searchQuery}::tsquery`;
}

/** Deletes the dictionary words that no row of `tableName` contains any more. */
export async function deleteUnusedSearchWords(database: Queryable, tableName: SearchedTable): Promise<void> {
  await database.execute(sql`
    WITH used_words AS MATERIALIZED (SELECT DISTINCT unnest(tsvector_to_array(search_vector)) AS word FROM ${raw(tableName)})
    DELETE FROM search_words
    WHERE table_name = ${tableName} AND NOT EXISTS (SELECT FROM used_words WHERE used_words.word = search_words.word)`);
}
