import { boolean, number, object, type InferType } from 'yup';
import { pageQuerySchema } from '../common/paging.ts';
import { createRequiredTextSchema, createTextSchema, searchTextSchema, uuidSchema } from '../common/schemas.ts';
import { countryCodeSchema } from '../geo/countries.ts';

const MAX_NAME_LENGTH = 60;
const MAX_PRIOR_DIVE_COUNT = 100_000;

const VISIBLE_CHARACTER_PATTERN = /[^\s\p{Cc}\p{Cf}]/u;

/** Collapses whitespace, line breaks included, so that a name stays on one line. */
function collapseWhitespace(value: unknown): unknown {
  return typeof value === 'string' ? value.replace(/\s+/g, ' ').trim() : value;
}

const nameSchema = createRequiredTextSchema(MAX_NAME_LENGTH)
  .test('required', (value) => value == null || VISIBLE_CHARACTER_PATTERN.test(value))
  .transform(collapseWhitespace);

/** A complete profile, as Profile setup and the profile editor save it. */
export const profileInputSchema = object({
  displayName: nameSchema,
  avatarKey: uuidSchema.nullable(),
  countryCode: countryCodeSchema.required(),
  certLevel: nameSchema,
  agency: createTextSchema(MAX_NAME_LENGTH)
    .nullable()
    .transform((value: unknown) => collapseWhitespace(value) || null),
  priorDiveCount: number().integer().min(0).max(MAX_PRIOR_DIVE_COUNT),
});

/** The body of PATCH /me. An omitted field keeps its value. */
export const accountUpdateSchema = profileInputSchema.partial().shape({ reviewsEnabled: boolean() });

export const memberSearchQuerySchema = pageQuerySchema.shape({ q: searchTextSchema });

export type AccountUpdate = InferType<typeof accountUpdateSchema>;
export type MemberSearchQuery = InferType<typeof memberSearchQuerySchema>;
