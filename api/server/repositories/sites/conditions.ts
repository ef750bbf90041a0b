import type { SiteConditions } from '@shotline/core/sites/types';
import sql from 'sql-template-tag';
import type { Queryable } from '../../lib/database.ts';

/** Bounds the work for a very popular site. */
const MAX_SAMPLED_DIVES = 5000;
const MAX_SPECIES_COUNT = 12;

export const PUBLIC_DIVE_CONDITION = sql`dives.visibility = 'public' AND dives.deleted_at IS NULL AND dives.hidden_at IS NULL`;

/** Medians over the site's most recent public dives, so that one mistyped value has little effect. */
export function getSiteConditions(database: Queryable, siteId: string): Promise<SiteConditions> {
  return database.queryRow(sql`
    WITH public_dives AS (
      SELECT species_ids, water_temp_c, visibility_m, extract(month FROM start_at + make_interval(mins => utc_offset_min)) AS month
      FROM dives WHERE site_id = ${siteId} AND ${PUBLIC_DIVE_CONDITION}
      ORDER BY start_at DESC LIMIT ${MAX_SAMPLED_DIVES}),
    temperatures AS (
      SELECT month, count(*) AS "diveCount",
        round(percentile_cont(0.5) WITHIN GROUP (ORDER BY water_temp_c)::numeric, 1) AS "waterTempC"
      FROM public_dives WHERE water_temp_c IS NOT NULL GROUP BY month ORDER BY month),
    sightings AS (
      SELECT species.id, species.common_name AS "commonName", count(*) AS "diveCount"
      FROM public_dives, unnest(species_ids) species_id JOIN species ON species.id = species_id
      GROUP BY species.id ORDER BY count(*) DESC, species.common_name LIMIT ${MAX_SPECIES_COUNT})
    SELECT (SELECT coalesce(json_agg(temperatures), '[]') FROM temperatures) AS temperatures,
      (SELECT round(percentile_cont(0.5) WITHIN GROUP (ORDER BY visibility_m)::numeric, 1) FROM public_dives) AS visibility_m,
      (SELECT coalesce(json_agg(sightings), '[]') FROM sightings) AS species`);
}
