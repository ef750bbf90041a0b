import sql, { raw, type Sql } from 'sql-template-tag';
import type { Queryable } from '../lib/database.ts';

/** A user id, or a column that holds one. */
type UserId = string | Sql;

/** True when neither member has blocked the other. */
export function buildNotBlockedCondition(firstUserId: UserId, secondUserId: UserId): Sql {
  return sql`(
    NOT EXISTS (SELECT FROM blocks WHERE blocker_id = ${firstUserId} AND blocked_id = ${secondUserId})
    AND NOT EXISTS (SELECT FROM blocks WHERE blocked_id = ${firstUserId} AND blocker_id = ${secondUserId}))`;
}

/**
 * The visibility rule for a row named `alias` with owner_id, visibility and hidden_at columns.
 * A block deletes and prevents follows in both directions, so it needs no term here.
 * `isFollower` saves the lookup when the query reads only the viewer's and their followees' rows.
 */
export function buildVisibilityCondition(viewerId: UserId, alias: string, { isFollower = false } = {}): Sql {
  const item = raw(alias);
  const followCondition = isFollower
    ? sql`TRUE`
    : sql`EXISTS (SELECT FROM follows WHERE follower_id = ${viewerId} AND followee_id = ${item}.owner_id)`;
  return sql`(${item}.owner_id = ${viewerId} OR (${item}.hidden_at IS NULL AND (
    ${item}.visibility = 'public'
    OR (${item}.visibility = 'followers' AND ${followCondition}))))`;
}

/** True when a pending or accepted tag lets the viewer open the dives row named `alias`. */
export function buildTagAccessCondition(viewerId: UserId, alias: string): Sql {
  const dive = raw(alias);
  return sql`(${dive}.deleted_at IS NULL AND ${dive}.hidden_at IS NULL
    AND (
      SELECT access_tag.state <> 'removed' FROM buddy_tags access_tag
      WHERE access_tag.dive_id = ${dive}.id AND access_tag.tagged_user_id = ${viewerId}) IS TRUE
    AND ${buildNotBlockedCondition(viewerId, sql`${dive}.owner_id`)})`;
}

/** True when the viewer may open the dives row named `alias`: by the visibility rule, or as a tagged buddy. */
export function buildDiveAccessCondition(viewerId: UserId, alias: string): Sql {
  return sql`(${raw(alias)}.deleted_at IS NULL
    AND (${buildVisibilityCondition(viewerId, alias)} OR ${buildTagAccessCondition(viewerId, alias)}))`;
}

export async function isBlockedPair(database: Queryable, firstUserId: string, secondUserId: string): Promise<boolean> {
  const row = await database.queryRow<{ isBlocked: boolean }>(
    sql`SELECT NOT ${buildNotBlockedCondition(firstUserId, secondUserId)} AS is_blocked`,
  );
  return row.isBlocked;
}
