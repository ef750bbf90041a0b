import type { Realtime } from '../../lib/context.ts';
import type { Transaction } from '../../lib/database.ts';
import { withdrawPendingPairTags } from '../../repositories/dives/buddyTags.ts';
import {
  removeMemberDivePhotos,
  reviseDivesShowingMember,
  revisePairDives,
  reviseTaggedDive,
  updateDiveHidden,
  updateDiveSites,
  updateSightedSpecies,
} from '../../repositories/dives/diveRevisions.ts';
import { findDiveRecord } from '../../repositories/dives/diveWrites.ts';
import { lockLogbooks } from '../../repositories/dives/logbooks.ts';
import { emitLogbookChanges } from './logbookWrite.ts';
import { refreshTagNotifications } from './tagEvents.ts';

// Each function raises the revision of the affected dives, so that phones pull them, and never their updatedAt.

/** Call it with `fromSiteId` locked. With a null `toSiteId` the dives keep the site's name as typed text. */
export async function moveSiteDives(
  transaction: Transaction,
  realtime: Realtime,
  fromSiteId: string,
  toSiteId: string | null,
): Promise<void> {
  emitLogbookChanges(transaction, realtime, await updateDiveSites(transaction, fromSiteId, toSiteId));
}

/** Copies the site's new name to its dives. Call it after updating the sites row. */
export function publishSiteRename(transaction: Transaction, realtime: Realtime, siteId: string): Promise<void> {
  return moveSiteDives(transaction, realtime, siteId, siteId);
}

export async function moveSpeciesSightings(
  transaction: Transaction,
  realtime: Realtime,
  fromSpeciesId: string,
  toSpeciesId: string,
): Promise<void> {
  emitLogbookChanges(transaction, realtime, await updateSightedSpecies(transaction, fromSpeciesId, toSpeciesId));
}

/** Removes the member's photos from buddies' copies. Call it before deleting the users row, which removes the tags. */
export async function detachMemberDives(transaction: Transaction, realtime: Realtime, userId: string): Promise<void> {
  await lockLogbooks(transaction, userId, []);
  emitLogbookChanges(transaction, realtime, await removeMemberDivePhotos(transaction, userId));
}

/** Runs as a job after a change to the member's name, avatar or PRO badge, because it can revise thousands of dives. */
export async function publishMemberChange(transaction: Transaction, realtime: Realtime, userId: string): Promise<void> {
  emitLogbookChanges(transaction, realtime, await reviseDivesShowingMember(transaction, userId));
}

/** After a block: withdraws the pending tags between the two members. Accepted tags and copies stay. */
export async function separateBuddies(
  transaction: Transaction,
  realtime: Realtime,
  firstUserId: string,
  secondUserId: string,
): Promise<void> {
  const userIds: [string, string] = [firstUserId, secondUserId];
  await lockLogbooks(transaction, firstUserId, [], [secondUserId]);
  emitLogbookChanges(transaction, realtime, await revisePairDives(transaction, userIds));
  await withdrawPendingPairTags(transaction, userIds);
  await refreshTagNotifications(transaction, realtime, firstUserId, [secondUserId]);
  await refreshTagNotifications(transaction, realtime, secondUserId, [firstUserId]);
}

/** A hidden dive is visible only to its owner. */
export async function setDiveHidden(
  transaction: Transaction,
  realtime: Realtime,
  diveId: string,
  isHidden: boolean,
): Promise<void> {
  const record = await findDiveRecord(transaction, diveId);
  if (!record) return;
  await lockLogbooks(transaction, record.ownerId, [diveId]);
  emitLogbookChanges(transaction, realtime, [
    ...(await updateDiveHidden(transaction, diveId, isHidden)),
    ...(await reviseTaggedDive(transaction, diveId)),
  ]);
  await refreshTagNotifications(transaction, realtime, record.ownerId, record.pendingUserIds);
}
