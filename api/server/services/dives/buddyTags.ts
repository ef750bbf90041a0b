import { MAX_DIVE_BUDDIES } from '@shotline/core/dives/limits';
import type { DiveVersion } from '@shotline/core/dives/types';
import { ApiError, createNotFoundError } from '../../lib/apiError.ts';
import {
  findReceivedTag,
  findTagTarget,
  markTagRemoved,
  upsertPendingTag,
  type TagKey,
  type TagTarget,
} from '../../repositories/dives/buddyTags.ts';
import { getDiveVersion } from '../../repositories/dives/diveReads.ts';
import { reviseTaggedDive } from '../../repositories/dives/diveRevisions.ts';
import { getTagGroupKey } from '../../repositories/dives/tagNotifications.ts';
import { sendNotification } from '../notifications.ts';
import { acquireRevision, getOwnLiveRecord, type LogbookWrite } from './logbookWrite.ts';
import { publishTagResponse, refreshTagNotifications } from './tagEvents.ts';

function assertTaggable(target: TagTarget | undefined, { diveId, userId }: TagKey): asserts target {
  // A block has the same code and message as an absent member, so that the app's text does not reveal it.
  if (!target || target.isBlocked)
    throw new ApiError(target ? 403 : 404, 'tag_not_allowed', `Member ${userId} cannot be tagged`);
  if (target.state === 'removed')
    throw new ApiError(409, 'tag_removed', `Member ${userId} removed their tag from dive ${diveId}`);
  if (target.state === null && target.diveTagCount >= MAX_DIVE_BUDDIES)
    throw new ApiError(409, 'too_many_buddies', `Dive ${diveId} already has ${MAX_DIVE_BUDDIES} tags`);
}

/** Tags `buddyId` on the caller's dive. An existing tag stays as it is and sends no notification. */
export async function tagBuddy(write: LogbookWrite, diveId: string, buddyId: string): Promise<DiveVersion> {
  const { transaction, realtime, userId } = write;
  await acquireRevision(write, [diveId], [buddyId]);
  const record = await getOwnLiveRecord(write, diveId);
  if (buddyId === userId)
    throw new ApiError(422, 'tag_self', 'userId is the owner of the dive', { fields: { userId: { code: 'invalid' } } });
  if (record.isHidden) throw new ApiError(403, 'tag_not_allowed', `Dive ${diveId} was hidden by a moderator`);
  const tagKey = { diveId: record.id, userId: buddyId };
  const target = await findTagTarget(transaction, userId, tagKey);
  assertTaggable(target, tagKey);

  if (target.state === null) {
    await upsertPendingTag(transaction, userId, tagKey);
    write.addChangedUsers(await reviseTaggedDive(transaction, record.id));
    await sendNotification(transaction, realtime, {
      userId: buddyId,
      actorId: userId,
      type: 'buddy_tag',
      targetType: 'tag_inbox',
      targetId: userId,
      groupKey: getTagGroupKey(userId),
      details: { count: target.pendingTagCount + 1 },
    });
  }
  return getDiveVersion(transaction, userId, record.id);
}

/** Withdraws the tag of `buddyId` from the caller's dive. */
export async function withdrawTag(write: LogbookWrite, diveId: string, buddyId: string): Promise<DiveVersion> {
  const { transaction, realtime, userId } = write;
  await acquireRevision(write, [diveId]);
  const record = await getOwnLiveRecord(write, diveId);
  if (await markTagRemoved(transaction, { diveId: record.id, userId: buddyId }, true))
    write.addChangedUsers([buddyId, ...(await reviseTaggedDive(transaction, record.id))]);
  if (record.pendingUserIds.includes(buddyId)) await refreshTagNotifications(transaction, realtime, userId, [buddyId]);
  return getDiveVersion(transaction, userId, record.id);
}

/** Removes the caller's tag from another member's dive, which can then not tag the caller again. */
export async function removeOwnTag(write: LogbookWrite, diveId: string): Promise<void> {
  await acquireRevision(write, [diveId]);
  const tag = await findReceivedTag(write.transaction, { diveId, userId: write.userId });
  if (!tag) throw createNotFoundError('Tag on dive', diveId);
  if (await markTagRemoved(write.transaction, tag, false)) await publishTagResponse(write, tag);
}
