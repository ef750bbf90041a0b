import { addHours } from 'date-fns/addHours';
import { number, object, type InferType } from 'yup';
import { MAX_UTC_OFFSET_HOURS } from '../common/limits.ts';
import { createRequiredTextSchema, createTextSchema, dateSchema } from '../common/schemas.ts';
import type { Member } from '../members/types.ts';

export const REVIEW_TARGET_TYPES = ['pro', 'business'] as const;
export const STAR_VALUES = [1, 2, 3, 4, 5];
const MAX_REVIEW_LENGTH = 2000;

export type ReviewTarget = { targetType: (typeof REVIEW_TARGET_TYPES)[number]; targetId: string };

export interface Review extends ReviewTarget {
  id: string;
  /** Null, like `author`, after account deletion. */
  authorId: string | null;
  author: Member | null;
  stars: number;
  text: string;
  diveDate: string | null;
  reply: string | null;
  /** Only its author receives a hidden review. */
  hidden: boolean;
  createdAt: string;
}

export interface Rating {
  /** Not rounded. Null without reviews. */
  ratingAvg: number | null;
  ratingCount: number;
}

export type ReviewRefusalCode = 'review_own_target' | 'reviews_disabled' | 'review_blocked';

/** A target's rating, and what the caller may do with its reviews. */
export interface ReviewSummary extends Rating {
  targetName: string;
  /** The number of reviews for each of STAR_VALUES. */
  starCounts: number[];
  ownReview: Review | null;
  /** Why the caller cannot write a review; null when they can. */
  refusalCode: ReviewRefusalCode | null;
  canReply: boolean;
}

/** True when `date` has begun in any time zone. */
function hasDateBegun(date: string | null | undefined): boolean {
  return date == null || date <= addHours(new Date(), MAX_UTC_OFFSET_HOURS).toISOString();
}

export const reviewInputSchema = object({
  stars: number().integer().min(1).max(STAR_VALUES.length).required(),
  text: createTextSchema(MAX_REVIEW_LENGTH).defined(),
  diveDate: dateSchema.nullable().test('review_date_in_future', hasDateBegun),
});

export const replyInputSchema = object({ text: createRequiredTextSchema(MAX_REVIEW_LENGTH) });

export type ReviewInput = InferType<typeof reviewInputSchema>;

/** One decimal place, rounding halves up. `toFixed` alone gives "4.3" for 4.35. */
export function formatRatingAverage(ratingAvg: number): string {
  return (Math.round(ratingAvg * 10) / 10).toFixed(1);
}
