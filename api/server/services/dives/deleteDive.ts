import type { DiveDeletion } from '@shotline/core/dives/schemas';
import type { DiveVersion } from '@shotline/core/dives/types';
import { createNotFoundError } from '../../lib/apiError.ts';
import { getDiveVersion } from '../../repositories/dives/diveReads.ts';
import { insertTombstone, markDiveDeleted, updateMutationIds } from '../../repositories/dives/diveWrites.ts';
import { acquireRevision, findOwnRecord, type LogbookWrite } from './logbookWrite.ts';
import { publishSourceChange } from './tagEvents.ts';
import { addMutationIds, clampUpdatedAt, isReplay } from './writeOrder.ts';

/**
 * Deletes the caller's dive unless it was saved after `deletion.updatedAt`. Returns the winning version.
 * With a `mutationId`, an unknown dive gets a tombstone, so that an earlier save which arrives later does not create it.
 */
export async function deleteDive(write: LogbookWrite, diveId: string, deletion: DiveDeletion): Promise<DiveVersion> {
  const { transaction, userId } = write;
  const revision = await acquireRevision(write, [diveId]);
  const record = await findOwnRecord(write, diveId);
  const updatedAt = clampUpdatedAt(deletion.updatedAt, record);
  const isWinner = !record || (updatedAt >= record.updatedAt && !isReplay(record, deletion));
  const mutationIds = addMutationIds(record, deletion, isWinner);
  if (!record) {
    if (
      !deletion.mutationId ||
      !(await insertTombstone(transaction, userId, diveId, { revision, updatedAt, mutationIds }))
    )
      throw createNotFoundError('Dive', diveId);
    write.addChangedUsers([userId]);
  } else if (isWinner) {
    await markDiveDeleted(transaction, record.id, { revision, updatedAt, mutationIds });
    write.addChangedUsers([userId]);
    await publishSourceChange(write, record, true);
  } else if (!isReplay(record, deletion)) {
    await updateMutationIds(transaction, record.id, revision, mutationIds);
  }
  return getDiveVersion(transaction, userId, record?.id ?? diveId);
}
