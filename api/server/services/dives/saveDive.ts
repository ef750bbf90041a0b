import { isDeepStrictEqual } from 'node:util';
import { normalizeDiveFields, toSourceFacts } from '@shotline/core/dives/diveFields';
import type { DiveInput } from '@shotline/core/dives/schemas';
import type { DiveFields, DiveVersion } from '@shotline/core/dives/types';
import { createNotFoundError } from '../../lib/apiError.ts';
import { findReceivedTag, type ReceivedTag } from '../../repositories/dives/buddyTags.ts';
import { insertDiveAlias } from '../../repositories/dives/diveAliases.ts';
import { findVisibleDive, getDiveVersion } from '../../repositories/dives/diveReads.ts';
import {
  findCopyRecord,
  findGroupRecord,
  updateConflictVersions,
  updateMutationIds,
  type DiveRecord,
  type DiveRow,
} from '../../repositories/dives/diveWrites.ts';
import { buildConflictVersions } from './conflictVersions.ts';
import { resolvePhotos, resolveSiteAndSpecies } from './diveReferences.ts';
import { storeEditedDive, storeNewDive } from './diveStorage.ts';
import { acquireRevision, findOwnRecord, type LogbookWrite } from './logbookWrite.ts';
import { publishSourceChange } from './tagEvents.ts';
import { addMutationIds, clampUpdatedAt, isReplay, isWinningSave } from './writeOrder.ts';

interface DiveSave {
  diveId: string;
  input: DiveInput;
  fields: DiveFields;
  revision: number;
  /** For a new copy, the caller's tag on `input.originDiveId`, in any state. */
  originTag?: ReceivedTag;
}

/** The photos that `record` holds and, when a copy is saved with other `photoKeys`, those of its source. */
async function listHeldPhotoKeys(
  { transaction, userId }: LogbookWrite,
  record: DiveRecord,
  { photoKeys }: DiveFields,
): Promise<string[]> {
  const heldKeys = [...record.fields.photoKeys, ...record.conflictPhotoKeys];
  if (record.sourceDiveId === null || photoKeys.every((key) => heldKeys.includes(key))) return heldKeys;
  const source = await findVisibleDive(transaction, userId, record.sourceDiveId);
  return [...heldKeys, ...(source?.photos.map((photo) => photo.storageKey) ?? [])];
}

/** A new copy joins the group of `originTag`, and follows its source while that tag gives access. */
function getOriginColumns({ input, originTag }: DiveSave): Partial<DiveRow> {
  const source = originTag?.source;
  return {
    originDiveId: input.originDiveId,
    groupId: originTag?.groupId,
    ...(source && { sourceDiveId: originTag.diveId, sourceBaseline: toSourceFacts(source) }),
  };
}

/** Stores the later of `save` and `record`, and keeps the other as a conflict version when neither includes it. */
async function applySave(write: LogbookWrite, save: DiveSave, record: DiveRecord | undefined): Promise<void> {
  const { transaction, userId } = write;
  const { input, revision } = save;
  const id = record?.id ?? save.diveId;
  const updatedAt = clampUpdatedAt(input.updatedAt, record);
  const heldPhotoKeys = record
    ? await listHeldPhotoKeys(write, record, save.fields)
    : (save.originTag?.source?.photos.map((photo) => photo.storageKey) ?? []);
  const fields = await resolvePhotos(write, id, save.fields, heldPhotoKeys);
  const isWinner = !record || isWinningSave(record, updatedAt, input);
  const mutationIds = addMutationIds(record, input, isWinner);

  if (record?.deletedAt === null) {
    const versions = buildConflictVersions(record, input, { fields, updatedAt }, isWinner);
    if (!isDeepStrictEqual(versions, record.conflictVersions)) {
      await updateConflictVersions(transaction, id, revision, versions, [...heldPhotoKeys, ...fields.photoKeys]);
      write.addChangedUsers([userId]);
    }
  }
  if (isWinner) {
    const missingPhotoKeys = save.fields.photoKeys.filter((key) => !fields.photoKeys.includes(key));
    const row = { id, ownerId: userId, fields, missingPhotoKeys, revision, updatedAt, mutationIds };
    if (record) {
      storeEditedDive(write, row, record);
      await publishSourceChange(write, record, false);
    } else {
      storeNewDive(write, { ...row, ...getOriginColumns(save) }, () => createNotFoundError('Dive', id));
    }
  } else {
    await updateMutationIds(transaction, id, revision, mutationIds);
  }
}

/** A save that would restore a deleted dive goes to the owner's live dive in the same group, when there is one. */
async function findTargetRecord(write: LogbookWrite, input: DiveInput, record: DiveRecord): Promise<DiveRecord> {
  const isRestore = record.deletedAt !== null && isWinningSave(record, clampUpdatedAt(input.updatedAt, record), input);
  return (isRestore && (await findGroupRecord(write.transaction, write.userId, record.groupId))) || record;
}

/** Creates the dive and returns its id. When another device has saved a copy of `originDiveId`, the save goes there. */
async function createDive(write: LogbookWrite, save: DiveSave): Promise<string> {
  const { transaction, userId } = write;
  const { originDiveId, updatedAt } = save.input;
  const originTag = originDiveId ? await findReceivedTag(transaction, { diveId: originDiveId, userId }) : undefined;
  const copy = originTag?.groupDive
    ? await findGroupRecord(transaction, userId, originTag.groupId)
    : originDiveId && (await findCopyRecord(transaction, userId, originDiveId));
  if (copy && (copy.deletedAt === null || copy.deletedAt >= clampUpdatedAt(updatedAt))) {
    await insertDiveAlias(transaction, userId, save.diveId, copy.id);
    return replaceDive(write, save, copy);
  }
  await applySave(write, { ...save, originTag }, undefined);
  return save.diveId;
}

/** Returns the id of the dive that the save applied to. */
async function replaceDive(write: LogbookWrite, save: DiveSave, record: DiveRecord): Promise<string> {
  const isCopyCreation = save.input.originDiveId && !save.input.baseMutationId;
  if (isCopyCreation || isReplay(record, save.input)) return record.id;
  const targetRecord = await findTargetRecord(write, save.input, record);
  if (!isReplay(targetRecord, save.input)) await applySave(write, save, targetRecord);
  return targetRecord.id;
}

/** Creates or replaces the caller's dive and returns the winning version. */
export async function saveDive(write: LogbookWrite, diveId: string, input: DiveInput): Promise<DiveVersion> {
  // Sites and species are locked before logbooks, in the same order as in a merge.
  const [fields, revision, record] = await Promise.all([
    resolveSiteAndSpecies(write, normalizeDiveFields(input)),
    acquireRevision(write, [diveId]),
    findOwnRecord(write, diveId),
  ]);
  const save = { diveId, input, fields, revision };
  const savedId = record ? await replaceDive(write, save, record) : await createDive(write, save);
  const isNew = !record && savedId === diveId;
  return write.transaction.commitWithRead(getDiveVersion(write.transaction, write.userId, savedId, { isNew }));
}
