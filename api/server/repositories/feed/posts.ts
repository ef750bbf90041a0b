import type { Post } from '@shotline/core/feed/posts';
import sql from 'sql-template-tag';
import type { Queryable } from '../../lib/database.ts';
import { buildHiddenAssignment } from '../../lib/sqlFragments.ts';
import { buildMemberSubquery } from '../members.ts';
import { buildPhotosSubquery } from '../photos.ts';
import { buildVisibilityCondition } from '../visibility.ts';

/** A `Post` JSON value for the row named `posts`. */
export const POST_JSON = sql`json_build_object(
  'id', posts.id, 'ownerId', posts.owner_id, 'owner', ${buildMemberSubquery(sql`posts.owner_id`)},
  'text', posts.text, 'visibility', posts.visibility, 'photos', ${buildPhotosSubquery('post', sql`posts.id`)},
  'isHidden', posts.hidden_at IS NOT NULL, 'createdAt', format_timestamp(posts.created_at))`;

export async function findVisiblePost(
  database: Queryable,
  viewerId: string,
  postId: string,
): Promise<Post | undefined> {
  const row = await database.queryOptionalRow<{ post: Post }>(sql`
    SELECT ${POST_JSON} AS post FROM posts WHERE id = ${postId} AND ${buildVisibilityCondition(viewerId, 'posts')}`);
  return row?.post;
}

/** Returns false when `post.id` belongs to another member. */
export async function upsertPost(
  database: Queryable,
  post: Pick<Post, 'id' | 'ownerId' | 'text' | 'visibility'>,
): Promise<boolean> {
  const rowCount = await database.execute(sql`
    INSERT INTO posts (id, owner_id, text, visibility)
    VALUES (${post.id}, ${post.ownerId}, ${post.text}, ${post.visibility})
    ON CONFLICT (id) DO UPDATE SET text = excluded.text, visibility = excluded.visibility
    WHERE posts.owner_id = excluded.owner_id`);
  return rowCount === 1;
}

export async function deletePost(database: Queryable, postId: string): Promise<void> {
  await database.execute(sql`DELETE FROM posts WHERE id = ${postId}`);
}

export async function updatePostHidden(database: Queryable, postId: string, isHidden: boolean): Promise<void> {
  await database.execute(sql`UPDATE posts SET ${buildHiddenAssignment(isHidden)} WHERE id = ${postId}`);
}
