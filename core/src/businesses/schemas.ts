import { object, string, type InferType } from 'yup';
import { MAX_REASON_LENGTH } from '../common/limits.ts';
import { pageQuerySchema } from '../common/paging.ts';
import {
  createRequiredTextSchema,
  createTextSchema,
  latitudeSchema,
  longitudeSchema,
  searchTextSchema,
  uuidListSchema,
  uuidSchema,
} from '../common/schemas.ts';
import { originQueryFields, viewportQuerySchema } from '../geo/clusters.ts';
import { countryCodeSchema } from '../geo/countries.ts';
import { getPhoneUrl, getWebsiteUrl } from './contact.ts';
import { BUSINESS_TYPES } from './types.ts';

export const MAX_LINKED_SITES = 50;
const MAX_NAME_LENGTH = 120;
const MAX_PHONE_LENGTH = 40;
const MAX_WEBSITE_LENGTH = 500;
const MAX_HOURS_LENGTH = 1000;

const businessTypeSchema = string().oneOf(BUSINESS_TYPES);

export const businessInputSchema = object({
  name: createRequiredTextSchema(MAX_NAME_LENGTH),
  type: businessTypeSchema.required(),
  lat: latitudeSchema.required(),
  lng: longitudeSchema.required(),
  countryCode: countryCodeSchema.required(),
  phone: createTextSchema(MAX_PHONE_LENGTH)
    .nullable()
    .test('business_phone', (phone, { parent: { countryCode } }) => {
      return !phone?.trim() || getPhoneUrl(phone, typeof countryCode === 'string' ? countryCode : '') !== null;
    }),
  website: createTextSchema(MAX_WEBSITE_LENGTH)
    .nullable()
    .test('business_website', (website) => !website?.trim() || getWebsiteUrl(website) !== null),
  hours: createTextSchema(MAX_HOURS_LENGTH).nullable(),
  siteIds: uuidListSchema.max(MAX_LINKED_SITES).nullable(),
});

const businessFilterSchema = object({
  q: searchTextSchema,
  type: businessTypeSchema,
  countryCode: countryCodeSchema,
  siteId: uuidSchema,
  ownerId: uuidSchema,
});

export const businessListQuerySchema = pageQuerySchema
  .concat(businessFilterSchema)
  .shape({ ...originQueryFields, sort: string().oneOf(['name', 'distance']).default('name') });

export const businessClusterQuerySchema = viewportQuerySchema.concat(businessFilterSchema);

export const claimInputSchema = object({ note: createTextSchema(MAX_REASON_LENGTH).nullable() });

export type BusinessInput = InferType<typeof businessInputSchema>;
export type BusinessFilters = InferType<typeof businessFilterSchema>;
export type BusinessListQuery = InferType<typeof businessListQuerySchema>;
export type BusinessClusterQuery = InferType<typeof businessClusterQuerySchema>;
export type ClaimInput = InferType<typeof claimInputSchema>;
