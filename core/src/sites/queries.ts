import { number, object, string, type InferType } from 'yup';
import { pageQuerySchema } from '../common/paging.ts';
import { searchTextSchema, uuidSchema } from '../common/schemas.ts';
import { originQueryFields, viewportQuerySchema } from '../geo/clusters.ts';
import { EARTH_RADIUS_KM } from '../geo/coordinates.ts';
import { countryCodeSchema } from '../geo/countries.ts';
import { siteDepthSchema } from './schemas.ts';
import { SITE_TYPES } from './types.ts';

const siteFilterSchema = object({
  q: searchTextSchema,
  type: string().oneOf(SITE_TYPES),
  maxDepthM: siteDepthSchema,
  countryCode: countryCodeSchema.uppercase(),
  creatorId: uuidSchema,
  excludedId: uuidSchema,
});
export type SiteFilters = InferType<typeof siteFilterSchema>;

export const siteListQuerySchema = pageQuerySchema.concat(siteFilterSchema).shape({
  ...originQueryFields,
  radiusKm: number()
    .min(0)
    .max(Math.ceil(Math.PI * EARTH_RADIUS_KM)),
  sort: string().oneOf(['name', 'distance']).default('name'),
});
export type SiteListQuery = InferType<typeof siteListQuerySchema>;

export const siteClusterQuerySchema = viewportQuerySchema.concat(siteFilterSchema);
export type SiteClusterQuery = InferType<typeof siteClusterQuerySchema>;
