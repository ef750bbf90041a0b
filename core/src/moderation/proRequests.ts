import { object, string, type InferType } from 'yup';
import { createRequiredTextSchema, uuidSchema } from '../common/schemas.ts';
import type { Photo } from '../media/photos.ts';
import { PRO_ROLES, type Member, type ProRole } from '../members/types.ts';

const MAX_CERT_NUMBER_LENGTH = 60;

export const proRequestInputSchema = object({
  role: string().oneOf(PRO_ROLES).required(),
  certNumber: createRequiredTextSchema(MAX_CERT_NUMBER_LENGTH),
  certPhotoKey: uuidSchema.required(),
});

export type ProRequestInput = InferType<typeof proRequestInputSchema>;

export interface ProRequest {
  id: string;
  userId: string;
  user: Member;
  /** The applicant's training agency, from their profile. */
  agency: string | null;
  role: ProRole;
  certNumber: string;
  certPhotoKey: string;
  /** The certificate photo, with its dimensions. */
  photos: Photo[];
  state: 'pending' | 'approved' | 'rejected';
  /** The moderator's explanation. */
  reason: string | null;
  createdAt: string;
}
