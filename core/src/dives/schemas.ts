import { array, boolean, number, object, string, type InferType, type NumberSchema } from 'yup';
import { MAX_LONG_TEXT_LENGTH } from '../common/limits.ts';
import { pageQuerySchema } from '../common/paging.ts';
import {
  createRequiredTextSchema,
  createTextSchema,
  timestampSchema,
  uuidListSchema,
  uuidSchema,
} from '../common/schemas.ts';
import { VISIBILITIES } from '../common/visibility.ts';
import {
  DIVE_RANGES,
  MAX_BUDDY_NAME_LENGTH,
  MAX_CHANGES_PAGE_SIZE,
  MAX_DIVE_BUDDIES,
  MAX_DIVE_PHOTOS,
  MAX_DIVE_SITE_NAME_LENGTH,
  MAX_DIVE_SPECIES,
  MAX_SUIT_LENGTH,
  MAX_SUPERSEDED_MUTATIONS,
  O2_RANGES,
} from './limits.ts';
import { GASES, type DiveFields } from './types.ts';

const MAX_MUTATION_ID_LENGTH = 64;

function createRangeSchema(fieldName: keyof typeof DIVE_RANGES): NumberSchema {
  const { min, max } = DIVE_RANGES[fieldName];
  return number().min(min).max(max);
}

/** A UTC offset can move a timestamp out of the years that timestampSchema, and so a cursor, accepts. */
const instantSchema = timestampSchema.test('invalid', (value) => {
  const utcYear = new Date(value ?? 0).getUTCFullYear();
  return utcYear >= 1900 && utcYear <= 2999;
});

const mutationIdSchema = createTextSchema(MAX_MUTATION_ID_LENGTH);

/** The shared facts and photos, which a copy takes from its source. */
export const sourceFactsSchema = object({
  startAt: instantSchema.required(),
  utcOffsetMin: createRangeSchema('utcOffsetMin').integer().required(),
  siteId: uuidSchema.nullable(),
  siteName: createTextSchema(MAX_DIVE_SITE_NAME_LENGTH).nullable(),
  maxDepthM: createRangeSchema('maxDepthM').required(),
  durationMin: createRangeSchema('durationMin').integer().required(),
  waterTempC: createRangeSchema('waterTempC').nullable(),
  visibilityM: createRangeSchema('visibilityM').nullable(),
  gas: string().oneOf(GASES).required(),
  o2Pct: createRangeSchema('o2Pct').integer().nullable(),
  tankL: createRangeSchema('tankL').nullable(),
  speciesIds: uuidListSchema.max(MAX_DIVE_SPECIES).nullable(),
  photoKeys: uuidListSchema.max(MAX_DIVE_PHOTOS).nullable(),
});

/** The editable fields without the rules that relate two of them. */
const independentFieldsSchema = sourceFactsSchema.shape({
  startBar: createRangeSchema('startBar').nullable(),
  endBar: createRangeSchema('endBar').nullable(),
  weightKg: createRangeSchema('weightKg').nullable(),
  suit: createTextSchema(MAX_SUIT_LENGTH).nullable(),
  notes: createTextSchema(MAX_LONG_TEXT_LENGTH).nullable(),
  visibility: string().oneOf(VISIBILITIES).required(),
  sharedToFeed: boolean().nullable(),
  buddyNames: array(createRequiredTextSchema(MAX_BUDDY_NAME_LENGTH)).max(MAX_DIVE_BUDDIES).nullable(),
});

/** The editable fields. Adds the FieldError codes `o2_out_of_range` (with min and max) and `end_above_start`. */
export const diveFieldsSchema = independentFieldsSchema.shape({
  o2Pct: createRangeSchema('o2Pct')
    .integer()
    .nullable()
    .test('o2_out_of_range', (o2Pct, { parent, createError }) => {
      const { gas } = parent as DiveFields;
      if (gas !== 'nitrox' && gas !== 'trimix') return true;
      const { min, max } = O2_RANGES[gas];
      return (o2Pct != null && o2Pct >= min && o2Pct <= max) || createError({ params: { min, max } });
    }),
  endBar: createRangeSchema('endBar')
    .nullable()
    .test('end_above_start', (endBar, { parent }) => {
      const { startBar } = parent as DiveFields;
      return endBar == null || typeof startBar !== 'number' || !(endBar > startBar);
    }),
});

export const diveInputSchema = diveFieldsSchema.shape({
  updatedAt: instantSchema.required(),
  /** `updatedAt` of the version that was edited. */
  baseUpdatedAt: instantSchema.nullable(),
  /** `mutationId` of that version. It distinguishes two versions with equal `updatedAt`. */
  baseMutationId: mutationIdSchema.nullable(),
  mutationId: mutationIdSchema.nullable(),
  /** The device's unacknowledged earlier writes, which this write includes and so cannot conflict with. */
  supersededMutationIds: array(mutationIdSchema.required()).max(MAX_SUPERSEDED_MUTATIONS).nullable(),
  /** Marks a copy. When the caller already has a copy of that dive, an edit applies to it and a creation is ignored. */
  originDiveId: uuidSchema.nullable(),
});

export const diveDeletionSchema = object({ updatedAt: instantSchema, mutationId: mutationIdSchema });

export const conflictDismissalSchema = object({ versionId: mutationIdSchema.required() });

export const acceptInputSchema = object({
  copyId: uuidSchema.nullable().test('required', (copyId, { parent }) => (copyId ?? parent.existingDiveId) != null),
  existingDiveId: uuidSchema.nullable(),
  updatedAt: instantSchema.nullable(),
  includePersonalFields: boolean().nullable(),
  overrides: independentFieldsSchema.partial().exact().nullable().optional().default(undefined),
  /** The source's facts as the member saw them, when the accept was made offline. */
  sourceBaseline: sourceFactsSchema.exact().nullable().optional().default(undefined),
});

export const diveChangesQuerySchema = pageQuerySchema.shape({
  limit: number().integer().min(1).max(MAX_CHANGES_PAGE_SIZE).default(MAX_CHANGES_PAGE_SIZE),
});

export type SourceFactsInput = InferType<typeof sourceFactsSchema>;
export type DiveFieldsInput = InferType<typeof diveFieldsSchema>;
export type DiveInput = InferType<typeof diveInputSchema>;
export type DiveDeletion = InferType<typeof diveDeletionSchema>;
export type AcceptInput = InferType<typeof acceptInputSchema>;
export type DiveChangesQuery = InferType<typeof diveChangesQuerySchema>;
