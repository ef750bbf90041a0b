import { randomUUID } from 'node:crypto';
import type { Comment, CommentInput, Reactions, ReactionTarget } from '@shotline/core/feed/reactions';
import { ApiError, createForbiddenError, createNotFoundError } from '../../lib/apiError.ts';
import type { Realtime, ServerContext } from '../../lib/context.ts';
import type { Queryable, Transaction } from '../../lib/database.ts';
import {
  deleteComment,
  findCommentAccess,
  insertComment,
  updateCommentHidden,
} from '../../repositories/feed/comments.ts';
import {
  deleteLike,
  findReactionTarget,
  getReactions,
  insertLike,
  type ReactionTargetRow,
} from '../../repositories/feed/reactions.ts';
import { clearNotification, sendNotification } from '../notifications.ts';

const MAX_EXCERPT_LENGTH = 140;

function getCommentGroupKey(commentId: string): string {
  return `comment:${commentId}`;
}

function createExcerpt(text: string): string {
  const codePoints = [...text];
  return codePoints.length > MAX_EXCERPT_LENGTH ? `${codePoints.slice(0, MAX_EXCERPT_LENGTH).join('')}…` : text;
}

function assertNotBlocked({ ownerId, isBlocked }: ReactionTargetRow): void {
  if (isBlocked) throw new ApiError(403, 'reaction_blocked', `A block separates the caller and member ${ownerId}`);
}

/** Throws 404 unless the viewer may see the target. */
export async function getReactionTarget(
  database: Queryable,
  viewerId: string,
  target: ReactionTarget,
  options?: { locksRow: boolean },
): Promise<ReactionTargetRow> {
  const targetRow = await findReactionTarget(database, viewerId, target, options);
  if (!targetRow) throw createNotFoundError(target.targetType, target.targetId);
  return targetRow;
}

export function setLike(
  { database, realtime }: ServerContext,
  viewerId: string,
  target: ReactionTarget,
  isLiked: boolean,
): Promise<Reactions> {
  return database.runTransaction(async (transaction) => {
    const targetRow = await getReactionTarget(transaction, viewerId, target, { locksRow: true });
    const userId = targetRow.ownerId;
    const groupKey = `like:${target.targetType}:${target.targetId}:${viewerId}`;
    if (isLiked) {
      assertNotBlocked(targetRow);
      if (await insertLike(transaction, viewerId, target))
        await sendNotification(transaction, realtime, { ...target, type: 'like', userId, actorId: viewerId, groupKey });
    } else {
      await deleteLike(transaction, viewerId, target);
      await clearNotification(transaction, realtime, userId, groupKey);
    }
    return getReactions(transaction, viewerId, target);
  });
}

export function addComment(
  { database, realtime }: ServerContext,
  authorId: string,
  target: ReactionTarget,
  input: CommentInput,
): Promise<Comment> {
  const commentId = input.id ?? randomUUID();
  return database.runTransaction(async (transaction) => {
    const targetRow = await getReactionTarget(transaction, authorId, target, { locksRow: true });
    assertNotBlocked(targetRow);
    const row = await insertComment(transaction, target, { id: commentId, authorId, text: input.text.trim() });
    if (!row) throw new ApiError(409, 'comment_id_conflict', `Comment id ${commentId} is in use`);
    const { isInserted, ...comment } = row;
    if (isInserted)
      await sendNotification(transaction, realtime, {
        ...target,
        type: 'comment',
        userId: targetRow.ownerId,
        actorId: authorId,
        groupKey: getCommentGroupKey(commentId),
        details: { excerpt: createExcerpt(comment.text) },
      });
    return comment;
  });
}

/** Permitted to the comment's author, also after losing access to its target, and to the target's owner. */
export function removeComment(
  { database, realtime }: ServerContext,
  viewerId: string,
  commentId: string,
): Promise<void> {
  return database.runTransaction(async (transaction) => {
    const access = await findCommentAccess(transaction, viewerId, commentId);
    if (!access || ![access.authorId, access.targetOwnerId].includes(viewerId))
      throw access?.isVisible
        ? createForbiddenError(`Only the author or the target's owner may delete comment ${commentId}`)
        : createNotFoundError('Comment', commentId);
    await deleteComment(transaction, commentId);
    await clearNotification(transaction, realtime, access.targetOwnerId, getCommentGroupKey(commentId));
  });
}

export async function setCommentHidden(
  transaction: Transaction,
  realtime: Realtime,
  commentId: string,
  isHidden: boolean,
): Promise<void> {
  const row = await updateCommentHidden(transaction, commentId, isHidden);
  if (row && isHidden) await clearNotification(transaction, realtime, row.targetOwnerId, getCommentGroupKey(commentId));
}
