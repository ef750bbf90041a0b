import sql from 'sql-template-tag';
import type { Queryable } from '../../lib/database.ts';
import { buildSurvivingIdSubquery } from '../sites/sites.ts';

interface SiteRow {
  id: string;
  name: string;
  mergedIntoId: string | null;
}

export interface LockedReferences {
  site: Pick<SiteRow, 'id' | 'name'> | null;
  speciesIds: string[];
}

/** The site that `siteId` redirects to, locked against a merge, rename or deletion until the transaction ends. */
export async function lockSurvivingSite(transaction: Queryable, siteId: string): Promise<SiteRow | undefined> {
  const site = await transaction.queryOptionalRow<SiteRow>(
    sql`SELECT id, name, merged_into_id FROM sites WHERE id = ${buildSurvivingIdSubquery(siteId)} FOR SHARE`,
  );
  // Set only when a merge committed while the statement waited for the lock.
  return site?.mergedIntoId ? lockSurvivingSite(transaction, site.mergedIntoId) : site;
}

/** The site and species of the dive `diveId` that are not merged, locked as in lockSurvivingSite. */
export function lockDiveReferences(transaction: Queryable, diveId: string): Promise<LockedReferences | undefined> {
  return transaction.queryOptionalRow(sql`
    SELECT
      (SELECT json_build_object('id', id, 'name', name) FROM sites
        WHERE id = dives.site_id AND merged_into_id IS NULL FOR SHARE) AS site,
      ARRAY(SELECT id FROM species WHERE id = ANY(dives.species_ids) AND merged_into_id IS NULL FOR SHARE) AS species_ids
    FROM dives WHERE id = ${diveId}`);
}

/** The sorted, distinct ids of the cards that `speciesIds` redirect to. Unknown ids are dropped. */
export async function lockSurvivingSpecies(transaction: Queryable, speciesIds: string[]): Promise<string[]> {
  if (speciesIds.length === 0) return [];
  const rows = await transaction.queryRows<{ id: string }>(
    sql`SELECT coalesce(merged_into_id, id) AS id FROM species WHERE id = ANY(${speciesIds}::uuid[]) FOR SHARE`,
  );
  return [...new Set(rows.map((row) => row.id))].sort();
}
