import type { Page, PageQuery } from '@shotline/core/common/paging';
import type { BuddyTag, Dive } from '@shotline/core/dives/types';
import sql, { type Sql } from 'sql-template-tag';
import { buildPage, buildTimeCursorCondition } from '../../lib/cursor.ts';
import type { Queryable } from '../../lib/database.ts';
import { buildDiveColumns } from './diveProjection.ts';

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
  const rows = await database.queryRows<Dive & { taggedAt: string }>(sql`
    SELECT format_timestamp(pending_tag.created_at) AS tagged_at, ${buildDiveColumns(userId, 'tagged_dive')}
    ${buildPendingTagSource(sql`${userId}`)}
      AND ${buildTimeCursorCondition(cursor, sql`pending_tag.created_at`, sql`pending_tag.dive_id`)}
    ORDER BY pending_tag.created_at DESC, pending_tag.dive_id DESC LIMIT ${limit + 1}`);
  const tags = rows.map(({ taggedAt, ...dive }): BuddyTag => ({
    diveId: dive.id,
    taggedUserId: userId,
    state: 'pending',
    createdAt: taggedAt,
    dive,
  }));
  return buildPage(tags, limit, (tag) => [tag.createdAt, tag.diveId]);
}
