import type { Post, PostInput } from '@shotline/core/feed/posts';
import { createForbiddenError, createNotFoundError } from '../../lib/apiError.ts';
import type { Database, Queryable } from '../../lib/database.ts';
import { deletePost, findVisiblePost, upsertPost } from '../../repositories/feed/posts.ts';
import { attachPhotos } from '../media.ts';

/** Throws 404 unless the viewer may see the post. */
export async function getPost(database: Queryable, viewerId: string, postId: string): Promise<Post> {
  const post = await findVisiblePost(database, viewerId, postId);
  if (!post) throw createNotFoundError('Post', postId);
  return post;
}

async function getOwnPost(database: Queryable, viewerId: string, postId: string): Promise<Post> {
  const post = await getPost(database, viewerId, postId);
  if (post.ownerId !== viewerId) throw createForbiddenError(`Post ${postId} belongs to another member`);
  return post;
}

export function savePost(database: Database, ownerId: string, postId: string, input: PostInput): Promise<Post> {
  return database.runTransaction(async (transaction) => {
    if (await upsertPost(transaction, { id: postId, ownerId, text: input.text.trim(), visibility: input.visibility }))
      await attachPhotos(transaction, ownerId, { type: 'post', id: postId }, input.photoKeys ?? []);
    return getOwnPost(transaction, ownerId, postId);
  });
}

export async function removePost(database: Queryable, viewerId: string, postId: string): Promise<void> {
  await getOwnPost(database, viewerId, postId);
  await deletePost(database, postId);
}
