import sql, { raw, type Sql } from 'sql-template-tag';
import type { Queryable } from '../lib/database.ts';

export type PhotoParentType =
  | 'avatar'
  | 'dive'
  | 'dive_conflict'
  | 'post'
  | 'listing'
  | 'conversation'
  | 'message'
  | 'site'
  | 'site_revision'
  | 'site_suggestion'
  | 'species'
  | 'pro_request';

export interface PhotoParent {
  type: PhotoParentType;
  id: string;
}

const PHOTO_JSON_FIELDS = sql`'storageKey', media.storage_key, 'width', media.width, 'height', media.height`;

/** A `Photo` JSON value for the row named `media`. */
export const PHOTO_JSON = sql`json_build_object(${PHOTO_JSON_FIELDS})`;

function buildPhotoSource(parentType: PhotoParentType, parentId: Sql): Sql {
  return sql`FROM photos JOIN media USING (storage_key)
    WHERE photos.parent_id = ${parentId} AND photos.parent_type = '${raw(parentType)}'`;
}

/**
 * A subquery that yields the parent's `Photo[]`. `extraFields` (json_build_object arguments) and
 * `condition` may refer to the `photos` and `media` rows.
 */
export function buildPhotosSubquery(
  parentType: PhotoParentType,
  parentId: Sql,
  { extraFields, condition = sql`TRUE` }: { extraFields?: Sql; condition?: Sql } = {},
): Sql {
  const fields = extraFields ? sql`${PHOTO_JSON_FIELDS}, ${extraFields}` : PHOTO_JSON_FIELDS;
  return sql`(SELECT coalesce(json_agg(json_build_object(${fields}) ORDER BY photos.position), '[]')
    ${buildPhotoSource(parentType, parentId)} AND ${condition})`;
}

/** A subquery that yields the parent's first `Photo`, or NULL. */
export function buildCoverSubquery(parentType: PhotoParentType, parentId: Sql): Sql {
  return sql`(SELECT ${PHOTO_JSON} ${buildPhotoSource(parentType, parentId)} ORDER BY photos.position LIMIT 1)`;
}

/** A subquery that yields the parent's storage keys in order, as uuid[]. */
export function buildPhotoKeysSubquery(parentType: PhotoParentType, parentId: Sql): Sql {
  return sql`ARRAY(SELECT storage_key FROM photos
    WHERE parent_id = ${parentId} AND parent_type = '${raw(parentType)}' ORDER BY photos.position)`;
}

/** The subquery hides the array's length, so that PostgreSQL keeps one generic plan instead of planning each call. */
function buildKeySource(storageKeys: string[]): Sql {
  return sql`unnest((SELECT ${[...new Set(storageKeys)]}::uuid[])) WITH ORDINALITY AS keys (storage_key, position)`;
}

function buildAttachableKeyQuery(userId: string, parent: PhotoParent, storageKeys: string[]): Sql {
  return sql`
    SELECT storage_key, position FROM ${buildKeySource(storageKeys)} JOIN media USING (storage_key)
    WHERE owner_id = ${userId} OR storage_key = ANY(${buildPhotoKeysSubquery(parent.type, sql`${parent.id}`)})
    ORDER BY position FOR KEY SHARE OF media`;
}

/** The distinct keys, in order, that are uploads of `userId` or already on `parent`. */
export async function filterAttachableKeys(
  database: Queryable,
  userId: string,
  parent: PhotoParent,
  storageKeys: string[],
): Promise<string[]> {
  if (storageKeys.length === 0) return [];
  const rows = await database.queryRows<{ storageKey: string }>(buildAttachableKeyQuery(userId, parent, storageKeys));
  return rows.map((row) => row.storageKey);
}

/** Sets the parent's photos to the `storage_key` and `position` rows of `keyQuery`. Returns their count. */
function storePhotoRows(database: Queryable, parent: PhotoParent, keyQuery: Sql): Promise<number> {
  return database.execute(sql`
    WITH kept AS (${keyQuery}),
    removed AS (
      DELETE FROM photos WHERE parent_id = ${parent.id} AND parent_type = ${parent.type}
        AND storage_key <> ALL(ARRAY(SELECT storage_key FROM kept)))
    INSERT INTO photos (parent_type, parent_id, storage_key, position)
    SELECT ${parent.type}, ${parent.id}, storage_key, position FROM kept
    ON CONFLICT (parent_id, parent_type, storage_key) DO UPDATE SET position = excluded.position`);
}

/** Sets the parent's photos to the existing `storageKeys` without an ownership check. */
export async function replacePhotos(database: Queryable, parent: PhotoParent, storageKeys: string[]): Promise<void> {
  await storePhotoRows(database, parent, sql`SELECT * FROM ${buildKeySource(storageKeys)}`);
}

/** Sets the parent's photos to the keys that filterAttachableKeys returns. Returns their count. */
export function replaceAttachablePhotos(
  database: Queryable,
  userId: string,
  parent: PhotoParent,
  storageKeys: string[],
): Promise<number> {
  return storePhotoRows(database, parent, buildAttachableKeyQuery(userId, parent, storageKeys));
}
