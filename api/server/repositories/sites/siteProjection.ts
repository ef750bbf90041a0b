import sql from 'sql-template-tag';
import { buildJsonSubquery } from '../../lib/sqlFragments.ts';
import { buildMemberSubquery } from '../members.ts';
import { buildCoverSubquery, buildPhotoKeysSubquery } from '../photos.ts';

// Every fragment here refers to a row named `sites`. Aliases are camelCase because they also become JSON keys.

const SHORT_FIELD_COLUMNS = sql`sites.name, sites.type, sites.lat, sites.lng, sites.country_code AS "countryCode",
  sites.min_depth_m AS "minDepthM", sites.max_depth_m AS "maxDepthM", sites.level, sites.entry_type AS "entryType",
  sites.vessel_name AS "vesselName", sites.year_sunk AS "yearSunk", sites.length_m AS "lengthM"`;

/** The columns of a `SiteSummary`. */
export const SITE_SUMMARY_COLUMNS = sql`sites.id, ${SHORT_FIELD_COLUMNS}, sites.aliases, sites.attribution,
  sites.creator_id AS "creatorId", sites.merged_into_id AS "mergedIntoId",
  ${buildCoverSubquery('site', sql`sites.id`)} AS cover, ${buildMemberSubquery(sql`sites.creator_id`)} AS creator`;

export const SITE_SUMMARY_JSON = buildJsonSubquery(SITE_SUMMARY_COLUMNS);

/** A `SiteContent` JSON value. */
export const SITE_CONTENT_JSON = buildJsonSubquery(sql`${SHORT_FIELD_COLUMNS}, sites.description, sites.hazards,
  ${buildPhotoKeysSubquery('site', sql`sites.id`)} AS "photoKeys"`);
