import type { Site, SiteFields } from '@shotline/core/sites/types';
import sql, { type Sql } from 'sql-template-tag';
import { createNotFoundError } from '../../lib/apiError.ts';
import type { Viewer } from '../../lib/context.ts';
import type { Queryable, Transaction } from '../../lib/database.ts';
import { buildMemberJson, buildMemberSubquery } from '../members.ts';
import { buildPhotosSubquery } from '../photos.ts';
import { SITE_SUMMARY_COLUMNS } from './siteProjection.ts';
import { buildSuggestionAccessCondition } from './suggestions.ts';

export interface NewSite extends SiteFields {
  id: string;
  aliases: string[];
  creatorId: string | null;
  attribution: string | null;
}

const FIELD_COLUMNS = sql`name, type, lat, lng, country_code, min_depth_m, max_depth_m, level, entry_type,
  description, hazards, vessel_name, year_sunk, length_m`;

/** The values for FIELD_COLUMNS, from a `SiteFields` JSON value named `input`. */
const FIELD_VALUES = sql`input->>'name', input->>'type', (input->>'lat')::float8, (input->>'lng')::float8,
  input->>'countryCode', (input->>'minDepthM')::numeric, (input->>'maxDepthM')::numeric, input->>'level',
  input->>'entryType', input->>'description', input->>'hazards', input->>'vesselName', (input->>'yearSunk')::integer,
  (input->>'lengthM')::numeric`;

/** The id of the site that `siteId` redirects to, or `siteId` itself. */
export function buildSurvivingIdSubquery(siteId: string): Sql {
  return sql`(SELECT coalesce(merged_into_id, id) FROM sites WHERE id = ${siteId})`;
}

/** Follows a redirect. Throws 404 for an unknown `siteId`. */
export async function getSurvivingSiteId(database: Queryable, siteId: string): Promise<string> {
  const { id } = await database.queryRow<{ id: string | null }>(sql`SELECT ${buildSurvivingIdSubquery(siteId)} AS id`);
  if (id === null) throw createNotFoundError('Site', siteId);
  return id;
}

/** Follows a redirect. Throws 404 for an unknown `siteId`. */
export async function getSite(database: Queryable, viewer: Viewer, siteId: string): Promise<Site> {
  const photographerField = sql`'photographer', ${buildMemberSubquery(sql`media.owner_id`)}`;
  const site = await database.queryOptionalRow<Site>(sql`
    SELECT ${SITE_SUMMARY_COLUMNS}, description, hazards, revision, created_at,
      ${buildPhotosSubquery('site', sql`sites.id`, { extraFields: photographerField })} AS photos,
      (SELECT coalesce(json_agg(${buildMemberJson('users')} ORDER BY site_contributors.created_at, users.id), '[]')
        FROM site_contributors JOIN users ON users.id = user_id WHERE site_id = sites.id) AS contributors,
      (SELECT count(*) FROM site_suggestions
        WHERE site_id = sites.id AND state = 'pending' AND ${buildSuggestionAccessCondition(viewer)}) AS pending_suggestion_count
    FROM sites WHERE id = ${buildSurvivingIdSubquery(siteId)}`);
  if (!site) throw createNotFoundError('Site', siteId);
  return site;
}

export async function isImportedSite(database: Queryable, siteId: string): Promise<boolean> {
  return (await database.execute(sql`SELECT FROM sites WHERE id = ${siteId} AND attribution IS NOT NULL`)) > 0;
}

/** Locks sites rows in id order until the transaction ends. Returns the locked row count. */
export function lockSites(transaction: Transaction, siteIds: string[]): Promise<number> {
  return transaction.execute(sql`SELECT FROM sites WHERE id = ANY(${siteIds}::uuid[]) ORDER BY id FOR UPDATE`);
}

/** Serializes site creation until the transaction ends, so that concurrent duplicates see each other. */
export async function lockSiteCreation(transaction: Transaction): Promise<void> {
  await transaction.execute(sql`SELECT pg_advisory_xact_lock(hashtext('site_creation'))`);
}

export async function insertSites(transaction: Transaction, sites: NewSite[]): Promise<void> {
  await transaction.execute(sql`
    INSERT INTO sites (id, aliases, creator_id, attribution, ${FIELD_COLUMNS})
    SELECT (input->>'id')::uuid, ARRAY(SELECT jsonb_array_elements_text(input->'aliases')), (input->>'creatorId')::uuid,
      input->>'attribution', ${FIELD_VALUES}
    FROM jsonb_array_elements(${JSON.stringify(sites)}) AS input`);
}

/** Also increments the site's revision. */
export async function updateSiteFields(transaction: Transaction, siteId: string, fields: SiteFields): Promise<void> {
  await transaction.execute(sql`
    UPDATE sites SET (${FIELD_COLUMNS}) = (${FIELD_VALUES}), revision = revision + 1
    FROM CAST(${JSON.stringify(fields)} AS jsonb) AS input WHERE id = ${siteId}`);
}

/** Skips the site's creator. */
export async function addContributors(transaction: Transaction, siteId: string, userIds: string[]): Promise<void> {
  await transaction.execute(sql`
    INSERT INTO site_contributors (site_id, user_id)
    SELECT sites.id, users.id FROM sites, users
    WHERE sites.id = ${siteId} AND users.id = ANY(${userIds}::uuid[]) AND users.id IS DISTINCT FROM sites.creator_id
    FOR KEY SHARE OF users
    ON CONFLICT DO NOTHING`);
}

/** True when a member other than the site's creator has a dive at the site, whatever its visibility. */
export async function hasOtherMembersDives(database: Queryable, siteId: string): Promise<boolean> {
  const row = await database.queryOptionalRow(sql`
    SELECT FROM dives JOIN sites ON sites.id = dives.site_id
    WHERE dives.site_id = ${siteId} AND dives.deleted_at IS NULL AND dives.owner_id IS DISTINCT FROM sites.creator_id
    LIMIT 1`);
  return row !== undefined;
}

export async function deleteSiteRow(transaction: Transaction, siteId: string): Promise<void> {
  await transaction.execute(sql`DELETE FROM sites WHERE id = ${siteId}`);
}
