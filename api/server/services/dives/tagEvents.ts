import type { Realtime } from '../../lib/context.ts';
import type { Transaction } from '../../lib/database.ts';
import type { ReceivedTag } from '../../repositories/dives/buddyTags.ts';
import { reviseTaggedDive } from '../../repositories/dives/diveRevisions.ts';
import type { DiveRecord } from '../../repositories/dives/diveWrites.ts';
import { markTagNotificationRead, recountTagNotifications } from '../../repositories/dives/tagNotifications.ts';
import { emitNotificationChange } from '../notifications.ts';
import type { LogbookWrite } from './logbookWrite.ts';

/** Updates the notification that each of `userIds` has from `taggerId`, after tags left or returned to their inbox. */
export async function refreshTagNotifications(
  transaction: Transaction,
  realtime: Realtime,
  taggerId: string,
  userIds: string[],
): Promise<void> {
  if (userIds.length === 0) return;
  for (const userId of await recountTagNotifications(transaction, taggerId, userIds))
    emitNotificationChange(transaction, realtime, userId);
}

/** Publishes a save or deletion of `record` to the inboxes and copies that show it. */
export async function publishSourceChange(write: LogbookWrite, record: DiveRecord, isDeleted: boolean): Promise<void> {
  if (!record.hasTags) return;
  const { transaction, realtime } = write;
  write.addChangedUsers([...record.pendingUserIds, ...(await reviseTaggedDive(transaction, record.id))]);
  if (isDeleted !== (record.deletedAt !== null))
    await refreshTagNotifications(transaction, realtime, record.ownerId, record.pendingUserIds);
}

/** Publishes the recipient's accept or removal of `tag`. Answering a tagger's last tag marks its notification read. */
export async function publishTagResponse(write: LogbookWrite, tag: ReceivedTag): Promise<void> {
  const { transaction, realtime, userId } = write;
  const isLastPendingTag = tag.state === 'pending' && tag.source !== null && !tag.hasOtherPendingTag;
  const [changedUserIds, isMarkedRead] = await Promise.all([
    reviseTaggedDive(transaction, tag.diveId),
    isLastPendingTag && markTagNotificationRead(transaction, tag.taggerId, userId),
  ]);
  write.addChangedUsers([userId, ...changedUserIds]);
  if (isMarkedRead) emitNotificationChange(transaction, realtime, userId);
}
