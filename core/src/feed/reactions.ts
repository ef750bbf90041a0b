import { object, type InferType } from 'yup';
import { createRequiredTextSchema, uuidSchema } from '../common/schemas.ts';
import type { Member } from '../members/types.ts';

export const REACTION_TARGET_TYPES = ['dive', 'post'] as const;
export type ReactionTargetType = (typeof REACTION_TARGET_TYPES)[number];

/** A dive or post, as the subject of likes and comments. */
export interface ReactionTarget {
  targetType: ReactionTargetType;
  targetId: string;
}

/** The counts omit hidden comments and members that a block separates from the viewer. */
export interface Reactions {
  likeCount: number;
  commentCount: number;
  isLiked: boolean;
}

const MAX_COMMENT_LENGTH = 1000;

/** A client `id` makes a retry idempotent. */
export const commentInputSchema = object({
  id: uuidSchema.nullable(),
  text: createRequiredTextSchema(MAX_COMMENT_LENGTH),
});

export type CommentInput = InferType<typeof commentInputSchema>;

/** Exactly one of `diveId` and `postId` is set. */
export interface Comment {
  id: string;
  diveId: string | null;
  postId: string | null;
  authorId: string;
  author: Member;
  text: string;
  createdAt: string;
}

/** Returns `reactions` with the viewer's like set to `isLiked`. Idempotent. */
export function applyLike(reactions: Reactions, isLiked: boolean): Reactions {
  return { ...reactions, isLiked, likeCount: reactions.likeCount + Number(isLiked) - Number(reactions.isLiked) };
}
