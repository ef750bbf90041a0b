import { normalizeSourceFacts } from '@shotline/core/dives/diveFields';
import type { SourceFactsInput } from '@shotline/core/dives/schemas';
import type { DiveVersion } from '@shotline/core/dives/types';
import { getDiveVersion } from '../../repositories/dives/diveReads.ts';
import { updateConflictVersions, updateSourceBaseline } from '../../repositories/dives/diveWrites.ts';
import { acquireRevision, getOwnLiveRecord, type LogbookWrite } from './logbookWrite.ts';

/** Discards the dive's conflict version `versionId`, if it has one. */
export async function dismissConflict(write: LogbookWrite, diveId: string, versionId: string): Promise<DiveVersion> {
  const revision = await acquireRevision(write, [diveId]);
  const record = await getOwnLiveRecord(write, diveId);
  const versions = record.conflictVersions.filter((version) => version.id !== versionId);
  if (versions.length < record.conflictVersions.length) {
    await updateConflictVersions(write.transaction, record.id, revision, versions, record.conflictPhotoKeys);
    write.addChangedUsers([write.userId]);
  }
  return getDiveVersion(write.transaction, write.userId, record.id);
}

/** Records `baseline` as the source's facts that the owner of the copy `diveId` has reviewed. */
export async function reviewSource(
  write: LogbookWrite,
  diveId: string,
  baseline: SourceFactsInput,
): Promise<DiveVersion> {
  const revision = await acquireRevision(write, [diveId]);
  const record = await getOwnLiveRecord(write, diveId);
  await updateSourceBaseline(write.transaction, record.id, revision, normalizeSourceFacts(baseline));
  write.addChangedUsers([write.userId]);
  return getDiveVersion(write.transaction, write.userId, record.id);
}
