import sql from 'sql-template-tag';
import { buildJsonSubquery } from '../../lib/sqlFragments.ts';

/** The columns of a `BusinessSummary` for the row named `businesses`. Aliases are camelCase because they also become JSON keys. */
export const BUSINESS_SUMMARY_COLUMNS = sql`businesses.id, businesses.name, businesses.type, businesses.lat, businesses.lng,
  businesses.country_code AS "countryCode", businesses.phone, businesses.website, businesses.owner_id AS "ownerId",
  businesses.verified, businesses.rating_avg AS "ratingAvg", businesses.rating_count AS "ratingCount"`;

export const BUSINESS_SUMMARY_JSON = buildJsonSubquery(BUSINESS_SUMMARY_COLUMNS);
