import type { Page } from '@shotline/core/common/paging';
import { createTextSchema, uuidSchema } from '@shotline/core/common/schemas';
import type { MemberSearchQuery } from '@shotline/core/members/schemas';
import type { MemberSummary } from '@shotline/core/members/types';
import sql, { empty, join, type Sql } from 'sql-template-tag';
import { number, tuple } from 'yup';
import { buildPage, decodeCursor } from '../../lib/cursor.ts';
import type { Queryable } from '../../lib/database.ts';
import { MEMBER_SUMMARY_COLUMNS } from '../members.ts';
import { buildNotBlockedCondition } from '../visibility.ts';

const MAX_SEARCH_WORDS = 6;
const MAX_RANK = 2;
const TRIGRAM_LENGTH = 3;
const LAST_CODE_POINT = '\u{10FFFF}';

const cursorSchema = tuple([
  number().integer().min(0).max(MAX_RANK).required(),
  createTextSchema(1000).defined(),
  uuidSchema.required(),
]).required();

/**
 * The subquery is evaluated once, also in a generic plan. It escapes after normalizing, because unaccent
 * turns some characters into LIKE wildcards.
 */
function buildContainsCondition(word: string): Sql {
  return sql`search_name LIKE (SELECT '%' || regexp_replace(normalize_text(${word}), '[\\\\%_]', '\\\\\\&', 'g') || '%')`;
}

/**
 * A query of the matching users rows for each rank. The planner cannot estimate the patterns, so each query
 * selects its index: OFFSET 0 excludes a scan in name order, and IS TRUE excludes the trigram index.
 */
function buildRankQueries(viewerId: string, words: string[]): Sql[] {
  const containsWords = join(words.map(buildContainsCondition), ' AND ');
  const followeeIds = sql`SELECT followee_id FROM follows WHERE follower_id = ${viewerId}`;
  const otherMembers = sql`SELECT * FROM users WHERE id NOT IN (${followeeIds})`;
  const prefix = sql`(SELECT normalize_text(${words[0]}))`;
  const hasPrefix = sql`(search_name BETWEEN ${prefix} AND ${prefix} || ${LAST_CODE_POINT})`;
  const usesTrigramIndex = words.some((word) => word.length >= TRIGRAM_LENGTH);
  return [
    sql`SELECT * FROM (SELECT * FROM users WHERE id = ANY(ARRAY(${followeeIds})) OFFSET 0) followees
      WHERE ${containsWords}`,
    join([otherMembers, hasPrefix, ...words.slice(1).map(buildContainsCondition)], ' AND '),
    sql`${otherMembers} AND ${hasPrefix} IS FALSE AND (${containsWords}) ${usesTrigramIndex ? empty : sql`IS TRUE`} OFFSET 0`,
  ];
}

/**
 * Members whose name contains every word of `q`, ignoring case and accents. Followed members rank first,
 * then names that start with the first word, then the rest; each rank is in name order.
 */
export async function searchMembers(
  database: Queryable,
  viewerId: string,
  { q = '', cursor, limit }: MemberSearchQuery,
): Promise<Page<MemberSummary>> {
  const words = q.trim().split(/\s+/).slice(0, MAX_SEARCH_WORDS);
  const [cursorRank, cursorName, cursorId] = cursor === undefined ? [-1] : decodeCursor(cursor, cursorSchema);
  const rows: (MemberSummary & { searchName: string; rank: number })[] = [];
  for (const [rank, rankQuery] of buildRankQueries(viewerId, words).entries()) {
    if (rank < cursorRank || rows.length > limit) continue;
    const rankRows = await database.queryRows<(typeof rows)[number]>(sql`
      SELECT ${MEMBER_SUMMARY_COLUMNS}, search_name, ${rank}::integer AS rank FROM (${rankQuery}) users
      WHERE users.id <> ${viewerId} AND display_name <> '' AND suspended_at IS NULL
        AND ${buildNotBlockedCondition(viewerId, sql`users.id`)}
        AND ${rank === cursorRank ? sql`(search_name, users.id) > (${cursorName}, ${cursorId}::uuid)` : sql`TRUE`}
      ORDER BY search_name, users.id LIMIT ${limit + 1 - rows.length}`);
    rows.push(...rankRows);
  }
  const { items, nextCursor } = buildPage(rows, limit, (row) => [row.rank, row.searchName, row.id]);
  return { items: items.map(({ searchName, rank, ...member }) => member), nextCursor };
}
