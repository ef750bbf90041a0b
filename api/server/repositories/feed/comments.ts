import type { Page, PageQuery } from '@shotline/core/common/paging';
import type { Comment, ReactionTarget } from '@shotline/core/feed/reactions';
import sql, { type Sql } from 'sql-template-tag';
import { buildPage, buildTimeCursorCondition } from '../../lib/cursor.ts';
import type { Queryable } from '../../lib/database.ts';
import { buildHiddenAssignment } from '../../lib/sqlFragments.ts';
import { buildMemberSubquery } from '../members.ts';
import { buildListedCommentCondition, buildVisibleTargetSource, getTargetColumn } from './reactions.ts';

const COMMENT_COLUMNS = sql`id, dive_id, post_id, author_id, ${buildMemberSubquery(sql`author_id`)} AS author, text, created_at`;

const TARGET_OWNER_COLUMN = sql`coalesce(
  (SELECT owner_id FROM dives WHERE dives.id = comments.dive_id),
  (SELECT owner_id FROM posts WHERE posts.id = comments.post_id)) AS target_owner_id`;

/** True when the viewer may see the row named `comments`. */
export function buildCommentAccessCondition(viewerId: string): Sql {
  return sql`(${buildListedCommentCondition(viewerId)} AND (
    EXISTS (SELECT ${buildVisibleTargetSource(viewerId, 'dive', sql`comments.dive_id`)})
    OR EXISTS (SELECT ${buildVisibleTargetSource(viewerId, 'post', sql`comments.post_id`)})))`;
}

/** Newest first. The caller checks that the viewer may see the target. */
export async function listComments(
  database: Queryable,
  viewerId: string,
  { targetType, targetId }: ReactionTarget,
  { cursor, limit }: PageQuery,
): Promise<Page<Comment>> {
  const rows = await database.queryRows<Comment>(sql`
    SELECT ${COMMENT_COLUMNS} FROM comments
    WHERE ${getTargetColumn(targetType)} = ${targetId} AND ${buildListedCommentCondition(viewerId)}
      AND ${buildTimeCursorCondition(cursor, sql`created_at`, sql`id`)}
    ORDER BY created_at DESC, id DESC LIMIT ${limit + 1}`);
  return buildPage(rows, limit, (row) => [row.createdAt, row.id]);
}

/** A replay returns the stored comment. Returns undefined when `comment.id` has another author or target. */
export function insertComment(
  database: Queryable,
  { targetType, targetId }: ReactionTarget,
  comment: Pick<Comment, 'id' | 'authorId' | 'text'>,
): Promise<(Comment & { isInserted: boolean }) | undefined> {
  const targetColumn = getTargetColumn(targetType);
  // xmax is 0 only on a row version that the INSERT branch wrote.
  return database.queryOptionalRow(sql`
    INSERT INTO comments (id, ${targetColumn}, author_id, text)
    VALUES (${comment.id}, ${targetId}, ${comment.authorId}, ${comment.text})
    ON CONFLICT (id) DO UPDATE SET text = comments.text
    WHERE comments.author_id = excluded.author_id AND comments.${targetColumn} = excluded.${targetColumn}
    RETURNING ${COMMENT_COLUMNS}, xmax = 0 AS is_inserted`);
}

export function findCommentAccess(
  database: Queryable,
  viewerId: string,
  commentId: string,
): Promise<{ authorId: string; targetOwnerId: string; isVisible: boolean } | undefined> {
  return database.queryOptionalRow(sql`
    SELECT author_id, ${TARGET_OWNER_COLUMN}, ${buildCommentAccessCondition(viewerId)} AS is_visible
    FROM comments WHERE id = ${commentId}`);
}

export async function deleteComment(database: Queryable, commentId: string): Promise<void> {
  await database.execute(sql`DELETE FROM comments WHERE id = ${commentId}`);
}

/** Returns undefined when the comment is absent. */
export function updateCommentHidden(
  database: Queryable,
  commentId: string,
  isHidden: boolean,
): Promise<{ targetOwnerId: string } | undefined> {
  return database.queryOptionalRow(sql`
    UPDATE comments SET ${buildHiddenAssignment(isHidden)} WHERE id = ${commentId} RETURNING ${TARGET_OWNER_COLUMN}`);
}
