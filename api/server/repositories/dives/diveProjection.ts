import sql, { empty, raw, type Sql } from 'sql-template-tag';
import { buildJsonSubquery } from '../../lib/sqlFragments.ts';
import { buildMemberSubquery } from '../members.ts';
import { buildPhotosSubquery } from '../photos.ts';
import {
  buildDiveAccessCondition,
  buildNotBlockedCondition,
  buildTagAccessCondition,
  buildVisibilityCondition,
} from '../visibility.ts';

// A page selects these lists as columns, which PostgreSQL outputs three times faster than one JSON value.
// The names are in camelCase, so that buildJsonSubquery yields the same object.

/** The `SharedFacts` of the dives row `dive`. */
function buildSharedFactColumns(dive: Sql): Sql {
  return sql`
    format_timestamp(${dive}.start_at) AS "startAt", ${dive}.utc_offset_min AS "utcOffsetMin", ${dive}.site_id AS "siteId",
    ${dive}.site_name AS "siteName", ${dive}.max_depth_m AS "maxDepthM", ${dive}.duration_min AS "durationMin",
    ${dive}.water_temp_c AS "waterTempC", ${dive}.visibility_m AS "visibilityM", ${dive}.gas,
    ${dive}.o2_pct AS "o2Pct", ${dive}.tank_l AS "tankL", ${dive}.species_ids AS "speciesIds"`;
}

/** The editable fields that every viewer of `dive` sees. */
export function buildOpenColumns(dive: Sql): Sql {
  return sql`${buildSharedFactColumns(dive)},
    ${dive}.start_bar AS "startBar", ${dive}.end_bar AS "endBar", ${dive}.weight_kg AS "weightKg", ${dive}.suit,
    ${dive}.visibility, ${dive}.shared_at IS NOT NULL AS "sharedToFeed"`;
}

function buildRecordColumns(dive: Sql, ownerId = sql`${dive}.owner_id`): Sql {
  return sql`
    ${dive}.id, ${dive}.owner_id AS "ownerId", ${buildMemberSubquery(ownerId)} AS owner,
    ${dive}.group_id AS "groupId", format_timestamp(${dive}.shared_at) AS "sharedAt",
    format_timestamp(${dive}.updated_at) AS "updatedAt", NULL AS "deletedAt"`;
}

function buildDivePhotosSubquery(parentType: 'dive' | 'dive_conflict', dive: Sql, condition?: Sql): Sql {
  const photographer = sql`CASE WHEN media.owner_id <> ${dive}.owner_id THEN ${buildMemberSubquery(sql`media.owner_id`)} END`;
  const photos = buildPhotosSubquery(parentType, sql`${dive}.id`, {
    extraFields: sql`'photographer', ${photographer}`,
    condition,
  });
  return parentType === 'dive' ? sql`CASE WHEN ${dive}.has_photos THEN ${photos} ELSE '[]' END` : photos;
}

/** Checks the photographer's dive rather than the source, which can itself be a public copy of a private dive. */
function buildVisiblePhotoCondition(viewerId: string, dive: Sql): Sql {
  return sql`(${dive}.owner_id IN (media.owner_id, ${viewerId}) OR EXISTS (
    SELECT FROM photos original_photo JOIN dives original_dive ON original_dive.id = original_photo.parent_id
    WHERE original_photo.storage_key = media.storage_key AND original_photo.parent_type = 'dive'
      AND original_dive.owner_id = media.owner_id AND ${buildDiveAccessCondition(viewerId, 'original_dive')}))`;
}

/**
 * `DiveBuddy[]` from the dive_buddies rows, named `buddy`, that meet `condition`. min(state) prefers accepted.
 * Only a copy or a linked dive reads the inherited rows.
 * OFFSET 0 keeps the planner from copying `condition` into each branch of the view.
 */
function buildBuddiesSubquery(dive: Sql, condition: Sql): Sql {
  return sql`(
    SELECT coalesce(json_agg(json_build_object(
      'user', ${buildMemberSubquery(sql`buddies.user_id`)}, 'state', buddies.state, 'isInherited', buddies.is_inherited)
      ORDER BY buddies.created_at, buddies.user_id), '[]')
    FROM (
      SELECT buddy.user_id, min(buddy.state) AS state, min(buddy.created_at) AS created_at,
        coalesce(bool_and(buddy.is_inherited) FILTER (WHERE buddy.state <> 'removed'), FALSE) AS is_inherited
      FROM (
        SELECT * FROM dive_buddies
        WHERE dive_id = ${dive}.id AND (NOT is_inherited OR ${dive}.origin_dive_id IS NOT NULL OR ${dive}.is_linked)
        OFFSET 0) buddy
      WHERE ${condition} GROUP BY buddy.user_id) buddies)`;
}

function buildSourceAccessCondition(viewerId: string, sourceDiveId: Sql): Sql {
  return sql`(SELECT ${buildDiveAccessCondition(viewerId, 'source_dive')} FROM dives source_dive WHERE source_dive.id = ${sourceDiveId})`;
}

/** Others see accepted tags and their own pending tag, and inherited buddies only with access to the source. */
function buildVisibleBuddyCondition(viewerId: string): Sql {
  return sql`(buddy.owner_id = ${viewerId} OR (
    (buddy.state = 'accepted' OR (buddy.state = 'pending' AND buddy.user_id = ${viewerId}))
    AND (buddy.source_dive_id IS NULL
      OR (buddy.source_tag_state = 'accepted' AND ${buildSourceAccessCondition(viewerId, sql`buddy.source_dive_id`)}))
    AND ${buildNotBlockedCondition(viewerId, sql`buddy.user_id`)}))`;
}

/** The select list of a `CopySource`: the editable fields of the dives row named `alias`, as the viewer may see them. */
export function buildVisibleValueColumns(viewerId: string, alias: string): Sql {
  const dive = raw(alias);
  return sql`${buildOpenColumns(dive)},
    CASE WHEN ${buildVisibilityCondition(viewerId, alias)} THEN ${dive}.notes ELSE '' END AS notes,
    ${buildDivePhotosSubquery('dive', dive, buildVisiblePhotoCondition(viewerId, dive))} AS photos`;
}

/** The select list of a `Dive`, for the live dives row named `alias`. The caller checks that the viewer may open it. */
export function buildDiveColumns(viewerId: string, alias: string): Sql {
  const dive = raw(alias);
  return sql`${buildRecordColumns(dive)}, ${buildVisibleValueColumns(viewerId, alias)},
    CASE WHEN ${dive}.source_dive_id IS NULL OR ${dive}.owner_id = ${viewerId}
      OR ${buildSourceAccessCondition(viewerId, sql`${dive}.source_dive_id`)} THEN ${dive}.source_dive_id END AS "sourceDiveId",
    ${buildBuddiesSubquery(dive, buildVisibleBuddyCondition(viewerId))} AS buddies`;
}

const SOURCE_PHOTOS_SUBQUERY = buildPhotosSubquery('dive', sql`source_dive.id`, {
  condition: sql`media.owner_id = source_dive.owner_id`,
});

/** The `SourceUpdate` of the copy named `dive`, or NULL when its baseline has the source's facts and photos. */
const SOURCE_UPDATE_SUBQUERY = sql`(
  SELECT json_build_object(
    'owner', ${buildMemberSubquery(sql`source_dive.owner_id`)}, 'baseline', dive.source_baseline,
    'current', source_facts || source_keys, 'photos', source_photos)
  FROM dives source_dive, LATERAL (SELECT ${buildSharedFactColumns(sql`source_dive`)}) facts, to_jsonb(facts) source_facts,
    to_jsonb(CASE WHEN source_dive.has_photos THEN ${SOURCE_PHOTOS_SUBQUERY} ELSE '[]' END) source_photos,
    jsonb_build_object('photoKeys', jsonb_path_query_array(source_photos, '$.storageKey')) source_keys
  WHERE source_dive.id = dive.source_dive_id
    AND NOT (source_facts = dive.source_baseline - 'photoKeys' AND dive.source_baseline @> source_keys)
    AND ${buildTagAccessCondition(sql`dive.owner_id`, 'source_dive')})`;

const RELATED_COLUMNS = sql`
  ${buildBuddiesSubquery(sql`dive`, sql`TRUE`)} AS buddies,
  CASE WHEN dive.conflict_versions IS NOT NULL THEN json_build_object(
    'versions', dive.conflict_versions, 'photos', ${buildDivePhotosSubquery('dive_conflict', sql`dive`)}) END AS conflict,
  CASE WHEN dive.source_dive_id IS NOT NULL THEN ${SOURCE_UPDATE_SUBQUERY} END AS "sourceUpdate"`;

const EMPTY_RELATED_COLUMNS = sql`'[]'::json AS buddies, NULL AS conflict, NULL AS "sourceUpdate"`;

interface OwnDiveOptions {
  diveNumber?: Sql;
  /** True for a dive that a save has just created. PostgreSQL initializes a subquery even when it never runs it. */
  isNew?: boolean;
}

/** The select list of an `OwnDive`, for the live dives row named `dive`, which belongs to `ownerId`. */
export function buildOwnDiveColumns(ownerId: string, { diveNumber, isNew }: OwnDiveOptions): Sql {
  const dive = sql`dive`;
  return sql`${buildRecordColumns(dive, sql`${ownerId}`)}, ${buildOpenColumns(dive)},
    ${diveNumber ? sql`${diveNumber} AS number,` : empty}
    dive.source_dive_id AS "sourceDiveId", dive.notes, ${buildDivePhotosSubquery('dive', dive)} AS photos,
    dive.buddy_names AS "buddyNames", dive.revision,
    nullif(dive.mutation_ids[1], '') AS "mutationId", dive.mutation_ids[2:] AS "earlierMutationIds",
    dive.origin_dive_id AS "originDiveId", dive.missing_photo_keys AS "missingPhotoKeys",
    dive.hidden_at IS NOT NULL AS "isHidden", ${isNew ? EMPTY_RELATED_COLUMNS : RELATED_COLUMNS}`;
}

/** A `DiveVersion` JSON value for the dives row named `dive`, which belongs to `ownerId`. */
export function buildDiveVersionJson(ownerId: string, options: OwnDiveOptions = {}): Sql {
  return sql`CASE WHEN dive.deleted_at IS NULL THEN ${buildJsonSubquery(buildOwnDiveColumns(ownerId, options))}
    ELSE json_build_object('id', dive.id, 'revision', dive.revision,
      'updatedAt', format_timestamp(dive.updated_at), 'deletedAt', format_timestamp(dive.deleted_at)) END`;
}
