import { addHours } from 'date-fns/addHours';
import { array, boolean, number, object, string, type InferType } from 'yup';
import {
  MAX_LONG_TEXT_LENGTH,
  MAX_POSTGRES_INTEGER,
  MAX_REASON_LENGTH,
  MAX_UTC_OFFSET_HOURS,
} from '../common/limits.ts';
import {
  createRequiredTextSchema,
  createTextSchema,
  latitudeSchema,
  longitudeSchema,
  uuidListSchema,
  uuidSchema,
} from '../common/schemas.ts';
import { countryCodeSchema } from '../geo/countries.ts';
import { ENTRY_TYPES, SITE_LEVELS, SITE_TYPES, type SiteFieldName } from './types.ts';

export const MAX_SITE_NAME_LENGTH = 200;
const MAX_SITE_DEPTH_M = 330;
export const MAX_SITE_PHOTOS = 60;
export const MAX_SUGGESTED_PHOTOS = 10;
const MAX_VESSEL_LENGTH_M = 500;

export const siteDepthSchema = number().min(0).max(MAX_SITE_DEPTH_M);
export const siteRevisionSchema = number().integer().min(0).max(MAX_POSTGRES_INTEGER);
const commentSchema = createTextSchema(MAX_REASON_LENGTH).nullable();

const minDepthSchema = siteDepthSchema.test('site_depth_order', (minDepthM, { parent }) => {
  const { maxDepthM } = parent as { maxDepthM: unknown };
  return !(minDepthM != null && typeof maxDepthM === 'number' && minDepthM > maxDepthM);
});

/** The year in the time zone that reaches it first. */
function getLatestYear(): number {
  return addHours(Date.now(), MAX_UTC_OFFSET_HOURS).getUTCFullYear();
}

export const siteContentSchema = object({
  name: createRequiredTextSchema(MAX_SITE_NAME_LENGTH),
  type: string().oneOf(SITE_TYPES).required(),
  lat: latitudeSchema.required(),
  lng: longitudeSchema.required(),
  countryCode: countryCodeSchema.nullable(),
  minDepthM: minDepthSchema.nullable(),
  maxDepthM: siteDepthSchema.nullable(),
  level: string().oneOf(SITE_LEVELS).nullable(),
  entryType: string().oneOf(ENTRY_TYPES).nullable(),
  description: createTextSchema(MAX_LONG_TEXT_LENGTH).nullable(),
  hazards: createTextSchema(MAX_LONG_TEXT_LENGTH).nullable(),
  vesselName: createTextSchema(MAX_SITE_NAME_LENGTH).nullable(),
  yearSunk: number()
    .integer()
    .min(1)
    .nullable()
    .test('site_year_in_future', (year) => year == null || year <= getLatestYear()),
  lengthM: number().min(1).max(MAX_VESSEL_LENGTH_M).nullable(),
  photoKeys: uuidListSchema.max(MAX_SITE_PHOTOS).nullable(),
});

export const SITE_FIELD_NAMES = Object.keys(siteContentSchema.fields) as SiteFieldName[];

const importedSiteInputSchema = siteContentSchema.shape({
  confirmDuplicate: boolean().nullable(),
  baseRevision: siteRevisionSchema.nullable(),
});

const memberSiteInputSchema = importedSiteInputSchema.shape({
  countryCode: countryCodeSchema.required(),
  minDepthM: minDepthSchema.required(),
  maxDepthM: siteDepthSchema.required(),
  level: string().oneOf(SITE_LEVELS).required(),
});

export type SiteInput = InferType<typeof importedSiteInputSchema>;

/** Country, depths and level are required unless the site is imported. */
export function getSiteInputSchema(isImported: boolean): typeof importedSiteInputSchema | typeof memberSiteInputSchema {
  return isImported ? importedSiteInputSchema : memberSiteInputSchema;
}

export const suggestionInputSchema = object({
  fieldChanges: siteContentSchema
    .shape({ photoKeys: uuidListSchema.max(MAX_SUGGESTED_PHOTOS).nullable() })
    .partial()
    .exact()
    .default(undefined)
    .required(),
  comment: commentSchema,
});
export type SuggestionInput = InferType<typeof suggestionInputSchema>;

export const suggestionRejectionSchema = object({ comment: commentSchema });

/** Without `fieldNames`, every suggested field is accepted. */
export const suggestionAcceptanceSchema = suggestionRejectionSchema.shape({
  fieldNames: array(string().oneOf(SITE_FIELD_NAMES).required()).min(1).max(SITE_FIELD_NAMES.length).nullable(),
});
export type SuggestionDecisionInput = InferType<typeof suggestionAcceptanceSchema>;

export const siteRevertSchema = object({
  revision: siteRevisionSchema.required(),
  baseRevision: siteRevisionSchema.nullable(),
});
export type SiteRevertInput = InferType<typeof siteRevertSchema>;

export const siteMergeSchema = object({ targetId: uuidSchema.required() });
