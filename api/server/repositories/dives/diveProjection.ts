import sql, { empty, raw, type Sql } from 'sql-template-tag';
import { buildMemberSubquery } from '../members.ts';
import { buildPhotosSubquery } from '../photos.ts';
import {
  buildDiveAccessCondition,
  buildNotBlockedCondition,
  buildTagAccessCondition,
  buildVisibilityCondition,
} from '../visibility.ts';

/** json_build_object arguments for the `SharedFacts` of the dives row `dive`. */
function buildSharedFactFields(dive: Sql): Sql {
  return sql`
    'startAt', format_timestamp(${dive}.start_at), 'utcOffsetMin', ${dive}.utc_offset_min, 'siteId', ${dive}.site_id,
    'siteName', ${dive}.site_name, 'maxDepthM', ${dive}.max_depth_m, 'durationMin', ${dive}.duration_min,
    'waterTempC', ${dive}.water_temp_c, 'visibilityM', ${dive}.visibility_m, 'gas', ${dive}.gas,
    'o2Pct', ${dive}.o2_pct, 'tankL', ${dive}.tank_l, 'speciesIds', ${dive}.species_ids`;
}

/** json_build_object arguments for the editable fields that every viewer of `dive` sees. */
export function buildOpenFields(dive: Sql): Sql {
  return sql`${buildSharedFactFields(dive)},
    'startBar', ${dive}.start_bar, 'endBar', ${dive}.end_bar, 'weightKg', ${dive}.weight_kg, 'suit', ${dive}.suit,
    'visibility', ${dive}.visibility, 'sharedToFeed', ${dive}.shared_at IS NOT NULL`;
}

function buildRecordFields(dive: Sql, ownerId = sql`${dive}.owner_id`): Sql {
  return sql`
    'id', ${dive}.id, 'ownerId', ${dive}.owner_id, 'owner', ${buildMemberSubquery(ownerId)},
    'groupId', ${dive}.group_id, 'sharedAt', format_timestamp(${dive}.shared_at),
    'updatedAt', format_timestamp(${dive}.updated_at), 'deletedAt', NULL`;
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

/** A `Dive` JSON value for the live dives row named `alias`. The caller checks that the viewer may open it. */
export function buildDiveJson(viewerId: string, alias: string): Sql {
  const dive = raw(alias);
  return sql`json_build_object(${buildRecordFields(dive)}, ${buildOpenFields(dive)},
    'sourceDiveId', CASE WHEN ${dive}.source_dive_id IS NULL OR ${dive}.owner_id = ${viewerId}
      OR ${buildSourceAccessCondition(viewerId, sql`${dive}.source_dive_id`)} THEN ${dive}.source_dive_id END,
    'notes', CASE WHEN ${buildVisibilityCondition(viewerId, alias)} THEN ${dive}.notes ELSE '' END,
    'photos', ${buildDivePhotosSubquery('dive', dive, buildVisiblePhotoCondition(viewerId, dive))},
    'buddies', ${buildBuddiesSubquery(dive, buildVisibleBuddyCondition(viewerId))})`;
}

const SOURCE_PHOTOS_SUBQUERY = buildPhotosSubquery('dive', sql`source_dive.id`, {
  condition: sql`media.owner_id = source_dive.owner_id`,
});

/** The `SourceUpdate` of the copy named `dive`, or NULL when its baseline has the source's facts and photos. */
const SOURCE_UPDATE_SUBQUERY = sql`(
  SELECT json_build_object(
    'owner', ${buildMemberSubquery(sql`source_dive.owner_id`)}, 'baseline', dive.source_baseline,
    'current', source_facts || source_keys, 'photos', source_photos)
  FROM dives source_dive, jsonb_build_object(${buildSharedFactFields(sql`source_dive`)}) source_facts,
    to_jsonb(CASE WHEN source_dive.has_photos THEN ${SOURCE_PHOTOS_SUBQUERY} ELSE '[]' END) source_photos,
    jsonb_build_object('photoKeys', jsonb_path_query_array(source_photos, '$.storageKey')) source_keys
  WHERE source_dive.id = dive.source_dive_id
    AND NOT (source_facts = dive.source_baseline - 'photoKeys' AND dive.source_baseline @> source_keys)
    AND ${buildTagAccessCondition(sql`dive.owner_id`, 'source_dive')})`;

/** A `DiveVersion` JSON value for the dives row named `dive`, which belongs to `ownerId`. */
export function buildDiveVersionJson(ownerId: string, diveNumber?: Sql): Sql {
  const dive = sql`dive`;
  return sql`CASE WHEN dive.deleted_at IS NULL
    THEN json_build_object(${buildRecordFields(dive, sql`${ownerId}`)}, ${buildOpenFields(dive)},
      ${diveNumber ? sql`'number', ${diveNumber},` : empty}
      'sourceDiveId', dive.source_dive_id, 'notes', dive.notes, 'photos', ${buildDivePhotosSubquery('dive', dive)},
      'buddies', ${buildBuddiesSubquery(dive, sql`TRUE`)}, 'buddyNames', dive.buddy_names, 'revision', dive.revision,
      'mutationId', nullif(dive.mutation_ids[1], ''), 'earlierMutationIds', dive.mutation_ids[2:],
      'originDiveId', dive.origin_dive_id, 'missingPhotoKeys', dive.missing_photo_keys,
      'isHidden', dive.hidden_at IS NOT NULL,
      'conflict', CASE WHEN dive.conflict_versions IS NOT NULL
        THEN json_build_object('versions', dive.conflict_versions, 'photos', ${buildDivePhotosSubquery('dive_conflict', dive)}) END,
      'sourceUpdate', CASE WHEN dive.source_dive_id IS NOT NULL THEN ${SOURCE_UPDATE_SUBQUERY} END)
    ELSE json_build_object('id', dive.id, 'revision', dive.revision,
      'updatedAt', format_timestamp(dive.updated_at), 'deletedAt', format_timestamp(dive.deleted_at)) END`;
}
