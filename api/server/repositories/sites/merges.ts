import type { SiteMergeSide } from '@shotline/core/sites/types';
import sql from 'sql-template-tag';
import type { Queryable, Transaction } from '../../lib/database.ts';
import { PUBLIC_DIVE_CONDITION } from './conditions.ts';

/** Redirects `sourceId` and its earlier redirects to `targetId`, and moves its centre links and suggestions. */
export async function redirectSite(transaction: Transaction, sourceId: string, targetId: string): Promise<void> {
  await transaction.execute(sql`
    WITH removed_links AS (DELETE FROM business_sites WHERE site_id = ${sourceId} RETURNING business_id),
    added_links AS (
      INSERT INTO business_sites (business_id, site_id) SELECT business_id, ${targetId} FROM removed_links
      ON CONFLICT DO NOTHING),
    moved_suggestions AS (UPDATE site_suggestions SET site_id = ${targetId} WHERE site_id = ${sourceId})
    UPDATE sites SET merged_into_id = ${targetId} WHERE id = ${sourceId} OR merged_into_id = ${sourceId}`);
}

export async function updateAliases(transaction: Transaction, siteId: string, aliases: string[]): Promise<void> {
  await transaction.execute(sql`UPDATE sites SET aliases = ${aliases} WHERE id = ${siteId}`);
}

export function countSiteReferences(database: Queryable, siteId: string): Promise<Omit<SiteMergeSide, 'site'>> {
  return database.queryRow(sql`
    SELECT (SELECT count(*) FROM dives WHERE site_id = ${siteId} AND ${PUBLIC_DIVE_CONDITION}) AS public_dive_count,
      (SELECT count(*) FROM business_sites WHERE site_id = ${siteId}) AS centre_count`);
}
