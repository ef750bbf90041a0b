import type { Photo } from '@shotline/core/media/photos';
import sql from 'sql-template-tag';
import type { Queryable } from '../lib/database.ts';

interface MediaRow extends Photo {
  ownerId: string | null;
}

export function findMedia(database: Queryable, storageKey: string): Promise<MediaRow | undefined> {
  return database.queryOptionalRow(
    sql`SELECT storage_key, width, height, owner_id FROM media WHERE storage_key = ${storageKey}`,
  );
}

/** Serializes writing and deleting the files of `storageKey` until the transaction ends. */
export async function lockStorageKey(transaction: Queryable, storageKey: string): Promise<void> {
  await transaction.execute(sql`SELECT pg_advisory_xact_lock(hashtextextended(${storageKey}, 0))`);
}

/** Returns false when `storageKey` exists. */
export async function insertMedia(database: Queryable, media: MediaRow): Promise<boolean> {
  const rowCount = await database.execute(sql`
    INSERT INTO media (storage_key, owner_id, width, height)
    VALUES (${media.storageKey}, ${media.ownerId}, ${media.width}, ${media.height})
    ON CONFLICT DO NOTHING`);
  return rowCount === 1;
}

/** Restarts the retention period of `ownerId`'s upload. Returns undefined when the upload is another member's. */
export function renewMedia(
  database: Queryable,
  storageKey: string,
  ownerId: string | null,
): Promise<Photo | undefined> {
  return database.queryOptionalRow(sql`
    UPDATE media SET released_at = now() WHERE storage_key = ${storageKey} AND owner_id IS NOT DISTINCT FROM ${ownerId}
    RETURNING storage_key, width, height`);
}

/** Deletes media rows that have had no reference for `retentionDays`. Returns their keys. */
export async function deleteUnreferencedMedia(database: Queryable, retentionDays: number): Promise<string[]> {
  const rows = await database.queryRows<{ storageKey: string }>(sql`
    DELETE FROM media WHERE storage_key IN (
      SELECT storage_key FROM media
      WHERE released_at < now() - make_interval(days => ${retentionDays})
        AND NOT EXISTS (SELECT FROM photos WHERE photos.storage_key = media.storage_key)
      FOR UPDATE SKIP LOCKED)
    RETURNING storage_key`);
  return rows.map((row) => row.storageKey);
}
