import sql from 'sql-template-tag';
import type { Queryable } from '../../lib/database.ts';

/** Unlike lockUsers, also excludes the insertion of rows that reference the user. */
export async function lockUserForDeletion(transaction: Queryable, userId: string): Promise<void> {
  await transaction.execute(sql`SELECT FROM users WHERE id = ${userId} FOR UPDATE`);
}

/** Deletes the member's uploads, except those in the site and species guides. Returns their keys. */
export async function deleteMemberMedia(transaction: Queryable, userId: string): Promise<string[]> {
  const rows = await transaction.queryRows<{ storageKey: string }>(sql`
    DELETE FROM media WHERE owner_id = ${userId} AND NOT EXISTS (
      SELECT FROM photos
      WHERE photos.storage_key = media.storage_key AND photos.parent_type IN ('site', 'site_revision', 'species'))
    RETURNING storage_key`);
  return rows.map((row) => row.storageKey);
}

/** The members whose unread count includes a notification from `actorId`. */
export function listNotifiedUsers(database: Queryable, actorId: string): Promise<{ userId: string }[]> {
  return database.queryRows(
    sql`SELECT DISTINCT user_id FROM notifications WHERE actor_id = ${actorId} AND read_at IS NULL`,
  );
}

/** The foreign keys and triggers on users delete or anonymise the member's remaining rows. */
export async function deleteUser(transaction: Queryable, userId: string): Promise<void> {
  await transaction.execute(sql`DELETE FROM users WHERE id = ${userId}`);
}
