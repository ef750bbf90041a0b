import type { Page, PageQuery } from '@shotline/core/common/paging';
import { getFeedItemTarget, type FeedItem } from '@shotline/core/feed/types';
import sql, { type Sql } from 'sql-template-tag';
import { buildPage, buildTimeCursorCondition } from '../../lib/cursor.ts';
import type { Queryable } from '../../lib/database.ts';
import { buildDiveJson } from '../dives/diveProjection.ts';
import { buildVisibilityCondition } from '../visibility.ts';
import { POST_JSON } from './posts.ts';
import { buildReactionColumns } from './reactions.ts';

type FeedRow = Omit<FeedItem, 'dive' | 'post'> & { content: unknown };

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
    WITH page AS (${buildEntryQuery(viewerId, cursor, limit + 1)})
    SELECT kind, shared_at, content, like_count, comment_count, is_liked FROM (
      SELECT page.*, (SELECT ${buildDiveJson(viewerId, 'dives')} FROM dives WHERE dives.id = page.id) AS content,
        ${buildReactionColumns(viewerId, 'dive', sql`page.id`)}
      FROM page WHERE kind = 'dive'
      UNION ALL
      SELECT page.*, (SELECT ${POST_JSON} FROM posts WHERE posts.id = page.id),
        ${buildReactionColumns(viewerId, 'post', sql`page.id`)}
      FROM page WHERE kind = 'post'
    ) items ORDER BY shared_at DESC, id DESC`);
  const items = rows.map(({ content, ...item }) => ({ ...item, [item.kind]: content }) as FeedItem);
  return buildPage(items, limit, (item) => [item.sharedAt, getFeedItemTarget(item).targetId]);
}
