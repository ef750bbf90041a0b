import sql from 'sql-template-tag';
import type { Queryable } from '../../lib/database.ts';
import { buildSurvivingIdSubquery } from '../sites/sites.ts';

export interface SiteRow {
  id: string;
  name: string;
  mergedIntoId: string | null;
}

/** The site that `siteId` redirects to, locked against a merge, rename or deletion until the transaction ends. */
export async function lockSurvivingSite(transaction: Queryable, siteId: string): Promise<SiteRow | undefined> {
  const site = await transaction.queryOptionalRow<SiteRow>(
    sql`SELECT id, name, merged_into_id FROM sites WHERE id = ${buildSurvivingIdSubquery(siteId)} FOR SHARE`,
  );
  // Set only when a merge committed while the statement waited for the lock.
  return site?.mergedIntoId ? lockSurvivingSite(transaction, site.mergedIntoId) : site;
}

/** The site of the dive `diveId`, locked as in lockSurvivingSite. */
export function lockDiveSite(transaction: Queryable, diveId: string): Promise<SiteRow | undefined> {
  return transaction.queryOptionalRow(sql`
    SELECT id, name, merged_into_id FROM sites WHERE id = (SELECT site_id FROM dives WHERE id = ${diveId}) FOR SHARE`);
}

/** The sorted, distinct ids of the cards that `speciesIds` redirect to. Unknown ids are dropped. */
export async function lockSurvivingSpecies(transaction: Queryable, speciesIds: string[]): Promise<string[]> {
  if (speciesIds.length === 0) return [];
  const rows = await transaction.queryRows<{ id: string }>(
    sql`SELECT coalesce(merged_into_id, id) AS id FROM species WHERE id = ANY(${speciesIds}::uuid[]) FOR SHARE`,
  );
  return [...new Set(rows.map((row) => row.id))].sort();
}
