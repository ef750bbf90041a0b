import type { Page, PageQuery } from '@shotline/core/common/paging';
import type { Notification, NotificationDetails } from '@shotline/core/notifications/types';
import sql, { type Sql } from 'sql-template-tag';
import { buildPage, buildTimeCursorCondition } from '../lib/cursor.ts';
import type { Queryable } from '../lib/database.ts';
import { buildMemberSubquery } from './members.ts';
import { buildNotBlockedCondition } from './visibility.ts';

export interface NotificationDraft extends Pick<Notification, 'type' | 'targetType' | 'targetId'> {
  userId: string;
  actorId: string | null;
  /** Replaces the recipient's earlier notification with the same key and marks it unread. */
  groupKey?: string;
  details?: NotificationDetails;
}

const NOTIFICATION_COLUMNS = sql`id, type, ${buildMemberSubquery(sql`actor_id`)} AS actor, target_type, target_id, details, created_at, read_at`;

/** True for the notifications rows that `userId` may see. */
export function buildRecipientCondition(userId: string): Sql {
  return sql`user_id = ${userId} AND ${buildNotBlockedCondition(userId, sql`actor_id`)}`;
}

/** A statement that stores the rows of the SELECT `rows` and returns each as a `Notification`. */
export function buildNotificationUpsert(rows: Sql): Sql {
  return sql`
    INSERT INTO notifications (user_id, type, actor_id, target_type, target_id, group_key, details) ${rows}
    ON CONFLICT (user_id, group_key) DO UPDATE SET
      type = excluded.type, actor_id = excluded.actor_id, target_type = excluded.target_type,
      target_id = excluded.target_id, details = excluded.details, created_at = now(), read_at = NULL
    RETURNING ${NOTIFICATION_COLUMNS}`;
}

/** Returns undefined when the recipient was deleted or a block separates the recipient and the actor. */
export function upsertNotification(database: Queryable, draft: NotificationDraft): Promise<Notification | undefined> {
  return database.queryOptionalRow(
    buildNotificationUpsert(sql`
      SELECT recipient.id, ${draft.type}, ${draft.actorId}, ${draft.targetType}, ${draft.targetId}, ${draft.groupKey},
        ${JSON.stringify(draft.details ?? {})}
      FROM users recipient
      WHERE recipient.id = ${draft.userId} AND ${buildNotBlockedCondition(draft.userId, sql`${draft.actorId}`)}
      FOR KEY SHARE`),
  );
}

export async function listNotifications(
  database: Queryable,
  userId: string,
  { cursor, limit }: PageQuery,
): Promise<Page<Notification>> {
  const rows = await database.queryRows<Notification>(sql`
    SELECT ${NOTIFICATION_COLUMNS} FROM notifications
    WHERE ${buildRecipientCondition(userId)} AND ${buildTimeCursorCondition(cursor, sql`created_at`, sql`id`)}
    ORDER BY created_at DESC, id DESC LIMIT ${limit + 1}`);
  return buildPage(rows, limit, (row) => [row.createdAt, row.id]);
}

export function countUnreadNotifications(database: Queryable, userId: string): Promise<{ unreadCount: number }> {
  return database.queryRow(
    sql`SELECT count(*) AS unread_count FROM notifications WHERE ${buildRecipientCondition(userId)} AND read_at IS NULL`,
  );
}

/** Marks the notifications created up to `until`, or all without it. Returns the number that were unread. */
export function markNotificationsRead(database: Queryable, userId: string, until?: string | null): Promise<number> {
  return database.execute(sql`
    UPDATE notifications SET read_at = now()
    WHERE user_id = ${userId} AND read_at IS NULL AND created_at <= ${until ?? 'infinity'}`);
}

/** Returns the deleted row count. */
export function deleteNotificationGroup(database: Queryable, userId: string, groupKey: string): Promise<number> {
  return database.execute(sql`DELETE FROM notifications WHERE user_id = ${userId} AND group_key = ${groupKey}`);
}
