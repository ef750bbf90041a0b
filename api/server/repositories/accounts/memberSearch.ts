import type { Page } from '@shotline/core/common/paging';
import { createTextSchema, uuidSchema } from '@shotline/core/common/schemas';
import type { MemberSearchQuery } from '@shotline/core/members/schemas';
import type { MemberSummary } from '@shotline/core/members/types';
import sql, { join, raw, type Sql } from 'sql-template-tag';
import { number, tuple } from 'yup';
import { buildPage, decodeCursor } from '../../lib/cursor.ts';
import type { Queryable } from '../../lib/database.ts';
import { MEMBER_SUMMARY_COLUMNS } from '../members.ts';
import { buildNotBlockedCondition } from '../visibility.ts';

const MAX_SEARCH_WORDS = 6;
const MAX_RANK = 2;

const cursorSchema = tuple([
  number().integer().min(0).max(MAX_RANK).required(),
  createTextSchema(1000).defined(),
  uuidSchema.required(),
]).required();

/** Escapes after normalizing, because unaccent turns some characters into LIKE wildcards. */
function buildLikeLiteral(text: string): Sql {
  return sql`regexp_replace(normalize_text(${text}), '[\\\\%_]', '\\\\\\&', 'g')`;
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
  const containsWords = join(
    words.map((word) => sql`search_name LIKE '%' || ${buildLikeLiteral(word)} || '%'`),
    ' AND ',
  );
  const isFollowed = sql`EXISTS (SELECT FROM follows WHERE follower_id = ${viewerId} AND followee_id = users.id)`;
  const hasPrefix = sql`search_name LIKE ${buildLikeLiteral(words[0] ?? '')} || '%'`;

  // One bounded query for each rank: a single ORDER BY rank would sort every match.
  const rankQueries = [isFollowed, sql`NOT ${isFollowed} AND ${hasPrefix}`, sql`NOT ${isFollowed} AND NOT ${hasPrefix}`]
    .map(
      (rankCondition, rank) => sql`(
        SELECT ${MEMBER_SUMMARY_COLUMNS}, search_name, ${raw(String(rank))} AS rank FROM users
        WHERE ${rankCondition} AND ${containsWords}
          AND users.id <> ${viewerId} AND display_name <> '' AND suspended_at IS NULL
          AND ${buildNotBlockedCondition(viewerId, sql`users.id`)}
          AND ${rank === cursorRank ? sql`(search_name, users.id) > (${cursorName}, ${cursorId}::uuid)` : sql`TRUE`}
        ORDER BY search_name, users.id LIMIT ${limit + 1})`,
    )
    .slice(Math.max(0, cursorRank));
  const rows = await database.queryRows<MemberSummary & { searchName: string; rank: number }>(sql`
    SELECT * FROM (${join(rankQueries, ' UNION ALL ')}) matches ORDER BY rank, search_name, id LIMIT ${limit + 1}`);
  const { items, nextCursor } = buildPage(rows, limit, (row) => [row.rank, row.searchName, row.id]);
  return { items: items.map(({ searchName, rank, ...member }) => member), nextCursor };
}
