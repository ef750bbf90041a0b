import type { Page, PageQuery } from '@shotline/core/common/paging';
import type { FollowListName, MemberSummary } from '@shotline/core/members/types';
import sql, { type Sql } from 'sql-template-tag';
import { buildPage, buildTimeCursorCondition } from '../../lib/cursor.ts';
import type { Queryable } from '../../lib/database.ts';
import { MEMBER_SUMMARY_COLUMNS } from '../members.ts';
import { buildNotBlockedCondition } from '../visibility.ts';

/** Returns false when the follow exists. */
export async function insertFollow(database: Queryable, followerId: string, followeeId: string): Promise<boolean> {
  const rowCount = await database.execute(sql`
    INSERT INTO follows (follower_id, followee_id) VALUES (${followerId}, ${followeeId}) ON CONFLICT DO NOTHING`);
  return rowCount === 1;
}

export async function deleteFollow(database: Queryable, followerId: string, followeeId: string): Promise<void> {
  await database.execute(sql`DELETE FROM follows WHERE follower_id = ${followerId} AND followee_id = ${followeeId}`);
}

export async function insertBlock(database: Queryable, blockerId: string, blockedId: string): Promise<void> {
  await database.execute(sql`
    INSERT INTO blocks (blocker_id, blocked_id) VALUES (${blockerId}, ${blockedId}) ON CONFLICT DO NOTHING`);
}

/** Returns false when there was no block. */
export async function deleteBlock(database: Queryable, blockerId: string, blockedId: string): Promise<boolean> {
  const rowCount = await database.execute(sql`
    DELETE FROM blocks WHERE blocker_id = ${blockerId} AND blocked_id = ${blockedId}`);
  return rowCount === 1;
}

/** A query of `member_id` and `created_at` for a follow list, without the members that a block hides from the viewer. */
export function buildFollowListQuery(viewerId: string, userId: string, listName: FollowListName): Sql {
  const [ownerColumn, memberColumn] =
    listName === 'followers' ? [sql`followee_id`, sql`follower_id`] : [sql`follower_id`, sql`followee_id`];
  return sql`
    SELECT ${memberColumn} AS member_id, created_at FROM follows
    WHERE ${ownerColumn} = ${userId} AND ${buildNotBlockedCondition(viewerId, memberColumn)}`;
}

/** Pages the members of `listQuery`, a query of `member_id` and `created_at`, newest first. */
async function listRelatedMembers(
  database: Queryable,
  listQuery: Sql,
  { cursor, limit }: PageQuery,
): Promise<Page<MemberSummary>> {
  const rows = await database.queryRows<MemberSummary & { addedAt: string }>(sql`
    SELECT ${MEMBER_SUMMARY_COLUMNS}, entry.created_at AS added_at
    FROM (${listQuery}) entry JOIN users ON users.id = entry.member_id
    WHERE ${buildTimeCursorCondition(cursor, sql`entry.created_at`, sql`entry.member_id`)}
    ORDER BY entry.created_at DESC, entry.member_id DESC LIMIT ${limit + 1}`);
  return buildPage(rows, limit, (row) => [row.addedAt, row.id]);
}

export function listFollows(
  database: Queryable,
  viewerId: string,
  userId: string,
  listName: FollowListName,
  pageQuery: PageQuery,
): Promise<Page<MemberSummary>> {
  return listRelatedMembers(database, buildFollowListQuery(viewerId, userId, listName), pageQuery);
}

export function listBlockedMembers(
  database: Queryable,
  blockerId: string,
  pageQuery: PageQuery,
): Promise<Page<MemberSummary>> {
  const listQuery = sql`SELECT blocked_id AS member_id, created_at FROM blocks WHERE blocker_id = ${blockerId}`;
  return listRelatedMembers(database, listQuery, pageQuery);
}
