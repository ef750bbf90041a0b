import type { ConflictVersion, DiveFields, SourceFacts } from '@shotline/core/dives/types';
import sql, { join, raw, type Sql } from 'sql-template-tag';
import type { Queryable } from '../../lib/database.ts';
import { buildJsonSubquery } from '../../lib/sqlFragments.ts';
import { buildPhotoKeysSubquery, replacePhotos } from '../photos.ts';
import { buildResolvedDiveId } from './diveAliases.ts';
import { buildOpenColumns } from './diveProjection.ts';

/** What a write needs to know about the stored dive or tombstone. */
export interface DiveRecord {
  id: string;
  ownerId: string;
  groupId: string;
  sourceDiveId: string | null;
  updatedAt: string;
  deletedAt: string | null;
  mutationIds: string[];
  fields: DiveFields;
  conflictVersions: ConflictVersion[];
  /** The existing photos of `conflictVersions`. */
  conflictPhotoKeys: string[];
  isHidden: boolean;
  hasTags: boolean;
  pendingUserIds: string[];
}

interface VersionStamp {
  revision: number;
  updatedAt: string;
  mutationIds: string[];
}

export interface DiveRow extends VersionStamp {
  id: string;
  ownerId: string;
  fields: DiveFields;
  missingPhotoKeys?: string[];
  /** These four apply only when the row is created. */
  groupId?: string;
  sourceDiveId?: string;
  originDiveId?: string | null;
  sourceBaseline?: SourceFacts;
}

const FIELD_COLUMNS = Object.entries({
  start_at: 'startAt',
  utc_offset_min: 'utcOffsetMin',
  site_id: 'siteId',
  site_name: 'siteName',
  max_depth_m: 'maxDepthM',
  duration_min: 'durationMin',
  water_temp_c: 'waterTempC',
  visibility_m: 'visibilityM',
  gas: 'gas',
  o2_pct: 'o2Pct',
  tank_l: 'tankL',
  start_bar: 'startBar',
  end_bar: 'endBar',
  weight_kg: 'weightKg',
  suit: 'suit',
  notes: 'notes',
  buddy_names: 'buddyNames',
  species_ids: 'speciesIds',
  visibility: 'visibility',
} satisfies Record<string, keyof DiveFields>);

const SAVED_COLUMNS = sql`revision, updated_at, mutation_ids, missing_photo_keys, has_photos,
  ${raw(FIELD_COLUMNS.map(([column]) => column).join())}`;

const FIELDS_JSON = buildJsonSubquery(sql`${buildOpenColumns(sql`dive`)},
  dive.notes, dive.buddy_names AS "buddyNames", ${buildPhotoKeysSubquery('dive', sql`dive.id`)} AS "photoKeys"`);

function findRecord(database: Queryable, condition: Sql): Promise<DiveRecord | undefined> {
  return database.queryOptionalRow(sql`
    SELECT id, owner_id, group_id, source_dive_id, updated_at, deleted_at, mutation_ids, hidden_at IS NOT NULL AS is_hidden,
      ${FIELDS_JSON} AS fields,
      coalesce(conflict_versions, '[]') AS conflict_versions,
      ${buildPhotoKeysSubquery('dive_conflict', sql`dive.id`)} AS conflict_photo_keys,
      EXISTS (SELECT FROM buddy_tags WHERE dive_id = dive.id) AS has_tags,
      ARRAY(SELECT tagged_user_id FROM buddy_tags WHERE dive_id = dive.id AND state = 'pending') AS pending_user_ids
    FROM dives dive WHERE ${condition} ORDER BY deleted_at DESC LIMIT 1`);
}

/** The dive of any owner. With `userId`, `diveId` can be an alias of that member. */
export function findDiveRecord(database: Queryable, diveId: string, userId?: string): Promise<DiveRecord | undefined> {
  return findRecord(database, sql`id = ${userId ? buildResolvedDiveId(userId, diveId) : diveId}`);
}

export function findGroupRecord(
  database: Queryable,
  ownerId: string,
  groupId: string,
): Promise<DiveRecord | undefined> {
  return findRecord(database, sql`group_id = ${groupId} AND owner_id = ${ownerId} AND deleted_at IS NULL`);
}

/** The live copy of `originDiveId`, or else the one deleted last. */
export function findCopyRecord(
  database: Queryable,
  ownerId: string,
  originDiveId: string,
): Promise<DiveRecord | undefined> {
  return findRecord(database, sql`origin_dive_id = ${originDiveId} AND owner_id = ${ownerId}`);
}

/** The values of SAVED_COLUMNS. */
function buildSavedValues({ revision, updatedAt, mutationIds, missingPhotoKeys = [], fields }: DiveRow): Sql {
  return sql`${revision}, ${updatedAt}, ${mutationIds}, ${missingPhotoKeys}, ${fields.photoKeys.length > 0},
    ${join(FIELD_COLUMNS.map(([, field]) => fields[field]))}`;
}

/** Violates dives_pkey when `row.id` exists. */
export async function insertDive(database: Queryable, row: DiveRow): Promise<void> {
  await database.execute(sql`
    INSERT INTO dives (id, owner_id, group_id, source_dive_id, origin_dive_id, source_baseline, shared_at, ${SAVED_COLUMNS})
    VALUES (
      ${row.id}, ${row.ownerId}, coalesce(${row.groupId}, gen_random_uuid()), ${row.sourceDiveId}, ${row.originDiveId},
      ${JSON.stringify(row.sourceBaseline)}, CASE WHEN ${row.fields.sharedToFeed} THEN now() END, ${buildSavedValues(row)})`);
}

/** Replaces the dive, or restores it from its tombstone. */
export async function updateDive(database: Queryable, row: DiveRow): Promise<void> {
  await database.execute(sql`
    UPDATE dives SET (${SAVED_COLUMNS}) = (${buildSavedValues(row)}), deleted_at = NULL,
      shared_at = CASE WHEN ${row.fields.sharedToFeed} THEN coalesce(shared_at, now()) END
    WHERE id = ${row.id} AND owner_id = ${row.ownerId}`);
}

/** Turns the dive into a tombstone and erases its text, site, species and photo references. */
export async function markDiveDeleted(database: Queryable, diveId: string, stamp: VersionStamp): Promise<void> {
  await database.execute(sql`
    WITH removed_photos AS (DELETE FROM photos WHERE parent_id = ${diveId} AND parent_type IN ('dive', 'dive_conflict'))
    UPDATE dives SET revision = ${stamp.revision}, updated_at = ${stamp.updatedAt}, deleted_at = ${stamp.updatedAt},
      mutation_ids = ${stamp.mutationIds}, site_id = NULL, site_name = NULL, suit = NULL, notes = '', buddy_names = '{}',
      species_ids = '{}', shared_at = NULL, conflict_versions = NULL
    WHERE id = ${diveId}`);
}

/** Stores a deletion of a dive that has no row. Returns false when `diveId` belongs to another member. */
export async function insertTombstone(
  database: Queryable,
  ownerId: string,
  diveId: string,
  { revision, updatedAt, mutationIds }: VersionStamp,
): Promise<boolean> {
  const rowCount = await database.execute(sql`
    INSERT INTO dives (
      id, owner_id, revision, mutation_ids, updated_at, deleted_at, start_at, utc_offset_min, max_depth_m, duration_min)
    VALUES (${diveId}, ${ownerId}, ${revision}, ${mutationIds}, ${updatedAt}, ${updatedAt}, ${updatedAt}, 0, 0, 1)
    ON CONFLICT DO NOTHING`);
  return rowCount > 0;
}

/** Records a write that lost, so that its replay is recognized. Unchanged `mutationIds` keep the revision. */
export async function updateMutationIds(
  database: Queryable,
  diveId: string,
  revision: number,
  mutationIds: string[],
): Promise<void> {
  await database.execute(sql`
    UPDATE dives SET mutation_ids = ${mutationIds}, revision = ${revision}
    WHERE id = ${diveId} AND mutation_ids <> ${mutationIds}`);
}

/** Replaces the dive's conflict versions, and references their photos that are among `existingPhotoKeys`. */
export async function updateConflictVersions(
  database: Queryable,
  diveId: string,
  revision: number,
  versions: ConflictVersion[],
  existingPhotoKeys: string[],
): Promise<void> {
  const photoKeys = [...new Set(versions.flatMap((version) => version.photoKeys))].filter((key) =>
    existingPhotoKeys.includes(key),
  );
  await Promise.all([
    database.execute(sql`
      UPDATE dives SET conflict_versions = nullif(${JSON.stringify(versions)}::jsonb, '[]'), revision = ${revision}
      WHERE id = ${diveId}`),
    replacePhotos(database, { type: 'dive_conflict', id: diveId }, photoKeys),
  ]);
}

export async function updateSourceBaseline(
  database: Queryable,
  diveId: string,
  revision: number,
  baseline: SourceFacts,
): Promise<void> {
  await database.execute(
    sql`UPDATE dives SET source_baseline = ${JSON.stringify(baseline)}, revision = ${revision} WHERE id = ${diveId}`,
  );
}
