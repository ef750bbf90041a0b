import sql, { type Sql } from 'sql-template-tag';
import { buildVisibilityCondition } from '../visibility.ts';

/** True when the dives row named `shared_dive` is the viewer's, with `otherUserId` as an accepted buddy. */
export function buildSharedDiveCondition(viewerId: string, otherUserId: Sql): Sql {
  return sql`shared_dive.deleted_at IS NULL AND shared_dive.id = ANY(ARRAY(
    SELECT buddy.dive_id FROM dive_buddies buddy
    WHERE buddy.owner_id = ${viewerId} AND buddy.user_id = ${otherUserId} AND buddy.state = 'accepted'))`;
}

/** A subquery that yields the number of dives together. It reads only the viewer's logbook. */
export function buildSharedDiveCountSubquery(viewerId: string, otherUserId: Sql): Sql {
  return sql`(SELECT count(*) FROM dives shared_dive WHERE ${buildSharedDiveCondition(viewerId, otherUserId)})`;
}

/** A subquery that yields the `DiveTotals` of the dives of `ownerId` that the viewer may see. */
export function buildDiveTotalsSubquery(viewerId: string, ownerId: Sql): Sql {
  return sql`(
    SELECT json_build_object('diveCount', count(*), 'bottomTimeMin', coalesce(sum(counted_dive.duration_min), 0),
      'maxDepthM', max(counted_dive.max_depth_m))
    FROM dives counted_dive
    WHERE counted_dive.owner_id = ${ownerId} AND counted_dive.deleted_at IS NULL
      AND ${buildVisibilityCondition(viewerId, 'counted_dive')})`;
}
