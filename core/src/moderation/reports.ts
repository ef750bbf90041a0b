import { object, string, type InferType } from 'yup';
import { createRequiredTextSchema, uuidSchema } from '../common/schemas.ts';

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

export const MAX_REASON_LENGTH = 1000;

export const reportInputSchema = object({
  targetType: string().oneOf(REPORT_TARGET_TYPES).required(),
  targetId: uuidSchema.required(),
  reason: createRequiredTextSchema(MAX_REASON_LENGTH),
});

export type ReportInput = InferType<typeof reportInputSchema>;
export type ReportTarget = Pick<ReportInput, 'targetType' | 'targetId'>;
