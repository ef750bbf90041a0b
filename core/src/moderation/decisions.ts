import { object } from 'yup';
import { MAX_REASON_LENGTH } from '../common/limits.ts';
import { createTextSchema } from '../common/schemas.ts';
import type { Member } from '../members/types.ts';

export const MODERATION_QUEUES = ['pro-requests', 'business-claims', 'reports', 'site-suggestions'] as const;
export type ModerationQueue = (typeof MODERATION_QUEUES)[number];

/** The queues, and the list of upheld reports, whose one decision is to restore the target. */
export type ModerationList = ModerationQueue | 'upheld-reports';

export const decisionInputSchema = object({ reason: createTextSchema(MAX_REASON_LENGTH).nullable() });

export interface Decision {
  isApproved: boolean;
  reason: string | null;
}

/** `id` and `state` are those of the decided item. */
export interface DecisionRecord extends Decision {
  id: string;
  state: string;
  queue: ModerationList;
  moderator: Member;
  decidedAt: string;
}
