import type { Realtime } from '../lib/context.ts';
import type { Transaction } from '../lib/database.ts';
import { deleteNotificationGroup, upsertNotification, type NotificationDraft } from '../repositories/notifications.ts';

/** Stores a notification and pushes it after commit. Does nothing for the actor's own account or across a block. */
export async function sendNotification(
  transaction: Transaction,
  realtime: Realtime,
  draft: NotificationDraft,
): Promise<void> {
  if (draft.userId === draft.actorId) return;
  const notification = await upsertNotification(transaction, draft);
  if (notification) transaction.afterCommit(() => realtime.emitToUser(draft.userId, 'notification:new', notification));
}

/** Makes the member's devices refetch their notifications after commit. */
export function emitNotificationChange(transaction: Transaction, realtime: Realtime, userId: string): void {
  transaction.afterCommit(() => realtime.emitToUser(userId, 'notification:changed', {}));
}

/** Deletes the grouped notification `groupKey` of `userId` and updates that member's devices after commit. */
export async function clearNotification(
  transaction: Transaction,
  realtime: Realtime,
  userId: string,
  groupKey: string,
): Promise<void> {
  const rowCount = await deleteNotificationGroup(transaction, userId, groupKey);
  if (rowCount > 0) emitNotificationChange(transaction, realtime, userId);
}
