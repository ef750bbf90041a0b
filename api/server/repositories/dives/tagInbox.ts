import type { Page, PageQuery } from '@shotline/core/common/paging';
import type { BuddyTag } from '@shotline/core/dives/types';
import sql, { type Sql } from 'sql-template-tag';
import { buildPage, buildTimeCursorCondition } from '../../lib/cursor.ts';
import type { Queryable } from '../../lib/database.ts';
import { buildDiveJson } from './diveProjection.ts';

/** FROM and WHERE clauses for the tags in the inbox of `userId`. A block withdraws pending tags, so it needs no term. */
export function buildPendingTagSource(userId: Sql): Sql {
  return sql`
    FROM buddy_tags pending_tag JOIN dives tagged_dive ON tagged_dive.id = pending_tag.dive_id
    WHERE pending_tag.tagged_user_id = ${userId} AND pending_tag.state = 'pending'
      AND tagged_dive.deleted_at IS NULL AND tagged_dive.hidden_at IS NULL`;
}

export function buildPendingTagCount(taggerId: Sql, userId: Sql): Sql {
  return sql`(SELECT count(*) ${buildPendingTagSource(userId)} AND pending_tag.tagger_id = ${taggerId})`;
}

export async function listPendingTags(
  database: Queryable,
  userId: string,
  { cursor, limit }: PageQuery,
): Promise<Page<BuddyTag>> {
  const rows = await database.queryRows<BuddyTag>(sql`
    SELECT pending_tag.dive_id, pending_tag.tagged_user_id, pending_tag.state, pending_tag.created_at,
      ${buildDiveJson(userId, 'tagged_dive')} AS dive
    ${buildPendingTagSource(sql`${userId}`)}
      AND ${buildTimeCursorCondition(cursor, sql`pending_tag.created_at`, sql`pending_tag.dive_id`)}
    ORDER BY pending_tag.created_at DESC, pending_tag.dive_id DESC LIMIT ${limit + 1}`);
  return buildPage(rows, limit, (row) => [row.createdAt, row.diveId]);
}
