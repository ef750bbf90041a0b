import type { Page } from '@shotline/core/common/paging';
import { createTextSchema, uuidSchema } from '@shotline/core/common/schemas';
import type { MemberSearchQuery } from '@shotline/core/members/schemas';
import type { MemberSummary } from '@shotline/core/members/types';
import sql, { join, type Sql } from 'sql-template-tag';
import { number, tuple } from 'yup';
import { buildPage, decodeCursor } from '../../lib/cursor.ts';
import type { Queryable } from '../../lib/database.ts';
import { MEMBER_SUMMARY_COLUMNS } from '../members.ts';
import { buildNotBlockedCondition } from '../visibility.ts';

const MAX_SEARCH_WORDS = 6;
const MAX_RANK = 3;
const MAX_NGRAM_LENGTH = 3;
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

function findLongestWord(words: string[]): string | undefined {
  return words.toSorted((first, second) => second.length - first.length)[0];
}

/**
 * A query of the matches' `search_name` and `user_id` for each rank: followees, names that start with the first word,
 * then the names that sort before and after those. Each but the first reads one range of the name_ngrams index.
 */
function buildRankQueries(viewerId: string, words: string[]): Sql[] {
  const containsWords = join(words.map(buildContainsCondition), ' AND ');
  const followeeIds = sql`SELECT followee_id FROM follows WHERE follower_id = ${viewerId}`;
  const buildRangeQuery = (word: string | undefined, nameCondition: Sql): Sql => sql`
    SELECT search_name, user_id FROM name_ngrams
    WHERE ngram = (SELECT left(normalize_text(${word}), ${MAX_NGRAM_LENGTH})) AND ${nameCondition}
      AND ${containsWords} AND user_id NOT IN (${followeeIds})`;
  const prefixStart = sql`(SELECT normalize_text(${words[0]}))`;
  const prefixEnd = sql`(${prefixStart} || ${LAST_CODE_POINT})`;
  return [
    // OFFSET 0 keeps the planner from testing the name of every member.
    sql`SELECT * FROM (
        SELECT search_name, id AS user_id FROM users
        WHERE id = ANY(ARRAY(${followeeIds})) OFFSET 0) followees
      WHERE ${containsWords}`,
    buildRangeQuery(
      findLongestWord(words.slice(1)) ?? words[0],
      sql`search_name BETWEEN ${prefixStart} AND ${prefixEnd}`,
    ),
    buildRangeQuery(findLongestWord(words), sql`search_name < ${prefixStart}`),
    buildRangeQuery(findLongestWord(words), sql`search_name > ${prefixEnd}`),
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
      SELECT ${MEMBER_SUMMARY_COLUMNS}, matches.search_name, ${rank}::integer AS rank
      FROM (${rankQuery}) matches JOIN users ON users.id = matches.user_id
      WHERE users.id <> ${viewerId} AND display_name <> '' AND suspended_at IS NULL
        AND ${buildNotBlockedCondition(viewerId, sql`users.id`)}
        AND ${rank === cursorRank ? sql`(matches.search_name, user_id) > (${cursorName}, ${cursorId}::uuid)` : sql`TRUE`}
      ORDER BY matches.search_name, user_id LIMIT ${limit + 1 - rows.length}`);
    rows.push(...rankRows);
  }
  const { items, nextCursor } = buildPage(rows, limit, (row) => [row.rank, row.searchName, row.id]);
  return { items: items.map(({ searchName, rank, ...member }) => member), nextCursor };
}
