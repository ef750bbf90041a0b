import sql, { type Sql } from 'sql-template-tag';
import type { Queryable } from '../../lib/database.ts';
import { buildHiddenAssignment } from '../../lib/sqlFragments.ts';
import { buildTagPairCondition } from './buddyTags.ts';
import { reviseDives } from './logbooks.ts';

// Changes that the server makes to dives. Each function returns the members to notify, as reviseDives does.

/** The dives that the buddy_tags rows meeting `tagCondition` are on, and those that they were accepted as. */
function buildTagDiveIds(tagCondition: Sql): Sql {
  return sql`SELECT unnest(ARRAY[dive_id, accepted_dive_id]) FROM buddy_tags WHERE ${tagCondition}`;
}

/** Revises a dive that has tags, and the copies and linked dives that show its buddies and facts. */
export function reviseTaggedDive(transaction: Queryable, diveId: string): Promise<string[]> {
  return reviseDives(transaction, buildTagDiveIds(sql`dive_id = ${diveId}`));
}

export function revisePairDives(transaction: Queryable, userIds: [string, string]): Promise<string[]> {
  return reviseDives(transaction, buildTagDiveIds(buildTagPairCondition(userIds)));
}

/** Revises the dives that show `userId` to another member: as a buddy, a tagger or a photographer. */
export function reviseDivesShowingMember(transaction: Queryable, userId: string): Promise<string[]> {
  return reviseDives(
    transaction,
    sql`SELECT dive_id FROM dive_buddies WHERE user_id = ${userId}
      UNION SELECT dive_id FROM buddy_tags WHERE tagger_id = ${userId} AND state = 'pending'
      UNION SELECT dives.id FROM media JOIN photos USING (storage_key) JOIN dives ON dives.id = photos.parent_id
      WHERE media.owner_id = ${userId} AND photos.parent_type IN ('dive', 'dive_conflict') AND dives.owner_id <> ${userId}`,
  );
}

/** A member who has a live dive in both groups keeps both: the one in `fromGroupId` gets a group of its own. */
export function moveGroupDives(transaction: Queryable, fromGroupId: string, toGroupId: string): Promise<string[]> {
  return reviseDives(
    transaction,
    sql`SELECT id FROM dives WHERE group_id = ${fromGroupId} AND deleted_at IS NULL`,
    sql`group_id = CASE WHEN EXISTS (
        SELECT FROM dives other_dive
        WHERE other_dive.group_id = ${toGroupId} AND other_dive.owner_id = dives.owner_id AND other_dive.deleted_at IS NULL)
      THEN gen_random_uuid() ELSE ${toGroupId} END`,
  );
}

/** Sets `site_name` to the name of `toSiteId`. With a null `toSiteId` the dives keep the name as typed text. */
export function updateDiveSites(
  transaction: Queryable,
  fromSiteId: string,
  toSiteId: string | null,
): Promise<string[]> {
  // The CASE skips a dive that its owner moved to another site while this statement waited for the logbook.
  return reviseDives(
    transaction,
    sql`SELECT id FROM dives WHERE site_id = ${fromSiteId}`,
    sql`site_id = CASE WHEN site_id = ${fromSiteId} THEN ${toSiteId}::uuid ELSE site_id END,
      site_name = coalesce((SELECT name FROM sites WHERE sites.id = ${toSiteId} AND dives.site_id = ${fromSiteId}), site_name)`,
  );
}

export function updateSightedSpecies(
  transaction: Queryable,
  fromSpeciesId: string,
  toSpeciesId: string,
): Promise<string[]> {
  return reviseDives(
    transaction,
    sql`SELECT id FROM dives WHERE species_ids <> '{}' AND species_ids @> ${[fromSpeciesId]}::uuid[]`,
    sql`species_ids = ARRAY(SELECT DISTINCT unnest(array_replace(species_ids, ${fromSpeciesId}, ${toSpeciesId})) ORDER BY 1)`,
  );
}

export async function removeMemberDivePhotos(transaction: Queryable, userId: string): Promise<string[]> {
  const userIds = await reviseDivesShowingMember(transaction, userId);
  await transaction.execute(sql`
    DELETE FROM photos USING media
    WHERE media.storage_key = photos.storage_key AND media.owner_id = ${userId}
      AND photos.parent_type IN ('dive', 'dive_conflict')`);
  return userIds;
}

export function updateDiveHidden(transaction: Queryable, diveId: string, isHidden: boolean): Promise<string[]> {
  return reviseDives(transaction, sql`SELECT ${diveId}::uuid`, buildHiddenAssignment(isHidden));
}
