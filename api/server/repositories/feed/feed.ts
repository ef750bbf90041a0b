import type { Page, PageQuery } from '@shotline/core/common/paging';
import type { Dive } from '@shotline/core/dives/types';
import type { Post } from '@shotline/core/feed/posts';
import type { Reactions } from '@shotline/core/feed/reactions';
import { getFeedItemTarget, type FeedItem } from '@shotline/core/feed/types';
import sql, { type Sql } from 'sql-template-tag';
import { buildPage, buildTimeCursorCondition } from '../../lib/cursor.ts';
import type { Queryable } from '../../lib/database.ts';
import { buildDiveColumns } from '../dives/diveProjection.ts';
import { buildVisibilityCondition } from '../visibility.ts';
import { POST_JSON } from './posts.ts';
import { buildReactionColumns } from './reactions.ts';

/** The `Dive` columns are unused in the row of a post. */
type FeedRow = Dive & Reactions & { post: Post | null; entrySharedAt: string };

/**
 * The newest `rowCount` entries come from at most `rowCount` authors. So the query reads each author's newest
 * entry, keeps the top `rowCount` authors, and reads their entries back to the newest one of the last author.
 */
function buildEntryQuery(viewerId: string, cursor: string | undefined, rowCount: number): Sql {
  const buildAuthorEntries = (condition: Sql): Sql => sql`
    SELECT kind, entry.id, shared_at FROM feed_entries entry
    WHERE entry.owner_id = author.id AND ${condition} AND ${buildVisibilityCondition(viewerId, 'entry', { isFollower: true })}
      AND ${buildTimeCursorCondition(cursor, sql`shared_at`, sql`entry.id`)}
    ORDER BY shared_at DESC, entry.id DESC`;
  return sql`
    SELECT entries.* FROM (
      SELECT author.id, nth_value(newest.shared_at, ${rowCount}) OVER ranking AS earliest_shared_at
      FROM (SELECT followee_id AS id FROM follows WHERE follower_id = ${viewerId} UNION ALL SELECT ${viewerId}::uuid) author,
        LATERAL (${buildAuthorEntries(sql`TRUE`)} LIMIT 1) newest
      WINDOW ranking AS (ORDER BY newest.shared_at DESC, newest.id DESC ROWS BETWEEN UNBOUNDED PRECEDING AND UNBOUNDED FOLLOWING)
      ORDER BY newest.shared_at DESC, newest.id DESC LIMIT ${rowCount}
    ) author, LATERAL (${buildAuthorEntries(sql`shared_at >= coalesce(earliest_shared_at, '-infinity')`)} LIMIT ${rowCount}) entries
    ORDER BY entries.shared_at DESC, entries.id DESC LIMIT ${rowCount}`;
}

/** Shared dives and posts of the viewer and the viewer's followees, newest share first. */
export async function listFeedItems(
  database: Queryable,
  viewerId: string,
  { cursor, limit }: PageQuery,
): Promise<Page<FeedItem>> {
  const rows = await database.queryRows<FeedRow>(sql`
    SELECT format_timestamp(page.shared_at) AS entry_shared_at, reactions.*, ${buildDiveColumns(viewerId, 'dives')},
      CASE WHEN page.kind = 'post' THEN (SELECT ${POST_JSON} FROM posts WHERE posts.id = page.id) END AS post
    FROM (${buildEntryQuery(viewerId, cursor, limit + 1)}) page
    LEFT JOIN LATERAL (SELECT * FROM dives WHERE page.kind = 'dive' AND dives.id = page.id LIMIT 1) dives ON TRUE,
    LATERAL (
      SELECT ${buildReactionColumns(viewerId, 'dive', sql`page.id`)} WHERE page.kind = 'dive'
      UNION ALL SELECT ${buildReactionColumns(viewerId, 'post', sql`page.id`)} WHERE page.kind = 'post') reactions
    ORDER BY page.shared_at DESC, page.id DESC`);
  const items = rows.map(({ entrySharedAt: sharedAt, likeCount, commentCount, isLiked, post, ...dive }): FeedItem => {
    const entry = { sharedAt, likeCount, commentCount, isLiked };
    return post ? { kind: 'post', post, ...entry } : { kind: 'dive', dive, ...entry };
  });
  return buildPage(items, limit, (item) => [item.sharedAt, getFeedItemTarget(item).targetId]);
}
