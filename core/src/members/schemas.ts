import { boolean, number, object, type InferType } from 'yup';
import { MAX_PAGE_SIZE } from '../common/limits.ts';
import { pageQuerySchema } from '../common/paging.ts';
import {
  createRequiredTextSchema,
  createTextSchema,
  createTextTransform,
  searchTextSchema,
  uuidListSchema,
  uuidSchema,
} from '../common/schemas.ts';
import { collapseWhitespace } from '../common/text.ts';
import { countryCodeSchema } from '../geo/countries.ts';

const MAX_NAME_LENGTH = 60;
const MAX_PRIOR_DIVE_COUNT = 100_000;

const VISIBLE_CHARACTER_PATTERN = /[^\s\p{Cc}\p{Cf}]/u;

const nameSchema = createRequiredTextSchema(MAX_NAME_LENGTH)
  .test('required', (value) => value == null || VISIBLE_CHARACTER_PATTERN.test(value))
  .transform(createTextTransform(collapseWhitespace));

/** A complete profile, as Profile setup and the profile editor save it. */
export const profileInputSchema = object({
  displayName: nameSchema,
  avatarKey: uuidSchema.nullable(),
  countryCode: countryCodeSchema.required(),
  certLevel: nameSchema,
  agency: createTextSchema(MAX_NAME_LENGTH)
    .nullable()
    .transform(createTextTransform((text) => collapseWhitespace(text) || null)),
  priorDiveCount: number().integer().min(0).max(MAX_PRIOR_DIVE_COUNT),
});

/** The body of PATCH /me. An omitted field keeps its value. */
export const accountUpdateSchema = profileInputSchema.partial().shape({ reviewsEnabled: boolean() });

export const memberSearchQuerySchema = pageQuerySchema.shape({ q: searchTextSchema });

export const memberSummariesQuerySchema = object({
  ids: uuidListSchema
    .transform((value: unknown) => (typeof value === 'string' ? value.split(',', MAX_PAGE_SIZE + 1) : value))
    .max(MAX_PAGE_SIZE)
    .required(),
});

export type AccountUpdate = InferType<typeof accountUpdateSchema>;
export type MemberSearchQuery = InferType<typeof memberSearchQuerySchema>;
