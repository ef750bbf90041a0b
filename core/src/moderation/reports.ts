import { object, string, type InferType } from 'yup';
import { MAX_REASON_LENGTH } from '../common/limits.ts';
import { createRequiredTextSchema, uuidSchema } from '../common/schemas.ts';
import type { Photo } from '../media/photos.ts';
import type { Member } from '../members/types.ts';

export const REPORT_TARGET_TYPES = [
  'user',
  'dive',
  'post',
  'comment',
  'listing',
  'message',
  'site',
  'business',
  'review',
  'species',
] as const;
export type ReportTargetType = (typeof REPORT_TARGET_TYPES)[number];

export const reportInputSchema = object({
  targetType: string().oneOf(REPORT_TARGET_TYPES).required(),
  targetId: uuidSchema.required(),
  reason: createRequiredTextSchema(MAX_REASON_LENGTH),
});

export type ReportInput = InferType<typeof reportInputSchema>;
export type ReportTarget = Pick<ReportInput, 'targetType' | 'targetId'>;

/** The target's text as the reporter saw it. */
export interface ReportedContent {
  title: string | null;
  text: string | null;
  /** Review only. */
  stars?: number;
  /** Review only: the business owner's reply. */
  reply?: string | null;
}

/** An open report. `content` and `photos` are a snapshot from the time of the report. */
export interface Report extends ReportInput {
  id: string;
  reporterId: string | null;
  reporter: Member | null;
  /** The reported member, or the author of the reported content. */
  author: Member | null;
  content: ReportedContent;
  photos: Photo[];
  isTargetDeleted: boolean;
  state: 'open' | 'closed';
  createdAt: string;
}

/** A closed report whose target is still hidden or suspended. Its `photos` are empty. */
export interface UpheldReport extends Report {
  upheldAt: string;
  /** Null after the moderator's account deletion. */
  moderator: Member | null;
  /** The `reason` of the moderator's decision. */
  note: string | null;
}
