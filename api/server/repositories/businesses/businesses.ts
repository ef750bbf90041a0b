import type { BusinessInput } from '@shotline/core/businesses/schemas';
import type { Business } from '@shotline/core/businesses/types';
import sql, { type Sql } from 'sql-template-tag';
import type { Viewer } from '../../lib/context.ts';
import type { Queryable } from '../../lib/database.ts';
import { buildMemberSubquery } from '../members.ts';
import { SITE_SUMMARY_JSON } from '../sites/siteProjection.ts';
import { BUSINESS_SUMMARY_COLUMNS } from './businessProjection.ts';

function buildEditCondition(viewer: Viewer): Sql {
  return sql`(${viewer.role === 'moderator'}::boolean
    OR coalesce(businesses.owner_id, businesses.creator_id) IS NOT DISTINCT FROM ${viewer.id})`;
}

export async function findBusiness(database: Queryable, viewer: Viewer, id: string): Promise<Business | undefined> {
  const row = await database.queryOptionalRow<Omit<Business, 'siteIds'>>(sql`
    SELECT ${BUSINESS_SUMMARY_COLUMNS}, hours, ${buildMemberSubquery(sql`businesses.owner_id`)} AS owner,
      ${buildEditCondition(viewer)} AS can_edit,
      (SELECT coalesce(json_agg(${SITE_SUMMARY_JSON} ORDER BY sites.name), '[]')
        FROM business_sites JOIN sites ON sites.id = site_id WHERE business_id = businesses.id) AS sites,
      (SELECT json_build_object('state', state, 'reason', reason) FROM business_claims
        WHERE business_id = businesses.id AND user_id = ${viewer.id} ORDER BY created_at DESC LIMIT 1) AS own_claim
    FROM businesses WHERE id = ${id}`);
  return row && { ...row, siteIds: row.sites.map((site) => site.id) };
}

/** Returns false, and writes nothing, when the business exists and `viewer` may not edit it. */
export async function upsertBusiness(
  database: Queryable,
  viewer: Viewer,
  id: string,
  input: BusinessInput,
): Promise<boolean> {
  const rowCount = await database.execute(sql`
    INSERT INTO businesses (id, creator_id, name, type, lat, lng, country_code, phone, website, hours)
    VALUES (${id}, ${viewer.id}, ${input.name}, ${input.type}, ${input.lat}, ${input.lng}, ${input.countryCode},
      ${input.phone}, ${input.website}, ${input.hours})
    ON CONFLICT (id) DO UPDATE SET
      name = excluded.name, type = excluded.type, lat = excluded.lat, lng = excluded.lng,
      country_code = excluded.country_code, phone = excluded.phone, website = excluded.website, hours = excluded.hours
    WHERE ${buildEditCondition(viewer)}`);
  return rowCount > 0;
}

/** The surviving site's id for each of `siteIds` that exists. The lock excludes a concurrent merge or deletion. */
export async function lockLinkedSites(transaction: Queryable, siteIds: string[]): Promise<string[]> {
  if (siteIds.length === 0) return [];
  const rows = await transaction.queryRows<{ siteId: string }>(sql`
    SELECT coalesce(merged_into_id, id) AS site_id FROM sites WHERE id = ANY(${siteIds}::uuid[]) ORDER BY id FOR SHARE`);
  return rows.map((row) => row.siteId);
}

export async function replaceLinkedSites(database: Queryable, id: string, siteIds: string[]): Promise<void> {
  await database.execute(sql`
    WITH removed AS (DELETE FROM business_sites WHERE business_id = ${id} AND site_id <> ALL(${siteIds}::uuid[]))
    INSERT INTO business_sites (business_id, site_id) SELECT ${id}, unnest(${siteIds}::uuid[]) ON CONFLICT DO NOTHING`);
}

export function lockBusiness(transaction: Queryable, id: string): Promise<{ ownerId: string | null } | undefined> {
  return transaction.queryOptionalRow(sql`SELECT owner_id FROM businesses WHERE id = ${id} FOR NO KEY UPDATE`);
}

export async function setBusinessOwner(database: Queryable, id: string, ownerId: string): Promise<void> {
  await database.execute(sql`UPDATE businesses SET owner_id = ${ownerId} WHERE id = ${id}`);
}
