import sql, { type Sql } from 'sql-template-tag';
import type { Queryable } from '../../lib/database.ts';
import { buildPendingTagCount } from './tagInbox.ts';

export function getTagGroupKey(taggerId: string): string {
  return `buddy_tag:${taggerId}`;
}

export function getAcceptGroupKey(buddyId: string): string {
  return `buddy_tag_accepted:${buddyId}`;
}

/** The number of accepts by `buddyId` in the tagger's unread notification. */
export function buildUnreadAcceptCount(taggerId: Sql, buddyId: string): Sql {
  return sql`coalesce((
    SELECT (details ->> 'count')::integer FROM notifications
    WHERE user_id = ${taggerId} AND group_key = ${getAcceptGroupKey(buddyId)} AND read_at IS NULL), 0)`;
}

/**
 * Sets the count of each member's notification from `taggerId` to the number of pending tags, without
 * marking it unread, and deletes it at 0. Returns the members who had such a notification.
 */
export async function recountTagNotifications(
  database: Queryable,
  taggerId: string,
  userIds: string[],
): Promise<string[]> {
  const rows = await database.queryRows<{ userId: string }>(sql`
    WITH counted AS (
      SELECT id, user_id, ${buildPendingTagCount(sql`${taggerId}`, sql`notifications.user_id`)} AS tag_count
      FROM notifications WHERE user_id = ANY(${userIds}::uuid[]) AND group_key = ${getTagGroupKey(taggerId)}),
    deleted AS (DELETE FROM notifications USING counted WHERE notifications.id = counted.id AND tag_count = 0),
    updated AS (
      UPDATE notifications SET details = jsonb_build_object('count', tag_count)
      FROM counted WHERE notifications.id = counted.id AND tag_count > 0)
    SELECT user_id FROM counted`);
  return rows.map((row) => row.userId);
}

/** Returns false when the notification is absent or was read. */
export async function markTagNotificationRead(database: Queryable, taggerId: string, userId: string): Promise<boolean> {
  const rowCount = await database.execute(sql`
    UPDATE notifications SET read_at = now()
    WHERE user_id = ${userId} AND group_key = ${getTagGroupKey(taggerId)} AND read_at IS NULL`);
  return rowCount > 0;
}
